import {useMemo} from 'react';
import {shallowEqual} from 'react-redux';
import type {z} from 'zod';
import {useAppSelector, useAppStore} from '../../store/hooks';
import {logError} from '../../utils/logError';
import {useBusiness} from '../auth/useBusiness';
import {draftDeleted, draftSaved, formatDraftKey, type StoredDraft} from './draftsSlice';

/** Declare one as a module constant. Its values are stored per user and business, one to a key. */
export interface DraftType<Value> {
  name: string;
  version: number;
  schema: z.ZodType<Value>;
  /** Set to false for bookkeeping that the sign-out confirmation must not count. */
  isUnsentWork?: boolean;
}

export interface DraftStore<Value> {
  loadDraft(id: string): Value | undefined;
  saveDraft(id: string, value: Value): void;
  deleteDraft(id: string): void;
}

function parseDraft<Value>(type: DraftType<Value>, draft: StoredDraft | undefined): Value | undefined {
  if (draft?.typeVersion !== type.version) return undefined;
  const {data, error} = type.schema.safeParse(draft.value);
  if (error !== undefined) logError(`Draft "${formatDraftKey(draft)}" is invalid`, error);
  return data;
}

/** Reads and writes without subscribing, so a form can save on each keystroke and not re-render. */
export function useDraftStore<Value>(type: DraftType<Value>): DraftStore<Value> {
  const store = useAppStore();
  const businessId = useBusiness().id;

  return useMemo(() => {
    const {name: typeName, version: typeVersion, isUnsentWork = true} = type;
    return {
      loadDraft: id =>
        parseDraft(type, store.getState().drafts.records[formatDraftKey({businessId, typeName, id})]),
      saveDraft(id, value) {
        // Redux freezes what it stores, and react-hook-form mutates its values, so the store gets a copy.
        const copy: unknown = JSON.parse(JSON.stringify(value));
        store.dispatch(draftSaved({businessId, typeName, typeVersion, id, isUnsentWork, value: copy}));
      },
      deleteDraft(id) {
        store.dispatch(draftDeleted({businessId, typeName, id}));
      },
    };
  }, [store, businessId, type]);
}

/** Subscribes to the active business's drafts of one type. */
export function useDrafts<Value>(type: DraftType<Value>): {id: string; value: Value}[] {
  const businessId = useBusiness().id;
  const drafts = useAppSelector(
    state =>
      Object.values(state.drafts.records).filter(
        draft => draft.businessId === businessId && draft.typeName === type.name,
      ),
    shallowEqual,
  );
  return useMemo(
    () =>
      drafts.flatMap(draft => {
        const value = parseDraft(type, draft);
        return value === undefined ? [] : [{id: draft.id, value}];
      }),
    [drafts, type],
  );
}
