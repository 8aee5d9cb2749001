import {sumBy} from '../layout/collections.ts';
import {countNameLetters} from '../lines/descriptionCells.ts';
import type {Item} from '../lines/types.ts';

export interface Reconciliation {
  items: Item[];
  /** The line totals add up to an amount that the invoice prints. */
  isSumConfirmed: boolean;
}

/** Lines with more than two decimals are summed before rounding. */
const SUM_TOLERANCE = 0.0151;

export const sumItems = (items: Item[]): number => sumBy(items, item => item.amounts.lineTotal);
export const isVerified = ({amounts}: Item): boolean =>
  amounts.check === 'equation' || amounts.check === 'derivedQuantity';
const isSameAmount = (first: number, second: number): boolean =>
  Math.abs(Math.abs(first) - Math.abs(second)) < SUM_TOLERANCE;

/** Drops the rows without a price whose amount is the sum of the rows before them: subtotals without a known label. */
function dropGroupSubtotals(items: Item[]): Item[] {
  const kept: Item[] = [];
  let groupStart = 0;
  const hasPrices = items.filter(isVerified).length > items.length / 3;
  for (const item of items) {
    const {check, lineTotal, operands} = item.amounts;
    const isSumOf = (group: Item[]): boolean =>
      group.length >= (hasPrices ? 1 : 3) && Math.abs(sumItems(group) - lineTotal) < 0.005;
    const hasNoPrice = !operands.price && check !== 'derivedTotal';
    if (hasNoPrice && lineTotal !== 0 && (isSumOf(kept.slice(groupStart)) || isSumOf(kept)))
      groupStart = kept.length;
    else kept.push(item);
  }
  return kept;
}

function isLikelyLine(item: Item): boolean {
  if (item.tableRow.isAfterEnd) return false;
  if (item.amounts.check === 'derivedTotal' && item.table.page.source === 'textLayer') return false;
  return (
    isVerified(item) ||
    countNameLetters(item.descriptionWords) > 0 ||
    (item.amounts.operands.price !== null && item.amounts.operands.total !== null)
  );
}

/** The selections of lines to test against the printed sums, the most plausible first. */
function listSelections(items: Item[], likelyItems: Item[]): Item[][] {
  const doubtfulItems = likelyItems.filter(
    item => !isVerified(item) && item.amounts.check !== 'unusualEquation',
  );
  const unlikelyItems = items.filter(item => !likelyItems.includes(item));
  const laterItems = unlikelyItems.filter(
    item => item.tableRow.isAfterEnd && countNameLetters(item.descriptionWords) > 0,
  );
  const add = (added: Item[]): Item[] =>
    items.filter(item => likelyItems.includes(item) || added.includes(item));
  const remove = (removed: Item[]): Item[] => likelyItems.filter(item => !removed.includes(item));
  const removableItems = doubtfulItems.filter(
    item => !item.amounts.operands.price || !item.amounts.operands.total,
  );
  return [
    likelyItems,
    ...unlikelyItems.filter(item => !item.tableRow.isAfterEnd).map(item => add([item])),
    ...removableItems.map((_, index) => remove(removableItems.slice(-index - 1))),
    ...removableItems.map(item => remove([item])),
    ...laterItems.map((_, index) => add(laterItems.slice(0, index + 1))),
  ].filter(selection => selection.length > 0);
}

/**
 * Chooses the candidate lines that make up the invoice. `targetGroups` lists the printed amounts that their sum can
 * equal, the most telling group first.
 */
export function reconcileItems(
  candidates: Item[],
  targetGroups: number[][],
  printedAmounts: number[],
): Reconciliation {
  const items = dropGroupSubtotals(candidates);
  const likelyItems = items.filter(isLikelyLine);
  const selections = listSelections(items, likelyItems);
  const matches = (selection: Item[], targets: number[]): boolean =>
    targets.some(target => isSameAmount(target, sumItems(selection)));
  const [subtotals = [], totals = []] = targetGroups;
  const selection =
    (matches(likelyItems, totals) && !subtotals.length ? likelyItems : undefined) ??
    selections.find(candidate => matches(candidate, subtotals)) ??
    selections.find(
      candidate =>
        matches(candidate, totals) &&
        (candidate.length <= likelyItems.length || !matches(likelyItems, printedAmounts)),
    );
  if (selection) return {items: selection, isSumConfirmed: true};
  return {items: likelyItems, isSumConfirmed: likelyItems.length > 1 && matches(likelyItems, printedAmounts)};
}
