import { createAction, type Action } from '@reduxjs/toolkit';

import { truckReleased } from '@/features/assignment/assignmentSlice';
import type { Position } from '@/lib/position';

import type { Trip } from './trip';

interface TripsState {
  /** Whether the stored trip, if any, has been read. Nothing is recorded before that. */
  recordingStatus: 'loading' | 'error' | 'ready';
  activeTrip: Trip | null;
  /** The active trip's route, simplified for the map. */
  route: Position[];
}

interface StateWithTrips {
  trips: TripsState;
}

const initialState: TripsState = { recordingStatus: 'loading', activeTrip: null, route: [] };

function addTimestamp(): { payload: { nowMs: number } } {
  return { payload: { nowMs: Date.now() } };
}

export const tripStartRequested = createAction('trips/startRequested', addTimestamp);

export const tripEndRequested = createAction('trips/endRequested', addTimestamp);

/** An ended trip is now in SQLite. */
export const endedTripSaved = createAction('trips/endedTripSaved');

export const recordingRestored =
  createAction<Omit<TripsState, 'recordingStatus'>>('trips/recordingRestored');
export const recordingRestoreFailed = createAction('trips/recordingRestoreFailed');
export const tripStarted = createAction<{ trip: Trip; isManual: boolean }>('trips/tripStarted');
export const tripUpdated = createAction<Trip>('trips/tripUpdated');
export const routeUpdated = createAction<Position[]>('trips/routeUpdated');
export const tripEnded = createAction('trips/tripEnded');

function reducer(state: TripsState = initialState, action: Action): TripsState {
  if (recordingRestored.match(action)) return { recordingStatus: 'ready', ...action.payload };
  if (recordingRestoreFailed.match(action)) return { ...state, recordingStatus: 'error' };
  if (tripStarted.match(action)) return { ...state, activeTrip: action.payload.trip };
  if (tripUpdated.match(action)) return { ...state, activeTrip: action.payload };
  if (routeUpdated.match(action)) return { ...state, route: action.payload };
  if (tripEnded.match(action)) return { ...state, activeTrip: null, route: [] };
  return truckReleased.match(action) ? initialState : state;
}

/** A plain reducer: the trip changes every second, where Immer's drafts are too slow. */
export const tripsSlice = { reducerPath: 'trips', reducer } as const;

export function selectRecordingStatus(state: StateWithTrips): TripsState['recordingStatus'] {
  return state.trips.recordingStatus;
}

export function selectActiveTrip(state: StateWithTrips): Trip | null {
  return state.trips.activeTrip;
}

export function selectIsTripActive(state: StateWithTrips): boolean {
  return state.trips.activeTrip !== null;
}

export function selectRoute(state: StateWithTrips): Position[] {
  return state.trips.route;
}

/** The actions that can change which trip is active. */
export const TRIP_CHANGE_TYPES = [
  recordingRestored.type,
  tripStarted.type,
  tripEnded.type,
  truckReleased.type,
];
