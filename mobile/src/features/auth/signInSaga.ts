import { call, put, race, take, type SagaGenerator } from 'typed-redux-saga';

import type { Services } from '@/app/Services';
import { toApiError } from '@/services/api/ApiError';
import { postLogin } from '@/services/api/authApi';

import { signInFailed, signInRequested } from './authSlice';
import { restoreSession, storeSession, type Session } from './sessionStorageSaga';

/** Handles sign-in attempts until one succeeds. */
export function* waitForSignIn({ http, tokenStorage }: Services): SagaGenerator<Session> {
  while (true) {
    const { payload: credentials } = yield* take(signInRequested.match);
    try {
      const { driverId, ...tokens } = yield* call(postLogin, http, credentials);
      const account = { fleetId: credentials.fleetId, username: credentials.username, driverId };
      yield* storeSession(tokenStorage, { account, tokens });
      return { account, tokens };
    } catch (error) {
      const { kind, retryAfterSec } = toApiError(error);
      yield* put(signInFailed({ kind, retryAfterSec }));
    }
  }
}

/** Resumes the stored session. The driver can sign in instead while the keychain is unreadable. */
export function* waitForFirstSession(services: Services): SagaGenerator<Session> {
  const { signedIn, restored } = yield* race({
    signedIn: call(waitForSignIn, services),
    restored: call(restoreSession, services.tokenStorage),
  });
  return signedIn ?? restored ?? (yield* waitForSignIn(services));
}
