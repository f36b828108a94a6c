import { buffers } from 'redux-saga';
import { call, put, race, select, take, type SagaGenerator } from 'typed-redux-saga';

import type { RootState } from '@/app/rootReducer';
import { profileApplied, selectProfile } from '@/features/assignment/assignmentSlice';
import { waitForDuration } from '@/features/clock/clockSaga';
import { appForegrounded } from '@/features/device/deviceSlice';
import { permissionsRead } from '@/features/permissions/permissionsSlice';
import {
  selectIsTripActive,
  selectRecordingStatus,
  TRIP_CHANGE_TYPES,
} from '@/features/trips/tripsSlice';
import { consumeActions } from '@/lib/consumeActions';
import { logError } from '@/lib/logError';
import { matchTypes } from '@/lib/matchTypes';
import type { LocationService } from '@/services/location/LocationService';

import { trackingStatusRead } from './locationSlice';

/** No event reports that location was switched on or off in the phone's quick settings. */
const RECHECK_INTERVAL_MS = 15_000;

const TRACKING_TRIGGERS = [
  ...TRIP_CHANGE_TYPES,
  appForegrounded.type,
  permissionsRead.type,
  profileApplied.type,
];

function selectIsRestoringTrip(state: RootState): boolean {
  const hasNoTruck = selectProfile(state)?.truck === null;
  return !hasNoTruck && selectRecordingStatus(state) === 'loading';
}

function* startTracking(location: LocationService): SagaGenerator<void> {
  try {
    yield* put(trackingStatusRead(yield* call(() => location.startTracking())));
  } catch (error) {
    logError(`Starting location tracking failed; retrying in ${RECHECK_INTERVAL_MS} ms`, error);
  }
}

function stopTracking(location: LocationService): void {
  location
    .stopTracking()
    .catch((error: unknown) => logError('Stopping location tracking failed', error));
}

/** Tracks the phone during a trip, and at no other time. */
export function* trackDuringTrips(location: LocationService): SagaGenerator<void> {
  try {
    yield* consumeActions(matchTypes(TRACKING_TRIGGERS), buffers.sliding(1), function* (triggers) {
      // Tracking outlives a killed process. Stopped before its trip is restored, it might not be
      // allowed to start again in the background.
      while (yield* select(selectIsRestoringTrip)) yield* take(triggers);

      while (true) {
        if (yield* select(selectIsTripActive)) {
          yield* startTracking(location);
          yield* race([take(triggers), call(waitForDuration, RECHECK_INTERVAL_MS)]);
        } else {
          stopTracking(location);
          yield* put(trackingStatusRead(null));
          yield* take(triggers);
        }
      }
    });
  } finally {
    stopTracking(location);
  }
}
