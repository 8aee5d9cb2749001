import {DocumentError} from '../../DocumentError.ts';
import {createPdfium, readFloats, type Pdfium} from './pdfium.ts';

export interface PdfDocument {
  pdfium: Pdfium;
  handle: number;
  pageCount: number;
}

export interface PdfPage {
  pdfium: Pdfium;
  handle: number;
}

const FPDF_ERR_PASSWORD = 4;
const FLAT_NORMALDISPLAY = 0;
const FLATTEN_SUCCESS = 1;

/** Throws a DocumentError when `content` is damaged, has no pages or needs a password. */
export async function openPdf(content: Uint8Array): Promise<PdfDocument> {
  const pdfium = await createPdfium();
  const pointer = pdfium.runtime.wasmExports.malloc(content.length);
  pdfium.runtime.HEAPU8.set(content, pointer);
  const handle = pdfium.FPDF_LoadMemDocument(pointer, content.length, '');
  const pageCount = pdfium.FPDF_GetPageCount(handle);
  if (pageCount > 0) return {pdfium, handle, pageCount};
  const errorCode = pdfium.FPDF_GetLastError();
  throw new DocumentError(
    errorCode === FPDF_ERR_PASSWORD ? 'encrypted_pdf' : 'unreadable_file',
    `PDFium finds no page in content, error code ${errorCode}`,
  );
}

function loadPageHandle({pdfium, handle}: PdfDocument, pageIndex: number): number {
  const pageHandle = pdfium.FPDF_LoadPage(handle, pageIndex);
  if (!pageHandle) throw new DocumentError('unreadable_file', `PDFium cannot load pageIndex ${pageIndex}`);
  return pageHandle;
}

/** Makes form fields and other annotations part of the page's content. Returns false when it has none. */
function flattenAnnotations({pdfium, handle: documentHandle}: PdfDocument, handle: number): boolean {
  // A form environment draws the fields that have a value but no appearance.
  const form = pdfium.PDFiumExt_InitFormFillEnvironment(documentHandle, pdfium.PDFiumExt_OpenFormFillInfo());
  pdfium.FORM_OnAfterLoadPage(handle, form);
  pdfium.FORM_OnBeforeClosePage(handle, form);
  pdfium.PDFiumExt_ExitFormFillEnvironment(form);
  // FPDFPage_Flatten crops a page to US Letter when its MediaBox is inherited.
  const [left = 0, top = 0, right = 0, bottom = 0] = readFloats(pdfium, 4, box =>
    pdfium.FPDF_GetPageBoundingBox(handle, box),
  );
  pdfium.FPDFPage_SetMediaBox(handle, left, bottom, right, top);
  return pdfium.FPDFPage_Flatten(handle, FLAT_NORMALDISPLAY) === FLATTEN_SUCCESS;
}

/** The page's text and image include its form fields and other annotations. */
export function loadPage(document: PdfDocument, pageIndex: number): PdfPage {
  const {pdfium} = document;
  const handle = loadPageHandle(document, pageIndex);
  if (!flattenAnnotations(document, handle)) return {pdfium, handle};
  pdfium.FPDF_ClosePage(handle);
  return {pdfium, handle: loadPageHandle(document, pageIndex)};
}

/** Releases the page's decoded images, which are large in a scan. */
export function closePage({pdfium, handle}: PdfPage): void {
  pdfium.FPDF_ClosePage(handle);
}
