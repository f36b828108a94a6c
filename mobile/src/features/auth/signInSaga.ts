import type { LoginRequest } from '@cabsight/contract';
import { call, put, race, take, type SagaGenerator } from 'typed-redux-saga';

import type { Services } from '@/app/Services';
import { toRequestFailure } from '@/services/api/ApiError';
import { postLogin } from '@/services/api/authApi';

import { signInFailed, signInRequested } from './authSlice';
import { dismissExpiryNotification } from './sessionEndSaga';
import { restoreSession, storeSession, type Session } from './sessionStorageSaga';

/** Returns the new session, or null after a failure. */
function* trySignIn(services: Services, credentials: LoginRequest): SagaGenerator<Session | null> {
  const { http, tokenStorage } = services;
  try {
    const { driverId, ...tokens } = yield* call(postLogin, http, credentials);
    const account = { fleetId: credentials.fleetId, username: credentials.username, driverId };
    yield* storeSession(tokenStorage, { account, tokens });
    yield* dismissExpiryNotification(services);
    return { account, tokens };
  } catch (error) {
    yield* put(signInFailed(toRequestFailure(error)));
    return null;
  }
}

/** Handles sign-in attempts until one succeeds. */
export function* waitForSignIn(services: Services): SagaGenerator<Session> {
  while (true) {
    const { payload: credentials } = yield* take(signInRequested.match);
    const session = yield* trySignIn(services, credentials);
    if (session) return session;
  }
}

/**
 * Resumes the stored session. A driver can sign in instead while the keychain is unreadable. The
 * keychain is not read during that attempt, because it may hold another driver's session.
 */
export function* waitForFirstSession(services: Services): SagaGenerator<Session> {
  while (true) {
    const { signInAction, storedSession } = yield* race({
      signInAction: take(signInRequested.match),
      storedSession: call(restoreSession, services.tokenStorage),
    });
    if (!signInAction) return storedSession ?? (yield* waitForSignIn(services));

    const session = yield* trySignIn(services, signInAction.payload);
    if (session) return session;
  }
}
