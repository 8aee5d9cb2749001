import {getCenterX} from '../../layout/geometry.ts';
import type {ColumnRole} from '../../vocabulary/columnHeadings.ts';
import type {AdjustmentKind, Equation, Operand} from '../types.ts';
import {findAdjacentUnit, isMassOrVolume} from '../units/units.ts';

type RoleCosts = Partial<Record<ColumnRole, number>>;

/** The cost of using a number whose column has a role that the slot's table does not list. */
const WRONG_ROLE_COST = 4;
const QUANTITY_ROLE_COSTS: RoleCosts = {
  quantity: -2,
  weight: -2,
  ordered: -1,
  unit: -0.5,
  pack: 1,
  description: 1,
  total: 1.5,
};
const PRICE_ROLE_COSTS: RoleCosts = {price: -2, unit: 0, description: 1, total: 1, weight: 2, quantity: 2};
const MULTIPLIER_ROLE_COSTS: RoleCosts = {
  pack: -1.5,
  weight: -0.5,
  unit: -0.5,
  quantity: 0,
  description: 0.5,
};
const DISCOUNT_ROLE_COSTS: RoleCosts = {discount: -2};
const ADJUSTMENT_COSTS: Record<AdjustmentKind, {cost: number; roleCosts: RoleCosts}> = {
  percentDiscount: {cost: 2, roleCosts: DISCOUNT_ROLE_COSTS},
  unitDiscount: {cost: 3, roleCosts: DISCOUNT_ROLE_COSTS},
  lineDiscount: {cost: 3, roleCosts: DISCOUNT_ROLE_COSTS},
  unitSurcharge: {cost: 4, roleCosts: {tax: 0, price: 0}},
  lineSurcharge: {cost: 4, roleCosts: {tax: -1, total: 0}},
  taxRate: {cost: 4, roleCosts: {tax: -1}},
};
const SIGNED_FACTOR_COST = -4;
const MULTIPLIER_COST = 3;
const DIVISOR_COST = 5;
const ROUNDED_PRICE_COST = 2;
const MULTIPLICATION_SIGN_PATTERN = /[x×*@à]\W*$/i;

function getRoleCost({column, cost}: Operand, roleCosts: RoleCosts): number {
  return cost + (column?.role ? (roleCosts[column.role] ?? WRONG_ROLE_COST) : 0);
}

/** True for `2 x 1.49` and `0.456 kg @ 2.30`. */
export function hasMultiplicationSign({quantity, price}: Pick<Equation, 'quantity' | 'price'>): boolean {
  if (quantity.row !== price.row) return false;
  const [first, second] = [quantity.token, price.token].sort((left, right) => left.left - right.left);
  if (!first || !second) return false;
  const words = quantity.row.words.filter(word => word.right > first.left && word.left < second.right);
  const text = words.map(word => word.text).join('');
  return (
    words.length <= 5 &&
    MULTIPLICATION_SIGN_PATTERN.test(
      text.slice(0, text.lastIndexOf(second.text.slice(-4))).replace(/[\d.,]+$|[fE]\d*$/, ''),
    )
  );
}

/** The cost of counting with a number that is marked as a price: `$2.30`, `2.30/kg`, `@2.30`, `/2.30`. */
function getPriceMarkCost({token, row}: Operand): number {
  const isPrefixed = row.words.some(({text}) => text === `/${token.text}` || text === `@${token.text}`);
  return token.currencyMark !== '' || token.suffix.startsWith('/') || isPrefixed ? 3 : 0;
}

function getQuantityCost(quantity: Operand): number {
  const unit = findAdjacentUnit(quantity);
  return (
    getRoleCost(quantity, QUANTITY_ROLE_COSTS) +
    getPriceMarkCost(quantity) +
    (quantity.scale === 2 && !Number.isInteger(quantity.value) && !(unit && isMassOrVolume(unit)) ? 0.5 : 0) +
    (unit ? -0.25 : 0)
  );
}

