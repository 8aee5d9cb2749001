import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {Button} from '../../../components/Button';
import {FormTextField} from '../../../components/form/formFields';
import {BottomSheet} from '../../../components/overlay/BottomSheet';
import {productNameSchema} from '../../../features/catalog/nameSchemas';

const renameFormSchema = z.object({name: productNameSchema});

interface RenameProductSheetProps {
  visible: boolean;
  name: string;
  onRename(name: string): void;
  onClose(): void;
}

/** Edits the name of the product that Confirm will create. */
export function RenameProductSheet({
  visible,
  name,
  onRename,
  onClose,
}: RenameProductSheetProps): ReactElement {
  const form = useForm({resolver: zodResolver(renameFormSchema), values: {name}});
  const submit = form.handleSubmit(fields => {
    onClose();
    onRename(fields.name);
  });

  return (
    <BottomSheet
      visible={visible}
      title="Name the new product"
      onClose={onClose}
      onClosed={() => form.reset()}
      footer={<Button label="Use this name" onPress={submit} />}>
      <FormTextField
        control={form.control}
        name="name"
        label="Product name"
        hint="Your alerts, reports and orders use this name."
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
    </BottomSheet>
  );
}
