import {findMinimum} from '../layout/collections.ts';
import {getHorizontalOverlap} from '../layout/geometry.ts';
import {classifyHeading} from '../layout/headings.ts';
import {isFreeOfChargeText} from '../vocabulary/rowLabels.ts';
import {findCellOperand} from './analyzeTable.ts';
import {areDistinct, computeTotal, listVariants} from './equations.ts';
import {isAmountOperand} from './operands.ts';
import type {RankedEquation} from './rankEquations.ts';
import {deriveQuantity, repairFactors} from './repairAmounts.ts';
import type {AmountCheck, Equation, LineAmounts, Operand, Table, TableRow} from './types.ts';

/** The largest difference between quantity × price and the total that Review accepts without a warning. */
const LINE_CHECK_TOLERANCE = 0.02;
const MAX_USUAL_COST = 1.5;
const MAX_DERIVED_QUANTITY = 1000;
const MIN_CERTAIN_SCORE = 0.95;
const LEADING_COUNT_PATTERN = /^\d{1,3} ?[x×] \p{L}/iu;

function createAmounts(
  check: AmountCheck,
  values: {quantity: number; unitPrice: number; total: number; discountPct?: number},
  operands: Partial<Record<keyof LineAmounts['operands'], Operand | undefined>>,
): LineAmounts {
  const {quantity = null, price = null, total = null} = operands;
  const isNegative = [quantity, price, total].some(operand => operand?.token.isNegative);
  return {
    check,
    quantity: values.quantity,
    unitPrice: values.unitPrice,
    discountPct: values.discountPct ?? 0,
    lineTotal: isNegative ? -values.total : values.total,
    operands: {quantity, price, total},
    equation: null,
    packCount: null,
    alternative: null,
  };
}

function getDiscountPct(
  quantity: number,
  price: number,
  variant: Pick<Equation, 'multiplier' | 'divisor' | 'adjustment'>,
): number {
  if (!variant.adjustment?.kind.endsWith('Discount')) return 0;
  return (
    100 *
    (1 -
      computeTotal(quantity, price, variant) / computeTotal(quantity, price, {...variant, adjustment: null}))
  );
}

/** Restates any formula as quantity × unitPrice × (1 − discountPct / 100). */
export function convertEquation({equation, cost, packCount}: RankedEquation): LineAmounts {
  const {quantity, price, total, multiplier, divisor, adjustment} = equation;
  const discountPct = getDiscountPct(quantity.value, price.value, equation);
  const printed = {quantity: quantity.value * (multiplier?.value ?? 1), unitPrice: price.value / divisor};
  const error = Math.abs(printed.quantity * printed.unitPrice * (1 - discountPct / 100) - total.value);
  const hasSurcharge = adjustment !== null && discountPct === 0;
  const isRestatable = discountPct === 100 || (!hasSurcharge && error <= LINE_CHECK_TOLERANCE);
  const factors = isRestatable
    ? printed
    : {quantity: quantity.value, unitPrice: total.value / quantity.value};
  const values = {...factors, total: total.value, discountPct: isRestatable ? discountPct : 0};
  const check = cost <= MAX_USUAL_COST ? 'equation' : 'unusualEquation';
  return {
    ...createAmounts(check, values, {quantity, price, total}),
    equation,
    packCount: packCount ?? (isRestatable ? null : (multiplier?.value ?? null)),
  };
}

function listDiscountVariants({operands}: TableRow): ReturnType<typeof listVariants> {
  const discounts = operands.filter(
    ({column, token}) => column?.role === 'discount' || (token.isPercentage && column?.role !== 'tax'),
  );
  const variants = listVariants(discounts, []).filter(
    ({multiplier, divisor, adjustment}) =>
      !multiplier && divisor === 1 && adjustment?.kind.endsWith('Discount'),
  );
  return [...variants, {multiplier: null, divisor: 1, adjustment: null}];
}

