import type { Profile, Truck } from '@cabsight/contract';
import { buffers } from 'redux-saga';
import { call, put, race, select, take, type SagaGenerator } from 'typed-redux-saga';

import type { SessionContext } from '@/app/sagaContext';
import { waitForDuration } from '@/features/clock/clockSaga';
import { appForegrounded, networkConnected } from '@/features/device/deviceSlice';
import { linkConnected } from '@/features/link/linkSlice';
import { getValue, setValue } from '@/features/storage/keyValueRepository';
import { tryWrite } from '@/features/storage/tryWrite';
import { syncRequested } from '@/features/sync/syncSlice';
import { formatMessage } from '@/i18n';
import { consumeActions } from '@/lib/consumeActions';
import { logError } from '@/lib/logError';
import { matchTypes } from '@/lib/matchTypes';
import { MINUTE_MS } from '@/lib/time';
import { toRequestFailure } from '@/services/api/ApiError';
import type { LocalNotification } from '@/services/notifications/NotificationService';
import { tryShowNotification } from '@/services/notifications/tryShowNotification';

import {
  assignmentCheckFinished,
  assignmentCheckRequested,
  assignmentCheckStarted,
  profileReceived,
  selectProfile,
} from './assignmentSlice';

const PROFILE_KEY = 'profile';
const CHECK_INTERVAL_MS = 5 * MINUTE_MS;

/** Nothing is recorded until a first check succeeds, so that one is retried sooner. */
const FIRST_CHECK_RETRY_MS = 10_000;

const CHECK_TRIGGERS = [
  assignmentCheckRequested.type,
  appForegrounded.type,
  networkConnected.type,
  linkConnected.type,
  syncRequested.type,
];

function buildChangeNotification(truck: Truck | null): LocalNotification {
  const change = truck ? 'changed' : 'removed';
  return {
    id: 'assignment',
    channel: 'account',
    title: formatMessage(`assignment.${change}.title`),
    body: formatMessage(`assignment.${change}.body`, { unitNumber: truck?.unitNumber }),
  };
}

function* loadStoredProfile({ database }: SessionContext): SagaGenerator<void> {
  try {
    const profile = yield* call(() => getValue<Profile>(database, PROFILE_KEY));
    if (profile) yield* put(profileReceived(profile));
  } catch (error) {
    logError('Reading the stored profile failed', error);
  }
}

function* updateProfile(context: SessionContext, profile: Profile): SagaGenerator<void> {
  const previous = yield* select(selectProfile);
  yield* tryWrite(context.database, (transaction) => setValue(transaction, PROFILE_KEY, profile));
  yield* put(profileReceived(profile));

  if (previous && previous.truck?.id !== profile.truck?.id) {
    const notification = buildChangeNotification(profile.truck);
    yield* call(tryShowNotification, context.services.notifications, notification);
  }
}

function* checkAssignment(context: SessionContext): SagaGenerator<void> {
  yield* put(assignmentCheckStarted());
  try {
    const profile = yield* call(() => context.api.getProfile());
    yield* updateProfile(context, profile);
    yield* put(assignmentCheckFinished({ failure: null }));
  } catch (error) {
    yield* put(assignmentCheckFinished({ failure: toRequestFailure(error) }));
  }
}

/** Starts from the stored profile, so that the app works offline, then follows the server's. */
export function* watchAssignment(context: SessionContext): SagaGenerator<void> {
  yield* loadStoredProfile(context);
  yield* consumeActions(matchTypes(CHECK_TRIGGERS), buffers.sliding(1), function* (triggers) {
    while (true) {
      yield* checkAssignment(context);
      const profile = yield* select(selectProfile);
      const delayMs = profile ? CHECK_INTERVAL_MS : FIRST_CHECK_RETRY_MS;
      yield* race([take(triggers), call(waitForDuration, delayMs)]);
    }
  });
}
