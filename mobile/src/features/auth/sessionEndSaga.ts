import type { Channel } from 'redux-saga';
import { call, race, select, take, type SagaGenerator } from 'typed-redux-saga';

import type { Services } from '@/app/Services';
import { formatMessage } from '@/i18n';
import { logError } from '@/lib/logError';
import { toApiError } from '@/services/api/ApiError';
import { postLogout } from '@/services/api/authApi';
import type { HttpConfig } from '@/services/api/httpClient';
import { tryShowNotification } from '@/services/notifications/tryShowNotification';
import type { StoredSession } from '@/services/tokenStorage/TokenStorage';

import { selectIsSigningOut, signOutRequested } from './authSlice';
import { storeSession } from './sessionStorageSaga';

const EXPIRY_NOTIFICATION_ID = 'session-expired';

/** The notification says that recording has stopped, which a new sign-in makes untrue. */
export function* dismissExpiryNotification({ notifications }: Services): SagaGenerator<void> {
  try {
    yield* call(() => notifications.dismissNotification(EXPIRY_NOTIFICATION_ID));
  } catch (error) {
    logError(`Dismissing notification "${EXPIRY_NOTIFICATION_ID}" failed`, error);
  }
}

export function* revokeRefreshToken(http: HttpConfig, refreshToken: string): SagaGenerator<void> {
  try {
    yield* call(postLogout, http, refreshToken);
  } catch (error) {
    // Signing out offline is normal: the phone has deleted the token, and it expires unused.
    if (toApiError(error).kind !== 'network') logError('POST /auth/logout failed', error);
  }
}

/** Stores each change of tokens until the driver signs out or the server ends the session. */
export function* waitForSessionEnd(
  { tokenStorage, notifications }: Services,
  sessionChanges: Channel<StoredSession>,
): SagaGenerator<'signedOut' | 'expired'> {
  // `signOutRequested` can also arrive during `storeSession`, when nothing takes it.
  while (!(yield* select(selectIsSigningOut))) {
    const { changedSession } = yield* race({
      changedSession: take(sessionChanges),
      signOut: take(signOutRequested.type),
    });
    if (!changedSession) break;

    yield* storeSession(tokenStorage, changedSession);
    if (changedSession.tokens === null) {
      yield* call(tryShowNotification, notifications, {
        id: EXPIRY_NOTIFICATION_ID,
        channel: 'account' as const,
        title: formatMessage('auth.expiredNotification.title'),
        body: formatMessage('auth.expiredNotification.body'),
      });
      return 'expired';
    }
  }

  yield* storeSession(tokenStorage, null);
  return 'signedOut';
}
