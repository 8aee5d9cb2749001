import {shiftRightSide} from '../layout/buildRows.ts';
import {findMaximum} from '../layout/collections.ts';
import {getMedian} from '../layout/geometry.ts';
import type {PageLayout, Row, Span} from '../layout/types.ts';
import {readItems} from '../lines/readItems.ts';
import {findTables} from '../lines/tables/findTables.ts';
import type {Item} from '../lines/types.ts';

/** In text heights. */
const OFFSETS = [-0.7, 0.7, -1.4, 1.4];
const MIN_GAP_WIDTH = 6;
/** A shift is accepted when it makes this many more rows multiply, and this fraction of all rows. */
const MIN_GAINED_COUNT = 2;
const MIN_MULTIPLYING_FRACTION = 0.75;

function readPageItems(page: PageLayout): Item[] {
  return findTables([page], {subtotals: [], totals: []})
    .flatMap(readItems)
    .filter(item => !item.tableRow.isAfterEnd);
}

/** The count of items whose quantity, price and total are on one row and multiply. */
function countMultiplyingRows(items: Item[]): number {
  return items.filter(
    ({amounts: {check, operands}}) => check === 'equation' && operands.quantity?.row === operands.total?.row,
  ).length;
}

/** The widest blank between two phrases of the row, or between the page's left edge and the first. */
function findWidestGap({phrases}: Row): Span | undefined {
  const gaps = phrases.map((phrase, index) => ({left: phrases[index - 1]?.right ?? 0, right: phrase.left}));
  return findMaximum(gaps, gap => gap.right - gap.left);
}

/**
 * Across a wide blank, nothing shows how a photographed page bends, so the amounts can join the neighbouring row.
 * Returns the page with its amounts shifted to the rows with which they multiply, or `page` itself. `pageItems`
 * are the items of `page` as it is.
 */
export function realignRows(page: PageLayout, pageItems: Item[]): PageLayout {
  const currentCount = countMultiplyingRows(pageItems);
  if (page.source !== 'ocr' || currentCount > MIN_MULTIPLYING_FRACTION * pageItems.length) return page;
  const amountRows = page.rows.filter(
    row => row.words.filter(({text}) => /\d[.,]\d\d/.test(text)).length >= 2,
  );
  const textHeight = getMedian(amountRows.map(row => row.textHeight));
  const gaps = amountRows
    .flatMap(row => findWidestGap(row) ?? [])
    .filter(gap => gap.right - gap.left > MIN_GAP_WIDTH * textHeight);
  if (gaps.length < MIN_GAINED_COUNT) return page;

  const splitX = getMedian(gaps.map(gap => gap.right)) - (MIN_GAP_WIDTH / 2) * textHeight;
  const minCount = currentCount + MIN_GAINED_COUNT;
  if (minCount > amountRows.length) return page;
  const candidates = OFFSETS.map(offset => {
    const shiftedPage = shiftRightSide(page, splitX, offset * textHeight);
    const items = readPageItems(shiftedPage);
    return {shiftedPage, count: countMultiplyingRows(items), itemCount: items.length};
  }).filter(({count, itemCount}) => count >= Math.max(minCount, MIN_MULTIPLYING_FRACTION * itemCount));
  return findMaximum(candidates, ({count}) => count)?.shiftedPage ?? page;
}
