import {normalizeText} from '../../layout/normalizeText.ts';
import type {ExtractionHints} from '../../types.ts';
import {NON_ENGLISH_TERM, REGION_MARKS} from '../../vocabulary/regions.ts';
import type {PrintedDate} from './findDates.ts';

type DateOrder = 'dayFirst' | 'monthFirst';

export interface ResolvedDate {
  date: string;
  isCertain: boolean;
}

export interface DateContext {
  /** Every date of the document. */
  dates: PrintedDate[];
  documentText: string;
  hints: ExtractionHints;
}

/** The order that the document's other dates prove, as 25/03/2026 does. */
function findProvenOrder(dates: PrintedDate[]): DateOrder | null {
  const exactDates = dates.filter(date => !date.isRepaired);
  const dayFirstCount = exactDates.filter(date => !date.monthFirst).length;
  const monthFirstCount = exactDates.filter(date => !date.dayFirst).length;
  if (dayFirstCount === monthFirstCount) return null;
  return dayFirstCount > monthFirstCount ? 'dayFirst' : 'monthFirst';
}

/** The order that the document's language, addresses and currency imply. Canada uses both. */
function findRegionalOrder(documentText: string): DateOrder | null {
  if (REGION_MARKS.canada.test(documentText) && documentText.includes('$')) return null;
  const isUnitedStates = REGION_MARKS.unitedStates.test(documentText);
  const isDayFirst = REGION_MARKS.dayFirst.test(documentText) || REGION_MARKS.australia.test(documentText);
  if (NON_ENGLISH_TERM.test(normalizeText(documentText)) && (isDayFirst || !isUnitedStates))
    return 'dayFirst';
  if (isUnitedStates === isDayFirst) return null;
  return isUnitedStates ? 'monthFirst' : 'dayFirst';
}

/** Chooses between the readings of a date such as 03/04/2026. A future date is never certain. */
export function resolveDate(
  printedDate: PrintedDate,
  {dates, documentText, hints}: DateContext,
): ResolvedDate | null {
  const readings = [...new Set([printedDate.dayFirst, printedDate.monthFirst])].filter(date => date !== null);
  const pastReadings = readings.filter(date => date <= hints.today);
  const [firstReading] = readings;
  if (!firstReading) return null;
  if (readings.length === 1) return {date: firstReading, isCertain: pastReadings.length === 1};

  const documentOrder = findProvenOrder(dates) ?? findRegionalOrder(documentText);
  const isDollarBusiness = hints.businessCurrency
    ? hints.businessCurrency === 'USD'
    : documentText.includes('$');
  const date = printedDate[documentOrder ?? (isDollarBusiness ? 'monthFirst' : 'dayFirst')] ?? firstReading;
  if (documentOrder) return {date, isCertain: date <= hints.today};
  if (pastReadings.length === 1 && pastReadings[0]) return {date: pastReadings[0], isCertain: true};
  return {date, isCertain: false};
}
