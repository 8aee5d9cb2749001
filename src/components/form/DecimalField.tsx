import {useState, type ReactElement} from 'react';
import {AMOUNT_SCALE} from '../../domain';
import {useFormatters} from '../../hooks/useFormatters';
import {formatDecimalInput, parseDecimalInput} from '../../utils/decimalInput';
import {TextField, type TextFieldProps} from './TextField';

export interface DecimalFieldProps extends Omit<TextFieldProps, 'kind'> {
  /** Shows the currency symbol and at least two decimals. */
  isMoney?: boolean;
  isSigned?: boolean;
}

/** value is a decimal string such as "2.1" in every locale. Text that is not a number is passed on for validation. */
export function DecimalField({
  value,
  onChangeText,
  onBlur,
  isMoney = false,
  isSigned = false,
  ...props
}: DecimalFieldProps): ReactElement {
  const {decimalSeparator, currencySymbol} = useFormatters();
  const [draft, setDraft] = useState<{text: string; value: string} | null>(null);
  return (
    <TextField
      kind={isSigned ? 'signedDecimal' : 'decimal'}
      prefix={isMoney ? currencySymbol : undefined}
      value={
        draft?.value === value
          ? draft.text
          : formatDecimalInput(value, decimalSeparator, isMoney ? AMOUNT_SCALE : 0)
      }
      onChangeText={text => {
        const nextValue = parseDecimalInput(text, decimalSeparator) ?? text.trim();
        setDraft({text, value: nextValue});
        onChangeText(nextValue);
      }}
      onBlur={event => {
        setDraft(null);
        onBlur?.(event);
      }}
      {...props}
    />
  );
}
