import {Decimal} from '../../domain';
import type {PriceAlert} from '../../services/generatedApi';

/** The server's order for sort=cost, for alerts that come from the cache of another view. */
export function sortByCost(alerts: PriceAlert[], businessCurrency: string): PriceAlert[] {
  return [...alerts].sort(
    (a, b) =>
      Number(b.currency === businessCurrency) - Number(a.currency === businessCurrency) ||
      b.currency.localeCompare(a.currency) ||
      new Decimal(b.monthlyCost ?? 0).comparedTo(a.monthlyCost ?? 0),
  );
}
