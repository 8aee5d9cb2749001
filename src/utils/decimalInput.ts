const DECIMAL_PATTERN = /^(-?)(\d*)(?:[.,](\d*))?$/;
const GROUPED_PATTERNS = {
  ',': /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/,
  '.': /^-?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/,
};

/**
 * Converts a typed number to a decimal string such as "1234.5", or returns null when text is not a number.
 * Both "." and "," are accepted as the decimal separator; decimalSeparator decides ambiguous text such as "1,250".
 */
export function parseDecimalInput(text: string, decimalSeparator: string): string | null {
  const groupSeparator = decimalSeparator === ',' ? '.' : ',';
  const compactText = text.replace(/\s/g, '').replace('−', '-');
  const ungroupedText = GROUPED_PATTERNS[groupSeparator].test(compactText)
    ? compactText.split(groupSeparator).join('')
    : compactText;
  const [, sign = '', integerDigits = '', fractionDigits = ''] = DECIMAL_PATTERN.exec(ungroupedText) ?? [];
  if (integerDigits === '' && fractionDigits === '') return null;
  const integerPart = integerDigits.replace(/^0+/, '') || '0';
  return `${sign}${integerPart}${fractionDigits === '' ? '' : `.${fractionDigits}`}`;
}

/** Converts a decimal string to editable text: no grouping, and no trailing zeros beyond minScale. */
export function formatDecimalInput(value: string, decimalSeparator: string, minScale = 0): string {
  if (!/^-?\d+(\.\d+)?$/.test(value)) return value;
  const [integerPart = '', fractionDigits = ''] = value.split('.');
  const fractionPart = fractionDigits.replace(/0+$/, '').padEnd(minScale, '0');
  return fractionPart === '' ? integerPart : `${integerPart}${decimalSeparator}${fractionPart}`;
}
