import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {v4 as createUuid} from 'uuid';
import {FormTextField} from '../../../components/form/formFields';
import {useDevice} from '../../../device/DeviceContext';
import {RecordFormLayout} from '../../../features/catalog/RecordFormLayout';
import {getChangedFields, useRecordForm} from '../../../features/catalog/useRecordForm';
import {useRejectedWrite} from '../../../features/catalog/useRejectedWrite';
import type {Supplier} from '../../../services/generatedApi';
import {useWrite} from '../../../sync/useWrite';
import {convertToE164, formatPhoneNumber} from '../phoneNumbers';
import {createSupplierFormSchema, createSupplierFormValues} from '../supplierForm';
import {CategoriesField} from './CategoriesField';
import {ChannelField} from './ChannelField';

export interface SupplierFormProps {
  /** Absent for a new supplier. */
  supplier?: Supplier;
  writeId?: string;
  focusField?: 'phone' | 'email';
}

export function SupplierForm({supplier, writeId, focusField}: SupplierFormProps): ReactElement {
  const {regionCode} = useDevice().getLocaleSettings();
  const submitWrite = useWrite();
  const [initialSupplier] = useState(supplier);
  const [id] = useState(() => supplier?.id ?? createUuid());
  const rejectedWrite = useRejectedWrite(writeId, id);
  const rejectedUpdate = rejectedWrite?.operation === 'updateSupplier' ? rejectedWrite.args.body : {};
  const form = useForm({
    resolver: zodResolver(createSupplierFormSchema(regionCode)),
    defaultValues: createSupplierFormValues({...supplier, ...rejectedUpdate}),
  });
  const {control, formState, setFocus} = form;
  const handleSaveResult = useRecordForm(form, rejectedWrite);
  const phoneText = form.watch('phone');
  const e164Phone = convertToE164(phoneText, regionCode);
  const internationalPhone = e164Phone ? formatPhoneNumber(e164Phone) : phoneText;

  const submit = form.handleSubmit(async fields => {
    const options = {label: fields.name, replacedWriteId: rejectedWrite?.id};
    const result =
      initialSupplier && rejectedWrite?.operation !== 'createSupplier'
        ? await submitWrite('updateSupplier', {id, body: getChangedFields(fields, initialSupplier)}, options)
        : await submitWrite('createSupplier', {body: {id, ...fields}}, options);
    handleSaveResult(result, fields.name);
  });

  // These describe the supplier, so autofill must not offer the user's own details.
  const inputProps = {control, autoComplete: 'off', returnKeyType: 'next', submitBehavior: 'submit'} as const;
  return (
    <RecordFormLayout
      title={supplier ? 'Edit supplier' : 'New supplier'}
      submitLabel="Save supplier"
      formState={formState}
      onSubmit={submit}>
      <FormTextField
        {...inputProps}
        name="name"
        label="Supplier name"
        kind="name"
        autoFocus={!supplier}
        onSubmitEditing={() => setFocus('contactName')}
      />
      <FormTextField
        {...inputProps}
        name="contactName"
        label="Contact name"
        kind="name"
        placeholder="Optional"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormTextField
        {...inputProps}
        name="phone"
        label="Phone"
        kind="phone"
        placeholder="For orders by WhatsApp"
        hint={internationalPhone === phoneText ? undefined : `This is saved as ${internationalPhone}.`}
        autoFocus={focusField === 'phone'}
        onSubmitEditing={() => setFocus('email')}
      />
      <FormTextField
        {...inputProps}
        name="email"
        label="Email"
        kind="email"
        placeholder="For orders by email"
        autoFocus={focusField === 'email'}
        onSubmitEditing={() => setFocus('taxId')}
      />
      <ChannelField control={control} />
      <FormTextField
        control={control}
        name="taxId"
        label="Tax ID"
        kind="reference"
        placeholder="Optional"
        hint="Helps a scan recognise this supplier."
        returnKeyType="done"
      />
      <CategoriesField control={control} />
    </RecordFormLayout>
  );
}
