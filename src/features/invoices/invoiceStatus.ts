import type {InvoiceStatus, InvoiceSummary} from '../../services/generatedApi';
import type {Overlaid} from '../../sync/overlays/overlay';

const POLLING_INTERVAL_MS = 3000;

export type ListedInvoice = Overlaid<InvoiceSummary>;

export const STATUS_LABELS: Record<InvoiceStatus, string> = {
  processing: 'Processing',
  review: 'Review',
  confirmed: 'Confirmed',
  failed: 'Failed',
};

/** Returns 0, for no polling, unless the server is reading one of the invoices. */
export function getPollingIntervalMs(invoices: readonly ListedInvoice[]): number {
  const isExtracting = invoices.some(({status, syncState}) => status === 'processing' && !syncState);
  return isExtracting ? POLLING_INTERVAL_MS : 0;
}
