import {promisify} from 'node:util';
import type {Request, Response} from 'express';
import multer from 'multer';
import {z} from 'zod';
import {MAX_FILE_BYTES, MAX_IMAGE_PIXELS, MAX_PAGE_COUNT} from '../../domain/limits.ts';
import {inspectFile, type FileRejectionReason} from '../../extraction/pages/inspectFile.ts';
import {ApiError, createValidationError, type ErrorCode} from '../../http/errors.ts';
import {idSchema} from '../../http/fieldSchemas.ts';

export interface UploadedFile {
  content: Buffer;
  mimeType: string;
  pageCount: number;
}

const FILE_FIELD_NAME = 'pages';
const MAX_MULTIPART_OVERHEAD_BYTES = 64 * 1024;
const MAX_UPLOAD_BYTES = MAX_PAGE_COUNT * MAX_FILE_BYTES + MAX_MULTIPART_OVERHEAD_BYTES;

const REJECTIONS: Record<FileRejectionReason, {code: ErrorCode; message: string}> = {
  unsupported_type: {code: 'unsupported_file_type', message: 'is not JPEG, PNG, WebP, HEIC or PDF'},
  too_many_pixels: {code: 'too_many_pixels', message: `exceeds ${MAX_IMAGE_PIXELS} pixels`},
  unreadable_file: {code: 'unreadable_file', message: 'is corrupt'},
  encrypted_pdf: {code: 'encrypted_pdf', message: 'is a password-protected PDF'},
};

export const uploadSchema = z.object({
  id: idSchema.optional(),
  [FILE_FIELD_NAME]: z
    .array(z.string().meta({format: 'binary'}))
    .min(1)
    .max(MAX_PAGE_COUNT),
});

const parseMultipartBody = promisify(
  multer({limits: {fileSize: MAX_FILE_BYTES, files: MAX_PAGE_COUNT, fields: 10, fieldSize: 1024}}).array(
    FILE_FIELD_NAME,
  ),
);

function createPageLimitError(received: string): ApiError {
  return new ApiError('too_many_pages', `expected at most ${MAX_PAGE_COUNT} pages, received ${received}`);
}

function createFileSizeError(received: string): ApiError {
  return new ApiError(
    'file_too_large',
    `expected files of at most ${MAX_FILE_BYTES / 1024 / 1024} MB, received ${received}`,
  );
}

function convertUploadError(error: unknown): ApiError {
  const code = error instanceof multer.MulterError ? error.code : null;
  if (code === 'LIMIT_FILE_COUNT') return createPageLimitError(`over ${MAX_PAGE_COUNT} files`);
  if (code === 'LIMIT_FILE_SIZE') return createFileSizeError(`one of over ${MAX_FILE_BYTES} bytes`);
  return new ApiError('malformed_request', `expected a multipart body with files named ${FILE_FIELD_NAME}`);
}

/** Buffers at most MAX_PAGE_COUNT files of MAX_FILE_BYTES; bytes past a limit are discarded. */
export async function parseUpload(request: Request, response: Response): Promise<void> {
  const contentLength = Number(request.get('Content-Length'));
  if (contentLength > MAX_UPLOAD_BYTES) throw createFileSizeError(`Content-Length ${contentLength}`);
  try {
    await parseMultipartBody(request, response);
  } catch (error) {
    throw convertUploadError(error);
  }
}

/** Checks the type, integrity and page count of the files that parseUpload buffered. */
export async function inspectUpload(contents: Buffer[]): Promise<UploadedFile[]> {
  if (contents.length === 0) {
    throw createValidationError([{path: FILE_FIELD_NAME, code: 'required', message: 'expected a file'}]);
  }
  const files: UploadedFile[] = [];
  for (const [index, content] of contents.entries()) {
    const inspection = await inspectFile(content);
    if (inspection.status === 'rejected') {
      const {code, message} = REJECTIONS[inspection.reason];
      throw new ApiError(code, `file ${index + 1} ${message}`);
    }
    files.push({content, mimeType: inspection.mimeType, pageCount: inspection.pageCount});
  }
  const pageCount = files.reduce((sum, file) => sum + file.pageCount, 0);
  if (pageCount > MAX_PAGE_COUNT) throw createPageLimitError(String(pageCount));
  return files;
}
