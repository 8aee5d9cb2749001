import sharp, {type Sharp} from 'sharp';
import type {PageImage} from '../types.ts';

export const CHANNEL_COUNT = 3;
/** An A4 page at about 240 dpi. The limit is an area, so that a long receipt keeps its width. */
export const MAX_PAGE_PIXELS = 5_600_000;
/** Below the limit of JPEG, the format of page images. */
const MAX_PAGE_SIDE = 16_000;
const JPEG_QUALITY = 80;

/** Interleaved 8-bit RGB pixels. */
export interface RasterImage {
  data: Uint8Array;
  width: number;
  height: number;
}

/** Returns the scale that gives a page `pixelCount` pixels, or fewer when it is extremely long. */
export function getPageScale({width, height}: {width: number; height: number}, pixelCount: number): number {
  return Math.min(Math.sqrt(pixelCount / (width * height)), MAX_PAGE_SIDE / Math.max(width, height));
}

export function createSharpPipeline({data, width, height}: RasterImage): Sharp {
  return sharp(data, {raw: {width, height, channels: CHANNEL_COUNT}});
}

export async function readRasterImage(pipeline: Sharp): Promise<RasterImage> {
  const {data, info} = await pipeline.raw().toBuffer({resolveWithObject: true});
  return {data, width: info.width, height: info.height};
}

/** Rotates clockwise. The image grows to hold its corners, and new pixels are white. */
export function rotateImage(image: RasterImage, degrees: number): Promise<RasterImage> {
  return readRasterImage(createSharpPipeline(image).rotate(degrees, {background: 'white'}));
}

export async function encodePageImage(image: RasterImage): Promise<PageImage> {
  const content = await createSharpPipeline(image).jpeg({quality: JPEG_QUALITY}).toBuffer();
  return {content, width: image.width, height: image.height};
}
