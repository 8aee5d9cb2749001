import {useCallback, useLayoutEffect, useRef, useState} from 'react';
import {useIsMountedRef} from '../../hooks/useIsMountedRef';
import {useDraftStore} from '../drafts/useDrafts';
import type {DraftEdit} from './draftEdits';
import {getDraftKey, INVOICE_DRAFT_TYPE, type InvoiceDraft} from './invoiceDraft';

export interface DraftEditor {
  /** Undefined while there is neither a stored draft nor `baseDraft`. */
  draft: InvoiceDraft | undefined;
  isEdited: boolean;
  /** Applies and persists an edit. Its identity is stable. */
  editDraft(edit: DraftEdit): void;
  /** Deletes the stored draft, and goes on showing it while the screen closes. */
  deleteStoredDraft(): void;
  /** Deletes the stored draft, and shows `baseDraft` again. */
  discardEdits(): void;
}

/** Follows `baseDraft`, which comes from the server, until the first edit. */
export function useInvoiceDraft(
  storedDraft: InvoiceDraft | undefined,
  baseDraft: InvoiceDraft | undefined,
): DraftEditor {
  const {saveDraft, deleteDraft} = useDraftStore(INVOICE_DRAFT_TYPE);
  const [editedDraft, setEditedDraft] = useState(storedDraft);
  const draft = editedDraft ?? baseDraft;
  const latestDraft = useRef(draft);
  useLayoutEffect(() => {
    latestDraft.current = draft;
  }, [draft]);

  // The Undo of a toast outlives the screen, and must not store a draft that was just confirmed.
  const isMounted = useIsMountedRef();

  const editDraft = useCallback(
    (edit: DraftEdit) => {
      const previous = latestDraft.current;
      if (previous === undefined || !isMounted.current) return;
      const next = edit(previous);
      latestDraft.current = next;
      setEditedDraft(next);
      saveDraft(getDraftKey(next), next);
      if (getDraftKey(previous) !== getDraftKey(next)) deleteDraft(getDraftKey(previous));
    },
    [saveDraft, deleteDraft, isMounted],
  );

  function deleteStoredDraft(): void {
    if (latestDraft.current) deleteDraft(getDraftKey(latestDraft.current));
  }

  function discardEdits(): void {
    deleteStoredDraft();
    setEditedDraft(undefined);
  }

  return {draft, isEdited: editedDraft !== undefined, editDraft, deleteStoredDraft, discardEdits};
}
