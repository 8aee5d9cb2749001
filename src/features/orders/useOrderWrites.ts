import {shallowEqual} from 'react-redux';
import {useRuntime} from '../../runtime/RuntimeContext';
import {useAppSelector} from '../../store/hooks';
import {selectQueuedWrites} from '../../sync/selectors';
import {getRecordId, type Write} from '../../sync/writeTypes';

interface OrderWrites {
  /** The order's pending and rejected writes, in queue order. */
  writes: Write[];
  /** The order's last email in the queue, pending or rejected. */
  emailWrite: Write | undefined;
  /** Discards the writes that match, except one that is in flight. */
  discardWrites(predicate: (write: Write) => boolean): Promise<void>;
}

export function isRejected(write: Write): boolean {
  return write.rejection !== undefined;
}

export function isRejectedEmail(write: Write): boolean {
  return write.operation === 'sendOrderEmail' && isRejected(write);
}

export function useOrderWrites(orderId: string | undefined): OrderWrites {
  const {writeQueue} = useRuntime();
  const writes = useAppSelector(
    state =>
      selectQueuedWrites(state).filter(write => orderId !== undefined && getRecordId(write) === orderId),
    shallowEqual,
  );
  return {
    writes,
    emailWrite: writes.filter(write => write.operation === 'sendOrderEmail').pop(),
    async discardWrites(predicate) {
      // Last first, because discarding a write rejects those that depend on it.
      for (const write of writes.filter(predicate).reverse()) await writeQueue.discard(write.id);
    },
  };
}
