import type {PageText, Point, TextBox} from '../pages/types.ts';
import {getDistance, getMedian, interpolatePoint, mergeExtents} from './geometry.ts';
import {createColumnRectifier} from './rectifyColumns.ts';
import {createRowRectifier, type Baseline} from './rectifyRows.ts';
import type {Rectifier} from './types.ts';

const MIN_ASPECT_RATIO = 2.5;
/** In radians. Text at a larger angle to the page is a watermark, a stamp or a margin note. */
const MAX_ANGLE_DEVIATION = 0.25;
const INVERSION_STEP_COUNT = 12;

function getBaseline({corners: [topLeft, topRight, bottomRight, bottomLeft]}: TextBox): Baseline {
  return {
    start: interpolatePoint(topLeft, bottomLeft, 0.5),
    end: interpolatePoint(topRight, bottomRight, 0.5),
    height: Math.max(1, getDistance(topLeft, bottomLeft)),
  };
}

const getAngle = ({start, end}: Baseline): number => Math.atan2(end.y - start.y, end.x - start.x);
const isLong = ({start, end, height}: Baseline): boolean =>
  getDistance(start, end) >= MIN_ASPECT_RATIO * height;
const getPageAngle = (baselines: Baseline[]): number => getMedian(baselines.filter(isLong).map(getAngle));

function mapBaselines(baselines: Baseline[], rectify: Rectifier): Baseline[] {
  return baselines.map(({start, end, height}) => ({start: rectify(start), end: rectify(end), height}));
}

const translate = ({x, y}: Point, xOffset: number, yOffset: number): Point => ({
  x: x + xOffset,
  y: y + yOffset,
});

function createRotation(center: Point, angle: number): Rectifier {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return ({x, y}) => ({
    x: center.x + (x - center.x) * cosine + (y - center.y) * sine,
    y: center.y - (x - center.x) * sine + (y - center.y) * cosine,
  });
}

/** The boxes that run in the page's text direction. The angle of a short OCR box is noise, so it stays. */
export function selectAlignedBoxes(page: PageText): TextBox[] {
  const pageAngle = getPageAngle(page.boxes.map(getBaseline));
  return page.boxes.filter(box => {
    const baseline = getBaseline(box);
    const isAligned = Math.abs(getAngle(baseline) - pageAngle) <= MAX_ANGLE_DEVIATION;
    return isAligned || (page.source === 'ocr' && !isLong(baseline));
  });
}

/** Removes the rotation of a photographed page, then the bending of its rows and the slant of its columns. */
export function createRectifier(page: PageText): Rectifier {
  if (page.source === 'textLayer') return point => point;
  const pageBaselines = selectAlignedBoxes(page).map(getBaseline);
  if (pageBaselines.length === 0) return point => point;
  const rotate = createRotation({x: page.width / 2, y: page.height / 2}, getPageAngle(pageBaselines));
  // The models cover the text and not the image, most of which can be background.
  const points = mapBaselines(pageBaselines, rotate).flatMap(({start, end}) => [start, end]);
  const {left, top, right, bottom} = mergeExtents(
    points.map(({x, y}) => ({left: x, right: x, top: y, bottom: y})),
  );
  const size = {
    width: Math.max(right - left, page.width / 3),
    height: Math.max(bottom - top, page.width / 3),
  };
  const moveToOrigin: Rectifier = point => translate(rotate(point), -left, -top);
  const baselines = mapBaselines(pageBaselines, moveToOrigin);
  const rectifyRows = createRowRectifier(baselines, size);
  const rectifyColumns = createColumnRectifier(mapBaselines(baselines, rectifyRows), {
    x: size.width / 2,
    y: size.height / 2,
  });
  return point => translate(rectifyColumns(rectifyRows(moveToOrigin(point))), left, top);
}

/** The point of the page image that `rectify` maps to `target`, by fixed-point iteration. */
export function invertRectifier(rectify: Rectifier, target: Point): Point {
  let point = target;
  for (let step = 0; step < INVERSION_STEP_COUNT; step++) {
    const mapped = rectify(point);
    point = {x: point.x + target.x - mapped.x, y: point.y + target.y - mapped.y};
  }
  return point;
}
