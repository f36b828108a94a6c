import { call, put, type SagaGenerator } from 'typed-redux-saga';

import type { TruckContext } from '@/app/sagaContext';
import { saveRecords } from '@/features/sync/saveRecords';
import type { Position } from '@/lib/position';
import { SECOND_MS } from '@/lib/time';
import type { Database } from '@/services/database/Database';

import type { TripRecorderState } from '../rules/recorderState';
import type { Trip } from '../trip';
import { getActiveTrip, getRoute, upsertTrip } from '../tripRepository';
import { endedTripSaved, recordingRestoreFailed } from '../tripsSlice';
import { getCheckpoint } from './checkpoint';

interface StoredRecording {
  state: TripRecorderState;
  activeTrip: Trip | null;
  route: Position[];
}

/** Ends a trip that is no longer being recorded, as of its totals. Returns whether it committed. */
export function* saveTripAsEnded(database: Database, trip: Trip): SagaGenerator<boolean> {
  const endedAt = trip.startedAt + trip.durationSec * SECOND_MS;
  const isSaved = yield* saveRecords(database, {
    write: (transaction) => upsertTrip(transaction, { ...trip, state: 'ended', endedAt }),
    queue: [{ entity: 'trip', entityId: trip.id }],
    isUrgent: true,
  });
  if (isSaved) yield* put(endedTripSaved());
  return isSaved;
}

function* readRecording({ database, truck }: TruckContext): SagaGenerator<StoredRecording> {
  const state = yield* call(getCheckpoint, database, truck.id);
  const activeTrip = yield* call(getActiveTrip, database);
  if (activeTrip?.truckId === truck.id && state.progress?.isConfirmed) {
    return { state, activeTrip, route: yield* call(getRoute, database, activeTrip.id) };
  }

  if (activeTrip && !(yield* saveTripAsEnded(database, activeTrip))) {
    throw new Error(`Trip ${activeTrip.id} of truck ${activeTrip.truckId} could not be ended`);
  }
  // `saveTripAsEnded` leaves the trip's progress in its truck's checkpoint.
  const progress = state.progress?.isConfirmed ? null : state.progress;
  return { state: { ...state, progress }, activeTrip: null, route: [] };
}

/** Reads where the truck's recording left off, and ends an active trip of any other truck. */
export function* loadRecording(context: TruckContext): SagaGenerator<StoredRecording> {
  try {
    return yield* readRecording(context);
  } catch (error) {
    yield* put(recordingRestoreFailed());
    throw error;
  }
}
