import {useState, type ReactElement} from 'react';
import {Button} from '../../../components/Button';
import {useConfirm} from '../../../components/overlay/ConfirmContext';
import {useToast} from '../../../components/overlay/ToastContext';
import {useEraseAndSignOut} from '../../../features/auth/useSignOut';
import {getErrorMessage} from '../../../services/errorMessages';
import {useApiRequest} from '../../../services/useApiRequest';

/** A user with no business cannot reach Settings, where accounts are otherwise deleted. */
export function DeleteEmptyAccountButton({email}: {email: string}): ReactElement {
  const sendOperation = useApiRequest();
  const eraseAndSignOut = useEraseAndSignOut();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteAccount(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account?',
      message: `The account of ${email} will be deleted for good.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsDeleting(true);
    const {error} = await sendOperation('deleteAccount', undefined);
    setIsDeleting(false);
    if (error === undefined) await eraseAndSignOut();
    else showToast({tone: 'danger', message: getErrorMessage(error)});
  }

  return (
    <Button
      variant="dangerText"
      size="small"
      label="Delete account"
      isLoading={isDeleting}
      onPress={deleteAccount}
    />
  );
}
