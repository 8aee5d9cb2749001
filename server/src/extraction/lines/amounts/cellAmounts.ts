import {getHorizontalOverlap} from '../../layout/geometry.ts';
import {classifyHeading} from '../../layout/headings.ts';
import {isFreeOfChargeText} from '../../vocabulary/rowLabels.ts';
import {countNameLetters} from '../descriptions/descriptionCells.ts';
import {findCellOperand, findLeadingCount} from '../tables/analyzeTable.ts';
import type {LineAmounts, Operand, Table, TableRow} from '../types.ts';
import {deriveWholeQuantity, MAX_DERIVED_QUANTITY, reconcileQuantity} from './derivedQuantity.ts';
import {areDistinct} from './equations.ts';
import {createAmounts} from './lineAmounts.ts';
import {isAmountOperand} from './operands.ts';
import {deriveQuantity, repairFactors} from './repairAmounts.ts';

const LEADING_COUNT_PATTERN = /^\d{1,3} ?[x×@] \S*\p{L}/iu;

function multiplyFactors(quantity: Operand, price: Operand): LineAmounts {
  const total = Number((quantity.value * price.value).toFixed(2));
  return createAmounts(
    'derivedTotal',
    {quantity: quantity.value, unitPrice: price.value, total},
    {quantity, price},
  );
}

function readWithoutTotal(
  tableRow: TableRow,
  quantity: Operand | undefined,
  price: Operand | undefined,
): LineAmounts | null {
  if (!quantity || quantity.value === 0) return null;
  if (tableRow.row.phrases.some(phrase => isFreeOfChargeText(phrase.text))) {
    const values = {
      quantity: quantity.value,
      unitPrice: price?.value ?? 0,
      total: 0,
      discountPct: price?.value ? 100 : 0,
    };
    return createAmounts('derivedPrice', values, {quantity, price});
  }
  // `List price: 4.00 Rebate: 0.50` is a remark that happens to cross the columns.
  if (!price || !areDistinct(price, quantity) || /\p{L} ?: ?\d+[.,]\d/u.test(tableRow.row.text)) return null;
  return multiplyFactors(quantity, price);
}

function getDiscountCell(tableRow: TableRow, table: Table): number {
  const discountColumn = table.columns.find(column => column.role === 'discount');
  const value = tableRow.operands.find(operand => operand.column === discountColumn)?.value ?? 0;
  return value < 100 ? value : 0;
}

/** A row whose three numbers are all read and do not multiply. */
function readMismatch(
  tableRow: TableRow,
  table: Table,
  operands: Record<'quantity' | 'price' | 'total', Operand>,
): LineAmounts {
  const {quantity, price, total} = operands;
  const values = {quantity: quantity.value, unitPrice: price.value, total: total.value};
  if (total.value === 0)
    return createAmounts('derivedPrice', {...values, discountPct: price.value > 0 ? 100 : 0}, operands);
  const discountPct = getDiscountCell(tableRow, table);
  const repair = table.numberFormat.isOcr
    ? repairFactors({quantity, unitPrice: price, total}, 1 - discountPct / 100)
    : null;
  const check = !repair ? 'mismatch' : repair.field === 'total' ? 'derivedTotal' : 'repairedFactor';
  const alternative =
    check === 'derivedTotal' ? createAmounts('mismatch', {...values, discountPct}, operands) : null;
  return {...createAmounts(check, {...(repair?.factors ?? values), discountPct}, operands), alternative};
}

/** The count in `Qty 2` or `Cases 1 Units 0` on the row under a receipt's item. */
function findLabelledCount(tableRow: TableRow, table: Table): Operand | undefined {
  const nextRow = table.rows[table.rows.indexOf(tableRow) + 1];
  const [, label = ''] = /^(\S+?)\W* ?\d/.exec(nextRow?.row.text ?? '') ?? [];
  if (!nextRow || classifyHeading(label) !== 'quantity' || nextRow.operands.some(isAmountOperand))
    return undefined;
  return nextRow.operands.find(({value}) => value > 0 && value <= MAX_DERIVED_QUANTITY);
}

