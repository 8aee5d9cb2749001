import type {PageText, Point} from '../pages/types.ts';
import {interpolatePoint} from './geometry.ts';
import {solveLeastSquares, type LinearConstraint} from './leastSquares.ts';

export type PageSize = Pick<PageText, 'width' | 'height'>;

/** dy/dx of the printed rows at the nodes of a grid over the page, row by row. */
export interface SlopeField extends PageSize {
  slopes: Float64Array;
}

/** Two points that lie on one printed row. */
export interface RowSegment {
  start: Point;
  end: Point;
  /** The standard deviation of end.y − start.y, in pixels. */
  deviation: number;
}

const GRID_SIZE = 9;
const INTEGRATION_STEP_COUNT = 8;
/** Finite differences of the slope, as kernels of grid rows, with their standard deviations on photographed paper. */
const SMOOTHNESS_PRIORS = [
  {kernel: [[1]], deviation: 0.3},
  {kernel: [[1, -1]], deviation: 0.2},
  {kernel: [[1], [-1]], deviation: 0.2},
  {kernel: [[1, -2, 1]], deviation: 0.08},
  {kernel: [[1], [-2], [1]], deviation: 0.02},
  {
    kernel: [
      [1, -1],
      [-1, 1],
    ],
    deviation: 0.04,
  },
];

const SMOOTHNESS_CONSTRAINTS: LinearConstraint[] = SMOOTHNESS_PRIORS.flatMap(({kernel, deviation}) =>
  Array.from({length: GRID_SIZE ** 2}, (_, index) => index)
    .filter(
      index =>
        (index % GRID_SIZE) + (kernel[0]?.length ?? 0) <= GRID_SIZE &&
        index + (kernel.length - 1) * GRID_SIZE < GRID_SIZE ** 2,
    )
    .map(index => ({
      terms: kernel.flatMap((row, y) =>
        row.map((coefficient, x): [number, number] => [index + y * GRID_SIZE + x, coefficient]),
      ),
      value: 0,
      weight: deviation ** -2,
    })),
);

/** The four grid nodes around `point`, with their bilinear weights. */
function getNodeWeights({x, y}: Point, page: PageSize): LinearConstraint['terms'] {
  const gridX = Math.min(0.9999, Math.max(0, x / page.width)) * (GRID_SIZE - 1);
  const gridY = Math.min(0.9999, Math.max(0, y / page.height)) * (GRID_SIZE - 1);
  const index = Math.floor(gridY) * GRID_SIZE + Math.floor(gridX);
  const [xFraction, yFraction] = [gridX % 1, gridY % 1];
  return [
    [index, (1 - xFraction) * (1 - yFraction)],
    [index + 1, xFraction * (1 - yFraction)],
    [index + GRID_SIZE, (1 - xFraction) * yFraction],
    [index + GRID_SIZE + 1, xFraction * yFraction],
  ];
}

/** The integral of the slope along the segment equals its rise. */
function createSegmentConstraint({start, end, deviation}: RowSegment, page: PageSize): LinearConstraint {
  const stepCount = Math.ceil((2 * GRID_SIZE * (end.x - start.x)) / page.width);
  const coefficients = new Map<number, number>();
  for (let step = 0; step < stepCount; step++) {
    for (const [index, weight] of getNodeWeights(
      interpolatePoint(start, end, (step + 0.5) / stepCount),
      page,
    )) {
      coefficients.set(index, (coefficients.get(index) ?? 0) + (weight * (end.x - start.x)) / stepCount);
    }
  }
  return {terms: [...coefficients], value: end.y - start.y, weight: deviation ** -2};
}

/** The smoothest field in which the rows run along `segments`. */
export function fitSlopeField(segments: RowSegment[], page: PageSize): SlopeField {
  const constraints = [
    ...SMOOTHNESS_CONSTRAINTS,
    ...segments.map(segment => createSegmentConstraint(segment, page)),
  ];
  return {width: page.width, height: page.height, slopes: solveLeastSquares(constraints, GRID_SIZE ** 2)};
}

/** The y at which the printed row through `point` crosses x = targetX. */
export function followRow(field: SlopeField, point: Point, targetX: number): number {
  const step = (targetX - point.x) / INTEGRATION_STEP_COUNT;
  let y = point.y;
  for (let index = 0; index < INTEGRATION_STEP_COUNT; index++) {
    for (const [node, weight] of getNodeWeights({x: point.x + (index + 0.5) * step, y}, field)) {
      y += step * weight * (field.slopes[node] ?? 0);
    }
  }
  return y;
}
