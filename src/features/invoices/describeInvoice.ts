import {isToday, parseISO} from 'date-fns';
import type {InvoiceSummary} from '../../services/generatedApi';
import type {Formatters} from '../../utils/formatters';
import {joinDetails, preventLineBreaks} from '../../utils/text';

const FAILURE_TITLES: Record<NonNullable<InvoiceSummary['failureReason']>, string> = {
  no_invoice_found: 'No invoice found',
  unreadable_file: 'File can’t be opened',
  encrypted_pdf: 'PDF has a password',
  too_many_pages: 'Too many pages',
  too_many_lines: 'Too many lines',
  timeout: 'Reading took too long',
  internal_error: 'Couldn’t be read',
};

export function getInvoiceTitle({status, failureReason, supplierName}: InvoiceSummary): string {
  if (status === 'failed') return FAILURE_TITLES[failureReason ?? 'internal_error'];
  return supplierName ?? (status === 'processing' ? 'New scan' : 'Supplier not chosen');
}

/** "GF-20418 · Fri 8 Jan", or "2 pages · 09:12" while neither the number nor the date is known. */
export function getInvoiceSubtitle(invoice: InvoiceSummary, formatters: Formatters): string {
  const {status, number, date, pageCount, createdAt} = invoice;
  const {formatCount, formatTime, formatWeekdayDate} = formatters;
  if (status === 'failed') return 'Retry, or enter it by hand';
  if (number || date) return joinDetails([number, date && preventLineBreaks(formatWeekdayDate(date))]);
  const source = pageCount > 0 ? formatCount(pageCount, 'page') : 'Entered by hand';
  return `${source} · ${isToday(parseISO(createdAt)) ? formatTime(createdAt) : formatWeekdayDate(createdAt)}`;
}

/** Completes "Delete …?". */
export function getInvoiceName({
  number,
  supplierName,
  pageCount,
}: Pick<InvoiceSummary, 'number' | 'supplierName' | 'pageCount'>): string {
  const name = number ? `invoice ${number}` : 'this invoice';
  if (supplierName) return `${name} from ${supplierName}`;
  return !number && pageCount > 0 ? 'this scan' : name;
}
