import sharp from 'sharp';
import {MAX_IMAGE_PIXELS} from '../../domain/limits.ts';
import {createProcessClient, ProcessExitError} from '../isolation/createProcessClient.ts';
import {detectMimeType, type SupportedMimeType} from './detectMimeType.ts';

export type FileRejectionReason =
  'unsupported_type' | 'too_many_pixels' | 'unreadable_file' | 'encrypted_pdf';

export type FileInspection =
  | {status: 'ok'; mimeType: SupportedMimeType; pageCount: number}
  | {status: 'rejected'; reason: FileRejectionReason};

const PDF_TIMEOUT_MS = 10_000;

// PDFium parses synchronously and without a memory limit, so it runs in a child process, started on first use.
const pdfInspector = createProcessClient<Uint8Array, FileInspection>(
  new URL('./pdf/pdfInspectionProcess', import.meta.url),
);

async function inspectPdf(content: Uint8Array): Promise<FileInspection> {
  try {
    return await pdfInspector.sendRequest(content, {timeoutMs: PDF_TIMEOUT_MS});
  } catch (error) {
    if (error instanceof ProcessExitError) return {status: 'rejected', reason: 'unreadable_file'};
    throw error;
  }
}

async function inspectImage(content: Uint8Array, mimeType: SupportedMimeType): Promise<FileInspection> {
  try {
    // metadata() reads the header only, so it needs no pixel limit.
    const {width, height} = await sharp(content, {limitInputPixels: false, failOn: 'error'}).metadata();
    if (width * height > MAX_IMAGE_PIXELS) return {status: 'rejected', reason: 'too_many_pixels'};
    return {status: 'ok', mimeType, pageCount: 1};
  } catch {
    return {status: 'rejected', reason: 'unreadable_file'};
  }
}

/** Checks an upload by its content, without decoding any pixel and without blocking the event loop. */
export async function inspectFile(content: Uint8Array): Promise<FileInspection> {
  const mimeType = await detectMimeType(content);
  if (!mimeType) return {status: 'rejected', reason: 'unsupported_type'};
  return mimeType === 'application/pdf' ? inspectPdf(content) : inspectImage(content, mimeType);
}
