import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {useConfirm} from '../../../components/overlay/ConfirmContext';
import {useToast} from '../../../components/overlay/ToastContext';
import type {InvoiceDraft} from '../../../features/invoiceDrafts/invoiceDraft';
import {useFormatters} from '../../../hooks/useFormatters';
import {getErrorMessage} from '../../../services/errorMessages';
import {useWrite} from '../../../sync/useWrite';
import {joinDetails} from '../../../utils/text';
import {describeFailure, describeRejectedFields} from '../reviewMessages';
import {useDeleteScan} from '../useDeleteScan';
import type {LoadedReview} from '../useReview';
import type {ReviewSubmission} from '../useReviewSubmission';

/** The outcome of an extraction that the form did not start from. */
export function ExtractionBanner({review}: {review: LoadedReview}): ReactElement | null {
  const {invoice, draft, discardEdits} = review;
  const navigation = useNavigation();
  const scanAgain = useDeleteScan(draft.id, () => navigation.dispatch(StackActions.replace('Scan')));
  const submitWrite = useWrite();
  const requestConfirmation = useConfirm();
  const showToast = useToast();

  async function retryExtraction(): Promise<void> {
    const result = await submitWrite('retryExtraction', {id: draft.id}, {timeoutMs: 0});
    if (result.status === 'rejected') showToast({tone: 'danger', message: getErrorMessage(result.error)});
  }

  async function replaceWithExtraction(): Promise<void> {
    const question = {
      title: 'Replace what you typed?',
      message: 'The lines we read take its place.',
      confirmLabel: 'Replace',
    };
    if (draft.lines.length === 0 || (await requestConfirmation(question))) await discardEdits();
  }

  if (invoice?.status === 'failed') {
    return (
      <>
        <Banner tone="danger" {...describeFailure(invoice.failureReason)} />
        <View className="flex-row gap-2.5">
          <Button
            variant="secondary"
            size="small"
            icon="refresh"
            label="Retry"
            className="flex-1"
            onPress={retryExtraction}
          />
          <Button
            variant="secondary"
            size="small"
            icon="camera-outline"
            label="Scan again"
            className="flex-1"
            onPress={scanAgain}
          />
        </View>
      </>
    );
  }
  const isTypedOverScan = draft.baseStatus === 'processing' || draft.baseStatus === 'failed';
  if (!isTypedOverScan || invoice?.status !== 'review' || invoice.pages.length === 0) return null;
  return (
    <Banner
      tone="primary"
      icon="sparkles-outline"
      message="We’ve finished reading this invoice"
      action={{label: 'Use it', onPress: replaceWithExtraction}}
    />
  );
}

export function SubmissionBanner({
  review,
  submission,
}: {
  review: LoadedReview;
  submission: ReviewSubmission;
}): ReactElement | null {
  const {error, recreate} = submission;
  if (review.invoice === undefined && review.query.error?.code === 'not_found') {
    return (
      <Banner
        tone="danger"
        message="Someone deleted this invoice"
        detail="Your edits are still here."
        action={{label: 'Keep as new', onPress: recreate}}
      />
    );
  }
  if (error === undefined || error.code === 'not_found') return null;
  const isConflict = error.code === 'version_conflict';
  return (
    <Banner
      tone="danger"
      message={getErrorMessage(error)}
      detail={describeRejectedFields(error) || 'Your edits are still here.'}
      action={isConflict ? {label: 'Choose', onPress: () => submission.setIsConflictOpen(true)} : undefined}
    />
  );
}

export function DuplicateBanner({duplicate}: Pick<InvoiceDraft, 'duplicate'>): ReactElement | null {
  const navigation = useNavigation();
  const {formatDate, formatMoney} = useFormatters();
  if (duplicate === null) return null;
  const {id, number, date, total, status} = duplicate;
  const routeName = status === 'confirmed' ? 'InvoiceDetail' : 'ReviewInvoice';
  return (
    <Banner
      icon="copy-outline"
      message="You may already have this invoice"
      detail={joinDetails([number, date && formatDate(date), total && formatMoney(total)])}
      onPress={() => navigation.dispatch(StackActions.push(routeName, {invoiceId: id}))}
    />
  );
}
