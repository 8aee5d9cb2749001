import type {ColumnRole} from '../vocabulary/columnHeadings.ts';
import {joinWords} from './buildRows.ts';
import {findMaximum} from './collections.ts';
import {findNumbers} from './findNumbers.ts';
import {getHorizontalOverlap} from './geometry.ts';
import {classifyHeading} from './headings.ts';
import type {Phrase, Row, Word} from './types.ts';

export interface Span {
  left: number;
  right: number;
}

export interface Column extends Span {
  /** Empty when nothing is printed above the column. */
  heading: string;
  role: ColumnRole | null;
}

/** A gutter may be crossed by this fraction of the rows that fill the columns on both of its sides. */
const MAX_GUTTER_COVERAGE = 0.3;
/** In text heights. */
const MAX_HEADING_DISTANCE = 4;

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

function findOverlappingSpan<Candidate extends Span>(
  spans: Candidate[],
  extent: Span,
): Candidate | undefined {
  const span = findMaximum(spans, candidate => getHorizontalOverlap(candidate, extent));
  return span && getHorizontalOverlap(span, extent) > 0 ? span : undefined;
}

/** Descriptions that fill their field touch the pack size or code after them. Only the headings show the boundary. */
function splitDescriptionSpan(span: Span, headingPhrases: Phrase[]): Span[] {
  const phrases = headingPhrases.filter(
    phrase => getHorizontalOverlap(span, phrase) > (phrase.right - phrase.left) / 2,
  );
  const description = phrases.find(phrase => classifyHeading(phrase.text) === 'description');
  const next = phrases.find(
    phrase =>
      description &&
      phrase.left > description.right &&
      ['pack', 'code'].includes(classifyHeading(phrase.text) ?? ''),
  );
  return next
    ? [
        {left: span.left, right: next.left},
        {left: next.left, right: span.right},
      ]
    : [span];
}

/** A heading word belongs to the span under it, or else to the span of the nearest word of its phrase. */
function assignHeadingWords(spans: Span[], headingPhrases: Phrase[]): Map<Span, Word[]> {
  const wordsBySpan = new Map<Span, Word[]>(spans.map(span => [span, []]));
  const unassignedPhrases: Phrase[] = [];
  for (const phrase of headingPhrases) {
    const phraseSpans = phrase.words
      .map(word => findOverlappingSpan(spans, word))
      .filter(span => span !== undefined);
    if (phraseSpans.length === 0) unassignedPhrases.push(phrase);
    for (const word of phrase.words) {
      const span = findMaximum(phraseSpans, candidate => getHorizontalOverlap(candidate, word));
      if (span) wordsBySpan.get(span)?.push(word);
    }
  }
  // A left-aligned or centred heading can miss a column of short right-aligned numbers.
  const spansWithoutHeading = spans.filter(span => wordsBySpan.get(span)?.length === 0);
  for (const phrase of unassignedPhrases) {
    const span = findMaximum(spansWithoutHeading, candidate => getHorizontalOverlap(candidate, phrase));
    if (span && -getHorizontalOverlap(span, phrase) < MAX_HEADING_DISTANCE * (phrase.bottom - phrase.top)) {
      wordsBySpan.get(span)?.push(...phrase.words);
    }
  }
  return wordsBySpan;
}

/** The columns that `itemRows` fill, left to right, with the roles that `headingRows` propose. */
export function findColumns(itemRows: Row[], headingRows: Row[]): Column[] {
  const headingPhrases = headingRows.flatMap(row => row.phrases);
  const spans = findSpans(itemRows.flatMap(row => row.phrases.flatMap(splitCells))).flatMap(span =>
    splitDescriptionSpan(span, headingPhrases),
  );
  const wordsBySpan = assignHeadingWords(spans, headingPhrases);
  // The detector can miss a whole column of lone digits. Its heading still tells where to read again.
  const assignedWords = [...wordsBySpan.values()].flat();
  for (const {left, right, words, text} of headingPhrases) {
    const isUnassigned =
      !words.some(word => assignedWords.includes(word)) &&
      !findOverlappingSpan([...wordsBySpan.keys()], {left, right});
    if (isUnassigned && classifyHeading(text) === 'quantity') wordsBySpan.set({left, right}, words);
  }
  return [...wordsBySpan]
    .map(([span, words]) => ({...span, heading: joinWords(words), role: classifyHeading(joinWords(words))}))
    .sort((first, second) => first.left - second.left);
}

export function findColumn(columns: Column[], extent: Span): Column | null {
  return findOverlappingSpan(columns, extent) ?? null;
}

export function selectWordsInSpan(row: Row, span: Span): Word[] {
  return row.words.filter(word => getHorizontalOverlap(word, span) > (word.right - word.left) / 2);
}
