import type {FileStore, KeyValueStorage} from '../device/Device';
import {RecordStorage} from '../store/RecordStorage';
import {getUserKeyPrefix} from '../store/storageKeys';
import type {SendWrite} from './sendWrite';
import {VersionChains, versionChainSchema} from './VersionChains';
import {WriteLog} from './WriteLog';
import {WriteQueue} from './WriteQueue';
import {storedWriteSchema} from './writeTypes';

const WRITE_QUEUE_VERSION = 1;

interface WriteQueueDependencies {
  userId: string;
  storage: KeyValueStorage;
  fileStore: Pick<FileStore, 'deleteFile'>;
  sendWrite: SendWrite;
}

export function createWriteQueue({
  userId,
  storage,
  fileStore,
  sendWrite,
}: WriteQueueDependencies): WriteQueue {
  const writeStorage = new RecordStorage({
    storage,
    keyPrefix: getUserKeyPrefix(userId, 'writes'),
    version: WRITE_QUEUE_VERSION,
    schema: storedWriteSchema,
  });
  const chainStorage = new RecordStorage({
    storage,
    keyPrefix: getUserKeyPrefix(userId, 'versions'),
    version: WRITE_QUEUE_VERSION,
    schema: versionChainSchema,
  });
  return new WriteQueue(new WriteLog(writeStorage, fileStore), new VersionChains(chainStorage), sendWrite);
}
