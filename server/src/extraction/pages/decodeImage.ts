import decodeHeic from 'heic-decode';
import sharp, {type Sharp} from 'sharp';
import {MAX_IMAGE_PIXELS} from '../../domain/limits.ts';
import {DocumentError} from '../DocumentError.ts';
import type {SupportedMimeType} from './detectMimeType.ts';
import {getPageScale, MAX_PAGE_PIXELS, readRasterImage, type RasterImage} from './rasterImage.ts';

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
    const side = Math.round(
      Math.max(width, height) * Math.min(1, getPageScale({width, height}, MAX_PAGE_PIXELS)),
    );
    return await readRasterImage(
      image.resize(side, side, {fit: 'inside'}).flatten({background: 'white'}).toColourspace('srgb'),
    );
  } catch (error) {
    throw new DocumentError('unreadable_file', `cannot decode content as ${mimeType}`, {cause: error});
  }
}