/** True for the grade in `PRAWN 31/40`, which would pass for a misread 31.40. */
function isInNamePhrase({token, row}: Operand): boolean {
  return row.phrases.some(
    phrase => getHorizontalOverlap(phrase, token) > 0 && countNameLetters(phrase.words) > 0,
  );
}

function findFactorCells(
  tableRow: TableRow,
  table: Table,
  total: Operand | undefined,
): Record<'quantity' | 'price', Operand | undefined> {
  const priceCell = findCellOperand(tableRow, table.priceColumn);
  const isPrice =
    priceCell &&
    isAmountOperand(priceCell) &&
    priceCell.token !== total?.token &&
    (priceCell.cost <= 1 || !isInNamePhrase(priceCell)) &&
    !/^\p{L}{2}/u.test(priceCell.token.suffix);
  const quantityCell = findCellOperand(tableRow, table.quantityColumn);
  // Where `2 x 1.49` is printed under the names, other numbers in that position belong to a name.
  const isInName =
    quantityCell?.column?.role === 'description' ||
    (!table.hasHeading && table.priceColumn !== null && !isPrice);
  const firstNumber = findLeadingCount(tableRow);
  const isCount =
    LEADING_COUNT_PATTERN.test(tableRow.row.text) ||
    (firstNumber?.column === table.quantityColumn && !isInName);
  const leadingCount = isCount ? firstNumber : undefined;
  return {
    quantity: leadingCount ?? (isInName ? undefined : quantityCell) ?? findLabelledCount(tableRow, table),
    price: isPrice ? priceCell : undefined,
  };
}

/** A column headed `Price` holds line totals on a receipt, and unit prices on a delivery note. */
function readWithoutPrice(table: Table, quantity: Operand, amount: Operand): LineAmounts {
  const asTotal = {quantity: quantity.value, unitPrice: amount.value / quantity.value, total: amount.value};
  const alternative = table.totalColumn.role === 'total' ? null : multiplyFactors(quantity, amount);
  return {...createAmounts('derivedPrice', asTotal, {quantity, total: amount}), alternative};
}

function readTotalOnly(total: Operand, totals: Operand[]): LineAmounts {
  const values = {quantity: 1, unitPrice: total.value, total: total.value};
  const otherReading = totals.find(
    ({value, scale}) => value > 0 && value !== total.value && scale === total.scale,
  );
  return {
    ...createAmounts('totalOnly', values, {total}),
    alternative: otherReading ? readTotalOnly(otherReading, []) : null,
  };
}

/** Reads a row that has no equation by its columns. Returns null when the row is not a line. */
export function readAmountsByColumn(tableRow: TableRow, table: Table, totals: Operand[]): LineAmounts | null {
  const total = findCellOperand({...tableRow, operands: totals}, table.totalColumn);
  const {quantity, price} = findFactorCells(tableRow, table, total);
  if (!total) return readWithoutTotal(tableRow, quantity, price);
  const derivedAmounts = deriveWholeQuantity(tableRow, table, totals);
  if (derivedAmounts) return reconcileQuantity(derivedAmounts, quantity);
  if (quantity && quantity.value > 0) {
    return price
      ? readMismatch(tableRow, table, {quantity, price, total})
      : readWithoutPrice(table, quantity, total);
  }
  if (total.value === 0) return null;
  if (price && price.value > 0) {
    const values = {
      quantity: deriveQuantity(price.value, total.value),
      unitPrice: price.value,
      total: total.value,
    };
    return createAmounts('repairedFactor', values, {price, total});
  }
  // An amount that only the second recognition found, with nothing to check it, is noise.
  const isDetected = getHorizontalOverlap(total.token, tableRow.row) > 0;
  return isDetected ? readTotalOnly(total, totals) : null;
}
