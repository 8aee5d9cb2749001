import type {AdjustmentKind, Equation, Operand} from '../types.ts';

type Factors = Pick<Equation, 'quantity' | 'price' | 'total'>;
export type Variant = Pick<Equation, 'multiplier' | 'divisor' | 'adjustment'>;

/** Half a cent, and a little for floating point. Invoices that truncate or round twice are off by up to a cent. */
const EXACT_TOLERANCE = 0.00501;
const CENT_TOLERANCE = 0.01001;
const MAX_RELATIVE_PRICE_ROUNDING = 0.01;
const MAX_QUANTITY = 100_000;
const MAX_MULTIPLIER = 2000;
const MAX_TAX_RATE = 27;
/** Bounds the search on a row of many numbers, which is cubic in their count. */
const MAX_OPERAND_COUNT = 24;
const MAX_TOTAL_COUNT = 8;
const MAX_EQUATION_COUNT = 150;
const MAX_UNLABELLED_OPERAND_COUNT = 11;
const DIVISORS = [100, 1000, 12, 10];
export const PLAIN_VARIANT: Variant = {multiplier: null, divisor: 1, adjustment: null};

const ADJUSTMENTS: Record<AdjustmentKind, (amount: number, value: number, quantity: number) => number> = {
  percentDiscount: (amount, value) => (value <= 100 ? amount * (1 - value / 100) : NaN),
  unitDiscount: (amount, value, quantity) => amount - value * quantity,
  lineDiscount: (amount, value) => amount - value,
  unitSurcharge: (amount, value, quantity) => amount + value * quantity,
  lineSurcharge: (amount, value) => amount + value,
  taxRate: (amount, value) => (value <= MAX_TAX_RATE ? amount * (1 + value / 100) : NaN),
};
const PERCENTAGE_KINDS: AdjustmentKind[] = ['percentDiscount', 'taxRate'];
const AMOUNT_KINDS: AdjustmentKind[] = ['unitDiscount', 'lineDiscount', 'unitSurcharge', 'lineSurcharge'];

export function computeTotal(
  quantity: number,
  price: number,
  {multiplier, divisor, adjustment}: Variant,
): number {
  const pricedQuantity = (quantity * (multiplier?.value ?? 1)) / divisor;
  let amount = pricedQuantity * price;
  if (!adjustment) return amount;
  for (const operand of adjustment.operands)
    amount = ADJUSTMENTS[adjustment.kind](amount, operand.value, pricedQuantity);
  return amount;
}

/** True unless both operands are readings of the same printed characters. */
export function areDistinct(first: Operand, second: Operand): boolean {
  const overlap =
    Math.min(first.token.right, second.token.right) - Math.max(first.token.left, second.token.left);
  const minWidth = Math.min(first.token.right - first.token.left, second.token.right - second.token.left);
  return first.row !== second.row || overlap < minWidth / 2;
}

/** Whether the formula gives the total exactly, only with a rounded price, or not at all (null). */
function testFormula({quantity, price, total}: Factors, variant: Variant): 'exact' | 'rounded' | null {
  const error = Math.abs(computeTotal(quantity.value, price.value, variant) - total.value);
  if (!(error <= Math.max(CENT_TOLERANCE, MAX_RELATIVE_PRICE_ROUNDING * total.value))) return null;
  const pricedQuantity = (quantity.value * (variant.multiplier?.value ?? 1)) / variant.divisor;
  const isWholeProduct = Number.isInteger(pricedQuantity) && price.scale <= 2 && !variant.adjustment;
  if (error <= (isWholeProduct || total.value < 0.5 ? EXACT_TOLERANCE : CENT_TOLERANCE)) return 'exact';
  const priceRounding = pricedQuantity * 0.5 * 10 ** -Math.max(2, price.scale) + EXACT_TOLERANCE;
  const maxError = Math.min(priceRounding, MAX_RELATIVE_PRICE_ROUNDING * total.value);
  return pricedQuantity > 1 && error <= maxError ? 'rounded' : null;
}

const isDiscountLike = ({token, column}: Operand): boolean =>
  token.isPercentage || column?.role === 'discount';

