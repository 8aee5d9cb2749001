import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {DatePickerProps, PdfViewProps} from '../../../src/device/Device';

export function PdfView({uri, style}: PdfViewProps): ReactElement {
  return (
    <View style={style}>
      <iframe title="PDF view" src={`${uri}#toolbar=0&view=FitH`} style={{flex: 1, border: 0}} />
    </View>
  );
}

export function DatePicker({
  value,
  // The input emits a change for each typed digit of the year; the minimum rejects incomplete years.
  minimumDate = '1900-01-01',
  maximumDate,
  colorScheme,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  return (
    <input
      aria-label="Date picker"
      type="date"
      required
      autoFocus
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      style={{colorScheme, margin: '8px 0', padding: 12, border: '1px solid gray', borderRadius: 12}}
      onChange={({target}) => target.checkValidity() && onSelect(target.value)}
      onKeyDown={({key}) => key === 'Escape' && onDismiss()}
    />
  );
}
