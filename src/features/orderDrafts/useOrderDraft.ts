import {useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useIsMountedRef} from '../../hooks/useIsMountedRef';
import type {ApiError} from '../../services/apiError';
import {useWrite} from '../../sync/useWrite';
import {useDraftStore} from '../drafts/useDrafts';
import {isNewAndEmpty, ORDER_DRAFT_TYPE, type OrderDraft} from './orderDraft';
import {submitOrderDraft} from './submitOrderDraft';

const INITIAL_VERSION = 1;

export interface DraftSource {
  /** Shown until the first edit or save, so a refetch can still replace it. */
  baseDraft: OrderDraft;
  /** True when baseDraft must be saved even without an edit. */
  isUnsaved: boolean;
  /** The rejected write that baseDraft was restored from. */
  rejectedWrite?: {id: string; error: ApiError};
}

export type SavedDraft = OrderDraft & {version: number};

export interface OrderDraftEditor {
  draft: OrderDraft;
  /** False while `draft` follows baseDraft. */
  isDetached: boolean;
  /** Why the last save was refused. */
  error: ApiError | undefined;
  editDraft(edit: (draft: OrderDraft) => OrderDraft): void;
  /**
   * Hands the draft to the write queue even without an edit, so that the server checks its version and
   * refreshes its prices. Resolves with null when it is refused.
   */
  saveDraft(): Promise<SavedDraft | null>;
  /** Drops the edits that the write queue does not have, so that leaving saves nothing. */
  discardEdits(): void;
}

/** Stores every edit on the phone, and hands the draft to the write queue when the screen is left. */
export function useOrderDraft({baseDraft, isUnsaved, rejectedWrite}: DraftSource): OrderDraftEditor {
  const navigation = useNavigation();
  const submitWrite = useWrite();
  const isMounted = useIsMountedRef();
  const draftStore = useDraftStore(ORDER_DRAFT_TYPE);
  const [detachedDraft, setDetachedDraft] = useState(isUnsaved ? baseDraft : undefined);
  const [error, setError] = useState(rejectedWrite?.error);
  // Saves are asynchronous, and must read the edits that were made while they waited.
  const latestDraft = useRef(baseDraft);
  const hasEdits = useRef(isUnsaved);
  const lastSave = useRef<Promise<unknown>>(Promise.resolve());
  const replacedWriteId = useRef(rejectedWrite?.id);

  useEffect(() => {
    if (detachedDraft === undefined) latestDraft.current = baseDraft;
  }, [baseDraft, detachedDraft]);

  const replaceDraft = useCallback(
    (draft: OrderDraft) => {
      latestDraft.current = draft;
      setDetachedDraft(draft);
      if (hasEdits.current && !isNewAndEmpty(draft)) draftStore.saveDraft(draft.id, draft);
      else draftStore.deleteDraft(draft.id);
    },
    [draftStore],
  );

  const editDraft = useCallback<OrderDraftEditor['editDraft']>(
    edit => {
      hasEdits.current = true;
      // A field error names a line by its index, which the edit can change.
      setError(current => (current?.errors ? undefined : current));
      replaceDraft(edit(latestDraft.current));
    },
    [replaceDraft],
  );

  const discardEdits = useCallback(() => {
    hasEdits.current = false;
    replaceDraft(latestDraft.current);
  }, [replaceDraft]);

  async function submitDraft(timeoutMs?: number): Promise<SavedDraft | null> {
    const draft = latestDraft.current;
    // The stored copy goes first: once queued, a copy that outlived a crash would be submitted twice.
    discardEdits();

    const result = await submitOrderDraft(submitWrite, draft, {
      timeoutMs,
      replacedWriteId: replacedWriteId.current,
    });
    if (result.status === 'rejected') {
      // A write that has lost its screen stays in the queue, with its content.
      if (isMounted.current || result.error.code === 'storage_failed') editDraft(current => current);
      setError(result.error);
      return null;
    }
    const {version, number} = result.status === 'synced' ? result.reply : draft;
    const identity = {version: version ?? INITIAL_VERSION, number};
    setError(undefined);
    replaceDraft({...latestDraft.current, ...identity});
    return {...draft, ...identity};
  }

  async function submitEdits(): Promise<void> {
    if (hasEdits.current && !isNewAndEmpty(latestDraft.current)) await submitDraft(0);
  }

  /** One save at a time, so that the second is an update of what the first created. */
  function runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastSave.current.then(task);
    lastSave.current = result;
    return result;
  }

  useEffect(() => navigation.addListener('beforeRemove', () => runExclusively(submitEdits)));
  useEffect(() => navigation.addListener('blur', () => runExclusively(submitEdits)));

  return {
    draft: detachedDraft ?? baseDraft,
    isDetached: detachedDraft !== undefined,
    error,
    editDraft,
    saveDraft: () => runExclusively(() => submitDraft()),
    discardEdits,
  };
}
