import { createAction, type Action } from '@reduxjs/toolkit';

import { truckReleased } from '@/features/assignment/assignmentSlice';
import { frameReceived } from '@/features/link/linkSlice';
import { isStale } from '@/features/telemetry/samples';
import type { Position } from '@/lib/position';
import type { GpsFix, TrackingStatus } from '@/services/location/LocationService';

import { getGatewayPosition, type TruckPosition } from './truckPosition';

interface LocationState {
  truckPosition: TruckPosition | null;
  /** Null between trips. */
  trackingStatus: TrackingStatus | null;
  isExplanationVisible: boolean;
  hasOpenInMapsFailed: boolean;
}

interface StateWithLocation {
  location: LocationState;
}

const initialState: LocationState = {
  truckPosition: null,
  trackingStatus: null,
  isExplanationVisible: false,
  hasOpenInMapsFailed: false,
};

/** An unfiltered phone fix. The trip rules decide whether it is the truck's position. */
export const gpsFixReceived = createAction<{ fix: GpsFix; nowMs: number }>('location/fixReceived');

export const locationPermissionRequested = createAction('location/permissionRequested');

export const openInMapsRequested = createAction('location/openInMapsRequested');

/** The driver's answer to the explanation that precedes the background location prompt. */
export const explanationAnswered = createAction<{ isAccepted: boolean }>(
  'location/explanationAnswered',
);

export const truckPositionRestored = createAction<TruckPosition | null>(
  'location/truckPositionRestored',
);
export const phonePositionAccepted = createAction<TruckPosition>('location/phonePositionAccepted');
export const trackingStatusRead = createAction<TrackingStatus | null>(
  'location/trackingStatusRead',
);
export const explanationShown = createAction('location/explanationShown');
export const explanationHidden = createAction('location/explanationHidden');
export const openInMapsFinished = createAction<{ hasFailed: boolean }>(
  'location/openInMapsFinished',
);

function reducer(state: LocationState = initialState, action: Action): LocationState {
  if (frameReceived.match(action)) {
    const gatewayPosition = getGatewayPosition(state.truckPosition, action.payload);
    return gatewayPosition ? { ...state, truckPosition: gatewayPosition } : state;
  }
  if (phonePositionAccepted.match(action)) return { ...state, truckPosition: action.payload };
  if (truckPositionRestored.match(action)) {
    return { ...state, truckPosition: state.truckPosition ?? action.payload };
  }
  if (trackingStatusRead.match(action)) return { ...state, trackingStatus: action.payload };
  if (explanationShown.match(action)) return { ...state, isExplanationVisible: true };
  if (explanationHidden.match(action)) return { ...state, isExplanationVisible: false };
  if (openInMapsFinished.match(action)) {
    return { ...state, hasOpenInMapsFailed: action.payload.hasFailed };
  }
  return truckReleased.match(action) ? initialState : state;
}

/** A plain reducer: it runs for every frame, where `createSlice`'s Immer drafts are too slow. */
export const locationSlice = { reducerPath: 'location', reducer } as const;

/** The truck's last known position, from the phone or else the gateway. */
export function selectTruckPosition(state: StateWithLocation): TruckPosition | null {
  return state.location.truckPosition;
}

/** Returns the truck's coordinates, or null if they are stale at `nowMs`. */
export function selectCurrentPosition(state: StateWithLocation, nowMs: number): Position | null {
  const position = state.location.truckPosition;
  if (!position || isStale(position.timestampMs, nowMs)) return null;
  return { lat: position.lat, lon: position.lon };
}

export function selectTrackingStatus(state: StateWithLocation): TrackingStatus | null {
  return state.location.trackingStatus;
}

export function selectIsExplanationVisible(state: StateWithLocation): boolean {
  return state.location.isExplanationVisible;
}

export function selectHasOpenInMapsFailed(state: StateWithLocation): boolean {
  return state.location.hasOpenInMapsFailed;
}
