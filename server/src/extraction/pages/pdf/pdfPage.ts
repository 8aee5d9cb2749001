import {CHANNEL_COUNT, getPageScale, type RasterImage} from '../rasterImage.ts';
import type {Point, TextBox} from '../types.ts';
import type {PdfPage} from './openPdf.ts';
import {readGlyphs, type PdfGlyph} from './pdfGlyphs.ts';
import {readPoint} from './pdfium.ts';
import {buildTextBoxes, findUprightRotation, isUsableTextLayer} from './textLayer.ts';

/** The size in pixels at which a page is drawn, after its clockwise rotation. */
export interface Viewport {
  width: number;
  height: number;
  quarterTurnCount: number;
}

export interface TextLayer {
  boxes: TextBox[];
  /** The upright view of the page, in whose pixels `boxes` are given. */
  viewport: Viewport;
}

const FPDF_BITMAP_BGR = 2;
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const WHITE = 0xff;

export function getViewport({pdfium, handle}: PdfPage, pixelCount: number, rotationDegrees = 0): Viewport {
  const size = {width: pdfium.FPDF_GetPageWidthF(handle), height: pdfium.FPDF_GetPageHeightF(handle)};
  const scale = getPageScale(size, pixelCount);
  const width = Math.ceil(size.width * scale);
  const height = Math.ceil(size.height * scale);
  const quarterTurnCount = rotationDegrees / 90;
  return quarterTurnCount % 2 === 0
    ? {width, height, quarterTurnCount}
    : {width: height, height: width, quarterTurnCount};
}

/** Leaves out the glyphs that lie outside the page. */
function mapToViewport(
  glyphs: PdfGlyph[],
  {pdfium, handle}: PdfPage,
  {width, height, quarterTurnCount}: Viewport,
): PdfGlyph[] {
  // FPDF_PageToDevice rounds to whole pixels, so the mapping is derived from its inverse.
  const mapToPage = (x: number, y: number): Point =>
    readPoint(pdfium, (pageX, pageY) =>
      pdfium.FPDF_DeviceToPage(handle, 0, 0, width, height, quarterTurnCount, x, y, pageX, pageY),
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

/** Returns null when the page has no usable text layer. */
export function readTextLayer(page: PdfPage, pixelCount: number): TextLayer | null {
  const glyphs = readGlyphs(page);
  if (!isUsableTextLayer(glyphs)) return null;
  const rotationDegrees = findUprightRotation(mapToViewport(glyphs, page, getViewport(page, pixelCount)));
  const viewport = getViewport(page, pixelCount, rotationDegrees);
  return {boxes: buildTextBoxes(mapToViewport(glyphs, page, viewport)), viewport};
}

export function renderPage(
  {pdfium, handle}: PdfPage,
  {width, height, quarterTurnCount}: Viewport,
): RasterImage {
  const byteCount = width * height * CHANNEL_COUNT;
  const pointer = pdfium.pdfium.wasmExports.malloc(byteCount);
  pdfium.pdfium.HEAPU8.fill(WHITE, pointer, pointer + byteCount);
  const bitmap = pdfium.FPDFBitmap_CreateEx(width, height, FPDF_BITMAP_BGR, pointer, width * CHANNEL_COUNT);
  pdfium.FPDF_RenderPageBitmap(
    bitmap,
    handle,
    0,
    0,
    width,
    height,
    quarterTurnCount,
    FPDF_REVERSE_BYTE_ORDER,
  );
  const data = pdfium.pdfium.HEAPU8.slice(pointer, pointer + byteCount);
  pdfium.pdfium.wasmExports.free(pointer);
  return {data, width, height};
}