function listAdjustments(operands: Operand[]): NonNullable<Equation['adjustment']>[] {
  const singleAdjustments = operands.flatMap(operand =>
    [...PERCENTAGE_KINDS, ...(operand.scale >= 2 && !operand.token.isPercentage ? AMOUNT_KINDS : [])].map(
      kind => ({
        kind,
        operands: [operand],
      }),
    ),
  );
  const discounts = operands.filter(isDiscountLike);
  const chainedDiscounts = discounts.slice(1).map((_, index) => discounts.slice(0, index + 2));
  return [
    ...singleAdjustments,
    ...chainedDiscounts.map(chain => ({kind: 'percentDiscount' as const, operands: chain})),
  ];
}

/** The formulas other than quantity × price that the row's remaining `operands` and its pack sizes allow. */
export function listVariants(operands: Operand[], packMultipliers: number[]): Variant[] {
  const nonZeroOperands = operands.filter(operand => operand.value > 0);
  const adjustments = listAdjustments(nonZeroOperands);
  const discounts = adjustments.filter(
    ({kind, operands: [operand]}) => kind === 'percentDiscount' && operand && isDiscountLike(operand),
  );
  const multipliers = [
    ...nonZeroOperands
      .filter(operand => !operand.token.isPercentage)
      .map(operand => ({value: operand.value, operand})),
    ...packMultipliers.map(value => ({value, operand: null})),
  ].filter(({value}) => value !== 1 && value <= MAX_MULTIPLIER);
  const scaledVariants: Variant[] = [
    ...multipliers.map(multiplier => ({...PLAIN_VARIANT, multiplier})),
    ...DIVISORS.map(divisor => ({...PLAIN_VARIANT, divisor})),
  ];
  return [
    ...adjustments.map(adjustment => ({...PLAIN_VARIANT, adjustment})),
    ...scaledVariants.flatMap(variant => [
      variant,
      ...discounts
        .filter(discount => !discount.operands.some(operand => operand === variant.multiplier?.operand))
        .map(adjustment => ({...variant, adjustment})),
    ]),
  ];
}

export function listVariantOperands({multiplier, adjustment}: Variant): Operand[] {
  return [...(multiplier?.operand ? [multiplier.operand] : []), ...(adjustment?.operands ?? [])];
}

/** With a price of 0 or a bare 1, almost any formula holds. */
const isTrivial = ({value, scale}: Operand): boolean => value === 0 || (value === 1 && scale === 0);

function solveFactors(factors: Factors, variants: Variant[]): Equation[] {
  const equations: Equation[] = [];
  for (const variant of variants) {
    const result = testFormula(factors, variant);
    if (!result) continue;
    const isIndependent = listVariantOperands(variant).every(operand =>
      Object.values(factors).every(factor => areDistinct(factor, operand)),
    );
    if (isIndependent) equations.push({...factors, ...variant, isExact: result === 'exact'});
    if (variant === PLAIN_VARIANT && result === 'exact') break;
  }
  return equations;
}

/** Every way in which `operands` multiply to one of `totals`, from the rightmost total until MAX_EQUATION_COUNT is passed. */
export function findEquations(operands: Operand[], totals: Operand[], packMultipliers: number[]): Equation[] {
  if (totals.length === 0) return [];
  const candidates = operands
    .filter(operand => operand.value < MAX_QUANTITY || operand.scale > 0)
    .sort((first, second) => first.cost - second.cost)
    .slice(0, MAX_OPERAND_COUNT);
  // Among many numbers some formula holds by chance, so there only a heading or a percent sign admits a third operand.
  const isCrowded = candidates.filter(operand => operand.cost === 0).length > MAX_UNLABELLED_OPERAND_COUNT;
  const modifiers = candidates.filter(({token, column}) => !isCrowded || token.isPercentage || column?.role);
  const variants = [PLAIN_VARIANT, ...listVariants(modifiers, packMultipliers)];
  const equations: Equation[] = [];
  for (const total of totals
    .toSorted((first, second) => second.token.right - first.token.right)
    .slice(0, MAX_TOTAL_COUNT)) {
    const factors = candidates.filter(operand => !operand.token.isPercentage && areDistinct(operand, total));
    for (const quantity of factors.filter(operand => operand.value > 0)) {
      for (const price of factors.filter(operand => areDistinct(operand, quantity))) {
        equations.push(
          ...solveFactors({quantity, price, total}, isTrivial(price) ? [PLAIN_VARIANT] : variants),
        );
      }
    }
    if (equations.length > MAX_EQUATION_COUNT) break;
  }
  return equations;
}
