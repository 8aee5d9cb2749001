import {useEffect, useMemo, useState} from 'react';
import {v4 as createUuid} from 'uuid';
import {useOverlayContext} from '../../features/catalog/useCatalog';
import {useDraftStore} from '../../features/drafts/useDrafts';
import {createBlankDraft, createDraft} from '../../features/invoiceDrafts/createDraft';
import {
  INVOICE_DRAFT_TYPE,
  NEW_INVOICE_DRAFT_KEY,
  type InvoiceDraft,
} from '../../features/invoiceDrafts/invoiceDraft';
import {restoreDraft} from '../../features/invoiceDrafts/restoreDraft';
import {useInvoiceDraft, type DraftEditor} from '../../features/invoiceDrafts/useInvoiceDraft';
import {
  useInvoiceWrites,
  type InvoiceSave,
  type InvoiceUpload,
} from '../../features/invoiceDrafts/useInvoiceWrites';
import {useRuntime} from '../../runtime/RuntimeContext';
import type {Invoice} from '../../services/generatedApi';
import {useApiQuery} from '../../services/useApiQuery';
import type {QueryState} from '../../services/useCachedQuery';
import {useInvoice} from '../../sync/overlays/useOverlay';

/** Most pages are read within seconds, so polling starts fast and slows down for the rest. */
const FAST_POLLING_INTERVAL_MS = 400;
const FAST_POLLING_DURATION_MS = 10_000;
const SLOW_POLLING_INTERVAL_MS = 2000;

interface ReviewState extends Omit<DraftEditor, 'discardEdits'> {
  query: QueryState;
  /** Undefined for a manual entry, and while loading. */
  invoice: Invoice | undefined;
  upload: InvoiceUpload | undefined;
  rejectedSave: InvoiceSave | undefined;
  /** Changes when the draft is replaced as a whole. */
  resetCount: number;
  /** Drops the draft and a rejected save, and shows the server's invoice. */
  discardEdits(): Promise<void>;
}

export type LoadedReview = ReviewState & {draft: InvoiceDraft};

function useExtractionPolling(id: string, isProcessing: boolean): void {
  const [pollingIntervalMs, setPollingIntervalMs] = useState(FAST_POLLING_INTERVAL_MS);
  useApiQuery('getInvoice', {id}, {skip: !isProcessing, pollingIntervalMs});
  useEffect(() => {
    if (!isProcessing) return undefined;
    setPollingIntervalMs(FAST_POLLING_INTERVAL_MS);
    const timer = setTimeout(() => setPollingIntervalMs(SLOW_POLLING_INTERVAL_MS), FAST_POLLING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isProcessing]);
}

/** Without `requestedId`, resumes the unfinished manual entry or starts one. */
export function useReview(requestedId: string | undefined): ReviewState {
  const isManualEntry = requestedId === undefined;
  const {writeQueue} = useRuntime();
  const context = useOverlayContext();
  const {loadDraft} = useDraftStore(INVOICE_DRAFT_TYPE);
  const [storedDraft] = useState(() => loadDraft(requestedId ?? NEW_INVOICE_DRAFT_KEY));
  const [invoiceId] = useState(() => requestedId ?? storedDraft?.id ?? createUuid());
  const [resetCount, setResetCount] = useState(0);

  const query = useInvoice(invoiceId, {skip: isManualEntry});
  const invoice = query.data;
  const {upload, rejectedSave} = useInvoiceWrites(invoiceId);
  useExtractionPolling(invoiceId, invoice?.status === 'processing' && upload === undefined);

  const baseDraft = useMemo(() => {
    if (invoice) return rejectedSave ? restoreDraft(invoice, rejectedSave, context) : createDraft(invoice);
    return isManualEntry ? createBlankDraft(invoiceId, context.currency) : undefined;
  }, [invoice, rejectedSave, context, isManualEntry, invoiceId]);
  const editor = useInvoiceDraft(storedDraft, baseDraft);

  async function discardEdits(): Promise<void> {
    if (rejectedSave) await writeQueue.discard(rejectedSave.id);
    editor.discardEdits();
    setResetCount(count => count + 1);
  }

  return {...editor, query, invoice, upload, rejectedSave, resetCount, discardEdits};
}
