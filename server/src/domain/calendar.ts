const MS_PER_DAY = 86_400_000;

/** The calendar date (YYYY-MM-DD) of an instant in an IANA time zone. */
export function getLocalDate(instant: Date, timeZone: string): string {
  const formatPart = (options: Intl.DateTimeFormatOptions): string =>
    new Intl.DateTimeFormat('en-US', {timeZone, ...options}).format(instant).padStart(2, '0');
  return `${formatPart({year: 'numeric'})}-${formatPart({month: 'numeric'})}-${formatPart({day: 'numeric'})}`;
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}
