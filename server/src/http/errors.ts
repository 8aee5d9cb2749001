/** Every error code of the API, with its HTTP status. The app maps each code to a sentence. */
export const ERROR_STATUSES = {
  malformed_request: 400,
  unauthenticated: 401,
  invalid_code: 401,
  invalid_refresh_token: 401,
  owner_required: 403,
  not_found: 404,
  business_not_found: 404,
  id_conflict: 409,
  version_conflict: 409,
  already_member: 409,
  record_in_use: 409,
  invalid_status: 409,
  currency_locked: 409,
  owner_not_removable: 409,
  body_too_large: 413,
  file_too_large: 413,
  too_many_pixels: 413,
  unsupported_file_type: 415,
  validation_failed: 422,
  idempotency_key_reused: 422,
  too_many_pages: 422,
  unreadable_file: 422,
  encrypted_pdf: 422,
  supplier_has_no_email: 422,
  email_refused: 422,
  email_limit_reached: 422,
  email_outcome_unknown: 422,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  database_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const FIELD_ERROR_CODES = [
  'required',
  'invalid',
  'too_small',
  'too_large',
  'not_found',
  'duplicate',
  'future_date',
] as const;

export interface FieldError {
  /** Dot-separated, such as lines.0.quantity. */
  path: string;
  code: (typeof FIELD_ERROR_CODES)[number];
  message: string;
}

interface ApiErrorOptions extends ErrorOptions {
  fieldErrors?: FieldError[];
  retryAfterSeconds?: number;
}

export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly fieldErrors?: FieldError[];
  readonly retryAfterSeconds?: number;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.fieldErrors = options.fieldErrors;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

export function createValidationError(fieldErrors: FieldError[]): ApiError {
  const summary = fieldErrors.map(({path, message}) => `${path}: ${message}`).join('; ');
  return new ApiError('validation_failed', summary, {fieldErrors});
}

/** Returns the record, or throws not_found when a lookup by id returned null. */
export function requireRecord<Value>(record: Value | null, recordType: string, id: string): Value {
  if (record === null) throw new ApiError('not_found', `${recordType} ${id} does not exist`);
  return record;
}

export function assertVersionCurrent(currentVersion: number, requestVersion: number): void {
  if (requestVersion !== currentVersion) {
    throw new ApiError(
      'version_conflict',
      `version ${requestVersion} differs from current version ${currentVersion}`,
    );
  }
}
