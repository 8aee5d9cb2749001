import type {ReactElement} from 'react';
import {Badge} from '../../components/Badge';
import type {OrderSummary} from '../../services/generatedApi';
import {ORDER_STATUS_LABELS} from './orderLabels';
import {useOrderWrites} from './useOrderWrites';

const STATUS_TONES = {draft: 'neutral', sent: 'primary', received: 'success', cancelled: 'danger'} as const;

/** A draft whose email is in the write queue shows the state of that email. */
export function OrderStatusBadge({order: {id, status}}: {order: OrderSummary}): ReactElement {
  const {emailWrite} = useOrderWrites(id);
  if (emailWrite === undefined || status !== 'draft') {
    return <Badge label={ORDER_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
  }
  if (emailWrite.rejection === undefined) return <Badge label="Not sent yet" tone="warning" />;
  const isOutcomeUnknown = emailWrite.rejection.error.code === 'email_outcome_unknown';
  return <Badge label={isOutcomeUnknown ? 'Check email' : 'Email failed'} tone="danger" />;
}
