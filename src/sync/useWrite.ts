import {useCallback} from 'react';
import {useBusiness} from '../features/auth/useBusiness';
import {useIsMountedRef} from '../hooks/useIsMountedRef';
import {useRuntime} from '../runtime/RuntimeContext';
import {createClientError} from '../services/apiError';
import {useAppSelector} from '../store/hooks';
import {logError} from '../utils/logError';
import {selectQueuedWrites} from './selectors';
import {waitForWrite} from './waitForWrite';
import type {StoredWrite, Write, WriteArgs, WriteOperation, WriteReply, WriteResult} from './writeTypes';

const DEFAULT_TIMEOUT_MS = 4000;

export interface WriteOptions {
  /** Names the record on the "Waiting to sync" screen, such as "Dale Dairy · 77310". */
  label?: string;
  /** How long to wait for the server before resolving with `queued`. 0 resolves once the write is stored. */
  timeoutMs?: number;
  /** The rejected write that this one corrects: the `writeId` route parameter. */
  replacedWriteId?: string;
}

export type SubmitWrite = <Name extends WriteOperation>(
  operation: Name,
  args: WriteArgs<Name>,
  options?: WriteOptions,
) => Promise<WriteResult<WriteReply<Name>>>;

/**
 * The one way to change the active business's data, online or not. The returned function never throws.
 * After `rejected` the caller still holds the content, so the write leaves the queue; one that has
 * photos, corrects an earlier write or has lost its screen stays on "Waiting to sync".
 */
export function useWrite(): SubmitWrite {
  const {writeQueue, store} = useRuntime();
  const businessId = useBusiness().id;
  const isMounted = useIsMountedRef();

  return useCallback(
    async <Name extends WriteOperation>(
      operation: Name,
      args: WriteArgs<Name>,
      {label, timeoutMs = DEFAULT_TIMEOUT_MS, replacedWriteId}: WriteOptions = {},
    ) => {
      try {
        const existingIds = writeQueue.getSnapshot().writes.map(write => write.id);
        const newWrite = {businessId, operation, args: args as StoredWrite['args'], label};
        const write = await writeQueue.enqueue(newWrite, replacedWriteId);
        const result = await waitForWrite(
          writeQueue,
          write.id,
          store.getState().sync.isConnected ? timeoutMs : 0,
        );
        const isContentRetained =
          isMounted.current && write.args.pages === undefined && !existingIds.includes(write.id);
        if (result.status === 'rejected' && isContentRetained) await writeQueue.discard(write.id);
        return result as WriteResult<WriteReply<Name>>;
      } catch (error) {
        logError(`Storing a ${operation} write failed`, error);
        return {status: 'rejected', error: createClientError('storage_failed')};
      }
    },
    [writeQueue, store, businessId, isMounted],
  );
}

/** The pending or rejected write with this id, for a form that corrects it. */
export function useQueuedWrite(writeId: string | undefined): Write | undefined {
  return useAppSelector(state => selectQueuedWrites(state).find(write => write.id === writeId));
}
