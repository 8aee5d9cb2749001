import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {View} from 'react-native';
import {v4 as createUuid} from 'uuid';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {FormDecimalField, FormSelectField, FormTextField} from '../../../components/form/formFields';
import {IconTile} from '../../../components/IconTile';
import {Screen} from '../../../components/Screen';
import {ScrollContent} from '../../../components/ScrollContent';
import {Text} from '../../../components/Text';
import {useDevice} from '../../../device/DeviceContext';
import {businessSelected} from '../../../features/auth/authSlice';
import {businessFormSchema, CURRENCY_OPTIONS} from '../../../features/auth/businessForm';
import {applyFormErrors} from '../../../services/formErrors';
import {useApiRequest} from '../../../services/useApiRequest';
import {useAppDispatch} from '../../../store/hooks';

interface CreateBusinessFormProps {
  header: ReactNode;
  /** Shown below the fields. */
  children?: ReactNode;
}

/** Creating the business makes it the active one, which replaces this screen. */
export function CreateBusinessForm({header, children}: CreateBusinessFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const sendOperation = useApiRequest();
  const {currencyCode, timeZone} = useDevice().getLocaleSettings();
  // One id for all attempts, so that repeating a request whose reply was lost creates no second business.
  const [id] = useState(() => createUuid());
  const form = useForm({
    resolver: zodResolver(businessFormSchema),
    defaultValues: {
      name: '',
      currency: CURRENCY_OPTIONS.find(option => option.value === currencyCode)?.value ?? '',
      alertThresholdPct: '0',
    },
  });
  const {control, formState} = form;

  const submit = form.handleSubmit(async values => {
    const {error} = await sendOperation('createBusiness', {body: {...values, id, timeZone}});
    if (error === undefined) dispatch(businessSelected(id));
    else applyFormErrors(form, error);
  });

  return (
    <Screen
      header={header}
      footer={
        <>
          {formState.errors.root?.message && <Banner tone="danger" message={formState.errors.root.message} />}
          <Button label="Create business" isLoading={formState.isSubmitting} onPress={submit} />
        </>
      }>
      <ScrollContent className="gap-4 p-4">
        <View className="flex-row items-center gap-3.5 py-1">
          <IconTile icon="storefront-outline" size="large" />
          <View className="flex-1 gap-0.5">
            <Text role="heading" variant="heading">
              Set up your business
            </Text>
            <Text variant="detail" tone="muted">
              You can invite your team later, in Settings.
            </Text>
          </View>
        </View>
        <FormTextField
          control={control}
          name="name"
          label="Business name"
          kind="name"
          autoComplete="organization"
          returnKeyType="done"
          hint="Suppliers see this name on your orders."
        />
        <FormSelectField
          control={control}
          name="currency"
          label="Currency"
          options={CURRENCY_OPTIONS}
          searchPlaceholder="Search currencies"
          hint="This is fixed once you confirm an invoice."
        />
        <FormDecimalField
          control={control}
          name="alertThresholdPct"
          label="Alert threshold"
          suffix="%"
          hint="You’re alerted when a price rises by more than this. Leave it at 0 to see every rise."
        />
        {children}
      </ScrollContent>
    </Screen>
  );
}
