import {createCanvas} from '@napi-rs/canvas';
import type {PageViewport, PDFPageProxy} from 'pdfjs-dist/legacy/build/pdf.mjs';
import sharp from 'sharp';
import {readGlyphs, transformGlyph, type PdfGlyph} from './pdfGlyphs.ts';
import {getPageScale, readRasterImage, type RasterImage} from './rasterImage.ts';
import {buildTextBoxes, findUprightRotation, isUsableTextLayer} from './textLayer.ts';
import type {TextBox} from './types.ts';

export interface TextLayer {
  boxes: TextBox[];
  /** The upright view of the page, in whose pixels `boxes` are given. */
  viewport: PageViewport;
}

export function getViewport(page: PDFPageProxy, pixelCount: number, rotationDegrees = 0): PageViewport {
  return page.getViewport({
    scale: getPageScale(page.getViewport({scale: 1}), pixelCount),
    rotation: page.rotate + rotationDegrees,
  });
}

function mapToViewport(glyphs: PdfGlyph[], {transform, width, height}: PageViewport): PdfGlyph[] {
  return glyphs
    .map(glyph => transformGlyph(glyph, transform))
    .filter(({start: {x, y}}) => x > -1 && y > -1 && x < width + 1 && y < height + 1);
}

/** Returns null when the page has no usable text layer. */
export async function readTextLayer(page: PDFPageProxy, pixelCount: number): Promise<TextLayer | null> {
  const glyphs = await readGlyphs(page);
  if (!isUsableTextLayer(glyphs)) return null;
  const viewport = getViewport(
    page,
    pixelCount,
    findUprightRotation(mapToViewport(glyphs, getViewport(page, pixelCount))),
  );
  return {boxes: buildTextBoxes(mapToViewport(glyphs, viewport)), viewport};
}

export async function renderPage(page: PDFPageProxy, viewport: PageViewport): Promise<RasterImage> {
  const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
  await page.render({canvas, viewport}).promise;
  page.cleanup();
  // canvas.data() would point into memory that is freed with the canvas, while sharp still reads it.
  const {data, width, height} = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
  return readRasterImage(sharp(data, {raw: {width, height, channels: 4}}).removeAlpha());
}
