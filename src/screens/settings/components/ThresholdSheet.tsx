import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Chip, ChipRow} from '../../../components/Chip';
import {FormDecimalField} from '../../../components/form/formFields';
import {BottomSheet} from '../../../components/overlay/BottomSheet';
import {useToast} from '../../../components/overlay/ToastContext';
import {useCloseGuard} from '../../../components/overlay/useCloseGuard';
import {Decimal} from '../../../domain';
import {businessFormSchema} from '../../../features/auth/businessForm';
import {useBusiness} from '../../../features/auth/useBusiness';
import {useFormatters} from '../../../hooks/useFormatters';
import {applyFormErrors} from '../../../services/formErrors';
import {useWrite} from '../../../sync/useWrite';

const PRESET_THRESHOLDS = ['0', '2', '5', '10'];
const EXAMPLE_PRICE = '100';

const thresholdFormSchema = businessFormSchema.pick({alertThresholdPct: true});

export function ThresholdSheet({visible, onClose}: {visible: boolean; onClose(): void}): ReactElement {
  const business = useBusiness();
  const submitWrite = useWrite();
  const showToast = useToast();
  const {formatUnitPrice} = useFormatters();
  const savedValues = {alertThresholdPct: business.alertThresholdPct};
  const form = useForm({resolver: zodResolver(thresholdFormSchema), defaultValues: savedValues});
  const {errors, isDirty, isSubmitting} = form.formState;
  const requestClose = useCloseGuard(isDirty, onClose);
  const validThreshold = thresholdFormSchema.safeParse(form.watch()).data?.alertThresholdPct;

  const resetForm = useEffectEvent(() => form.reset(savedValues));
  useEffect(() => {
    if (visible) resetForm();
  }, [visible]);

  const submit = form.handleSubmit(async body => {
    const result = await submitWrite('updateBusiness', {body}, {label: 'Alert threshold'});
    if (result.status === 'rejected') return applyFormErrors(form, result.error);
    onClose();
    showToast({
      message: result.status === 'synced' ? 'Threshold saved' : 'Threshold saved. It will sync later.',
    });
  });

  function describeExample(thresholdPct: string): string {
    const priceLimit = new Decimal(thresholdPct).div(100).plus(1).times(EXAMPLE_PRICE);
    return `If you last paid ${formatUnitPrice(EXAMPLE_PRICE)}, you’re alerted above ${formatUnitPrice(priceLimit)}.`;
  }

  return (
    <BottomSheet
      visible={visible}
      title="Alert threshold"
      onClose={requestClose}
      footer={
        <>
          {errors.root?.message && <Banner tone="danger" message={errors.root.message} />}
          <Button label="Save threshold" isLoading={isSubmitting} onPress={submit} />
        </>
      }>
      <FormDecimalField
        control={form.control}
        name="alertThresholdPct"
        label="Alert on rises of more than"
        suffix="%"
        selectTextOnFocus
        hint={validThreshold && describeExample(validThreshold)}
      />
      <ChipRow isWrapping>
        {PRESET_THRESHOLDS.map(preset => (
          <Chip
            key={preset}
            label={preset === '0' ? 'Every rise' : `${preset}%`}
            isSelected={Number(validThreshold) === Number(preset)}
            onPress={() =>
              form.setValue('alertThresholdPct', preset, {shouldDirty: true, shouldValidate: true})
            }
          />
        ))}
      </ChipRow>
      <Banner
        tone="primary"
        message="Past invoices don’t change"
        detail="This applies to every invoice confirmed from now on."
      />
    </BottomSheet>
  );
}
