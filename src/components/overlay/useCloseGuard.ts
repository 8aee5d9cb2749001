import {useConfirm, type ConfirmOptions} from './ConfirmContext';

export const DISCARD_CHANGES_CONFIRMATION: ConfirmOptions = {
  title: 'Discard your changes?',
  message: 'They haven’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Returns an onClose for a sheet with a form, which asks first while `isDirty`. */
export function useCloseGuard(isDirty: boolean, onClose: () => void): () => Promise<void> {
  const requestConfirmation = useConfirm();
  return async () => {
    if (!isDirty || (await requestConfirmation(DISCARD_CHANGES_CONFIRMATION))) onClose();
  };
}
