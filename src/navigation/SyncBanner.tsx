import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Banner} from '../components/Banner';
import {useAppSelector} from '../store/hooks';
import {selectSyncStatus} from '../sync/syncStatus';

/** The strip below the header while the phone is offline or a write is held up. */
export function SyncBanner(): ReactElement | null {
  const navigation = useNavigation();
  const {kind, message, writeCount} = useAppSelector(selectSyncStatus);
  if (kind === 'synced' || kind === 'sending') return null;
  return (
    <Banner
      variant="strip"
      tone={kind === 'rejected' ? 'danger' : 'warning'}
      icon={kind === 'rejected' ? 'alert-circle-outline' : 'cloud-offline-outline'}
      message={message}
      onPress={writeCount > 0 ? () => navigation.navigate('WriteQueue') : undefined}
    />
  );
}
