import {findMinimum} from './collections.ts';
import {findNumbers} from './findNumbers.ts';
import {getHeight, getHorizontalOverlap, getWidth} from './geometry.ts';
import {classifyHeading} from './headings.ts';
import type {Phrase, Row, Span} from './types.ts';

/** A gutter may be crossed by this fraction of the rows that fill the columns on both of its sides. */
const MAX_GUTTER_COVERAGE = 0.3;
const MIN_ALIGNED_FRACTION = 0.4;

/** Splits a phrase before and after its numbers, except for an integer that follows a word of a description. */
function splitCells(phrase: Phrase): Span[] {
  const tokens = findNumbers(phrase.words);
  const cells: (Span & {isText: boolean; length: number})[] = [];
  for (const word of phrase.words) {
    const token = tokens.find(candidate => candidate.words.includes(word));
    const cell = cells.at(-1);
    const isDescriptionNumber =
      token && (cell?.length ?? 0) > 5 && token.readings[0].scale < 2 && word.text.length < 5;
    const isContinuation =
      (token && token.words[0] !== word) || (cell?.isText && (!token || isDescriptionNumber));
    if (cell && isContinuation)
      Object.assign(cell, {right: word.right, length: cell.length + word.text.length});
    else cells.push({left: word.left, right: word.right, isText: !token, length: word.text.length});
  }
  return cells;
}

/** Cuts the x axis where few cells cover it. */
function findSpans(cells: Span[]): Span[] {
  const edges = cells
    .flatMap(cell => [
      {x: cell.left, change: 1},
      {x: cell.right, change: -1},
    ])
    .sort((first, second) => first.x - second.x);
  const spans: Span[] = [];
  let [coverage, peak, left] = [0, 0, 0];
  let valley = {x: 0, coverage: Infinity};
  for (const {x, change} of edges) {
    if (coverage === 0) [left, peak] = [x, 0];
    coverage += change;
    if (coverage === 0) {
      spans.push({left, right: x});
    } else if (valley.coverage <= MAX_GUTTER_COVERAGE * Math.min(peak, coverage)) {
      spans.push({left, right: valley.x});
      [left, peak] = [x, 0];
    }
    if (coverage >= peak || coverage === 0) [peak, valley] = [coverage, {x, coverage: Infinity}];
    else if (coverage < valley.coverage) valley = {x, coverage};
  }
  return spans;
}

/** The first x between `left` and `right` at which a word of letters starts in many rows. */
function findWordAlignment(rows: Row[], {left, right}: Span): number | undefined {
  const words = rows
    .flatMap(row => row.words)
    .filter(word => word.left > left && word.left < right && /^\p{L}{3}/u.test(word.text));
  const isAligned = ({left: x}: Span): boolean =>
    words.filter(word => Math.abs(word.left - x) < getHeight(word) / 2).length >=
    MIN_ALIGNED_FRACTION * rows.length;
  const word = findMinimum(words.filter(isAligned), candidate => candidate.left);
  return word && word.left - getHeight(word) / 3;
}

/** Descriptions that fill their field touch the pack size or code beside them. Only the headings show the boundary. */
function splitDescriptionSpan(span: Span, rows: Row[], headingPhrases: Phrase[]): Span[] {
  const phrases = headingPhrases
    .filter(phrase => getHorizontalOverlap(span, phrase) > getWidth(phrase) / 4)
    .sort((first, second) => first.left - second.left);
  const description = phrases.find(phrase => classifyHeading(phrase.text) === 'description');
  if (!description) return [span];
  const neighbors = phrases.filter(phrase => ['pack', 'code'].includes(classifyHeading(phrase.text) ?? ''));
  const previous = neighbors.findLast(phrase => phrase.right < description.left);
  const next = neighbors.find(phrase => phrase.left > description.right);
  const start =
    previous &&
    findWordAlignment(rows, {left: previous.right, right: description.left + getHeight(description)});
  const edges = [span.left, start, next?.left, span.right].filter(edge => edge !== undefined);
  return edges.slice(1).map((right, index) => ({left: edges[index] ?? right, right}));
}

/** The x ranges that the cells of `rows` fill, left to right. */
export function findColumnSpans(rows: Row[], headingPhrases: Phrase[]): Span[] {
  const cells = rows.flatMap(row => row.phrases.flatMap(splitCells));
  return findSpans(cells).flatMap(span => splitDescriptionSpan(span, rows, headingPhrases));
}
