import {selectWordsInSpan, type Column} from '../layout/columns.ts';
import {getCenterY, getMedian} from '../layout/geometry.ts';
import {invertRectifier} from '../layout/rectify.ts';
import {splitWords} from '../layout/splitWords.ts';
import type {Row} from '../layout/types.ts';
import {readOperands, restoreDecimalSeparators} from '../lines/amounts/operands.ts';
import {countNameLetters} from '../lines/descriptions/descriptionCells.ts';
import {isSummaryRow} from '../lines/tables/summaryRows.ts';
import type {Item, Operand, Table, TableRow} from '../lines/types.ts';
import {isUnitUnread, listCellUnits, parseUnitCell} from '../lines/units/unitCells.ts';
import type {PageRegion, TextBox} from '../pages/types.ts';
import {isNoteText, isReferenceText} from '../vocabulary/rowLabels.ts';
import type {Reconciliation} from './reconcileItems.ts';

/** Recognises each region as one line of text. */
export type RegionReader = (regions: PageRegion[]) => Promise<TextBox[][]>;

interface CellRequest {
  table: Table;
  tableRow: TableRow;
  column: Column;
  region: PageRegion;
}

const MAX_REGION_COUNT = 120;
/** In text heights. The narrow crop leaves out neighbouring rows; the wide one tolerates an inexact position. */
const CROP_HEIGHTS = [0.8, 1.1];
const CROP_MARGIN = 0.35;
const MAX_CELL_WIDTH = 10;
const MIN_READING_SCORE = 0.4;
const REREAD_COST = 0.2;

function createRegion({page}: Table, row: Row, column: Column, cropHeight: number): PageRegion {
  const centerY = getMedian(row.words.map(getCenterY));
  const [top, bottom] = [
    centerY - (cropHeight * row.textHeight) / 2,
    centerY + (cropHeight * row.textHeight) / 2,
  ];
  const [left, right] = [
    column.left - CROP_MARGIN * row.textHeight,
    column.right + CROP_MARGIN * row.textHeight,
  ];
  const toImagePoint = (x: number, y: number): TextBox['corners'][0] => invertRectifier(page.rectify, {x, y});
  return {
    pageIndex: page.pageIndex,
    corners: [
      toImagePoint(left, top),
      toImagePoint(right, top),
      toImagePoint(right, bottom),
      toImagePoint(left, bottom),
    ],
  };
}

function listNumberColumns({columns, totalColumn, priceColumn, quantityColumn}: Table): Column[] {
  return columns.filter(
    column =>
      [totalColumn, priceColumn, quantityColumn].includes(column) ||
      column.role === 'quantity' ||
      column.role === 'weight' ||
      column.role === 'discount',
  );
}

/** A named row that no line claims, with something in a number or code column: its amounts may be undetected. */
function isUnreadRow({row, isAfterEnd}: TableRow, table: Table, items: Item[]): boolean {
  const cellColumns = [
    ...listNumberColumns(table),
    ...table.columns.filter(column => column.role === 'code'),
  ];
  return (
    !isAfterEnd &&
    countNameLetters(row.words) > 0 &&
    cellColumns.some(column =>
      selectWordsInSpan(row, column).some(word => /^[\d\W]*\d[\d\W]*$/.test(word.text)),
    ) &&
    !isSummaryRow(row) &&
    !isNoteText(row.text) &&
    !isReferenceText(row.text) &&
    items.every(({tableRow}) => Math.abs(getCenterY(tableRow.row) - getCenterY(row)) > 0.6 * row.textHeight)
  );
}

function listRequests(table: Table, items: Item[], confirmedItems: Set<Item>): CellRequest[] {
  const isSumConfirmed = items.length > 0 && items.every(item => confirmedItems.has(item));
  const isSettled = (item: Item): boolean =>
    item.amounts.check === 'equation' ||
    (confirmedItems.has(item) &&
      !['mismatch', 'repairedFactor', 'unreadQuantity'].includes(item.amounts.check));
  const doubtfulRows = table.rows.filter(tableRow => {
    const item = items.find(candidate => candidate.tableRow === tableRow);
    return item ? !isSettled(item) : !isSumConfirmed && isUnreadRow(tableRow, table, items);
  });
  const createRequests = (tableRow: TableRow, columns: Column[]): CellRequest[] =>
    columns
      .filter(column => column.right - column.left < MAX_CELL_WIDTH * tableRow.row.textHeight)
      .flatMap(column =>
        CROP_HEIGHTS.map(height => ({
          table,
          tableRow,
          column,
          region: createRegion(table, tableRow.row, column, height),
        })),
      );
  return [
    ...doubtfulRows.flatMap(tableRow => createRequests(tableRow, listNumberColumns(table))),
    ...items
      .filter(item => listCellUnits(item).length === 0 && isUnitUnread(item))
      .flatMap(item => createRequests(item.tableRow, table.unitColumns)),
  ];
}

function readCellOperands({table, tableRow, column}: CellRequest, boxes: TextBox[]): Operand[] {
  const words = boxes.flatMap(box => splitWords(box, table.page.rectify));
  const operands = readOperands(words, tableRow.row, table.numberFormat)
    .filter(operand => operand.token.score >= MIN_READING_SCORE)
    .map(operand => ({...operand, column, cost: operand.cost + REREAD_COST}));
  return [
    ...operands,
    ...restoreDecimalSeparators(
      operands,
      table.rows.flatMap(row => row.operands),
    ),
  ];
}

/** Adds a second reading of the number cells in the rows that fail their checks. Arithmetic then chooses. */
export async function rereadCells(
  tables: Table[],
  {items, confirmedItems}: Reconciliation,
  readRegions: RegionReader,
): Promise<Table[] | null> {
  const requests = tables
    .filter(table => table.page.source === 'ocr')
    .flatMap(table =>
      listRequests(
        table,
        items.filter(item => item.table === table),
        confirmedItems,
      ),
    )
    .slice(0, MAX_REGION_COUNT);
  if (requests.length === 0) return null;
  const boxesByRequest = await readRegions(requests.map(request => request.region));
  const addReadings = (tableRow: TableRow): TableRow => {
    const cells = requests.flatMap((request, index) =>
      request.tableRow === tableRow ? {request, boxes: boxesByRequest[index] ?? []} : [],
    );
    const isUnitCell = ({request}: (typeof cells)[number]): boolean =>
      request.table.unitColumns.includes(request.column);
    const readings = cells
      .filter(cell => !isUnitCell(cell))
      .flatMap(({request, boxes}) => readCellOperands(request, boxes));
    const rereadUnits = cells
      .filter(isUnitCell)
      .flatMap(({boxes}) => boxes.flatMap(box => parseUnitCell(box.text) ?? []));
    return readings.length + rereadUnits.length === 0
      ? tableRow
      : {...tableRow, operands: mergeReadings([...tableRow.operands, ...readings]), rereadUnits};
  };
  return tables.map(table => ({...table, rows: table.rows.map(addReadings)}));
}

/** Keeps the cheapest of the readings that give one cell the same value. */
function mergeReadings(operands: Operand[]): Operand[] {
  const isSameReading = (first: Operand, second: Operand): boolean =>
    first.column === second.column && first.value === second.value;
  return operands.filter(
    (operand, index) =>
      !operands.some(
        (other, otherIndex) =>
          isSameReading(operand, other) &&
          (other.cost < operand.cost || (other.cost === operand.cost && otherIndex < index)),
      ),
  );
}
