import type {Device} from '../device/Device';
import {getScanDraftFiles} from '../features/invoicePages/scanDraft';
import {deleteKeysWithPrefix} from '../store/RecordStorage';
import {getUserKeyPrefix} from '../store/storageKeys';
import type {Runtime} from './startRuntime';

/** Removes what can be fetched again. The user's queued writes and drafts stay for their next sign-in. */
export async function clearCachedData(device: Device, userId: string): Promise<void> {
  await Promise.all([
    deleteKeysWithPrefix(device.storage, getUserKeyPrefix(userId, 'cache')),
    deleteKeysWithPrefix(device.storage, getUserKeyPrefix(userId, 'notifications')),
    device.fileStore.clearDownloads(),
    device.notifications.cancelAllNotifications(),
  ]);
}

export async function eraseUserData(device: Device, runtime: Runtime): Promise<void> {
  await runtime.stop();
  const queuedPages = runtime.writeQueue.getSnapshot().writes.flatMap(write => write.args.pages ?? []);
  const pages = [...queuedPages, ...getScanDraftFiles(runtime.store.getState().drafts)];
  await Promise.all(pages.map(page => device.fileStore.deleteFile(page)));
  await deleteKeysWithPrefix(device.storage, getUserKeyPrefix(runtime.userId));
}
