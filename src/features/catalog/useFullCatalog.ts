import {useMemo} from 'react';
import {normalizeText} from '../../domain';
import type {Product, Supplier} from '../../services/generatedApi';
import {useFullList} from '../../services/useApiList';
import type {QueryOptions} from '../../services/useCachedQuery';
import {createProductOverlay, supplierOverlay} from '../../sync/overlays/catalog';
import {overlayRecords, type Overlay} from '../../sync/overlays/overlay';
import {useCategories, type CatalogList} from './useCatalog';

function sortByName<Item extends {name: string}>(items: Item[]): Item[] {
  return items
    .map(item => ({item, sortKey: normalizeText(item.name)}))
    .sort((a, b) => Number(a.sortKey > b.sortKey) - Number(a.sortKey < b.sortKey))
    .map(({item}) => item);
}

/** A queued write can move a record from either list to the other, so the two are read as one. */
function useCombinedList<Item extends {id: string; name: string}>(
  activeList: CatalogList<Item>,
  archivedList: CatalogList<Item>,
  overlay: Overlay<Item>,
): CatalogList<Item> {
  const items = useMemo(() => {
    const activeRecords = overlayRecords(overlay, activeList.items, activeList.writes);
    const activeIds = new Set(activeRecords.map(({id}) => id));
    const archivedRecords = overlayRecords(overlay, archivedList.items, archivedList.writes);
    const records = [...activeRecords, ...archivedRecords.filter(({id}) => !activeIds.has(id))];
    const hasWrites = activeList.writes.length > 0 || archivedList.writes.length > 0;
    return hasWrites ? sortByName(records) : records;
  }, [overlay, activeList.items, activeList.writes, archivedList.items, archivedList.writes]);

  async function refresh(): Promise<void> {
    await Promise.all([activeList.refresh(), archivedList.refresh()]);
  }

  return {...activeList, items, refresh};
}

/** Active and archived suppliers, with queued changes. Each of the two kinds is in name order. */
export function useAllSuppliers(options?: QueryOptions): CatalogList<Supplier> {
  return useCombinedList(
    useFullList('listSuppliers', {}, options),
    useFullList('listSuppliers', {archived: 'true'}, options),
    supplierOverlay,
  );
}

/** Active and archived products, with queued changes. Each of the two kinds is in name order. */
export function useAllProducts(options?: QueryOptions): CatalogList<Product> {
  const categories = useCategories({isCacheOnly: true}).items;
  const overlay = useMemo(() => createProductOverlay(categories), [categories]);
  return useCombinedList(
    useFullList('listProducts', {}, options),
    useFullList('listProducts', {archived: 'true'}, options),
    overlay,
  );
}
