import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {v4 as createUuid} from 'uuid';
import {z} from 'zod';
import {Button} from '../../../components/Button';
import {DividedCard} from '../../../components/Card';
import {FormTextField} from '../../../components/form/formFields';
import {BottomSheet} from '../../../components/overlay/BottomSheet';
import {Skeleton, SkeletonBlock} from '../../../components/Skeleton';
import {Banner} from '../../../components/Banner';
import {Text} from '../../../components/Text';
import {getAliasKey, MAX_DESCRIPTION_LENGTH} from '../../../domain';
import {getErrorMessage} from '../../../services/errorMessages';
import type {Product} from '../../../services/generatedApi';
import {useWrite} from '../../../sync/useWrite';
import {useAliases} from '../useAliases';
import {AliasRow} from './AliasRow';

const aliasFormSchema = z.object({
  text: z
    .string()
    .trim()
    .min(1, 'Enter the name as an invoice prints it.')
    .max(MAX_DESCRIPTION_LENGTH, `Use up to ${MAX_DESCRIPTION_LENGTH} characters.`),
});

interface AliasesSheetProps {
  visible: boolean;
  product: Product;
  onClose(): void;
}

export function AliasesSheet({product, ...sheetProps}: AliasesSheetProps): ReactElement {
  const aliases = useAliases(product.id);
  const submitWrite = useWrite();
  const form = useForm({resolver: zodResolver(aliasFormSchema), defaultValues: {text: ''}});

  const addAlias = form.handleSubmit(async ({text}) => {
    if (
      aliases.items.some(alias => alias.supplierId === null && getAliasKey(alias.text) === getAliasKey(text))
    ) {
      return form.setError('text', {message: 'This product already has that name.'});
    }
    const body = {id: createUuid(), text};
    const result = await submitWrite(
      'createProductAlias',
      {id: product.id, body},
      {label: `${product.name} · ${text}`},
    );
    if (result.status !== 'rejected') return form.reset();
    const isDuplicate = result.error.errors?.some(({code}) => code === 'duplicate');
    form.setError('text', {
      message: isDuplicate ? 'Another product already has that name.' : getErrorMessage(result.error),
    });
  });

  return (
    <BottomSheet {...sheetProps} title="Names on invoices" subtitle={product.name}>
      <Text variant="detail" tone="muted">
        A scanned line with one of these names is matched to this product. Names are added as you confirm
        invoices.
      </Text>
      {aliases.isLoading && (
        <Skeleton>
          <SkeletonBlock className="h-16" />
        </Skeleton>
      )}
      {aliases.error && (
        <Banner
          message={getErrorMessage(aliases.error)}
          action={{label: 'Retry', onPress: aliases.refresh}}
        />
      )}
      {aliases.items.length > 0 && (
        <DividedCard>
          {aliases.items.map(alias => (
            <AliasRow key={alias.id} product={product} alias={alias} />
          ))}
        </DividedCard>
      )}
      <FormTextField
        control={form.control}
        name="text"
        label="Another name"
        kind="reference"
        hint="It applies to every supplier."
        returnKeyType="done"
        onSubmitEditing={() => form.formState.isSubmitting || addAlias()}
      />
      <Button
        variant="secondary"
        icon="add"
        label="Add name"
        isLoading={form.formState.isSubmitting}
        onPress={addAlias}
      />
    </BottomSheet>
  );
}
