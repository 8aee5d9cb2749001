import {useCallback, useEffect, useMemo, useState} from 'react';
import {getPollingIntervalMs} from '../../features/invoices/invoiceStatus';
import type {InvoiceSummary} from '../../services/generatedApi';
import {useApiList, type ListState} from '../../services/useApiList';
import {createInvoiceSummaryOverlay} from '../../sync/overlays/invoices';
import {useOverlaidItems} from '../../sync/overlays/useOverlay';
import {groupInvoices, indexMonthTotals, type InvoiceListEntry} from './groupInvoices';
import {matchesInvoiceFilters, preferExactNumber, type InvoiceFilters} from './invoiceFilters';

interface InvoiceList {
  list: ListState<'listInvoices'>;
  entries: InvoiceListEntry[];
}

/** `filters` must keep its identity between renders. */
export function useInvoiceList(filters: InvoiceFilters): InvoiceList {
  const [pollingIntervalMs, setPollingIntervalMs] = useState(0);
  const matchesFilters = useCallback(
    (invoice: InvoiceSummary) => matchesInvoiceFilters(invoice, filters),
    [filters],
  );
  const list = useApiList('listInvoices', filters, {matchesFilters, pollingIntervalMs});
  const {items, isPartial} = list;
  const invoices = useOverlaidItems(createInvoiceSummaryOverlay, items, list.writes);
  useEffect(() => setPollingIntervalMs(getPollingIntervalMs(invoices)), [invoices]);

  const entries = useMemo(() => {
    const itemsById = new Map<string, InvoiceSummary>(items.map(item => [item.id, item]));
    const matches = invoices.filter(invoice => {
      const item = itemsById.get(invoice.id);
      // The server may have matched the search on a line, so a changed item is not searched again.
      return item === invoice || matchesInvoiceFilters(invoice, item ? {...filters, search: ''} : filters);
    });
    // The month totals of a cached item belong to another query.
    return groupInvoices(
      preferExactNumber(matches, filters.search),
      indexMonthTotals(isPartial ? [] : items),
    );
  }, [invoices, items, isPartial, filters]);

  return {list, entries};
}
