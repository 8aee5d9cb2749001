import type {Canvas} from '@napi-rs/canvas';
import sharp, {type Sharp} from 'sharp';
import {rasterizePdf} from './rasterizePdf.ts';

const SCAN_SCALE = 1.5;
const PHOTO_SCALE = 2.4;
const PHOTO_MARGIN = 40;
const CHANNEL_COUNT = 4;
const PAPER_TINT = [0.99, 0.98, 0.95];

export interface PhotoDistortion {
  /** Clockwise; 90, 180 and 270 give a sideways or upside-down page. */
  rotationDegrees: number;
  /** The share (0 to 0.2) by which the page's right edge is shorter than its left edge. */
  perspective: number;
  /** The sag of the page's middle, as a share (0 to 0.02) of its width. */
  curvature: number;
  /** 0 to 1, at the darkest corner. */
  shadowOpacity: number;
  /** At least 0.3. */
  blurSigma: number;
  backgroundColor: string;
}

const DEFAULT_DISTORTION: PhotoDistortion = {
  rotationDegrees: -0.8,
  perspective: 0.015,
  curvature: 0.002,
  shadowOpacity: 0.2,
  blurSigma: 0.5,
  backgroundColor: '#6b5a48',
};

/** Canvas.data() points into memory that is freed with the canvas, so the pixels are copied. */
function copyPixels(canvas: Canvas): Uint8Array {
  return new Uint8Array(canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height).data);
}

function createSharp(pixels: Uint8Array, {width, height}: Canvas): Sharp {
  return sharp(pixels, {raw: {width, height, channels: CHANNEL_COUNT}});
}

/** Shifts and shortens each pixel column of page, and darkens it. Pixels outside the page are transparent. */
function warpPage(page: Canvas, {perspective, curvature, shadowOpacity}: PhotoDistortion): Uint8Array {
  const {width, height} = page;
  const source = copyPixels(page);
  const target = new Uint8Array(source.length);
  const sags = Array.from({length: width}, (_, x) => Math.sin((x / width) * Math.PI) * curvature * width);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const sourceY = height / 2 + (y - height / 2 - (sags[x] ?? 0)) / (1 - (perspective * x) / width);
      if (sourceY < 0 || sourceY >= height - 1) continue;
      const sourceOffset = (Math.floor(sourceY) * width + x) * CHANNEL_COUNT;
      const targetOffset = (y * width + x) * CHANNEL_COUNT;
      const brightness = 1 - (shadowOpacity * (x / width + y / height)) / 2;
      for (let channel = 0; channel < 3; channel++) {
        const upper = source[sourceOffset + channel] ?? 0;
        const lower = source[sourceOffset + channel + width * CHANNEL_COUNT] ?? 0;
        const value = upper + (lower - upper) * (sourceY % 1);
        target[targetOffset + channel] = value * brightness * (PAPER_TINT[channel] ?? 1);
      }
      target[targetOffset + 3] = 255;
    }
  }
  return target;
}

/** Returns one flat, upright JPEG per page of pdf, at 108 dpi. */
export async function renderScans(pdf: Uint8Array): Promise<Buffer[]> {
  const pages = await rasterizePdf(pdf, SCAN_SCALE);
  return Promise.all(pages.map(page => createSharp(copyPixels(page), page).jpeg({quality: 80}).toBuffer()));
}

/** Returns one JPEG per page of pdf, as photographed on a table. The default distortion is slight. */
export async function renderPhotos(
  pdf: Uint8Array,
  overrides: Partial<PhotoDistortion> = {},
): Promise<Buffer[]> {
  const distortion = {...DEFAULT_DISTORTION, ...overrides};
  const background = distortion.backgroundColor;
  const pages = await rasterizePdf(pdf, PHOTO_SCALE);
  return Promise.all(
    pages.map(page =>
      createSharp(warpPage(page, distortion), page)
        .flatten({background})
        .rotate(distortion.rotationDegrees, {background})
        .extend({
          top: PHOTO_MARGIN,
          right: PHOTO_MARGIN,
          bottom: PHOTO_MARGIN,
          left: PHOTO_MARGIN,
          background,
        })
        .blur(distortion.blurSigma)
        .jpeg({quality: 78})
        .toBuffer(),
    ),
  );
}
