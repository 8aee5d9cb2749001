import {useEffect, useRef} from 'react';
import {useWrite} from '../../sync/useWrite';
import {useDrafts, useDraftStore} from '../drafts/useDrafts';
import {ORDER_DRAFT_TYPE} from './orderDraft';
import {submitOrderDraft} from './submitOrderDraft';

/** Queues the drafts that were open when the app last stopped, so that Orders lists them. */
export function useOrderDraftRecovery(): void {
  const submitWrite = useWrite();
  const {deleteDraft} = useDraftStore(ORDER_DRAFT_TYPE);
  const draftsAtStartup = useRef(useDrafts(ORDER_DRAFT_TYPE));

  useEffect(() => {
    draftsAtStartup.current.splice(0).forEach(async ({id, value}) => {
      const result = await submitOrderDraft(submitWrite, value, {timeoutMs: 0});
      if (result.status !== 'rejected') deleteDraft(id);
    });
  }, [submitWrite, deleteDraft]);
}
