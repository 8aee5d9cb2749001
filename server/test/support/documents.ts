import {buffer} from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import {renderInvoicePdf} from '../../dev/documents/renderInvoice.ts';
import {createProduceInvoice} from '../../dev/documents/samples/sampleDocuments.ts';

export const INVOICE = createProduceInvoice('HF-1042', '2026-03-02', '2.10');
export const INVOICE_PDF = await renderInvoicePdf(INVOICE);

/** Returns the PDF that `draw` writes with PDFKit. */
export function drawPdf(draw, options = {}) {
  const document = new PdfDocument({size: 'A4', ...options});
  draw(document);
  document.end();
  return buffer(document);
}

export function createBlankPdf(pageCount, options = {}) {
  return drawPdf(document => {
    for (let pageNumber = 2; pageNumber <= pageCount; pageNumber++) document.addPage();
  }, options);
}
