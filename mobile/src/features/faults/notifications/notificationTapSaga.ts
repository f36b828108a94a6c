import { call, put, select, takeLatest, type SagaGenerator } from 'typed-redux-saga';

import type { TruckContext } from '@/app/sagaContext';
import { dispatchEvents } from '@/lib/dispatchEvents';
import { logError } from '@/lib/logError';
import type { Database } from '@/services/database/Database';

import { formatCodeKey, type FaultCode, type FaultEvent } from '../faultEvent';
import { getLatestFault } from '../faultRepository';
import { notificationTapped, selectActiveFaults, tapResolved } from '../faultsSlice';
import { parseFaultNotificationId } from './faultNotification';

function* findLatestFault(
  database: Database,
  truckId: string,
  code: FaultCode,
): SagaGenerator<FaultEvent | null> {
  const codeKey = formatCodeKey(code);
  const activeFaults = yield* select(selectActiveFaults);
  const activeFault = activeFaults.find(
    (fault) => fault.truckId === truckId && formatCodeKey(fault) === codeKey,
  );
  if (activeFault) return activeFault;

  try {
    return yield* call(getLatestFault, database, truckId, code);
  } catch (error) {
    logError(`Reading the latest fault with code ${codeKey} failed`, error);
    return null;
  }
}

function* resolveTap(
  database: Database,
  { payload }: ReturnType<typeof notificationTapped>,
): SagaGenerator<void> {
  const target = parseFaultNotificationId(payload.notificationId);
  if (!target) return;

  const fault = yield* findLatestFault(database, target.truckId, target.code);
  yield* put(tapResolved({ faultId: fault?.id ?? null }));
}

/** Finds the fault of each tapped notification. `useTapNavigation` then opens it. */
export function* watchNotificationTaps({ services, database }: TruckContext): SagaGenerator<void> {
  yield* takeLatest(notificationTapped.match, resolveTap, database);
  yield* dispatchEvents((emit) =>
    services.notifications.watchTaps((notificationId) =>
      emit(notificationTapped({ notificationId })),
    ),
  );
}
