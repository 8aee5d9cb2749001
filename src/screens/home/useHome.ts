import {useEffect, useMemo, useState} from 'react';
import {getPollingIntervalMs, type ListedInvoice} from '../../features/invoices/invoiceStatus';
import type {Home, PriceAlert, UnconfirmedInvoice} from '../../services/generatedApi';
import {useApiQuery} from '../../services/useApiQuery';
import type {QueryState} from '../../services/useCachedQuery';
import {alertOverlay, overlayUnreadCount} from '../../sync/overlays/alerts';
import {createInvoiceSummaryOverlay, unconfirmedInvoiceOverlay} from '../../sync/overlays/invoices';
import {overlayRecords} from '../../sync/overlays/overlay';
import {useOverlaidItems} from '../../sync/overlays/useOverlay';

const RECENT_INVOICE_COUNT = 5;

interface HomeState {
  query: QueryState & {data: Home | undefined};
  invoices: ListedInvoice[];
  unconfirmedInvoices: UnconfirmedInvoice[];
  /** The business has no invoice, on the server or in the queue. */
  isEmpty: boolean;
  unreadAlerts: PriceAlert[];
  unreadAlertCount: number;
}

/** Home's data with queued scans, confirmations and read marks. Totals wait for the sync. */
export function useHome(): HomeState {
  const [pollingIntervalMs, setPollingIntervalMs] = useState(0);
  const query = useApiQuery('getHome', {}, {pollingIntervalMs});
  const {data: home, writes} = query;
  const invoices = useOverlaidItems(createInvoiceSummaryOverlay, home?.recentInvoices, writes);
  useEffect(() => setPollingIntervalMs(getPollingIntervalMs(invoices)), [invoices]);
  const unreadAlerts = useMemo(
    () => overlayRecords(alertOverlay, home?.unreadAlerts ?? [], writes).filter(alert => !alert.read),
    [home, writes],
  );
  return {
    query,
    invoices: invoices.slice(0, RECENT_INVOICE_COUNT),
    unconfirmedInvoices: overlayRecords(unconfirmedInvoiceOverlay, home?.unconfirmedInvoices ?? [], writes),
    isEmpty: home !== undefined && home.recentInvoices.length < RECENT_INVOICE_COUNT && invoices.length === 0,
    unreadAlerts,
    unreadAlertCount: home ? overlayUnreadCount(home, writes) : 0,
  };
}
