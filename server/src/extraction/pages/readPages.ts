import type {PDFPageProxy} from 'pdfjs-dist/legacy/build/pdf.mjs';
import {MAX_PAGE_COUNT} from '../../domain/limits.ts';
import {DocumentError} from '../DocumentError.ts';
import type {OcrEngine} from '../ocr/createOcrEngine.ts';
import {decodeImage, MAX_PAGE_PIXELS} from './decodeImage.ts';
import {detectMimeType} from './detectMimeType.ts';
import {openPdf} from './openPdf.ts';
import {getViewport, readTextLayer, renderPage} from './pdfPage.ts';
import type {RasterImage} from './rasterImage.ts';
import type {PageText} from './types.ts';

/** An upright page. The coordinates in `text` are pixels of `image`. */
export interface Page {
  text: PageText;
  image: RasterImage;
}

/** An A4 page at about 160 dpi, enough to display a page that needs no OCR. */
const DISPLAY_PIXELS = 2_500_000;

async function readImagePage(source: RasterImage, ocrEngine: OcrEngine): Promise<Page> {
  const {image, boxes} = await ocrEngine.readPage(source);
  return {image, text: {source: 'ocr', width: image.width, height: image.height, boxes}};
}

async function readPdfPage(page: PDFPageProxy, ocrEngine: OcrEngine): Promise<Page> {
  const {text, viewport} = await readTextLayer(page, DISPLAY_PIXELS);
  if (text.boxes.length >= 10) return {text, image: await renderPage(page, viewport)};
  return readImagePage(await renderPage(page, getViewport(page, MAX_PAGE_PIXELS)), ocrEngine);
}

function assertPageCount(pageCount: number): void {
  if (pageCount > MAX_PAGE_COUNT) {
    throw new DocumentError(
      'too_many_pages',
      `pageCount ${pageCount} exceeds MAX_PAGE_COUNT ${MAX_PAGE_COUNT}`,
    );
  }
}

/** Throws a DocumentError when a file cannot be read or the files have more than MAX_PAGE_COUNT pages. */
export async function readPages(files: Uint8Array[], ocrEngine: OcrEngine): Promise<Page[]> {
  const pages: Page[] = [];
  for (const [fileIndex, content] of files.entries()) {
    const remainingFileCount = files.length - fileIndex - 1;
    const mimeType = await detectMimeType(content);
    if (!mimeType) throw new DocumentError('unreadable_file', `files[${fileIndex}] is of no supported type`);
    if (mimeType !== 'application/pdf') {
      assertPageCount(pages.length + 1 + remainingFileCount);
      pages.push(await readImagePage(await decodeImage(content, mimeType), ocrEngine));
      continue;
    }
    const document = await openPdf(content);
    try {
      assertPageCount(pages.length + document.numPages + remainingFileCount);
      for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
        pages.push(await readPdfPage(await document.getPage(pageNumber), ocrEngine));
      }
    } finally {
      await document.destroy();
    }
  }
  return pages;
}
