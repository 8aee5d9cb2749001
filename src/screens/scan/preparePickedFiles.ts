import type {ImageCompressor, TemporaryFile} from '../../device/Device';
import {MAX_FILE_BYTES} from '../../domain';
import {PDF_MIME_TYPE} from '../../features/invoicePages/pageSources';
import {getErrorMessage} from '../../services/errorMessages';
import type {ErrorCode} from '../../services/generatedApi';

/** Not every phone decodes HEIC, and the server does. */
const HEIC_PATTERN = /^image\/hei[cf]$/;

export interface ScanProblem {
  message: string;
  detail?: string;
}

function describeCode(code: ErrorCode): string {
  return getErrorMessage({status: 0, code});
}

export const PAGE_LIMIT_PROBLEM: ScanProblem = {message: describeCode('too_many_pages')};

async function prepareFile(
  file: TemporaryFile,
  compressor: ImageCompressor,
): Promise<TemporaryFile | ErrorCode> {
  if (file.byteCount > MAX_FILE_BYTES) return 'file_too_large';
  if (file.byteCount === 0) return 'unreadable_file';
  if (file.mimeType === PDF_MIME_TYPE) return file;
  if (!file.mimeType.startsWith('image/')) return 'unsupported_file_type';
  return compressor
    .compressImage(file)
    .catch(() => (HEIC_PATTERN.test(file.mimeType) ? file : 'unreadable_file'));
}

/** Compresses one image at a time, to bound memory. `problem` names the first file that was left out. */
export async function preparePickedFiles(
  pickedFiles: TemporaryFile[],
  remainingPageCount: number,
  compressor: ImageCompressor,
): Promise<{files: TemporaryFile[]; problem: ScanProblem | null}> {
  if (pickedFiles.length > remainingPageCount) {
    return {files: [], problem: {...PAGE_LIMIT_PROBLEM, detail: `Choose up to ${remainingPageCount}.`}};
  }
  const files: TemporaryFile[] = [];
  let problem: ScanProblem | null = null;
  for (const pickedFile of pickedFiles) {
    const result = await prepareFile(pickedFile, compressor);
    if (typeof result === 'string')
      problem ??= {message: `“${pickedFile.name}” wasn’t added`, detail: describeCode(result)};
    else files.push(result);
  }
  return {files, problem};
}
