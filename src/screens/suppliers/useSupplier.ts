import {useAllSuppliers} from '../../features/catalog/useCatalog';
import type {Supplier, SupplierDetail} from '../../services/generatedApi';
import {useApiQuery} from '../../services/useApiQuery';
import type {QueryState} from '../../services/useCachedQuery';
import {supplierOverlay} from '../../sync/overlays/catalog';
import {overlayRecord, type Overlaid} from '../../sync/overlays/overlay';
import {useIsRecordQueued} from '../../sync/overlays/useOverlay';

interface SupplierState {
  /** With queued changes. Comes from the cached list until the detail has loaded. */
  supplier: Overlaid<Supplier> | undefined;
  query: QueryState & {data: SupplierDetail | undefined};
}

export function useSupplier(id: string): SupplierState {
  const query = useApiQuery('getSupplier', {id}, {skip: useIsRecordQueued(id)});
  const listedSuppliers = useAllSuppliers({isCacheOnly: true}).items;
  if (query.error?.code === 'not_found') return {supplier: undefined, query};
  const supplier = query.data
    ? overlayRecord(supplierOverlay, id, query.data, query.writes)
    : listedSuppliers.find(other => other.id === id);
  return {supplier, query};
}
