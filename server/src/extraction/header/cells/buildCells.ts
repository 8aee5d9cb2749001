import {joinWords} from '../../layout/buildRows.ts';
import {findDecimalSeparator, findNumbers, getAmount, type NumberToken} from '../../layout/findNumbers.ts';
import {getHeight, getWidth, mergeExtents} from '../../layout/geometry.ts';
import {isGroupedInteger} from '../../layout/parseNumber.ts';
import type {PageLayout, Row, Word} from '../../layout/types.ts';
import {findDates} from '../date/findDates.ts';
import {hasAny, readMeaning} from './concepts.ts';
import type {Cell, CellPage} from './types.ts';

/** In text heights. */
const MAX_WORD_GAP = 0.8;
/** In characters. */
const MAX_SPACE_WIDTH = 1.5;

const MAX_JOINED_WORD_COUNT = 12;
const SEPARATOR_PATTERN = /^[|·•●▪*=_~.…–—-]+$/;
/** Letters in front of a value, in one word: "No.4471", "Rechnung4471", "IVA21%". "INV4471" is a number. */
const LABEL_PREFIX_PATTERNS = [
  /^[\p{L}.-]*[#°º]\.?(?=\w)/u,
  /^(?:[\p{L}.-]{4,}\p{L}|[\p{L}.-]*\p{L}\.)(?=\d)(?![01]\p{L}{2})/u,
  /^[\p{L}.]{3,}(?=\(?[€£$]?\d+(?:[.,]\d+)?%|[€£$]?[\d.,]+[.,]\d\d$|\d\d?[-/.]\d\d?[-/.]\d{2,4}$)/u,
  // In front of a series: "FaturaFT", "NoA/12", "FACTUREINV-12".
  /^\p{Lu}[\p{Ll}.]+(?=[A-Z]{2,4}$|[A-Z]{1,4}[-/]?\d)/u,
  /^[A-Z]{7,}?(?=[A-Z]{1,3}[-/]\d)/,
];

/** True when at most a space separates the words. In monospaced or letter-spaced text a space is one character wide. */
export function areAdjacent(first: Word, second: Word, maxGap = MAX_WORD_GAP): boolean {
  const textHeight = Math.min(getHeight(first), getHeight(second));
  const characterWidth = (getWidth(first) + getWidth(second)) / (first.text.length + second.text.length);
  return second.left - first.right < Math.max(maxGap * textHeight, MAX_SPACE_WIDTH * characterWidth);
}

/** Splits words wherever isBoundary holds for two neighbours. */
export function splitRuns(
  words: readonly Word[],
  isBoundary: (first: Word, second: Word) => boolean,
): Word[][] {
  const runs: Word[][] = [];
  words.forEach((word, index) => {
    const previousWord = words[index - 1];
    if (previousWord && !isBoundary(previousWord, word)) runs.at(-1)?.push(word);
    else runs.push([word]);
  });
  return runs;
}

function getLabelLength(text: string): number {
  const punctuatedPrefix = /^(\D*:|.+?(?=·)|·)(?=.)/.exec(text)?.[0];
  if (punctuatedPrefix) return punctuatedPrefix.length;
  const prefixes = LABEL_PREFIX_PATTERNS.map(pattern => pattern.exec(text)?.[0] ?? '');
  const label = prefixes.find(prefix => prefix && readMeaning(prefix, true).concepts.size > 0);
  return label?.length ?? 0;
}

/** Separates a label from a value that follows it without a space. Both parts keep the word's corners. */
function splitLabelFromValue(word: Word): Word[] {
  const labelLength = getLabelLength(word.text);
  if (labelLength === 0) return [word];
  const x = word.left + (getWidth(word) * labelLength) / word.text.length;
  const label = {...word, text: word.text.slice(0, labelLength), right: x};
  return [label, ...splitLabelFromValue({...word, text: word.text.slice(labelLength), left: x})];
}

function createBaseCell(words: Word[], row: Row) {
  return {...mergeExtents(words), text: joinWords(words), words, row};
}

function findDateCells(words: Word[], row: Row): Cell[] {
  const offsets = words.map((_, index) => joinWords(words.slice(0, index + 1)).length);
  return findDates(joinWords(words)).flatMap(({start, end, ...date}) => {
    const dateWords = words.filter((word, index) => {
      const wordEnd = offsets[index] ?? 0;
      return wordEnd > start && wordEnd - word.text.length < end;
    });
    const isPartOfCode =
      /^[A-Z]+[-/]?\d+[-/]/.test(joinWords(dateWords)) && date.dayFirst !== date.monthFirst;
    return isPartOfCode ? [] : [{...createBaseCell(dateWords, row), kind: 'date', date}];
  });
}

/** A whole number is an amount with a currency symbol or a dash ("$ 440", "12,-"), or on a page without cents. */
function readCents(token: NumberToken, wordBefore: Word | undefined, hasCents: boolean): number | null {
  const wholeReading = token.readings.find(reading => reading.scale === 0);
  const hasSymbol = /[€£$]/.test(token.currencyMark) || wordBefore?.text === '$';
  const isWholeAmount =
    wholeReading && (hasSymbol || /[.,]--?$/.test(token.text) || (!hasCents && isGroupedInteger(token)));
  const amount =
    getAmount(token) ?? (isWholeAmount ? wholeReading.value * (token.isNegative ? -1 : 1) : null);
  return amount === null || /^(kg|lbs?|lt?|g)$/i.test(token.suffix) ? null : Math.round(amount * 100);
}

function findNumberCells(words: Word[], row: Row, hasCents: boolean): Cell[] {
  return findNumbers(words).flatMap((token): Cell[] => {
    if (token.isPercentage) return [{...createBaseCell(token.words, row), kind: 'percentage'}];
    const cents = readCents(
      token,
      words.findLast(word => word.left < token.left),
      hasCents,
    );
    return cents === null ? [] : [{...createBaseCell(token.words, row), kind: 'amount', cents}];
  });
}

const isCode = (word: Word): boolean => /\d/.test(word.text.replace(/(?<=\p{L})[01](?=\p{L}{2})/gu, ''));

/** Separates labels that are printed with only a space between them: "Invoice date Due date". */
function splitJoinedLabels(words: Word[]): Word[][] {
  if (words.length < 2 || words.length > MAX_JOINED_WORD_COUNT) return [words];
  const heads = words.filter(word => hasAny(readMeaning(word.text), 'date', 'number'));
  if (heads.length < 2 || joinWords(words).includes('/')) return [words];
  const isHeadFirst = heads[0] === words[0];
  return splitRuns(words, (first, second) => heads.includes(isHeadFirst ? second : first));
}

/** The recogniser reads the label "NO." as "N0.", which would be a code. */
const restoreNumberSign = (word: Word): Word => ({
  ...word,
  text: word.text.replace(/(?<!\d)N0(?=[.:]|$)/, 'NO'),
});

function buildRowCells(row: Row, isOcr: boolean, hasCents: boolean): Cell[] {
  const words = row.words.map(word => (isOcr ? restoreNumberSign(word) : word)).flatMap(splitLabelFromValue);
  const dateCells = findDateCells(words, row);
  const dateWords = new Set(dateCells.flatMap(cell => cell.words));
  const numberCells = findNumberCells(
    words.filter(word => !dateWords.has(word)),
    row,
    hasCents,
  );
  const valueWords = new Set([...dateWords, ...numberCells.flatMap(cell => cell.words)]);
  const isText = (word: Word): boolean =>
    !valueWords.has(word) && !isCode(word) && !SEPARATOR_PATTERN.test(word.text);
  const codeCells = words
    .filter(word => !valueWords.has(word) && isCode(word))
    .map((word): Cell => ({
      ...createBaseCell([word], row),
      kind: word.text.includes('%') ? 'percentage' : 'code',
    }));
  const textCells = splitRuns(
    words,
    (first, second) =>
      !isText(first) || !isText(second) || !areAdjacent(first, second) || first.text.endsWith(':'),
  )
    .filter(run => run.every(isText) && /[\p{L}#]/u.test(joinWords(run)))
    .flatMap(splitJoinedLabels)
    .map((run): Cell => ({...createBaseCell(run, row), kind: 'text', ...readMeaning(joinWords(run), isOcr)}));
  return [...dateCells, ...numberCells, ...codeCells, ...textCells].sort(
    (first, second) => first.left - second.left,
  );
}

/** Divides each row of page into labels and values. */
export function buildCells(page: PageLayout): CellPage {
  const hasCents = findDecimalSeparator([page]) !== undefined;
  return {...page, cellRows: page.rows.map(row => buildRowCells(row, page.source === 'ocr', hasCents))};
}
