import { freeze, type Action } from '@reduxjs/toolkit';
import { buffers } from 'redux-saga';
import { call, put, select, take, type SagaGenerator } from 'typed-redux-saga';

import type { SessionContext, TruckContext } from '@/app/sagaContext';
import { clockTicked } from '@/features/clock/clockActions';
import { frameReceived } from '@/features/link/linkSlice';
import {
  gpsFixReceived,
  phonePositionAccepted,
  truckPositionRestored,
} from '@/features/location/locationSlice';
import { consumeActions } from '@/lib/consumeActions';
import { logError } from '@/lib/logError';

import { extendRoute } from './displayRoute';
import { applyTripEvent } from './rules/applyTripEvent';
import type { RecorderState } from './rules/recorderState';
import type { TripEvent } from './rules/tripEvent';
import { getActiveTotals } from './rules/tripProgress';
import type { RoutePoint, Trip, TripTotals } from './trip';
import { getActiveTrip } from './tripRepository';
import { loadRecording, saveTripAsEnded } from './tripRestoreSaga';
import {
  recordingRestored,
  routeUpdated,
  selectActiveTrip,
  selectRoute,
  tripEnded,
  tripEndRequested,
  tripStarted,
  tripStartRequested,
  tripUpdated,
} from './tripsSlice';
import { TripWriter } from './TripWriter';

const EVENT_ACTION_TYPES = [
  frameReceived.type,
  gpsFixReceived.type,
  clockTicked.type,
  tripStartRequested.type,
  tripEndRequested.type,
];

interface Recording {
  readonly context: TruckContext;
  readonly writer: TripWriter;
  state: RecorderState;
  /** The id of the active trip, or else of the next one. */
  tripId: string;
}

function toTripEvent(action: Action): TripEvent {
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

function buildTrip({ context, tripId }: Recording, totals: TripTotals): Trip {
  const state = totals.endedAt === null ? 'active' : 'ended';
  return { id: tripId, driverId: context.driverId, truckId: context.truck.id, state, ...totals };
}

function buildActiveTrip(recording: Recording): Trip | null {
  const { progress } = recording.state;
  return progress?.isConfirmed ? buildTrip(recording, getActiveTotals(progress)) : null;
}

function* recordPoints({ writer, tripId }: Recording, points: RoutePoint[]): SagaGenerator<void> {
  writer.addPoints(points.map((point) => ({ ...point, tripId })));
  // Immer does not walk an array that is already frozen.
  yield* put(routeUpdated(freeze(extendRoute(yield* select(selectRoute), points))));
}

function* handleEvent(recording: Recording, event: TripEvent): SagaGenerator<void> {
  const { context, writer, state: previousState } = recording;
  const { state, endedTotals, points } = applyTripEvent(previousState, event);
  recording.state = state;

  if (endedTotals) {
    writer.addEndedTrip(buildTrip(recording, endedTotals));
    recording.tripId = context.services.crypto.createUuid();
    yield* put(tripEnded());
  }

  // Totals reach the store on ticks, so a fast gateway costs no extra renders.
  const isSameTrip = previousState.progress?.isConfirmed && !endedTotals;
  const trip = !isSameTrip || event.type === 'tick' ? buildActiveTrip(recording) : null;
  if (trip) {
    const isManual = event.type === 'start';
    yield* put(isSameTrip ? tripUpdated(trip) : tripStarted({ trip, isManual }));
  }

  const { truckPosition } = state;
  if (truckPosition?.source === 'phone' && truckPosition !== previousState.truckPosition) {
    yield* put(phonePositionAccepted(truckPosition));
  }
  if (points) yield* recordPoints(recording, points);

  if (writer.isWriteDue(state, event.phoneTimeMs)) {
    yield* writer.writeChanges(state, buildActiveTrip(recording), event.phoneTimeMs);
  }
}

/** Connects the trip rules to the store and to SQLite. */
export function* recordTrips(context: TruckContext): SagaGenerator<void> {
  yield* consumeActions(EVENT_ACTION_TYPES, buffers.expanding(), function* (actions) {
    const restoreEvent: TripEvent = { type: 'restore', phoneTimeMs: Date.now() };
    const { state, activeTrip, route } = yield* loadRecording(context);
    const recording: Recording = {
      context,
      writer: new TripWriter(context.database, context.truck.id, state),
      state,
      tripId: activeTrip?.id ?? context.services.crypto.createUuid(),
    };

    // A trip that timed out while the app was not running ends before anything sees it as active.
    yield* handleEvent(recording, restoreEvent);
    const restoredTrip = buildActiveTrip(recording);
    yield* put(truckPositionRestored(state.truckPosition));
    yield* put(recordingRestored({ activeTrip: restoredTrip, route: restoredTrip ? route : [] }));

    while (true) {
      yield* handleEvent(recording, toTripEvent(yield* take(actions)));
    }
  });
}

/** Ends the active trip after `recordTrips` was cancelled. It never throws. */
export function* endActiveTrip({ database }: SessionContext): SagaGenerator<void> {
  try {
    const trip = (yield* select(selectActiveTrip)) ?? (yield* call(getActiveTrip, database));
    if (!trip) return;

    yield* put(tripEnded());
    yield* saveTripAsEnded(database, trip);
  } catch (error) {
    logError('Ending the active trip failed', error);
  }
}
