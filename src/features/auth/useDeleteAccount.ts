import {useConfirm} from '../../components/overlay/ConfirmContext';
import {useToast} from '../../components/overlay/ToastContext';
import type {ApiError} from '../../services/apiError';
import {useApiRequest} from '../../services/useApiRequest';
import {useAccount} from './useAccount';
import {useEraseAndSignOut} from './useSignOut';

/**
 * The returned function takes the ids of the owned businesses whose names the user has typed, and asks
 * for a confirmation when there are none. It resolves with the error when a request fails.
 */
export function useDeleteAccount(): (confirmedBusinessIds: string[]) => Promise<ApiError | undefined> {
  const {refresh} = useAccount();
  const sendOperation = useApiRequest();
  const eraseAndSignOut = useEraseAndSignOut();
  const requestConfirmation = useConfirm();
  const showToast = useToast();

  return async confirmedBusinessIds => {
    // The server deletes every owned business, and the cache can lack one that was created on another phone.
    const account = await sendOperation('getAccount', undefined);
    if (account.error) return account.error;
    const unconfirmedBusiness = account.data.businesses.find(
      ({id, role}) => role === 'owner' && !confirmedBusinessIds.includes(id),
    );
    if (unconfirmedBusiness) {
      await refresh();
      showToast({
        tone: 'neutral',
        message: `Nothing was deleted, because you also own ${unconfirmedBusiness.name}.`,
      });
      return undefined;
    }

    const isConfirmed =
      confirmedBusinessIds.length > 0 ||
      (await requestConfirmation({
        title: 'Delete your account?',
        message: `The account of ${account.data.user.email} will be deleted for good.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      }));
    if (!isConfirmed) return undefined;

    const {error} = await sendOperation('deleteAccount', undefined);
    if (error === undefined) await eraseAndSignOut();
    return error;
  };
}
