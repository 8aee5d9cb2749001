import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {ListSkeleton} from '../../components/Skeleton';
import {CurrencyContext} from '../../hooks/useFormatters';
import type {ScreenProps} from '../../navigation/routes';
import {ScreenHeader} from '../../navigation/ScreenHeader';
import {QueryErrorState} from '../../services/QueryErrorState';
import {ProcessingView} from './components/ProcessingView';
import {RejectedUploadView} from './components/RejectedUploadView';
import {ReviewForm} from './components/ReviewForm';
import {useReview} from './useReview';

function Review({invoiceId}: {invoiceId: string | undefined}): ReactElement {
  const review = useReview(invoiceId);
  const {query, invoice, upload, draft, isEdited, editDraft} = review;

  if (upload?.rejection) return <RejectedUploadView upload={upload} error={upload.rejection.error} />;
  if (invoice?.status === 'processing' && !isEdited) {
    return (
      <ProcessingView
        invoice={invoice}
        upload={upload}
        onEnterManually={() => editDraft(current => current)}
      />
    );
  }
  if (draft === undefined) {
    return (
      <Screen header={<ScreenHeader title="Review invoice" />}>
        <ScrollContent>{query.error ? <QueryErrorState query={query} /> : <ListSkeleton />}</ScrollContent>
      </Screen>
    );
  }
  return (
    <CurrencyContext value={draft.header.currency}>
      <ReviewForm key={review.resetCount} review={{...review, draft}} />
    </CurrencyContext>
  );
}

/** A rejected save is found by its invoice, so the `writeId` parameter is not needed. */
export function ReviewScreen({route}: ScreenProps<'ReviewInvoice'>): ReactElement {
  const invoiceId = route.params?.invoiceId;
  return <Review key={invoiceId} invoiceId={invoiceId} />;
}
