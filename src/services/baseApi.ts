import {createApi, type BaseQueryFn} from '@reduxjs/toolkit/query';
import type {ApiError} from './apiError';
import type {ApiRequest, SendRequest} from './httpClient';

export interface ThunkExtra {
  sendRequest: SendRequest;
}

const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = (request, {extra}) =>
  (extra as ThunkExtra).sendRequest(request);

/**
 * Tags, refetchOnFocus and refetchOnReconnect are not used: each deletes the entries that no screen
 * is showing, and those are the offline cache. sync/syncSlice.ts marks entries stale instead, and
 * store/apiCache.ts evicts them.
 */
export const baseApi = createApi({
  baseQuery,
  keepUnusedDataFor: Infinity,
  endpoints: () => ({}),
});
