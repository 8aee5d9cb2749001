import {defaultSerializeQueryArgs} from '@reduxjs/toolkit/query';
import type {AppThunk, RootState} from '../store/createAppStore';
import {api, type ListRequest} from './api';
import type {ApiError} from './apiError';
import type {ListOperation, QueryOperation, ScopedArgs} from './operations';

/** Identifies one entry of the RTK Query cache. Screens and the prefetcher build it the same way. */
export interface CachedQuery {
  endpointName: QueryOperation | 'pagedList' | 'fullList';
  args: {businessId: string} | undefined;
  cacheKey: string;
}

export interface CacheEntry<Data> {
  status: 'uninitialized' | 'pending' | 'fulfilled' | 'rejected';
  data?: Data;
  error?: ApiError;
  fulfilledTimeStamp?: number;
}

function describeQuery(endpointName: CachedQuery['endpointName'], args: CachedQuery['args']): CachedQuery {
  const serializeArgs = defaultSerializeQueryArgs as (options: object) => string;
  return {endpointName, args, cacheKey: serializeArgs({endpointName, queryArgs: args})};
}

/** An empty search and no search are the same request, and share a cache entry. */
function omitEmptyValues(args: object): object {
  return Object.fromEntries(Object.entries(args).filter(([, value]) => value !== undefined && value !== ''));
}

export const ACCOUNT_QUERY = describeQuery('getAccount', undefined);

export function describeOperationQuery<Name extends QueryOperation>(
  operation: Name,
  businessId: string,
  args: ScopedArgs<Name>,
): CachedQuery {
  return describeQuery(operation, {...omitEmptyValues(args), businessId});
}

export function describeListQuery<Name extends ListOperation>(
  endpointName: 'pagedList' | 'fullList',
  operation: Name,
  businessId: string,
  filters: ScopedArgs<Name>,
): CachedQuery {
  const args: ListRequest = {operation, businessId, filters: omitEmptyValues(filters)};
  return describeQuery(endpointName, args);
}

export function selectCacheEntry<Data>(state: RootState, cacheKey: string): CacheEntry<Data> | undefined {
  return state.api.queries[cacheKey] as CacheEntry<Data> | undefined;
}

type Initiate = (args: unknown, options: object) => AppThunk<Promise<unknown>>;

/** Fetches into the cache, or joins the request in flight. A failure is stored in the entry. */
export function fetchQuery(
  {endpointName, args}: CachedQuery,
  direction?: 'forward',
): AppThunk<Promise<void>> {
  return async dispatch => {
    const initiate = api.endpoints[endpointName].initiate as Initiate;
    await dispatch(initiate(args, {subscribe: false, forceRefetch: true, direction}));
  };
}
