import {useConfirm} from '../../components/overlay/ConfirmContext';
import {useToast} from '../../components/overlay/ToastContext';
import {useRuntime} from '../../runtime/RuntimeContext';
import {getErrorMessage} from '../../services/errorMessages';
import {useWrite} from '../../sync/useWrite';
import type {Write} from '../../sync/writeTypes';
import {useDraftStore} from '../drafts/useDrafts';
import {INVOICE_DRAFT_TYPE} from './invoiceDraft';
import {useInvoiceWrites} from './useInvoiceWrites';

function isUnapplied(write: Write): boolean {
  return write.rejection !== undefined || !write.wasAttempted;
}

/** The returned function asks first, and resolves with true once the deletion is queued. */
export function useDeleteInvoice(
  invoiceId: string,
): (invoice: {name: string; isConfirmed: boolean}) => Promise<boolean> {
  const {writeQueue} = useRuntime();
  const {writes} = useInvoiceWrites(invoiceId);
  const {deleteDraft} = useDraftStore(INVOICE_DRAFT_TYPE);
  const submitWrite = useWrite();
  const requestConfirmation = useConfirm();
  const showToast = useToast();

  return async ({name, isConfirmed}) => {
    const isAccepted = await requestConfirmation({
      title: `Delete ${name}?`,
      message: isConfirmed
        ? 'Its pages, prices and alerts are deleted with it. This can’t be undone.'
        : 'Its pages and lines are deleted with it. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isAccepted) return false;

    // Last first, because discarding a write rejects those that depend on it.
    for (const write of writes.filter(isUnapplied).reverse()) await writeQueue.discard(write.id);
    // The queue accepts not_found, so this is also right for an invoice that never reached the server.
    const result = await submitWrite('deleteInvoice', {id: invoiceId}, {label: name, timeoutMs: 0});
    if (result.status === 'rejected') {
      showToast({tone: 'danger', message: getErrorMessage(result.error)});
      return false;
    }
    deleteDraft(invoiceId);
    showToast({message: 'Invoice deleted'});
    return true;
  };
}
