import {createFixture} from '../../../jest/fixtures';
import type {InvoiceSummary} from '../../services/generatedApi';
import {matchesInvoiceFilters, preferExactNumber} from './invoiceFilters';

function createInvoice(fields: Partial<InvoiceSummary>) {
  return createFixture<InvoiceSummary>('InvoiceSummary', fields);
}

const INVOICE = createInvoice({
  supplierName: 'Café Noir',
  number: 'CN-204',
  total: '1250.50',
  date: '2026-03-15',
});

it.each(['cafe', 'NOIR caf', 'cn-204', 'cn204', '1250.50', '1250,5', '£1,250.50', '1.250,50€'])(
  'finds an invoice by "%s"',
  search => {
    expect(matchesInvoiceFilters(INVOICE, {search})).toBe(true);
  },
);

it.each(['dairy', 'cafe dairy', '250.50', '£'])('does not find it by "%s"', search => {
  expect(matchesInvoiceFilters(INVOICE, {search})).toBe(false);
});

it('includes both ends of a date range', () => {
  expect(matchesInvoiceFilters(INVOICE, {from: '2026-03-15', to: '2026-03-15'})).toBe(true);
});

it('leaves an undated invoice out of a date range', () => {
  expect(matchesInvoiceFilters(createInvoice({date: null}), {to: '2026-03-15'})).toBe(false);
});

it('drops partial matches when the search is exactly an invoice number', () => {
  expect(preferExactNumber([createInvoice({number: 'CN-2045'}), INVOICE], 'cn-204')).toEqual([INVOICE]);
});
