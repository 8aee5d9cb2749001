import type {ReactElement} from 'react';
import type {BilledLine} from '../../../domain';
import {toPricedLine} from '../../../features/invoiceDrafts/draftAmounts';
import {editHeader} from '../../../features/invoiceDrafts/draftEdits';
import {hasLineErrors} from '../../../features/invoiceDrafts/draftErrors';
import type {DraftLine} from '../../../features/invoiceDrafts/invoiceDraft';
import {getLineName} from '../../../features/invoiceDrafts/lineText';
import {InvoiceOrderCard} from '../../../features/orders/InvoiceOrderCard';
import type {LoadedReview} from '../useReview';

function toBilledLine(line: DraftLine): BilledLine {
  return {...toPricedLine(line), productId: line.product?.id ?? null, productName: getLineName(line)};
}

export function ReviewOrderCard({review: {draft, editDraft}}: {review: LoadedReview}): ReactElement {
  const {supplier, orderId, currency} = draft.header;
  return (
    <InvoiceOrderCard
      supplierId={supplier?.id ?? null}
      orderId={orderId}
      currency={currency}
      lines={orderId === null ? [] : draft.lines.filter(line => !hasLineErrors(line)).map(toBilledLine)}
      onOrderChange={nextOrderId => editDraft(current => editHeader(current, {orderId: nextOrderId}))}
    />
  );
}
