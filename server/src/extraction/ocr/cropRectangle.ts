import {CHANNEL_COUNT, type RasterImage} from '../pages/rasterImage.ts';
import {getPoint, type Rectangle} from './rectangle.ts';

/** Linear interpolation between evenly spaced values. `fraction` is at least 0 and below 1. */
function interpolateValues(values: number[], fraction: number): number {
  const position = fraction * (values.length - 1);
  const index = Math.floor(position);
  return (values[index] ?? 0) * (index + 1 - position) + (values[index + 1] ?? 0) * (position - index);
}

/** Samples `rectangle` from `image` into an upright image of the given size. Edge pixels extend outwards. */
export function cropRectangle(
  image: RasterImage,
  rectangle: Rectangle,
  width: number,
  height: number,
): RasterImage {
  const source = image.data;
  const data = new Uint8Array(width * height * CHANNEL_COUNT);
  const stepX = (Math.cos(rectangle.angle) * rectangle.width) / width;
  const stepY = (Math.sin(rectangle.angle) * rectangle.width) / width;
  const offsets = Array.from({length: width}, (_, column) =>
    interpolateValues(rectangle.baselineOffsets ?? [], (column + 0.5) / width),
  );
  let targetIndex = 0;
  for (let row = 0; row < height; row++) {
    const start = getPoint(
      rectangle,
      (0.5 / width - 0.5) * rectangle.width,
      ((row + 0.5) / height - 0.5) * rectangle.height,
    );
    for (let column = 0; column < width; column++) {
      const x = Math.max(0, Math.min(start.x + column * stepX - 0.5, image.width - 1.001));
      const y = Math.max(
        0,
        Math.min(start.y + column * stepY + (offsets[column] ?? 0) - 0.5, image.height - 1.001),
      );
      const weightX = x - Math.floor(x);
      const weightY = y - Math.floor(y);
      const upperIndex = (Math.floor(y) * image.width + Math.floor(x)) * CHANNEL_COUNT;
      const lowerIndex = upperIndex + image.width * CHANNEL_COUNT;
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        const upper =
          (source[upperIndex + channel] ?? 0) * (1 - weightX) +
          (source[upperIndex + CHANNEL_COUNT + channel] ?? 0) * weightX;
        const lower =
          (source[lowerIndex + channel] ?? 0) * (1 - weightX) +
          (source[lowerIndex + CHANNEL_COUNT + channel] ?? 0) * weightX;
        data[targetIndex++] = upper * (1 - weightY) + lower * weightY + 0.5;
      }
    }
  }
  return {data, width, height};
}
