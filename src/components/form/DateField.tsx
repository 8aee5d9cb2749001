import {formatISO} from 'date-fns';
import {useState, type ReactElement} from 'react';
import {Platform} from 'react-native';
import {useDevice} from '../../device/DeviceContext';
import {useFormatters} from '../../hooks/useFormatters';
import {useTheme} from '../../theme/ThemeContext';
import {Button} from '../Button';
import {BottomSheet} from '../overlay/BottomSheet';
import {PickerField, type PickerFieldProps} from './PickerField';

/** Dates are YYYY-MM-DD strings. */
export interface DateFieldProps extends Omit<PickerFieldProps, 'valueLabel' | 'onPress' | 'icon'> {
  value: string | null;
  onChange(date: string): void;
  minimumDate?: string;
  maximumDate?: string;
}

function clampDate(date: string, minimumDate = date, maximumDate?: string): string {
  if (maximumDate !== undefined && date > maximumDate) return maximumDate;
  return date < minimumDate ? minimumDate : date;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...pickerProps
}: DateFieldProps): ReactElement {
  const {DatePicker} = useDevice();
  const {colorScheme} = useTheme();
  const {formatDate} = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const [pendingDate, setPendingDate] = useState('');

  function openPicker(): void {
    setPendingDate(
      clampDate(value || formatISO(new Date(), {representation: 'date'}), minimumDate, maximumDate),
    );
    setIsOpen(true);
  }

  function commitDate(date: string): void {
    setIsOpen(false);
    onChange(date);
  }

  const closePicker = (): void => setIsOpen(false);
  const datePickerProps = {value: pendingDate, minimumDate, maximumDate, colorScheme, onDismiss: closePicker};
  return (
    <>
      <PickerField
        icon="calendar-outline"
        placeholder="Choose a date"
        valueLabel={value && formatDate(value)}
        onPress={openPicker}
        {...pickerProps}
      />
      {Platform.OS === 'android' ? (
        isOpen && <DatePicker {...datePickerProps} onSelect={commitDate} />
      ) : (
        // The inline calendar also reports a change of month or year, and no press on the selected day.
        <BottomSheet
          visible={isOpen}
          title={pickerProps.label}
          onClose={closePicker}
          footer={<Button label="Set date" onPress={() => commitDate(pendingDate)} />}>
          <DatePicker {...datePickerProps} onSelect={setPendingDate} />
        </BottomSheet>
      )}
    </>
  );
}
