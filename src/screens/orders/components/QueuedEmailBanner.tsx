import type {ReactElement} from 'react';
import {Banner} from '../../../components/Banner';
import {useToast} from '../../../components/overlay/ToastContext';
import {useRuntime} from '../../../runtime/RuntimeContext';
import {useAppSelector} from '../../../store/hooks';
import {selectSendingWriteId} from '../../../sync/selectors';
import type {Write} from '../../../sync/writeTypes';

/** `write` is a pending sendOrderEmail. */
export function QueuedEmailBanner({write}: {write: Write}): ReactElement {
  const {writeQueue} = useRuntime();
  const showToast = useToast();
  const isInFlight = useAppSelector(selectSendingWriteId) === write.id;

  async function cancelEmail(): Promise<void> {
    if (!(await writeQueue.discard(write.id))) {
      return showToast({tone: 'danger', message: 'Too late to cancel: the email is already on its way.'});
    }
    showToast(
      write.wasAttempted
        ? {
            tone: 'neutral',
            message: 'Stopped, but it may already have gone. Ask the supplier before sending it again.',
          }
        : {message: 'Email cancelled'},
    );
  }

  if (isInFlight) return <Banner tone="primary" icon="paper-plane-outline" message="Sending the email…" />;
  return (
    <Banner
      icon="time-outline"
      message={write.wasAttempted ? 'Sending was interrupted' : 'Not sent yet'}
      detail={
        write.wasAttempted
          ? 'Pricelark will try again, and won’t send it twice.'
          : 'It goes out once Pricelark is open and online.'
      }
      action={{label: 'Cancel email', onPress: cancelEmail}}
    />
  );
}
