import {findBlockedWrites} from './dependencies';
import type {QueueSnapshot, WriteQueue} from './WriteQueue';
import type {WriteResult} from './writeTypes';

function isDelayed({writes, transientError}: QueueSnapshot, writeId: string): boolean {
  return transientError !== null || findBlockedWrites(writes).some(write => write.id === writeId);
}

/** Resolves with the server's answer, or with `queued` after `timeoutMs` or once the write is delayed. */
export function waitForWrite(queue: WriteQueue, writeId: string, timeoutMs: number): Promise<WriteResult> {
  const queuedResult: WriteResult = {status: 'queued', writeId};
  if (timeoutMs === 0 || isDelayed(queue.getSnapshot(), writeId)) return Promise.resolve(queuedResult);

  return new Promise(resolve => {
    const timer = setTimeout(() => settle(queuedResult), timeoutMs);
    const unsubscribe = queue.subscribe(({snapshot, outcome}) => {
      if (outcome?.write.id === writeId) {
        const {data, error} = outcome.result;
        settle(error === undefined ? {status: 'synced', reply: data} : {status: 'rejected', error});
      } else if (isDelayed(snapshot, writeId)) {
        settle(queuedResult);
      }
    });

    function settle(result: WriteResult): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(result);
    }
  });
}
