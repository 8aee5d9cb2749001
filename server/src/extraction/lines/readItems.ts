import {joinWords} from '../layout/buildRows.ts';
import {getFraction} from '../layout/collections.ts';
import {getCenterY} from '../layout/geometry.ts';
import {isChargeText} from '../vocabulary/rowLabels.ts';
import {readAmountsByColumn} from './amounts/cellAmounts.ts';
import {convertEquation} from './amounts/lineAmounts.ts';
import {isAmountOperand} from './amounts/operands.ts';
import {
  createEquationSelector,
  findRowEquations,
  isPiecePriceEquation,
  type RankedEquation,
} from './amounts/rankEquations.ts';
import {attachDescriptions} from './descriptions/descriptions.ts';
import {findCellOperand} from './tables/analyzeTable.ts';
import {isFactorRow, isPossibleProductRow, isSummaryRow} from './tables/summaryRows.ts';
import type {AmountRow, Item, Operand, Table, TableRow} from './types.ts';
import {findAdjacentUnit} from './units/units.ts';

/** The cost of an equation that takes a number from another row. */
const NEIGHBOR_COST = 1;
/** In text heights. */
const MAX_NEIGHBOR_DISTANCE = 5;
const MIN_QUANTITY_FRACTION = 0.6;
/** The cost of reading `1020` as printed in a column of amounts, where OCR has more likely lost a separator. */
const WHOLE_TOTAL_COST = 3.5;

/** The readings of the row's cell in the total column. A bare integer counts only beside other numbers. */
function selectTotals({row, operands}: TableRow, table: Table): Operand[] {
  if (isFactorRow(row)) return [];
  const cellOperands = operands.filter(
    operand => operand.column === table.totalColumn && !operand.token.isPercentage,
  );
  const hasPrice = operands.some(operand => operand.column === table.priceColumn && operand.column !== null);
  const amountTokens = cellOperands.filter(isAmountOperand).map(operand => operand.token);
  if (amountTokens.length === 0 && hasPrice) return cellOperands;
  return cellOperands
    .filter(operand => amountTokens.includes(operand.token))
    .map(operand =>
      operand.isAmount || operand.token.readings.length > 1
        ? operand
        : {...operand, cost: operand.cost + WHOLE_TOTAL_COST},
    );
}

/** True when the row's billed quantities and its total are all zero or blank. */
function isUnshipped(tableRow: TableRow, table: Table): boolean {
  const columns = table.columns.filter(
    column => column === table.quantityColumn || column.role === 'quantity' || column.role === 'weight',
  );
  const values = columns.flatMap(column => findCellOperand(tableRow, column)?.value ?? []);
  const isBilledQuantityZero = findCellOperand(tableRow, table.quantityColumn)?.value === 0;
  return (
    (isBilledQuantityZero || (values.length > 0 && values.every(value => value === 0))) &&
    !findCellOperand(tableRow, table.totalColumn)?.value
  );
}

/** The equations whose factors are printed on a row next to the total's: `2 x 1.49`, or a catch weight. */
function findNeighborEquations(
  table: Table,
  index: number,
  isFree: (row: TableRow) => boolean,
): RankedEquation[] {
  const tableRow = table.rows[index];
  if (!tableRow) return [];
  const takeFreeRows = (rows: TableRow[]): TableRow[] => {
    const endIndex = rows.findIndex(
      row =>
        !isFree(row) ||
        Math.abs(getCenterY(row.row) - getCenterY(tableRow.row)) >
          MAX_NEIGHBOR_DISTANCE * tableRow.row.textHeight,
    );
    return rows.slice(0, endIndex < 0 ? undefined : endIndex);
  };
  return [...takeFreeRows(table.rows.slice(index + 1)), ...takeFreeRows(table.rows.slice(0, index).reverse())]
    .flatMap(neighbor =>
      findRowEquations([neighbor, tableRow], selectTotals(tableRow, table)).map(ranked => ({
        ...ranked,
        neighbor: neighbor.row,
      })),
    )
    .filter(({equation}) => equation.total.value > 0)
    .map(ranked => ({...ranked, cost: ranked.cost + NEIGHBOR_COST}));
}

