import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement, ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {View} from 'react-native';
import {z} from 'zod';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {FormTextField} from '../../../components/form/formFields';
import {IconTile} from '../../../components/IconTile';
import {Screen} from '../../../components/Screen';
import {ScrollContent} from '../../../components/ScrollContent';
import {Text} from '../../../components/Text';
import {ScreenHeader} from '../../../navigation/ScreenHeader';
import type {ApiError} from '../../../services/apiError';
import {applyFormErrors} from '../../../services/formErrors';
import type {Business} from '../../../services/generatedApi';
import {useAppSelector} from '../../../store/hooks';
import {selectIsConnected} from '../../../sync/selectors';
import {isSameName} from '../isSameName';
import {BusinessDeletionCard} from './BusinessDeletionCard';

interface DeletionFormProps {
  title: string;
  description: string;
  submitLabel: string;
  /** The businesses that are deleted. The name of each must be typed. */
  businesses: Business[];
  /** Resolves with the error when the deletion fails. */
  onDelete(): Promise<ApiError | undefined>;
  /** Shown below the businesses. */
  children?: ReactNode;
}

/** Has one field per business, keyed by its id. */
function createDeletionSchema(
  businesses: Business[],
): z.ZodType<Record<string, string>, Record<string, string | undefined>> {
  const fields = businesses.map(({id, name}) => {
    const nameSchema = z.string().refine(text => isSameName(text, name), `Type “${name}” to confirm.`);
    return [id, nameSchema.prefault('')] as const;
  });
  return z.object(Object.fromEntries(fields));
}

export function DeletionForm({
  title,
  description,
  submitLabel,
  businesses,
  onDelete,
  children,
}: DeletionFormProps): ReactElement {
  const isConnected = useAppSelector(selectIsConnected);
  const form = useForm({resolver: zodResolver(createDeletionSchema(businesses))});
  const {errors, isSubmitting} = form.formState;

  const submit = form.handleSubmit(async () => {
    const error = await onDelete();
    if (error) applyFormErrors(form, error);
  });

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={
        <>
          {errors.root?.message && <Banner tone="danger" message={errors.root.message} />}
          {!isConnected && <Banner tone="neutral" message="Connect to the internet to delete." />}
          <Button
            variant="danger"
            label={submitLabel}
            disabled={!isConnected}
            isLoading={isSubmitting}
            onPress={submit}
          />
        </>
      }>
      <ScrollContent className="gap-4 p-4">
        <View className="gap-2.5">
          <View className="flex-row items-center gap-3">
            <IconTile icon="warning-outline" tone="danger" />
            <Text role="heading" variant="heading" className="flex-1">
              This can’t be undone
            </Text>
          </View>
          <Text tone="muted">{description}</Text>
        </View>
        {businesses.map(business => (
          <BusinessDeletionCard key={business.id} business={business}>
            <FormTextField
              control={form.control}
              name={business.id}
              label="Type its name to confirm"
              aria-label={`Type ${business.name} to confirm`}
              kind="name"
              autoComplete="off"
              returnKeyType="done"
            />
          </BusinessDeletionCard>
        ))}
        {children}
      </ScrollContent>
    </Screen>
  );
}
