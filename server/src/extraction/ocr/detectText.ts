import {CHANNEL_COUNT, createSharpPipeline, readRasterImage, type RasterImage} from '../pages/rasterImage.ts';
import type {Point} from '../pages/types.ts';
import {findComponents} from './findComponents.ts';
import type {RunModel} from './loadModel.ts';
import {computeConvexHull, fitMinAreaRectangle, fitRectangle, type RotatedRectangle} from './rectangle.ts';
import {getQuantile} from './statistics.ts';

const SIZE_MULTIPLE = 32;
const CHANNEL_STATISTICS = [
  {channel: 2, mean: 0.485, deviation: 0.229},
  {channel: 1, mean: 0.456, deviation: 0.224},
  {channel: 0, mean: 0.406, deviation: 0.225},
];
const PIXEL_THRESHOLD = 0.3;
const COMPONENT_THRESHOLD = 0.5;
const MIN_PIXEL_COUNT = 6;
const UNCLIP_RATIO = 1.6;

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

function getOutline(pixels: Point[], scaleX: number, scaleY: number): Point[] {
  const rows = new Map<number, {left: number; right: number}>();
  for (const {x, y} of pixels) {
    const row = rows.get(y) ?? {left: x, right: x + 1};
    row.left = Math.min(row.left, x);
    row.right = Math.max(row.right, x + 1);
    rows.set(y, row);
  }
  return computeConvexHull(
    [...rows].flatMap(([y, {left, right}]) =>
      [left, right].flatMap(x => [y, y + 1].map(edge => ({x: x * scaleX, y: edge * scaleY}))),
    ),
  );
}

function unclipRectangle(core: RotatedRectangle): RotatedRectangle {
  const offset = (core.width * core.height * UNCLIP_RATIO) / (2 * (core.width + core.height));
  return {...core, width: core.width + 2 * offset, height: core.height + 2 * offset};
}

export async function detectText(
  runDetector: RunModel,
  image: RasterImage,
  scale: number,
): Promise<RotatedRectangle[]> {
  const scaleSide = (side: number): number =>
    Math.max(1, Math.round((side * scale) / SIZE_MULTIPLE)) * SIZE_MULTIPLE;
  const width = scaleSide(image.width);
  const height = scaleSide(image.height);
  const input = createInput(
    await readRasterImage(createSharpPipeline(image).resize(width, height, {fit: 'fill'})),
  );
  const data = await runDetector(input, width, height);
  const cores = findComponents({data, width, height}, PIXEL_THRESHOLD)
    .filter(
      ({pixels, meanProbability}) =>
        pixels.length >= MIN_PIXEL_COUNT && meanProbability >= COMPONENT_THRESHOLD,
    )
    .map(({pixels}) => getOutline(pixels, image.width / width, image.height / height))
    .map(hull => ({hull, rectangle: fitMinAreaRectangle(hull)}));
  const skewAngle =
    getQuantile(
      cores
        .filter(({rectangle}) => rectangle.width > 4 * rectangle.height)
        .map(({rectangle}) => rectangle.angle),
      0.5,
    ) ?? 0;
  return cores.map(({hull, rectangle}) => {
    const isShort =
      Math.max(rectangle.width, rectangle.height) < 3 * Math.min(rectangle.width, rectangle.height);
    return unclipRectangle(isShort ? fitRectangle(hull, skewAngle) : rectangle);
  });
}
