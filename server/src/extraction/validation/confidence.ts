import {sumBy} from '../layout/collections.ts';
import type {Word} from '../layout/types.ts';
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
  unreadQuantity: {alone: 0.4, withSum: 0.6},
  repairedFactor: {alone: 0.35, withSum: 0.6},
  mismatch: {alone: 0.2, withSum: 0.45},
};

/** Below this mean OCR score a table's print is faint, and the recogniser is also sure of letters that it misreads. */
const MIN_CLEAR_PRINT_SCORE = 0.94;
const FAINT_PRINT_PENALTY = 0.2;

/** What the invoice as a whole says about one of its lines. */
export interface LineEvidence {
  isSumConfirmed: boolean;
  isPrintFaint: boolean;
}

function getMeanScore(words: Word[]): number {
  return sumBy(words, word => word.meanScore * word.text.length) / sumBy(words, word => word.text.length);
}

export function isPrintFaint(items: Item[]): boolean {
  const descriptions = items.map(item => item.descriptionWords).filter(words => words.length > 0);
  return sumBy(descriptions, getMeanScore) < MIN_CLEAR_PRINT_SCORE * descriptions.length;
}

function getDescriptionConfidence(
  {descriptionWords, isDescriptionDisplaced}: Item,
  evidence: LineEvidence,
): number {
  if (countNameLetters(descriptionWords) === 0) return 0.3;
  if (isDescriptionDisplaced) return 0.5;
  // Legible print scores above 0.95, and text that lost letters about 0.7. The threshold lies at 0.88.
  const confidence = 0.99 - 2.4 * (1 - getMeanScore(descriptionWords));
  return Math.max(0.1, confidence - (evidence.isPrintFaint ? FAINT_PRINT_PENALTY : 0));
}

export function getFieldConfidence(
  item: Item,
  isUnitCertain: boolean,
  evidence: LineEvidence,
): ExtractedLine['fieldConfidence'] {
  const {isSumConfirmed} = evidence;
  const {alone, withSum} = CHECK_CONFIDENCE[item.amounts.check];
  const factorConfidence = isSumConfirmed ? withSum : alone;
  return {
    rawDescription: Number(getDescriptionConfidence(item, evidence).toFixed(2)),
    quantity: factorConfidence,
    unit: isUnitCertain ? 0.95 : 0.65,
    unitPrice: factorConfidence,
    lineTotal: isSumConfirmed ? 0.99 : alone,
  };
}
