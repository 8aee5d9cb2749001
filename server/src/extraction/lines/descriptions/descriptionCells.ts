import {findMaximum, getFraction, sumBy} from '../../layout/collections.ts';
import {findColumn, selectWordsInSpan, type Column} from '../../layout/columns.ts';
import {getHorizontalOverlap, getWidth} from '../../layout/geometry.ts';
import type {Phrase, Row, Span, Word} from '../../layout/types.ts';
import type {ColumnRole} from '../../vocabulary/columnHeadings.ts';
import {isPricingWord} from '../../vocabulary/rowLabels.ts';
import type {Table} from '../types.ts';
import {parseUnit} from '../units/units.ts';

export interface DescriptionZone {
  span: Span;
  /** False when the rows of the amounts hold no names, so that `span` is all the space left of the totals. */
  isMeasured: boolean;
  /** The columns that hold something else. */
  otherColumns: Column[];
  /** Most descriptions start with an item code that no gutter separates from them. */
  hasLeadingCode: boolean;
}

/** Over a column of text, `Goods` or `Net` heads descriptions and not totals. */
const ROLE_WEIGHTS: Partial<Record<ColumnRole, number>> = {description: 3, total: 1.5, other: 0.3};

export const isCode = (text: string): boolean =>
  /^[A-Z#]{0,4}[-./]?\d[\d./-]{2,}[A-Z]?$/i.test(text) && !/^\d+([./]\d+)?[GLK]$/i.test(text);
/** `5LTR`, `2x500GRS`, `UNITS1`. */
const isSize = (text: string): boolean =>
  /\d/.test(text) && parseUnit(text.replace(/^\d[\d.,x×/]*|\d+$/gi, '')) !== null;
/** `4xRM4.70`. */
const isJoinedFactors = (text: string): boolean => /^[\d.,]+[x×@]\D{0,3}\d+[.,]\d\d/i.test(text);
const isBarcode = (text: string): boolean => /^\d{8,}$/.test(text);

/** The count of letters in words that could belong to a product's name. */
export function countNameLetters(words: readonly Word[]): number {
  const nameWords = words.filter(
    word =>
      /\p{L}{3}/u.test(word.text) &&
      !(word.text.length <= 3 && parseUnit(word.text)) &&
      !isSize(word.text) &&
      !isJoinedFactors(word.text) &&
      !isPricingWord(word.text),
  );
  return sumBy(nameWords, word => word.text.replace(/\P{L}/gu, '').length);
}

function findDescriptionColumns(table: Table, rows: Row[]): Column[] {
  const countLetters = (column: Column): number =>
    sumBy(rows, row =>
      countNameLetters(
        selectWordsInSpan(row, column).filter(word => column.role === 'description' || !parseUnit(word.text)),
      ),
    );
  const textColumns = table.columns.filter(
    column =>
      column !== table.totalColumn &&
      countLetters(column) > 0 &&
      (column.role === 'description' ||
        (column.left < table.totalColumn.left && column.role !== 'tax' && column.role !== 'unit')),
  );
  const mainColumn = findMaximum(
    textColumns,
    column => countLetters(column) * (column.role ? (ROLE_WEIGHTS[column.role] ?? 0.5) : 1),
  );
  if (!mainColumn) return [];
  // Some layouts print a product's name and its details in two adjacent columns.
  const isNameColumn = (column: Column): boolean =>
    column.role === 'description' &&
    Math.abs(table.columns.indexOf(column) - table.columns.indexOf(mainColumn)) === 1 &&
    getFraction(
      rows.flatMap(row => selectWordsInSpan(row, column).slice(0, 1)),
      word => /^\P{N}{3,}$/u.test(word.text),
    ) > 0.6;
  return textColumns.filter(column => column === mainColumn || isNameColumn(column));
}

/** Where `table` prints descriptions, judged by its item rows. */
export function findDescriptionZone(table: Table, itemRows: Row[]): DescriptionZone {
  const columns = findDescriptionColumns(table, itemRows);
  const span = {
    left: columns[0]?.left ?? Math.min(...table.rows.map(({row}) => row.left)),
    right: columns.at(-1)?.right ?? table.totalColumn.left,
  };
  const isOtherColumn = (column: Column): boolean =>
    [table.totalColumn, table.priceColumn, table.quantityColumn].includes(column) ||
    (column.role !== null && column.role !== 'description') ||
    getFraction(itemRows, row => selectWordsInSpan(row, column).length > 0) > (itemRows.length > 2 ? 0.6 : 1);
  const otherColumns = table.columns.filter(column => !columns.includes(column) && isOtherColumn(column));
  const zone = {
    span,
    isMeasured: columns.length > 0,
    otherColumns: columns.length > 0 ? otherColumns : [table.totalColumn],
    hasLeadingCode: false,
  };
  const listNames = (rows: Row[]): Word[][] =>
    rows.map(row => readDescriptionCell(row, zone, [])).filter(words => countNameLetters(words) > 0);
  const ownNames = listNames(itemRows);
  const bodyRows = table.rows.filter(({isAfterEnd}) => !isAfterEnd).map(({row}) => row);
  const firstWords = (ownNames.length > 0 ? ownNames : listNames(bodyRows)).flatMap(words =>
    words.slice(0, 1),
  );
  return {...zone, hasLeadingCode: getFraction(firstWords, word => isCode(word.text)) > 0.6};
}

/** The words of `phrase` from its first to its last word that is in the zone or is part of a name beside it. */
function selectPhraseWords({words}: Phrase, zone: DescriptionZone): Word[] {
  const zoneWidth = zone.span.right - zone.span.left;
  const isInZone = (word: Word): boolean =>
    getHorizontalOverlap(word, zone.span) > Math.min(getWidth(word), zoneWidth) / 2;
  if (!words.some(isInZone)) return [];
  const isIncluded = (word: Word): boolean => {
    const column = findColumn(zone.otherColumns, word);
    const isName = /^\P{N}+$/u.test(word.text) && countNameLetters([word]) > 0 && !parseUnit(word.text);
    if (isInZone(word) || !column) return true;
    const isAfterName = word.left > zone.span.left;
    return isName
      ? column.role === null || isAfterName
      : isSize(word.text) && column.role === null && isAfterName;
  };
  const zoneIndex = words.findIndex(isInZone);
  const candidates = words.slice(
    words.findLastIndex((word, index) => index < zoneIndex && findColumn(zone.otherColumns, word)?.role) + 1,
  );
  return candidates.slice(candidates.findIndex(isIncluded), candidates.findLastIndex(isIncluded) + 1);
}

/** The row's words in the description zone, with the rest of their phrases, less codes and `usedSpans`. */
export function readDescriptionCell(row: Row, zone: DescriptionZone, usedSpans: Span[]): Word[] {
  const isUsed = (word: Word): boolean =>
    usedSpans.some(span => getHorizontalOverlap(span, word) > 0.3 * getWidth(word));
  const isRowNumber = (word: Word): boolean =>
    !zone.isMeasured && /^\d+\.?$/.test(word.text) && row.phrases.some(phrase => phrase.text === word.text);
  // After the code, a short number starts the name: `9309 100 ISLAND DRESSING`.
  const isPrefix = (word: Word, index: number): boolean =>
    /^[^\p{L}\p{N}]+$|^[x×]$/iu.test(word.text) ||
    isRowNumber(word) ||
    (zone.hasLeadingCode && isCode(word.text) && (index === 0 || word.text.length > 3));
  const words = row.phrases
    .flatMap(phrase => selectPhraseWords(phrase, zone))
    .filter(word => !isUsed(word) && !isBarcode(word.text));
  const startIndex = words.findIndex((word, index) => !isPrefix(word, index));
  return startIndex < 0 ? [] : words.slice(startIndex);
}
