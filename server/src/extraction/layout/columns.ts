import type {ColumnRole} from '../vocabulary/columnHeadings.ts';
import {joinWords} from './buildRows.ts';
import {findMaximum} from './collections.ts';
import {findColumnSpans} from './columnSpans.ts';
import {getHorizontalOverlap} from './geometry.ts';
import {classifyHeading} from './headings.ts';
import type {Phrase, Row, Span, Word} from './types.ts';

export interface Column extends Span {
  /** Empty when nothing is printed above the column. */
  heading: string;
  headingWords: Word[];
  role: ColumnRole | null;
}

/** In text heights. */
const MAX_HEADING_DISTANCE = 4;

function findOverlappingSpan<Candidate extends Span>(
  spans: Candidate[],
  extent: Span,
): Candidate | undefined {
  const span = findMaximum(spans, candidate => getHorizontalOverlap(candidate, extent));
  return span && getHorizontalOverlap(span, extent) > 0 ? span : undefined;
}

/** A first column of single digits is narrower than its heading, which then lies mostly over the names. */
function findCountSpan([firstSpan]: Span[], word: Word): Span | undefined {
  const isAbove =
    firstSpan !== undefined && getHorizontalOverlap(firstSpan, word) > (firstSpan.right - firstSpan.left) / 2;
  return isAbove && classifyHeading(word.text) === 'quantity' ? firstSpan : undefined;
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
      const span =
        findCountSpan(spans, word) ??
        findMaximum(phraseSpans, candidate => getHorizontalOverlap(candidate, word));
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
  const spans = findColumnSpans(itemRows, headingPhrases);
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
    .map(([span, words]) => ({
      ...span,
      heading: joinWords(words),
      headingWords: words,
      role: classifyHeading(joinWords(words)),
    }))
    .sort((first, second) => first.left - second.left);
}

export function findColumn(columns: Column[], extent: Span): Column | null {
  return findOverlappingSpan(columns, extent) ?? null;
}

export function selectWordsInSpan(row: Row, span: Span): Word[] {
  return row.words.filter(word => getHorizontalOverlap(word, span) > (word.right - word.left) / 2);
}
