import {distance} from 'fastest-levenshtein';
import {getLabels} from '../cells/findLabels.ts';
import type {LabelledCell} from '../cells/types.ts';
import {CONFIDENCE} from '../fields.ts';
import {classifyLabel, type Amount} from './amountRoles.ts';
import {getLabelledTaxCents, listDistinctAmounts} from './breakdown.ts';
import type {SelectedTotal} from './selectTotal.ts';

const MIN_LABEL_STRENGTH = 4;
const MIN_DIGIT_COUNT = 4;

/** True when printedDigits is expectedDigits with at most one digit wrong, missing or added, or without its cents. */
function isMisreading(printedDigits: string, expectedDigits: string): boolean {
  if (printedDigits !== '' && printedDigits === expectedDigits.slice(0, -2)) return true;
  return expectedDigits.length >= MIN_DIGIT_COUNT && distance(printedDigits, expectedDigits) <= 1;
}

/** `$137437` is a well-formed amount, but on a photo it has more likely lost its separator. */
function isMalformedAmount({cell, page}: LabelledCell): boolean {
  return cell.kind === 'code' || (cell.kind === 'amount' && page.source === 'ocr' && !/[.,]/.test(cell.text));
}

function isLabelledTotal(labelled: LabelledCell): boolean {
  return getLabels(labelled)
    .map(classifyLabel)
    .some(
      reading =>
        reading && ['total', 'payable'].includes(reading.role) && reading.strength >= MIN_LABEL_STRENGTH,
    );
}

/**
 * Reads a total that is not a well-formed amount ("1.100,2", "1374:37", "440") as the sum of the lines or the
 * subtotal and the tax, provided that the printed digits agree with that sum.
 */
export function repairTotal(
  cells: LabelledCell[],
  amounts: Amount[],
  lineSumCents: number,
): SelectedTotal | null {
  const bases = [lineSumCents, ...listDistinctAmounts(amounts, ['subtotal']).map(({cents}) => cents)];
  const breakdowns = bases
    .filter(baseCents => baseCents > 0)
    .flatMap(baseCents =>
      [getLabelledTaxCents(amounts, baseCents) ?? 0, 0].map(taxCents => ({
        baseCents,
        taxCents,
        adjustments: [],
      })),
    );
  for (const {cell, page} of cells
    .filter(labelled => isMalformedAmount(labelled) && isLabelledTotal(labelled))
    .reverse()) {
    const printedDigits = cell.text.replace(/\D/g, '');
    const breakdown = breakdowns.find(({baseCents, taxCents}) =>
      isMisreading(printedDigits, String(baseCents + taxCents)),
    );
    if (!breakdown) continue;
    const cents = breakdown.baseCents + breakdown.taxCents;
    const isExact = `${printedDigits}00` === String(cents);
    const confidence = isExact ? CONFIDENCE.clear : CONFIDENCE.uncertain;
    return {cell, page, cents, isNegative: cell.text.includes('-'), breakdown, confidence};
  }
  return null;
}
