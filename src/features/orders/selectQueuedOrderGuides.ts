import {describeOperationQuery, selectCacheEntry} from '../../services/cachedQueries';
import type {OrderGuide} from '../../services/generatedApi';
import type {RootState} from '../../store/createAppStore';
import {selectQueuedWrites} from '../../sync/selectors';

/** The cached order guide of each supplier that a queued order names, by supplier id. */
export function selectQueuedOrderGuides(state: RootState): Record<string, OrderGuide | undefined> {
  const entries = selectQueuedWrites(state).flatMap(write => {
    if (write.operation !== 'createOrder' && write.operation !== 'updateOrder') return [];
    const {supplierId} = write.args.body;
    if (supplierId === undefined) return [];
    const {cacheKey} = describeOperationQuery('getOrderGuide', write.businessId, {id: supplierId});
    return [[supplierId, selectCacheEntry<OrderGuide>(state, cacheKey)?.data] as const];
  });
  return Object.fromEntries(entries);
}
