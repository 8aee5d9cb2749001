import type {ReactElement} from 'react';
import {useToast} from '../../components/overlay/ToastContext';
import {revokeBusinessAccess} from '../../features/auth/membership';
import {useBusiness} from '../../features/auth/useBusiness';
import type {ApiError} from '../../services/apiError';
import {useApiRequest} from '../../services/useApiRequest';
import {useAppDispatch} from '../../store/hooks';
import {DeletionForm} from './components/DeletionForm';

/** The deletion activates another business or onboarding, which replaces this screen. */
export function DeleteBusinessScreen(): ReactElement {
  const business = useBusiness();
  const dispatch = useAppDispatch();
  const sendOperation = useApiRequest();
  const showToast = useToast();

  async function deleteBusiness(): Promise<ApiError | undefined> {
    const {error} = await sendOperation('deleteBusiness', {businessId: business.id});
    if (error) return error;
    // The refetch of the account that follows the request can fail.
    dispatch(revokeBusinessAccess(business.id));
    showToast({message: `${business.name} deleted`});
    return undefined;
  }

  return (
    <DeletionForm
      title="Delete business"
      description="All its invoices, photos, prices, suppliers and orders are deleted, for you and for your staff. Your account stays."
      submitLabel="Delete this business"
      businesses={[business]}
      onDelete={deleteBusiness}
    />
  );
}
