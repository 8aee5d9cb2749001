import type {MenuAction} from '../../components/overlay/ActionMenuSheet';
import {useConfirm} from '../../components/overlay/ConfirmContext';
import type {OrderStatus} from '../../domain';
import {formatOrderName} from '../../features/orders/orderLabels';
import {useOrderStatusUpdate} from '../../features/orders/useOrderStatusUpdate';
import type {PurchaseOrder} from '../../services/generatedApi';
import {useDeleteOrder} from './useDeleteOrder';
import {useStackNavigation} from './useStackNavigation';

interface OrderActionOptions {
  refresh(): Promise<void>;
  onViewMessage(): void;
  onSendAgain(): void;
}

interface OrderActions {
  mainAction: MenuAction;
  menuActions: MenuAction[];
  isUpdating: boolean;
}

/** What can be done with an order in its current status. */
export function useOrderActions(
  order: PurchaseOrder,
  {refresh, onViewMessage, onSendAgain}: OrderActionOptions,
): OrderActions {
  const navigation = useStackNavigation();
  const requestConfirmation = useConfirm();
  const {isUpdating, updateStatus} = useOrderStatusUpdate(refresh);
  const deleteOrder = useDeleteOrder(order);

  async function cancelOrder(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Cancel ${formatOrderName(order)}?`,
      message: 'Pricelark doesn’t tell the supplier, so let them know yourself.',
      confirmLabel: 'Cancel order',
      cancelLabel: 'Keep order',
      isDestructive: true,
    });
    if (isConfirmed) await updateStatus(order, 'cancelled');
  }

  async function deleteDraft(): Promise<void> {
    if (await deleteOrder()) navigation.goBack();
  }

  const actions = {
    edit: {
      label: 'Edit and send',
      icon: 'create-outline',
      onPress: () => navigation.replace('OrderBuilder', {orderId: order.id}),
    },
    duplicate: {
      label: 'Duplicate order',
      description: 'A new draft with these products, at today’s prices',
      icon: 'copy-outline',
      onPress: () => navigation.push('OrderBuilder', {sourceOrderId: order.id}),
    },
    viewMessage: {label: 'View message', icon: 'chatbubble-ellipses-outline', onPress: onViewMessage},
    sendAgain: {label: 'Send again', icon: 'paper-plane-outline', onPress: onSendAgain},
    markReceived: {
      label: 'Mark as received',
      icon: 'checkmark-done',
      onPress: () => updateStatus(order, 'received'),
    },
    reopen: {
      label: 'Mark as not received',
      icon: 'arrow-undo-outline',
      onPress: () => updateStatus(order, 'sent'),
    },
    revertToDraft: {
      label: 'Back to draft',
      description: 'To change it, or if it never went out',
      icon: 'arrow-undo-outline',
      onPress: () => updateStatus(order, 'draft'),
    },
    cancel: {label: 'Cancel order', icon: 'close-circle-outline', isDestructive: true, onPress: cancelOrder},
    delete: {label: 'Delete draft', icon: 'trash-outline', isDestructive: true, onPress: deleteDraft},
  } satisfies Record<string, MenuAction>;

  const actionsByStatus: Record<OrderStatus, [MenuAction, ...MenuAction[]]> = {
    draft: [actions.edit, actions.viewMessage, actions.duplicate, actions.delete],
    sent: [
      actions.markReceived,
      actions.sendAgain,
      actions.viewMessage,
      actions.duplicate,
      actions.revertToDraft,
      actions.cancel,
    ],
    received: [actions.duplicate, actions.viewMessage, actions.reopen],
    cancelled: [actions.duplicate, actions.revertToDraft],
  };
  const [mainAction, ...menuActions] = actionsByStatus[order.status];
  return {mainAction, menuActions, isUpdating};
}
