import {useEffect} from 'react';
import {
  describeOperationQuery,
  fetchQuery,
  selectCacheEntry,
  type CachedQuery,
} from '../../services/cachedQueries';
import type {OrderSummary, PurchaseOrder, Supplier} from '../../services/generatedApi';
import {useApiList, useFullList} from '../../services/useApiList';
import type {RootState} from '../../store/createAppStore';
import {useAppSelector, useAppStore} from '../../store/hooks';
import {selectIsConnected} from '../../sync/selectors';
import {useBusiness} from '../auth/useBusiness';

const MAX_ORDER_COUNT = 20;
const MAX_GUIDE_COUNT = 20;
const GUIDE_MAX_AGE_MS = 24 * 60 * 60 * 1000;

function listStaleOrderQueries(state: RootState, businessId: string, orders: OrderSummary[]): CachedQuery[] {
  const openOrders = orders.filter(({status}) => status === 'draft' || status === 'sent');
  return openOrders.slice(0, MAX_ORDER_COUNT).flatMap(({id, version}) => {
    const query = describeOperationQuery('getOrder', businessId, {id});
    const cachedVersion = selectCacheEntry<PurchaseOrder>(state, query.cacheKey)?.data?.version ?? 0;
    return cachedVersion < version ? [query] : [];
  });
}

function listStaleGuideQueries(state: RootState, businessId: string, suppliers: Supplier[]): CachedQuery[] {
  return suppliers
    .flatMap(({id, lastInvoiceDate}) => (lastInvoiceDate ? [{id, time: Date.parse(lastInvoiceDate)}] : []))
    .sort((a, b) => b.time - a.time)
    .slice(0, MAX_GUIDE_COUNT)
    .map(({id}) => describeOperationQuery('getOrderGuide', businessId, {id}))
    .filter(
      ({cacheKey}) =>
        Date.now() - (selectCacheEntry(state, cacheKey)?.fulfilledTimeStamp ?? 0) > GUIDE_MAX_AGE_MS,
    );
}

/** Caches the open orders and the guides of the latest suppliers, one request at a time, for use offline. */
export function useOrderPrefetch(): void {
  const store = useAppStore();
  const businessId = useBusiness().id;
  const isConnected = useAppSelector(selectIsConnected);
  const orders = useApiList('listOrders', {}, {isCacheOnly: true}).firstPage?.items;
  const suppliers = useFullList('listSuppliers', {}, {isCacheOnly: true}).items;

  useEffect(() => {
    if (!isConnected) return;
    let isCancelled = false;

    async function prefetchQueries(): Promise<void> {
      const queries = [
        ...listStaleOrderQueries(store.getState(), businessId, orders ?? []),
        ...listStaleGuideQueries(store.getState(), businessId, suppliers),
      ];
      for (const query of queries) {
        if (isCancelled) return;
        await store.dispatch(fetchQuery(query));
      }
    }

    prefetchQueries();
    return () => {
      isCancelled = true;
    };
  }, [store, businessId, isConnected, orders, suppliers]);
}
