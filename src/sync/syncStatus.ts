import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from '../store/createAppStore';
import {formatCount} from '../utils/formatCount';
import type {StoredWrite} from './writeTypes';

export interface SyncStatus {
  kind: 'synced' | 'sending' | 'retrying' | 'offline' | 'rejected';
  message: string;
  writeCount: number;
}

function describePendingWrites(writes: StoredWrite[]): string {
  return writes.every(write => write.operation === 'uploadInvoice')
    ? `${formatCount(writes.length, 'scan')} will upload later`
    : `${formatCount(writes.length, 'change')} will sync later`;
}

function describeStatus(
  writes: StoredWrite[],
  isConnected: boolean,
  isRetrying: boolean,
): Omit<SyncStatus, 'writeCount'> {
  const rejectedCount = writes.filter(write => write.rejection !== undefined).length;
  if (rejectedCount > 0) {
    const message = `${formatCount(rejectedCount, 'change')} couldn’t be saved`;
    return {kind: 'rejected', message: isConnected ? message : `Offline · ${message}`};
  }
  if (!isConnected) {
    return {
      kind: 'offline',
      message: `Offline · ${writes.length > 0 ? describePendingWrites(writes) : 'showing saved data'}`,
    };
  }
  if (writes.length === 0) return {kind: 'synced', message: 'Everything is synced'};
  if (isRetrying)
    return {kind: 'retrying', message: `Can’t reach Pricelark · ${describePendingWrites(writes)}`};
  return {kind: 'sending', message: `Syncing ${formatCount(writes.length, 'change')}…`};
}

export const selectSyncStatus = createSelector(
  [
    (state: RootState) => state.sync.writes,
    (state: RootState) => state.sync.isConnected,
    (state: RootState) => state.sync.transientError !== null,
  ],
  (writes, isConnected, isRetrying): SyncStatus => ({
    ...describeStatus(writes, isConnected, isRetrying),
    writeCount: writes.length,
  }),
);
