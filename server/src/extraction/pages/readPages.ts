import {MAX_PAGE_COUNT} from '../../domain/limits.ts';
import {DocumentError} from '../DocumentError.ts';
import type {OcrEngine} from '../ocr/createOcrEngine.ts';
import {decodeImage} from './decodeImage.ts';
import {detectMimeType} from './detectMimeType.ts';
import {closePage, loadPage, openPdf} from './pdf/openPdf.ts';
import {getViewport, readUprightTextLayer, renderPage} from './pdf/pdfPage.ts';
import {MAX_PAGE_PIXELS, type RasterImage} from './rasterImage.ts';
import type {PageText, TextBox} from './types.ts';

/** An upright page. The coordinates in `text` are pixels of `image`. */
export interface Page {
  text: PageText;
  image: RasterImage;
}

/** An A4 page at about 160 dpi. */
const TEXT_LAYER_PAGE_PIXELS = 2_500_000;

function createPage(source: PageText['source'], image: RasterImage, boxes: TextBox[]): Page {
  return {image, text: {source, width: image.width, height: image.height, boxes}};
}

export async function readImagePage(source: RasterImage, ocrEngine: OcrEngine): Promise<Page> {
  const {image, boxes} = await ocrEngine.readPage(source);
  return createPage('ocr', image, boxes);
}

function assertPageCount(pageCount: number): void {
  if (pageCount > MAX_PAGE_COUNT) {
    throw new DocumentError(
      'too_many_pages',
      `pageCount ${pageCount} exceeds MAX_PAGE_COUNT ${MAX_PAGE_COUNT}`,
    );
  }
}

async function readPdfPages(
  content: Uint8Array,
  otherPageCount: number,
  ocrEngine: OcrEngine,
): Promise<Page[]> {
  const document = await openPdf(content);
  assertPageCount(otherPageCount + document.pageCount);
  const pages: Page[] = [];
  for (let pageIndex = 0; pageIndex < document.pageCount; pageIndex++) {
    const page = loadPage(document, pageIndex);
    const textLayer = readUprightTextLayer(page, TEXT_LAYER_PAGE_PIXELS);
    const image = renderPage(page, textLayer?.viewport ?? getViewport(page, MAX_PAGE_PIXELS));
    closePage(page);
    pages.push(
      textLayer ? createPage('textLayer', image, textLayer.boxes) : await readImagePage(image, ocrEngine),
    );
  }
  return pages;
}

/** Throws a DocumentError when a file cannot be read or the files have more than MAX_PAGE_COUNT pages. */
export async function readPages(files: Uint8Array[], ocrEngine: OcrEngine): Promise<Page[]> {
  const pages: Page[] = [];
  for (const [fileIndex, content] of files.entries()) {
    // Each later file has at least one page.
    const otherPageCount = pages.length + files.length - fileIndex - 1;
    assertPageCount(otherPageCount + 1);
    const mimeType = await detectMimeType(content);
    if (!mimeType) throw new DocumentError('unreadable_file', `files[${fileIndex}] is of no supported type`);
    if (mimeType === 'application/pdf')
      pages.push(...(await readPdfPages(content, otherPageCount, ocrEngine)));
    else pages.push(await readImagePage(await decodeImage(content, mimeType), ocrEngine));
  }
  return pages;
}
