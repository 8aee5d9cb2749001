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
