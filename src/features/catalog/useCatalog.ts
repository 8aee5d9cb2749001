import {useMemo} from 'react';
import {normalizeText} from '../../domain';
import type {Category, Product, Supplier} from '../../services/generatedApi';
import {useFullList} from '../../services/useApiList';
import type {QueryOptions, QueryState} from '../../services/useCachedQuery';
import {categoryOverlay, createProductOverlay, supplierOverlay} from '../../sync/overlays/catalog';
import {overlayRecords, type Overlaid, type Overlay, type OverlayContext} from '../../sync/overlays/overlay';
import {useBusiness} from '../auth/useBusiness';

type CatalogRecord = {id: string; name: string; archived?: boolean};
export type CatalogList<Item> = QueryState & {items: Overlaid<Item>[]};

function sortByName<Item extends CatalogRecord>(items: Item[]): Item[] {
  return items
    .map(item => ({item, sortKey: normalizeText(item.name)}))
    .sort((a, b) => Number(a.sortKey > b.sortKey) - Number(a.sortKey < b.sortKey))
    .map(({item}) => item);
}

function useOverlaidList<Item extends CatalogRecord>(
  list: CatalogList<Item>,
  overlay: Overlay<Item>,
): CatalogList<Item> {
  const {items: cachedItems, writes} = list;
  const items = useMemo(
    () =>
      writes.length === 0
        ? cachedItems
        : sortByName(overlayRecords(overlay, cachedItems, writes).filter(item => !item.archived)),
    [overlay, cachedItems, writes],
  );
  return {...list, items};
}

/** Every category by name, with queued changes. */
export function useCategories(options?: QueryOptions): CatalogList<Category> {
  return useOverlaidList(useFullList('listCategories', {}, options), categoryOverlay);
}

/** Every supplier that is not archived, by name, with queued changes. */
export function useSuppliers(options?: QueryOptions): CatalogList<Supplier> {
  return useOverlaidList(useFullList('listSuppliers', {}, options), supplierOverlay);
}

/** Every product that is not archived, by name, with queued changes. */
export function useProducts(options?: QueryOptions): CatalogList<Product> {
  const categories = useCategories({isCacheOnly: true}).items;
  const overlay = useMemo(() => createProductOverlay(categories), [categories]);
  return useOverlaidList(useFullList('listProducts', {}, options), overlay);
}

/** The names that invoice and order overlays need. Reads the prefetched lists, and sends no request. */
export function useOverlayContext(): OverlayContext {
  const {currency} = useBusiness();
  const suppliers = useSuppliers({isCacheOnly: true}).items;
  const products = useProducts({isCacheOnly: true}).items;
  return useMemo(() => ({currency, suppliers, products}), [currency, suppliers, products]);
}
