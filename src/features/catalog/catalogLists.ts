import {useCallback, useMemo} from 'react';
import {normalizeText} from '../../domain';
import type {QueryState} from '../../services/useCachedQuery';
import {overlayRecords, type Overlaid, type Overlay} from '../../sync/overlays/overlay';

type CatalogRecord = {id: string; name: string};
export type CatalogList<Item> = QueryState & {items: Overlaid<Item>[]};

export function sortByName<Item extends CatalogRecord>(items: Item[]): Item[] {
  return items
    .map(item => ({item, sortKey: normalizeText(item.name)}))
    .sort((a, b) => Number(a.sortKey > b.sortKey) - Number(a.sortKey < b.sortKey))
    .map(({item}) => item);
}

/** A queued write can move a record from either list to the other, so the two are read as one. */
export function useCombinedList<Item extends CatalogRecord>(
  activeList: CatalogList<Item>,
  archivedList: CatalogList<Item>,
  overlay: Overlay<Item>,
): CatalogList<Item> {
  const items = useMemo(() => {
    const activeRecords = overlayRecords(overlay, activeList.items, activeList.writes);
    const activeIds = new Set(activeRecords.map(({id}) => id));
    const archivedItems = archivedList.items.filter(({id}) => !activeIds.has(id));
    // Created records come from the active list alone.
    const archivedRecords = overlayRecords<Item, Item>(
      {...overlay, create: () => []},
      archivedItems,
      archivedList.writes,
    );
    const records = [...activeRecords, ...archivedRecords];
    const hasWrites =
      activeList.writes.length > 0 ||
      archivedRecords.some((record, index) => record !== archivedItems[index]);
    return hasWrites ? sortByName(records) : records;
  }, [overlay, activeList.items, activeList.writes, archivedList.items, archivedList.writes]);

  const {refresh: refreshActiveList} = activeList;
  const {refresh: refreshArchivedList} = archivedList;
  const refresh = useCallback(async () => {
    await Promise.all([refreshActiveList(), refreshArchivedList()]);
  }, [refreshActiveList, refreshArchivedList]);

  return {...activeList, items, refresh};
}

export function useActiveItems<Item extends {archived: boolean}>(list: CatalogList<Item>): CatalogList<Item> {
  const items = useMemo(() => list.items.filter(item => !item.archived), [list.items]);
  return {...list, items};
}
