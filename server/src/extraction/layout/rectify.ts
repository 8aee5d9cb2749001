import type {PageText, Point, TextBox} from '../pages/types.ts';
import {getMedian} from './geometry.ts';

/** Maps a point of the upright page image to rectified page pixels. */
export type Rectifier = (point: Point) => Point;

interface SlopeSample extends Point {
  slope: number;
  weight: number;
}

const MIN_ASPECT_RATIO = 2.5;
const INTEGRATION_STEP_COUNT = 8;
/** Standard deviations of the smoothing kernel, as fractions of the page width. */
const KERNEL_WIDTH = 0.3;
const KERNEL_HEIGHT = 0.12;

const getDistance = (first: Point, second: Point): number =>
  Math.hypot(second.x - first.x, second.y - first.y);

function rotatePoint({x, y}: Point, center: Point, angle: number): Point {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return {
    x: center.x + (x - center.x) * cosine + (y - center.y) * sine,
    y: center.y - (x - center.x) * sine + (y - center.y) * cosine,
  };
}

function getAspectRatio({corners: [topLeft, topRight, , bottomLeft]}: TextBox): number {
  return getDistance(topLeft, topRight) / Math.max(1, getDistance(topLeft, bottomLeft));
}

function getAngle({corners: [topLeft, topRight]}: TextBox): number {
  return Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x);
}

function interpolateSlope(samples: SlopeSample[], {x, y}: Point, pageWidth: number): number {
  let weightSum = 1e-6;
  let slopeSum = 0;
  for (const sample of samples) {
    const distanceSquared =
      ((sample.x - x) / (KERNEL_WIDTH * pageWidth)) ** 2 +
      ((sample.y - y) / (KERNEL_HEIGHT * pageWidth)) ** 2;
    const weight = sample.weight * Math.exp(-distanceSquared / 2);
    weightSum += weight;
    slopeSum += weight * sample.slope;
  }
  return slopeSum / weightSum;
}

/** Removes the page's rotation, then follows the local text direction to the page's vertical centre line. */
export function createRectifier(page: PageText): Rectifier {
  if (page.source === 'textLayer') return point => point;
  const center = {x: page.width / 2, y: page.height / 2};
  const longBoxes = page.boxes.filter(box => getAspectRatio(box) >= MIN_ASPECT_RATIO);
  const pageAngle = getMedian(longBoxes.map(getAngle));
  const samples = longBoxes
    .map(box => {
      const [topLeft, , bottomRight] = box.corners;
      const boxCenter = {x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2};
      const slope = Math.tan(getAngle(box) - pageAngle);
      return {
        ...rotatePoint(boxCenter, center, pageAngle),
        slope,
        weight: Math.min(getAspectRatio(box), 15) ** 2,
      };
    })
    .filter(sample => Math.abs(sample.slope) < 0.2);
  return point => {
    const rotated = rotatePoint(point, center, pageAngle);
    const step = (center.x - rotated.x) / INTEGRATION_STEP_COUNT;
    let y = rotated.y;
    for (let index = 0; index < INTEGRATION_STEP_COUNT; index++) {
      y += step * interpolateSlope(samples, {x: rotated.x + (index + 0.5) * step, y}, page.width);
    }
    return {x: rotated.x, y};
  };
}
