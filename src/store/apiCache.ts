import {createAction, type Reducer} from '@reduxjs/toolkit';
import {QueryStatus} from '@reduxjs/toolkit/query';
import {z} from 'zod';
import {api} from '../services/api';
import type {ApiError} from '../services/apiError';
import type {SliceCodec} from './createPersistConfig';
import {estimateUtf8Bytes, MAX_VALUE_BYTES} from './RecordStorage';

/** Increase when a reply changes in a way that screens cannot read from an older entry. */
export const API_CACHE_VERSION = 2;
export const MAX_CACHE_BYTES = 4_000_000;
const MAX_CACHE_ENTRY_COUNT = 300;
/** Leaves room for the record's envelope. */
const MAX_ENTRY_BYTES = MAX_VALUE_BYTES - 1000;
/** Evicted last: the app cannot start, or fill a picker, without them. */
const PINNED_ENDPOINTS = ['getAccount', 'fullList'];

export type ApiState = ReturnType<typeof api.reducer>;
type QueryEntry = NonNullable<ApiState['queries'][string]>;

const pageSchema = z.object({items: z.array(z.looseObject({})), nextCursor: z.string().nullable()});
const pagedDataSchema = z.object({pages: z.array(pageSchema), pageParams: z.array(z.string().nullable())});
const entrySchema = z.object({originalArgs: z.unknown().optional(), fulfilledTimeStamp: z.number()});

export const storedEntrySchema = z.union([
  entrySchema.extend({endpointName: z.literal('pagedList'), data: pagedDataSchema}),
  entrySchema.extend({endpointName: z.literal('fullList'), data: z.array(z.looseObject({}))}),
  entrySchema.extend({
    endpointName: z.string().refine(name => name in api.endpoints && !name.endsWith('List')),
    data: z.union([z.looseObject({}), z.array(z.unknown())]),
  }),
]) as z.ZodType<StoredEntry>;

export interface StoredEntry {
  endpointName: string;
  originalArgs?: unknown;
  fulfilledTimeStamp: number;
  data: unknown;
}

/** Keeps a paged list's first page, and as much of a full list as fits in one stored value. */
function toStoredEntry(entry: StoredEntry): {storedEntry: StoredEntry; byteCount: number} {
  const {endpointName, originalArgs, fulfilledTimeStamp} = entry;
  let {data} = entry;
  if (endpointName === 'pagedList') {
    data = {pages: (data as {pages: unknown[]}).pages.slice(0, 1), pageParams: [null]};
  }
  const storedEntry = {endpointName, originalArgs, fulfilledTimeStamp, data};
  const byteCount = estimateUtf8Bytes(JSON.stringify(storedEntry));
  if (byteCount <= MAX_ENTRY_BYTES || !Array.isArray(data)) return {storedEntry, byteCount};
  const itemCount = Math.floor((data.length * MAX_ENTRY_BYTES) / byteCount);
  return toStoredEntry({...storedEntry, data: data.slice(0, itemCount)});
}

function hasData(entry: QueryEntry | undefined): entry is QueryEntry & StoredEntry {
  const isDeleted = (entry?.error as ApiError | undefined)?.code === 'not_found';
  return entry?.data !== undefined && entry.fulfilledTimeStamp !== undefined && !isDeleted;
}

/** Every visit refetches, so the time of the last fetch is the time of the last use. */
function sortByRetention(queries: ApiState['queries']): [string, StoredEntry][] {
  const isPinned = (entry: StoredEntry) => Number(PINNED_ENDPOINTS.includes(entry.endpointName));
  return Object.entries(queries)
    .flatMap(([key, entry]): [string, StoredEntry][] => (hasData(entry) ? [[key, entry]] : []))
    .sort(([, a], [, b]) => isPinned(b) - isPinned(a) || b.fulfilledTimeStamp - a.fulfilledTimeStamp);
}

/** An entry with data is stored whatever its status, so a refetch that fails or is killed loses nothing. */
export function createApiCacheCodec(): SliceCodec<ApiState, StoredEntry> {
  const measuredEntries = new WeakMap<object, ReturnType<typeof toStoredEntry> & {timeStamp: number}>();

  function measureEntry(entry: StoredEntry): ReturnType<typeof toStoredEntry> {
    const data = entry.data as object;
    let measured = measuredEntries.get(data);
    if (measured?.timeStamp !== entry.fulfilledTimeStamp) {
      measured = {...toStoredEntry(entry), timeStamp: entry.fulfilledTimeStamp};
      measuredEntries.set(data, measured);
    }
    return measured;
  }

  return {
    toRecords({queries}) {
      const records: Record<string, StoredEntry> = {};
      let totalByteCount = 0;
      for (const [key, entry] of sortByRetention(queries)) {
        if (typeof entry.data !== 'object' || entry.data === null) continue;
        const {storedEntry, byteCount} = measureEntry(entry);
        if (byteCount > MAX_ENTRY_BYTES) continue;
        totalByteCount += byteCount;
        if (totalByteCount > MAX_CACHE_BYTES) break;
        records[key] = storedEntry;
      }
      return records;
    },

    fromRecords(records) {
      const entries = Object.entries(records).map(([key, entry]) => [
        key,
        {...entry, status: QueryStatus.fulfilled, requestId: key, startedTimeStamp: entry.fulfilledTimeStamp},
      ]);
      return {queries: Object.fromEntries(entries)};
    },
  };
}

/** Removes the cached data and the drafts of every business that is not listed. */
export const businessesRetained = createAction<string[]>('apiCache/businessesRetained');

/** Removes the cached data of every business, and keeps the account and the drafts. */
export const businessDataEvicted = createAction('apiCache/businessDataEvicted');

function listKeysOfOtherBusinesses({queries}: ApiState, businessIds: string[]): string[] {
  return Object.keys(queries).filter(key => {
    const businessId = (queries[key]?.originalArgs as {businessId?: string} | undefined)?.businessId;
    return businessId !== undefined && !businessIds.includes(businessId);
  });
}

function omitEntries(state: ApiState, keys: string[]): ApiState {
  if (keys.length === 0) return state;
  const queries = {...state.queries};
  keys.forEach(key => delete queries[key]);
  return {...state, queries};
}

/** RTK Query's reducer with eviction, by business and by least recent use. */
export const apiCacheReducer: Reducer<ApiState> = (previousState, action) => {
  const state = api.reducer(previousState, action);
  if (businessesRetained.match(action))
    return omitEntries(state, listKeysOfOtherBusinesses(state, action.payload));
  if (businessDataEvicted.match(action)) return omitEntries(state, listKeysOfOtherBusinesses(state, []));
  if (state.queries === previousState?.queries) return state;
  if (Object.keys(state.queries).length <= MAX_CACHE_ENTRY_COUNT) return state;
  const evictedEntries = sortByRetention(state.queries).slice(MAX_CACHE_ENTRY_COUNT);
  return omitEntries(
    state,
    evictedEntries.map(([key]) => key),
  );
};
