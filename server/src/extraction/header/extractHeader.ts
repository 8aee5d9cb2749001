import type {PageLayout} from '../layout/types.ts';
import type {TableSummary} from './types.ts';
import type {ExtractedHeader, ExtractionHints} from '../types.ts';
import {findLabelledCells} from './cells/findLabels.ts';
import {findCurrency} from './currency.ts';
import {findInvoiceDate} from './date/invoiceDate.ts';
import {CONFIDENCE, getDocumentText} from './fields.ts';
import {findInvoiceNumber} from './invoiceNumber.ts';
import {findSupplier} from './supplier/findSupplier.ts';
import {readTotals} from './totals.ts';

/** Reads every field other than the lines. A field that is not found is null, with confidence 0. */
export function extractHeader(
  pages: readonly PageLayout[],
  table: TableSummary,
  hints: ExtractionHints,
): ExtractedHeader {
  const cells = findLabelledCells(pages);
  const {name: supplier, taxId} = findSupplier(pages, table.rows, hints);
  const number = findInvoiceNumber(cells, table.rows);
  const date = findInvoiceDate(
    cells,
    {tableRows: table.rows, numberRow: number?.row},
    getDocumentText(pages),
    hints,
  );
  const currency = findCurrency(pages, table.rows, hints);
  const {total, ...totals} = readTotals(pages, table);
  const locations = Object.entries({supplier, number, date, currency, total}).flatMap(([field, reading]) =>
    reading?.location ? [[field, reading.location] as const] : [],
  );
  return {
    supplierName: supplier?.value ?? null,
    supplierTaxId: taxId,
    number: number?.value ?? null,
    date: date?.value ?? null,
    currency: currency?.value ?? null,
    total: total?.value ?? null,
    ...totals,
    fieldConfidence: {
      supplier: supplier?.confidence ?? 0,
      number: number?.confidence ?? 0,
      date: date?.confidence ?? 0,
      // Without a printed currency the invoice takes the business's, which needs no review.
      currency: currency?.confidence ?? CONFIDENCE.clear,
      total: total?.confidence ?? 0,
    },
    fieldLocations: Object.fromEntries(locations),
  };
}
