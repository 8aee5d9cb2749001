import type {Point} from '../pages/types.ts';
import type {FieldLocation} from '../types.ts';
import type {Extent, PageLayout, Span, Word} from './types.ts';

export const getCenterX = (extent: Extent): number => (extent.left + extent.right) / 2;
export const getCenterY = (extent: Extent): number => (extent.top + extent.bottom) / 2;
export const getWidth = (extent: Extent): number => extent.right - extent.left;
export const getHeight = (extent: Extent): number => extent.bottom - extent.top;

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return {x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction};
}

/** The length of the shared x range; negative by the size of the gap when there is none. */
export function getHorizontalOverlap(first: Span, second: Span): number {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

export function mergeExtents(extents: readonly Extent[]): Extent {
  return {
    left: Math.min(...extents.map(extent => extent.left)),
    right: Math.max(...extents.map(extent => extent.right)),
    top: Math.min(...extents.map(extent => extent.top)),
    bottom: Math.max(...extents.map(extent => extent.bottom)),
  };
}

/** Returns 0 for an empty list. */
export function getMedian(values: readonly number[]): number {
  const sorted = values.toSorted((first, second) => first - second);
  return sorted[Math.floor(sorted.length / 2)] ?? 0;
}

/** The rectangle around `words` (at least one) on the upright page image. */
export function locateWords(page: PageLayout, words: readonly Word[]): FieldLocation {
  const corners = words.flatMap(word => word.corners);
  const toFraction = (value: number, size: number): number => Math.min(1, Math.max(0, value / size));
  const xValues = corners.map(corner => toFraction(corner.x, page.width));
  const yValues = corners.map(corner => toFraction(corner.y, page.height));
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return {
    pageNumber: page.pageIndex + 1,
    boundingBox: {x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y},
  };
}
