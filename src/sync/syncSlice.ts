import {createSlice, type PayloadAction, type UnknownAction} from '@reduxjs/toolkit';
import type {QueueEvent, QueueSnapshot} from './WriteQueue';
import type {StoredWrite} from './writeTypes';

const MAX_SYNCED_WRITE_COUNT = 100;

export type SyncedWrite = StoredWrite & {reply: unknown; revision: number};

export interface SyncState extends QueueSnapshot {
  isConnected: boolean;
  /** Increases whenever the server's data may have changed. Entries fetched at a lower one are stale. */
  revision: number;
  /** By cache key: the revision when the last request started, and when the one that gave the data did. */
  requestedRevisions: Record<string, number>;
  loadedRevisions: Record<string, number>;
  /** Recently accepted writes. Each stays on top of a cache entry until that entry is refetched. */
  syncedWrites: SyncedWrite[];
}

const initialState: SyncState = {
  writes: [],
  sendingWriteId: null,
  transientError: null,
  isConnected: true,
  revision: 1,
  requestedRevisions: {},
  loadedRevisions: {},
  syncedWrites: [],
};

type QueryAction = UnknownAction & {meta: {arg: {queryCacheKey: string; direction?: string}}};

/** Requests for a further page are excluded, because they leave the earlier pages as they were. */
function matchQuery(phase: 'pending' | 'fulfilled'): (action: UnknownAction) => action is QueryAction {
  return (action): action is QueryAction =>
    action.type === `api/executeQuery/${phase}` && (action as QueryAction).meta.arg.direction === undefined;
}

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    connectivityChanged(state, {payload: isConnected}: PayloadAction<boolean>) {
      if (isConnected && !state.isConnected) state.revision += 1;
      state.isConnected = isConnected;
    },
    cacheInvalidated(state) {
      state.revision += 1;
    },
    queueChanged(state, {payload: {snapshot, outcome}}: PayloadAction<QueueEvent>) {
      Object.assign(state, snapshot);
      if (outcome === undefined) return;
      state.revision += 1;
      if (outcome.result.error !== undefined) return;
      state.syncedWrites.push({...outcome.write, reply: outcome.result.data, revision: state.revision});
      if (state.syncedWrites.length > MAX_SYNCED_WRITE_COUNT) state.syncedWrites.shift();
    },
  },
  extraReducers: builder =>
    builder
      .addMatcher(matchQuery('pending'), (state, {meta}) => {
        state.requestedRevisions[meta.arg.queryCacheKey] = state.revision;
      })
      .addMatcher(matchQuery('fulfilled'), (state, {meta}) => {
        state.loadedRevisions[meta.arg.queryCacheKey] = state.requestedRevisions[meta.arg.queryCacheKey] ?? 0;
      }),
});

export const {connectivityChanged, cacheInvalidated, queueChanged} = syncSlice.actions;
