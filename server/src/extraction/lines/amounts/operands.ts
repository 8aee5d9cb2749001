import {findMode} from '../../layout/collections.ts';
import {findColumn, type Column} from '../../layout/columns.ts';
import {findDecimalSeparator, findNumbers, type NumberToken} from '../../layout/findNumbers.ts';
import {getHeight, mergeExtents} from '../../layout/geometry.ts';
import {isGroupedInteger, parseNumber} from '../../layout/parseNumber.ts';
import type {PageLayout, Row, Word} from '../../layout/types.ts';
import type {NumberFormat, Operand} from '../types.ts';
import {parseUnit} from '../units/units.ts';

const UNUSUAL_READING_COST = 1;
const REPAIRED_READING_COST = 1.5;
const LOOKALIKE_DIGITS: Record<string, string> = {
  O: '0',
  o: '0',
  D: '0',
  Q: '0',
  '@': '0',
  I: '1',
  l: '1',
  i: '1',
  '|': '1',
  S: '5',
  B: '8',
  Z: '2',
};
/** The factors of `2x1.49`, `@2` and `0.456kg@2.30/kg`, and an amount that touches a word or a mark. */
const EMBEDDED_NUMBER_PATTERN =
  /(?<=^@?)\d+(?:[.,]\d+)?\p{L}{0,3}?(?=[x×*@à](?:\D{0,2}\d+[.,]\d\d|$))|(?<=^@)\d+$|(?<![\d.,])\d+[.,]\d{2,4}(?![\d.,]\d|\d)(?:\/\p{L}+)?/giu;
/** The factors of `2@6.99` when OCR returns `206.99`. */
const MISREAD_FACTORS_PATTERN = /^[1-9](?=0\d+[.,]\d\d$)|(?<=^[1-9]0)\d+[.,]\d\d$/g;
const CHAINED_DISCOUNT_PATTERN = /^\d{1,2}(?:[.,]\d+)?%?(?:\+\d{1,2}(?:[.,]\d+)?%?)+$/;

export function detectNumberFormat(page: PageLayout, pages: PageLayout[]): NumberFormat {
  return {isOcr: page.source === 'ocr', decimalSeparator: findDecimalSeparator(pages)};
}

function createToken(text: string, words: Word[], extent = mergeExtents(words)): NumberToken[] {
  const number = parseNumber(text);
  return number
    ? [{...number, ...extent, text, words, score: Math.min(...words.map(word => word.score))}]
    : [];
}

function findEmbeddedNumbers(word: Word, pattern = EMBEDDED_NUMBER_PATTERN): NumberToken[] {
  const getX = (index: number): number => word.left + ((word.right - word.left) * index) / word.text.length;
  return [...word.text.matchAll(pattern)].flatMap(match => {
    const extent = {
      ...mergeExtents([word]),
      left: getX(match.index),
      right: getX(match.index + match[0].length),
    };
    return createToken(match[0], [{...word, ...extent, text: match[0]}], extent);
  });
}

/** `10+5` as the one percentage that has the same effect. */
function readChainedDiscount(word: Word): NumberToken[] {
  if (!CHAINED_DISCOUNT_PATTERN.test(word.text)) return [];
  const percentages = word.text
    .replaceAll(',', '.')
    .split('+')
    .map(part => parseFloat(part));
  const netFraction = percentages.reduce((product, percentage) => product * (1 - percentage / 100), 1);
  return createToken(`${(100 - 100 * netFraction).toFixed(4)}%`, [word]);
}

