import type {ReactElement} from 'react';
import {useController, type Control, type FieldPath, type FieldValues} from 'react-hook-form';
import {DecimalField, type DecimalFieldProps} from './DecimalField';
import {SelectField, type SelectFieldProps} from './SelectField';
import {TextField, type TextFieldProps} from './TextField';

/** The props of a field, with control and name in place of those that react-hook-form supplies. */
type BoundProps<Props, Values extends FieldValues, Output> = Omit<
  Props,
  'ref' | 'value' | 'error' | 'onChange' | 'onChangeText' | 'onBlur'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<TextFieldProps, Values, Output>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormDecimalField<Values extends FieldValues, Output>({
  control,
  name,
  onValueChange,
  ...props
}: BoundProps<DecimalFieldProps, Values, Output> & {onValueChange?(value: string): void}): ReactElement {
  const {field, fieldState} = useController({control, name});
  function handleChangeText(value: string): void {
    field.onChange(value);
    onValueChange?.(value);
  }
  return (
    <DecimalField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={handleChangeText}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<SelectFieldProps<string | null>, Values, Output>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <SelectField<string | null>
      ref={field.ref}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
