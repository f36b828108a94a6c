// Trip time starts as the phone's time, and keeps running when the phone's clock is set back.
// A clock that is set forward cannot be told from a suspended app, so it counts as elapsed time.

import type { TripProgress } from './tripProgress';

/** Events are timestamped before they are dispatched, so they can be slightly out of order. */
const MAX_REORDERING_MS = 2_000;

export function advanceClock(progress: TripProgress, phoneTimeMs: number): TripProgress {
  const nowMs = phoneTimeMs + progress.clockOffsetMs;
  const wasClockSetBack = nowMs < progress.nowMs - MAX_REORDERING_MS;
  if (wasClockSetBack) return { ...progress, clockOffsetMs: progress.nowMs - phoneTimeMs };
  return { ...progress, nowMs: Math.max(progress.nowMs, nowMs) };
}
