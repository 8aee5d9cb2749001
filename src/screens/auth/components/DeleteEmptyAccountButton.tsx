import {useState, type ReactElement} from 'react';
import {Button} from '../../../components/Button';
import {useToast} from '../../../components/overlay/ToastContext';
import {useDeleteAccount} from '../../../features/auth/useDeleteAccount';
import {getErrorMessage} from '../../../services/errorMessages';

/** A user with no business cannot reach Settings, where accounts are otherwise deleted. */
export function DeleteEmptyAccountButton(): ReactElement {
  const deleteAccount = useDeleteAccount();
  const showToast = useToast();
  const [isDeleting, setIsDeleting] = useState(false);

  async function submitDeletion(): Promise<void> {
    setIsDeleting(true);
    const error = await deleteAccount([]);
    setIsDeleting(false);
    if (error) showToast({tone: 'danger', message: getErrorMessage(error)});
  }

  return (
    <Button
      variant="dangerText"
      size="small"
      label="Delete account"
      isLoading={isDeleting}
      onPress={submitDeletion}
    />
  );
}
