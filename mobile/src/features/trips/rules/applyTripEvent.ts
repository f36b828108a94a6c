import type { Frame } from '@/features/link/frames/frame';
import { roundPosition } from '@/features/location/geometry';
import { getGatewayPosition, isUsableFix } from '@/features/location/truckPosition';
import { isStale } from '@/features/telemetry/samples';
import type { GpsFix } from '@/services/location/LocationService';

import type { RoutePoint, TripTotals } from '../trip';
import { getFreshValue, isDrivingSpeed } from './activity';
import { applyMetrics } from './applyMetrics';
import { acceptsPositionAt, applyPosition } from './applyPosition';
import type { TripRecorderState } from './recorderState';
import { advanceClock } from './tripClock';
import { hasTripTimedOut } from './tripEnd';
import type { TripEvent } from './tripEvent';
import { getEndedTotals, type TripProgress } from './tripProgress';
import { createProgress, evaluateRun, isRunInterrupted } from './tripStart';

interface TripEventResult {
  state: TripRecorderState;
  /** The trip that the event ended. The same event may also have started the next one. */
  endedTotals?: TripTotals;
  /** New points of the trip in `state`. */
  points?: RoutePoint[];
}

function beginProgress(state: TripRecorderState, phoneTimeMs: number): TripProgress {
  const odometerKm = getFreshValue(state.odometer, phoneTimeMs);
  return createProgress(phoneTimeMs, state.lastEndedAtMs, odometerKm);
}

function applyFrame(previousState: TripRecorderState, frame: Frame): TripRecorderState {
  const { metrics, receivedAtMs } = frame;
  const state = { ...previousState };
  const gatewayPosition = getGatewayPosition(state.truckPosition, frame);
  if (gatewayPosition) state.truckPosition = gatewayPosition;
  if (metrics.odometerKm !== undefined) {
    state.odometer = { value: metrics.odometerKm, timestampMs: receivedAtMs };
  }
  if (!state.progress && !isDrivingSpeed(metrics.speedKph)) return state;

  let progress = applyMetrics(state.progress ?? beginProgress(state, receivedAtMs), metrics);
  if (gatewayPosition && acceptsPositionAt(progress, receivedAtMs)) {
    progress = applyPosition(progress, gatewayPosition, null).progress;
  }
  state.progress = evaluateRun(progress);
  return state;
}

function applyFix(state: TripRecorderState, fix: GpsFix, phoneTimeMs: number): TripRecorderState {
  const timestampMs = Math.min(Math.round(fix.timestampMs), phoneTimeMs);
  if (!state.progress || !isUsableFix(fix) || !acceptsPositionAt(state.progress, timestampMs)) {
    return state;
  }

  const reported = { ...roundPosition(fix), timestampMs };
  const { progress, position } = applyPosition(state.progress, reported, fix.speedKph);
  // The phone takes over even if the gateway's last position is newer, or far from this one.
  const replacesGateway =
    state.truckPosition?.source === 'gateway' && !isStale(timestampMs, phoneTimeMs);
  if (!position && !replacesGateway) return { ...state, progress };

  const { lat, lon } = position ?? reported;
  return { ...state, progress, truckPosition: { lat, lon, timestampMs, source: 'phone' } };
}

function endTrip(
  state: TripRecorderState,
  progress: TripProgress,
  endedAtMs: number,
): TripEventResult {
  return {
    state: { ...state, progress: null, lastEndedAtMs: endedAtMs },
    endedTotals: getEndedTotals(progress, endedAtMs),
  };
}

/** Advances to the time of `event`, and ends the run or trip that is over by then. */
function applyEndRules(state: TripRecorderState, event: TripEvent): TripEventResult {
  if (!state.progress) return { state };

  const progress = advanceClock(state.progress, event.phoneTimeMs);
  if (isRunInterrupted(progress)) return { state: { ...state, progress: null } };
  if (hasTripTimedOut(progress)) return endTrip(state, progress, progress.lastActiveAtMs);
  if (event.type === 'end' && progress.isConfirmed) return endTrip(state, progress, progress.nowMs);
  return { state: { ...state, progress } };
}

function applyInput(state: TripRecorderState, event: TripEvent): TripRecorderState {
  if (event.type === 'frame') return applyFrame(state, event.frame);
  if (event.type === 'fix') return applyFix(state, event.fix, event.phoneTimeMs);
  if (event.type !== 'start') return state;

  // Start trip during a 30 s run keeps the distance of that run.
  const progress = state.progress ?? beginProgress(state, event.phoneTimeMs);
  return { ...state, progress: { ...progress, isConfirmed: true } };
}

/** The entry point of the trip rules. Deadlines come first, since events can be hours apart. */
export function applyTripEvent(
  previousState: TripRecorderState,
  event: TripEvent,
): TripEventResult {
  const { state: advancedState, endedTotals } = applyEndRules(previousState, event);
  const state = applyInput(advancedState, event);

  const { progress } = state;
  if (!progress?.isConfirmed || progress.newPoints.length === 0) return { state, endedTotals };
  return {
    state: { ...state, progress: { ...progress, newPoints: [] } },
    endedTotals,
    points: progress.newPoints,
  };
}
