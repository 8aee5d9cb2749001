import type {ReactElement} from 'react';
import {useToast} from '../../components/overlay/ToastContext';
import {revokeBusinessAccess} from '../../features/auth/membership';
import {useBusiness} from '../../features/auth/useBusiness';
import {useRuntime} from '../../runtime/RuntimeContext';
import type {ApiError} from '../../services/apiError';
import {useApiRequest} from '../../services/useApiRequest';
import {useAppDispatch} from '../../store/hooks';
import {logError} from '../../utils/logError';
import {DeletionForm} from './components/DeletionForm';

/** The deletion activates another business or onboarding, which replaces this screen. */
export function DeleteBusinessScreen(): ReactElement {
  const business = useBusiness();
  const dispatch = useAppDispatch();
  const sendOperation = useApiRequest();
  const {writeQueue} = useRuntime();
  const showToast = useToast();

  async function discardUnsentWrites(): Promise<void> {
    const writes = writeQueue.getSnapshot().writes.filter(write => write.businessId === business.id);
    for (const write of writes) await writeQueue.discard(write.id);
  }

  async function deleteBusiness(): Promise<ApiError | undefined> {
    const {error} = await sendOperation('deleteBusiness', {businessId: business.id});
    if (error) return error;
    // The refetch of the account that follows the request can fail.
    dispatch(revokeBusinessAccess(business.id));
    await discardUnsentWrites().catch(cause => logError('writeQueue.discard failed', cause));
    showToast({message: `${business.name} deleted`});
    return undefined;
  }

  return (
    <DeletionForm
      title="Delete business"
      description="All its invoices, photos, prices, suppliers and orders will be deleted, for you and for your staff. Your account stays."
      submitLabel="Delete this business"
      businesses={[business]}
      onDelete={deleteBusiness}
    />
  );
}
