import {setTimeout as sleep} from 'node:timers/promises';
import type {ExtractedInvoice, ExtractedLine, Extractor} from '../src/extraction/types.ts';

const DELAY_MS = 2000;

const STUB_LINES: ExtractedLine[] = [
  {rawDescription: 'Tomatoes', quantity: '10', unitPrice: '2.00', lineTotal: '20.00'},
  {rawDescription: 'Red onions', quantity: '5', unitPrice: '1.20', lineTotal: '6.00'},
  {rawDescription: 'Lemons', quantity: '2', unitPrice: '2.60', lineTotal: '5.20'},
].map((line, index) => ({
  ...line,
  kind: 'product',
  unit: 'kg',
  discountPct: null,
  packQuantity: null,
  packUnit: null,
  pageNumber: 1,
  boundingBox: {x: 0.1, y: 0.3 + index * 0.03, width: 0.8, height: 0.03},
  confidence: 1,
  fieldConfidence: {rawDescription: 1, quantity: 1, unit: 1, unitPrice: 1, lineTotal: 1},
}));

const STUB_INVOICE: Omit<ExtractedInvoice, 'date'> = {
  supplierName: 'Greenfield Produce',
  supplierTaxId: null,
  number: 'GF-1001',
  currency: null,
  subtotal: '31.20',
  tax: '0.00',
  total: '31.20',
  pricesIncludeTax: false,
  adjustments: [],
  fieldConfidence: {supplier: 1, number: 1, date: 1, currency: 1, total: 1},
  fieldLocations: {},
  lines: STUB_LINES,
};

/** Ignores the files, and after 2 s returns the same three lines, or fails when shouldFail is true. */
export function createStubExtractor({shouldFail}: {shouldFail: boolean}): Extractor {
  return {
    async extractInvoice(_files, {today}) {
      await sleep(DELAY_MS);
      if (shouldFail) return {status: 'failed', failureReason: 'no_invoice_found', pageImages: []};
      return {status: 'review', invoice: {...STUB_INVOICE, date: today}, pageImages: []};
    },
    close: async () => undefined,
  };
}
