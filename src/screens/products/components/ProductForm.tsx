import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {v4 as createUuid} from 'uuid';
import {z} from 'zod';
import {FormSelectField, FormTextField} from '../../../components/form/formFields';
import {MAX_NAME_LENGTH, UNITS} from '../../../domain';
import {productNameSchema} from '../../../features/catalog/nameSchemas';
import {RecordFormLayout} from '../../../features/catalog/RecordFormLayout';
import {UNIT_OPTIONS} from '../../../features/catalog/unitOptions';
import {useCategories} from '../../../features/catalog/useCatalog';
import {useCreateCategory} from '../../../features/catalog/useCreateCategory';
import {getChangedFields, useRecordForm} from '../../../features/catalog/useRecordForm';
import {useRejectedWrite} from '../../../features/catalog/useRejectedWrite';
import {getErrorMessage} from '../../../services/errorMessages';
import type {Product} from '../../../services/generatedApi';
import {useWrite} from '../../../sync/useWrite';
import {describeBaseUnit} from '../describeBaseUnit';

const NEW_PRODUCT = {name: '', baseUnit: 'kg', categoryId: null} as const;

const productFormSchema = z.object({
  name: productNameSchema,
  baseUnit: z.enum(UNITS),
  categoryId: z.string().nullable(),
});

interface ProductFormProps {
  /** Absent for a new product. */
  product?: Product;
  writeId?: string;
}

export function ProductForm({product, writeId}: ProductFormProps): ReactElement {
  const submitWrite = useWrite();
  const createCategory = useCreateCategory();
  const categories = useCategories({maxAgeMs: 0}).items;
  const [initialProduct] = useState(product);
  const [id] = useState(() => product?.id ?? createUuid());
  const rejectedWrite = useRejectedWrite(writeId, id);
  const rejectedUpdate = rejectedWrite?.operation === 'updateProduct' ? rejectedWrite.args.body : {};
  const {name, baseUnit, categoryId} = {...NEW_PRODUCT, ...product, ...rejectedUpdate};
  const form = useForm({
    resolver: zodResolver(productFormSchema),
    defaultValues: {name, baseUnit, categoryId},
  });
  const {control, formState} = form;
  const handleSaveResult = useRecordForm(form, rejectedWrite);

  const submit = form.handleSubmit(async fields => {
    const options = {label: fields.name, replacedWriteId: rejectedWrite?.id};
    const result =
      initialProduct && rejectedWrite?.operation !== 'createProduct'
        ? await submitWrite('updateProduct', {id, body: getChangedFields(fields, initialProduct)}, options)
        : await submitWrite('createProduct', {body: {id, ...fields}}, options);
    handleSaveResult(result, fields.name);
  });

  async function addCategory(categoryName: string): Promise<void> {
    const result = await createCategory(categoryName.slice(0, MAX_NAME_LENGTH));
    if (result.error) form.setError('categoryId', {message: getErrorMessage(result.error)});
    else form.setValue('categoryId', result.id, {shouldDirty: true, shouldValidate: true});
  }

  return (
    <RecordFormLayout
      title={product ? 'Edit product' : 'New product'}
      submitLabel="Save product"
      formState={formState}
      onSubmit={submit}>
      <FormTextField
        control={control}
        name="name"
        label="Product name"
        autoFocus={!product}
        returnKeyType="done"
      />
      <FormSelectField
        control={control}
        name="baseUnit"
        label="Base unit"
        options={UNIT_OPTIONS}
        {...describeBaseUnit(form.watch('baseUnit'), initialProduct)}
      />
      <FormSelectField
        control={control}
        name="categoryId"
        label="Category"
        options={[
          {value: null, label: 'Uncategorised'},
          ...categories.map(category => ({value: category.id, label: category.name})),
        ]}
        searchPlaceholder="Search or add a category"
        hint="Reports add up your spend by category."
        onCreate={addCategory}
      />
    </RecordFormLayout>
  );
}
