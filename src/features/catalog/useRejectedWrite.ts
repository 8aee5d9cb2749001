import {useAppSelector} from '../../store/hooks';
import {selectQueuedWrites} from '../../sync/selectors';
import {getRecordId, isCreate, type Write} from '../../sync/writeTypes';

/** The write that a form corrects: the one named by `writeId`, or the rejected create of the record. */
export function useRejectedWrite(writeId: string | undefined, recordId: string): Write | undefined {
  return useAppSelector(state =>
    selectQueuedWrites(state).find(
      write =>
        write.rejection !== undefined &&
        (write.id === writeId || (isCreate(write) && getRecordId(write) === recordId)),
    ),
  );
}
