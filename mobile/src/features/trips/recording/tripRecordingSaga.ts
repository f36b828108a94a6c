import { buffers, type Task } from 'redux-saga';
import { call, fork, put, select, take, type SagaGenerator } from 'typed-redux-saga';

import type { SessionContext, TruckContext } from '@/app/sagaContext';
import { appBackgrounded } from '@/features/device/deviceSlice';
import { phonePositionAccepted, truckPositionRestored } from '@/features/location/locationSlice';
import { consumeActions } from '@/lib/consumeActions';
import { logError } from '@/lib/logError';
import { matchTypes } from '@/lib/matchTypes';

import { extendRoute } from '../displayRoute';
import { applyTripEvent } from '../rules/applyTripEvent';
import type { TripRecorderState } from '../rules/recorderState';
import type { TripEvent } from '../rules/tripEvent';
import { getActiveTotals } from '../rules/tripProgress';
import type { RoutePoint, Trip, TripTotals } from '../trip';
import { getActiveTrip } from '../tripRepository';
import {
  recordingRestored,
  routeUpdated,
  selectActiveTrip,
  selectRoute,
  tripEnded,
  tripStarted,
  tripUpdated,
} from '../tripsSlice';
import { EVENT_ACTION_TYPES, toTripEvent } from './tripEventActions';
import { loadRecording, saveTripAsEnded } from './tripRestoreSaga';
import { TripWriter } from './TripWriter';

const ACTION_TYPES = [...EVENT_ACTION_TYPES, appBackgrounded.type];

interface Recording {
  readonly context: TruckContext;
  readonly writer: TripWriter;
  state: TripRecorderState;
  /** The id of the active trip, or else of the next one. */
  tripId: string;
  writeTask?: Task;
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
  yield* put(routeUpdated(extendRoute(yield* select(selectRoute), points)));
}

/** Runs beside the event loop, so that a slow disk does not hold up the live totals. */
function* writeDueChanges(recording: Recording): SagaGenerator<void> {
  const { writer } = recording;
  do {
    yield* writer.writeChanges(recording.state, buildActiveTrip(recording), Date.now());
  } while (writer.isWriteDue(recording.state, Date.now()));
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
}

function shouldStartWrite({ writer, writeTask, state }: Recording): boolean {
  return !writeTask?.isRunning() && writer.isWriteDue(state, Date.now());
}

/** Connects the trip rules to the store and to SQLite. */
export function* recordTrips(context: TruckContext): SagaGenerator<void> {
  yield* consumeActions(matchTypes(ACTION_TYPES), buffers.expanding(), function* (actions) {
    const initialTick: TripEvent = { type: 'tick', phoneTimeMs: Date.now() };
    const { state, activeTrip, route } = yield* loadRecording(context);
    const recording: Recording = {
      context,
      writer: new TripWriter(context.database, context.truck.id, state),
      state,
      tripId: activeTrip?.id ?? context.services.crypto.createUuid(),
    };

    // A trip that timed out while the app was not running ends before anything sees it as active.
    yield* handleEvent(recording, initialTick);
    const restoredTrip = buildActiveTrip(recording);
    yield* put(truckPositionRestored(state.truckPosition));
    yield* put(recordingRestored({ activeTrip: restoredTrip, route: restoredTrip ? route : [] }));

    while (true) {
      if (shouldStartWrite(recording)) {
        recording.writeTask = yield* fork(writeDueChanges, recording);
      }

      const action = yield* take(actions);
      if (action.type !== appBackgrounded.type) {
        yield* handleEvent(recording, toTripEvent(action));
      } else if (recording.state.progress) {
        // Phones kill a background app without notice.
        recording.writer.requestFlush();
      }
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
