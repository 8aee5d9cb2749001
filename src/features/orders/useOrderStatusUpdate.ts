import {useState} from 'react';
import {useToast} from '../../components/overlay/ToastContext';
import type {OrderStatus} from '../../domain';
import {getErrorMessage} from '../../services/errorMessages';
import type {OrderSummary} from '../../services/generatedApi';
import {useWrite} from '../../sync/useWrite';
import {formatOrderLabel} from './orderLabels';

const SUCCESS_MESSAGES: Record<OrderStatus, string> = {
  draft: 'Order is a draft again',
  sent: 'Order is open again',
  received: 'Order marked as received',
  cancelled: 'Order cancelled',
};

interface OrderStatusUpdate {
  isUpdating: boolean;
  /** Shows the outcome as a toast. */
  updateStatus(order: OrderSummary, status: OrderStatus): Promise<void>;
}

/** `refresh` refetches the order after a refusal, which means that the cached status is out of date. */
export function useOrderStatusUpdate(refresh: () => Promise<void>): OrderStatusUpdate {
  const submitWrite = useWrite();
  const showToast = useToast();
  const [isUpdating, setIsUpdating] = useState(false);

  async function updateStatus(order: OrderSummary, status: OrderStatus): Promise<void> {
    setIsUpdating(true);
    const args = {id: order.id, body: {version: order.version, status}};
    const result = await submitWrite('updateOrder', args, {label: formatOrderLabel(order)});
    setIsUpdating(false);
    if (result.status !== 'rejected') return showToast({message: SUCCESS_MESSAGES[status]});

    const isStale = result.error.code === 'version_conflict';
    const message = isStale
      ? 'Someone else has just changed this order. Check it and try again.'
      : getErrorMessage(result.error);
    showToast({tone: 'danger', message});
    await refresh();
  }

  return {isUpdating, updateStatus};
}
