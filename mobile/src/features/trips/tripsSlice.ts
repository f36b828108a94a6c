import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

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

const initialState: TripsState = { recordingStatus: 'loading', activeTrip: null, route: [] };

function addTimestamp(): { payload: { nowMs: number } } {
  return { payload: { nowMs: Date.now() } };
}

export const tripStartRequested = createAction('trips/startRequested', addTimestamp);

export const tripEndRequested = createAction('trips/endRequested', addTimestamp);

/** An ended trip is now in SQLite. */
export const endedTripSaved = createAction('trips/endedTripSaved');

export const tripsSlice = createSlice({
  name: 'trips',
  initialState,
  reducers: {
    recordingRestored(_state, action: PayloadAction<Omit<TripsState, 'recordingStatus'>>) {
      return { recordingStatus: 'ready' as const, ...action.payload };
    },
    recordingRestoreFailed(state) {
      state.recordingStatus = 'error';
    },
    tripStarted(state, action: PayloadAction<{ trip: Trip; isManual: boolean }>) {
      state.activeTrip = action.payload.trip;
    },
    tripUpdated(state, action: PayloadAction<Trip>) {
      state.activeTrip = action.payload;
    },
    routeUpdated(state, action: PayloadAction<Position[]>) {
      state.route = action.payload;
    },
    tripEnded(state) {
      state.activeTrip = null;
      state.route = [];
    },
  },
  extraReducers(builder) {
    builder.addCase(truckReleased, () => initialState);
  },
  selectors: {
    selectRecordingStatus: (state) => state.recordingStatus,
    selectActiveTrip: (state) => state.activeTrip,
    selectIsTripActive: (state) => state.activeTrip !== null,
    selectRoute: (state) => state.route,
  },
});

export const {
  recordingRestored,
  recordingRestoreFailed,
  tripStarted,
  tripUpdated,
  routeUpdated,
  tripEnded,
} = tripsSlice.actions;

export const { selectRecordingStatus, selectActiveTrip, selectIsTripActive, selectRoute } =
  tripsSlice.selectors;

/** The actions that can change which trip is active. */
export const TRIP_CHANGE_TYPES = [
  recordingRestored.type,
  tripStarted.type,
  tripEnded.type,
  truckReleased.type,
];
