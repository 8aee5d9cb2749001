import {useCallback, useEffect, useState} from 'react';
import {shallowEqual} from 'react-redux';
import {useIsScreenFocused} from '../hooks/useIsScreenFocused';
import {useAppDispatch, useAppSelector, useAppStore} from '../store/hooks';
import {selectOverlayWrites} from '../sync/selectors';
import type {Write} from '../sync/writeTypes';
import {createClientError, type ApiError} from './apiError';
import {fetchQuery, selectCacheEntry, type CachedQuery} from './cachedQueries';

const OFFLINE_ERROR = createClientError('network_error');

export interface QueryOptions {
  skip?: boolean;
  /** Reads the cache and sends no request. */
  isCacheOnly?: boolean;
  /** Refetches this long after each reply, while the screen is focused and online. */
  pollingIntervalMs?: number;
  /** Data younger than this is not refetched on focus. The default, 0, always refetches. */
  maxAgeMs?: number;
}

export interface QueryState {
  /** The last request's failure, or `network_error` when offline with nothing cached. Data may still exist. */
  error: ApiError | undefined;
  /** There is nothing to show yet, and no error. */
  isLoading: boolean;
  isFetching: boolean;
  refresh(): Promise<void>;
  /** The business's writes that the data does not include yet, oldest first. See sync/overlays/. */
  writes: Write[];
}

/** Keeps the first `query` object for as long as its cache key stays the same. */
function useStableQuery(query: CachedQuery): CachedQuery {
  const [stableQuery, setStableQuery] = useState(query);
  if (stableQuery.cacheKey === query.cacheKey) return stableQuery;
  setStableQuery(query);
  return query;
}

/** Shows the cache at once, and refetches when the screen gains focus or the entry becomes stale. */
export function useCachedQuery<Data>(
  requestedQuery: CachedQuery,
  {skip = false, isCacheOnly = false, pollingIntervalMs = 0, maxAgeMs = 0}: QueryOptions = {},
): QueryState & {data: Data | undefined; query: CachedQuery} {
  const query = useStableQuery(requestedQuery);
  const {cacheKey} = query;
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const entry = useAppSelector(state => (skip ? undefined : selectCacheEntry<Data>(state, cacheKey)));
  const isConnected = useAppSelector(state => state.sync.isConnected);
  const isStale = useAppSelector(({sync}) => (sync.requestedRevisions[cacheKey] ?? 0) < sync.revision);
  const writes = useAppSelector(state => selectOverlayWrites(state, query), shallowEqual);
  const isActive = useIsScreenFocused() && isConnected && !skip && !isCacheOnly;
  const isFetching = entry?.status === 'pending';

  useEffect(() => {
    const current = selectCacheEntry(store.getState(), cacheKey);
    const isRecent =
      current?.status === 'fulfilled' && Date.now() - (current.fulfilledTimeStamp ?? 0) < maxAgeMs;
    if (isActive && !isRecent) dispatch(fetchQuery(query));
  }, [store, dispatch, query, cacheKey, isActive, maxAgeMs]);

  // A request can start and end between two renders, so the next two effects also depend on `entry`.
  useEffect(() => {
    if (isActive && isStale && !isFetching) dispatch(fetchQuery(query));
  }, [dispatch, query, isActive, isStale, isFetching, entry]);

  useEffect(() => {
    if (!isActive || isFetching || pollingIntervalMs === 0) return;
    const timer = setTimeout(() => dispatch(fetchQuery(query)), pollingIntervalMs);
    return () => clearTimeout(timer);
  }, [dispatch, query, isActive, isFetching, pollingIntervalMs, entry]);

  const refresh = useCallback(async () => {
    if (!skip) await dispatch(fetchQuery(query));
  }, [dispatch, query, skip]);

  const requestError = entry?.status === 'rejected' ? entry.error : undefined;
  // RTK Query keeps an entry's data after a failure, but a deleted record must not stay on screen.
  const data = entry?.error?.code === 'not_found' ? undefined : entry?.data;
  const isUnavailable = !skip && !isConnected && !isFetching && data === undefined;
  const error = requestError ?? (isUnavailable ? OFFLINE_ERROR : undefined);
  const isLoading = !skip && data === undefined && error === undefined;
  return {data, error, isLoading, isFetching, refresh, writes, query};
}
