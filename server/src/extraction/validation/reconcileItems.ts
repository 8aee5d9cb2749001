import {joinWords} from '../layout/buildRows.ts';
import {countNameLetters} from '../lines/descriptions/descriptionCells.ts';
import {isAfterGap, isSummaryRow} from '../lines/tables/summaryRows.ts';
import type {Item, SumTargets, Table} from '../lines/types.ts';
import {isChargeText, isReferenceText} from '../vocabulary/rowLabels.ts';
import {dropRepeatedAmounts} from './dropRepeatedAmounts.ts';
import {findSummedItems, hasPriceAndTotal, matchesAny} from './itemSums.ts';

export interface Reconciliation {
  items: Item[];
  /** The items whose totals add up to an amount that the invoice prints. */
  confirmedItems: Set<Item>;
}

const hasName = (item: Item): boolean => countNameLetters(item.descriptionWords) > 0;
const isGoods = (item: Item): boolean =>
  item.amounts.lineTotal > 0 && !isChargeText(joinWords(item.descriptionWords));
const hasSummaryLabel = ({amounts, tableRow}: Item): boolean =>
  !amounts.equation && isSummaryRow(tableRow.row);

function isLikelyLine(item: Item): boolean {
  if (item.tableRow.isAfterEnd || hasSummaryLabel(item)) return false;
  // A text layer loses no amounts, so there a blank total means that the item is not billed.
  if (item.amounts.check === 'derivedTotal' && item.table.page.source === 'textLayer') return false;
  const description = joinWords(item.descriptionWords);
  return hasPriceAndTotal(item) || (hasName(item) && !isReferenceText(description));
}

/** The named items that follow the apparent end of a table without a gap. */
function listLaterItems(items: Item[]): Item[] {
  const isContiguous = ({table, tableRow}: Item): boolean =>
    table.rows
      .slice(0, table.rows.indexOf(tableRow) + 1)
      .every(({row, isAfterEnd}, index) => !isAfterEnd || !isAfterGap(row, table.rows[index - 1]?.row));
  return items.filter(item => item.tableRow.isAfterEnd && hasName(item) && isContiguous(item));
}

/** `likelyItems` with the first of `laterItems`, with the first two, and so on. */
function listExtensions(items: Item[], likelyItems: Item[], laterItems: Item[]): Item[][] {
  return laterItems.map((_, index) =>
    items.filter(item => likelyItems.includes(item) || laterItems.slice(0, index + 1).includes(item)),
  );
}

const negateItem = (item: Item): Item => ({
  ...item,
  amounts: {...item.amounts, lineTotal: -item.amounts.lineTotal},
});

/** Variations of `likelyItems` to test against the printed sums, the most plausible first. */
function listAlternatives(items: Item[], likelyItems: Item[]): Item[][] {
  const removableItems = likelyItems.filter(item => !hasPriceAndTotal(item));
  const addableItems = items.filter(item => !item.tableRow.isAfterEnd && !likelyItems.includes(item));
  const remove = (removed: Item[]): Item[] => likelyItems.filter(item => !removed.includes(item));
  // One line of a long list can match an amount merely because its name reads like a label.
  const minLength = likelyItems.length > 3 ? 2 : 1;
  const ambiguousItems = likelyItems.filter(item => item.amounts.alternative);
  const reinterpret = (changed: Item[]): Item[] =>
    likelyItems.map(item =>
      changed.includes(item) ? {...item, amounts: item.amounts.alternative ?? item.amounts} : item,
    );
  return [
    reinterpret(ambiguousItems),
    ...ambiguousItems.map(item => reinterpret([item])),
    ...addableItems.map(item => items.filter(other => other === item || likelyItems.includes(other))),
    ...removableItems.map((_, index) => remove(removableItems.slice(-index - 1))),
    ...removableItems.map((_, index) => remove(removableItems.slice(0, index + 1))),
    ...removableItems.map(item => remove([item])),
    // OCR loses a minus sign easily, and some invoices print a return without one.
    ...likelyItems
      .slice(1)
      .map(item => likelyItems.map(other => (other === item ? negateItem(item) : other))),
  ].filter(selection => selection.length >= minLength || selection.some(hasPriceAndTotal));
}

/** The amounts outside the lines, among which is a subtotal whose label was not recognised. */
function listOtherAmounts(tables: Table[], items: Item[]): number[] {
  const itemRows = new Set(items.flatMap(item => item.rows));
  return tables
    .flatMap(table => table.rows.filter(({row}) => !itemRows.has(row)))
    .flatMap(({operands}) => operands.filter(({scale}) => scale === 2).map(({value}) => value));
}

/** Chooses the candidate lines that make up the invoice, preferring a selection whose sum the invoice prints. */
export function reconcileItems(
  tables: Table[],
  candidates: Item[],
  {subtotals, totals}: SumTargets,
): Reconciliation {
  const isComplete = matchesAny(candidates.filter(isLikelyLine), [...subtotals, ...totals]);
  const items = isComplete ? candidates : dropRepeatedAmounts(candidates);
  const likelyItems = items.filter(isLikelyLine);
  const alternatives = listAlternatives(items, likelyItems);
  const laterItems = listLaterItems(items);
  const extensions = listExtensions(
    items,
    likelyItems,
    laterItems.filter(item => !hasSummaryLabel(item)),
  );
  // A receipt can print a subtotal and then go on with more goods.
  const extensionsWithGoods = extensions.filter(
    extension => extension.filter(item => item.tableRow.isAfterEnd && isGoods(item)).length >= 2,
  );
  const attempts = [
    {selections: extensions, targets: subtotals},
    {selections: extensionsWithGoods, targets: totals},
    {selections: [likelyItems], targets: [...subtotals, ...totals]},
    {selections: alternatives, targets: subtotals.slice(0, 1)},
    {selections: likelyItems.length > 1 ? [likelyItems] : [], targets: listOtherAmounts(tables, likelyItems)},
    {selections: [...alternatives, ...extensions], targets: totals.slice(0, 1)},
    // A product whose name starts like a summary label can be taken for the end of the table.
    {
      selections: listExtensions(items, likelyItems, laterItems),
      targets: [...subtotals, ...totals].slice(0, 2),
    },
  ];
  const [selection] = attempts.flatMap(({selections, targets}) =>
    selections.filter(candidate => matchesAny(candidate, targets)),
  );
  // With no total in sight, as on a folded receipt, only the subtotal's label suggests that the goods have ended.
  const isUnfinished = totals.length === 0 && tables.every(table => !table.hasHeading);
  const chosenItems = (isUnfinished ? extensionsWithGoods.at(-1) : undefined) ?? selection ?? likelyItems;
  return {
    items: chosenItems,
    confirmedItems: new Set([...(selection ?? []), ...findSummedItems(chosenItems)]),
  };
}
