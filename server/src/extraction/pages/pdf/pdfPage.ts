import {CHANNEL_COUNT, getPageScale, type RasterImage} from '../rasterImage.ts';
import type {Point, TextBox} from '../types.ts';
import type {PdfPage} from './openPdf.ts';
import {readGlyphs, type PdfGlyph} from './pdfGlyphs.ts';
import {readPoint} from './pdfium.ts';
import {buildTextBoxes, findUprightRotation, isUsableTextLayer} from './textLayer.ts';

/** The size in pixels at which a page is drawn. */
export interface Viewport {
  width: number;
  height: number;
}

export interface TextLayer {
  boxes: TextBox[];
  /** `boxes` are given in its pixels. */
  viewport: Viewport;
}

const FPDF_BITMAP_BGR = 2;
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const NO_ROTATION = 0;
const WHITE = 0xff;

export function getViewport({pdfium, handle}: PdfPage, pixelCount: number): Viewport {
  const size = {width: pdfium.FPDF_GetPageWidthF(handle), height: pdfium.FPDF_GetPageHeightF(handle)};
  const scale = getPageScale(size, pixelCount);
  return {width: Math.ceil(size.width * scale), height: Math.ceil(size.height * scale)};
}

/** Leaves out the glyphs that lie outside the page. */
function mapToViewport(glyphs: PdfGlyph[], {pdfium, handle}: PdfPage, {width, height}: Viewport): PdfGlyph[] {
  // FPDF_PageToDevice rounds to whole pixels, so the mapping is derived from its inverse.
  const mapToPage = (x: number, y: number): Point =>
    readPoint(pdfium, (pageX, pageY) =>
      pdfium.FPDF_DeviceToPage(handle, 0, 0, width, height, NO_ROTATION, x, y, pageX, pageY),
    );
  const [origin, topRight, bottomLeft] = [mapToPage(0, 0), mapToPage(width, 0), mapToPage(0, height)];
  const getDistance = ({x, y}: Point): number => Math.hypot(x - origin.x, y - origin.y);
  const getFraction = ({x, y}: Point, corner: Point): number =>
    ((x - origin.x) * (corner.x - origin.x) + (y - origin.y) * (corner.y - origin.y)) /
    getDistance(corner) ** 2;
  const mapPoint = (point: Point): Point => ({
    x: width * getFraction(point, topRight),
    y: height * getFraction(point, bottomLeft),
  });
  const scale = width / getDistance(topRight);
  return glyphs
    .map(({text, start, end, fontSize}) => ({
      text,
      start: mapPoint(start),
      end: mapPoint(end),
      fontSize: fontSize * scale,
    }))
    .filter(({start: {x, y}}) => x > -1 && y > -1 && x < width + 1 && y < height + 1);
}

function rotatePage({pdfium, handle}: PdfPage, degrees: number): void {
  pdfium.FPDFPage_SetRotation(handle, (pdfium.FPDFPage_GetRotation(handle) + degrees / 90) % 4);
}

/** Turns `page` upright, also for renderPage, and reads its text. Returns null when it has no usable text layer. */
export function readUprightTextLayer(page: PdfPage, pixelCount: number): TextLayer | null {
  const readPixelGlyphs = (): PdfGlyph[] =>
    mapToViewport(readGlyphs(page), page, getViewport(page, pixelCount));
  let glyphs = readPixelGlyphs();
  if (!isUsableTextLayer(glyphs)) return null;
  const rotationDegrees = findUprightRotation(glyphs);
  if (rotationDegrees !== 0) {
    rotatePage(page, rotationDegrees);
    // PDFium orders a line's glyphs by their position on the rotated page.
    glyphs = readPixelGlyphs();
  }
  return {boxes: buildTextBoxes(glyphs), viewport: getViewport(page, pixelCount)};
}

export function renderPage({pdfium, handle}: PdfPage, {width, height}: Viewport): RasterImage {
  const byteCount = width * height * CHANNEL_COUNT;
  const pointer = pdfium.runtime.wasmExports.malloc(byteCount);
  pdfium.runtime.HEAPU8.fill(WHITE, pointer, pointer + byteCount);
  const bitmap = pdfium.FPDFBitmap_CreateEx(width, height, FPDF_BITMAP_BGR, pointer, width * CHANNEL_COUNT);
  pdfium.FPDF_RenderPageBitmap(bitmap, handle, 0, 0, width, height, NO_ROTATION, FPDF_REVERSE_BYTE_ORDER);
  const data = pdfium.runtime.HEAPU8.slice(pointer, pointer + byteCount);
  pdfium.runtime.wasmExports.free(pointer);
  return {data, width, height};
}
