import {AMOUNT_SCALE, Decimal, NORMALIZED_PRICE_SCALE, sumDecimals} from './decimal.ts';
import {convertQuantity, isCountUnit, type Unit} from './units.ts';

/** A supplier's latest net price for a product: per billed unit, and per the product's base unit. */
export interface LastPurchase {
  unit: Unit;
  unitPrice: string;
  baseUnit: Unit;
  normalizedPrice: string;
}

/** Returns null when `unit` is neither the billed unit nor convertible to the base unit. */
export function getPriceInUnit(lastPurchase: LastPurchase, unit: Unit): string | null {
  // A billed `unit` can be a pack of many base units, and the supplier reads an ordered `unit` the same way.
  if (unit === lastPurchase.unit && isCountUnit(unit)) return lastPurchase.unitPrice;
  const baseQuantity = convertQuantity('1', unit, lastPurchase.baseUnit);
  return (
    baseQuantity?.times(lastPurchase.normalizedPrice).toDecimalPlaces(NORMALIZED_PRICE_SCALE).toFixed() ??
    null
  );
}

export function estimateOrder(lines: readonly {quantity: string; lastKnownPrice: string | null}[]): {
  estimatedTotal: string;
  unpricedLineCount: number;
} {
  const lineTotals = lines.flatMap(({quantity, lastKnownPrice}) =>
    lastKnownPrice === null
      ? []
      : [new Decimal(quantity).times(lastKnownPrice).toDecimalPlaces(AMOUNT_SCALE)],
  );
  return {
    estimatedTotal: sumDecimals(lineTotals).toFixed(AMOUNT_SCALE),
    unpricedLineCount: lines.length - lineTotals.length,
  };
}
