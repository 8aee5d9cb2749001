import {getCenterX, getCenterY, getHeight, getHorizontalOverlap} from '../../layout/geometry.ts';
import type {PageLayout} from '../../layout/types.ts';
import {buildCells} from './buildCells.ts';
import {hasAny, mergeMeanings, readMeaning, type Meaning} from './concepts.ts';
import type {Cell, CellPage, LabelledCell, TextCell} from './types.ts';

/** In text heights. */
const MAX_INLINE_GAP = 1.5;
const MAX_ROW_OFFSET = 1;
const MAX_LABEL_GAP = 2.6;
const MAX_STACK_GAP = 0.7;
const MAX_COLUMN_OFFSET = 4;

/** A text with more unknown words is a sentence. */
const MAX_UNKNOWN_COUNT = 4;
const MAX_STACK_SIZE_RATIO = 1.4;
const SMALL_PRINT_RATIO = 0.55;
const MAX_LABEL_PART_COUNT = 3;
const MAX_COLUMN_DEPTH = 5;
const MAX_SEARCHED_ROW_COUNT = 10;

const isText = (cell: Cell | undefined): cell is TextCell => cell?.kind === 'text';
export const isLabel = (cell: Cell | undefined): cell is TextCell =>
  isText(cell) && cell.concepts.size > 0 && cell.unknownCount <= MAX_UNKNOWN_COUNT;

/** A rate, a currency or a series letter, which may stand between a label and its value. */
function isTransparent(cell: Cell): boolean {
  return (
    cell.kind === 'percentage' ||
    (isText(cell) && cell.concepts.size === 0 && (cell.unknownCount === 0 || cell.text.length <= 4))
  );
}

/** True when the next cell of the row is a value that is printed directly after label. */
function hasInlineValue(label: TextCell, cells: Cell[]): boolean {
  const nextCell = cells.slice(cells.indexOf(label) + 1).find(cell => !isTransparent(cell));
  return (
    nextCell !== undefined &&
    !isText(nextCell) &&
    nextCell.left - label.right < MAX_INLINE_GAP * getHeight(label)
  );
}

/** The labels of the neighbouring rows that are level with cell, as when a label has two rows. */
function findOffsetLabel(cell: Cell, page: CellPage, rowIndex: number): Meaning | undefined {
  const labels = [rowIndex - 1, rowIndex + 1].flatMap(index => {
    const lastCell = page.cellRows[index]?.findLast(other => other.left < cell.right);
    const isLevel =
      lastCell && Math.abs(getCenterY(lastCell) - getCenterY(cell)) < MAX_ROW_OFFSET * getHeight(cell);
    return isLevel && isLabel(lastCell) && lastCell.unknownCount === 0 && lastCell.right < cell.left
      ? [lastCell]
      : [];
  });
  return labels.length > 0 ? mergeMeanings(labels) : undefined;
}

/** Reads label together with the texts before it, when wide spaces divide one term: "BON  DE LIVRAISON  N°". */
function extendLabelLeftwards(label: TextCell, cellsBefore: Cell[]): Meaning | undefined {
  const parts = [label];
  for (const cell of cellsBefore.slice(0, MAX_LABEL_PART_COUNT - 1)) {
    const gap = (parts[0] ?? label).left - cell.right;
    if (!isText(cell) || gap > MAX_INLINE_GAP * getHeight(label)) break;
    parts.unshift(cell);
  }
  const meaning = readMeaning(parts.map(({text}) => text).join(' '));
  return parts.some(part => part.unknownCount > 0) && meaning.unknownCount === 0 ? meaning : undefined;
}

function findLeftLabel(
  cell: Cell,
  cellsBefore: Cell[],
  page: CellPage,
  rowIndex: number,
): Pick<LabelledCell, 'leftLabel' | 'isInline'> {
  const index = cellsBefore.findIndex(other => !isTransparent(other));
  const label = cellsBefore[index];
  if (!isLabel(label)) return {leftLabel: undefined, isInline: false};
  // A rate or a column gap can divide a label: "Total 6% supplies", "Invoice    No.".
  const [second, third] = cellsBefore.slice(index + 1);
  const isNumberSign = label.concepts.size === 1 && hasAny(label, 'number');
  const isNearSecond = second && label.left - second.right < MAX_COLUMN_OFFSET * getHeight(label);
  const firstPart = second?.kind === 'percentage' ? third : isNumberSign && isNearSecond ? second : undefined;
  const gap = cell.left - (cellsBefore[0] ?? label).right;
  return {
    leftLabel:
      extendLabelLeftwards(label, cellsBefore.slice(index + 1)) ??
      (isLabel(firstPart) ? mergeMeanings([firstPart, label]) : extendLabelUpwards(label, page, rowIndex)),
    isInline: gap < MAX_INLINE_GAP * getHeight(cell),
  };
}

/** The cell of a row that is in the column of cell. A heading may be offset when the row has only headings. */
function findCellInColumn(cell: Cell, cells: Cell[]): Cell | undefined {
  const isHeadingRow = cells.filter(isLabel).length >= 2 && cells.every(other => other.kind !== 'amount');
  const minOverlap = isHeadingRow ? -MAX_COLUMN_OFFSET * getHeight(cell) : 0;
  const getRank = (other: Cell): number =>
    getHorizontalOverlap(cell, other) +
    (isHeadingRow && getCenterX(other) < getCenterX(cell) ? getHeight(cell) : 0);
  return cells
    .filter(other => other.kind !== 'percentage' && getHorizontalOverlap(cell, other) > minOverlap)
    .sort((first, second) => getRank(second) - getRank(first))[0];
}

