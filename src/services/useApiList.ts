import {useCallback, useMemo, useState} from 'react';
import {shallowEqual} from 'react-redux';
import {useBusiness} from '../features/auth/useBusiness';
import type {RootState} from '../store/createAppStore';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {api, type ListRequest} from './api';
import {isTransientError} from './apiError';
import {describeListQuery, fetchQuery} from './cachedQueries';
import type {ListItem, ListOperation, ListPage, OperationReply, ScopedArgs} from './operations';
import {useCachedQuery, type QueryOptions, type QueryState} from './useCachedQuery';

const FULL_LIST_MAX_AGE_MS = 60_000;

type ListData<Item> = Item[] | {pages: ListPage<Item>[]};

interface ListOptions<Item> extends QueryOptions {
  /** Applies the search and filters to cached items, until the server answers or when it cannot. */
  matchesFilters?(item: Item): boolean;
}

export interface ListState<Name extends ListOperation> extends QueryState {
  items: ListItem<Name>[];
  /** For the fields that a page has beside its items. */
  firstPage: OperationReply<Name> | undefined;
  /** `items` were found in the cache with `matchesFilters`, so there may be more on the server. */
  isPartial: boolean;
  hasMore: boolean;
  isLoadingMore: boolean;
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
): ListState<Name> {
  type Item = ListItem<Name>;
  const dispatch = useAppDispatch();
  const businessId = useBusiness().id;
  const {data, query, ...state} = useCachedQuery<{pages: ListPage<Item>[]}>(
    describeListQuery('pagedList', operation, businessId, filters),
    options,
  );

  const isReplyMissing = data === undefined && (state.error === undefined || isTransientError(state.error));
  const cachedLists = useAppSelector(
    rootState =>
      isReplyMissing && matchesFilters ? selectCachedLists<Item>(rootState, operation, businessId) : [],
    shallowEqual,
  );
  const fetchedItems = useMemo(() => data && removeDuplicates(getItems(data)), [data]);
  const cachedItems = useMemo(
    () => removeDuplicates(cachedLists.flatMap(getItems)).filter(item => matchesFilters?.(item)),
    [cachedLists, matchesFilters],
  );

  const hasMore = (data?.pages[data.pages.length - 1]?.nextCursor ?? null) !== null;
  const [isLoadingMore, setIsLoadingMore] = useState(false);
  const loadMore = useCallback(async () => {
    if (!hasMore) return;
    setIsLoadingMore(true);
    // RTK Query drops a request for the next page while the earlier pages are being refetched.
    await dispatch(api.util.getRunningQueryThunk('pagedList', query.args as ListRequest));
    await dispatch(fetchQuery(query, 'forward'));
    setIsLoadingMore(false);
  }, [dispatch, query, hasMore]);

  const isPartial = cachedLists.length > 0;
  return {
    ...state,
    items: fetchedItems ?? cachedItems,
    error: isPartial ? undefined : state.error,
    isLoading: state.isLoading && cachedItems.length === 0,
    isPartial,
    hasMore,
    isLoadingMore,
    firstPage: data?.pages[0] as OperationReply<Name> | undefined,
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
