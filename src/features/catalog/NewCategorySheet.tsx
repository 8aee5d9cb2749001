import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {FormTextField} from '../../components/form/formFields';
import {BottomSheet} from '../../components/overlay/BottomSheet';
import {applyFormErrors} from '../../services/formErrors';
import {shortTextSchema} from './nameSchemas';
import {useCreateCategory} from './useCreateCategory';

export const categoryFormSchema = z.object({name: shortTextSchema.min(1, 'Enter a name for the category.')});

interface NewCategorySheetProps {
  visible: boolean;
  onClose(): void;
  onCreate(category: {id: string; name: string}): void;
}

export function NewCategorySheet({visible, onClose, onCreate}: NewCategorySheetProps): ReactElement {
  const createCategory = useCreateCategory();
  const form = useForm({resolver: zodResolver(categoryFormSchema), defaultValues: {name: ''}});
  const {errors, isSubmitting} = form.formState;

  const submit = form.handleSubmit(async ({name}) => {
    const result = await createCategory(name);
    if (result.error) return applyFormErrors(form, result.error);
    form.reset();
    onClose();
    onCreate({id: result.id, name});
  });

  return (
    <BottomSheet
      visible={visible}
      title="New category"
      onClose={onClose}
      footer={
        <>
          {errors.root?.message && <Banner tone="danger" message={errors.root.message} />}
          <Button label="Add category" isLoading={isSubmitting} onPress={submit} />
        </>
      }>
      <FormTextField
        control={form.control}
        name="name"
        label="Category name"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => isSubmitting || submit()}
      />
    </BottomSheet>
  );
}
