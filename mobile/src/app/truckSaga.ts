import type { Profile, Truck } from '@cabsight/contract';
import type { Action } from '@reduxjs/toolkit';
import { buffers, type Channel } from 'redux-saga';
import { call, cancel, fork, put, select, take, type SagaGenerator } from 'typed-redux-saga';

import {
  profileApplied,
  profileReceived,
  selectAssignedTruck,
  truckReleased,
} from '@/features/assignment/assignmentSlice';
import { recordFaults } from '@/features/faults/recording/faultRecordingSaga';
import { maintainLink } from '@/features/link/linkSaga';
import { watchMetricHistory } from '@/features/telemetry/metricHistorySaga';
import { recordReadings } from '@/features/telemetry/readingSaga';
import { endActiveTrip, recordTrips } from '@/features/trips/recording/tripRecordingSaga';
import { consumeActions } from '@/lib/consumeActions';

import type { SessionContext, TruckContext } from './sagaContext';
import { superviseSagas } from './superviseSagas';

function* waitForGatewayChange({ gatewayId }: Truck): SagaGenerator<void> {
  while (true) {
    const { payload: profile } = yield* take(profileApplied.match);
    if (profile.truck?.gatewayId !== gatewayId) return;
  }
}

/** Maintains the link, and restarts it when the same truck gets another gateway. */
function* followGateway(context: TruckContext): SagaGenerator<void> {
  while (true) {
    const truck = (yield* select(selectAssignedTruck)) ?? context.truck;
    const linkTask = yield* fork(maintainLink, { ...context, truck });
    yield* waitForGatewayChange(truck);
    yield* cancel(linkTask);
  }
}

const TRUCK_SAGAS = [recordTrips, recordFaults, recordReadings, watchMetricHistory, followGateway];

/** Applies each received profile that keeps `truck`, and returns the first one that does not. */
function* waitForTruckChange(
  profileActions: Channel<Action>,
  truck: Truck | null,
): SagaGenerator<Profile> {
  while (true) {
    const action = yield* take(profileActions);
    if (!profileReceived.match(action)) continue;

    const profile = action.payload;
    if (profile.truck?.id !== truck?.id) return profile;
    yield* put(profileApplied(profile));
  }
}

/** Records `context.truck` until the driver no longer has it, and returns the new profile. */
function* recordUntilTruckChange(
  profileActions: Channel<Action>,
  context: TruckContext,
): SagaGenerator<Profile> {
  const truckTask = yield* fork(() => superviseSagas(TRUCK_SAGAS, context));
  const profile = yield* waitForTruckChange(profileActions, context.truck);

  yield* cancel(truckTask);
  yield* call(endActiveTrip, context);
  yield* put(truckReleased());
  return profile;
}

/** Records the assigned truck. The store gets a new truck only after the old one is released. */
export function* followAssignedTruck(context: SessionContext): SagaGenerator<void> {
  yield* consumeActions(profileReceived.match, buffers.sliding(1), function* (profileActions) {
    while (true) {
      const truck = yield* select(selectAssignedTruck);
      const profile = truck
        ? yield* recordUntilTruckChange(profileActions, { ...context, truck })
        : yield* waitForTruckChange(profileActions, null);
      yield* put(profileApplied(profile));
    }
  });
}
