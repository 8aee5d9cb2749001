import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useToast} from '../../components/overlay/ToastContext';
import {useBusiness} from '../../features/auth/useBusiness';
import {useProducts} from '../../features/catalog/useCatalog';
import {toInvoiceUpdate} from '../../features/invoiceDrafts/draftRequests';
import {getSupplierName, type InvoiceDraft} from '../../features/invoiceDrafts/invoiceDraft';
import type {ScreenProps} from '../../navigation/routes';
import {useLeaveGuard} from '../../navigation/useLeaveGuard';
import type {ApiError} from '../../services/apiError';
import {getErrorMessage} from '../../services/errorMessages';
import {useApiRequest} from '../../services/useApiRequest';
import {useWrite} from '../../sync/useWrite';
import type {WriteResult} from '../../sync/writeTypes';
import {joinDetails} from '../../utils/text';
import type {LoadedReview} from './useReview';

/** `saveForLater` stores an unfinished review on the server, for a colleague or another day. */
type SubmissionIntent = 'confirm' | 'saveForLater';

export interface ReviewSubmission {
  isSubmitting: boolean;
  /** Why the last save was refused, here or later from the queue. */
  error: ApiError | undefined;
  isConflictOpen: boolean;
  setIsConflictOpen(isOpen: boolean): void;
  submit(intent: SubmissionIntent): Promise<void>;
  /** Repeats the last submission over the server's current version. */
  overwrite(): Promise<void>;
  /** Creates the invoice again, without its pages, after someone deleted it. */
  recreate(): Promise<void>;
  /** Closes the screen without the question about unsaved edits. */
  leave(): void;
}

export function useReviewSubmission({
  draft,
  isEdited,
  rejectedSave,
  editDraft,
  deleteStoredDraft,
  query,
}: LoadedReview): ReviewSubmission {
  const navigation = useNavigation<ScreenProps<'ReviewInvoice'>['navigation']>();
  const businessId = useBusiness().id;
  const products = useProducts({isCacheOnly: true}).items;
  const submitWrite = useWrite();
  const sendOperation = useApiRequest();
  const showToast = useToast();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [error, setError] = useState<ApiError>();
  const [isConflictOpen, setIsConflictOpen] = useState(false);
  const lastIntent = useRef<SubmissionIntent>('confirm');
  const isConfirmed = draft.baseStatus === 'confirmed';
  const label = joinDetails([getSupplierName(draft.header), draft.header.number]) || undefined;

  // An unconfirmed invoice keeps its draft. Edits to a confirmed one would otherwise seem saved.
  const allowLeaving = useLeaveGuard(
    isConfirmed && isEdited && !isSubmitting,
    {
      title: 'Discard your changes?',
      message: 'The invoice stays as it was.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    },
    deleteStoredDraft,
  );

  function leave(): void {
    allowLeaving();
    navigation.goBack();
  }

  /** Created empty, so that only the save that follows can be refused. */
  function queueCreation(): Promise<WriteResult> {
    return submitWrite('createInvoice', {body: {id: draft.id}}, {label, timeoutMs: 0});
  }

  async function queueDraft(submitted: InvoiceDraft, intent: SubmissionIntent): Promise<WriteResult> {
    const {id, baseStatus} = submitted;
    const creation = baseStatus === 'new' ? await queueCreation() : undefined;
    if (creation?.status === 'rejected') return creation;
    // Editing also stops the form from following the invoice, which the queued write is about to change.
    editDraft(() => ({...submitted, baseStatus: creation ? 'review' : baseStatus}));
    const operation = intent === 'confirm' && !isConfirmed ? 'confirmInvoice' : 'updateInvoice';
    return submitWrite(
      operation,
      {id, body: toInvoiceUpdate(submitted, products)},
      {label, replacedWriteId: rejectedSave?.id},
    );
  }

  async function submitDraft(submitted: InvoiceDraft, intent: SubmissionIntent): Promise<void> {
    lastIntent.current = intent;
    setIsSubmitting(true);
    setError(undefined);
    const result = await queueDraft(submitted, intent);
    if (result.status === 'rejected') {
      setIsSubmitting(false);
      setError(result.error);
      setIsConflictOpen(result.error.code === 'version_conflict');
      await query.refresh();
      return;
    }
    deleteStoredDraft();
    if (!navigation.isFocused()) return;
    if (intent === 'confirm' && !isConfirmed) {
      navigation.replace('InvoiceDetail', {invoiceId: submitted.id, isJustConfirmed: true});
      return;
    }
    showToast({message: result.status === 'synced' ? 'Invoice saved' : 'Saved. It will sync later.'});
    leave();
  }

  async function overwrite(): Promise<void> {
    const current = await sendOperation('getInvoice', {id: draft.id, businessId});
    if (current.error === undefined)
      await submitDraft({...draft, version: current.data.version}, lastIntent.current);
    else setError(current.error);
  }

  async function recreate(): Promise<void> {
    const result = await queueCreation();
    if (result.status === 'rejected') showToast({tone: 'danger', message: getErrorMessage(result.error)});
    else editDraft(current => ({...current, baseStatus: 'review', version: 1}));
  }

  return {
    isSubmitting,
    error: error ?? rejectedSave?.rejection?.error,
    isConflictOpen,
    setIsConflictOpen,
    submit: intent => submitDraft(draft, intent),
    overwrite,
    recreate,
    leave,
  };
}
