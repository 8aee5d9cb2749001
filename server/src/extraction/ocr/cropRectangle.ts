import {CHANNEL_COUNT, type RasterImage} from '../pages/rasterImage.ts';
import {getPoint, type Rectangle} from './rectangle.ts';

/** Coordinates are fixed-point integers, which interpolate several times faster than floats. */
const FRACTION_BITS = 8;
const FIXED_POINT_SCALE = 1 << FRACTION_BITS;

/** Linear interpolation between evenly spaced values. `fraction` is at least 0 and below 1. */
function interpolateValues(values: number[], fraction: number): number {
  const position = fraction * (values.length - 1);
  const index = Math.floor(position);
  return (values[index] ?? 0) * (index + 1 - position) + (values[index + 1] ?? 0) * (position - index);
}

function convertToFixedPoint(coordinate: number, size: number): number {
  return Math.max(
    0,
    Math.min(((coordinate - 0.5) * FIXED_POINT_SCALE) | 0, (size - 1) * FIXED_POINT_SCALE - 1),
  );
}

/** Writes the bilinear sample at the fixed-point position (x, y) to `target`. */
function samplePixel(
  {data, width}: RasterImage,
  x: number,
  y: number,
  target: Uint8Array,
  targetIndex: number,
): void {
  const weightX = x & (FIXED_POINT_SCALE - 1);
  const weightY = y & (FIXED_POINT_SCALE - 1);
  const firstIndex = ((y >> FRACTION_BITS) * width + (x >> FRACTION_BITS)) * CHANNEL_COUNT;
  for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
    const upperIndex = firstIndex + channel;
    const lowerIndex = upperIndex + width * CHANNEL_COUNT;
    const upper =
      (data[upperIndex] ?? 0) * (FIXED_POINT_SCALE - weightX) +
      (data[upperIndex + CHANNEL_COUNT] ?? 0) * weightX;
    const lower =
      (data[lowerIndex] ?? 0) * (FIXED_POINT_SCALE - weightX) +
      (data[lowerIndex + CHANNEL_COUNT] ?? 0) * weightX;
    target[targetIndex + channel] =
      (upper * (FIXED_POINT_SCALE - weightY) +
        lower * weightY +
        (FIXED_POINT_SCALE * FIXED_POINT_SCALE) / 2) >>
      (2 * FRACTION_BITS);
  }
}

/** Samples `rectangle` from `image` into an upright image of the given size. Edge pixels extend outwards. */
export function cropRectangle(
  image: RasterImage,
  rectangle: Rectangle,
  width: number,
  height: number,
): RasterImage {
  const data = new Uint8Array(width * height * CHANNEL_COUNT);
  const stepX = (-Math.sin(rectangle.angle) * rectangle.height) / height;
  const stepY = (Math.cos(rectangle.angle) * rectangle.height) / height;
  for (let column = 0; column < width; column++) {
    const fraction = (column + 0.5) / width;
    const top = getPoint(
      rectangle,
      (fraction - 0.5) * rectangle.width,
      (0.5 / height - 0.5) * rectangle.height,
    );
    const topY = top.y + interpolateValues(rectangle.baselineOffsets ?? [], fraction);
    for (let row = 0; row < height; row++) {
      const x = convertToFixedPoint(top.x + row * stepX, image.width);
      const y = convertToFixedPoint(topY + row * stepY, image.height);
      samplePixel(image, x, y, data, (row * width + column) * CHANNEL_COUNT);
    }
  }
  return {data, width, height};
}
