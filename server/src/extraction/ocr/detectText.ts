import {
  CHANNEL_COUNT,
  createSharpPipeline,
  getPageScale,
  readRasterImage,
  type RasterImage,
} from '../pages/rasterImage.ts';
import {extractComponents, type Component, type FloatMap} from './extractComponents.ts';
import type {RunModel} from './loadModel.ts';
import {fitTextLines, type TextCore} from './fitTextLines.ts';
import {createInputPlane, createModelInput} from './modelInput.ts';
import type {Rectangle} from './rectangle.ts';

/** The detector takes images whose sides are multiples of this. */
const SIZE_MULTIPLE = 32;
/** The input planes in the order and with the normalisation that the detector was trained on. */
const INPUT_PLANES = [
  createInputPlane(2, 0.485, 0.229),
  createInputPlane(1, 0.456, 0.224),
  createInputPlane(0, 0.406, 0.225),
];
const MAX_SCALE = 2;
const MAX_STRIP_PIXELS = 850_000;
const STRIP_OVERLAP = SIZE_MULTIPLE;
const PIXEL_THRESHOLD = 0.3;
const COMPONENT_THRESHOLD = 0.5;
const MIN_PIXEL_COUNT = 6;

function getCore(component: Component, scaleX: number, scaleY: number): TextCore {
  const columns = Array.from({length: component.right - component.left}, () => ({
    top: component.bottom,
    bottom: component.top,
  }));
  for (const {y, left, right} of component.runs) {
    for (const column of columns.slice(left - component.left, right - component.left)) {
      column.top = Math.min(column.top, y);
      column.bottom = Math.max(column.bottom, y + 1);
    }
  }
  return columns.map(({top, bottom}, index) => ({
    x: (component.left + index + 0.5) / scaleX,
    y: (top + bottom) / 2 / scaleY,
    thickness: (bottom - top) / scaleY,
  }));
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
    const output = await runDetector(createModelInput(strip, INPUT_PLANES), width, strip.height);
    probabilities.set(output.subarray((top - start) * width), top * width);
  }
  return {data: probabilities, width, height};
}

/** Returns the lines of text in `image`, which the detector sees scaled to about `inputPixelCount` pixels. */
export async function detectText(
  runDetector: RunModel,
  image: RasterImage,
  inputPixelCount: number,
): Promise<Rectangle[]> {
  const scale = Math.min(MAX_SCALE, getPageScale(image, inputPixelCount));
  const scaleSide = (side: number): number =>
    Math.max(1, Math.round((side * scale) / SIZE_MULTIPLE)) * SIZE_MULTIPLE;
  const width = scaleSide(image.width);
  const height = scaleSide(image.height);
  const scaledImage = await readRasterImage(createSharpPipeline(image).resize(width, height, {fit: 'fill'}));
  const cores = extractComponents(await computeProbabilities(runDetector, scaledImage), PIXEL_THRESHOLD)
    .filter(
      ({pixelCount, valueSum}) =>
        pixelCount >= MIN_PIXEL_COUNT && valueSum / pixelCount >= COMPONENT_THRESHOLD,
    )
    .map(component => getCore(component, width / image.width, height / image.height));
  return fitTextLines(cores);
}
