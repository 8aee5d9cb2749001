import DateTimePicker from '@react-native-community/datetimepicker';
import {format, parseISO} from 'date-fns';
import {useCallback, useLayoutEffect, useRef, type ReactElement} from 'react';
import {Platform} from 'react-native';
import type {DatePickerProps} from '../Device';

export function DatePicker(props: DatePickerProps): ReactElement {
  const {value, minimumDate, maximumDate, colorScheme} = props;

  // On Android a new callback identity reopens the dialog and resets its selection, so both are stable.
  const propsRef = useRef(props);
  useLayoutEffect(() => {
    propsRef.current = props;
  });
  const selectDate = useCallback(
    (_event: unknown, date: Date) => propsRef.current.onSelect(format(date, 'yyyy-MM-dd')),
    [],
  );
  const dismissPicker = useCallback(() => propsRef.current.onDismiss(), []);

  // parseISO and format both use local time, as the picker does.
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={parseISO(value)}
      minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
      maximumDate={maximumDate ? parseISO(maximumDate) : undefined}
      themeVariant={colorScheme}
      onValueChange={selectDate}
      onDismiss={dismissPicker}
    />
  );
}
