import type {PriceAlert, PriceAlertPage} from '../../services/generatedApi';
import type {Write} from '../writeTypes';
import type {Overlay} from './overlay';

function isAtOrBefore(timestamp: string, limit: string): boolean {
  return Date.parse(timestamp) <= Date.parse(limit);
}

export const alertOverlay: Overlay<PriceAlert> = {
  create: () => [],

  update(alert, write) {
    if (write.operation === 'updateAlert' && write.args.id === alert.id)
      return {...alert, read: write.args.body.read};
    if (write.operation === 'markAllAlertsRead' && !alert.read) {
      return isAtOrBefore(alert.createdAt, write.args.body.createdUntil) ? {...alert, read: true} : alert;
    }
    return write.operation === 'deleteInvoice' && write.args.id === alert.invoiceId ? null : alert;
  },
};

/** The count on Home or an alert page, with queued read marks. Each updateAlert must change `read`. */
export function overlayUnreadCount(
  {
    unreadAlertCount,
    latestUnreadCreatedAt,
  }: Pick<PriceAlertPage, 'unreadAlertCount' | 'latestUnreadCreatedAt'>,
  writes: Write[],
): number {
  return writes.reduce((count, write) => {
    if (write.operation === 'updateAlert') return Math.max(0, count + (write.args.body.read ? -1 : 1));
    if (write.operation !== 'markAllAlertsRead') return count;
    return latestUnreadCreatedAt === null || isAtOrBefore(latestUnreadCreatedAt, write.args.body.createdUntil)
      ? 0
      : count;
  }, unreadAlertCount);
}
