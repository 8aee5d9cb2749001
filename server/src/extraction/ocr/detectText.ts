import {
  CHANNEL_COUNT,
  createSharpPipeline,
  getPageScale,
  readRasterImage,
  type RasterImage,
} from '../pages/rasterImage.ts';
import type {Point} from '../pages/types.ts';
import {findComponents, type FloatMap} from './findComponents.ts';
import type {RunModel} from './loadModel.ts';
import {fitTextLines, type TextCore} from './fitTextLines.ts';
import type {Rectangle} from './rectangle.ts';

/** The detector takes images whose sides are multiples of this. */
const SIZE_MULTIPLE = 32;
/** The input planes in the order and with the normalisation that the detector was trained on. */
const CHANNEL_STATISTICS = [
  {channel: 2, mean: 0.485, deviation: 0.229},
  {channel: 1, mean: 0.456, deviation: 0.224},
  {channel: 0, mean: 0.406, deviation: 0.225},
];
const MAX_SCALE = 2;
const MAX_STRIP_PIXELS = 850_000;
const STRIP_OVERLAP = SIZE_MULTIPLE;
const PIXEL_THRESHOLD = 0.3;
const COMPONENT_THRESHOLD = 0.5;
const MIN_PIXEL_COUNT = 6;

function createInput({data, width, height}: RasterImage): Float32Array {
  const pixelCount = width * height;
  const input = new Float32Array(CHANNEL_COUNT * pixelCount);
  CHANNEL_STATISTICS.forEach(({channel, mean, deviation}, plane) => {
    for (let index = 0; index < pixelCount; index++) {
      input[plane * pixelCount + index] =
        ((data[index * CHANNEL_COUNT + channel] ?? 0) / 255 - mean) / deviation;
    }
  });
  return input;
}

function getCore(pixels: Point[], scaleX: number, scaleY: number): TextCore {
  const columns = new Map<number, {top: number; bottom: number}>();
  for (const {x, y} of pixels) {
    const column = columns.get(x);
    if (column) {
      column.top = Math.min(column.top, y);
      column.bottom = Math.max(column.bottom, y + 1);
    } else {
      columns.set(x, {top: y, bottom: y + 1});
    }
  }
  return [...columns]
    .map(([x, {top, bottom}]) => ({
      x: (x + 0.5) / scaleX,
      y: (top + bottom) / 2 / scaleY,
      thickness: (bottom - top) / scaleY,
    }))
    .sort((a, b) => a.x - b.x);
}

/** The detector's memory grows with its input, so a large image goes through it in overlapping horizontal strips. */
async function computeProbabilities(
  runDetector: RunModel,
  {data, width, height}: RasterImage,
): Promise<FloatMap> {
  const probabilities = new Float32Array(width * height);
  const stripCount = Math.ceil((width * height) / MAX_STRIP_PIXELS);
  const stripHeight = Math.ceil(height / stripCount / SIZE_MULTIPLE) * SIZE_MULTIPLE;
  for (let top = 0; top < height; top += stripHeight) {
    const start = Math.max(0, top - STRIP_OVERLAP);
    const end = Math.min(height, top + stripHeight + STRIP_OVERLAP);
    const strip = {data: data.subarray(start * width * CHANNEL_COUNT), width, height: end - start};
    const output = await runDetector(createInput(strip), width, strip.height);
    probabilities.set(output.subarray((top - start) * width), top * width);
  }
  return {data: probabilities, width, height};
}

/** Returns the lines of text in `image`, which the detector sees scaled to about `pixelCount` pixels. */
export async function detectText(
  runDetector: RunModel,
  image: RasterImage,
  pixelCount: number,
): Promise<Rectangle[]> {
  const scale = Math.min(MAX_SCALE, getPageScale(image, pixelCount));
  const scaleSide = (side: number): number =>
    Math.max(1, Math.round((side * scale) / SIZE_MULTIPLE)) * SIZE_MULTIPLE;
  const width = scaleSide(image.width);
  const height = scaleSide(image.height);
  const scaledImage = await readRasterImage(createSharpPipeline(image).resize(width, height, {fit: 'fill'}));
  const cores = findComponents(await computeProbabilities(runDetector, scaledImage), PIXEL_THRESHOLD)
    .filter(({pixels, meanValue}) => pixels.length >= MIN_PIXEL_COUNT && meanValue >= COMPONENT_THRESHOLD)
    .map(({pixels}) => getCore(pixels, width / image.width, height / image.height));
  return fitTextLines(cores);
}
