import {useEffect, useEffectEvent} from 'react';
import type {Notifications} from '../../device/Device';
import {useDevice} from '../../device/DeviceContext';
import {useRuntime} from '../../runtime/RuntimeContext';
import {useApiQuery} from '../../services/useApiQuery';
import {useAppSelector, useAppStore} from '../../store/hooks';
import {logError} from '../../utils/logError';
import {useAccount} from '../auth/useAccount';
import {composeNotifications} from './composeNotifications';
import {fetchNewAlerts} from './fetchNewAlerts';

async function ensurePermission(notifications: Notifications): Promise<boolean> {
  const status = await notifications.getPermissionStatus();
  return (status === 'undetermined' ? await notifications.requestPermission() : status) === 'granted';
}

/** After each sync, shows a notification for each invoice with new alerts, in any of the user's businesses. */
export function useAlertNotifications(): void {
  const store = useAppStore();
  const {session} = useRuntime();
  const device = useDevice();
  const businesses = useAccount().data?.businesses ?? [];
  const revision = useAppSelector(state => state.sync.revision);
  const isIdle = useAppSelector(({sync}) => sync.isConnected && sync.sendingWriteId === null);
  // Changes without a new revision when a refresh of Home finds another member's alert.
  const latestUnreadCreatedAt = useApiQuery('getHome', {}, {isCacheOnly: true}).data?.latestUnreadCreatedAt;

  const notifyNewAlerts = useEffectEvent(async () => {
    const {languageTag} = device.getLocaleSettings();
    for (const {id, name} of businesses) {
      // Also fetched while notifications are off, so that turning them on shows no backlog.
      const alerts = await store.dispatch(fetchNewAlerts(id));
      if (alerts.length === 0 || !store.getState().preferences.areNotificationsEnabled) continue;
      if (!(await ensurePermission(device.notifications))) continue;
      // Signing out has already cancelled the notifications, and the next user must not see this one.
      if (session.getState().status !== 'signedIn') return;
      const businessName = businesses.length > 1 ? name : undefined;
      for (const notification of composeNotifications(alerts, {languageTag, businessName})) {
        await device.notifications.showNotification(notification);
      }
    }
  });

  useEffect(() => {
    if (isIdle) notifyNewAlerts().catch(error => logError('Showing alert notifications failed', error));
  }, [isIdle, revision, latestUnreadCreatedAt, businesses.length]);
}
