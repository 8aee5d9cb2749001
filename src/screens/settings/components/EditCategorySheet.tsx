import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {FormTextField} from '../../../components/form/formFields';
import {BottomSheet, type BottomSheetProps} from '../../../components/overlay/BottomSheet';
import {useConfirm} from '../../../components/overlay/ConfirmContext';
import {useToast} from '../../../components/overlay/ToastContext';
import {useCloseGuard} from '../../../components/overlay/useCloseGuard';
import {normalizeText} from '../../../domain';
import {categoryFormSchema} from '../../../features/catalog/NewCategorySheet';
import {getErrorMessage} from '../../../services/errorMessages';
import {applyFormErrors} from '../../../services/formErrors';
import type {Category} from '../../../services/generatedApi';
import {useWrite} from '../../../sync/useWrite';
import {formatCount} from '../../../utils/formatCount';

interface EditCategorySheetProps extends Pick<BottomSheetProps, 'visible' | 'onClose' | 'onClosed'> {
  category: Category;
  /** Checked on the phone, so that a duplicate is also refused offline. */
  otherNames: string[];
}

export function EditCategorySheet({
  category,
  otherNames,
  ...sheetProps
}: EditCategorySheetProps): ReactElement {
  const {id, productCount} = category;
  const submitWrite = useWrite();
  const showToast = useToast();
  const requestConfirmation = useConfirm();
  const schema = categoryFormSchema.refine(
    ({name}) => !otherNames.map(normalizeText).includes(normalizeText(name)),
    {
      path: ['name'],
      message: 'Another category has this name.',
    },
  );
  const form = useForm({resolver: zodResolver(schema), defaultValues: {name: category.name}});
  const {errors, isDirty, isSubmitting} = form.formState;
  const requestClose = useCloseGuard(isDirty, sheetProps.onClose);

  const submit = form.handleSubmit(async body => {
    if (body.name !== category.name) {
      const result = await submitWrite('updateCategory', {id, body}, {label: body.name});
      if (result.status === 'rejected') return applyFormErrors(form, result.error);
    }
    sheetProps.onClose();
  });

  async function deleteCategory(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${category.name}?`,
      message:
        productCount > 0
          ? `${formatCount(productCount, 'product')} will have no category. Prices and invoices are kept.`
          : 'This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    sheetProps.onClose();
    const result = await submitWrite('deleteCategory', {id}, {label: category.name});
    if (result.status === 'rejected') showToast({tone: 'danger', message: getErrorMessage(result.error)});
    else showToast({message: `${category.name} deleted`});
  }

  return (
    <BottomSheet
      title="Edit category"
      {...sheetProps}
      onClose={requestClose}
      footer={
        <>
          {errors.root?.message && <Banner tone="danger" message={errors.root.message} />}
          <Button label="Save category" isLoading={isSubmitting} onPress={submit} />
          <Button
            variant="dangerText"
            size="small"
            icon="trash-outline"
            label="Delete category"
            onPress={deleteCategory}
          />
        </>
      }>
      <FormTextField
        control={form.control}
        name="name"
        label="Category name"
        returnKeyType="done"
        onSubmitEditing={() => isSubmitting || submit()}
      />
    </BottomSheet>
  );
}
