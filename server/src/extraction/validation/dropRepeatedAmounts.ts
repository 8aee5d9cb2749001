import {joinWords} from '../layout/buildRows.ts';
import type {Item} from '../lines/types.ts';
import {isChargeText} from '../vocabulary/rowLabels.ts';
import {hasPriceAndTotal, matchesAny, sumItems} from './itemSums.ts';

/** Drops the rows without a price whose amount is the sum of the rows before them: subtotals without a known label. */
function dropGroupSubtotals(items: Item[]): Item[] {
  const kept: Item[] = [];
  let groupStart = 0;
  // Where lines need not print a price, a line can equal one or two before it by chance.
  const minGroupSize =
    items.filter(item => item.table.hasHeading && hasPriceAndTotal(item)).length > items.length / 3 ? 1 : 3;
  for (const item of items) {
    const {lineTotal, operands} = item.amounts;
    const isSumOf = (group: Item[]): boolean =>
      group.length >= minGroupSize && Math.abs(sumItems(group) - lineTotal) < 0.005;
    if (!operands.price && lineTotal !== 0 && (isSumOf(kept.slice(groupStart)) || isSumOf(kept))) {
      groupStart = kept.length;
    } else {
      kept.push(item);
    }
  }
  return kept;
}

/** Drops a totals block whose labels were not read: it starts with the sum of the lines, and prints no prices. */
function dropUnlabelledTotals(items: Item[]): Item[] {
  const lineCount = items.findLastIndex(item => !item.tableRow.isAfterEnd && hasPriceAndTotal(item)) + 1;
  const subtotalIndex = items.findIndex(
    (item, index) => index >= lineCount && matchesAny(items.slice(0, index), [item.amounts.lineTotal]),
  );
  if (subtotalIndex < 0 || items.filter(hasPriceAndTotal).length < 2) return items;
  return items.filter(
    (item, index) =>
      index < subtotalIndex ||
      item.tableRow.isAfterEnd ||
      (index > subtotalIndex && isChargeText(joinWords(item.descriptionWords))),
  );
}

/** Drops the pages that repeat the line totals of an earlier page: a customer's copy, or one page photographed twice. */
function dropRepeatedPages(items: Item[]): Item[] {
  const getPageItems = (pageIndex: number): Item[] =>
    items.filter(item => item.table.page.pageIndex === pageIndex && !item.tableRow.isAfterEnd);
  const signatures = Array.from({length: (items.at(-1)?.table.page.pageIndex ?? 0) + 1}, (_, pageIndex) =>
    getPageItems(pageIndex)
      .map(item => item.amounts.lineTotal)
      .join(),
  );
  return items.filter(
    ({table: {page}}) => signatures.indexOf(signatures[page.pageIndex] ?? '') === page.pageIndex,
  );
}

/** Drops an amount without a price that ends one page and starts the next, whatever its label. */
function dropCarriedAmounts(items: Item[]): Item[] {
  const isCarried = (first: Item | undefined, second: Item | undefined): boolean =>
    first !== undefined &&
    second !== undefined &&
    first.table.page !== second.table.page &&
    first.amounts.lineTotal === second.amounts.lineTotal &&
    [first, second].every(item => ['totalOnly', 'unreadQuantity'].includes(item.amounts.check));
  return items.filter(
    (item, index) => !isCarried(items[index - 1], item) && !isCarried(item, items[index + 1]),
  );
}

/** Drops the candidates that restate amounts which other lines already hold. */
export function dropRepeatedAmounts(items: Item[]): Item[] {
  return dropGroupSubtotals(dropUnlabelledTotals(dropCarriedAmounts(dropRepeatedPages(items))));
}
