import type { Action } from '@reduxjs/toolkit';

import { clockTicked } from '@/features/clock/clockActions';
import {
  appForegrounded,
  networkConnected,
  networkDisconnected,
} from '@/features/device/deviceSlice';
import { SECOND_MS } from '@/lib/time';

import type { Backoff, FailureReason } from './backoff';
import { recordsQueued, syncRequested } from './syncSlice';

const UPLOAD_INTERVAL_MS = 30 * SECOND_MS;

/** The failures that a better connection, such as 4G in place of 2G, can fix. */
const CONNECTION_FAILURES: FailureReason[] = ['network', 'timeout', 'unexpectedResponse'];

/** The failures that say nothing about a session that starts later. */
const SESSION_BOUND_FAILURES: FailureReason[] = ['offline', 'unauthorized'];

const TRIGGER_TYPES: string[] = [
  syncRequested.type,
  appForegrounded.type,
  networkConnected.type,
  networkDisconnected.type,
];

/** The next upload is due `delayMs` after `sinceMs`. */
export interface UploadSchedule {
  sinceMs: number;
  delayMs: number;
  backoff: Backoff | null;
  isOnline: boolean;
  isRequestedByDriver: boolean;
}

/** Waits out `backoff` if there is one. Otherwise a backlog continues at once. */
export function scheduleUpload(
  { backoff, hasMore, isOnline }: { backoff: Backoff | null; hasMore: boolean; isOnline: boolean },
  nowMs: number,
): UploadSchedule {
  const intervalMs = hasMore ? 0 : UPLOAD_INTERVAL_MS;
  return {
    sinceMs: backoff?.failedAtMs ?? nowMs,
    delayMs: backoff?.delayMs ?? intervalMs,
    backoff,
    isOnline,
    isRequestedByDriver: false,
  };
}

/** A session's first upload is due at once, unless the stored backoff still applies. */
export function scheduleFirstUpload(
  storedBackoff: Backoff | null,
  isOnline: boolean,
  nowMs: number,
): UploadSchedule {
  const isObsolete = storedBackoff && SESSION_BOUND_FAILURES.includes(storedBackoff.reason);
  const backoff = isObsolete ? null : storedBackoff;
  return scheduleUpload({ backoff, hasMore: true, isOnline }, nowMs);
}

/** A clock that was set back ends the wait, which could otherwise last for days. */
export function isUploadDue({ sinceMs, delayMs }: UploadSchedule, nowMs: number): boolean {
  const elapsedMs = nowMs - sinceMs;
  return elapsedMs >= delayMs || elapsedMs < 0;
}

/** Whether `action` can change `schedule`, or is a tick at which its upload is due. */
export function isUploadTrigger(schedule: UploadSchedule | null, action: Action): boolean {
  if (clockTicked.match(action)) {
    return schedule !== null && isUploadDue(schedule, action.payload.nowMs);
  }
  if (recordsQueued.match(action)) return action.payload.isUrgent;
  return TRIGGER_TYPES.includes(action.type);
}

/** Shortens the wait to `maxDelayMs`, but not below the server's Retry-After. */
function limitDelay(schedule: UploadSchedule, maxDelayMs: number): UploadSchedule {
  const limitMs = Math.max(maxDelayMs, schedule.backoff?.retryAfterMs ?? 0);
  return { ...schedule, delayMs: Math.min(schedule.delayMs, limitMs) };
}

function applyNetworkConnected(schedule: UploadSchedule): UploadSchedule {
  if (!schedule.isOnline) return limitDelay({ ...schedule, isOnline: true }, 0);

  // A change within one network, such as 4G to 5G, can happen every few seconds on the road.
  const canHelp = schedule.backoff && CONNECTION_FAILURES.includes(schedule.backoff.reason);
  return canHelp ? limitDelay(schedule, UPLOAD_INTERVAL_MS) : schedule;
}

/** Applies an `action` that `isUploadTrigger` accepted. */
export function applyTrigger(schedule: UploadSchedule, action: Action): UploadSchedule {
  switch (action.type) {
    case recordsQueued.type:
      return limitDelay(schedule, schedule.backoff ? UPLOAD_INTERVAL_MS : 0);
    case syncRequested.type:
      return { ...schedule, delayMs: 0, isRequestedByDriver: true };
    case appForegrounded.type:
      return limitDelay(schedule, 0);
    case networkConnected.type:
      return applyNetworkConnected(schedule);
    case networkDisconnected.type:
      return { ...schedule, isOnline: false };
    default:
      return schedule;
  }
}
