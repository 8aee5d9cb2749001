import {sumBy} from '../layout/collections.ts';
import {isSummaryRow} from '../lines/tables/summaryRows.ts';
import type {Item} from '../lines/types.ts';

/** An invoice can round the sum of its lines differently from the lines. */
const SUM_TOLERANCE = 0.0151;

export const sumItems = (items: Item[]): number => sumBy(items, item => item.amounts.lineTotal);
export const isVerified = ({amounts}: Item): boolean =>
  ['equation', 'derivedQuantity'].includes(amounts.check);
export const hasPriceAndTotal = ({amounts: {operands}}: Item): boolean =>
  operands.price !== null && operands.total !== null;

export function matchesAny(items: Item[], targets: number[]): boolean {
  const sum = Math.abs(sumItems(items));
  return targets.some(target => Math.abs(target - sum) < SUM_TOLERANCE);
}

/** The runs of items that add up to an amount on one of the next rows: a group total, or a page total. */
export function findSummedItems(items: Item[]): Item[] {
  const summedItems: Item[] = [];
  let run: Item[] = [];
  items.forEach((item, index) => {
    const {table, tableRow} = item;
    const next = items[index + 1];
    const followingRows = table.rows.slice(
      table.rows.indexOf(tableRow) + 1,
      next?.table === table ? table.rows.indexOf(next.tableRow) : undefined,
    );
    const amounts = followingRows
      .filter(({row}) => isSummaryRow(row))
      .flatMap(({operands}) => operands.filter(({scale}) => scale === 2).map(({value}) => value));
    run.push(item);
    if (matchesAny(run, amounts)) summedItems.push(...run);
    if (amounts.length > 0) run = [];
  });
  return summedItems;
}
