import sharp, {type Sharp} from 'sharp';
import type {PageImage} from '../types.ts';

export const CHANNEL_COUNT = 3;
const JPEG_QUALITY = 80;

/** Interleaved 8-bit RGB pixels. */
export interface RasterImage {
  data: Uint8Array;
  width: number;
  height: number;
}

export function createSharpPipeline({data, width, height}: RasterImage): Sharp {
  return sharp(data, {raw: {width, height, channels: CHANNEL_COUNT}});
}

export async function readRasterImage(pipeline: Sharp): Promise<RasterImage> {
  const {data, info} = await pipeline.raw().toBuffer({resolveWithObject: true});
  return {data, width: info.width, height: info.height};
}

export async function encodePageImage(image: RasterImage): Promise<PageImage> {
  const content = await createSharpPipeline(image).jpeg({quality: JPEG_QUALITY}).toBuffer();
  return {content, width: image.width, height: image.height};
}
