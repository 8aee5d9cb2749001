import {areUnitsConvertible, getDisplayUnit, type Unit} from '../../domain';
import type {Product} from '../../services/generatedApi';

/** What choosing `baseUnit` does to the prices of `product`. A warning means that prices can disappear. */
export function describeBaseUnit(
  baseUnit: Unit,
  product: Product | undefined,
): {hint: string} | {warning: string} {
  if (!product?.lastPrice || baseUnit === product.baseUnit) {
    return {hint: `Prices are compared per ${getDisplayUnit(baseUnit)}, whatever the pack size.`};
  }
  if (areUnitsConvertible(product.baseUnit, baseUnit)) {
    return {hint: `Past prices and alerts are converted, and shown per ${getDisplayUnit(baseUnit)}.`};
  }
  return {
    warning: `Past prices that don’t convert to ${baseUnit} are removed, with their alerts. Changing back to ${product.baseUnit} restores them.`,
  };
}
