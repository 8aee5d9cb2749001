import {sumBy} from '../layout/collections.ts';
import {countNameLetters} from '../lines/descriptions/descriptionCells.ts';
import type {AmountCheck, Item} from '../lines/types.ts';
import type {ExtractedLine} from '../types.ts';

/** The confidence of a line's numbers without and with a printed sum that confirms the line totals. */
const CHECK_CONFIDENCE: Record<AmountCheck, {alone: number; withSum: number}> = {
  equation: {alone: 0.92, withSum: 0.99},
  unusualEquation: {alone: 0.6, withSum: 0.85},
  derivedQuantity: {alone: 0.75, withSum: 0.9},
  derivedPrice: {alone: 0.55, withSum: 0.8},
  totalOnly: {alone: 0.5, withSum: 0.8},
  derivedTotal: {alone: 0.4, withSum: 0.8},
  repairedFactor: {alone: 0.35, withSum: 0.6},
  mismatch: {alone: 0.2, withSum: 0.45},
};

function getDescriptionConfidence({descriptionWords}: Item): number {
  if (countNameLetters(descriptionWords) === 0) return 0.3;
  const score =
    sumBy(descriptionWords, word => word.meanScore * word.text.length) /
    sumBy(descriptionWords, word => word.text.length);
  // Legible print scores above 0.95, and text that lost letters about 0.7. The threshold lies at 0.88.
  return Math.max(0.1, 0.99 - 2.4 * (1 - score));
}

export function getFieldConfidence(
  item: Item,
  isUnitCertain: boolean,
  isSumConfirmed: boolean,
): ExtractedLine['fieldConfidence'] {
  const {alone, withSum} = CHECK_CONFIDENCE[item.amounts.check];
  const factorConfidence = isSumConfirmed ? withSum : alone;
  return {
    rawDescription: Number(getDescriptionConfidence(item).toFixed(2)),
    quantity: factorConfidence,
    unit: isUnitCertain ? 0.95 : 0.65,
    unitPrice: factorConfidence,
    lineTotal: isSumConfirmed ? 0.99 : alone,
  };
}
