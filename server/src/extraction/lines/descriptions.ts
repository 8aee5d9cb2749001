import {joinWords} from '../layout/buildRows.ts';
import {selectWordsInSpan} from '../layout/columns.ts';
import {getCenterY, getHeight, getMedian, getWidth, mergeExtents} from '../layout/geometry.ts';
import type {Row, Word} from '../layout/types.ts';
import {isNoteText} from '../vocabulary/rowLabels.ts';
import {
  countNameLetters,
  findDescriptionZone,
  readDescriptionCell,
  type DescriptionZone,
} from './descriptionCells.ts';
import {listVariantOperands} from './equations.ts';
import {isSummaryRow} from './findTableRegions.ts';
import {isAmountOperand} from './operands.ts';
import type {Item, Table, TableRow} from './types.ts';

export type AmountRow = Pick<Item, 'tableRow' | 'amounts' | 'rows'>;

/** The description cell of one row. */
interface Fragment {
  row: Row;
  words: Word[];
  centerY: number;
}

/** An amount row with the text rows around it, each list ordered away from the amount row. */
interface Entry {
  amountRow: AmountRow;
  own: Fragment;
  above: Fragment[];
  below: Fragment[];
}

/** In text heights. */
const MAX_FRAGMENT_PITCH = 2.2;
const MAX_CONTINUATION_COUNT = 2;
/** One gap is taken to be tighter than another below this ratio. */
const TIGHTER_GAP_RATIO = 0.85;

const hasName = (fragment: Fragment): boolean => countNameLetters(fragment.words) > 0;
const getDistance = (first: Fragment, second: Fragment): number => Math.abs(first.centerY - second.centerY);

function createFragment(row: Row, words: Word[]): Fragment {
  return {row, words, centerY: words.length > 0 ? getMedian(words.map(getCenterY)) : getCenterY(row)};
}

function isNote({words}: Fragment): boolean {
  const text = joinWords(words);
  return (
    isNoteText(text) || /^\W*\p{L}[\p{L} .]{0,15}:|\d{1,2}[./-]\d{1,2}[./-]\d{2}|\d{8}|^\W+$/u.test(text)
  );
}

/** The consecutive text rows from `rows`, which lead away from `start`, up to a gap or a row of another kind. */
function collectFragments(
  start: Fragment,
  rows: TableRow[],
  read: (row: TableRow) => Fragment | null,
): Fragment[] {
  const fragments: Fragment[] = [];
  for (const tableRow of rows) {
    const fragment = read(tableRow);
    if (!fragment) break;
    if (fragment.words.length === 0) continue;
    if (getDistance(fragment, fragments.at(-1) ?? start) > MAX_FRAGMENT_PITCH * start.row.textHeight) break;
    fragments.push(fragment);
  }
  return fragments;
}

function createEntries(table: Table, amountRows: AmountRow[], zone: DescriptionZone): Entry[] {
  const readOwnFragment = ({amounts, tableRow}: AmountRow, row: Row): Fragment => {
    const operands = [
      ...Object.values(amounts.operands),
      ...(amounts.equation?.adjustment ? listVariantOperands(amounts.equation) : []),
    ];
    const spans = operands.flatMap(operand => (operand?.row === row ? [operand.token] : []));
    const words = readDescriptionCell(row, zone, spans);
    const isFactorRow =
      row !== tableRow.row && amounts.operands.price?.row === row && countNameLetters(words) < 6;
    return createFragment(row, isFactorRow ? [] : words);
  };
  return amountRows.map(amountRow => {
    const readFragment = (tableRow: TableRow): Fragment | null => {
      const {row, operands} = tableRow;
      if (amountRow.rows.includes(row)) return readOwnFragment(amountRow, row);
      const hasPrice = operands.some(
        operand =>
          isAmountOperand(operand) &&
          operand.value > 0 &&
          operand.column !== null &&
          zone.otherColumns.includes(operand.column) &&
          [table.priceColumn, table.totalColumn].includes(operand.column),
      );
      if (hasPrice || isSummaryRow(row) || amountRows.some(other => other.rows.includes(row))) return null;
      return createFragment(row, readDescriptionCell(row, zone, []));
    };
    const index = table.rows.indexOf(amountRow.tableRow);
    const own = readOwnFragment(amountRow, amountRow.tableRow.row);
    const above = collectFragments(own, table.rows.slice(0, index).reverse(), readFragment);
    return {amountRow, own, above, below: collectFragments(own, table.rows.slice(index + 1), readFragment)};
  });
}

/** True when `next` can continue `fragment` because its first word would not have fitted on that row. */
function isWrapped(fragment: Fragment, next: Fragment, columnWidth: number): boolean {
  const [firstWord] = next.words;
  if (!firstWord || fragment.words.length === 0) return false;
  return (
    getWidth(mergeExtents(fragment.words)) + getWidth(firstWord) + getHeight(firstWord) > 0.8 * columnWidth
  );
}

