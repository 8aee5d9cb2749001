import {isThisYear, parseISO} from 'date-fns';

/** Takes a calendar date (YYYY-MM-DD or YYYY-MM), or an ISO timestamp, which is shown in local time. */
type DateFormatter = (date: string) => string;

export interface DateFormatters {
  /** 8 Jan 2027 */
  formatDate: DateFormatter;
  /** 8 Jan, with the year when it is not the current year. */
  formatShortDate: DateFormatter;
  /** Fri 8 Jan, or 8 Jan 2026 when the year is not the current year. */
  formatWeekdayDate: DateFormatter;
  /** 8 Jan */
  formatDayAndMonth: DateFormatter;
  /** January 2027 */
  formatMonth: DateFormatter;
  /** January */
  formatMonthName: DateFormatter;
  /** Jan */
  formatShortMonth: DateFormatter;
  /** Jan 2027 */
  formatShortMonthAndYear: DateFormatter;
  /** 09:12 */
  formatTime: DateFormatter;
}

export function createDateFormatters(languageTag: string): DateFormatters {
  function createFormatter(options: Intl.DateTimeFormatOptions): DateFormatter {
    let dateTimeFormat: Intl.DateTimeFormat | undefined;
    return date => {
      dateTimeFormat ??= new Intl.DateTimeFormat(languageTag, options);
      // parseISO reads a calendar date as local midnight; `new Date` would read it as UTC and shift the day.
      return dateTimeFormat.format(parseISO(date));
    };
  }

  const formatDate = createFormatter({day: 'numeric', month: 'short', year: 'numeric'});
  const formatDayAndMonth = createFormatter({day: 'numeric', month: 'short'});
  const formatWeekday = createFormatter({weekday: 'short', day: 'numeric', month: 'short'});
  return {
    formatDate,
    formatShortDate: date => (isThisYear(parseISO(date)) ? formatDayAndMonth(date) : formatDate(date)),
    formatWeekdayDate: date => (isThisYear(parseISO(date)) ? formatWeekday(date) : formatDate(date)),
    formatDayAndMonth,
    formatMonth: createFormatter({month: 'long', year: 'numeric'}),
    formatMonthName: createFormatter({month: 'long'}),
    formatShortMonth: createFormatter({month: 'short'}),
    formatShortMonthAndYear: createFormatter({month: 'short', year: 'numeric'}),
    formatTime: createFormatter({hour: 'numeric', minute: '2-digit'}),
  };
}
