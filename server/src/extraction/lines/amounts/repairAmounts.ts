import {findMinimum} from '../../layout/collections.ts';
import type {Operand} from '../types.ts';

export interface Factors {
  quantity: number;
  unitPrice: number;
  total: number;
}

type FactorOperands = Record<keyof Factors, Operand>;

/** Below this OCR score, a number can be wrong in more than one digit. */
const MIN_RELIABLE_SCORE = 0.6;

/** The shortest decimal quantity whose product with `price` rounds to `total`. */
export function deriveQuantity(price: number, total: number): number {
  const quantities = [0, 1, 2, 3].map(scale => Number((total / price).toFixed(scale)));
  return (
    quantities.find(quantity => quantity > 0 && Math.abs(quantity * price - total) <= 0.00501) ??
    total / price
  );
}

/** The count of digits that differ, with both numbers aligned at their last digit. */
function countDifferentDigits(operand: Operand, value: number): number {
  const [readDigits = [], derivedDigits = []] = [operand.value, value].map(number =>
    [...String(Math.round(number * 10 ** operand.scale))].reverse(),
  );
  const length = Math.max(readDigits.length, derivedDigits.length);
  return Array.from({length}).filter((_, index) => readDigits[index] !== derivedDigits[index]).length;
}

/**
 * When OCR's three numbers do not multiply, replaces the one that the other two give with a single different digit,
 * or one that the recogniser itself doubts. Returns the name of the replaced factor, or null when none qualifies.
 */
export function repairFactors(
  operands: FactorOperands,
  netFraction: number,
): {factors: Factors; field: keyof Factors} | null {
  const read = {
    quantity: operands.quantity.value,
    unitPrice: operands.unitPrice.value,
    total: operands.total.value,
  };
  const derived: Factors = {
    quantity: read.total / (read.unitPrice * netFraction),
    unitPrice: read.total / (read.quantity * netFraction),
    total: read.quantity * read.unitPrice * netFraction,
  };
  const candidates = (['total', 'unitPrice', 'quantity'] as const).map(field => {
    const operand = operands[field];
    const value = Number(
      derived[field].toFixed(field === 'quantity' ? operand.scale : Math.max(2, operand.scale)),
    );
    const factors = {...read, [field]: value};
    const isConsistent =
      value > 0 && Math.abs(factors.quantity * factors.unitPrice * netFraction - factors.total) <= 0.0051;
    const differenceCount = countDifferentDigits(operand, value);
    const isPlausible = differenceCount <= 1 || operand.token.score < MIN_RELIABLE_SCORE || operand.cost > 1;
    return {
      factors,
      field,
      cost: isConsistent && isPlausible ? differenceCount + 4 * operand.token.score : Infinity,
    };
  });
  return findMinimum(candidates, candidate => candidate.cost) ?? null;
}