/** The detector often misses a lone digit. A whole quotient of total and price restores it and checks them both. */
function deriveWholeQuantity(tableRow: TableRow, table: Table, totals: Operand[]): LineAmounts | undefined {
  const prices = tableRow.operands.filter(
    operand => operand.column === table.priceColumn && isAmountOperand(operand) && operand.value > 0,
  );
  const candidates = totals.flatMap(total =>
    prices
      .filter(price => areDistinct(price, total))
      .flatMap(price =>
        listDiscountVariants(tableRow).flatMap(variant => {
          const fixedAmount = computeTotal(0, price.value, variant);
          const netPrice = computeTotal(1, price.value, variant) - fixedAmount;
          const quantity = netPrice === 0 ? 1 : Math.round((total.value - fixedAmount) / netPrice);
          const error = Math.abs(computeTotal(quantity, price.value, variant) - total.value);
          const tolerance = price.scale <= 2 && !variant.adjustment ? 0.001 : 0.0101;
          if (!(error <= tolerance && quantity >= 1 && quantity <= MAX_DERIVED_QUANTITY)) return [];
          const discountPct = getDiscountPct(quantity, price.value, variant);
          const values = {quantity, unitPrice: price.value, total: total.value, discountPct};
          return [
            {
              cost: price.cost + total.cost,
              amounts: createAmounts('derivedQuantity', values, {price, total}),
            },
          ];
        }),
      ),
  );
  return findMinimum(candidates, candidate => candidate.cost)?.amounts;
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
  const isInSentence = ({token}: Operand): boolean =>
    tableRow.row.phrases.some(
      ({text, words}) => text.includes(':') && words.some(word => token.words.includes(word)),
    );
  if (!price || !areDistinct(price, quantity) || isInSentence(price)) return null;
  const values = {
    quantity: quantity.value,
    unitPrice: price.value,
    total: Number((quantity.value * price.value).toFixed(2)),
  };
  return createAmounts('derivedTotal', values, {quantity, price});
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

/** Combines a quantity derived from the price with the one that the row prints. */
function reconcileQuantity(derived: LineAmounts, quantity: Operand | undefined): LineAmounts {
  const {price, total} = derived.operands;
  if (!quantity || !price || !total || quantity.cost > 0 || quantity.token.score < MIN_CERTAIN_SCORE)
    return derived;
  const packCount = derived.quantity / quantity.value;
  if (!Number.isInteger(packCount) || packCount < 2) return {...derived, check: 'repairedFactor'};
  // The quantity counts packs whose size is not printed, and the price is per piece.
  const multiplier = {value: packCount, operand: null};
  const equation = {quantity, price, total, multiplier, divisor: 1, adjustment: null, isExact: true};
  return {...derived, check: 'unusualEquation', equation};
}

/** The count in `Qty 2` or `Cases 1 Units 0` on the row under a receipt's item. */
function findLabelledCount(tableRow: TableRow, table: Table): Operand | undefined {
  const nextRow = table.rows[table.rows.indexOf(tableRow) + 1];
  const [, label = ''] = /^(\S+?)\W* ?\d/.exec(nextRow?.row.text ?? '') ?? [];
  if (!nextRow || classifyHeading(label) !== 'quantity' || nextRow.operands.some(isAmountOperand))
    return undefined;
  return nextRow.operands.find(({value}) => value > 0 && value <= MAX_DERIVED_QUANTITY);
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
    !/^\p{L}{2}/u.test(priceCell.token.suffix);
  const quantityCell = findCellOperand(tableRow, table.quantityColumn);
  // Where `2 x 1.49` is printed under the names, other numbers in that position belong to a name.
  const isInName =
    quantityCell?.column?.role === 'description' ||
    (!table.hasHeading && table.priceColumn !== null && !isPrice);
  const leadingCount = tableRow.operands.find(
    ({token}) => token.words[0] === tableRow.row.words[0] && LEADING_COUNT_PATTERN.test(tableRow.row.text),
  );
  return {
    quantity: leadingCount ?? (isInName ? undefined : quantityCell) ?? findLabelledCount(tableRow, table),
    price: isPrice ? priceCell : undefined,
  };
}

/** Reads a row that has no equation by its columns. Returns null when the row is not a line, or nothing was shipped. */
export function readAmountsByColumn(tableRow: TableRow, table: Table, totals: Operand[]): LineAmounts | null {
  const total = findCellOperand({...tableRow, operands: totals}, table.totalColumn);
  const {quantity, price} = findFactorCells(tableRow, table, total);
  if (!total) return readWithoutTotal(tableRow, quantity, price);

  const derivedAmounts = deriveWholeQuantity(tableRow, table, totals);
  if (derivedAmounts) return reconcileQuantity(derivedAmounts, quantity);
  if (quantity && quantity.value > 0) {
    if (price) return readMismatch(tableRow, table, {quantity, price, total});
    const values = {quantity: quantity.value, unitPrice: total.value / quantity.value, total: total.value};
    // A column headed `Price` holds line totals on a receipt, and unit prices on a delivery note.
    const alternativeValues = {
      quantity: quantity.value,
      unitPrice: total.value,
      total: Number((quantity.value * total.value).toFixed(2)),
    };
    const alternative =
      table.totalColumn.role === 'total'
        ? null
        : createAmounts('derivedTotal', alternativeValues, {quantity, price: total});
    return {...createAmounts('derivedPrice', values, {quantity, total}), alternative};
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
  const isDetected = total.token.words.every(word => getHorizontalOverlap(word, tableRow.row) > 0);
  const readTotalOnly = (operand: Operand): LineAmounts =>
    createAmounts(
      'totalOnly',
      {quantity: 1, unitPrice: operand.value, total: operand.value},
      {total: operand},
    );
  const otherTotal = totals.find(({value, scale}) => value !== total.value && scale === total.scale);
  return isDetected
    ? {...readTotalOnly(total), alternative: otherTotal ? readTotalOnly(otherTotal) : null}
    : null;
}
