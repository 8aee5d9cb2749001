import {createProcessClient} from './isolation/createProcessClient.ts';
import type {ExtractionHints, ExtractionResult, Extractor} from './types.ts';

export interface ExtractionRequest {
  files: Uint8Array[];
  hints: ExtractionHints;
}

export interface ProcessExtractor extends Extractor {
  /** Resolves when the models are loaded. */
  waitUntilReady(): Promise<void>;
  /** The child's id, or undefined while none is running. */
  getProcessId(): number | undefined;
}

const CHILD_ENVIRONMENT = {
  // onnxruntime sends telemetry unless this is set before it loads.
  ORT_DISABLE_TELEMETRY: '1',
  // With its defaults, glibc keeps freed image buffers in one heap for each thread, and the process keeps growing.
  MALLOC_ARENA_MAX: '2',
  MALLOC_MMAP_THRESHOLD_: String(2 ** 20),
};

/**
 * Starts the pipeline in a child process, so that a hang or a native crash fails one document only. Documents are
 * read one at a time. `reportError` receives the cause of each 'internal_error'.
 */
export function createExtractor(reportError: (error: unknown) => void = console.error): ProcessExtractor {
  const client = createProcessClient<ExtractionRequest, ExtractionResult>(
    new URL('./extractionProcess', import.meta.url),
    CHILD_ENVIRONMENT,
  );
  let isClosed = false;
  client.waitUntilReady().catch((error: unknown) => {
    if (!isClosed) reportError(error);
  });

  return {
    waitUntilReady: client.waitUntilReady,
    getProcessId: client.getProcessId,
    async extractInvoice(files, hints, signal) {
      try {
        return await client.sendRequest({files, hints}, {signal});
      } catch (error) {
        if (signal?.aborted) return {status: 'failed', failureReason: 'timeout', pageImages: []};
        reportError(error);
        return {status: 'failed', failureReason: 'internal_error', pageImages: []};
      }
    },
    close() {
      isClosed = true;
      return client.close();
    },
  };
}
