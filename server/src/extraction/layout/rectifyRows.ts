import type {Point} from '../pages/types.ts';
import {interpolatePoint} from './geometry.ts';
import {fitSlopeField, followRow, type PageSize, type RowSegment, type SlopeField} from './slopeField.ts';
import type {Rectifier} from './types.ts';

/** The centre line of a text box. */
export interface Baseline {
  start: Point;
  end: Point;
  height: number;
}

/** In text heights. Each pass links boxes across wider gaps, using the slopes that the previous pass found. */
const MAX_LINK_LENGTHS = [3, 6, 12, 24, 80];
const MAX_LINK_OFFSET = 0.4;
const LINK_DEVIATION = 0.1;
/** The detector returns many slightly sloping boxes as level, so a box's own slope counts less than a link's. */
const BOX_DEVIATION = 0.12;
const MIN_BOX_LENGTH = 2;

/** Links each box to its nearest right neighbour on the same printed row. */
function linkNeighbors(baselines: Baseline[], field: SlopeField, maxLength: number): RowSegment[] {
  const nodes = baselines
    .map(({start, end, height}) => {
      const center = interpolatePoint(start, end, 0.5);
      return {start, end, height, center, rowY: followRow(field, center, field.width / 2)};
    })
    .sort((first, second) => first.center.x - second.center.x);
  return nodes.flatMap(node => {
    const neighbor = nodes.find(
      other =>
        other.start.x > node.end.x - node.height &&
        other.center.x > node.center.x + node.height &&
        Math.abs(other.rowY - node.rowY) < MAX_LINK_OFFSET * Math.min(node.height, other.height) &&
        Math.max(node.height, other.height) < 1.6 * Math.min(node.height, other.height),
    );
    if (!neighbor || neighbor.start.x - node.end.x > maxLength * node.height) return [];
    return [{start: node.center, end: neighbor.center, deviation: LINK_DEVIATION * node.height}];
  });
}

/** Widens the deviation of a segment that disagrees with `field`: a stamp, or a link between two rows. */
function discountOutlier(segment: RowSegment, field: SlopeField): RowSegment {
  const error = followRow(field, segment.start, segment.end.x) - segment.end.y;
  return {...segment, deviation: Math.hypot(segment.deviation, error / 2)};
}

/** Makes printed rows horizontal by following the local text direction to the page's vertical centre line. */
export function createRowRectifier(baselines: Baseline[], page: PageSize): Rectifier {
  const boxSegments = baselines
    .filter(({start, end, height}) => end.x - start.x >= MIN_BOX_LENGTH * height)
    .map(({start, end, height}) => ({start, end, deviation: BOX_DEVIATION * height}));
  let field = fitSlopeField(boxSegments, page);
  for (const maxLength of MAX_LINK_LENGTHS) {
    const segments = [...boxSegments, ...linkNeighbors(baselines, field, maxLength)];
    field = fitSlopeField(
      segments.map(segment => discountOutlier(segment, field)),
      page,
    );
  }
  return point => ({x: point.x, y: followRow(field, point, page.width / 2)});
}
