import {AMOUNT_SCALE, Decimal, QUANTITY_SCALE, UNIT_PRICE_SCALE} from './decimal.ts';
import type {LineKind} from './lineKinds.ts';
import {isWithinDigitLimit} from './typedDecimal.ts';
import {getDisplayUnit, type Unit} from './units.ts';

const LINE_TOTAL_TOLERANCE = '0.02';

export interface LineAmounts {
  kind: LineKind;
  quantity: string;
  unitPrice: string;
  discountPct?: string | null;
  /** Negative for a credit. */
  lineTotal: string;
}

export type AmountField = 'quantity' | 'unitPrice' | 'lineTotal';

/** The factor that turns quantity × unitPrice into lineTotal: the discount, and the sign of a credit. */
function getTotalFactor({kind, discountPct}: Pick<LineAmounts, 'kind' | 'discountPct'>): Decimal {
  const factor = new Decimal(100).minus(discountPct ?? 0).dividedBy(100);
  return kind === 'credit' ? factor.negated() : factor;
}

export function getExpectedLineTotal(line: Omit<LineAmounts, 'lineTotal'>): Decimal {
  return getTotalFactor(line).times(line.quantity).times(line.unitPrice);
}

/** True when unitPrice is lineTotal ÷ quantity, before or after the discount, rounded to UNIT_PRICE_SCALE. */
function isUnitPriceRoundedQuotient(line: LineAmounts): boolean {
  return [line, {kind: line.kind}].some(terms =>
    new Decimal(line.lineTotal)
      .dividedBy(getTotalFactor(terms).times(line.quantity))
      .toDecimalPlaces(UNIT_PRICE_SCALE)
      .eq(line.unitPrice),
  );
}

export function isLineTotalConsistent(line: LineAmounts): boolean {
  const difference = getExpectedLineTotal(line).minus(line.lineTotal).abs();
  return difference.lte(LINE_TOTAL_TOLERANCE) || isUnitPriceRoundedQuotient(line);
}

/** The unrounded price of one `unit` after the discount. Requires quantity > 0. */
export function getNetUnitPrice(line: LineAmounts & {unit: Unit}): Decimal {
  // On a line in g or ml, a unitPrice that contradicts the total is the price of a kilo, a litre or the whole line.
  const isPriceOfAnotherUnit = getDisplayUnit(line.unit) !== line.unit && !isLineTotalConsistent(line);
  return isPriceOfAnotherUnit || isUnitPriceRoundedQuotient(line)
    ? new Decimal(line.lineTotal).dividedBy(line.quantity).abs()
    : getTotalFactor(line).times(line.unitPrice).abs();
}

/**
 * Computes `field` from the other two of quantity, unitPrice and lineTotal. Returns null when one of them is null,
 * when a divisor is 0, or when the result is past the digit limit.
 */
export function computeLineAmount(
  line: Pick<LineAmounts, 'kind' | 'discountPct'> & Record<AmountField, string | null>,
  field: AmountField,
): string | null {
  const {quantity, unitPrice, lineTotal} = line;
  const formatResult = (value: Decimal, scale: number): string | null =>
    isWithinDigitLimit(value) ? value.toDecimalPlaces(scale).toFixed() : null;

  if (field === 'lineTotal') {
    if (quantity === null || unitPrice === null) return null;
    return formatResult(getExpectedLineTotal({...line, quantity, unitPrice}), AMOUNT_SCALE);
  }
  const divisor = field === 'quantity' ? unitPrice : quantity;
  if (lineTotal === null || divisor === null) return null;
  const quotient = new Decimal(lineTotal).dividedBy(getTotalFactor(line).times(divisor)).abs();
  return formatResult(quotient, field === 'quantity' ? QUANTITY_SCALE : UNIT_PRICE_SCALE);
}
