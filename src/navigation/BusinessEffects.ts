import {useAlertNotifications} from '../features/notifications/useAlertNotifications';
import {useNotificationPresses} from '../features/notifications/useNotificationPresses';
import {usePrefetch} from '../sync/usePrefetch';

/** Runs the hooks that work in the background for as long as a business is active. */
export function BusinessEffects(): null {
  usePrefetch();
  useAlertNotifications();
  useNotificationPresses();
  return null;
}
