import {getMonth} from '../../domain';
import type {ListedInvoice} from '../../features/invoices/invoiceStatus';
import type {InvoiceListItem} from '../../services/generatedApi';

export type MonthTotals = InvoiceListItem['monthTotals'];

export type InvoiceListEntry =
  | {type: 'unconfirmedHeader'; key: string}
  | {type: 'monthHeader'; key: string; month: string; totals: MonthTotals}
  | {type: 'invoice'; key: string; invoice: ListedInvoice};

function createEntry(invoice: ListedInvoice): InvoiceListEntry {
  return {type: 'invoice', key: invoice.id, invoice};
}

function getDate({date, createdAt}: ListedInvoice): string {
  return date ?? createdAt;
}

/** The server's totals cover whole months, including the invoices of pages that are not loaded yet. */
export function indexMonthTotals(items: InvoiceListItem[]): Map<string, MonthTotals> {
  const confirmedItems = items.filter(item => item.status === 'confirmed');
  return new Map(confirmedItems.map(item => [getMonth(getDate(item)), item.monthTotals]));
}

/** Lists the unconfirmed invoices in the given order, then the confirmed ones by month, newest first. */
export function groupInvoices(
  invoices: ListedInvoice[],
  totalsByMonth: Map<string, MonthTotals>,
): InvoiceListEntry[] {
  const entries = invoices.filter(({status}) => status !== 'confirmed').map(createEntry);
  if (entries.length > 0) entries.unshift({type: 'unconfirmedHeader', key: 'unconfirmed'});

  // Queued and cached invoices are not in date order.
  const confirmedInvoices = invoices
    .filter(({status}) => status === 'confirmed')
    .sort((a, b) => Date.parse(getDate(b)) - Date.parse(getDate(a)));
  let previousMonth: string | undefined;
  for (const invoice of confirmedInvoices) {
    const month = getMonth(getDate(invoice));
    if (month !== previousMonth)
      entries.push({type: 'monthHeader', key: month, month, totals: totalsByMonth.get(month) ?? []});
    entries.push(createEntry(invoice));
    previousMonth = month;
  }
  return entries;
}
