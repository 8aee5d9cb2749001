import {useRef, useState, type RefObject} from 'react';
import {v4 as createUuid} from 'uuid';
import type {CameraHandle, TemporaryFile} from '../../device/Device';
import {useDevice} from '../../device/DeviceContext';
import {MAX_PAGE_COUNT} from '../../domain';
import type {InvoiceUpload} from '../../features/invoiceDrafts/useInvoiceWrites';
import {createStoredSource, type LocalPageSource} from '../../features/invoicePages/pageSources';
import {createClientError} from '../../services/apiError';
import {getErrorMessage} from '../../services/errorMessages';
import {useWrite} from '../../sync/useWrite';
import {logError} from '../../utils/logError';
import {PAGE_LIMIT_PROBLEM, preparePickedFiles, type ScanProblem} from './preparePickedFiles';

type ScanTask = 'capturing' | 'picking' | 'saving';

const TASK_FAILURE_MESSAGES: Record<ScanTask, string> = {
  capturing: 'The photo couldn’t be taken. Try again.',
  picking: 'That file couldn’t be opened. Choose another, or take a photo.',
  saving: getErrorMessage(createClientError('storage_failed')),
};

export interface ScanPages {
  pages: LocalPageSource[];
  problem: ScanProblem | null;
  task: ScanTask | null;
  takePhoto(camera: RefObject<CameraHandle | null>): Promise<void>;
  /** Resolves with the added pages, none after a cancellation, or with undefined when there was a problem. */
  pickFiles(): Promise<LocalPageSource[] | undefined>;
  removePage(key: string): void;
  /** Stores the files and queues their upload. Resolves with the invoice's id, or undefined on failure. */
  queueUpload(pages: LocalPageSource[]): Promise<string | undefined>;
}

function createTemporarySource(file: TemporaryFile): LocalPageSource {
  return {origin: 'temporary', key: createUuid(), mimeType: file.mimeType, file};
}

/** The pages of one scan. It starts with those of `rejectedUpload`, which the new upload then replaces. */
export function useScanPages(rejectedUpload: InvoiceUpload | undefined): ScanPages {
  const {filePicker, imageCompressor, fileStore} = useDevice();
  const submitWrite = useWrite();
  const [pages, setPages] = useState(() => rejectedUpload?.args.pages.map(createStoredSource) ?? []);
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

  function addPages(files: TemporaryFile[]): LocalPageSource[] {
    const addedPages = files.map(createTemporarySource);
    setPages(current => [...current, ...addedPages]);
    return addedPages;
  }

  return {
    pages,
    problem,
    task,

    takePhoto: camera =>
      runTask('capturing', async () => {
        if (camera.current) addPages([await camera.current.takePhoto()]);
      }),

    pickFiles: () =>
      runTask('picking', async () => {
        const result = await preparePickedFiles(
          await filePicker.pickFiles(),
          MAX_PAGE_COUNT - pages.length,
          imageCompressor,
        );
        const addedPages = addPages(result.files);
        setProblem(result.problem);
        return result.problem === null ? addedPages : undefined;
      }),

    removePage(key) {
      setPages(current => current.filter(page => page.key !== key));
      setProblem(null);
    },

    queueUpload: sources =>
      runTask('saving', async () => {
        const id = rejectedUpload?.args.body.id ?? createUuid();
        const files = await Promise.all(
          sources.map(page => (page.origin === 'stored' ? page.file : fileStore.storeFile(page.file))),
        );
        const options = {timeoutMs: 0, replacedWriteId: rejectedUpload?.id};
        const result = await submitWrite('uploadInvoice', {body: {id}, pages: files}, options);
        if (result.status !== 'rejected') return id;
        setProblem({message: getErrorMessage(result.error)});
        return undefined;
      }),
  };
}
