import {useRef, useState} from 'react';
import type {StoredFile, TemporaryFile} from '../../device/Device';
import {useDevice} from '../../device/DeviceContext';
import {useDraftStore} from '../../features/drafts/useDrafts';
import type {InvoiceUpload} from '../../features/invoiceDrafts/useInvoiceWrites';
import {NEW_SCAN_DRAFT_KEY, SCAN_DRAFT_TYPE} from '../../features/invoicePages/scanDraft';
import {useRuntime} from '../../runtime/RuntimeContext';
import {logError} from '../../utils/logError';

interface ScanFiles {
  files: StoredFile[];
  /** The files that no queued write holds, and that leaving would discard. */
  draftFileCount: number;
  /** True when the draft had files at the start: the app stopped during the previous scan. */
  isRestored: boolean;
  /** Includes the files added since the last render. */
  getFiles(): StoredFile[];
  addFile(file: TemporaryFile): Promise<void>;
  removeFile(relativePath: string): void;
  /** Deletes the draft and its files. */
  discardDraft(): void;
  /** Deletes the draft and keeps its files, which a queued write now holds. */
  releaseDraft(): void;
}

/** Stores each file as it is added, so that a scan survives the end of the process. */
export function useScanFiles(rejectedUpload: InvoiceUpload | undefined): ScanFiles {
  const {fileStore} = useDevice();
  const {writeQueue} = useRuntime();
  const {loadDraft, saveDraft, deleteDraft} = useDraftStore(SCAN_DRAFT_TYPE);
  const [draftKey] = useState(rejectedUpload?.args.body.id ?? NEW_SCAN_DRAFT_KEY);

  function isDraftFile({relativePath}: StoredFile): boolean {
    const queuedFiles = writeQueue.getSnapshot().writes.flatMap(write => write.args.pages ?? []);
    return !queuedFiles.some(file => file.relativePath === relativePath);
  }

  // The process can end between queueing the upload and deleting the draft.
  const [restoredFiles] = useState(() => loadDraft(draftKey)?.filter(isDraftFile) ?? []);
  const [files, setFiles] = useState([...(rejectedUpload?.args.pages ?? []), ...restoredFiles]);
  const latestFiles = useRef(files);

  function saveFiles(nextFiles: StoredFile[]): void {
    for (const file of latestFiles.current.filter(
      other => !nextFiles.includes(other) && isDraftFile(other),
    )) {
      fileStore.deleteFile(file).catch(error => logError(`Deleting ${file.relativePath} failed`, error));
    }
    latestFiles.current = nextFiles;
    setFiles(nextFiles);
    const draftFiles = nextFiles.filter(isDraftFile);
    if (draftFiles.length > 0) saveDraft(draftKey, draftFiles);
    else deleteDraft(draftKey);
  }

  return {
    files,
    draftFileCount: files.filter(isDraftFile).length,
    isRestored: restoredFiles.some(file => files.includes(file)),
    getFiles: () => latestFiles.current,
    async addFile(file) {
      const storedFile = await fileStore.storeFile(file);
      saveFiles([...latestFiles.current, storedFile]);
    },
    removeFile: relativePath =>
      saveFiles(latestFiles.current.filter(file => file.relativePath !== relativePath)),
    discardDraft: () => saveFiles([]),
    releaseDraft: () => deleteDraft(draftKey),
  };
}