function getPriceCost(price: Operand): number {
  const shapeCost = price.token.currencyMark ? -0.5 : price.scale < 2 && !price.isAmount ? 2.5 : 0;
  return getRoleCost(price, PRICE_ROLE_COSTS) + shapeCost;
}

/** Prices usually follow quantities and precede totals; of two equal quantities, the later is the billed one. */
function getOrderCost({quantity, price, total}: Equation): number {
  const [quantityX, priceX, totalX] = [
    getCenterX(quantity.token),
    getCenterX(price.token),
    getCenterX(total.token),
  ];
  const distanceCost = (0.1 * Math.abs(priceX - quantityX)) / Math.max(totalX, 1);
  return (
    (quantityX > priceX ? 0.5 : 0) + (priceX > totalX ? 3 : 0) + (quantityX > totalX ? 3 : 0) + distanceCost
  );
}

function getDivisorCost({divisor, price, quantity}: Equation): number {
  if (divisor === 1) return 0;
  const nearbyText = `${price.column?.heading ?? ''} ${price.row.words
    .filter(word => !quantity.token.words.includes(word))
    .map(word => word.text)
    .join(' ')}`;
  const isPrinted = new RegExp(String.raw`(?<![\d.,])${divisor}(?![.,]?\d)`).test(
    nearbyText.replace(/(?<=1)[.,'](?=000)/, ''),
  );
  const isSmallUnit = divisor === 1000 && ['g', 'ml'].includes(findAdjacentUnit(quantity) ?? '');
  const isDozen = divisor === 12 && /\b(doz|dz|doc|dna|dtz)/i.test(nearbyText);
  if (isSmallUnit || isDozen || (isPrinted && divisor >= 100)) return DIVISOR_COST - 3;
  // A lost decimal separator also gives a factor of 10 or 100.
  return divisor >= 100 && price.isAmount ? DIVISOR_COST : 2 * DIVISOR_COST;
}

function getFormulaCost(equation: Equation): number {
  const {multiplier, adjustment, isExact, total} = equation;
  let cost = getDivisorCost(equation) + (isExact ? 0 : ROUNDED_PRICE_COST) + total.cost;
  if (multiplier) {
    cost +=
      MULTIPLIER_COST +
      (multiplier.operand
        ? getRoleCost(multiplier.operand, MULTIPLIER_ROLE_COSTS) + getPriceMarkCost(multiplier.operand)
        : -0.5);
  }
  if (adjustment) {
    const {cost: kindCost, roleCosts} = ADJUSTMENT_COSTS[adjustment.kind];
    const operandCosts = adjustment.operands.map(
      operand => getRoleCost(operand, roleCosts) - (operand.token.isPercentage ? 1 : 0),
    );
    cost += kindCost + Math.max(...operandCosts);
  }
  return cost;
}

/** A sign between two numbers makes them factors whatever heading is above them. Their shapes tell which is the price. */
function getSignedFactorCost({quantity, price}: Equation): number {
  const isBareFraction = !Number.isInteger(quantity.value) && !findAdjacentUnit(quantity);
  // Of `17.33 x 2.246`, the number with three decimals is the weight.
  const isWeightAsPrice = isBareFraction && quantity.scale === 2 && price.scale === 3;
  const isPriceAsQuantity = quantity.token.currencyMark !== '' || isWeightAsPrice;
  return (
    SIGNED_FACTOR_COST +
    (price.scale < 2 ? 2.5 : 0) +
    (isBareFraction ? 1 : 0) +
    (isPriceAsQuantity ? 1.5 : 0)
  );
}

/** How implausible `equation` is, judged by its row and the column headings alone. */
export function getEquationCost(equation: Equation): number {
  const {quantity, price} = equation;
  const factorCost = hasMultiplicationSign(equation)
    ? getSignedFactorCost(equation)
    : getQuantityCost(quantity) + getPriceCost(price);
  return factorCost + getOrderCost(equation) + getFormulaCost(equation);
}
