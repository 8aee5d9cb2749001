import {useMemo} from 'react';
import {useOverlayContext} from '../../features/catalog/useCatalog';
import {useApiQuery} from '../../services/useApiQuery';
import type {Invoice, PurchaseOrder} from '../../services/generatedApi';
import type {QueryOptions, QueryState} from '../../services/useCachedQuery';
import {useAppSelector} from '../../store/hooks';
import {getRecordId, isCreate, type Write} from '../writeTypes';
import {createInvoiceOverlay} from './invoices';
import {createOrderOverlay} from './orders';
import {overlayRecord, overlayRecords, type Overlaid, type Overlay, type OverlayContext} from './overlay';

type CreateOverlay<Value extends {id: string}> = (context: OverlayContext) => Overlay<Value>;
export type RecordQuery<Value> = QueryState & {data: Overlaid<Value> | undefined};

/** A list's items with its `writes` applied. `createOverlay` must be a module-level function. */
export function useOverlaidItems<Value extends {id: string}, Extended extends Value>(
  createOverlay: CreateOverlay<Value>,
  items: Extended[] | undefined,
  writes: Write[],
): Overlaid<Extended | Value>[] {
  const context = useOverlayContext();
  return useMemo(
    () => overlayRecords(createOverlay(context), items ?? [], writes),
    [createOverlay, context, items, writes],
  );
}

/** True while the record exists only in the queue, so that fetching it would give 404. */
export function useIsRecordQueued(id: string | undefined): boolean {
  return useAppSelector(state =>
    state.sync.writes.some(write => isCreate(write) && getRecordId(write) === id),
  );
}

function useOverlaidRecord<Value extends {id: string}>(
  createOverlay: CreateOverlay<Value>,
  id: string,
  query: QueryState & {data: Value | undefined},
): RecordQuery<Value> {
  const context = useOverlayContext();
  const {data: cached, writes} = query;
  const data = useMemo(
    () => overlayRecord(createOverlay(context), id, cached, writes),
    [createOverlay, context, id, cached, writes],
  );
  // The reply to an earlier write must not bring back a record that has since been deleted.
  if (query.error?.code === 'not_found') return query;
  return {...query, data, isLoading: query.isLoading && data === undefined};
}

/** One invoice with queued changes, including an invoice that the server does not have yet. */
export function useInvoice(id: string, options?: QueryOptions): RecordQuery<Invoice> {
  const isQueued = useIsRecordQueued(id);
  const query = useApiQuery('getInvoice', {id}, {...options, skip: isQueued || options?.skip});
  return useOverlaidRecord(createInvoiceOverlay, id, query);
}

/** One order with queued changes, including an order that the server does not have yet. */
export function useOrder(id: string, options?: QueryOptions): RecordQuery<PurchaseOrder> {
  const isQueued = useIsRecordQueued(id);
  const query = useApiQuery('getOrder', {id}, {...options, skip: isQueued || options?.skip});
  return useOverlaidRecord(createOrderOverlay, id, query);
}
