import { buffers, type Task } from 'redux-saga';
import { call, cancel, fork, put, select, take, type SagaGenerator } from 'typed-redux-saga';

import {
  profileApplied,
  profileReceived,
  selectAssignedTruck,
  truckReleased,
} from '@/features/assignment/assignmentSlice';
import { recordFaults } from '@/features/faults/faultRecordingSaga';
import { maintainLink } from '@/features/link/linkSaga';
import { watchMetricHistory } from '@/features/telemetry/metricHistorySaga';
import { recordReadings } from '@/features/telemetry/readingSaga';
import { endActiveTrip, recordTrips } from '@/features/trips/tripRecordingSaga';
import { consumeActions } from '@/lib/consumeActions';

import type { SessionContext } from './sagaContext';
import { superviseSagas } from './superviseSagas';

const TRUCK_SAGAS = [recordTrips, recordFaults, recordReadings, watchMetricHistory];

/** Records the assigned truck. A new truck restarts everything; a new gateway only the link. */
export function* followAssignedTruck(context: SessionContext): SagaGenerator<void> {
  let truckTask: Task | null = null;
  let linkTask: Task | null = null;

  yield* consumeActions([profileReceived.type], buffers.sliding(1), function* (actions) {
    while (true) {
      const action = yield* take(actions);
      if (!profileReceived.match(action)) continue;

      const { truck } = action.payload;
      const previousTruck = yield* select(selectAssignedTruck);
      const isSameTruck = truck?.id === previousTruck?.id;
      const isSameGateway = isSameTruck && truck?.gatewayId === previousTruck?.gatewayId;

      if (linkTask && !isSameGateway) {
        yield* cancel(linkTask);
        linkTask = null;
      }
      if (truckTask && !isSameTruck) {
        yield* cancel(truckTask);
        truckTask = null;
        yield* call(endActiveTrip, context);
        yield* put(truckReleased());
      }
      yield* put(profileApplied(action.payload));

      if (truck) {
        truckTask ??= yield* fork(() => superviseSagas(TRUCK_SAGAS, { ...context, truck }));
        linkTask ??= yield* fork(() => superviseSagas([maintainLink], { ...context, truck }));
      }
    }
  });
}
