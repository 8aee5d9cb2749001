import {useEffect, useEffectEvent} from 'react';
import {useRuntime} from '../../runtime/RuntimeContext';
import type {InvoicePreview} from '../../services/generatedApi';
import {buildRequest} from '../../services/operations';
import {useAppSelector} from '../../store/hooks';
import {selectIsConnected} from '../../sync/selectors';
import {useBusiness} from '../auth/useBusiness';
import {applyPreview, type DraftEdit} from './draftEdits';
import {getPreviewKey, toPreviewRequest} from './draftRequests';
import type {InvoiceDraft} from './invoiceDraft';

const PREVIEW_DELAY_MS = 400;

/** Keeps matches, previous prices and the duplicate current. Confirm derives them again, so a failure is harmless. */
export function useDraftPreview(
  draft: InvoiceDraft,
  editDraft: (edit: DraftEdit) => void,
  isEnabled: boolean,
): void {
  const {sendRequest} = useRuntime();
  const businessId = useBusiness().id;
  const isActive = useAppSelector(selectIsConnected) && isEnabled;
  const previewKey = getPreviewKey(draft);

  // useApiRequest would refetch every cached query after a POST, although a preview changes nothing.
  const requestPreview = useEffectEvent(() =>
    sendRequest(buildRequest('previewInvoice', {businessId, body: toPreviewRequest(draft)})),
  );

  useEffect(() => {
    if (!isActive) return undefined;
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const {data, error} = await requestPreview();
      if (isCurrent && error === undefined)
        editDraft(current => applyPreview(current, data as InvoicePreview));
    }, PREVIEW_DELAY_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [isActive, previewKey, editDraft]);
}
