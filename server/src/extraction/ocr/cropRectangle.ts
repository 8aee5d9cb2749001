import {CHANNEL_COUNT, type RasterImage} from '../pages/rasterImage.ts';
import {getPoint, type RotatedRectangle} from './rectangle.ts';

/** Samples `rectangle` from `image` into an upright image of the given size. Edge pixels extend outwards. */
export function cropRectangle(
  image: RasterImage,
  rectangle: RotatedRectangle,
  width: number,
  height: number,
): RasterImage {
  const source = image.data;
  const data = new Uint8Array(width * height * CHANNEL_COUNT);
  const stepX = (Math.cos(rectangle.angle) * rectangle.width) / width;
  const stepY = (Math.sin(rectangle.angle) * rectangle.width) / width;
  let targetIndex = 0;
  for (let row = 0; row < height; row++) {
    const start = getPoint(
      rectangle,
      (0.5 / width - 0.5) * rectangle.width,
      ((row + 0.5) / height - 0.5) * rectangle.height,
    );
    for (let column = 0; column < width; column++) {
      const x = Math.max(0, Math.min(start.x + column * stepX - 0.5, image.width - 1.001));
      const y = Math.max(0, Math.min(start.y + column * stepY - 0.5, image.height - 1.001));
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
