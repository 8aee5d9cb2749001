import {useRef, useState, type RefObject} from 'react';
import {v4 as createUuid} from 'uuid';
import type {CameraHandle, TemporaryFile} from '../../device/Device';
import {useDevice} from '../../device/DeviceContext';
import {MAX_PAGE_COUNT} from '../../domain';
import type {InvoiceUpload} from '../../features/invoiceDrafts/useInvoiceWrites';
import {createStoredSource, type PageSource} from '../../features/invoicePages/pageSources';
import {createClientError} from '../../services/apiError';
import {getErrorMessage} from '../../services/errorMessages';
import {useWrite} from '../../sync/useWrite';
import {logError} from '../../utils/logError';
import {PAGE_LIMIT_PROBLEM, preparePickedFiles, type ScanProblem} from './preparePickedFiles';
import {useScanFiles} from './useScanFiles';

type ScanTask = 'capturing' | 'picking' | 'saving';

const TASK_FAILURE_MESSAGES: Record<ScanTask, string> = {
  capturing: 'The photo couldn’t be taken. Try again.',
  picking: 'That file couldn’t be opened. Choose another, or take a photo.',
  saving: getErrorMessage(createClientError('storage_failed')),
};

export interface ScanPages {
  pages: PageSource[];
  /** The pages that leaving would discard. */
  unsentPageCount: number;
  isRestored: boolean;
  problem: ScanProblem | null;
  task: ScanTask | null;
  takePhoto(camera: RefObject<CameraHandle | null>): Promise<void>;
  /** Resolves with the added files, none after a cancellation, or with undefined when there was a problem. */
  pickFiles(): Promise<TemporaryFile[] | undefined>;
  removePage(key: string): void;
  discardPages(): void;
  /** Resolves with the invoice's id, or undefined on failure. */
  queueUpload(): Promise<string | undefined>;
}

/** The pages of one scan. It starts with those of `rejectedUpload`, which the new upload then replaces. */
export function useScanPages(rejectedUpload: InvoiceUpload | undefined): ScanPages {
  const {filePicker, imageCompressor} = useDevice();
  const submitWrite = useWrite();
  const scanFiles = useScanFiles(rejectedUpload);
  const pages = scanFiles.files.map(createStoredSource);
  const [problem, setProblem] = useState<ScanProblem | null>(() =>
    rejectedUpload?.rejection ? {message: getErrorMessage(rejectedUpload.rejection.error)} : null,
  );
  const [task, setTask] = useState<ScanTask | null>(null);
  const isBusy = useRef(false);

  async function runTask<Result>(name: ScanTask, run: () => Promise<Result>): Promise<Result | undefined> {
    if (isBusy.current) return undefined;
    if (name !== 'saving' && pages.length >= MAX_PAGE_COUNT) {
      setProblem({...PAGE_LIMIT_PROBLEM, detail: 'Remove one to add another.'});
      return undefined;
    }
    isBusy.current = true;
    setTask(name);
    setProblem(null);
    try {
      return await run();
    } catch (error) {
      logError(`Scan task "${name}" failed`, error);
      setProblem({message: TASK_FAILURE_MESSAGES[name]});
      return undefined;
    } finally {
      isBusy.current = false;
      setTask(null);
    }
  }

  /** Resolves with false when a file could not be stored. */
  async function storeFiles(files: TemporaryFile[]): Promise<boolean> {
    try {
      for (const file of files) await scanFiles.addFile(file);
      return true;
    } catch (error) {
      logError('Storing a page failed', error);
      setProblem({message: TASK_FAILURE_MESSAGES.saving});
      return false;
    }
  }

  return {
    pages,
    unsentPageCount: scanFiles.draftFileCount,
    isRestored: scanFiles.isRestored,
    problem,
    task,

    takePhoto: camera =>
      runTask('capturing', async () => {
        if (camera.current) await storeFiles([await camera.current.takePhoto()]);
      }),

    pickFiles: () =>
      runTask('picking', async () => {
        const result = await preparePickedFiles(
          await filePicker.pickFiles(),
          MAX_PAGE_COUNT - pages.length,
          imageCompressor,
        );
        if (!(await storeFiles(result.files))) return undefined;
        setProblem(result.problem);
        return result.problem === null ? result.files : undefined;
      }),

    removePage(key) {
      if (task === 'saving') return;
      scanFiles.removeFile(key);
      setProblem(null);
    },

    discardPages: scanFiles.discardDraft,

    queueUpload: () =>
      runTask('saving', async () => {
        const id = rejectedUpload?.args.body.id ?? createUuid();
        const options = {timeoutMs: 0, replacedWriteId: rejectedUpload?.id};
        const result = await submitWrite('uploadInvoice', {body: {id}, pages: scanFiles.getFiles()}, options);
        if (result.status === 'rejected') {
          setProblem({message: getErrorMessage(result.error)});
          return undefined;
        }
        scanFiles.releaseDraft();
        return id;
      }),
  };
}
