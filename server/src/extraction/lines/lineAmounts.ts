import {findMinimum} from '../layout/collections.ts';
import {isFreeOfChargeText} from '../vocabulary/rowLabels.ts';
import {findCellOperand} from './analyzeTable.ts';
import {areDistinct, computeTotal, listVariants} from './equations.ts';
import {isAmountOperand} from './operands.ts';
import type {RankedEquation} from './rankEquations.ts';
import type {AmountCheck, Equation, LineAmounts, Operand, Table, TableRow} from './types.ts';

/** The largest difference between quantity × price and the total that Review accepts without a warning. */
const LINE_CHECK_TOLERANCE = 0.02;
const MAX_USUAL_COST = 1.5;
const MAX_DERIVED_QUANTITY = 1000;

function createAmounts(
  check: AmountCheck,
  values: {quantity: number; unitPrice: number; total: number; discountPct?: number},
  operands: Partial<Record<keyof LineAmounts['operands'], Operand | undefined>>,
): LineAmounts {
  const {quantity = null, price = null, total = null} = operands;
  const isNegative = total
    ? total.token.isNegative || Boolean(quantity?.token.isNegative)
    : [quantity, price].some(operand => operand?.token.isNegative);
  return {
    check,
    quantity: values.quantity,
    unitPrice: values.unitPrice,
    discountPct: values.discountPct ?? 0,
    lineTotal: isNegative ? -values.total : values.total,
    operands: {quantity, price, total},
    equation: null,
  };
}

function getDiscountPct(
  quantity: number,
  price: number,
  variant: Pick<Equation, 'multiplier' | 'divisor' | 'adjustment'>,
): number {
  if (!variant.adjustment?.kind.endsWith('Discount')) return 0;
  return (
    100 *
    (1 -
      computeTotal(quantity, price, variant) / computeTotal(quantity, price, {...variant, adjustment: null}))
  );
}

/** Restates any formula as quantity × unitPrice × (1 − discountPct / 100). */
export function convertEquation({equation, cost}: RankedEquation): LineAmounts {
  const {quantity, price, total, multiplier, divisor, adjustment} = equation;
  const discountPct = getDiscountPct(quantity.value, price.value, equation);
  const printed = {quantity: quantity.value * (multiplier?.value ?? 1), unitPrice: price.value / divisor};
  const error = Math.abs(printed.quantity * printed.unitPrice * (1 - discountPct / 100) - total.value);
  const hasSurcharge = adjustment !== null && discountPct === 0;
  const isRestatable = discountPct === 100 || (!hasSurcharge && error <= LINE_CHECK_TOLERANCE);
  const factors = isRestatable
    ? printed
    : {quantity: quantity.value, unitPrice: total.value / quantity.value};
  const values = {...factors, total: total.value, discountPct: isRestatable ? discountPct : 0};
  const check = cost <= MAX_USUAL_COST ? 'equation' : 'unusualEquation';
  return {...createAmounts(check, values, {quantity, price, total}), equation};
}

function listDiscountVariants({operands}: TableRow): ReturnType<typeof listVariants> {
  const discounts = operands.filter(
    ({column, token}) => column?.role === 'discount' || (token.isPercentage && column?.role !== 'tax'),
  );
  const variants = listVariants(discounts, []).filter(
    ({multiplier, divisor, adjustment}) =>
      !multiplier && divisor === 1 && adjustment?.kind.endsWith('Discount'),
  );
  return [...variants, {multiplier: null, divisor: 1, adjustment: null}];
}

