import {z} from 'zod';
import type {StoredFile} from '../../device/Device';
import {storedFileSchema} from '../../sync/writeTypes';
import type {DraftsState} from '../drafts/draftsSlice';
import type {DraftType} from '../drafts/useDrafts';

/** The key of a scan that does not replace a rejected upload. */
export const NEW_SCAN_DRAFT_KEY = 'new';

const scanDraftSchema = z.array(storedFileSchema);

/** The files of a scan whose upload is not queued yet. The draft owns them until it is. */
export const SCAN_DRAFT_TYPE: DraftType<StoredFile[]> = {name: 'scan', version: 1, schema: scanDraftSchema};

/** The files of the unfinished scans of every business. */
export function getScanDraftFiles({records}: DraftsState): StoredFile[] {
  return Object.values(records)
    .filter(draft => draft.typeName === SCAN_DRAFT_TYPE.name)
    .flatMap(draft => scanDraftSchema.safeParse(draft.value).data ?? []);
}