/** Reads `B5.9O` as 85.90, and `21:60`, `21-60` and `21 60` as 21.60. */
function repairNumber(word: Word, nextWord: Word | undefined): NumberToken[] {
  if (/^\d{1,4}:?$/.test(word.text) && nextWord && /^\d\d(\d\d)?$/.test(nextWord.text)) {
    const isAdjacent = nextWord.left - word.right < 0.6 * getHeight(word);
    if (isAdjacent) return createToken(`${parseInt(word.text)}.${nextWord.text}`, [word, nextWord]);
  }
  const digitCount = word.text.replace(/\D/g, '').length;
  if (digitCount < word.text.length / 2 && !/^[Il|]$/.test(word.text)) return [];
  const text = [...word.text]
    .map(character => LOOKALIKE_DIGITS[character] ?? character)
    .join('')
    .replace(/(?<=\d)(?:[:;·/-]|[.,]{2})(?=\d{2,4}$)/, '.')
    .replace(/^[^\d(.,-]+|[^\d)%-]+$/g, '');
  return text === word.text || /^\d+\p{L}+$/u.test(word.text) ? [] : createToken(text, [word]);
}

function toOperands(token: NumberToken, row: Row, format: NumberFormat, cost: number): Operand[] {
  const isDecimalUsual =
    format.decimalSeparator !== undefined && token.text.includes(format.decimalSeparator);
  return token.readings.map(reading => {
    const isUnusual = token.readings.length > 1 && reading.scale > 0 !== isDecimalUsual;
    const isAmount =
      format.decimalSeparator === undefined && isGroupedInteger(token)
        ? reading.scale === 0
        : !token.isPercentage && (reading.scale >= 2 || /[€£$]/.test(token.currencyMark));
    return {
      ...reading,
      token,
      row,
      column: null,
      isAmount,
      cost: cost + (isUnusual ? UNUSUAL_READING_COST : 0),
    };
  });
}

/** Every plausible reading of the numbers among `words`. Arithmetic chooses between readings that share a word. */
export function readOperands(words: Word[], row: Row, format: NumberFormat): Operand[] {
  const tokens = findNumbers(words);
  const numberWords = new Set(tokens.flatMap(token => token.words));
  const otherWords = words.filter(word => !numberWords.has(word));
  // `2 115,00` is either one amount, or a quantity beside a price.
  const partTokens = tokens
    .filter(token => token.text.includes(' '))
    .flatMap(token => token.words.flatMap(word => createToken(word.text, [word])));
  const repairedTokens = format.isOcr
    ? words.flatMap((word, index) => [
        ...repairNumber(word, words[index + 1]),
        ...(row.words.length === 1 ? findEmbeddedNumbers(word, MISREAD_FACTORS_PATTERN) : []),
      ])
    : [];
  return [
    ...[...tokens, ...otherWords.flatMap(readChainedDiscount)].flatMap(token =>
      toOperands(token, row, format, 0),
    ),
    ...[...partTokens, ...otherWords.flatMap(word => findEmbeddedNumbers(word))].flatMap(token =>
      toOperands(token, row, format, UNUSUAL_READING_COST),
    ),
    ...repairedTokens.flatMap(token => toOperands(token, row, format, REPAIRED_READING_COST)),
  ];
}

export const isRepairedOperand = (operand: Operand): boolean => operand.cost >= REPAIRED_READING_COST;

export const isAmountOperand = (operand: Operand): boolean => operand.isAmount;

export function assignColumns(operands: Operand[], columns: Column[]): Operand[] {
  return operands.map(operand => ({...operand, column: findColumn(columns, operand.token)}));
}

/** For an integer in a column of decimals, the reading in which OCR lost the decimal separator. */
export function restoreDecimalSeparators(operands: Operand[], tableOperands: Operand[]): Operand[] {
  return operands.flatMap(operand => {
    if (operand.scale > 0 || operand.token.readings.length > 1 || operand.token.words.length > 1) return [];
    if (parseUnit(operand.token.suffix) !== null) return [];
    const columnOperands = tableOperands.filter(other => other.column === operand.column && other.cost === 0);
    const scale = findMode(columnOperands.map(other => other.scale)) ?? 0;
    if (scale < 2 || operand.token.text.replace(/\D/g, '').length <= scale) return [];
    return [
      {
        ...operand,
        value: operand.value / 10 ** scale,
        scale,
        isAmount: !operand.token.isPercentage,
        cost: operand.cost + REPAIRED_READING_COST,
      },
    ];
  });
}
