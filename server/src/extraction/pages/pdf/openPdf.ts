import {DocumentError} from '../../DocumentError.ts';
import {createPdfium, type Pdfium} from './pdfium.ts';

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
  const pointer = pdfium.pdfium.wasmExports.malloc(content.length);
  pdfium.pdfium.HEAPU8.set(content, pointer);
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

/** Form fields and other annotations become part of the page's content, so that their text is read too. */
export function loadPage(document: PdfDocument, pageIndex: number): PdfPage {
  const {pdfium} = document;
  const handle = loadPageHandle(document, pageIndex);
  // A form environment draws the fields that have a value but no appearance.
  const form = pdfium.PDFiumExt_InitFormFillEnvironment(document.handle, pdfium.PDFiumExt_OpenFormFillInfo());
  pdfium.FORM_OnAfterLoadPage(handle, form);
  pdfium.FORM_OnBeforeClosePage(handle, form);
  pdfium.PDFiumExt_ExitFormFillEnvironment(form);
  const isChanged = pdfium.FPDFPage_Flatten(handle, FLAT_NORMALDISPLAY) === FLATTEN_SUCCESS;
  return {pdfium, handle: isChanged ? loadPageHandle(document, pageIndex) : handle};
}

/** Releases the page's decoded images, which are large in a scan. */
export function closePage({pdfium, handle}: PdfPage): void {
  pdfium.FPDF_ClosePage(handle);
}
