import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import type {PermissionStatus} from '../../device/Device';
import {useDevice} from '../../device/DeviceContext';
import {logError} from '../../utils/logError';

function logPermissionError(error: unknown): void {
  logError('Reading or requesting the notification permission failed', error);
}

/** `status` is undefined until it is read, and is read again on return from the phone's settings. */
export function useNotificationPermission(): {
  status: PermissionStatus | undefined;
  requestPermission(): void;
} {
  const {notifications} = useDevice();
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    function readStatus(): void {
      notifications.getPermissionStatus().then(setStatus, logPermissionError);
    }
    readStatus();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') readStatus();
    });
    return () => subscription.remove();
  }, [notifications]);

  function requestPermission(): void {
    notifications.requestPermission().then(setStatus, logPermissionError);
  }

  return {status, requestPermission};
}
