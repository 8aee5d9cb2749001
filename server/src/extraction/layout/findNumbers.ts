import {findMode} from './collections.ts';
import {getHeight, mergeExtents} from './geometry.ts';
import {parseNumber, type PrintedNumber} from './parseNumber.ts';
import type {Extent, PageLayout, Word} from './types.ts';

export interface NumberToken extends PrintedNumber, Extent {
  text: string;
  words: Word[];
  /** The minimum of the words' scores. */
  score: number;
}

/** In text heights. */
const MAX_INNER_GAP = 0.6;
const MAX_MARK_GAP = 1.2;
const MAX_WORD_COUNT = 4;

/** Each rule says when `next` continues the number that starts with `text`. */
const CONTINUATION_RULES = [
  {text: /^\D?-?\d{1,3}( \d{3})*$/, next: /^\d{3}([.,]\d{2}\D*)?$/, separator: ' ', maxGap: MAX_INNER_GAP},
  {text: /\d[.,]$/, next: /^\d{2,4}\D*$/, separator: '', maxGap: MAX_INNER_GAP},
  {text: /\d$/, next: /^[.,](\d{2,4}\D*)?$/, separator: '', maxGap: MAX_INNER_GAP},
  {text: /\d[.,]\d$/, next: /^\d$/, separator: '', maxGap: MAX_INNER_GAP / 2},
  {text: /^[-−]?[€£$]?$/, next: /^[€£$]?-?\d[\d.,']*[.,]\d\d/, separator: '', maxGap: MAX_INNER_GAP},
  {text: /\d$/, next: /^(%|€|CR)$/, separator: '', maxGap: MAX_MARK_GAP},
  {text: /[.,]\d\d$/, next: /^-$/, separator: '', maxGap: MAX_INNER_GAP},
];

function createToken(text: string, words: Word[]): NumberToken | null {
  const number = parseNumber(text);
  if (!number) return null;
  return {...number, ...mergeExtents(words), text, words, score: Math.min(...words.map(word => word.score))};
}

/** The longest number that starts at words[0]. */
function readLeadingNumber([firstWord, ...nextWords]: Word[]): NumberToken | null {
  if (!firstWord) return null;
  const words = [firstWord];
  let text = firstWord.text;
  let token = createToken(text, [firstWord]);
  for (const word of nextWords) {
    const gap = (word.left - mergeExtents(words).right) / getHeight(word);
    const rule = CONTINUATION_RULES.find(
      candidate => gap <= candidate.maxGap && candidate.text.test(text) && candidate.next.test(word.text),
    );
    if (!rule) break;
    text += rule.separator + word.text;
    words.push(word);
    token = createToken(text, [...words]) ?? token;
  }
  return token;
}

/** The numbers among `words` (ordered left to right), joining one that spaces divide: `1 234,56`, `12. 50`, `5 %`. */
export function findNumbers(words: readonly Word[]): NumberToken[] {
  const tokens: NumberToken[] = [];
  for (let index = 0; index < words.length;) {
    const token = readLeadingNumber(words.slice(index, index + MAX_WORD_COUNT));
    if (token) tokens.push(token);
    index += token?.words.length ?? 1;
  }
  return tokens;
}

/** The signed value of a token that is printed as money (`12.50`, `1.234,56`), or null. */
export function getAmount(token: PrintedNumber): number | null {
  const reading = token.readings.find(candidate => candidate.scale === 2);
  if (!reading || token.isPercentage) return null;
  return token.isNegative ? -reading.value : reading.value;
}

/** The usual separator of two decimals on the pages; undefined when they print no cents. */
export function findDecimalSeparator(pages: readonly PageLayout[]): string | undefined {
  const text = pages.flatMap(({rows}) => rows.map(row => row.text)).join(' ');
  return findMode([...text.matchAll(/\d([.,])\d\d(?![\d.,/])/g)].map(match => match[1]));
}
