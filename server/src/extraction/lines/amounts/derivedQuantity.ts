import {findMinimum} from '../../layout/collections.ts';
import type {LineAmounts, Operand, Table, TableRow} from '../types.ts';
import {areDistinct, computeTotal, listVariants, PLAIN_VARIANT, type Variant} from './equations.ts';
import {createAmounts, getDiscountPct} from './lineAmounts.ts';
import {isAmountOperand} from './operands.ts';

export const MAX_DERIVED_QUANTITY = 1000;
const MIN_CERTAIN_SCORE = 0.95;

function listDiscountVariants({operands}: TableRow): Variant[] {
  const discounts = operands.filter(
    ({column, token}) => column?.role === 'discount' || (token.isPercentage && column?.role !== 'tax'),
  );
  const variants = listVariants(discounts, []).filter(
    ({multiplier, divisor, adjustment}) =>
      !multiplier && divisor === 1 && adjustment?.kind.endsWith('Discount'),
  );
  return [...variants, PLAIN_VARIANT];
}

function solveWholeQuantity(price: Operand, total: Operand, variant: Variant): LineAmounts[] {
  const fixedAmount = computeTotal(0, price.value, variant);
  const netPrice = computeTotal(1, price.value, variant) - fixedAmount;
  const quantity = netPrice === 0 ? 1 : Math.round((total.value - fixedAmount) / netPrice);
  const error = Math.abs(computeTotal(quantity, price.value, variant) - total.value);
  const tolerance = price.scale <= 2 && !variant.adjustment ? 0.001 : 0.0101;
  if (!(error <= tolerance && quantity >= 1 && quantity <= MAX_DERIVED_QUANTITY)) return [];
  const discountPct = getDiscountPct(quantity, price.value, variant);
  const values = {quantity, unitPrice: price.value, total: total.value, discountPct};
  return [createAmounts('derivedQuantity', values, {price, total})];
}

/** The detector often misses a lone digit. A whole quotient of total and price restores it and checks them both. */
export function deriveWholeQuantity(
  tableRow: TableRow,
  table: Table,
  totals: Operand[],
): LineAmounts | undefined {
  const prices = tableRow.operands.filter(
    operand => operand.column === table.priceColumn && isAmountOperand(operand) && operand.value > 0,
  );
  const variants = listDiscountVariants(tableRow);
  const candidates = totals.flatMap(total =>
    prices
      .filter(price => areDistinct(price, total))
      .flatMap(price => variants.flatMap(variant => solveWholeQuantity(price, total, variant))),
  );
  return findMinimum(candidates, ({operands}) => (operands.price?.cost ?? 0) + (operands.total?.cost ?? 0));
}

/** Combines a quantity derived from the price with the one that the row prints. */
export function reconcileQuantity(derived: LineAmounts, quantity: Operand | undefined): LineAmounts {
  const {price, total} = derived.operands;
  if (!quantity || !price || !total || quantity.cost > 0 || quantity.token.score < MIN_CERTAIN_SCORE)
    return derived;
  const packCount = derived.quantity / quantity.value;
  if (!Number.isInteger(packCount) || packCount < 2) return {...derived, check: 'repairedFactor'};
  // The quantity counts packs whose size is not printed, and the price is per piece.
  const multiplier = {value: packCount, operand: null};
  const equation = {quantity, price, total, multiplier, divisor: 1, adjustment: null, isExact: true};
  return {...derived, check: 'unusualEquation', equation};
}
