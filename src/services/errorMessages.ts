import {MAX_FILE_BYTES, MAX_PAGE_COUNT} from '../domain';
import type {ApiError, ClientErrorCode} from './apiError';
import type {ErrorCode, FieldError} from './generatedApi';

const SERVER_FAULT_MESSAGE = 'Pricelark is having trouble right now. Try again in a moment.';
const SIGN_IN_AGAIN_MESSAGE = 'Your sign-in has ended. Sign in again.';

const ERROR_MESSAGES: Record<ErrorCode | ClientErrorCode, string> = {
  network_error: 'Pricelark can’t be reached. Check your connection and try again.',
  unexpected_response: SERVER_FAULT_MESSAGE,
  client_error: 'Something went wrong on this phone. Try again.',
  unsupported_operation: 'This version of Pricelark can’t send this change. Update the app and try again.',
  storage_failed: 'This couldn’t be saved on your phone. Free up some space and try again.',
  download_failed: 'The file couldn’t be downloaded. Check your connection and try again.',
  page_file_missing: 'A page of this scan is no longer on your phone. Scan the invoice again.',
  dependency_discarded: 'This came after a change that you discarded. Check that you still want it.',

  malformed_request: 'Pricelark couldn’t understand this. Update the app and try again.',
  unauthenticated: SIGN_IN_AGAIN_MESSAGE,
  invalid_code: 'Code invalid',
  invalid_refresh_token: SIGN_IN_AGAIN_MESSAGE,
  owner_required: 'Only the owner of this business can do that.',
  not_found: 'This no longer exists. Someone may have deleted it.',
  business_not_found: 'You no longer have access to this business.',
  id_conflict: 'This has already been saved.',
  version_conflict: 'Someone else changed this while you were editing it.',
  already_member: 'That person is already a member, or has been invited.',
  record_in_use: 'This is used on invoices or orders, so it can only be archived.',
  invalid_status: 'Its status has changed, so that can’t be done any more.',
  currency_locked: 'The currency can’t be changed once an invoice is confirmed.',
  owner_not_removable: 'The owner can’t be removed from the business.',
  body_too_large: 'This is too large to save. Shorten it and try again.',
  file_too_large: `A file can be up to ${MAX_FILE_BYTES / 2 ** 20} MB.`,
  too_many_pixels: 'That image is too large. Take a photo of the invoice instead.',
  unsupported_file_type: 'Choose a photo (JPEG, PNG, WebP or HEIC) or a PDF.',
  validation_failed: 'Some details need correcting.',
  idempotency_key_reused: 'This couldn’t be saved. Try again.',
  too_many_pages: `An invoice can have up to ${MAX_PAGE_COUNT} pages.`,
  unreadable_file: 'That file is damaged and can’t be opened. Take a new photo or choose another file.',
  encrypted_pdf: 'That PDF is protected by a password. Use a copy without one, or take a photo.',
  supplier_has_no_email: 'This supplier has no email address.',
  email_refused: 'The email couldn’t be sent. Check the supplier’s address and try again.',
  email_limit_reached: 'Your business has reached today’s email limit. Use WhatsApp, or try tomorrow.',
  email_outcome_unknown: 'The email may or may not have been sent. Ask the supplier before sending it again.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  internal_error: SERVER_FAULT_MESSAGE,
  mail_unavailable: 'The email couldn’t be sent right now. Try again in a moment.',
  database_unavailable: SERVER_FAULT_MESSAGE,
};

const FIELD_ERROR_MESSAGES: Record<FieldError['code'], string> = {
  required: 'Fill this in.',
  invalid: 'This doesn’t look right.',
  too_small: 'This is too small.',
  too_large: 'This is too large or too long.',
  not_found: 'This no longer exists. Choose another.',
  duplicate: 'This is already in use.',
  future_date: 'The date can’t be in the future.',
};

/** A newer server can send a code that this version of the app does not know. */
function findMessage(messages: Record<string, string>, code: string): string | undefined {
  return messages[code];
}

export function getErrorMessage(error: ApiError): string {
  if (error.code === 'rate_limited' && error.retryAfterSeconds !== undefined) {
    const minuteCount = Math.ceil(error.retryAfterSeconds / 60);
    return `Too many attempts. Wait ${minuteCount === 1 ? 'a minute' : `${minuteCount} minutes`} and try again.`;
  }
  return findMessage(ERROR_MESSAGES, error.code) ?? 'That didn’t work. Try again.';
}

export function getFieldErrorMessage(code: string): string {
  return findMessage(FIELD_ERROR_MESSAGES, code) ?? FIELD_ERROR_MESSAGES.invalid;
}

/** The props that DataList takes for a query's error. */
export function getErrorProps(error: ApiError | undefined): {errorMessage?: string; isOffline: boolean} {
  return {errorMessage: error && getErrorMessage(error), isOffline: error?.code === 'network_error'};
}
