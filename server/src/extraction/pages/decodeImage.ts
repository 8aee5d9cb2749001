import decodeHeic from 'heic-decode';
import sharp, {type Sharp} from 'sharp';
import {MAX_IMAGE_PIXELS} from '../../domain/limits.ts';
import {DocumentError} from '../DocumentError.ts';
import type {SupportedMimeType} from './detectMimeType.ts';
import {readRasterImage, type RasterImage} from './rasterImage.ts';

/** An A4 page at about 240 dpi. The limit is an area, so that a long receipt keeps its width. */
export const MAX_PAGE_PIXELS = 5_600_000;
/** JPEG, the format of page images, allows 65,500 pixels a side. */
const MAX_PAGE_SIDE = 16_000;

async function openImage(content: Uint8Array, mimeType: SupportedMimeType): Promise<Sharp> {
  // Many cameras write JPEG files that cause decoder warnings, so only errors fail.
  const image = sharp(content, {limitInputPixels: MAX_IMAGE_PIXELS, failOn: 'error', autoOrient: true});
  if (mimeType !== 'image/heic') return image;
  // sharp enforces the pixel limit from a HEIC header, but has no HEVC decoder. libheif applies the stored rotation.
  await image.metadata();
  const {data, width, height} = await decodeHeic({buffer: content});
  return sharp(data, {raw: {width, height, channels: 4}});
}

/** Applies the EXIF orientation, paints transparent pixels white and scales down to MAX_PAGE_PIXELS. */
export async function decodeImage(content: Uint8Array, mimeType: SupportedMimeType): Promise<RasterImage> {
  try {
    const image = await openImage(content, mimeType);
    const {width, height} = await image.metadata();
    const scale = Math.min(1, Math.sqrt(MAX_PAGE_PIXELS / (width * height)));
    const side = Math.min(MAX_PAGE_SIDE, Math.round(Math.max(width, height) * scale));
    return await readRasterImage(
      image.resize(side, side, {fit: 'inside'}).flatten({background: 'white'}).toColourspace('srgb'),
    );
  } catch (error) {
    throw new DocumentError('unreadable_file', `cannot decode content as ${mimeType}`, {cause: error});
  }
}
