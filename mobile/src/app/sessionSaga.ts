import { channel } from 'redux-saga';
import { call, cancel, fork, put, spawn, type SagaGenerator } from 'typed-redux-saga';

import { watchAssignment } from '@/features/assignment/assignmentSaga';
import { sessionEnded, sessionStarted } from '@/features/auth/authSlice';
import { revokeRefreshToken, waitForSessionEnd } from '@/features/auth/sessionEndSaga';
import type { Session } from '@/features/auth/sessionStorageSaga';
import { watchFaultHistory } from '@/features/faults/history/faultHistorySaga';
import { runBackgroundService } from '@/features/link/backgroundServiceSaga';
import { watchLocation } from '@/features/location/locationSaga';
import { runPermissionSetup } from '@/features/permissions/permissionSetupSaga';
import { createDriverDatabase } from '@/features/storage/createDriverDatabase';
import { runPruning } from '@/features/storage/pruningSaga';
import { flushQueue, runSync } from '@/features/sync/syncSaga';
import { watchTripHistory } from '@/features/trips/history/tripHistorySaga';
import { endActiveTrip } from '@/features/trips/recording/tripRecordingSaga';
import { logError } from '@/lib/logError';
import { createDriverApi } from '@/services/api/driverApi';
import { SessionTokens } from '@/services/api/SessionTokens';
import type { StoredSession } from '@/services/tokenStorage/TokenStorage';

import type { SessionContext } from './sagaContext';
import type { Services } from './Services';
import { superviseSagas } from './superviseSagas';
import { followAssignedTruck } from './truckSaga';

const SESSION_SAGAS = [
  followAssignedTruck,
  runPermissionSetup,
  runBackgroundService,
  watchLocation,
  watchTripHistory,
  watchFaultHistory,
  watchAssignment,
  runSync,
  runPruning,
];

function* closeDatabase({ database }: SessionContext): SagaGenerator<void> {
  try {
    yield* call(() => database.close());
  } catch (error) {
    logError('Closing the database failed', error);
  }
}

/** Runs one driver's session, from sign-in until sign-out or expiry. */
export function* runSession(services: Services, session: Session): SagaGenerator<void> {
  const { account } = session;
  const sessionChanges = channel<StoredSession>();
  const tokens = new SessionTokens(services.http, session.tokens, (newTokens) =>
    sessionChanges.put({ account, tokens: newTokens }),
  );
  const context: SessionContext = {
    services,
    driverId: account.driverId,
    database: createDriverDatabase(services, account),
    api: createDriverApi(services.http, tokens),
  };

  yield* put(sessionStarted());
  const sessionTask = yield* fork(() => superviseSagas(SESSION_SAGAS, context));

  const endReason = yield* waitForSessionEnd(services, sessionChanges);

  yield* cancel(sessionTask);
  yield* call(endActiveTrip, context);
  if (endReason === 'signedOut') {
    yield* call(flushQueue, context);
    yield* spawn(revokeRefreshToken, services.http, tokens.current.refreshToken);
  }
  yield* closeDatabase(context);
  yield* put(sessionEnded({ expiredAccount: endReason === 'expired' ? account : null }));
}