/** With a total of zero any number would do as the quantity, so it has to be in their column or before a unit. */
function hasDeterminedQuantity({equation: {quantity, total}}: RankedEquation, table: Table): boolean {
  const isQuantityCell = quantity.column === table.quantityColumn || quantity.column?.role === 'quantity';
  const hasUnit =
    !quantity.column?.role && quantity.token.suffix === '' && findAdjacentUnit(quantity) !== null;
  return total.value > 0 || table.quantityColumn === null || isQuantityCell || hasUnit;
}

function readAmountRows(table: Table): AmountRow[] {
  const totalsByRow = table.rows.map(tableRow => selectTotals(tableRow, table));
  const equationsByRow = table.rows.map((tableRow, index) =>
    findRowEquations([tableRow], totalsByRow[index] ?? []).filter(
      ranked => hasDeterminedQuantity(ranked, table) && !isPiecePriceEquation(ranked, table.columns),
    ),
  );
  const selectEquation = createEquationSelector(
    equationsByRow.filter((_, index) => !table.rows[index]?.isAfterEnd),
  );
  const usedRows = new Set(table.rows.filter((_, index) => totalsByRow[index]?.length).map(({row}) => row));
  const amountRows = new Map<TableRow, AmountRow>();
  table.rows.forEach((tableRow, index) => {
    const isSummary = isSummaryRow(tableRow.row);
    if (!totalsByRow[index]?.length || isUnshipped(tableRow, table)) return;
    const ranked =
      selectEquation(equationsByRow[index] ?? []) ??
      (isSummary
        ? undefined
        : selectEquation(findNeighborEquations(table, index, ({row}) => !usedRows.has(row))));
    if (!ranked || (isSummary && (tableRow.isAfterEnd || ranked.equation.price.column !== table.priceColumn)))
      return;
    const rows = ranked.neighbor ? [tableRow.row, ranked.neighbor] : [tableRow.row];
    rows.forEach(row => usedRows.add(row));
    amountRows.set(tableRow, {tableRow, amounts: convertEquation(ranked), rows});
  });
  return table.rows.flatMap((tableRow, index) => {
    const totals = totalsByRow[index] ?? [];
    const amountRow = amountRows.get(tableRow);
    if (amountRow) return [amountRow];
    if (
      (isSummaryRow(tableRow.row) && !isPossibleProductRow(tableRow.row)) ||
      isUnshipped(tableRow, table) ||
      (totals.length === 0 && usedRows.has(tableRow.row))
    )
      return [];
    const amounts = readAmountsByColumn(tableRow, table, totals);
    return amounts ? [{tableRow, amounts, rows: [tableRow.row]}] : [];
  });
}

/** Where nearly every line prints a quantity, goods without one lost it to OCR, and 1 is only a guess. */
function markUnreadQuantities(items: Item[], table: Table): Item[] {
  const isGoods = ({amounts, descriptionWords, tableRow}: Item): boolean =>
    !tableRow.isAfterEnd && amounts.lineTotal > 0 && !isChargeText(joinWords(descriptionWords));
  const quantityFraction = getFraction(
    items.filter(isGoods),
    ({amounts, tableRow}) => amounts.operands.quantity?.row === tableRow.row,
  );
  const printsEveryQuantity =
    quantityFraction >= MIN_QUANTITY_FRACTION &&
    (table.quantityColumn?.role === 'quantity' ||
      table.quantityColumn?.role === 'weight' ||
      items.some(({amounts}) => amounts.operands.quantity?.value === 1));
  if (!table.numberFormat.isOcr || !printsEveryQuantity) return items;
  return items.map(item =>
    isGoods(item) && item.amounts.check === 'totalOnly'
      ? {...item, amounts: {...item.amounts, check: 'unreadQuantity'}}
      : item,
  );
}

/** The candidate lines of `table`, top to bottom. */
export function readItems(table: Table): Item[] {
  return markUnreadQuantities(attachDescriptions(table, readAmountRows(table)), table);
}
