import {useMemo} from 'react';
import {useApiQuery} from '../../services/useApiQuery';
import type {QueryState} from '../../services/useCachedQuery';
import {useIsRecordQueued} from '../../sync/overlays/useOverlay';
import type {GuideIndex} from './draftLines';

/** `guide` is undefined until it has loaded, and for a supplier that exists only in the write queue. */
export function useOrderGuide(supplierId: string): QueryState & {guide: GuideIndex | undefined} {
  const isSupplierQueued = useIsRecordQueued(supplierId);
  const {data, ...query} = useApiQuery('getOrderGuide', {id: supplierId}, {skip: isSupplierQueued});
  const guide = useMemo(() => data && new Map(data.items.map(item => [item.productId, item])), [data]);
  return {...query, guide};
}
