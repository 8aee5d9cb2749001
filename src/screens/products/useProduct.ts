import {useAllProducts, useCategories} from '../../features/catalog/useCatalog';
import type {Unit} from '../../domain';
import type {Product, ProductDetail} from '../../services/generatedApi';
import {useApiQuery} from '../../services/useApiQuery';
import type {QueryState} from '../../services/useCachedQuery';
import {createProductOverlay} from '../../sync/overlays/catalog';
import {overlayRecord, type Overlaid} from '../../sync/overlays/overlay';
import {useIsRecordQueued} from '../../sync/overlays/useOverlay';

export type ProductQuery = QueryState & {data: ProductDetail | undefined};

interface ProductState {
  /** With queued changes. Comes from the cached list until the detail has loaded. */
  product: Overlaid<Product> | undefined;
  /** The unit of a queued change. Until it syncs, `product` and its prices keep the old one. */
  pendingBaseUnit: Unit | undefined;
  query: ProductQuery;
}

export function useProduct(id: string): ProductState {
  const query = useApiQuery('getProduct', {id}, {skip: useIsRecordQueued(id)});
  const listedProducts = useAllProducts({isCacheOnly: true}).items;
  const categories = useCategories({isCacheOnly: true}).items;
  if (query.error?.code === 'not_found') return {product: undefined, pendingBaseUnit: undefined, query};

  const product = query.data
    ? overlayRecord(createProductOverlay(categories), id, query.data, query.writes)
    : listedProducts.find(other => other.id === id);
  const queuedBaseUnit = query.writes
    .flatMap(write =>
      write.operation === 'updateProduct' && write.args.id === product?.id
        ? (write.args.body.baseUnit ?? [])
        : [],
    )
    .pop();
  return {product, pendingBaseUnit: queuedBaseUnit === product?.baseUnit ? undefined : queuedBaseUnit, query};
}
