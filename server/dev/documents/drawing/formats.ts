import {Decimal, type DecimalValue} from '../../../src/domain/decimal.ts';
import type {Unit} from '../../../src/domain/units.ts';
import type {DateFormat, InvoiceLayout} from '../types.ts';

const DATE_OPTIONS: Record<Exclude<DateFormat, 'iso'>, Intl.DateTimeFormatOptions> = {
  numeric: {day: '2-digit', month: '2-digit', year: 'numeric'},
  shortYear: {day: '2-digit', month: '2-digit', year: '2-digit'},
  shortMonth: {day: 'numeric', month: 'short', year: 'numeric'},
  longMonth: {day: 'numeric', month: 'long', year: 'numeric'},
  weekday: {weekday: 'long', day: 'numeric', month: 'long', year: 'numeric'},
};

export function formatDate(date: string, {dateFormat, locale}: InvoiceLayout): string {
  if (dateFormat === 'iso') return date;
  return new Date(date).toLocaleDateString(locale, {...DATE_OPTIONS[dateFormat], timeZone: 'UTC'});
}

function formatNumber(value: DecimalValue, layout: InvoiceLayout, options: Intl.NumberFormatOptions): string {
  const decimal = new Decimal(value);
  // The standard PDF fonts have no narrow no-break space, which Intl uses as a group separator.
  const text = decimal.abs().toNumber().toLocaleString(layout.locale, options).replace(/\s/g, ' ');
  if (decimal.gte(0)) return text;
  return {leadingMinus: `-${text}`, trailingMinus: `${text}-`, parentheses: `(${text})`}[
    layout.negativeStyle
  ];
}

export function formatAmount(value: DecimalValue, layout: InvoiceLayout, currency?: string): string {
  const currencyOptions = currency ? ({style: 'currency', currency} as const) : {};
  return formatNumber(value, layout, {
    minimumFractionDigits: 2,
    maximumFractionDigits: 4,
    ...currencyOptions,
  });
}

export function formatQuantity(value: DecimalValue, layout: InvoiceLayout): string {
  const minimumFractionDigits = layout.hasTrailingZeros ? 3 : 0;
  return formatNumber(value, layout, {minimumFractionDigits, maximumFractionDigits: 3});
}

export function formatPercentage(value: DecimalValue, layout: InvoiceLayout): string {
  return `${formatNumber(value, layout, {})}%`;
}

export function formatUnit(unit: Unit, {labels}: InvoiceLayout): string {
  if (unit === 'unit') return labels.countUnit;
  return unit === 'case' ? labels.caseUnit : unit;
}
