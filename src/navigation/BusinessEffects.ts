import {useAlertNotifications} from '../features/notifications/useAlertNotifications';
import {useNotificationPresses} from '../features/notifications/useNotificationPresses';
import {useOrderDraftRecovery} from '../features/orderDrafts/useOrderDraftRecovery';
import {useOrderPrefetch} from '../features/orders/useOrderPrefetch';
import {usePrefetch} from '../sync/usePrefetch';

/** Runs the hooks that work in the background for as long as a business is active. */
export function BusinessEffects(): null {
  usePrefetch();
  useAlertNotifications();
  useNotificationPresses();
  useOrderPrefetch();
  useOrderDraftRecovery();
  return null;
}
