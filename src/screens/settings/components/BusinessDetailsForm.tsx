import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {FormSelectField, FormTextField} from '../../../components/form/formFields';
import {useDevice} from '../../../device/DeviceContext';
import {MAX_DESCRIPTION_LENGTH} from '../../../domain';
import {businessFormSchema, CURRENCY_OPTIONS} from '../../../features/auth/businessForm';
import {useBusiness} from '../../../features/auth/useBusiness';
import {RecordFormLayout} from '../../../features/catalog/RecordFormLayout';
import {getChangedFields, useRecordForm} from '../../../features/catalog/useRecordForm';
import {useRejectedWrite} from '../../../features/catalog/useRejectedWrite';
import {useWrite} from '../../../sync/useWrite';
import {createTimeZoneOptions} from '../timeZones';

const detailsFormSchema = businessFormSchema.pick({name: true, currency: true}).extend({
  deliveryAddress: z
    .string()
    .trim()
    .max(MAX_DESCRIPTION_LENGTH, `Use up to ${MAX_DESCRIPTION_LENGTH} characters.`)
    .transform(text => text || null),
  timeZone: z.string(),
});

export function BusinessDetailsForm({writeId}: {writeId?: string}): ReactElement {
  const business = useBusiness();
  const device = useDevice();
  const submitWrite = useWrite();
  const rejectedWrite = useRejectedWrite(writeId, business.id);
  const rejectedUpdate = rejectedWrite?.operation === 'updateBusiness' ? rejectedWrite.args.body : {};
  const {name, deliveryAddress, timeZone, currency} = {...business, ...rejectedUpdate};
  const [initialBusiness] = useState(business);
  const [timeZoneOptions] = useState(() =>
    createTimeZoneOptions([timeZone, device.getLocaleSettings().timeZone]),
  );
  const form = useForm({
    resolver: zodResolver(detailsFormSchema),
    defaultValues: {name, deliveryAddress: deliveryAddress ?? '', timeZone, currency},
  });
  const {control, formState, setFocus} = form;
  const handleSaveResult = useRecordForm(form, rejectedWrite);
  // When the lock arrives after another currency was chosen, the field stays enabled so that it can be set back.
  const isCurrencyDisabled = business.isCurrencyLocked && form.watch('currency') === initialBusiness.currency;

  const submit = form.handleSubmit(async fields => {
    const body = getChangedFields(fields, initialBusiness);
    const options = {label: fields.name, replacedWriteId: rejectedWrite?.id};
    handleSaveResult(await submitWrite('updateBusiness', {body}, options), fields.name);
  });

  return (
    <RecordFormLayout
      title="Business details"
      submitLabel="Save details"
      formState={formState}
      onSubmit={submit}>
      <FormTextField
        control={control}
        name="name"
        label="Business name"
        kind="name"
        autoComplete="organization"
        hint="Suppliers see this name on your orders."
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('deliveryAddress')}
      />
      <FormTextField
        control={control}
        name="deliveryAddress"
        label="Delivery address"
        multiline
        autoCapitalize="words"
        autoComplete="street-address"
        placeholder="Optional"
        hint="Added to every order that you send."
      />
      <FormSelectField
        control={control}
        name="timeZone"
        label="Time zone"
        options={timeZoneOptions}
        searchPlaceholder="Search cities and countries"
        hint="Decides when your days and months begin."
      />
      <FormSelectField
        control={control}
        name="currency"
        label="Currency"
        options={CURRENCY_OPTIONS}
        searchPlaceholder="Search currencies"
        disabled={isCurrencyDisabled}
        icon={isCurrencyDisabled ? 'lock-closed' : undefined}
        hint={
          business.isCurrencyLocked
            ? `Locked, because your confirmed invoices are reported in ${initialBusiness.currency}. A single invoice can still be in another currency.`
            : 'This is fixed once you confirm an invoice.'
        }
      />
    </RecordFormLayout>
  );
}
