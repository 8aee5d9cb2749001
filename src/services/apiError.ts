import {isAxiosError} from 'axios';
import {z} from 'zod';

export const apiErrorSchema = z.object({
  /** The HTTP status, or 0 when no response arrived. */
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
  | 'storage_failed'
  | 'download_failed'
  | 'page_file_missing'
  | 'dependency_discarded';

export function createClientError(code: ClientErrorCode): ApiError {
  return {status: 0, code};
}

export function toApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) return createClientError('client_error');
  if (error.response === undefined) return createClientError('network_error');

  const {status, data, headers} = error.response;
  const problem = apiErrorSchema.safeParse(data);
  const retryAfterSeconds = Number(headers['retry-after']);
  return {
    ...(problem.success ? problem.data : {code: 'unexpected_response'}),
    status,
    ...(retryAfterSeconds > 0 && {retryAfterSeconds}),
  };
}

/** True when the same request can succeed later without being changed. */
export function isTransientError({status, code}: ApiError): boolean {
  return code === 'network_error' || status >= 500 || [401, 408, 429].includes(status);
}
