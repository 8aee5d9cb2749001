import type {Point} from '../pages/types.ts';
import {getMedian} from './geometry.ts';
import type {Baseline} from './rectifyRows.ts';

/** dx/dy of a printed vertical line: `shear` at the page's centre, `shear + convergence` at its right edge. */
interface Slant {
  shear: number;
  convergence: number;
}

const SLANT_STEP = 0.008;
const SLANT_STEP_COUNT = 12;
/** In text heights. */
const BIN_WIDTH = 0.5;
/** Makes the smaller of two equally sharp slants win. */
const SLANT_PENALTY = 0.5;

function removeSlant({x, y}: Point, center: Point, {shear, convergence}: Slant): number {
  return (
    center.x +
    (x - center.x - shear * (y - center.y)) /
      (1 + (convergence * (y - center.y)) / Math.max(center.x, center.y / 3))
  );
}

/** The sum of squares of the histogram of x values: highest when the edges of boxes line up in columns. */
function measureSharpness(edges: Point[], center: Point, slant: Slant, binWidth: number): number {
  const bins = new Float32Array(Math.ceil((2 * center.x) / binWidth) + 3);
  for (const edge of edges) {
    const position = Math.min(2 * center.x, Math.max(0, removeSlant(edge, center, slant))) / binWidth;
    const [index, fraction] = [Math.floor(position), position % 1];
    bins[index] = (bins[index] ?? 0) + (1 - fraction) ** 2 / 2;
    bins[index + 1] = (bins[index + 1] ?? 0) + 0.5 + fraction * (1 - fraction);
    bins[index + 2] = (bins[index + 2] ?? 0) + fraction ** 2 / 2;
  }
  return bins.reduce((sum, count) => sum + count ** 2, 0);
}

/** Makes printed columns vertical on a page that was photographed in perspective. */
export function createColumnRectifier(baselines: Baseline[], center: Point): (point: Point) => Point {
  const binWidth = BIN_WIDTH * Math.max(4, getMedian(baselines.map(baseline => baseline.height)));
  const edgeSets = [baselines.map(baseline => baseline.start), baselines.map(baseline => baseline.end)];
  const steps = Array.from(
    {length: 2 * SLANT_STEP_COUNT + 1},
    (_, index) => (index - SLANT_STEP_COUNT) * SLANT_STEP,
  );
  let best = {slant: {shear: 0, convergence: 0}, score: 0};
  for (const slant of steps.flatMap(shear => steps.map(convergence => ({shear, convergence})))) {
    const sharpness = edgeSets.reduce(
      (sum, edges) => sum + measureSharpness(edges, center, slant, binWidth),
      0,
    );
    const score = sharpness * (1 - SLANT_PENALTY * Math.hypot(slant.shear, slant.convergence));
    if (score > best.score) best = {slant, score};
  }
  return point => ({x: removeSlant(point, center, best.slant), y: point.y});
}
