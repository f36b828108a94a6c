// Trip time starts as the phone's time, and runs on evenly when the phone's clock is changed.

import { isStale } from '@/features/telemetry/samples';
import { MINUTE_MS } from '@/lib/time';

import { getFreshValue, isDrivingSpeed } from './activity';
import type { TripEvent } from './tripEvent';
import type { TripProgress } from './tripProgress';

/** Events are timestamped before they are dispatched, so they can be slightly out of order. */
const MAX_REORDERING_MS = 2_000;

const MIN_CLOCK_JUMP_MS = 2 * MINUTE_MS;

/** After a forward jump, events are skipped for this long while an odometer value is awaited. */
const ODOMETER_TIMEOUT_MS = 3_000;

/** A driving truck covers more than this in `MIN_CLOCK_JUMP_MS`, and less between two frames. */
const MAX_CONTINUOUS_STEP_KM = 0.25;

type TimeChange = 'elapsed' | 'clockChanged' | 'undecided';

/**
 * A clock that was set forward looks like a suspended app. Only the odometer of a driving truck
 * tells them apart: it has barely advanced if no time has passed.
 */
function classifyTimeChange(progress: TripProgress, event: TripEvent): TimeChange {
  const { phoneTimeMs } = event;
  const changeMs = phoneTimeMs + progress.clockOffsetMs - progress.nowMs;
  if (changeMs < -MAX_REORDERING_MS) return 'clockChanged';
  if (changeMs < MIN_CLOCK_JUMP_MS) return 'elapsed';

  const baseline = progress.distance.odometerBaseline;
  const wasDriving = isDrivingSpeed(getFreshValue(progress.samples.speedKph, progress.nowMs));
  if (!baseline || !wasDriving) return 'elapsed';

  if (event.type === 'frame' && event.frame.metrics.odometerKm !== undefined) {
    const stepKm = event.frame.metrics.odometerKm - baseline.value;
    const isContinuous = stepKm > 0 && stepKm < MAX_CONTINUOUS_STEP_KM;
    return isContinuous && event.frame.metrics.speedKph !== 0 ? 'clockChanged' : 'elapsed';
  }

  const isCurrentFix = event.type === 'fix' && !isStale(event.fix.timestampMs, phoneTimeMs);
  const canSkipEvent = event.type === 'tick' || event.type === 'frame' || isCurrentFix;
  const waitedMs = Math.abs(phoneTimeMs - (progress.clockJumpedAtMs ?? phoneTimeMs));
  return canSkipEvent && waitedMs < ODOMETER_TIMEOUT_MS ? 'undecided' : 'elapsed';
}

/** Moves trip time to `event`. Skip the event if `clockJumpedAtMs` is set in the result. */
export function advanceClock(progress: TripProgress, event: TripEvent): TripProgress {
  const { phoneTimeMs } = event;
  switch (classifyTimeChange(progress, event)) {
    case 'elapsed': {
      const nowMs = Math.max(progress.nowMs, phoneTimeMs + progress.clockOffsetMs);
      return { ...progress, nowMs, clockJumpedAtMs: null };
    }
    case 'clockChanged':
      return { ...progress, clockOffsetMs: progress.nowMs - phoneTimeMs, clockJumpedAtMs: null };
    case 'undecided':
      return { ...progress, clockJumpedAtMs: progress.clockJumpedAtMs ?? phoneTimeMs };
  }
}
