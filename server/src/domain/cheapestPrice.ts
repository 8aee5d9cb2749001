import {countDaysBetween} from './calendar.ts';
import {Decimal, sumDecimals} from './decimal.ts';
import {CHEAPEST_WINDOW_DAYS} from './priceWindows.ts';

/** The last price of one series of a product. */
export interface SeriesPrice {
  currency: string;
  includesTax: boolean;
  date: string;
  normalizedPrice: string;
  monthlyQuantity: string | null;
  isSupplierArchived: boolean;
}

export interface CheapestPrice<Price> {
  price: Price;
  /** The cost of the monthly quantities at their last prices, less their cost at this price. */
  monthlySaving: Decimal;
}

/**
 * `prices` is ordered newest first. Compares the recent prices that share the currency and tax basis of the
 * newest. Returns null unless an active supplier's price is lower than another.
 */
export function findCheapestPrice<Price extends SeriesPrice>(
  prices: Price[],
  today: string,
): CheapestPrice<Price> | null {
  const comparablePrices = prices.filter(
    ({currency, includesTax, date}) =>
      currency === prices[0]?.currency &&
      includesTax === prices[0].includesTax &&
      countDaysBetween(date, today) < CHEAPEST_WINDOW_DAYS,
  );
  const [cheapest] = comparablePrices
    .filter(price => !price.isSupplierArchived)
    .sort((left, right) => new Decimal(left.normalizedPrice).comparedTo(right.normalizedPrice));
  if (!cheapest) return null;
  const savings = comparablePrices
    .filter(price => new Decimal(price.normalizedPrice).gt(cheapest.normalizedPrice))
    .map(price =>
      new Decimal(price.normalizedPrice).minus(cheapest.normalizedPrice).times(price.monthlyQuantity ?? 0),
    );
  return savings.length > 0 ? {price: cheapest, monthlySaving: sumDecimals(savings)} : null;
}
