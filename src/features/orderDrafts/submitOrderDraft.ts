import type {PurchaseOrder} from '../../services/generatedApi';
import type {SubmitWrite, WriteOptions} from '../../sync/useWrite';
import type {WriteResult} from '../../sync/writeTypes';
import {formatOrderLabel} from '../orders/orderLabels';
import {getOrderContent, type OrderDraft} from './orderDraft';

/** Queues createOrder for a draft without a version, and updateOrder otherwise. */
export function submitOrderDraft(
  submitWrite: SubmitWrite,
  draft: OrderDraft,
  options: Omit<WriteOptions, 'label'>,
): Promise<WriteResult<PurchaseOrder>> {
  const {id, version} = draft;
  const content = getOrderContent(draft);
  const writeOptions = {...options, label: formatOrderLabel(draft)};
  return version === null
    ? submitWrite('createOrder', {body: {id, ...content}}, writeOptions)
    : submitWrite('updateOrder', {id, body: {version, ...content}}, writeOptions);
}
