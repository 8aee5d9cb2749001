import {MAX_LINE_COUNT} from '../domain/limits.ts';
import {DocumentError} from './DocumentError.ts';
import type {OcrEngine} from './ocr/createOcrEngine.ts';
import {encodePageImage} from './pages/rasterImage.ts';
import {readPages, type Page} from './pages/readPages.ts';
import type {PageRegion, TextBox} from './pages/types.ts';
import {parseInvoice} from './parseInvoice.ts';
import type {ExtractionHints, ExtractionResult} from './types.ts';

async function readRegions(regions: PageRegion[], pages: Page[], ocrEngine: OcrEngine): Promise<TextBox[][]> {
  const results: TextBox[][] = [];
  for (const {pageIndex, corners} of regions) {
    const page = pages[pageIndex];
    if (!page) throw new RangeError(`pageIndex ${pageIndex} is outside the ${pages.length} pages`);
    results.push(await ocrEngine.readRegion(page.image, corners));
  }
  return results;
}

/** Reads the files as the pages of one invoice, in the calling process. */
export async function runPipeline(
  files: Uint8Array[],
  hints: ExtractionHints,
  ocrEngine: OcrEngine,
): Promise<ExtractionResult> {
  let pages: Page[];
  try {
    pages = await readPages(files, ocrEngine);
  } catch (error) {
    if (error instanceof DocumentError)
      return {status: 'failed', failureReason: error.reason, pageImages: []};
    throw error;
  }

  const [pageImages, invoice] = await Promise.all([
    Promise.all(pages.map(page => encodePageImage(page.image))),
    parseInvoice(
      pages.map(page => page.text),
      hints,
      regions => readRegions(regions, pages, ocrEngine),
    ),
  ]);
  if (!invoice) return {status: 'failed', failureReason: 'no_invoice_found', pageImages};
  if (invoice.lines.length > MAX_LINE_COUNT)
    return {status: 'failed', failureReason: 'too_many_lines', pageImages};
  return {status: 'review', invoice, pageImages};
}
