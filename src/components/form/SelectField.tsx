import {useState, type ReactElement} from 'react';
import {OptionSheet, type OptionSheetProps} from '../overlay/OptionSheet';
import {PickerField, type PickerFieldProps} from './PickerField';

export interface SelectFieldProps<Value>
  extends
    Omit<PickerFieldProps, 'valueLabel' | 'onPress'>,
    Pick<OptionSheetProps<Value>, 'options' | 'value' | 'searchPlaceholder' | 'onCreate'> {
  onChange(value: Value): void;
}

export function SelectField<Value extends string | null>({
  options,
  value,
  onChange,
  searchPlaceholder,
  onCreate,
  ...pickerProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        valueLabel={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
        {...pickerProps}
      />
      <OptionSheet
        visible={isOpen}
        title={pickerProps.label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
        searchPlaceholder={searchPlaceholder}
        onCreate={onCreate}
      />
    </>
  );
}
