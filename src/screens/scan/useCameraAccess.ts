import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import type {PermissionStatus} from '../../device/Device';
import {useDevice} from '../../device/DeviceContext';
import {logError} from '../../utils/logError';

export type CameraAccess = PermissionStatus | 'checking' | 'unavailable';

/** Requests the permission once `isNeeded`, and notices a grant that was made in the phone's settings. */
export function useCameraAccess(isNeeded: boolean): {
  access: CameraAccess;
  reportFailure(error: unknown): void;
  retry(): void;
} {
  const {camera} = useDevice();
  const [access, setAccess] = useState<CameraAccess>('checking');
  const isChecking = isNeeded && access === 'checking';

  function reportFailure(error: unknown): void {
    logError('The camera is unavailable', error);
    setAccess('unavailable');
  }

  useEffect(() => {
    async function requestAccess(): Promise<void> {
      const status = await camera.getPermissionStatus();
      setAccess(status);
      if (status === 'undetermined') setAccess(await camera.requestPermission());
    }
    if (isChecking) requestAccess().catch(reportFailure);
  }, [camera, isChecking]);

  useEffect(() => {
    if (access !== 'denied') return undefined;
    const subscription = AppState.addEventListener('change', async appState => {
      if (appState === 'active' && (await camera.getPermissionStatus()) === 'granted') setAccess('granted');
    });
    return () => subscription.remove();
  }, [camera, access]);

  return {access, reportFailure, retry: () => setAccess('checking')};
}
