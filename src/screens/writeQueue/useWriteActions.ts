import {CommonActions, useNavigation} from '@react-navigation/native';
import {useConfirm} from '../../components/overlay/ConfirmContext';
import {useToast} from '../../components/overlay/ToastContext';
import {useBusiness} from '../../features/auth/useBusiness';
import {useRuntime} from '../../runtime/RuntimeContext';
import {createClientError} from '../../services/apiError';
import {getErrorMessage} from '../../services/errorMessages';
import {useApiRequest} from '../../services/useApiRequest';
import {getRecordId, type Write} from '../../sync/writeTypes';
import {logError} from '../../utils/logError';
import {describeWrite} from './describeWrite';
import {getEditRoute} from './getEditRoute';

const ORDER_OPERATIONS = ['updateOrder', 'sendOrderEmail'];

interface WriteActions {
  /** Undefined when no screen edits this write, or it belongs to another business. */
  editWrite: (() => void) | undefined;
  retryWrite(): Promise<void>;
  /** Resolves a version conflict by sending the write over the server's current version. */
  overwriteRecord(): Promise<void>;
  discardWrite(): Promise<void>;
}

export function useWriteActions(write: Write): WriteActions {
  const {writeQueue} = useRuntime();
  const navigation = useNavigation();
  const sendOperation = useApiRequest();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const editRoute = write.businessId === useBusiness().id ? getEditRoute(write) : undefined;

  async function changeQueue(change: () => Promise<void>): Promise<void> {
    try {
      await change();
    } catch (error) {
      logError(`Changing queued write ${write.id} failed`, error);
      showToast({tone: 'danger', message: getErrorMessage(createClientError('storage_failed'))});
    }
  }

  async function overwriteRecord(): Promise<void> {
    const args = {id: getRecordId(write) ?? '', businessId: write.businessId};
    const {data, error} = await sendOperation(
      ORDER_OPERATIONS.includes(write.operation) ? 'getOrder' : 'getInvoice',
      args,
    );
    if (error === undefined) await writeQueue.retry(write.id, data.version);
    else showToast({tone: 'danger', message: getErrorMessage(error)});
  }

  async function discardWrite(): Promise<void> {
    const {title, details} = describeWrite(write);
    const consequence =
      write.operation === 'uploadInvoice'
        ? 'Its pages will be deleted from this phone.'
        : 'It won’t be sent.';
    const mayHaveArrived = write.wasAttempted && write.rejection === undefined;
    const isConfirmed = await requestConfirmation({
      title: `Discard “${[title, ...details.slice(0, 1)].join(' · ')}”?`,
      message: mayHaveArrived ? `${consequence} An earlier attempt may already have arrived.` : consequence,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (isConfirmed && !(await writeQueue.discard(write.id))) {
      showToast({message: 'It’s already on its way, so it can’t be discarded.'});
    }
  }

  return {
    editWrite:
      editRoute && (() => navigation.dispatch(CommonActions.navigate(editRoute.name, editRoute.params))),
    retryWrite: () => changeQueue(() => writeQueue.retry(write.id)),
    overwriteRecord: () => changeQueue(overwriteRecord),
    discardWrite: () => changeQueue(discardWrite),
  };
}
