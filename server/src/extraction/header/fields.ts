import {getMedian, getWidth, locateWords, mergeExtents} from '../layout/geometry.ts';
import type {Extent, PageLayout, Word} from '../layout/types.ts';
import type {FieldLocation} from '../types.ts';

export interface FieldReading {
  value: string;
  confidence: number;
  location: FieldLocation | undefined;
}

/** Review flags a field below 0.7. */
export const CONFIDENCE = {verified: 0.98, clear: 0.9, uncertain: 0.55, guessed: 0.3} as const;

/** Below this recogniser probability a character is often wrong. */
const MIN_RELIABLE_SCORE = 0.7;
/** In text heights. */
const MAX_RECEIPT_WIDTH = 30;

export function isReadReliably(words: readonly Word[]): boolean {
  return words.every(word => word.score >= MIN_RELIABLE_SCORE);
}

export function createReading(
  value: string,
  confidence: number,
  page: PageLayout,
  words: readonly Word[],
): FieldReading {
  return {value, confidence, location: locateWords(page, words)};
}

/**
 * Returns the candidate with the highest positive score (the first of equals), and its margin over the best
 * candidate that isSameValue does not accept.
 */
export function selectBest<Candidate extends {score: number}>(
  candidates: readonly Candidate[],
  isSameValue: (first: Candidate, second: Candidate) => boolean,
): (Candidate & {margin: number}) | null {
  const [best, ...others] = candidates
    .filter(({score}) => score > 0)
    .sort((first, second) => second.score - first.score);
  if (!best) return null;
  return {...best, margin: best.score - (others.find(other => !isSameValue(best, other))?.score ?? 0)};
}

/** Adds up the weights of the evidence that is present. */
export function sumEvidence(evidence: [isPresent: boolean, weight: number][]): number {
  return evidence.reduce((sum, [isPresent, weight]) => sum + (isPresent ? weight : 0), 0);
}

/** 0 at the first row of page and 1 at its last, so that the margins of a photo do not count. */
export function getRelativeY(page: PageLayout, y: number): number {
  const top = page.rows[0]?.top ?? 0;
  const bottom = Math.max(page.rows.at(-1)?.bottom ?? 0, top + Math.min(page.height / 2, page.width));
  return (y - top) / (bottom - top);
}

/** A small preference, from 0 to -0.9, for the top of the first page. */
export function scoreReadingOrder(page: PageLayout, {top}: Extent): number {
  return -0.6 * getRelativeY(page, top) - (page.pageIndex > 0 ? 0.3 : 0);
}

/** The height of the page's ordinary text. */
export function getBodyTextHeight(page: PageLayout): number {
  return getMedian(page.rows.map(row => row.textHeight));
}

/** True for a page as narrow as a till's paper. */
export function isReceipt(page: PageLayout): boolean {
  return getWidth(mergeExtents(page.rows)) < MAX_RECEIPT_WIDTH * getBodyTextHeight(page);
}

export function getDocumentText(pages: readonly PageLayout[]): string {
  return pages.flatMap(page => page.rows.map(row => row.text)).join('\n');
}
