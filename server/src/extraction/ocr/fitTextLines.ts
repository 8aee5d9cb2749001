import type {Point} from '../pages/types.ts';
import {getOffsets, type Frame, type Rectangle} from './rectangle.ts';
import {getMean, getMedian, getQuantile, sumValues} from '../statistics.ts';

/** One pixel column of the core of a text line, in image coordinates. `y` is its middle. */
export interface CoreColumn extends Point {
  thickness: number;
}

/** The detector marks a shrunken core of each line. Its columns are ordered from left to right. */
export type TextCore = CoreColumn[];

/** Grows a core back to its line, as in Differentiable Binarization (Liao et al., 2020). */
const UNCLIP_RATIO = 1.6;
/** Below this ratio of length to thickness, a core's own slope is unreliable. */
const MIN_SLOPED_ASPECT_RATIO = 8;
/** The length, in thicknesses, over which the centre line is averaged. */
const SEGMENT_ASPECT_RATIO = 8;
const THICKNESS_QUANTILE = 0.8;
/** The ends of a core are rounded and ragged, so they are left out of its slope. */
const TRIMMED_END_SHARE = 0.08;
// In thicknesses.
const MAX_JOIN_GAP = 1.3;
const MAX_JOIN_OFFSET = 0.4;
const MAX_JOIN_THICKNESS_RATIO = 1.5;
/** The number of columns that give the height of a core's end. */
const END_COLUMN_COUNT = 20;
const NEIGHBOR_COUNT = 5;

function getThickness(core: TextCore): number {
  const thicknesses = core.map(column => column.thickness);
  return getQuantile(thicknesses, THICKNESS_QUANTILE);
}

function getLength(core: TextCore): number {
  return (core.at(-1)?.x ?? 0) - (core[0]?.x ?? 0) + 1;
}

function getCentroid(core: TextCore): Point {
  return {x: getMean(core.map(({x}) => x)), y: getMean(core.map(({y}) => y))};
}

function fitAngle(wholeCore: TextCore): number {
  const trimCount = Math.floor(TRIMMED_END_SHARE * wholeCore.length);
  const core = wholeCore.slice(trimCount, wholeCore.length - trimCount);
  const centroid = getCentroid(core);
  return Math.atan2(
    sumValues(core.map(({x, y}) => (x - centroid.x) * (y - centroid.y))),
    sumValues(core.map(({x}) => (x - centroid.x) ** 2)),
  );
}

function fitTextLine(core: TextCore, angle: number): Rectangle {
  const centroid = getCentroid(core);
  const length = getLength(core) / Math.cos(angle);
  const thickness = getThickness(core) * Math.cos(angle);
  const margin = (UNCLIP_RATIO * length * thickness) / (length + thickness);
  const x = ((core[0]?.x ?? 0) + (core.at(-1)?.x ?? 0)) / 2;
  const rectangle = {
    center: {x, y: centroid.y + (x - centroid.x) * Math.tan(angle)},
    width: length + margin,
    height: thickness + margin,
    angle,
  };

  const segmentCount = Math.floor(length / thickness / SEGMENT_ASPECT_RATIO);
  if (segmentCount < 2) return rectangle;
  const segmentLength = core.length / segmentCount;
  const baselineOffsets = Array.from({length: segmentCount + 1}, (_, index) => {
    const segment = core.slice(Math.max(0, (index - 0.5) * segmentLength), (index + 0.5) * segmentLength);
    return getOffsets(rectangle, getCentroid(segment)).v;
  });
  return {...rectangle, baselineOffsets};
}

/** Returns the median angle of the lines nearest to `point`. */
export function getLocalAngle(lines: Frame[], point: Point): number {
  const getDistance = ({center}: Frame): number => Math.hypot(center.x - point.x, center.y - point.y);
  const neighbors = lines.toSorted((a, b) => getDistance(a) - getDistance(b)).slice(0, NEIGHBOR_COUNT);
  return getMedian(neighbors.map(({angle}) => angle));
}

/** Joins cores that continue each other so closely that their rectangles would both contain a character. */
function joinAdjacentCores(cores: TextCore[]): TextCore[] {
  const joined: {core: TextCore; thickness: number}[] = [];
  for (const core of cores.toSorted((a, b) => (a[0]?.x ?? 0) - (b[0]?.x ?? 0))) {
    const thickness = getThickness(core);
    const start = {x: core[0]?.x ?? 0, y: getCentroid(core.slice(0, END_COLUMN_COUNT)).y};
    const previous = joined.find(candidate => {
      const gap = start.x - (candidate.core.at(-1)?.x ?? 0);
      const minThickness = Math.min(thickness, candidate.thickness);
      return (
        gap > -minThickness &&
        gap < MAX_JOIN_GAP * minThickness &&
        Math.max(thickness, candidate.thickness) < MAX_JOIN_THICKNESS_RATIO * minThickness &&
        Math.abs(start.y - getCentroid(candidate.core.slice(-END_COLUMN_COUNT)).y) <
          MAX_JOIN_OFFSET * minThickness
      );
    });
    if (previous) previous.core = [...previous.core, ...core];
    else joined.push({core, thickness});
  }
  return joined.map(({core}) => core);
}

export function fitTextLines(rawCores: TextCore[]): Rectangle[] {
  const cores = joinAdjacentCores(rawCores);
  const isLong = (core: TextCore): boolean => getLength(core) > MIN_SLOPED_ASPECT_RATIO * getThickness(core);
  const longLines = cores.filter(isLong).map(core => ({center: getCentroid(core), angle: fitAngle(core)}));
  return cores.map(core =>
    fitTextLine(core, isLong(core) ? fitAngle(core) : getLocalAngle(longLines, getCentroid(core))),
  );
}
