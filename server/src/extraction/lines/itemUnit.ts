import type {Unit} from '../../domain/units.ts';
import {joinWords} from '../layout/buildRows.ts';
import {getFraction} from '../layout/collections.ts';
import {selectWordsInSpan, type Column} from '../layout/columns.ts';
import type {Row} from '../layout/types.ts';
import {parsePackSize, type PackSize} from './packSize.ts';
import type {Item, Operand, Table} from './types.ts';
import {findAdjacentUnit, findHeadingUnit, isMassOrVolume, parseUnit} from './units.ts';

export interface ItemUnit {
  unit: Unit;
  /** False when the unit is inferred and could be wrong. */
  isCertain: boolean;
  packSize: PackSize | null;
}

function readCellUnit(row: Row, column: Column): Unit | null {
  const words = selectWordsInSpan(row, column).filter(
    word => !/^\d+$/.test(word.text) || column.role !== 'unit',
  );
  const [word] = words;
  return word && words.length <= (column.role === 'unit' ? 3 : 1) ? parseUnit(word.text) : null;
}

/** The units in the row's unit columns, the one nearest to the price first. */
function listColumnUnits(table: Table, row: Row): Unit[] {
  const rows = table.rows.filter(tableRow => !tableRow.isAfterEnd).map(tableRow => tableRow.row);
  const isUnitColumn = (column: Column): boolean => {
    if (column.role === 'unit') return true;
    const filledRows = rows.filter(candidate => selectWordsInSpan(candidate, column).length > 0);
    const hasUnitName = (candidate: Row): boolean =>
      readCellUnit(candidate, column) !== null && joinWords(selectWordsInSpan(candidate, column)).length > 1;
    return column.role !== 'tax' && getFraction(filledRows, hasUnitName) >= 0.5;
  };
  // A unit after a number in the pack column belongs to the pack size.
  const followsPackSize = (column: Column): boolean =>
    column.role !== 'unit' &&
    (column.role === 'pack' || table.columns[table.columns.indexOf(column) - 1]?.role === 'pack');
  const columns = table.columns.filter(
    column =>
      isUnitColumn(column) &&
      (!followsPackSize(column) ||
        (column.heading !== '' &&
          row.phrases.some(
            phrase =>
              phrase.words.length === 1 && selectWordsInSpan(row, column).includes(phrase.words[0] as never),
          ))),
  );
  return columns.flatMap(column => readCellUnit(row, column) ?? []).reverse();
}

function getWeightUnit({page}: Table): Unit {
  const text = page.rows.map(row => row.text).join(' ');
  const countMatches = (pattern: RegExp): number => text.match(pattern)?.length ?? 0;
  return countMatches(/(?<![a-z])lbs?\b|\d#/gi) > countMatches(/(?<![a-z])kgs?\b/gi) ? 'lb' : 'kg';
}

function findOperandUnit(operand: Operand | null): Unit | null {
  return operand && (findAdjacentUnit(operand) ?? findHeadingUnit(operand.column?.heading ?? ''));
}

function readPackSize({table, tableRow, descriptionWords}: Item): PackSize | null {
  const packColumns = table.columns.filter(column => column.role === 'pack' || column.role === 'unit');
  const packWords = tableRow.row.phrases
    .filter(phrase =>
      packColumns.some(column =>
        selectWordsInSpan(tableRow.row, column).some(word => phrase.words.includes(word)),
      ),
    )
    .flatMap(phrase => phrase.words)
    .filter(word => !descriptionWords.includes(word) && !table.rows.length === false);
  // Separate pack and size columns print `12` and `142G`.
  const packText = joinWords(packWords).replace(/^(\d+) (?=\d)/, '$1x');
  return parsePackSize(packText) ?? parsePackSize(joinWords(descriptionWords));
}

/** The unit of a quantity that was multiplied by the content of its pack. */
function findMultipliedUnit(item: Item, packSize: PackSize | null): ItemUnit {
  const {operands, equation} = item.amounts;
  const multiplier = equation?.multiplier;
  const printedUnit = [findOperandUnit(operands.price), findOperandUnit(multiplier?.operand ?? null)].find(
    unit => unit && isMassOrVolume(unit),
  );
  if (printedUnit) return {unit: printedUnit, isCertain: true, packSize: null};
  if (packSize && isMassOrVolume(packSize.unit) && multiplier && multiplier.value !== packSize.count) {
    const largeUnit = packSize.unit === 'g' ? 'kg' : packSize.unit === 'ml' ? 'l' : packSize.unit;
    const content = packSize.count * packSize.size * (largeUnit === packSize.unit ? 1 : 0.001);
    if (Math.abs(content - multiplier.value) < 1e-6)
      return {unit: largeUnit, isCertain: true, packSize: null};
  }
  if (!Number.isInteger(item.amounts.quantity))
    return {unit: getWeightUnit(item.table), isCertain: false, packSize: null};
  return {
    unit: 'unit',
    isCertain: true,
    packSize:
      packSize && packSize.unit !== 'unit' && packSize.count === multiplier?.value
        ? {...packSize, count: 1}
        : packSize?.count === 1 && packSize.size !== multiplier?.value
          ? packSize
          : null,
  };
}

function findPrintedUnit({table, tableRow, amounts}: Item): Unit | null {
  const {quantity, price} = amounts.operands;
  const quantityColumn = quantity?.column ?? table.quantityColumn;
  const adjacentUnit = quantity && findAdjacentUnit(quantity);
  const columnUnits = listColumnUnits(table, tableRow.row);
  const priceUnit = price && findAdjacentUnit(price);
  const headingUnits = [quantityColumn, price?.column].map(column => findHeadingUnit(column?.heading ?? ''));
  const candidates = [adjacentUnit, priceUnit, ...columnUnits, ...headingUnits].filter(unit => unit !== null);
  const isWeight =
    !Number.isInteger(amounts.quantity) ||
    (quantityColumn?.role === 'weight' && quantityColumn !== table.quantityColumn);
  if (isWeight)
    return (
      candidates.find(isMassOrVolume) ??
      (quantityColumn?.role === 'weight' ? getWeightUnit(table) : (adjacentUnit ?? columnUnits[0] ?? null))
    );
  return (
    adjacentUnit ??
    (quantityColumn?.heading &&
    headingUnits[0] &&
    table.columns.filter(column => column.role === 'quantity' || column.role === 'weight').length > 1 &&
    !priceUnit
      ? headingUnits[0]
      : null) ??
    candidates[0] ??
    null
  );
}

export function findItemUnit(item: Item): ItemUnit {
  const {quantity, equation} = item.amounts;
  const packSize = readPackSize(item);
  if (equation?.multiplier) {
    if (quantity !== equation.quantity.value) return findMultipliedUnit(item, packSize);
    return {
      unit: 'case',
      isCertain: true,
      packSize: {count: 1, size: equation.multiplier.value, unit: 'unit'},
    };
  }
  const unit = findPrintedUnit(item);
  if (unit) return {unit, isCertain: true, packSize: isMassOrVolume(unit) ? null : packSize};
  if (!Number.isInteger(quantity)) return {unit: getWeightUnit(item.table), isCertain: false, packSize: null};
  return {unit: packSize && packSize.count > 1 ? 'case' : 'unit', isCertain: true, packSize};
}
