import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import type { ApiErrorKind } from '@/services/api/ApiError';

const FIRST_BACKOFF_MS = 5 * SECOND_MS;
export const MAX_BACKOFF_MS = 10 * MINUTE_MS;

/** `offline`: the phone reports no network. `storage`: SQLite failed. */
export type FailureReason = ApiErrorKind | 'offline' | 'storage';

export interface UploadFailure {
  reason: FailureReason;
  retryAfterSec: number | null;
}

/** The wait after a failed upload. It applies to the whole queue. */
export interface Backoff {
  reason: FailureReason;
  failureCount: number;
  failedAtMs: number;
  delayMs: number;
  /** The part of `delayMs` that the server asked for with Retry-After, or 0. */
  retryAfterMs: number;
}

export function getBackoffDelayMs(failureCount: number): number {
  return Math.min(FIRST_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
}

export function getNextBackoff(
  previous: Backoff | null,
  { reason, retryAfterSec }: UploadFailure,
  nowMs: number,
): Backoff {
  // The first request on a regained network often fails, and must not cost the longest delay.
  const hasRegainedNetwork = previous?.reason === 'offline' && reason !== 'offline';
  const failureCount = previous && !hasRegainedNetwork ? previous.failureCount + 1 : 1;
  const retryAfterMs = Math.min((retryAfterSec ?? 0) * SECOND_MS, MAX_BACKOFF_MS);
  const delayMs = Math.max(getBackoffDelayMs(failureCount), retryAfterMs);
  return { reason, failureCount, failedAtMs: nowMs, delayMs, retryAfterMs };
}
