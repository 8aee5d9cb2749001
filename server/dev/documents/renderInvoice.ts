import {drawFooter, drawHeader} from './drawing/header.ts';
import {PdfWriter} from './drawing/PdfWriter.ts';
import {renderReceiptPdf} from './drawing/receipt.ts';
import {drawTable} from './drawing/table.ts';
import {drawTotalsBlock} from './drawing/totalsBlock.ts';
import {getLabels} from './labels.ts';
import type {InvoiceDocument, InvoiceLayout} from './types.ts';

export const DEFAULT_LAYOUT: InvoiceLayout = {
  language: 'en',
  locale: 'en-GB',
  labels: getLabels('en'),
  paper: 'a4',
  fontFamily: 'sans',
  fontSize: 10.5,
  rowSpacing: 2.1,
  accentColor: '#24543a',
  isUpperCase: false,
  dateFormat: 'longMonth',
  negativeStyle: 'leadingMinus',
  hasCurrencyInRows: false,
  hasTrailingZeros: false,
  supplierPosition: 'left',
  hasCustomerLabel: true,
  fieldArrangement: 'beside',
  columns: ['description', 'quantity', 'unit', 'unitPrice', 'lineTotal'],
  ruling: 'rows',
  numberAlignment: 'top',
  totalsArrangement: 'stacked',
  hasCarriedForwardRows: false,
};

/** Returns a PDF with a text layer. Equal arguments give equal bytes. */
export function renderInvoicePdf(
  invoice: InvoiceDocument,
  layoutOverrides: Partial<InvoiceLayout> = {},
): Promise<Buffer> {
  const layout = {...DEFAULT_LAYOUT, ...layoutOverrides};
  if (layout.paper === 'receipt') return renderReceiptPdf(invoice, layout);
  const writer = new PdfWriter(layout);
  drawTotalsBlock(writer, invoice, drawTable(writer, invoice, drawHeader(writer, invoice)));
  drawFooter(writer, invoice);
  return writer.finish();
}
