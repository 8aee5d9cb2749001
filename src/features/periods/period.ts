import {addDays, addMonths, getMonth} from '../../domain';
import type {Formatters} from '../../utils/formatters';

/** Inclusive YYYY-MM-DD dates. A missing one leaves that end open. */
export interface DateRange {
  from?: string;
  to?: string;
}

export const PRESET_LABELS = {
  thisMonth: 'This month',
  lastMonth: 'Last month',
  last3Months: 'Last 3 months',
  last6Months: 'Last 6 months',
  last12Months: 'Last 12 months',
  thisYear: 'This year',
  lastYear: 'Last year',
  allTime: 'All time',
};
export type PeriodPreset = keyof typeof PRESET_LABELS;

/** A preset stays relative to today; a range is fixed. */
export type Period = PeriodPreset | DateRange;

export const DEFAULT_REPORT_PERIOD: PeriodPreset = 'last6Months';

function getMonthRange(month: string): Required<DateRange> {
  return {from: `${month}-01`, to: addDays(`${addMonths(month, 1)}-01`, -1)};
}

function getYearRange(year: number): Required<DateRange> {
  return {from: `${year}-01-01`, to: `${year}-12-31`};
}

/** "Last 6 months" is this calendar month and the 5 before it. */
export function getDateRange(period: Period, today: string): DateRange {
  if (typeof period !== 'string') return period;
  const month = getMonth(today);
  const year = Number(today.slice(0, 4));
  const getRecentMonths = (monthCount: number): DateRange => ({
    from: `${addMonths(month, 1 - monthCount)}-01`,
  });
  const ranges: Record<PeriodPreset, DateRange> = {
    thisMonth: getRecentMonths(1),
    lastMonth: getMonthRange(addMonths(month, -1)),
    last3Months: getRecentMonths(3),
    last6Months: getRecentMonths(6),
    last12Months: getRecentMonths(12),
    thisYear: {from: getYearRange(year).from},
    lastYear: getYearRange(year - 1),
    allTime: {},
  };
  return ranges[period];
}

export function formatPeriod(period: Period, {formatShortDate}: Formatters): string {
  if (typeof period === 'string') return PRESET_LABELS[period];
  const {from, to} = period;
  if (from && to)
    return from === to ? formatShortDate(from) : `${formatShortDate(from)} – ${formatShortDate(to)}`;
  if (from) return `From ${formatShortDate(from)}`;
  return to ? `Until ${formatShortDate(to)}` : PRESET_LABELS.allTime;
}