/** The detector often misses a lone digit. A whole quotient of total and price restores it and checks them both. */
function deriveWholeQuantity(tableRow: TableRow, table: Table, totals: Operand[]): LineAmounts | undefined {
  const prices = tableRow.operands.filter(
    operand => operand.column === table.priceColumn && isAmountOperand(operand) && operand.value > 0,
  );
  const candidates = totals.flatMap(total =>
    prices
      .filter(price => areDistinct(price, total))
      .flatMap(price =>
        listDiscountVariants(tableRow).flatMap(variant => {
          const fixedAmount = computeTotal(0, price.value, variant);
          const netPrice = computeTotal(1, price.value, variant) - fixedAmount;
          const quantity = netPrice === 0 ? 1 : Math.round((total.value - fixedAmount) / netPrice);
          const error = Math.abs(computeTotal(quantity, price.value, variant) - total.value);
          const tolerance = price.scale <= 2 && !variant.adjustment ? 0.001 : 0.0101;
          if (!(error <= tolerance && quantity >= 1 && quantity <= MAX_DERIVED_QUANTITY)) return [];
          const discountPct = getDiscountPct(quantity, price.value, variant);
          const values = {quantity, unitPrice: price.value, total: total.value, discountPct};
          return [
            {
              cost: price.cost + total.cost,
              amounts: createAmounts('derivedQuantity', values, {price, total}),
            },
          ];
        }),
      ),
  );
  return findMinimum(candidates, candidate => candidate.cost)?.amounts;
}

/** The shortest decimal weight whose product with `price` rounds to `total`. */
function deriveWeight(price: number, total: number): number {
  const weights = [1, 2, 3].map(scale => Number((total / price).toFixed(scale)));
  return weights.find(weight => weight > 0 && Math.abs(weight * price - total) <= 0.00501) ?? total / price;
}

function readWithoutTotal(
  tableRow: TableRow,
  quantity: Operand | undefined,
  price: Operand | undefined,
): LineAmounts | null {
  if (!quantity || quantity.value === 0) return null;
  if (tableRow.row.phrases.some(phrase => isFreeOfChargeText(phrase.text))) {
    const values = {
      quantity: quantity.value,
      unitPrice: price?.value ?? 0,
      total: 0,
      discountPct: price?.value ? 100 : 0,
    };
    return createAmounts('derivedPrice', values, {quantity, price});
  }
  if (!price) return null;
  const values = {
    quantity: quantity.value,
    unitPrice: price.value,
    total: Number((quantity.value * price.value).toFixed(2)),
  };
  return createAmounts('derivedTotal', values, {quantity, price});
}

/** Reads a row that has no equation by its columns. Returns null when the row is not a line, or nothing was shipped. */
export function readAmountsByColumn(tableRow: TableRow, table: Table, totals: Operand[]): LineAmounts | null {
  const total = findCellOperand({...tableRow, operands: totals}, table.totalColumn);
  const priceCell = findCellOperand(tableRow, table.priceColumn);
  const price =
    priceCell &&
    isAmountOperand(priceCell) &&
    priceCell.token !== total?.token &&
    !priceCell.token.suffix.match(/^\p{L}{2}/u)
      ? priceCell
      : undefined;
  const quantityCell = findCellOperand(tableRow, table.quantityColumn);
  const isInDescription =
    quantityCell?.column?.role === 'description' || (!table.hasHeading && table.priceColumn && !price);
  const quantity = isInDescription ? undefined : quantityCell;
  if (!total) return readWithoutTotal(tableRow, quantity, price);
  const derivedAmounts = deriveWholeQuantity(tableRow, table, totals);
  if (quantity?.value === 0 && total.value === 0) return null;
  if (derivedAmounts)
    return {
      ...derivedAmounts,
      check: quantity && !quantity.cost && quantity.token.score > 0.95 ? 'mismatch' : derivedAmounts.check,
    };
  if (quantity && quantity.value > 0) {
    const isFree = total.value === 0 && price !== undefined && price.value > 0;
    const values = {
      quantity: quantity.value,
      unitPrice: price?.value ?? total.value / quantity.value,
      total: total.value,
      discountPct: isFree ? 100 : 0,
    };
    return createAmounts(price && !isFree ? 'mismatch' : 'derivedPrice', values, {quantity, price, total});
  }
  if (total.value === 0) return null;
  if (price && price.value > 0) {
    const values = {
      quantity: deriveWeight(price.value, total.value),
      unitPrice: price.value,
      total: total.value,
    };
    return createAmounts('mismatch', values, {price, total});
  }
  return createAmounts('totalOnly', {quantity: 1, unitPrice: total.value, total: total.value}, {total});
}
