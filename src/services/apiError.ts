import type {AxiosError} from 'axios';
import {z} from 'zod';

export const apiErrorSchema = z.object({
  /** The HTTP status, or 0 when the API did not answer. */
  status: z.number(),
  code: z.string(),
  errors: z.array(z.object({path: z.string(), code: z.string()})).optional(),
  retryAfterSeconds: z.number().optional(),
});

/** A failed request in serializable form. `code` is the problem document's code or a ClientErrorCode. */
export type ApiError = z.infer<typeof apiErrorSchema>;

export type ClientErrorCode =
  | 'network_error'
  | 'unexpected_response'
  | 'client_error'
  | 'unsupported_operation'
  | 'storage_failed'
  | 'download_failed'
  | 'page_file_missing'
  | 'dependency_discarded';

/** Failures that say nothing about the request. `client_error` is, for example, a failed keychain write. */
const TRANSIENT_CLIENT_ERROR_CODES: string[] = [
  'network_error',
  'unexpected_response',
  'client_error',
] satisfies ClientErrorCode[];

export function createClientError(code: ClientErrorCode): ApiError {
  return {status: 0, code};
}

export function toApiError(error: AxiosError): ApiError {
  if (error.response === undefined) return createClientError('network_error');

  const {status, data, headers} = error.response;
  const problem = apiErrorSchema.safeParse(data);
  // A proxy refuses an upload above its own limit without a problem document.
  const defaultCode = status === 413 ? 'body_too_large' : 'unexpected_response';
  const retryAfterSeconds = Number(headers['retry-after']);
  return {
    ...(problem.success ? problem.data : {code: defaultCode}),
    status,
    ...(retryAfterSeconds > 0 && {retryAfterSeconds}),
  };
}

/** True when the same request can succeed later without being changed. */
export function isTransientError({status, code}: ApiError): boolean {
  if (status === 0) return TRANSIENT_CLIENT_ERROR_CODES.includes(code);
  return status >= 500 || [401, 408, 429].includes(status);
}
