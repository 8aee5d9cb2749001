import {joinWords} from '../../layout/buildRows.ts';
import {getCenterY, getHorizontalOverlap, getMedian} from '../../layout/geometry.ts';
import {parseNumber} from '../../layout/parseNumber.ts';
import type {Row, Word} from '../../layout/types.ts';
import {
  isBatchLabel,
  isChargeText,
  isInvoiceTitle,
  isNoteText,
  isPricingWord,
  isReferenceText,
} from '../../vocabulary/rowLabels.ts';
import {listVariantOperands} from '../amounts/equations.ts';
import {isAmountOperand} from '../amounts/operands.ts';
import {isSummaryRow} from '../tables/summaryRows.ts';
import type {AmountRow, Operand, Table, TableRow} from '../types.ts';
import {parseUnit} from '../units/units.ts';
import {countNameLetters, readDescriptionCell, type DescriptionZone} from './descriptionCells.ts';

/** The description cell of one row. */
export interface Fragment {
  row: Row;
  words: Word[];
  centerY: number;
}

/** The description cells on and around an amount row. `above` and `below` are ordered away from it. */
export interface FragmentGroup {
  amountRow: AmountRow;
  own: Fragment;
  above: Fragment[];
  below: Fragment[];
}

/** In text heights. */
const MAX_FRAGMENT_PITCH = 2.6;
/** A row that holds `2 x 1.49 each` has fewer letters than this. */
const MIN_FACTOR_ROW_NAME_LENGTH = 6;
/** A short label with a colon, a date, a long number, or a rule. */
const NOTE_PATTERN = /^\W*\p{L}[\p{L} .]{0,15}:|\d{1,2}[./-]\d{1,2}[./-]\d{2}|\d{8}|^[^\p{L}\p{N}]+$/u;

/** `2 cases`, `Units 1`. */
const isCountText = (words: Word[]): boolean =>
  words.some(word => parseNumber(word.text)) &&
  words.every(({text}) => parseNumber(text)?.suffix === '' || parseUnit(text) || isPricingWord(text));

export const hasName = ({words}: Fragment): boolean =>
  countNameLetters(words.filter(word => !isBatchLabel(word.text))) > 0 &&
  !isReferenceText(joinWords(words)) &&
  !isCountText(words);
export const getPitch = (first: Fragment, second: Fragment): number =>
  Math.abs(first.centerY - second.centerY);

export function isNote({words}: Fragment): boolean {
  const text = joinWords(words);
  return (
    isNoteText(text) ||
    isInvoiceTitle(text) ||
    words.every(word => isPricingWord(word.text) || /^[@x×]$/i.test(word.text)) ||
    (isCountText(words) && /^\p{L}/u.test(text)) ||
    isReferenceText(text) ||
    NOTE_PATTERN.test(text)
  );
}

export const isName = (fragment: Fragment): boolean => hasName(fragment) && !isNote(fragment);

function createFragment(row: Row, words: Word[]): Fragment {
  return {row, words, centerY: getMedian((words.length > 0 ? words : row.words).map(getCenterY))};
}

/** The unit that follows a number inside its phrase. `KEG` in `3 KEG DEPOSIT` belongs to the name. */
function findUnitWords({token, row}: Operand): Word[] {
  const phraseWords =
    row.phrases.find(phrase => phrase.words.some(word => token.words.includes(word)))?.words ?? [];
  const [word, nextWord] = phraseWords.filter(
    other => other.left > token.left && !token.words.includes(other),
  );
  return word && parseUnit(word.text) && !isChargeText(nextWord?.text ?? '') ? [word] : [];
}

/** The description cell of a row that holds some of the line's numbers. */
function readNumberRowFragment({amounts, tableRow}: AmountRow, row: Row, zone: DescriptionZone): Fragment {
  const adjustmentOperands = amounts.equation
    ? listVariantOperands({...amounts.equation, multiplier: null})
    : [];
  const usedSpans = [...Object.values(amounts.operands), ...adjustmentOperands].flatMap(operand =>
    operand?.row === row ? [operand.token, ...findUnitWords(operand)] : [],
  );
  const words = readDescriptionCell(row, zone, usedSpans);
  // A charge or rebate inside the table often has its label beside the amount.
  const label = row.phrases.find(
    ({text, words}) => countNameLetters(words) > 4 && (amounts.lineTotal < 0 || isChargeText(text)),
  );
  if (words.length === 0 && amounts.check === 'totalOnly' && label && !tableRow.isAfterEnd)
    return createFragment(row, label.words);
  const namePhrases = row.phrases.filter(phrase =>
    phrase.words.some(word => words.includes(word) && /\p{L}{3}/u.test(word.text)),
  );
  const nameWords = zone.isMeasured
    ? words
    : words.filter(word => namePhrases.some(phrase => phrase.words.includes(word)));
  const minNameLength =
    row === tableRow.row ? 0 : amounts.operands.price?.row === row ? MIN_FACTOR_ROW_NAME_LENGTH : 1;
  return createFragment(
    row,
    countNameLetters(words) < minNameLength || (!zone.isMeasured && isCountText(words)) ? [] : nameWords,
  );
}

/** True for a row that no description crosses: a summary, a row of labels, or an item with nothing shipped. */
function isBoundaryRow({row, operands}: TableRow, table: Table, zone: DescriptionZone): boolean {
  const amountColumns = zone.otherColumns.filter(
    column => column === table.priceColumn || column === table.totalColumn,
  );
  const hasAmount = operands.some(
    operand =>
      isAmountOperand(operand) &&
      operand.value > 0 &&
      amountColumns.some(column => column === operand.column),
  );
  const hasLabelCell = row.phrases.some(
    phrase =>
      phrase.left > zone.span.right &&
      amountColumns
        .concat(table.quantityColumn ?? [])
        .some(column => getHorizontalOverlap(column, phrase) > 0) &&
      countNameLetters(phrase.words) > 0 &&
      !/\d/.test(phrase.text) &&
      !parseUnit(phrase.text),
  );
  return hasAmount || hasLabelCell || isSummaryRow(row);
}

export function collectFragmentGroups(
  table: Table,
  amountRows: AmountRow[],
  zone: DescriptionZone,
): FragmentGroup[] {
  const numberRows = new Set(amountRows.flatMap(amountRow => amountRow.rows));
  return amountRows.map(amountRow => {
    const own = readNumberRowFragment(amountRow, amountRow.tableRow.row, zone);
    const collectFragments = (tableRows: TableRow[]): Fragment[] => {
      const fragments: Fragment[] = [];
      let previous = own;
      for (const tableRow of tableRows) {
        const {row} = tableRow;
        const isOwnRow = amountRow.rows.includes(row);
        if (!isOwnRow && (numberRows.has(row) || isBoundaryRow(tableRow, table, zone))) break;
        const fragment = isOwnRow
          ? readNumberRowFragment(amountRow, row, zone)
          : createFragment(row, readDescriptionCell(row, zone, []));
        if (getPitch(fragment, previous) > MAX_FRAGMENT_PITCH * own.row.textHeight) break;
        if (fragment.words.length > 0) fragments.push(fragment);
        previous = fragment;
      }
      return fragments;
    };
    const index = table.rows.indexOf(amountRow.tableRow);
    const above = collectFragments(table.rows.slice(0, index).reverse());
    return {amountRow, own, above, below: collectFragments(table.rows.slice(index + 1))};
  });
}
