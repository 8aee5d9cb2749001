import {useMemo} from 'react';
import {shallowEqual} from 'react-redux';
import type {Category, Product, Supplier} from '../../services/generatedApi';
import {useFullList} from '../../services/useApiList';
import type {QueryOptions} from '../../services/useCachedQuery';
import {useAppSelector} from '../../store/hooks';
import {categoryOverlay, createProductOverlay, supplierOverlay} from '../../sync/overlays/catalog';
import {overlayRecords, type OverlayContext} from '../../sync/overlays/overlay';
import {useBusiness} from '../auth/useBusiness';
import {selectQueuedOrderGuides} from '../orders/selectQueuedOrderGuides';
import {sortByName, useActiveItems, useCombinedList, type CatalogList} from './catalogLists';

/** Every category by name, with queued changes. */
export function useCategories(options?: QueryOptions): CatalogList<Category> {
  const list = useFullList('listCategories', {}, options);
  const {items: cachedItems, writes} = list;
  const items = useMemo(
    () =>
      writes.length === 0 ? cachedItems : sortByName(overlayRecords(categoryOverlay, cachedItems, writes)),
    [cachedItems, writes],
  );
  return {...list, items};
}

/** Active and archived suppliers, with queued changes. Each of the two kinds is in name order. */
export function useAllSuppliers(options?: QueryOptions, archivedOptions = options): CatalogList<Supplier> {
  return useCombinedList(
    useFullList('listSuppliers', {}, options),
    useFullList('listSuppliers', {archived: 'true'}, archivedOptions),
    supplierOverlay,
  );
}

/** Active and archived products, with queued changes. Each of the two kinds is in name order. */
export function useAllProducts(options?: QueryOptions, archivedOptions = options): CatalogList<Product> {
  const categories = useCategories({isCacheOnly: true}).items;
  const overlay = useMemo(() => createProductOverlay(categories), [categories]);
  return useCombinedList(
    useFullList('listProducts', {}, options),
    useFullList('listProducts', {archived: 'true'}, archivedOptions),
    overlay,
  );
}

/** Every supplier that is not archived, by name, with queued changes. */
export function useSuppliers(options?: QueryOptions): CatalogList<Supplier> {
  return useActiveItems(useAllSuppliers(options, {isCacheOnly: true}));
}

/** Every product that is not archived, by name, with queued changes. */
export function useProducts(options?: QueryOptions): CatalogList<Product> {
  return useActiveItems(useAllProducts(options, {isCacheOnly: true}));
}

/** The names and prices that invoice and order overlays need. Reads the prefetched lists, and sends no request. */
export function useOverlayContext(): OverlayContext {
  const {currency} = useBusiness();
  const suppliers = useSuppliers({isCacheOnly: true}).items;
  const products = useProducts({isCacheOnly: true}).items;
  const orderGuides = useAppSelector(selectQueuedOrderGuides, shallowEqual);
  return useMemo(
    () => ({currency, suppliers, products, orderGuides}),
    [currency, suppliers, products, orderGuides],
  );
}
