import type {AmountCheck, LineAmounts, Operand} from '../types.ts';
import {computeTotal, type Variant} from './equations.ts';
import {isRepairedOperand} from './operands.ts';
import type {RankedEquation} from './rankEquations.ts';

/** The largest difference between quantity × price and the total that Review accepts without a warning. */
const LINE_CHECK_TOLERANCE = 0.02;
const MAX_USUAL_COST = 1.5;

export function createAmounts(
  check: AmountCheck,
  values: {quantity: number; unitPrice: number; total: number; discountPct?: number},
  operands: Partial<Record<keyof LineAmounts['operands'], Operand | undefined>>,
): LineAmounts {
  const {quantity = null, price = null, total = null} = operands;
  const isNegative = [quantity, price, total].some(operand => operand?.token.isNegative);
  return {
    check,
    quantity: values.quantity,
    unitPrice: values.unitPrice,
    discountPct: values.discountPct ?? 0,
    lineTotal: isNegative ? -values.total : values.total,
    operands: {quantity, price, total},
    equation: null,
    packCount: null,
    alternative: null,
  };
}

export function getDiscountPct(quantity: number, price: number, variant: Variant): number {
  if (!variant.adjustment?.kind.endsWith('Discount')) return 0;
  const grossTotal = computeTotal(quantity, price, {...variant, adjustment: null});
  return 100 * (1 - computeTotal(quantity, price, variant) / grossTotal);
}

/** Restates any formula as quantity × unitPrice × (1 − discountPct / 100). */
export function convertEquation({equation, cost, packCount}: RankedEquation): LineAmounts {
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
  // A pen stroke beside a quantity also reads as a minus sign.
  const isSignDoubtful = quantity.token.isNegative && !total.token.isNegative && quantity.token.score < 1;
  // On a photo, a few cents of difference are as likely a misread digit as a rounded price.
  const isDigitDoubtful = !equation.isExact && total.token.score < 1;
  // A total that is wrong by a power of ten still fits a price that is repaired or divided by the same power.
  const isScaleDoubtful = isRepairedOperand(total) && (isRepairedOperand(price) || divisor !== 1);
  const isDoubtful = isSignDoubtful || isDigitDoubtful || isScaleDoubtful;
  const check = cost <= MAX_USUAL_COST && !isDoubtful ? 'equation' : 'unusualEquation';
  return {
    ...createAmounts(check, values, {quantity, price, total}),
    equation,
    packCount: packCount ?? (isRestatable ? null : (multiplier?.value ?? null)),
  };
}