/** How many of the rows above the amounts begin this entry's description. */
function countLeadingFragments(
  entry: Entry,
  previous: Entry | undefined,
  style: {isNameBelow: boolean; columnWidth: number; startsItem: (row: Row) => boolean},
): number {
  const {own, above, below} = entry;
  const [nearest] = above;
  if (!nearest) return 0;
  const startIndex = above.findIndex(fragment => style.startsItem(fragment.row));
  if (startIndex >= 0 && !style.startsItem(own.row)) return startIndex + 1;
  if (
    style.startsItem(own.row) &&
    hasName(own) &&
    getDistance(nearest, own) > own.row.textHeight &&
    !below[0]
  )
    return 0;
  const chain = [own, ...above];
  const isSharedWithPrevious = previous?.below.some(fragment => fragment.row === nearest.row) ?? false;
  if (isSharedWithPrevious && previous) chain.push(previous.own);
  const gaps = chain.slice(1).map((fragment, index) => getDistance(fragment, chain[index] ?? fragment));
  const widestGap = Math.max(...gaps);
  const countBeforeGap = !isSharedWithPrevious
    ? above.length
    : gaps.findIndex(gap => gap > TIGHTER_GAP_RATIO * widestGap);
  if (!hasName(own)) {
    const isCentered = getDistance(nearest, own) < 0.9 * own.row.textHeight;
    if (style.isNameBelow && !isCentered) return 0;
    return isSharedWithPrevious ? Math.max(1, countBeforeGap) : 1 + countWrapped(above, style.columnWidth);
  }
  return Math.min(countBeforeGap, countWrapped([own, ...above], style.columnWidth));
}

/** How many fragments after the first, going up the page, wrap onto the one below them. */
function countWrapped([first, ...fragments]: Fragment[], columnWidth: number): number {
  const index = fragments.findIndex((fragment, position) => {
    const next = fragments[position - 1] ?? first;
    return !next || isNote(fragment) || !isWrapped(fragment, next, columnWidth);
  });
  return index < 0 ? fragments.length : index;
}

function selectTrailingFragments(
  entry: Entry,
  leading: Fragment[],
  available: Fragment[],
  columnWidth: number,
  itemPitch: number,
): Fragment[] {
  const selected = [...leading, entry.own];
  for (const fragment of available.slice(0, MAX_CONTINUATION_COUNT + 1)) {
    const last = selected.findLast(candidate => candidate.words.length > 0) ?? entry.own;
    const isNamed = selected.some(hasName);
    const isTight = getDistance(last, fragment) < TIGHTER_GAP_RATIO * itemPitch;
    const isFirstDetail = isTight && last === entry.own && leading.length === 0;
    if (isNamed && (isNote(fragment) || !(isFirstDetail || isWrapped(last, fragment, columnWidth)))) break;
    selected.push(fragment);
  }
  return selected.slice(leading.length + 1);
}

/** Gives each amount row its description, which can wrap above and below it. */
export function attachDescriptions(table: Table, amountRows: AmountRow[]): Item[] {
  const itemRows = amountRows.filter(({tableRow}) => !tableRow.isAfterEnd).map(({tableRow}) => tableRow.row);
  const zone = findDescriptionZone(table, itemRows);
  const entries = createEntries(table, amountRows, zone);
  const bodyEntries = entries.filter(entry => !entry.amountRow.tableRow.isAfterEnd);
  const unnamedEntries = bodyEntries.filter(entry => !hasName(entry.own));
  const isNameBelow =
    unnamedEntries.length > 0 &&
    unnamedEntries.every(entry => entry.below.some(hasName)) &&
    (!unnamedEntries.every(entry => entry.above.some(hasName)) || false);
  const fragments = bodyEntries
    .flatMap(entry => [entry.own, ...entry.below])
    .filter(fragment => hasName(fragment) && !isNote(fragment));
  const nextColumn = zone.otherColumns.find(column => column.left >= zone.span.right);
  const columnWidth = Math.max(
    0.6 * ((nextColumn?.left ?? zone.span.right) - zone.span.left),
    ...fragments.map(fragment => getWidth(mergeExtents(fragment.words))),
  );
  const codeColumn = table.columns.find(
    column => column.right <= zone.span.left && column !== table.quantityColumn && column.role === 'code',
  );
  const startsItem = (row: Row): boolean =>
    codeColumn !== undefined &&
    selectWordsInSpan(row, codeColumn).some(word => /\d/.test(word.text)) &&
    !isNoteText(row.text);
  const leadingByEntry = entries.map((entry, index) =>
    entry.above
      .slice(0, countLeadingFragments(entry, entries[index - 1], {isNameBelow, columnWidth, startsItem}))
      .reverse(),
  );
  return entries.map((entry, index) => {
    const next = entries[index + 1];
    const nextLeading = leadingByEntry[index + 1] ?? [];
    const available = entry.below.filter(fragment => !nextLeading.some(other => other.row === fragment.row));
    const leading = leadingByEntry[index] ?? [];
    const lastBelow = available.at(-1);
    const itemPitch =
      next && lastBelow ? getDistance(lastBelow, nextLeading[0] ?? next.own) : 2 * entry.own.row.textHeight;
    const trailing = selectTrailingFragments(entry, leading, available, columnWidth, itemPitch);
    const parts = [...leading, entry.own, ...trailing];
    const firstNameIndex = Math.max(0, parts.findIndex(hasName));
    const nameParts = parts
      .slice(firstNameIndex)
      .filter((part, position) => position === 0 || part === entry.own || !isNote(part));
    const {tableRow, amounts, rows} = entry.amountRow;
    return {
      table,
      tableRow,
      amounts,
      descriptionWords: nameParts.flatMap(part => part.words),
      rows: [...new Set([...rows, ...parts.map(part => part.row)])],
    };
  });
}
