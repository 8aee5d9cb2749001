import {distance} from 'fastest-levenshtein';
import {normalizeText} from '../../layout/normalizeText.ts';
import {MONTH_NAMES} from '../../vocabulary/months.ts';

/** The valid YYYY-MM-DD readings of a printed date. They are equal when the order is not in question. */
export interface PrintedDate {
  dayFirst: string | null;
  monthFirst: string | null;
  /** True when the reading assumes an OCR error. */
  isRepaired: boolean;
}

export interface DateMatch extends PrintedDate {
  start: number;
  end: number;
}

const MIN_MISSPELLED_LENGTH = 5;
const MIN_YEAR = 1990;
const MAX_YEAR = 2099;
const ORDINAL = '(?:st|nd|rd|th|er|o|°)?';
const YEAR = String.raw`(?<year>(?:19|20)\d\d|\d\d)`;
const MONTH = '(?<month>[a-z]{3,11})';
/** A time may follow without a space, when OCR loses it. */
const END = String.raw`(?=\d\d:\d\d|(?![\d%]|[-/.,:]\d))`;
const START = String.raw`(?<!\d|\d[-/.,])`;

const DATE_FORMATS = [
  {
    source: String.raw`(?<year>(?:19|20)\d\d) ?(?<separator>[-/.]) ?(?<month>\d\d?|[a-z]{3}) ?\k<separator> ?(?<day>\d\d?)`,
  },
  {source: String.raw`(?<first>\d\d?) ?[-/.] ?(?<second>\d\d?) ?[-/.] ?${YEAR}`},
  {source: String.raw`(?<first>\d\d)[.,](?<second>\d\d)[.,](?<year>20\d\d)`},
  {source: String.raw`(?<first>\d\d) (?<second>\d\d) (?<year>20\d\d)`},
  {
    source: String.raw`(?<day>\d\d?)${ORDINAL}[-/. ]{0,2}(?:de ?|of )?${MONTH}[-/., ]{0,3}(?:del? ?)?'?${YEAR}`,
  },
  {
    source: String.raw`(?<![a-z])${MONTH}[-/. ]{0,2}(?<day>\d\d?)${ORDINAL}(?:[-/., ]{1,3}|(?=20\d\d))${YEAR}`,
  },
  // The recogniser sometimes drops one digit of the year.
  {source: String.raw`(?<day>\d\d?) ?(?:de ?)?${MONTH} ?(?:del? ?)?[02](?<year>[23]\d)`, isRepaired: true},
  {source: String.raw`(?<![a-z])${MONTH} ?(?<day>\d\d?), ?[02](?<year>[23]\d)`, isRepaired: true},
  // The recogniser reads a slash as 7 or 1 in dot-matrix print.
  {source: String.raw`(?<first>\d\d)(?:/|[71](?=\d\d/))(?<second>\d\d)[/71]${YEAR}`, isRepaired: true},
].map(({source, isRepaired = false}) => ({pattern: new RegExp(START + source + END, 'g'), isRepaired}));

function findMonthIndexes(matches: (name: string) => boolean): number[] {
  return MONTH_NAMES.flatMap((names, index) => (names.some(matches) ? [index] : []));
}

/** Returns 1 to 12, or NaN. A long name may have one misread letter, or carry the Spanish "de" without a space. */
function parseMonth(text: string): number {
  if (/^\d+$/.test(text)) return Number(text);
  const stem = text.replace(/(?<=.{4})del?$/, '');
  const exactIndexes = findMonthIndexes(name => name.startsWith(stem));
  const isMisspelled = (name: string): boolean =>
    stem.length >= MIN_MISSPELLED_LENGTH && distance(name, stem) <= 1;
  const indexes = exactIndexes.length > 0 ? exactIndexes : findMonthIndexes(isMisspelled);
  return indexes.length === 1 ? Number(indexes[0]) + 1 : NaN;
}

function toIsoDate(printedYear: number, month: number, day: number): string | null {
  const year = printedYear >= 100 ? printedYear : printedYear + (printedYear >= MIN_YEAR % 100 ? 1900 : 2000);
  const date = new Date(Date.UTC(year, month - 1, day));
  const isValid =
    year >= MIN_YEAR && year <= MAX_YEAR && date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isValid ? date.toISOString().slice(0, 10) : null;
}

function readGroups({
  year,
  month,
  day,
  first,
  second,
}: Record<string, string>): Omit<PrintedDate, 'isRepaired'> {
  if (month) {
    const date = toIsoDate(Number(year), parseMonth(month), Number(day));
    return {dayFirst: date, monthFirst: date};
  }
  return {
    dayFirst: toIsoDate(Number(year), Number(second), Number(first)),
    monthFirst: toIsoDate(Number(year), Number(first), Number(second)),
  };
}

/** Returns the dates in text, with their offsets. */
export function findDates(text: string): DateMatch[] {
  if (!/\d\d/.test(text)) return [];
  // Normalising each character alone keeps the offsets. OCR confuses l with 1, and o with 0.
  const normalizedText = text
    .replace(/[^ -~]/g, character => normalizeText(character)[0] ?? ' ')
    .toLowerCase()
    .replace(/\bju[1i](?=[ ./-]\d|y)/g, 'jul')
    .replace(/\b0ct/g, 'oct')
    .replace(/\bn0v/g, 'nov');
  const dates: DateMatch[] = [];
  for (const {pattern, isRepaired} of DATE_FORMATS) {
    for (const match of normalizedText.matchAll(pattern)) {
      const [start, end] = [match.index, match.index + match[0].length];
      const readings = readGroups(match.groups ?? {});
      const overlapsDate = dates.some(date => date.start < end && start < date.end);
      if ((readings.dayFirst ?? readings.monthFirst) && !overlapsDate)
        dates.push({...readings, isRepaired, start, end});
    }
  }
  return dates;
}

/** Reads 8 or 6 digits without separators, which are a date only beside a date label. */
export function parseCompactDate(text: string): PrintedDate | null {
  const formats = [
    /^(?<year>20\d\d)(?<month>\d\d)(?<day>\d\d)$/,
    /^(?<first>\d\d)(?<second>\d\d)(?<year>(20)?\d\d)$/,
    // Both slashes were read as digits.
    /^(?<first>\d\d)[71](?<second>\d\d)[71](?<year>(20)?\d\d)(?!\d)/,
  ];
  const readings = formats.map(format => readGroups(format.exec(text)?.groups ?? {}));
  const reading = readings.find(({dayFirst, monthFirst}) => dayFirst ?? monthFirst);
  return reading ? {...reading, isRepaired: true} : null;
}
