import {distance} from 'fastest-levenshtein';
import {joinWords} from '../../layout/buildRows.ts';
import {getCenterX, getHeight, getHorizontalOverlap, getMedian, mergeExtents} from '../../layout/geometry.ts';
import {normalizeText} from '../../layout/normalizeText.ts';
import type {Extent, PageLayout, Row, Word} from '../../layout/types.ts';
import {NAME_LABEL, PARTY_LABELS} from '../../vocabulary/parties.ts';
import {areAdjacent, splitRuns} from '../cells/buildCells.ts';
import {isLegalForm, parseName, type PrintedName} from './names.ts';

/** One row of a block of text: a name, an address line or a label. */
export interface Segment extends Extent {
  text: string;
  normalizedText: string;
  /** The business name in the text, if it has one. */
  printedName: PrintedName | null;
  words: Word[];
  textHeight: number;
  row: Row;
  page: PageLayout;
}

/** In text heights. */
const MAX_BLOCK_GAP = 1.9;
const MAX_NAME_GAP = 1.3;
const MAX_PARAGRAPH_GAP = 1;
const MAX_IMPRINT_GAP = 2.5;
const MAX_ALIGNMENT_OFFSET = 2;
const MAX_LEGAL_FORM_GAP = 4;

const MAX_PITCH_RATIO = 1.6;
const MIN_MISSPELLED_LENGTH = 7;
const MAX_NEIGHBOUR_COUNT = 40;

/** A gap does not separate a name from its legal form, nor "Name:" from the name. */
function areJoined(first: Word, second: Word): boolean {
  const hasSameHeight = Math.abs(getHeight(first) / getHeight(second) - 1) < 0.05;
  if (
    areAdjacent(first, second, hasSameHeight ? MAX_NAME_GAP : undefined) ||
    NAME_LABEL.test(normalizeText(first.text))
  )
    return true;
  return second.left - first.right < MAX_LEGAL_FORM_GAP * getHeight(first) && isLegalForm(second.text);
}

/** Replaces a text that is one letter away from a label such as "Destinatario" by that label. */
function correctLabel(text: string): string {
  const normalizedText = normalizeText(text).replace(/:$/, '');
  if (normalizedText.length < MIN_MISSPELLED_LENGTH) return text;
  return PARTY_LABELS.find(label => distance(label, normalizedText) === 1) ?? text;
}

export function createSegment(words: Word[], row: Row, page: PageLayout): Segment {
  const text = page.source === 'ocr' ? correctLabel(joinWords(words)) : joinWords(words);
  const textHeight = getMedian(words.map(getHeight));
  return {
    ...mergeExtents(words),
    text,
    normalizedText: normalizeText(text),
    printedName: parseName(text),
    words,
    textHeight,
    row,
    page,
  };
}

/** Returns the segments of page in reading order. */
export function splitSegments(page: PageLayout, tableRows: ReadonlySet<Row>): Segment[] {
  return page.rows
    .filter(row => !tableRows.has(row))
    .flatMap(row =>
      splitRuns(row.words, (first, second) => !areJoined(first, second)).map(words =>
        createSegment(words, row, page),
      ),
    );
}

function isDirectlyBelow(upper: Segment, lower: Segment, maxGap = MAX_BLOCK_GAP): boolean {
  const textHeight = Math.min(upper.textHeight, lower.textHeight);
  const isNear = lower.top > upper.top && lower.top - upper.bottom < maxGap * textHeight;
  if (!isNear || lower.row === upper.row || getHorizontalOverlap(upper, lower) <= 0) return false;
  const offsets = [upper.left - lower.left, upper.right - lower.right, getCenterX(upper) - getCenterX(lower)];
  return offsets.some(offset => Math.abs(offset) < MAX_ALIGNMENT_OFFSET * textHeight);
}

/** The segments of the same page that closely follow (direction 1) or precede (-1) `segment`, in reading order. */
function listNeighbours(segment: Segment, segments: Segment[], direction: 1 | -1): Segment[] {
  const index = segments.indexOf(segment);
  const start = direction > 0 ? index + 1 : Math.max(0, index - MAX_NEIGHBOUR_COUNT);
  const end = direction > 0 ? start + MAX_NEIGHBOUR_COUNT : index;
  return segments.slice(start, end).filter(other => other.page === segment.page);
}

/** The segments that continue the block of `segment` downwards, nearest first. */
export function listSegmentsBelow(segment: Segment, segments: Segment[], maxCount: number): Segment[] {
  const next =
    maxCount > 0
      ? listNeighbours(segment, segments, 1).find(other => isDirectlyBelow(segment, other))
      : undefined;
  return next ? [next, ...listSegmentsBelow(next, segments, maxCount - 1)] : [];
}

/** The rows of block up to the first gap that is clearly wider than the one before it. */
export function takeParagraph(block: Segment[]): Segment[] {
  const pitches = block.slice(1).map((segment, index) => segment.bottom - (block[index]?.bottom ?? 0));
  const breakIndex = pitches.findIndex(
    (pitch, index) => pitch > MAX_PITCH_RATIO * (pitches[index - 1] ?? Infinity),
  );
  return breakIndex < 0 ? block : block.slice(0, breakIndex + 1);
}

/** The segments that closely follow `segment` in its row, as the parts of an imprint do. */
export function listSegmentsBeside(segment: Segment, segments: Segment[]): Segment[] {
  const next = segments[segments.indexOf(segment) + 1];
  const isBeside =
    next?.row === segment.row && next.left - segment.right < MAX_IMPRINT_GAP * segment.textHeight;
  return isBeside ? [next, ...listSegmentsBeside(next, segments)] : [];
}

export function findSegmentAbove(segment: Segment, segments: Segment[]): Segment | undefined {
  return listNeighbours(segment, segments, -1).findLast(other =>
    isDirectlyBelow(other, segment, MAX_PARAGRAPH_GAP),
  );
}
