import {findMaximum, findMinimum, findMode, getFraction, sumBy} from '../../layout/collections.ts';
import {findColumns, type Column} from '../../layout/columns.ts';
import type {PageLayout} from '../../layout/types.ts';
import type {ColumnRole} from '../../vocabulary/columnHeadings.ts';
import {assignColumns, isAmountOperand, restoreDecimalSeparators} from '../amounts/operands.ts';
import {
  createEquationSelector,
  findRowEquations,
  isPiecePriceEquation,
  MAX_EQUATION_COST,
  type RankedEquation,
} from '../amounts/rankEquations.ts';
import type {NumberFormat, Operand, SumTargets, Table, TableRow} from '../types.ts';
import {inferPackRole} from '../units/itemPack.ts';
import {findUnitColumns} from '../units/unitCells.ts';
import {findAdjacentUnit} from '../units/units.ts';
import type {TableRegion} from './findTableRegions.ts';

const TOTAL_ROLE_SCORES: Partial<Record<ColumnRole, number>> = {total: 0.5, price: -0.1};
const WRONG_ROLE_SCORE = -0.6;

/** The most plausible reading of the row's number in `column`. */
export function findCellOperand({operands}: TableRow, column: Column | null): Operand | undefined {
  const cellOperands = operands.filter(
    operand => column && operand.column === column && !operand.token.isPercentage,
  );
  const hasDecimals = cellOperands.some(operand => operand.scale > 0 && operand.token.readings.length === 1);
  return findMinimum(
    cellOperands,
    operand => operand.cost - operand.token.score + (hasDecimals && operand.scale === 0 ? 2 : 0),
  );
}

/** 1 for a row whose total is the net result of a plausible equation, and less for weaker evidence. */
function scoreEquation({equation, cost}: RankedEquation): number {
  if (equation.total.value === 0) return 0;
  const addsTax = equation.adjustment !== null && !equation.adjustment.kind.endsWith('Discount');
  return (addsTax ? 0.5 : 1) * Math.min(1, Math.max(0, 1 - (cost - 2) / MAX_EQUATION_COST));
}

function scoreTotalColumn(
  column: Column,
  rows: TableRow[],
  equationsByRow: RankedEquation[][],
  {subtotals, totals}: SumTargets,
): number {
  const cells = rows.map(row => findCellOperand(row, column)).filter(operand => operand !== undefined);
  const equationScore = sumBy(equationsByRow, candidates =>
    Math.max(0, ...candidates.filter(({equation}) => equation.total.column === column).map(scoreEquation)),
  );
  if (equationScore === 0 && !cells.some(isAmountOperand)) return -Infinity;
  const sum = sumBy(cells, cell => (cell.token.isNegative ? -cell.value : cell.value));
  const isSumIn = (amounts: number[]): boolean =>
    sum !== 0 && amounts.some(amount => Math.abs(amount - Math.abs(sum)) < 0.015);
  const isPlainAmount = (cell: Operand): boolean =>
    cell.value > 0 &&
    cell.cost <= 1 &&
    isAmountOperand(cell) &&
    !['kg', 'lb'].includes(findAdjacentUnit(cell) ?? '');
  return (
    (1.5 * equationScore) / rows.length +
    cells.filter(isPlainAmount).length / rows.length +
    (column.role ? (TOTAL_ROLE_SCORES[column.role] ?? WRONG_ROLE_SCORE) : 0) +
    (isSumIn(subtotals) ? 0.6 : isSumIn(totals) ? 0.4 : 0)
  );
}

function findQuantityColumnByHeading(columns: Column[], rows: TableRow[]): Column | undefined {
  const isFilled = (column: Column): boolean =>
    getFraction(rows, row => findCellOperand(row, column) !== undefined) > 0;
  return (['quantity', 'weight', 'ordered'] as const)
    .map(role => columns.findLast(column => column.role === role && isFilled(column)))
    .find(column => column !== undefined);
}

/** The whole number with which the row starts. */
export function findLeadingCount({row, operands}: TableRow): Operand | undefined {
  const [digits] = /^\d+(?![\d.,])/.exec(row.text) ?? [];
  return operands.find(({token, value}) => token.left === row.left && value === Number(digits));
}

