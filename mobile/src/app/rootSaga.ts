import { call, type SagaGenerator } from 'typed-redux-saga';

import { waitForFirstSession, waitForSignIn } from '@/features/auth/signInSaga';
import { runClock } from '@/features/clock/clockSaga';
import { watchDevice } from '@/features/device/deviceSaga';
import { watchPermissions } from '@/features/permissions/permissionsSaga';

import type { Services } from './Services';
import { runSession } from './sessionSaga';
import { superviseSagas } from './superviseSagas';

function* runSessions(services: Services): SagaGenerator<void> {
  let session = yield* waitForFirstSession(services);
  while (true) {
    yield* call(runSession, services, session);
    session = yield* waitForSignIn(services);
  }
}

export function* rootSaga(services: Services): SagaGenerator<void> {
  yield* superviseSagas([runClock, watchDevice, watchPermissions, runSessions], services);
}
