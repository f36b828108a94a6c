import { KM_PER_DEGREE } from '@/features/location/geometry';

import { applyTripEvent } from '../applyTripEvent';
import { INITIAL_RECORDER_STATE } from '../recorderState';
import { getActiveTotals } from '../tripProgress';

export const START_TIME_MS = Date.parse('2026-05-02T10:00:00Z');

/** Returns the position `distanceKm` north of 41, -96. */
export function buildPosition(distanceKm) {
  return { lat: 41 + distanceKm / KM_PER_DEGREE, lon: -96 };
}

/** Runs the trip rules on a truck that drives north. The default speed is 20 m a second. */
export class TestRecorder {
  state = INITIAL_RECORDER_STATE;
  nowMs = START_TIME_MS;
  traveledKm = 0;
  endedTrips = [];
  points = [];

  get activeTrip() {
    return this.state.progress?.isConfirmed ? getActiveTotals(this.state.progress) : null;
  }

  applyEvent(type, fields = {}) {
    const result = applyTripEvent(this.state, { type, phoneTimeMs: this.nowMs, ...fields });
    this.state = result.state;
    if (result.endedTotals) this.endedTrips.push(result.endedTotals);
    this.points.push(...(result.points ?? []));
    return this;
  }

  sendFrame(metrics, position = null) {
    const frame = { receivedAtMs: this.nowMs, metrics, position, troubleCodes: null };
    return this.applyEvent('frame', { frame });
  }

  sendFix(fields = {}) {
    const position = buildPosition(this.traveledKm);
    const fix = { ...position, timestampMs: this.nowMs, accuracyM: 8, speedKph: null, ...fields };
    return this.applyEvent('fix', { fix });
  }

  /** Calls `sendEvents`, then moves the truck and ticks, once for each second. */
  advanceSeconds(durationSec, sendEvents = undefined, speedKph = 0) {
    for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += 1) {
      sendEvents?.(elapsedSec);
      this.traveledKm += speedKph / 3_600;
      this.nowMs += 1_000;
      this.applyEvent('tick');
    }
    return this;
  }

  /** Sends a frame each second. `getMetrics` overrides its fields; undefined removes one. */
  driveTruck(
    durationSec,
    {
      speedKph = 72,
      getMetrics = undefined,
      hasLink = true,
      hasFixes = false,
      hasGatewayPosition = false,
    } = {},
  ) {
    const sendEvents = (elapsedSec) => {
      const metrics = { speedKph, rpm: 1_400, odometerKm: 1_000 + this.traveledKm };
      const position = hasGatewayPosition ? buildPosition(this.traveledKm) : null;
      if (hasLink) this.sendFrame({ ...metrics, ...getMetrics?.(elapsedSec, metrics) }, position);
      if (hasFixes) this.sendFix({ speedKph });
    };
    return this.advanceSeconds(durationSec, sendEvents, speedKph);
  }
}

export function createStartedRecorder() {
  return new TestRecorder().applyEvent('start');
}

export function omitOdometer() {
  return { odometerKm: undefined };
}
