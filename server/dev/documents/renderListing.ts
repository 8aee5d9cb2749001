import {TOP_MARGIN} from './drawing/header.ts';
import {PdfWriter} from './drawing/PdfWriter.ts';
import {DEFAULT_LAYOUT} from './renderInvoice.ts';
import type {InvoiceLayout} from './types.ts';

/** A one-page document that is no invoice: a menu, a price list, a statement of account or a form. */
export interface Listing {
  issuerName: string;
  title: string;
  /** The first cell of a row is left-aligned; the others are right-aligned. */
  sections: {heading?: string; rows: string[][]}[];
}

const COLUMN_WIDTH = 88;

export function renderListingPdf(
  listing: Listing,
  layoutOverrides: Partial<InvoiceLayout> = {},
): Promise<Buffer> {
  const writer = new PdfWriter({...DEFAULT_LAYOUT, ...layoutOverrides});
  const headingStyle = {isBold: true, color: writer.layout.accentColor};
  let y = writer.drawRows([listing.issuerName], writer.center, TOP_MARGIN, {
    ...headingStyle,
    align: 'center',
    scale: 2,
  });
  y = writer.drawRows([listing.title], writer.center, y + 6, {align: 'center', scale: 1.4});
  for (const {heading, rows} of listing.sections) {
    y = writer.drawRows(heading ? [heading] : [], writer.left, y + 24, {...headingStyle, scale: 1.3});
    for (const [firstCell = '', ...cells] of rows) {
      y += writer.lineHeight * 0.6;
      for (const [index, cell] of cells.toReversed().entries()) {
        writer.drawText(cell, writer.right - index * COLUMN_WIDTH, y, {align: 'right'});
      }
      y = writer.drawRows([firstCell], writer.left, y);
    }
  }
  return writer.finish();
}
