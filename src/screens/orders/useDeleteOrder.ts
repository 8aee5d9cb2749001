import {useConfirm} from '../../components/overlay/ConfirmContext';
import {useToast} from '../../components/overlay/ToastContext';
import {formatOrderLabel, formatOrderName} from '../../features/orders/orderLabels';
import {isRejected, useOrderWrites} from '../../features/orders/useOrderWrites';
import {getErrorMessage} from '../../services/errorMessages';
import {useWrite} from '../../sync/useWrite';

/** The returned function asks first, and resolves with true once the draft's deletion is queued. */
export function useDeleteOrder(order: {
  id: string;
  supplierName: string;
  number: string | null;
}): () => Promise<boolean> {
  const {discardWrites} = useOrderWrites(order.id);
  const submitWrite = useWrite();
  const requestConfirmation = useConfirm();
  const showToast = useToast();

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${formatOrderName(order)}?`,
      message: 'The draft is deleted for everyone. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return false;

    await discardWrites(write => isRejected(write) || !write.wasAttempted);
    // The queue accepts not_found, so this is also right for a draft that never reached the server.
    const result = await submitWrite('deleteOrder', {id: order.id}, {label: formatOrderLabel(order)});
    if (result.status === 'rejected') {
      showToast({tone: 'danger', message: getErrorMessage(result.error)});
      return false;
    }
    showToast({message: 'Draft deleted'});
    return true;
  };
}
