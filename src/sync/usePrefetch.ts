import {useEffect, useRef} from 'react';
import {useBusiness} from '../features/auth/useBusiness';
import {DEFAULT_REPORT_PERIOD, getDateRange} from '../features/periods/period';
import {
  describeListQuery,
  describeOperationQuery,
  fetchQuery,
  type CachedQuery,
} from '../services/cachedQueries';
import {useAppSelector, useAppStore} from '../store/hooks';
import {getToday} from '../utils/getToday';

/** After the first run, a burst of writes causes one prefetch, and the visible screen fetches first. */
const REPEAT_DELAY_MS = 3000;

/** What is available offline before the user has opened it. Each must have the arguments that its screen uses. */
function listPrefetchQueries(businessId: string, today: string): CachedQuery[] {
  return [
    describeOperationQuery('getHome', businessId, {}),
    describeListQuery('pagedList', 'listInvoices', businessId, {}),
    describeListQuery('pagedList', 'listAlerts', businessId, {}),
    describeListQuery('pagedList', 'listOrders', businessId, {}),
    describeOperationQuery('getReport', businessId, {
      group: 'month',
      ...getDateRange(DEFAULT_REPORT_PERIOD, today),
    }),
    describeListQuery('fullList', 'listSuppliers', businessId, {}),
    describeListQuery('fullList', 'listCategories', businessId, {}),
    describeListQuery('fullList', 'listProducts', businessId, {}),
    describeListQuery('fullList', 'listSuppliers', businessId, {archived: 'true'}),
    describeListQuery('fullList', 'listProducts', businessId, {archived: 'true'}),
  ];
}

/** Refreshes the offline cache, one request at a time, whenever it becomes stale and no write is being sent. */
export function usePrefetch(): void {
  const store = useAppStore();
  const {id: businessId, timeZone} = useBusiness();
  const revision = useAppSelector(state => state.sync.revision);
  const isIdle = useAppSelector(({sync}) => sync.isConnected && sync.sendingWriteId === null);
  const hasRun = useRef(false);

  useEffect(() => {
    if (!isIdle) return;
    let isCancelled = false;

    async function prefetchQueries(): Promise<void> {
      hasRun.current = true;
      for (const query of listPrefetchQueries(businessId, getToday(timeZone))) {
        if (isCancelled) return;
        const isStale = (store.getState().sync.loadedRevisions[query.cacheKey] ?? 0) < revision;
        if (isStale) await store.dispatch(fetchQuery(query));
      }
    }

    const timer = setTimeout(prefetchQueries, hasRun.current ? REPEAT_DELAY_MS : 0);
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [store, businessId, timeZone, revision, isIdle]);
}
