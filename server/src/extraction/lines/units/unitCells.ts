import type {Unit} from '../../../domain/units.ts';
import {findMode, getFraction} from '../../layout/collections.ts';
import {findColumn, selectWordsInSpan, type Column} from '../../layout/columns.ts';
import {getHeight} from '../../layout/geometry.ts';
import {parseNumber} from '../../layout/parseNumber.ts';
import type {Word} from '../../layout/types.ts';
import type {Item, Table} from '../types.ts';
import {findAdjacentUnit, findSimilarUnit, isMassOrVolume, parseUnit} from './units.ts';

/** In text heights. */
const MAX_SIZE_GAP = 1.5;
const MISREAD_LITRE_PATTERN = /^[1Ii|!]$/;

/** The unit in a cell of a unit column, where a tick or a stamp can add or change one character. */
export function parseUnitCell(text: string): Unit | null {
  if (MISREAD_LITRE_PATTERN.test(text)) return 'l';
  const letters = text.replace(/^[^\p{L}]+|[^\p{L}]+$/gu, '');
  return (
    parseUnit(letters) ??
    (letters.length > 3 ? (parseUnit(letters.slice(0, -1)) ?? findSimilarUnit(letters)) : null)
  );
}

/** The columns in which most cells are the name of a unit. */
export function findUnitColumns(columns: Column[], rows: Table['rows']): Column[] {
  return columns.filter(column => {
    const cells = rows.map(({row}) => selectWordsInSpan(row, column)).filter(words => words.length > 0);
    const isUnitCell = (words: Word[]): boolean => {
      const [word, ...others] = words.filter(
        ({text}) => column.role === 'pack' || column.role === null || !/^[\dOo]+$/.test(text),
      );
      return (
        word !== undefined &&
        others.length === 0 &&
        (word.text.length > 1 || column.role === 'unit') &&
        parseUnit(word.text) !== null
      );
    };
    return column.role !== 'tax' && column.role !== 'description' && getFraction(cells, isUnitCell) >= 0.5;
  });
}

/** True for the unit of a pack size, or of a quantity other than the billed one. */
function belongsToOtherNumber({table, tableRow, amounts}: Item, word: Word): boolean {
  const previousWord = tableRow.row.words[tableRow.row.words.indexOf(word) - 1];
  if (!previousWord || !/^[\d.,/x×]*\d$/i.test(previousWord.text)) return false;
  if (word.left - previousWord.right > MAX_SIZE_GAP * getHeight(word)) return false;
  const previousRole = findColumn(table.columns, previousWord)?.role ?? null;
  if (previousRole === 'pack') return true;
  if (![null, 'quantity', 'weight'].includes(previousRole)) return false;
  // Under a `Unit` heading, `2 KG` is two crates that are billed by the kilogram, while `2 CS` is two cases.
  if (findColumn(table.unitColumns, word)?.role === 'unit' && parseUnit(word.text) !== 'case') return false;
  const isBilledQuantity = parseNumber(previousWord.text)?.readings.some(
    ({value}) => value === amounts.quantity,
  );
  const isMisreadQuantity = previousRole === 'quantity' && !amounts.operands.quantity;
  return !isBilledQuantity && !isMisreadQuantity;
}

function printsUnits({rows, unitColumns, quantityColumn}: Table): boolean {
  const quantities = rows.flatMap(({operands}) => operands.filter(({column}) => column === quantityColumn));
  return unitColumns.length > 0 || quantities.some(quantity => findAdjacentUnit(quantity) !== null);
}

/** The unit in a word that repeats the billed quantity: `3kg`, or `31` where OCR joined `3 l`. */
function readJoinedUnit({table, amounts}: Item, word: Word): Unit | null {
  const number = parseNumber(word.text);
  if (number?.suffix && number.readings.some(({value}) => value === amounts.quantity))
    return parseUnit(number.suffix);
  if (!table.numberFormat.isOcr || !word.text.endsWith('1') || number?.readings[0].value === amounts.quantity)
    return null;
  return parseNumber(word.text.slice(0, -1))?.readings[0].value === amounts.quantity && printsUnits(table)
    ? 'l'
    : null;
}

function readWordUnit(item: Item, word: Word): Unit | null {
  const {table, tableRow} = item;
  const column = findColumn(table.columns, word);
  const isNumber = /^\d/.test(word.text) && !parseUnit(word.text);
  if (column && table.unitColumns.includes(column)) {
    if (MISREAD_LITRE_PATTERN.test(word.text) && selectWordsInSpan(tableRow.row, column).length === 1)
      return 'l';
    if (isNumber) return readJoinedUnit(item, word);
    return belongsToOtherNumber(item, word) ? null : parseUnitCell(word.text);
  }
  if (isNumber) return column === table.quantityColumn ? readJoinedUnit(item, word) : null;
  // Outside a unit column, a single letter is a tax or storage code.
  const isCode =
    column?.role === 'tax' || column?.role === 'other' || (word.text.length === 1 && column?.role !== 'unit');
  return isCode || belongsToOtherNumber(item, word) ? null : parseUnit(word.text);
}

/** The units that the item's row prints for its billed quantity, right to left. */
export function listCellUnits(item: Item): Unit[] {
  const {tableRow, descriptionWords, amounts} = item;
  const usedWords = [...descriptionWords, ...(amounts.operands.quantity?.token.words ?? [])];
  const units = tableRow.row.words
    .filter(word => !usedWords.includes(word))
    .flatMap(word => readWordUnit(item, word) ?? []);
  return [...units.reverse(), ...tableRow.rereadUnits];
}

/** True when OCR may have lost the unit: the table bills goods by weight or volume, and names a unit on most rows. */
export function isUnitUnread({table}: Item): boolean {
  const rows = table.rows.filter(
    ({operands, isAfterEnd}) => !isAfterEnd && operands.some(({column}) => column === table.priceColumn),
  );
  return (
    table.numberFormat.isOcr &&
    table.unitColumns.some(column => {
      const units = rows.flatMap(({row}) =>
        selectWordsInSpan(row, column).flatMap(word => parseUnit(word.text) ?? []),
      );
      return units.length > 0.7 * rows.length && units.some(isMassOrVolume);
    })
  );
}

/** The unit that nearly all rows of the table print, which stands in for a cell that OCR did not read. */
export function findUsualUnit({rows, unitColumns, numberFormat}: Table): Unit | null {
  const units = unitColumns.flatMap(column =>
    rows.flatMap(({row}) => selectWordsInSpan(row, column).flatMap(word => parseUnit(word.text) ?? [])),
  );
  const usualUnit = findMode(units);
  return numberFormat.isOcr && usualUnit && getFraction(units, unit => unit === usualUnit) >= 0.8
    ? usualUnit
    : null;
}
