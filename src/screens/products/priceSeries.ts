import {format, parseISO, subMonths} from 'date-fns';
import type {PriceSeries} from '../../components/charts/PriceLineChart';
import {getDisplayPrice} from '../../domain';
import {getSeriesLabel} from '../../features/catalog/priceLabels';
import type {PriceEntry, ProductDetail} from '../../services/generatedApi';
import {getSeriesColor} from '../../theme/themes';

export const PRICE_PERIODS = [
  {value: 'sixMonths', label: '6M'},
  {value: 'year', label: '1Y'},
  {value: 'all', label: 'All'},
] as const;
export type PricePeriod = (typeof PRICE_PERIODS)[number]['value'];

const PERIOD_MONTH_COUNTS = {sixMonths: 6, year: 12};
const MIN_TREND_PRICE_COUNT = 2;

/** The first date of the period. For `all` it is the empty string, which sorts before every date. */
export function getPeriodStart(period: PricePeriod, today: string): string {
  return period === 'all'
    ? ''
    : format(subMonths(parseISO(today), PERIOD_MONTH_COUNTS[period]), 'yyyy-MM-dd');
}

/** The shortest period that shows a trend, or the only price. */
export function getDefaultPeriod(prices: PriceEntry[], today: string): PricePeriod {
  const requiredCount = Math.min(MIN_TREND_PRICE_COUNT, prices.length);
  const period = PRICE_PERIODS.find(({value}) => {
    const startDate = getPeriodStart(value, today);
    return prices.filter(({date}) => date >= startDate).length >= requiredCount;
  });
  return period?.value ?? 'all';
}

/** The series of the last price has the first colour. A series keeps its colour in every period. */
export function findSeriesColor({lastPrice, supplierPrices}: ProductDetail, seriesKey: string): string {
  const seriesKeys = new Set([lastPrice, ...supplierPrices].map(price => price?.seriesKey));
  return getSeriesColor([...seriesKeys].indexOf(seriesKey));
}

/** One line for each series in `currency`, per display unit. `prices` is newest first. */
export function createChartSeries(
  detail: ProductDetail,
  prices: PriceEntry[],
  {currency, startDate}: {currency: string; startDate: string},
): PriceSeries[] {
  return detail.supplierPrices
    .filter(series => series.currency === currency)
    .map(series => ({
      label: getSeriesLabel(series),
      color: findSeriesColor(detail, series.seriesKey),
      points: prices
        .filter(({seriesKey, date}) => seriesKey === series.seriesKey && date >= startDate)
        .map(({date, normalizedPrice}) => ({
          date,
          price: getDisplayPrice(normalizedPrice, detail.baseUnit).toFixed(),
        }))
        .reverse(),
    }))
    .filter(({points}) => points.length > 0);
}
