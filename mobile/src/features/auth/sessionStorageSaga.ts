import type { TokenPair } from '@cabsight/contract';
import { call, put, race, take, type SagaGenerator } from 'typed-redux-saga';

import { waitForDuration } from '@/features/clock/clockSaga';
import { appForegrounded } from '@/features/device/deviceSlice';
import { logError } from '@/lib/logError';
import type { Account, StoredSession, TokenStorage } from '@/services/tokenStorage/TokenStorage';

import { keychainReadFailed, sessionEnded } from './authSlice';

const KEYCHAIN_RETRY_DELAY_MS = 5_000;

export interface Session {
  account: Account;
  tokens: TokenPair;
}

/** iOS can launch the app for a Bluetooth event before the phone's first unlock. */
function* loadSessionWithRetry(storage: TokenStorage): SagaGenerator<StoredSession | null> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return yield* call(() => storage.loadSession());
    } catch (error) {
      if (attempt === 1) {
        logError('Reading the stored session failed; retrying', error);
        yield* put(keychainReadFailed());
      }
      yield* race([take(appForegrounded.type), call(waitForDuration, KEYCHAIN_RETRY_DELAY_MS)]);
    }
  }
}

/** Returns the stored session, or null if the driver has to sign in. */
export function* restoreSession(storage: TokenStorage): SagaGenerator<Session | null> {
  const stored = yield* loadSessionWithRetry(storage);
  if (stored?.tokens) return { account: stored.account, tokens: stored.tokens };

  yield* put(sessionEnded({ expiredAccount: stored?.account ?? null }));
  return null;
}

/** Stores `session`, or deletes the stored one for null. A failure leaves the app running. */
export function* storeSession(
  storage: TokenStorage,
  session: StoredSession | null,
): SagaGenerator<void> {
  try {
    yield* call(() => (session ? storage.saveSession(session) : storage.deleteSession()));
  } catch (error) {
    logError('Writing the stored session failed', error);
  }
}
