import {createSharpPipeline, readRasterImage, type RasterImage} from '../pages/rasterImage.ts';
import {findComponents, type FloatMap} from './findComponents.ts';
import {fitRectangle, type Rectangle} from './rectangle.ts';
import {getQuantile} from './statistics.ts';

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
 * Returns how much darker (0 to 1) each pixel is than the paper to its left and right. This horizontal
 * morphological closing leaves out shadows, shaded rows and horizontal rules.
 */
function computeContrast({data, width, height}: RasterImage): FloatMap {
  const contrast = new Float32Array(width * height);
  const blockMaxima = new Uint8Array(Math.ceil(width / BLOCK_WIDTH));
  for (let y = 0; y < height; y++) {
    const row = data.subarray(y * width, (y + 1) * width);
    blockMaxima.fill(1);
    for (let x = 0; x < width; x++) {
      const block = Math.floor(x / BLOCK_WIDTH);
      blockMaxima[block] = Math.max(blockMaxima[block] ?? 0, row[x] ?? 0);
    }
    blockMaxima.forEach((maximum, block) => {
      const background = Math.max(
        maximum,
        Math.min(blockMaxima[block - 1] ?? 0, blockMaxima[block + 1] ?? 0),
      );
      const end = Math.min(width, (block + 1) * BLOCK_WIDTH);
      for (let x = block * BLOCK_WIDTH; x < end; x++)
        contrast[y * width + x] = 1 - (row[x] ?? 0) / background;
    });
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
  return getQuantile(peaks, 0.5) ?? 1;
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
  const scaleSide = (side: number): number => Math.max(1, Math.round(side * scale));
  const pipeline = createSharpPipeline(image).resize(scaleSide(image.width), scaleSide(image.height), {
    fit: 'fill',
  });
  const contrast = computeContrast(await readRasterImage(pipeline.greyscale()));
  const threshold = Math.max(MIN_CONTRAST, INK_THRESHOLD * measureTextContrast(contrast, lines, scale));
  return findComponents(contrast, threshold)
    .filter(({pixels}) => pixels.length >= MIN_GLYPH_HEIGHT * lineHeight * scale)
    .map(({pixels}) => {
      const {center, width, height} = fitRectangle(pixels, 0);
      return {
        center: {x: (center.x + 0.5) / scale, y: (center.y + 0.5) / scale},
        width: (width + 1) / scale,
        height: (height + 1) / scale,
        angle: 0,
      };
    })
    .filter(
      ({width, height}) =>
        height > MIN_GLYPH_HEIGHT * lineHeight &&
        height < MAX_GLYPH_HEIGHT * lineHeight &&
        width < MAX_GLYPH_WIDTH * lineHeight,
    );
}
