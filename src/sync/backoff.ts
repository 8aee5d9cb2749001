import type {ApiError} from '../services/apiError';

const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 5 * 60_000;

/** Exponential backoff with equal jitter, and never less than the response's Retry-After. */
export function getRetryDelayMs(failureCount: number, {retryAfterSeconds = 0}: ApiError): number {
  const ceilingMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return Math.max((ceilingMs * (1 + Math.random())) / 2, retryAfterSeconds * 1000);
}
