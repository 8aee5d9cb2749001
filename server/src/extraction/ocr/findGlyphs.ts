import {createSharpPipeline, type RasterImage} from '../pages/rasterImage.ts';
import {extractComponents, type FloatMap} from './extractComponents.ts';
import type {Rectangle} from './rectangle.ts';
import {getMedian} from '../statistics.ts';

/** The page is scaled so that a line of text is this many pixels high. */
const WORKING_LINE_HEIGHT = 20;
const MAX_WORKING_PIXELS = 3_000_000;
/** Wider than a stroke: anything that stays dark for two blocks counts as background. */
const BLOCK_WIDTH = 8;
/** The share of the contrast of the page's text at which a pixel counts as ink. */
const INK_THRESHOLD = 0.4;
const MIN_CONTRAST = 0.08;
// Sizes in multiples of the line height.
const MIN_GLYPH_HEIGHT = 0.36;
const MAX_GLYPH_HEIGHT = 0.95;
const MAX_GLYPH_WIDTH = 3;

/**
 * Returns how much darker (0 to 1) each pixel of a one-channel image is than the paper to its left and right.
 * This horizontal morphological closing leaves out shadows, shaded rows and horizontal rules.
 */
function computeContrast(data: Uint8Array, width: number, height: number): FloatMap {
  const contrast = new Float32Array(width * height);
  const blockMaxima = new Uint8Array(Math.ceil(width / BLOCK_WIDTH));
  for (let rowStart = 0; rowStart < data.length; rowStart += width) {
    for (let block = 0; block < blockMaxima.length; block++) {
      const end = rowStart + Math.min(width, (block + 1) * BLOCK_WIDTH);
      let maximum = 1;
      for (let index = rowStart + block * BLOCK_WIDTH; index < end; index++)
        maximum = Math.max(maximum, data[index] ?? 0);
      blockMaxima[block] = maximum;
    }
    for (let block = 0; block < blockMaxima.length; block++) {
      const end = rowStart + Math.min(width, (block + 1) * BLOCK_WIDTH);
      const neighbors = Math.min(
        blockMaxima[Math.max(0, block - 1)] ?? 0,
        blockMaxima[Math.min(blockMaxima.length - 1, block + 1)] ?? 0,
      );
      const background = Math.max(blockMaxima[block] ?? 1, neighbors);
      for (let index = rowStart + block * BLOCK_WIDTH; index < end; index++)
        contrast[index] = 1 - (data[index] ?? 0) / background;
    }
  }
  return {data: contrast, width, height};
}

function measureTextContrast({data, width}: FloatMap, lines: Rectangle[], scale: number): number {
  const peaks = lines.map(({center}) => {
    const index = Math.round(center.y * scale) * width + Math.round(center.x * scale);
    return Math.max(
      0,
      ...data.subarray(Math.max(0, index - WORKING_LINE_HEIGHT), index + WORKING_LINE_HEIGHT),
    );
  });
  return getMedian(peaks);
}

/** Returns the upright bounds of each patch of ink that has the size of a character of `lines`. */
export async function findGlyphs(
  image: RasterImage,
  lines: Rectangle[],
  lineHeight: number,
): Promise<Rectangle[]> {
  const scale = Math.min(
    WORKING_LINE_HEIGHT / lineHeight,
    Math.sqrt(MAX_WORKING_PIXELS / (image.width * image.height)),
  );
  const width = Math.max(1, Math.round(image.width * scale));
  const height = Math.max(1, Math.round(image.height * scale));
  const pipeline = createSharpPipeline(image).resize(width, height, {fit: 'fill'}).extractChannel('green');
  const contrast = computeContrast(await pipeline.raw().toBuffer(), width, height);
  const threshold = Math.max(MIN_CONTRAST, INK_THRESHOLD * measureTextContrast(contrast, lines, scale));
  return extractComponents(contrast, threshold)
    .filter(({pixelCount}) => pixelCount >= MIN_GLYPH_HEIGHT * lineHeight * scale)
    .map(({left, right, top, bottom}) => ({
      center: {x: (left + right) / 2 / scale, y: (top + bottom) / 2 / scale},
      width: (right - left) / scale,
      height: (bottom - top) / scale,
      angle: 0,
    }))
    .filter(
      ({width, height}) =>
        height > MIN_GLYPH_HEIGHT * lineHeight &&
        height < MAX_GLYPH_HEIGHT * lineHeight &&
        width < MAX_GLYPH_WIDTH * lineHeight,
    );
}