const isLineTableHeading = (cells: Cell[]): boolean =>
  cells.some(cell => isText(cell) && hasAny(cell, 'price', 'item') && !hasAny(cell, 'total')) &&
  cells.some(cell => isText(cell) && hasAny(cell, 'quantity', 'price'));

const isItemRow = (cells: Cell[]): boolean => cells.filter(cell => cell.kind === 'amount').length >= 2;

/** Adds the row above label when the two form one label: "INVOICE" over "DATE", "SUB" over "TOTAL". */
function extendLabelUpwards(label: TextCell, page: CellPage, rowIndex: number, isHeading = false): Meaning {
  if (label.words.length > 1) return label;
  const upperCells = page.cellRows.slice(Math.max(0, rowIndex - 2), rowIndex).flatMap(cells =>
    cells.filter(isText).filter(cell => {
      // Beside its value, the first row of a label has no value of its own.
      const hasValue = isHeading ? isItemRow(cells) || hasInlineValue(cell, cells) : cell !== cells.at(-1);
      return !hasValue && cell.words.length <= 2 && getHorizontalOverlap(cell, label) > 0;
    }),
  );
  const upperCell = upperCells.at(-1);
  if (!upperCell || label.top - upperCell.bottom > MAX_STACK_GAP * getHeight(label)) return label;
  const meaning = readMeaning(`${upperCell.text} ${label.text}`, page.source === 'ocr');
  const isSameSize = getHeight(upperCell) < MAX_STACK_SIZE_RATIO * getHeight(label);
  return meaning.unknownCount === 0 && isSameSize && !upperCell.text.endsWith(':') ? meaning : label;
}

function findUpperLabel(
  cell: Cell,
  page: CellPage,
  rowIndex: number,
): Pick<LabelledCell, 'upperLabel' | 'columnDepth'> {
  let columnDepth = 0;
  let top = cell.top;
  for (let index = rowIndex - 1; index >= Math.max(0, rowIndex - MAX_SEARCHED_ROW_COUNT); index--) {
    const cells = page.cellRows[index] ?? [];
    const upperCell = findCellInColumn(cell, cells);
    const isSmallPrint =
      upperCell && !isLabel(upperCell) && getHeight(upperCell) < SMALL_PRINT_RATIO * getHeight(cell);
    if (!upperCell || isSmallPrint) continue;
    if (top - upperCell.bottom > MAX_LABEL_GAP * getHeight(cell)) break;
    if (isLabel(upperCell)) {
      if (hasInlineValue(upperCell, cells) || (cell.kind === 'amount' && isLineTableHeading(cells))) break;
      return {upperLabel: extendLabelUpwards(upperCell, page, index, true), columnDepth};
    }
    // Only amounts form columns below one heading, as in a table of tax rates.
    const isColumnValue =
      cell.kind === 'amount' && upperCell.kind === 'amount' && columnDepth < MAX_COLUMN_DEPTH;
    if (!isColumnValue && !isTransparent(upperCell)) break;
    columnDepth += isColumnValue ? 1 : 0;
    top = upperCell.top;
  }
  return {upperLabel: undefined, columnDepth};
}

function labelPage(page: CellPage): LabelledCell[] {
  return page.cellRows.flatMap((cells, rowIndex) =>
    cells.flatMap((cell, index) => {
      if (cell.kind === 'text' || cell.kind === 'percentage') return [];
      const cellsBefore = cells.slice(0, index).reverse();
      const {leftLabel, isInline} = findLeftLabel(cell, cellsBefore, page, rowIndex);
      return {
        cell,
        page,
        cellsBefore,
        cellsAfter: cells.slice(index + 1),
        leftLabel: leftLabel ?? findOffsetLabel(cell, page, rowIndex),
        isInline,
        ...findUpperLabel(cell, page, rowIndex),
      };
    }),
  );
}

const cellsByPage = new WeakMap<PageLayout, {cellPage: CellPage; labelledCells: LabelledCell[]}>();

/** Cached, since the totals are read before and after the line table. */
function analyzePage(page: PageLayout) {
  const cellPage = cellsByPage.get(page)?.cellPage ?? buildCells(page);
  const analysis = cellsByPage.get(page) ?? {cellPage, labelledCells: labelPage(cellPage)};
  cellsByPage.set(page, analysis);
  return analysis;
}

/** Returns every date, amount and code of pages in reading order, with the labels beside and above it. */
export function findLabelledCells(pages: readonly PageLayout[]): LabelledCell[] {
  return pages.flatMap(page => analyzePage(page).labelledCells);
}

export function findTextCells(pages: readonly PageLayout[]): TextCell[] {
  return pages.flatMap(page => analyzePage(page).cellPage.cellRows.flat()).filter(isText);
}

/** The labels that may describe a value. An inline label excludes the one above. */
export function getLabels({leftLabel, upperLabel, isInline}: LabelledCell): Meaning[] {
  return [leftLabel, isInline ? undefined : upperLabel].filter(label => label !== undefined);
}
