import {
  Decimal,
  NORMALIZED_PRICE_SCALE,
  sumDecimals,
  UNIT_PRICE_SCALE,
  type DecimalValue,
} from './decimal.ts';
import {getNetUnitPrice, type LineAmounts} from './lineAmounts.ts';
import {getBaseUnitFactor, type PackedLine} from './packSize.ts';
import type {Unit} from './units.ts';

const CHANGE_PCT_SCALE = 4;
const DISPLAYED_CHANGE_PCT_SCALE = 1;

export type PricedLine = LineAmounts & PackedLine;

export interface ProductPrice {
  /** The net price per `unit`: the billed unit, or baseUnit when the lines are billed in different ones. */
  unitPrice: string;
  unit: Unit;
  /** The net price per baseUnit. */
  normalizedPrice: string;
  baseQuantity: string;
}

/**
 * The price of one product on one invoice, weighted by quantity over its lines. Charges, credits, free goods and
 * lines that do not convert to baseUnit are left out; the result is null when no line remains.
 */
export function computeProductPrice(lines: readonly PricedLine[], baseUnit: Unit): ProductPrice | null {
  const purchases = lines.flatMap(line => {
    const factor = getBaseUnitFactor(line, baseUnit);
    const isPaid =
      line.kind === 'product' && new Decimal(line.quantity).gt(0) && new Decimal(line.lineTotal).gt(0);
    if (!factor || !isPaid) return [];
    const cost = getNetUnitPrice(line).times(line.quantity);
    return cost.gt(0) ? [{unit: line.unit, factor, cost, baseQuantity: factor.times(line.quantity)}] : [];
  });
  const [first] = purchases;
  if (!first) return null;

  const baseQuantity = sumDecimals(purchases.map(purchase => purchase.baseQuantity));
  const price = sumDecimals(purchases.map(purchase => purchase.cost)).dividedBy(baseQuantity);
  const normalizedPrice = price.toDecimalPlaces(NORMALIZED_PRICE_SCALE);
  if (normalizedPrice.isZero()) return null;
  const isBilledAlike = purchases.every(({unit, factor}) => unit === first.unit && factor.eq(first.factor));
  return {
    unitPrice: price
      .times(isBilledAlike ? first.factor : 1)
      .toDecimalPlaces(UNIT_PRICE_SCALE)
      .toFixed(),
    unit: isBilledAlike ? first.unit : baseUnit,
    normalizedPrice: normalizedPrice.toFixed(),
    baseQuantity: baseQuantity.toDecimalPlaces(NORMALIZED_PRICE_SCALE).toFixed(),
  };
}

/** Negative for a decrease. Requires previousPrice > 0. */
export function getPriceChangePct(previousPrice: DecimalValue, newPrice: DecimalValue): Decimal {
  return new Decimal(newPrice)
    .minus(previousPrice)
    .dividedBy(previousPrice)
    .times(100)
    .toDecimalPlaces(CHANGE_PCT_SCALE);
}

/** True when changePct exceeds thresholdPct and does not display as 0.0%. */
export function isAlertRequired(changePct: Decimal, thresholdPct: DecimalValue): boolean {
  return changePct.gt(thresholdPct) && changePct.toDecimalPlaces(DISPLAYED_CHANGE_PCT_SCALE).gt(0);
}
