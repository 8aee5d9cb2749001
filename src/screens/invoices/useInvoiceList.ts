import {useCallback, useEffect, useMemo, useState} from 'react';
import {getPollingIntervalMs} from '../../features/invoices/invoiceStatus';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import type {InvoiceSummary} from '../../services/generatedApi';
import {useApiList, type ListState} from '../../services/useApiList';
import {createInvoiceSummaryOverlay} from '../../sync/overlays/invoices';
import {useOverlaidItems} from '../../sync/overlays/useOverlay';
import {groupInvoices, indexMonthTotals, type InvoiceListEntry} from './groupInvoices';
import {matchesInvoiceFilters, preferExactNumber, type InvoiceFilters} from './invoiceFilters';

interface InvoiceList {
  list: ListState<'listInvoices'>;
  entries: InvoiceListEntry[];
  /** The server could not answer, so the entries come from the cache and may be incomplete. */
  isCacheFallback: boolean;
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

  const isUnanswered = isPartial && !list.isFetching;
  // The delay skips the render between a change of filters and the start of its request.
  const isCacheFallback = useDebouncedValue(isUnanswered) && isUnanswered;
  return {list, entries, isCacheFallback};
}
