import {addDays, countDaysBetween} from '../../domain/calendar.ts';
import {AMOUNT_SCALE, Decimal, sumDecimals} from '../../domain/decimal.ts';
import type {BusinessScope} from '../../http/access.ts';
import {selectTopSeriesChanges, type PeriodEnds} from './priceChangeQueries.ts';
import {selectCurrencyPeriods, selectReportRows, type CurrencyPeriod} from './queries.ts';
import type {Report, ReportFilter, ReportQuery} from './schemas.ts';

const MAX_PERIOD_END_DAYS = 90;

type PriceFigures = Pick<Report, 'priceChange' | 'topPriceIncreases'>;
type SpendFigures = Pick<Report, 'group' | 'currency' | 'rows' | 'totals'>;

interface CurrencySelection {
  currency: string;
  currencies: string[];
  /** Absent when the period has no invoice in `currency`. */
  period?: CurrencyPeriod;
}

/** Without filter.currency, prefers the business's currency, then any currency that has invoices. */
export async function resolveCurrency(
  {pool, business}: BusinessScope,
  filter: ReportFilter,
): Promise<CurrencySelection> {
  const periods = await selectCurrencyPeriods(pool, business.id, {...filter, currency: undefined});
  const currencies = periods.map(period => period.currency);
  const defaultCurrency = currencies.includes(business.currency) ? business.currency : currencies[0];
  const currency = filter.currency ?? defaultCurrency ?? business.currency;
  return {currency, currencies, period: periods.find(period => period.currency === currency)};
}

export async function getSpendFigures(
  {pool, business}: BusinessScope,
  query: ReportQuery,
  currency: string,
): Promise<SpendFigures> {
  const {group = 'month'} = query;
  const rows = await selectReportRows(pool, business.id, group, {...query, currency});
  const totals = {
    lineTotalSum: sumDecimals(rows.map(row => row.lineTotalSum)).toFixed(AMOUNT_SCALE),
    invoiceTotalSum: sumDecimals(rows.map(row => row.invoiceTotalSum)).toFixed(AMOUNT_SCALE),
  };
  return {group, currency, rows, totals};
}

/** Each end is a third of the time from the first invoice to the last, and at most MAX_PERIOD_END_DAYS. */
function getPeriodEnds({firstDate, lastDate}: CurrencyPeriod): PeriodEnds {
  const offsetDays = Math.min(MAX_PERIOD_END_DAYS - 1, Math.floor(countDaysBetween(firstDate, lastDate) / 3));
  return {startUntil: addDays(firstDate, offsetDays), endFrom: addDays(lastDate, -offsetDays)};
}

async function getPriceFigures(
  {pool, business}: BusinessScope,
  filter: ReportFilter,
  period?: CurrencyPeriod,
): Promise<PriceFigures> {
  if (!period || period.firstDate === period.lastDate) return {priceChange: null, topPriceIncreases: []};
  const {currency, firstDate, lastDate} = period;
  const changes = await selectTopSeriesChanges(
    pool,
    business.id,
    {...filter, currency},
    getPeriodEnds(period),
  );
  const [topChange] = changes;
  return {
    priceChange: topChange
      ? {changePct: topChange.overallChangePct, productCount: topChange.productCount, firstDate, lastDate}
      : null,
    topPriceIncreases: changes.filter(change => new Decimal(change.changePct).toDecimalPlaces(1).gt(0)),
  };
}

export async function getReport(scope: BusinessScope, query: ReportQuery): Promise<Report> {
  const {currency, currencies, period} = await resolveCurrency(scope, query);
  const [spendFigures, priceFigures] = await Promise.all([
    getSpendFigures(scope, query, currency),
    getPriceFigures(scope, query, period),
  ]);
  return {...spendFigures, ...priceFigures, currencies};
}
