import {AMOUNT_SCALE, Decimal, normalizeText} from '../../domain';
import type {DateRange} from '../../features/periods/period';
import type {InvoiceStatus, InvoiceSummary} from '../../services/generatedApi';
import {matchesSearch} from '../../utils/text';

export interface InvoiceFilters extends DateRange {
  search?: string;
  supplierId?: string;
  status?: InvoiceStatus;
}

/** Drops currency symbols and thousands separators, so that "£1,250.50" and "1.250,50" both give "1250.50". */
function normalizeAmount(word: string): string {
  return word
    .replace(/^[-\p{Sc}]+|\p{Sc}$/gu, '')
    .replace(/[.,'](?=\d{3}(\D|$))/g, '')
    .replace(',', '.');
}

function matchesWord({supplierName, number, total}: InvoiceSummary, word: string): boolean {
  const text = [supplierName, number, number?.replace(/[^\p{L}\p{N}]/gu, '')].join(' ');
  if (matchesSearch(text, word)) return true;
  const amount = normalizeAmount(word);
  return total !== null && amount !== '' && new Decimal(total).abs().toFixed(AMOUNT_SCALE).startsWith(amount);
}

/** Filters on the phone. A summary has no lines, so the search covers supplier, number and total only. */
export function matchesInvoiceFilters(invoice: InvoiceSummary, filters: InvoiceFilters): boolean {
  const {search = '', supplierId, status, from, to} = filters;
  const {date} = invoice;
  return (
    (supplierId === undefined || invoice.supplierId === supplierId) &&
    (status === undefined || invoice.status === status) &&
    (from === undefined || (date !== null && date >= from)) &&
    (to === undefined || (date !== null && date <= to)) &&
    search.split(/\s+/).every(word => matchesWord(invoice, word))
  );
}

/** A search that is exactly an invoice number finds only the invoices with that number. */
export function preferExactNumber<Item extends InvoiceSummary>(invoices: Item[], search = ''): Item[] {
  const exactMatches = invoices.filter(
    ({number}) => number && normalizeText(number) === normalizeText(search),
  );
  return exactMatches.length > 0 ? exactMatches : invoices;
}
