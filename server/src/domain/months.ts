import {addDays} from './calendar.ts';

/** Adds to a YYYY-MM month. */
export function addMonths(month: string, monthCount: number): string {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return date.toISOString().slice(0, 7);
}

/** The YYYY-MM month of a YYYY-MM-DD date. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

/** The same day of the previous month, or that month's last day when it is shorter. */
export function getSameDayOfPreviousMonth(date: string): string {
  const sameDay = `${addMonths(getMonth(date), -1)}${date.slice(7)}`;
  const lastDay = addDays(`${getMonth(date)}-01`, -1);
  return sameDay < lastDay ? sameDay : lastDay;
}
