import type {SpendBar} from '../../components/charts/SpendBarChart';
import {addMonths, Decimal} from '../../domain';
import type {Report, ReportGroup, ReportRow, ReportTotals} from '../../services/generatedApi';
import type {Formatters} from '../../utils/formatters';
import {getInitials} from '../../utils/text';

/** The row of a report by category that holds invoice totals less line totals. */
export const TAX_AND_OTHER_KEY = 'tax_and_other';

/** Each ranked bar needs the width of a word for its label. */
const MAX_RANKED_BAR_COUNTS = {regular: 6, narrow: 5};
const MAX_CALENDAR_BAR_COUNT = 60;
const MONTHS_PER_YEAR = 12;

export function isCalendarGroup(group: ReportGroup): boolean {
  return group === 'month' || group === 'year';
}

export function getTaxAmount({invoiceTotalSum, lineTotalSum}: ReportTotals): Decimal {
  return new Decimal(invoiceTotalSum).minus(lineTotalSum);
}

export function describeTaxSplit(sums: ReportTotals, {formatMoney}: Formatters): string | undefined {
  const tax = getTaxAmount(sums);
  if (tax.isZero() || new Decimal(sums.lineTotalSum).isZero()) return undefined;
  return `Goods ${formatMoney(sums.lineTotalSum)} · tax\u00a0${formatMoney(tax)}`;
}

/** Every month or year from the first row to the last, limited to the latest MAX_CALENDAR_BAR_COUNT. */
function fillCalendarRows({group, rows}: Report): ReportRow[] {
  const [firstRow, lastRow] = [rows[0], rows[rows.length - 1]];
  if (!firstRow || !lastRow) return [];
  const rowsByKey = new Map(rows.map(row => [row.key, row]));
  const filledRows: ReportRow[] = [];
  let {key} = lastRow;
  while (key >= firstRow.key && filledRows.length < MAX_CALENDAR_BAR_COUNT) {
    filledRows.unshift(rowsByKey.get(key) ?? {key, label: key, lineTotalSum: '0', invoiceTotalSum: '0'});
    key = group === 'month' ? addMonths(key, -1) : String(Number(key) - 1);
  }
  return filledRows;
}

export function getChartRows(report: Report, {isNarrow = false} = {}): ReportRow[] {
  return isCalendarGroup(report.group)
    ? fillCalendarRows(report)
    : report.rows.slice(0, MAX_RANKED_BAR_COUNTS[isNarrow ? 'narrow' : 'regular']);
}

export function getRowName(group: ReportGroup, {key, label}: ReportRow, {formatMonth}: Formatters): string {
  return group === 'month' ? formatMonth(key) : label;
}

/** A supplier's initials match its avatar in the table. A category's first word fits below a bar. */
function getBarLabel(
  group: ReportGroup,
  {key, label}: ReportRow,
  formatMonth: (month: string) => string,
): string {
  if (group === 'month') return formatMonth(key);
  return group === 'supplier' ? getInitials(label) : label.replace(/ .*/, '');
}

export function createBars(group: ReportGroup, rows: ReportRow[], formatters: Formatters): SpendBar[] {
  const formatMonth =
    rows.length > MONTHS_PER_YEAR ? formatters.formatShortMonthAndYear : formatters.formatShortMonth;
  return rows.map(row => ({
    key: row.key,
    label: getBarLabel(group, row, formatMonth),
    name: getRowName(group, row, formatters),
    value: row.lineTotalSum,
    topValue: getTaxAmount(row).toFixed(),
  }));
}
