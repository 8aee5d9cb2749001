import {Decimal} from './decimal.ts';
import {MAX_INTEGER_DIGITS} from './limits.ts';

/** Tried in order, so that a single separator is always the decimal one: "1,250" is 1.25. */
const NUMBER_PATTERNS = [
  /^(\d*)(?:[.,](\d*))?$/,
  /^(\d{1,3}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^(\d{1,3}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^(\d{1,3}(?:[\s'’]\d{3})+)(?:[.,](\d*))?$/,
];

/**
 * Converts a typed or pasted number to a decimal string. Accepts a decimal comma or point, surrounding spaces and
 * digit grouping. Returns null for any other text, and past MAX_INTEGER_DIGITS.
 */
export function parseTypedDecimal(text: string): string | null {
  const trimmedText = text.trim();
  const unsignedText = trimmedText.replace(/^[-−]\s*/, '');
  const match = NUMBER_PATTERNS.map(pattern => pattern.exec(unsignedText)).find(Boolean);
  if (!match || !/\d/.test(unsignedText)) return null;
  const [, integerPart = '', fractionPart = ''] = match;
  const value = new Decimal(`0${integerPart.replace(/\D/g, '')}.${fractionPart}0`);
  if (!isWithinDigitLimit(value)) return null;
  return (unsignedText === trimmedText ? value : value.negated()).toFixed();
}

export function isWithinDigitLimit(value: Decimal): boolean {
  return value.abs().lt(`1e${MAX_INTEGER_DIGITS}`);
}
