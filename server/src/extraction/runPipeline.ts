import {CONFIDENCE_THRESHOLD, MAX_LINE_COUNT} from '../domain/limits.ts';
import {DocumentError} from './DocumentError.ts';
import type {OcrEngine} from './ocr/createOcrEngine.ts';
import {encodePageImage} from './pages/rasterImage.ts';
import {readImagePage, readPages, type Page} from './pages/readPages.ts';
import type {PageRegion, TextBox} from './pages/types.ts';
import {parseInvoice} from './parseInvoice.ts';
import type {ExtractedInvoice, ExtractionHints, ExtractionResult, PageImage} from './types.ts';

interface Context {
  hints: ExtractionHints;
  ocrEngine: OcrEngine;
}

interface ParsedDocument {
  pages: Page[];
  pageImages: PageImage[];
  invoice: ExtractedInvoice | null;
}

async function readRegions(regions: PageRegion[], pages: Page[], ocrEngine: OcrEngine): Promise<TextBox[][]> {
  const boxesByRegion = new Map<PageRegion, TextBox[] | undefined>();
  for (const [pageIndex, {image}] of pages.entries()) {
    const pageRegions = regions.filter(region => region.pageIndex === pageIndex);
    const boxes = await ocrEngine.readRegions(
      image,
      pageRegions.map(({corners}) => corners),
    );
    pageRegions.forEach((region, index) => boxesByRegion.set(region, boxes[index]));
  }
  return regions.map(region => boxesByRegion.get(region) ?? []);
}

async function parsePages(pages: Page[], {hints, ocrEngine}: Context): Promise<ParsedDocument> {
  const texts = pages.map(page => page.text);
  // The images are encoded on another thread while the text is parsed.
  const [pageImages, invoice] = await Promise.all([
    Promise.all(pages.map(page => encodePageImage(page.image))),
    parseInvoice(texts, hints, regions => readRegions(regions, pages, ocrEngine)),
  ]);
  return {pages, pageImages, invoice};
}

/** A text layer can look sound and still be useless: a long stamp on a scan, or a font with a scrambled mapping. */
async function parseWithoutTextLayers(document: ParsedDocument, context: Context): Promise<ParsedDocument> {
  const pages: Page[] = [];
  for (const page of document.pages) {
    pages.push(page.text.source === 'textLayer' ? await readImagePage(page.image, context.ocrEngine) : page);
  }
  const ocrDocument = await parsePages(pages, context);
  return ocrDocument.invoice?.lines.length ? ocrDocument : document;
}

/** Many PDFs name the supplier only in a letterhead that is a picture. Nothing but the supplier is taken from it. */
async function readSupplierFromLetterhead(
  invoice: ExtractedInvoice,
  [firstPage, ...otherPages]: Page[],
  {hints, ocrEngine}: Context,
): Promise<ExtractedInvoice> {
  if (firstPage?.text.source !== 'textLayer' || invoice.fieldConfidence.supplier >= CONFIDENCE_THRESHOLD)
    return invoice;
  const {image, text} = firstPage;
  const boxes = [...text.boxes, ...(await ocrEngine.readRemainingText(image, text.boxes))];
  const candidate = await parseInvoice([{...text, boxes}, ...otherPages.map(page => page.text)], hints);
  if (!candidate || candidate.fieldConfidence.supplier <= invoice.fieldConfidence.supplier) return invoice;
  return {
    ...invoice,
    supplierName: candidate.supplierName,
    supplierTaxId: candidate.supplierTaxId,
    fieldConfidence: {...invoice.fieldConfidence, supplier: candidate.fieldConfidence.supplier},
    fieldLocations: {...invoice.fieldLocations, supplier: candidate.fieldLocations.supplier},
  };
}

async function parseFiles(files: Uint8Array[], context: Context): Promise<ParsedDocument> {
  const document = await parsePages(await readPages(files, context.ocrEngine), context);
  const {pages, invoice} = document;
  if (invoice?.lines.length)
    return {...document, invoice: await readSupplierFromLetterhead(invoice, pages, context)};
  return pages.some(page => page.text.source === 'textLayer')
    ? parseWithoutTextLayers(document, context)
    : document;
}

/** Reads the files as the pages of one invoice, in the calling process. */
export async function runPipeline(
  files: Uint8Array[],
  hints: ExtractionHints,
  ocrEngine: OcrEngine,
): Promise<ExtractionResult> {
  try {
    const {pageImages, invoice} = await parseFiles(files, {hints, ocrEngine});
    if (!invoice) return {status: 'failed', failureReason: 'no_invoice_found', pageImages};
    if (invoice.lines.length > MAX_LINE_COUNT)
      return {status: 'failed', failureReason: 'too_many_lines', pageImages};
    return {status: 'review', invoice, pageImages};
  } catch (error) {
    if (error instanceof DocumentError)
      return {status: 'failed', failureReason: error.reason, pageImages: []};
    throw error;
  }
}
