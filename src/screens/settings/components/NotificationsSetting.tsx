import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {SwitchRow} from '../../../components/form/SwitchRow';
import {useToast} from '../../../components/overlay/ToastContext';
import {useDevice} from '../../../device/DeviceContext';
import {preferencesChanged} from '../../../features/preferences/preferencesSlice';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {logError} from '../../../utils/logError';
import {useNotificationPermission} from '../useNotificationPermission';

export function NotificationsSetting(): ReactElement {
  const {links} = useDevice();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isEnabled = useAppSelector(state => state.preferences.areNotificationsEnabled);
  const {status, requestPermission} = useNotificationPermission();

  function setEnabled(areNotificationsEnabled: boolean): void {
    dispatch(preferencesChanged({areNotificationsEnabled}));
    if (areNotificationsEnabled && status === 'undetermined') requestPermission();
  }

  async function openAppSettings(): Promise<void> {
    try {
      await links.openAppSettings();
    } catch (error) {
      logError('links.openAppSettings failed', error);
      showToast({tone: 'danger', message: 'Open your phone’s settings, and choose Pricelark.'});
    }
  }

  return (
    <View>
      <SwitchRow
        icon="notifications-outline"
        label="Notifications"
        description={isEnabled ? 'For new price rises' : 'Rises still show in Alerts'}
        value={isEnabled}
        onChange={setEnabled}
      />
      {isEnabled && status === 'denied' && (
        <View className="pb-3.5">
          <Banner
            icon="notifications-off-outline"
            message="Blocked by your phone"
            detail="Open its settings to allow them."
            onPress={openAppSettings}
          />
        </View>
      )}
    </View>
  );
}
