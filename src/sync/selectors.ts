import type {CachedQuery} from '../services/cachedQueries';
import type {RootState} from '../store/createAppStore';
import {isCreate, type Write} from './writeTypes';

/** Every pending and rejected write of the user, in queue order. */
export function selectQueuedWrites(state: RootState): Write[] {
  return state.sync.writes as Write[];
}

export function selectIsConnected(state: RootState): boolean {
  return state.sync.isConnected;
}

export function selectSendingWriteId(state: RootState): string | null {
  return state.sync.sendingWriteId;
}

/**
 * The writes that a cache entry does not include: those accepted after its data was requested, then
 * those still queued. A rejected change is left out, but a rejected create stays, to keep its row.
 */
export function selectOverlayWrites({sync}: RootState, {cacheKey, args}: CachedQuery): Write[] {
  const loadedRevision = sync.loadedRevisions[cacheKey] ?? 0;
  return [
    ...sync.syncedWrites.filter(write => write.revision > loadedRevision),
    ...sync.writes.filter(write => write.rejection === undefined || isCreate(write)),
  ].filter(write => args === undefined || write.businessId === args.businessId) as Write[];
}
