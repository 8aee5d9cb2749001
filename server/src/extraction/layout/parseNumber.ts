/** One interpretation of a printed number. */
export interface NumberReading {
  /** Never negative; see PrintedNumber.isNegative. */
  value: number;
  /** The count of printed decimals. */
  scale: number;
}

export interface PrintedNumber {
  /** One reading, or two for `1,250` and `3.456`: first as a decimal, then as a grouped integer. */
  readings: [NumberReading, ...NumberReading[]];
  /** Printed as `-5.00`, `5.00-`, `(5.00)` or `5.00CR`. */
  isNegative: boolean;
  isPercentage: boolean;
  /** The currency mark as printed or as recognised (`f` for `£`); empty when there is none. */
  currencyMark: string;
  /** Letters or marks attached to the end: a unit (`kg`, `/lb`), a tax code (`A`) or `*`. */
  suffix: string;
}

const CURRENCY = String.raw`[€£$¥￥]|[ACRU]S?\$|EUR|GBP|USD|CHF|CAD|AUD|RM|S?Fr\.`;
/** The recogniser has no € or £ and returns these letters in their place. */
const MISREAD_CURRENCY = String.raw`[fEeCcSL](?=-?\d[\d.,]*[.,]\d\d)`;
const NUMBER_PATTERN = new RegExp(
  String.raw`^(?<opening>\()?(?<leadingSign>[-+])?(?<prefixMark>${CURRENCY}|${MISREAD_CURRENCY})? ?(?<innerSign>-)?` +
    String.raw`(?<digits>\d(?:[\d.,' ]*\d)?|[.,]\d+)(?:[.,](?:--?)?)?(?<trailingSign>-)? ?(?<suffixMark>${CURRENCY})?` +
    String.raw`(?<closing>\))?(?<suffix>%|\/?\p{L}{1,8}\.?|[*#]+)?$`,
  'u',
);
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}(?:([.,' ])\d{3})(?:\1\d{3})*$/;
const MAX_DIGIT_COUNT = 9;

function readDigits(digits: string): NumberReading[] {
  const toInteger = (text: string): string => text.replace(/\D/g, '');
  const readings: NumberReading[] = [];
  const [, integerPart = '', separator, fraction = ''] = /^(.*)([.,])(\d{1,6})$/.exec(digits) ?? [];
  // OCR confuses the two separators, so `1.234.56` is accepted, but not `1.234.567`, which is an integer.
  const isRepeatedGroup = fraction.length === 3 && integerPart.includes(separator ?? '');
  if (
    separator &&
    !isRepeatedGroup &&
    (/^\d*$/.test(integerPart) || GROUPED_INTEGER_PATTERN.test(integerPart))
  ) {
    readings.push({value: Number(`0${toInteger(integerPart)}.${fraction}`), scale: fraction.length});
  }
  if (/^\d+$/.test(digits) || GROUPED_INTEGER_PATTERN.test(digits)) {
    readings.push({value: Number(toInteger(digits)), scale: 0});
  }
  return readings.filter(reading => reading.value < 10 ** MAX_DIGIT_COUNT);
}

/** Returns null unless the whole of `text` is one number with optional sign, currency mark and suffix. */
export function parseNumber(text: string): PrintedNumber | null {
  const normalizedText = text.normalize('NFKC').replace(/[−–—]/g, '-').replace(/[’‘`]/g, "'");
  const groups = NUMBER_PATTERN.exec(normalizedText)?.groups;
  if (!groups?.digits) return null;
  const [firstReading, ...otherReadings] = readDigits(groups.digits);
  if (!firstReading) return null;
  const suffix = groups.suffix ?? '';
  const isCreditMark = /^CR$/i.test(suffix);
  const hasMinusSign = [groups.leadingSign, groups.innerSign, groups.trailingSign].includes('-');
  return {
    readings: [firstReading, ...otherReadings],
    isNegative: hasMinusSign || isCreditMark || Boolean(groups.opening && groups.closing),
    isPercentage: suffix === '%',
    currencyMark: groups.prefixMark ?? groups.suffixMark ?? '',
    suffix: suffix === '%' || isCreditMark ? '' : suffix,
  };
}

/** True for `35.960`, which is an amount in a currency without cents. */
export function isGroupedInteger({readings, suffix, isPercentage}: PrintedNumber): boolean {
  return readings.length > 1 && suffix === '' && !isPercentage;
}
