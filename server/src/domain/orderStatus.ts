export const ORDER_STATUSES = ['draft', 'sent', 'received', 'cancelled'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** sent → sent is sending again; received → sent and cancelled → draft undo a mistaken tap. */
const NEXT_STATUSES: Record<OrderStatus, readonly OrderStatus[]> = {
  draft: ['draft', 'sent', 'cancelled'],
  sent: ['draft', 'sent', 'received', 'cancelled'],
  received: ['sent', 'received'],
  cancelled: ['draft', 'cancelled'],
};

export function isOrderTransitionAllowed(currentStatus: OrderStatus, nextStatus: OrderStatus): boolean {
  return NEXT_STATUSES[currentStatus].includes(nextStatus);
}

interface SendState {
  status: OrderStatus;
  channel: 'whatsapp' | 'email' | null;
  sentAt: string | null;
}

interface StatusUpdate {
  status?: OrderStatus;
  channel?: 'whatsapp' | null;
}

/**
 * An update to `sent` is a hand-off when it starts from a draft or names a channel. Otherwise it undoes
 * `received`, and keeps `channel` and `sentAt`.
 */
export function applyStatusUpdate(order: SendState, update: StatusUpdate, timestamp: string): SendState {
  const {status = order.status, channel = 'whatsapp'} = update;
  if (status === 'draft') return {status, channel: null, sentAt: null};
  const isHandOff = update.status === 'sent' && (order.status === 'draft' || update.channel !== undefined);
  return isHandOff
    ? {status, channel, sentAt: timestamp}
    : {status, channel: order.channel, sentAt: order.sentAt};
}
