import {
  call,
  put,
  select,
  takeEvery,
  takeLatest,
  takeLeading,
  type SagaGenerator,
} from 'typed-redux-saga';

import type { SessionContext } from '@/app/sagaContext';
import { selectAssignedTruck } from '@/features/assignment/assignmentSlice';
import { waitForDuration } from '@/features/clock/clockSaga';
import { selectLocale } from '@/features/device/deviceSlice';
import { selectTruckPosition } from '@/features/location/locationSlice';
import { selectLatestSamples } from '@/features/telemetry/telemetrySlice';
import { logError } from '@/lib/logError';
import type { Database } from '@/services/database/Database';
import type { DeviceService } from '@/services/device/DeviceService';

import { getClearedFaultPage, getFault } from '../faultRepository';
import {
  faultLookupFinished,
  faultLookupRequested,
  faultPageFailed,
  faultPageRead,
  faultPageRequested,
  faultShareFailed,
  faultShareRequested,
  selectNextFaultCursor,
} from './faultHistorySlice';
import { formatShareText } from './formatShareText';

/** On Android `shareText` resolves before the sheet covers the button. */
const DOUBLE_TAP_MS = 500;

function* readNextPage(database: Database): SagaGenerator<void> {
  const truck = yield* select(selectAssignedTruck);
  const cursor = yield* select(selectNextFaultCursor);
  if (!truck || !cursor) return;

  try {
    const page = yield* call(getClearedFaultPage, database, truck.id, cursor);
    const currentTruck = yield* select(selectAssignedTruck);
    if (currentTruck?.id === truck.id) yield* put(faultPageRead(page));
  } catch (error) {
    logError(`Reading the cleared faults of truck "${truck.id}" failed`, error);
    yield* put(faultPageFailed());
  }
}

function* lookUpFault(
  database: Database,
  { payload: { faultId } }: ReturnType<typeof faultLookupRequested>,
): SagaGenerator<void> {
  try {
    const fault = yield* call(getFault, database, faultId);
    yield* put(faultLookupFinished({ faultId, lookup: { status: 'ready', data: fault } }));
  } catch (error) {
    logError(`Reading fault "${faultId}" failed`, error);
    yield* put(faultLookupFinished({ faultId, lookup: { status: 'error' } }));
  }
}

function* shareFault(
  device: DeviceService,
  { payload: fault }: ReturnType<typeof faultShareRequested>,
): SagaGenerator<void> {
  const text = formatShareText(fault, {
    locale: yield* select(selectLocale),
    assignedTruck: yield* select(selectAssignedTruck),
    samples: yield* select(selectLatestSamples),
    truckPosition: yield* select(selectTruckPosition),
  });
  try {
    yield* call(() => device.shareText(text));
    yield* waitForDuration(DOUBLE_TAP_MS);
  } catch (error) {
    logError(`Sharing fault "${fault.id}" failed`, error);
    yield* put(faultShareFailed({ faultId: fault.id }));
  }
}

/** Serves the requests of the Faults and Fault detail screens. */
export function* watchFaultHistory({ database, services }: SessionContext): SagaGenerator<void> {
  yield* takeLatest(faultPageRequested.type, readNextPage, database);
  yield* takeEvery(faultLookupRequested.match, lookUpFault, database);
  yield* takeLeading(faultShareRequested.match, shareFault, services.device);
}
