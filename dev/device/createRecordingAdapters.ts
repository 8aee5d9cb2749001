import type {Camera, Device, NotificationData} from '../../src/device/Device';
import {APP_SETTINGS_URL, type SharedItem, type StubStateStore} from './stubState';

type PermissionMethods = Omit<Camera, 'View'>;

export interface RecordingAdapters extends Pick<
  Device,
  'clipboard' | 'links' | 'notifications' | 'shareSheet'
> {
  cameraPermission: PermissionMethods;
  pressNotification(notificationId: string): void;
}

/** The stub adapters that only read and write StubState. The browser preview and Jest share them. */
export function createRecordingAdapters({getState, setState}: StubStateStore): RecordingAdapters {
  const pressListeners = new Set<(data: NotificationData) => void>();
  let undeliveredPress: NotificationData | null = null;

  function createPermissionMethods(key: 'cameraPermission' | 'notificationPermission'): PermissionMethods {
    return {
      getPermissionStatus: async () => getState()[key],
      async requestPermission() {
        if (getState()[key] === 'undetermined') setState({[key]: getState().permissionResponse});
        return getState()[key];
      },
    };
  }

  async function recordUrl(url: string): Promise<void> {
    setState({openedUrls: [...getState().openedUrls, url]});
  }

  async function recordShare(item: SharedItem): Promise<boolean> {
    if (getState().isShareDismissed) return false;
    setState({sharedItems: [...getState().sharedItems, item]});
    return true;
  }

  function getNotificationsExcept(notificationId: string) {
    return getState().notifications.filter(({id}) => id !== notificationId);
  }

  return {
    cameraPermission: createPermissionMethods('cameraPermission'),
    clipboard: {copyText: async clipboardText => setState({clipboardText})},
    links: {
      isWhatsAppInstalled: async () => getState().isWhatsAppInstalled,
      openUrl: recordUrl,
      openAppSettings: () => recordUrl(APP_SETTINGS_URL),
    },
    shareSheet: {shareText: text => recordShare({text}), shareFile: recordShare},
    notifications: {
      ...createPermissionMethods('notificationPermission'),
      async showNotification(notification) {
        if (getState().notificationPermission !== 'granted') return;
        setState({notifications: [...getNotificationsExcept(notification.id), notification]});
      },
      cancelAllNotifications: async () => setState({notifications: []}),
      subscribeToPresses(listener) {
        pressListeners.add(listener);
        if (undeliveredPress) listener(undeliveredPress);
        undeliveredPress = null;
        return () => pressListeners.delete(listener);
      },
    },
    pressNotification(notificationId) {
      const notification = getState().notifications.find(({id}) => id === notificationId);
      if (!notification) throw new Error(`No notification with id ${notificationId} is displayed`);
      setState({notifications: getNotificationsExcept(notificationId)});
      if (pressListeners.size === 0) undeliveredPress = notification.data;
      pressListeners.forEach(listener => listener(notification.data));
    },
  };
}
