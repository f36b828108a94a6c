import type { Action } from '@reduxjs/toolkit';

import { clockTicked } from '@/features/clock/clockActions';
import { frameReceived } from '@/features/link/linkSlice';
import { gpsFixReceived } from '@/features/location/locationSlice';

import type { TripEvent } from '../rules/tripEvent';
import { tripEndRequested, tripStartRequested } from '../tripsSlice';

/** The actions that the trip rules take as events. */
export const EVENT_ACTION_TYPES = [
  frameReceived.type,
  gpsFixReceived.type,
  clockTicked.type,
  tripStartRequested.type,
  tripEndRequested.type,
];

export function toTripEvent(action: Action): TripEvent {
  if (frameReceived.match(action)) {
    return { type: 'frame', phoneTimeMs: action.payload.receivedAtMs, frame: action.payload };
  }
  if (gpsFixReceived.match(action)) {
    return { type: 'fix', phoneTimeMs: action.payload.nowMs, fix: action.payload.fix };
  }
  if (clockTicked.match(action)) return { type: 'tick', phoneTimeMs: action.payload.nowMs };
  if (tripStartRequested.match(action)) return { type: 'start', phoneTimeMs: action.payload.nowMs };
  if (tripEndRequested.match(action)) return { type: 'end', phoneTimeMs: action.payload.nowMs };
  throw new Error(`action.type must be one of EVENT_ACTION_TYPES, got "${action.type}"`);
}
