import {useCallback} from 'react';
import {useConfirm} from '../../components/overlay/ConfirmContext';
import {useToast} from '../../components/overlay/ToastContext';
import {useDevice} from '../../device/DeviceContext';
import {useRuntime} from '../../runtime/RuntimeContext';
import {eraseUserData} from '../../runtime/clearUserData';
import {sendPublicRequest} from '../../services/httpClient';
import {buildRequest} from '../../services/operations';
import type {RootState} from '../../store/createAppStore';
import {formatCount} from '../../utils/formatCount';
import {logError} from '../../utils/logError';

function describeUnsentWork({sync, drafts}: RootState): string | null {
  const draftCount = Object.values(drafts.records).filter(draft => draft.isUnsentWork).length;
  const parts = [
    ...(sync.writes.length > 0 ? [formatCount(sync.writes.length, 'unsent change')] : []),
    ...(draftCount > 0 ? [formatCount(draftCount, 'unfinished draft')] : []),
  ];
  return parts.length > 0 ? parts.join(' and ') : null;
}

/** Signs out, after asking when there is unsent work. That work is kept for the user's next sign-in. */
export function useSignOut(): () => Promise<void> {
  const {session, store} = useRuntime();
  const requestConfirmation = useConfirm();
  const showToast = useToast();

  return useCallback(async () => {
    const unsentWork = describeUnsentWork(store.getState());
    const isConfirmed =
      unsentWork === null ||
      (await requestConfirmation({
        title: 'Sign out with unsent work?',
        message: `You have ${unsentWork}. Nobody else will get this work until you sign in on this phone again.`,
        confirmLabel: 'Sign out',
        cancelLabel: 'Stay signed in',
        isDestructive: true,
      }));
    if (!isConfirmed) return;

    const refreshToken = session.getRefreshToken();
    try {
      await session.signOut();
    } catch (error) {
      logError('Deleting the tokens from the keychain failed', error);
      showToast({tone: 'danger', message: 'You couldn’t be signed out. Try again.'});
      return;
    }
    // When this fails, as it does offline, the phone has forgotten the token and it expires unused.
    await sendPublicRequest(session, buildRequest('signOut', {body: {refreshToken}}));
  }, [session, store, requestConfirmation, showToast]);
}

/** For after the account is deleted: signs out, and also erases the user's queue, photos and drafts. */
export function useEraseAndSignOut(): () => Promise<void> {
  const runtime = useRuntime();
  const device = useDevice();
  return useCallback(async () => {
    await runtime.session.signOut('accountDeleted');
    await eraseUserData(device, runtime);
  }, [runtime, device]);
}
