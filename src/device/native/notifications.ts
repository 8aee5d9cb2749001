import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import colors from '../../theme/colors.json';
import {logError} from '../../utils/logError';
import type {KeyValueStorage, NotificationData, Notifications, PermissionStatus} from '../Device';

const PERMISSION_REQUESTED_KEY = 'device/notificationPermissionRequested';
const CHANNEL = {id: 'price-alerts', name: 'Price alerts', importance: AndroidImportance.HIGH};

type PressListener = (data: NotificationData) => void;

function toPermissionStatus({authorizationStatus}: NotificationSettings): PermissionStatus {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

function getNotificationData({data = {}}: Notification): NotificationData {
  return Object.fromEntries(Object.entries(data).map(([key, value]) => [key, String(value)]));
}

// Notifee renders the title and body as HTML on Android, and as plain text on iOS.
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

/** Registers Notifee's event handlers at once, because a press can start the app before any screen subscribes. */
export function createNotifications(storage: KeyValueStorage): Notifications {
  const listeners = new Set<PressListener>();
  // A cold start on Android reports one press twice: as a background event and as the initial notification.
  const pressedIds = new Set<string | undefined>();
  let undeliveredPress: NotificationData | null = null;

  function deliverPress(notification: Notification | undefined): void {
    if (!notification || pressedIds.has(notification.id)) return;
    pressedIds.add(notification.id);
    const data = getNotificationData(notification);
    if (listeners.size === 0) undeliveredPress = data;
    listeners.forEach(listener => listener(data));
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) deliverPress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async getPermissionStatus() {
      const status = toPermissionStatus(await notifee.getNotificationSettings());
      // Android reports DENIED before the first request too.
      if (Platform.OS !== 'android' || status !== 'denied') return status;
      return (await storage.getItem(PERMISSION_REQUESTED_KEY)) ? 'denied' : 'undetermined';
    },

    async requestPermission() {
      const settings = await notifee.requestPermission();
      await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return toPermissionStatus(settings);
    },

    async showNotification({id, title, body, data}) {
      pressedIds.delete(id);
      await notifee.createChannel(CHANNEL);
      await notifee.displayNotification({
        id,
        title: escapeText(title),
        body: escapeText(body),
        data,
        android: {
          channelId: CHANNEL.id,
          smallIcon: 'ic_notification',
          color: colors.light.primary,
          // Without pressAction, a press does not open the app.
          pressAction: {id: 'default'},
        },
      });
    },

    cancelAllNotifications() {
      undeliveredPress = null;
      return notifee.cancelAllNotifications();
    },

    subscribeToPresses(listener) {
      listeners.add(listener);
      if (undeliveredPress) listener(undeliveredPress);
      undeliveredPress = null;
      // iOS sends the launching press as a foreground event.
      if (Platform.OS === 'android') {
        notifee.getInitialNotification().then(
          initialPress => deliverPress(initialPress?.notification),
          error => logError('getInitialNotification', error),
        );
      }
      return () => listeners.delete(listener);
    },
  };
}
