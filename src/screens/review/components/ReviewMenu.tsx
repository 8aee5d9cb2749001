import type {ReactElement} from 'react';
import {ActionMenuSheet, type MenuAction} from '../../../components/overlay/ActionMenuSheet';
import {useConfirm} from '../../../components/overlay/ConfirmContext';
import {getSupplierName} from '../../../features/invoiceDrafts/invoiceDraft';
import {useDeleteInvoice} from '../../../features/invoiceDrafts/useDeleteInvoice';
import type {LoadedReview} from '../useReview';
import type {ReviewSubmission} from '../useReviewSubmission';

interface ReviewMenuProps {
  review: LoadedReview;
  submission: ReviewSubmission;
  visible: boolean;
  onClose(): void;
}

export function ReviewMenu({review, submission, ...sheetProps}: ReviewMenuProps): ReactElement {
  const {draft, isEdited, rejectedSave, discardEdits} = review;
  const deleteInvoice = useDeleteInvoice(draft.id);
  const requestConfirmation = useConfirm();
  const isConfirmed = draft.baseStatus === 'confirmed';
  const supplierName = getSupplierName(draft.header);

  async function confirmDiscard(): Promise<void> {
    const question = {
      title: 'Discard your edits?',
      message: 'What you changed on this phone will be lost.',
      confirmLabel: 'Discard',
      isDestructive: true,
    };
    if (await requestConfirmation(question)) await discardEdits();
  }

  async function confirmDeletion(): Promise<void> {
    const name = supplierName ? `this invoice from ${supplierName}` : 'this invoice';
    if (await deleteInvoice({name, isConfirmed})) submission.leave();
  }

  const actions: MenuAction[] = [];
  if (!isConfirmed) {
    actions.push({
      label: 'Save for later',
      description: 'Anyone in your business can finish it.',
      icon: 'time-outline',
      onPress: () => submission.submit('saveForLater'),
    });
  }
  if (isEdited || rejectedSave)
    actions.push({label: 'Discard my edits', icon: 'arrow-undo-outline', onPress: confirmDiscard});
  if (draft.baseStatus !== 'new')
    actions.push({
      label: 'Delete invoice',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: confirmDeletion,
    });
  return <ActionMenuSheet {...sheetProps} title={supplierName ?? 'This invoice'} actions={actions} />;
}
