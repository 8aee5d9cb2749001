import {STATUS_CODES} from 'node:http';
import type {NextFunction, Request, Response} from 'express';
import pg from 'pg';
import {z} from 'zod';
import {ApiError, ERROR_STATUSES, FIELD_ERROR_CODES, type ErrorCode} from './errors.ts';

const UNIQUE_VIOLATION = '23505';

const errorCodeSchema = z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]).meta({id: 'ErrorCode'});
const fieldErrorSchema = z
  .object({path: z.string(), code: z.enum(FIELD_ERROR_CODES), message: z.string()})
  .meta({id: 'FieldError'});

export const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: errorCodeSchema,
    detail: z.string(),
    errors: z.array(fieldErrorSchema).optional(),
  })
  .meta({id: 'Problem', description: 'An RFC 9457 problem document.'});

/** Express and its body parser reject a request with an error that has a 4xx `status`. */
const requestErrorSchema = z.object({status: z.int().min(400).max(499), message: z.string()});

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (
    error instanceof pg.DatabaseError &&
    error.code === UNIQUE_VIOLATION &&
    error.constraint?.endsWith('_pkey')
  ) {
    return new ApiError('id_conflict', `id already exists in ${error.table}`);
  }
  const {data: requestError} = requestErrorSchema.safeParse(error);
  if (requestError?.status === 413) return new ApiError('body_too_large', 'request body exceeds 1 MB');
  if (requestError)
    return new ApiError('malformed_request', `request could not be parsed: ${requestError.message}`);
  return new ApiError('internal_error', 'unexpected server error', {cause: error});
}

export function handleError(error: unknown, request: Request, response: Response, _next: NextFunction): void {
  const {code, message, fieldErrors, retryAfterSeconds, cause} = convertToApiError(error);
  const status = ERROR_STATUSES[code];
  if (cause !== undefined) request.log.error({err: cause, code}, message);
  if (response.headersSent) {
    // Destroying the socket tells the client that a streamed body is incomplete.
    response.destroy();
    return;
  }
  if (retryAfterSeconds !== undefined) response.set('Retry-After', String(retryAfterSeconds));
  const problem: z.infer<typeof problemSchema> = {
    title: STATUS_CODES[status] ?? 'Error',
    status,
    code,
    detail: message,
    errors: fieldErrors,
  };
  response.status(status).type('application/problem+json').json(problem);
}
