import {useCallback, useMemo} from 'react';
import {shallowEqual} from 'react-redux';
import {useBusiness} from '../features/auth/useBusiness';
import type {RootState} from '../store/createAppStore';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import type {ListRequest} from './api';
import {isTransientError} from './apiError';
import {describeListQuery, fetchQuery} from './cachedQueries';
import type {ListItem, ListOperation, ListPage, ScopedArgs} from './operations';
import {useCachedQuery, type QueryOptions, type QueryState} from './useCachedQuery';

const FULL_LIST_MAX_AGE_MS = 60_000;

type ListData<Item> = Item[] | {pages: ListPage<Item>[]};

interface ListOptions<Item> extends QueryOptions {
  /** Applies the search and filters to cached items, until the server answers or when it cannot. */
  matchesFilters?(item: Item): boolean;
}

export interface ListState<Item> extends QueryState {
  items: Item[];
  /** `items` were found in the cache with `matchesFilters`, so there may be more on the server. */
  isPartial: boolean;
  hasMore: boolean;
  loadMore(): void;
}

function getItems<Item>(data: ListData<Item>): Item[] {
  return Array.isArray(data) ? data : data.pages.flatMap(page => page.items);
}

/** Keeps each id's first occurrence. A row that moves while the user scrolls can arrive twice. */
function removeDuplicates<Item>(items: Item[]): Item[] {
  const itemsById = new Map<unknown, Item>();
  for (const item of items) {
    const id = (item as {id?: string}).id ?? item;
    if (!itemsById.has(id)) itemsById.set(id, item);
  }
  return [...itemsById.values()];
}

/** The data of every cached list of one operation, the least filtered first. */
function selectCachedLists<Item>(state: RootState, operation: string, businessId: string): ListData<Item>[] {
  return Object.values(state.api.queries)
    .map(entry => ({request: entry?.originalArgs as ListRequest | undefined, data: entry?.data}))
    .flatMap(({request, data}) =>
      request?.operation === operation && request.businessId === businessId && data !== undefined
        ? [{filterCount: Object.keys(request.filters).length, data: data as ListData<Item>}]
        : [],
    )
    .sort((a, b) => a.filterCount - b.filterCount)
    .map(({data}) => data);
}

/** Reads a keyset-paginated list for infinite scroll. The first page is kept for offline use. */
export function useApiList<Name extends ListOperation>(
  operation: Name,
  filters: ScopedArgs<Name>,
  {matchesFilters, ...options}: ListOptions<ListItem<Name>> = {},
): ListState<ListItem<Name>> {
  type Item = ListItem<Name>;
  const dispatch = useAppDispatch();
  const businessId = useBusiness().id;
  const {data, query, ...state} = useCachedQuery<{pages: ListPage<Item>[]}>(
    describeListQuery('pagedList', operation, businessId, filters),
    options,
  );

  const isServerSilent = data === undefined && (state.error === undefined || isTransientError(state.error));
  const cachedLists = useAppSelector(
    rootState =>
      isServerSilent && matchesFilters ? selectCachedLists<Item>(rootState, operation, businessId) : [],
    shallowEqual,
  );
  const fetchedItems = useMemo(() => data && removeDuplicates(getItems(data)), [data]);
  const cachedItems = useMemo(
    () => removeDuplicates(cachedLists.flatMap(getItems)).filter(item => matchesFilters?.(item)),
    [cachedLists, matchesFilters],
  );

  const hasMore = (data?.pages[data.pages.length - 1]?.nextCursor ?? null) !== null;
  const loadMore = useCallback(() => {
    if (hasMore) dispatch(fetchQuery(query, 'forward'));
  }, [dispatch, query, hasMore]);

  const isPartial = cachedLists.length > 0;
  return {
    ...state,
    items: fetchedItems ?? cachedItems,
    error: isPartial ? undefined : state.error,
    isLoading: state.isLoading && cachedItems.length === 0,
    isPartial,
    hasMore,
    loadMore,
  };
}

/** Reads every page of a list, for pickers and for lists that are searched on the phone. */
export function useFullList<Name extends ListOperation>(
  operation: Name,
  filters: ScopedArgs<Name>,
  options?: QueryOptions,
): QueryState & {items: ListItem<Name>[]} {
  const query = describeListQuery('fullList', operation, useBusiness().id, filters);
  const {data, ...state} = useCachedQuery<ListItem<Name>[]>(query, {
    maxAgeMs: FULL_LIST_MAX_AGE_MS,
    ...options,
  });
  const items = useMemo(() => removeDuplicates(data ?? []), [data]);
  return {...state, items};
}
