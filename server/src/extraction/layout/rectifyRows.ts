import type {PageText, Point} from '../pages/types.ts';
import {interpolatePoint} from './geometry.ts';

/** The centre line of a text box. */
export interface Baseline {
  start: Point;
  end: Point;
  height: number;
}

/** Two points that lie on one printed row. */
interface SlopeSample {
  start: Point;
  end: Point;
  weight: number;
}

type PageSize = Pick<PageText, 'width' | 'height'>;
type SlopeField = (point: Point) => number;

const GRID_SIZE = 16;
const INTEGRATION_STEP_COUNT = 8;
/** Standard deviations of the smoothing kernel, as fractions of the page's width and height. */
const KERNEL_WIDTH = 0.15;
const KERNEL_HEIGHT = 0.06;
/** In text heights. Each pass links boxes across wider gaps, using the slopes that the previous pass found. */
const MAX_LINK_LENGTHS = [10, 25, 60];
const MAX_LINK_OFFSET = 0.4;
/** The detector returns many slightly sloping boxes as level, so a box's own slope counts less than a link. */
const BOX_SLOPE_WEIGHT = 0.5;

const getMidpoint = ({start, end}: Baseline | SlopeSample): Point => interpolatePoint(start, end, 0.5);

function createSample(start: Point, end: Point, height: number, weight: number): SlopeSample {
  return {start, end, weight: weight * Math.min((end.x - start.x) / height, 20) ** 2};
}

function averageSlopes(samples: SlopeSample[], {x, y}: Point, page: PageSize): number {
  let weightSum = 1e-3;
  let slopeSum = 0;
  for (const {start, end, weight} of samples) {
    const xDistance = ((start.x + end.x) / 2 - x) / (KERNEL_WIDTH * page.width);
    const yDistance = ((start.y + end.y) / 2 - y) / (KERNEL_HEIGHT * page.height);
    const falloff = 1 + xDistance * xDistance + yDistance * yDistance;
    const localWeight = weight / (falloff * falloff * falloff);
    weightSum += localWeight;
    slopeSum += (localWeight * (end.y - start.y)) / (end.x - start.x);
  }
  return slopeSum / weightSum;
}

/** Evaluates the smoothed slope on a grid and interpolates bilinearly between its nodes. */
function createSlopeField(samples: SlopeSample[], page: PageSize): SlopeField {
  const usableSamples = samples.filter(({start, end}) => end.x - start.x > 1);
  const nodeFractions = Array.from({length: GRID_SIZE + 1}, (_, index) => index / GRID_SIZE);
  const grid = nodeFractions.map(y =>
    nodeFractions.map(x => averageSlopes(usableSamples, {x: x * page.width, y: y * page.height}, page)),
  );
  const toGridPosition = (fraction: number): number => Math.min(0.9999, Math.max(0, fraction)) * GRID_SIZE;
  const interpolate = (position: number, getValue: (index: number) => number): number =>
    getValue(Math.floor(position)) * (1 - (position % 1)) +
    getValue(Math.floor(position) + 1) * (position % 1);
  return ({x, y}) =>
    interpolate(toGridPosition(y / page.height), rowIndex =>
      interpolate(toGridPosition(x / page.width), columnIndex => grid[rowIndex]?.[columnIndex] ?? 0),
    );
}

/** The y at which the printed row through `point` crosses x = targetX. */
function followRow(getSlope: SlopeField, point: Point, targetX: number): number {
  const step = (targetX - point.x) / INTEGRATION_STEP_COUNT;
  let y = point.y;
  for (let index = 0; index < INTEGRATION_STEP_COUNT; index++) {
    y += step * getSlope({x: point.x + (index + 0.5) * step, y});
  }
  return y;
}

/** Links each box to its nearest right neighbour on the same printed row. */
function linkNeighbors(
  baselines: Baseline[],
  getSlope: SlopeField,
  maxLength: number,
  page: PageSize,
): SlopeSample[] {
  const nodes = baselines
    .map(baseline => ({...baseline, center: getMidpoint(baseline)}))
    .map(node => ({...node, rowY: followRow(getSlope, node.center, page.width / 2)}))
    .sort((first, second) => first.center.x - second.center.x);
  return nodes.flatMap(node => {
    const neighbor = nodes.find(
      other =>
        other.start.x > node.end.x &&
        Math.abs(other.rowY - node.rowY) < MAX_LINK_OFFSET * Math.min(node.height, other.height) &&
        Math.max(node.height, other.height) < 1.5 * Math.min(node.height, other.height),
    );
    if (!neighbor || neighbor.start.x - node.end.x > maxLength * node.height) return [];
    return [createSample(node.center, neighbor.center, node.height, 1)];
  });
}

/** Makes printed rows horizontal by following the local text direction to the page's vertical centre line. */
export function createRowRectifier(baselines: Baseline[], page: PageSize): (point: Point) => Point {
  const boxSamples = baselines.map(({start, end, height}) =>
    createSample(start, end, height, BOX_SLOPE_WEIGHT),
  );
  const getSlope = MAX_LINK_LENGTHS.reduce(
    (field, maxLength) =>
      createSlopeField([...boxSamples, ...linkNeighbors(baselines, field, maxLength, page)], page),
    createSlopeField(boxSamples, page),
  );
  return point => ({x: point.x, y: followRow(getSlope, point, page.width / 2)});
}