/** On a receipt that prints `2 Espresso 5.00`, the first column counts the items, unless it numbers the rows. */
function findLeadingCountColumn([column]: Column[], rows: TableRow[]): Column | undefined {
  if (!column || column.role !== null) return undefined;
  const values = rows.map(row => findLeadingCount(row)?.value ?? NaN);
  const isRowNumber =
    values.length > 2 && values.every((value, index) => index === 0 || value > (values[index - 1] ?? 0));
  return getFraction(values, value => Number.isInteger(value) && value < 100) >= 0.7 && !isRowNumber
    ? column
    : undefined;
}

/** A column of small integers before the totals counts the items when each of them divides its total. */
function findDividingCountColumn(
  columns: Column[],
  totalColumn: Column,
  rows: TableRow[],
): Column | undefined {
  const column = columns[columns.indexOf(totalColumn) - 1];
  if (!column || column.role !== null) return undefined;
  const counts = rows.map(row => findCellOperand(row, column)?.value ?? NaN);
  const dividesTotal = (row: TableRow, index: number): boolean => {
    const cents = Math.round(100 * (findCellOperand(row, totalColumn)?.value ?? NaN));
    return Number.isInteger(counts[index]) && cents % (counts[index] ?? NaN) === 0;
  };
  // A column of one repeated number is a tax rate or a code.
  return new Set(counts).size > 1 && rows.every(dividesTotal) ? column : undefined;
}

/** Measures the region's columns, and decides by arithmetic and headings which hold totals, prices and quantities. */
export function analyzeTable(
  page: PageLayout,
  numberFormat: NumberFormat,
  region: TableRegion,
  targets: SumTargets,
): Table | null {
  const printedRows = region.itemRows.map(({row}) => row);
  const columns = findColumns(printedRows, region.headingRows).map(column =>
    inferPackRole(column, printedRows),
  );
  const itemOperands = assignColumns(
    region.itemRows.flatMap(row => row.operands),
    columns,
  );
  const rows = region.rows.map(tableRow => {
    const operands = assignColumns(tableRow.operands, columns);
    // Above a receipt's first item, a postcode is not an amount that lost its separator.
    const isAboveItems = region.headingRows.length === 0 && tableRow.row.top < (printedRows[0]?.top ?? 0);
    const restoredOperands =
      page.source === 'ocr' && !isAboveItems ? restoreDecimalSeparators(operands, itemOperands) : [];
    return {...tableRow, operands: [...operands, ...restoredOperands]};
  });
  const itemRows = rows.filter(({row}) => region.itemRows.some(itemRow => itemRow.row === row));
  const equationsByRow = itemRows.map(row => {
    const totals = row.operands.filter(
      operand => isAmountOperand(operand) || operand.column?.role === 'total',
    );
    return findRowEquations([row], totals);
  });
  // Of equal columns the rightmost wins, because it has any discount applied.
  const totalColumn = findMaximum(columns.toReversed(), column =>
    scoreTotalColumn(column, itemRows, equationsByRow, targets),
  );
  if (!totalColumn) return null;
  const candidatesByRow = equationsByRow.map(candidates =>
    candidates.filter(
      ranked => ranked.equation.total.column === totalColumn && !isPiecePriceEquation(ranked, columns),
    ),
  );
  const equations = candidatesByRow
    .map(createEquationSelector(candidatesByRow))
    .flatMap(ranked => ranked?.equation ?? []);
  const priceColumn =
    findMode(equations.map(equation => equation.price.column)) ??
    columns.findLast(column => column.role === 'price' && column !== totalColumn) ??
    null;
  const quantityColumn =
    findMode(equations.map(equation => equation.quantity.column)) ??
    findQuantityColumnByHeading(
      columns.filter(column => column !== totalColumn),
      itemRows,
    ) ??
    findLeadingCountColumn(columns, itemRows) ??
    findDividingCountColumn(columns, totalColumn, itemRows) ??
    null;
  return {
    page,
    numberFormat,
    rows,
    hasHeading: region.headingRows.length > 0,
    columns,
    totalColumn,
    priceColumn,
    quantityColumn,
    unitColumns: findUnitColumns(columns, itemRows),
  };
}
