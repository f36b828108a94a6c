import type { Action } from '@reduxjs/toolkit';
import { call, put, race, select, take, takeLatest, type SagaGenerator } from 'typed-redux-saga';

import type { SessionContext } from '@/app/sagaContext';
import type { Services } from '@/app/Services';
import { clockTicked } from '@/features/clock/clockActions';
import { selectIsForeground } from '@/features/device/deviceSlice';
import { requestPermission } from '@/features/permissions/permissionsSaga';
import { selectPermissions } from '@/features/permissions/permissionsSlice';
import { getValue, setValue } from '@/features/storage/keyValueRepository';
import { tryWrite } from '@/features/storage/tryWrite';
import { selectLatestSamples } from '@/features/telemetry/telemetrySlice';
import { getActivity, isStationary } from '@/features/trips/rules/activity';
import { selectIsTripActive, TRIP_CHANGE_TYPES, tripStarted } from '@/features/trips/tripsSlice';
import { logError } from '@/lib/logError';
import { DAY_MS } from '@/lib/time';

import { explanationAnswered, explanationHidden, explanationShown } from './locationSlice';

const ANSWER_KEY = 'backgroundLocationAnswer';

/** A driver who answered "Not now" is not asked again on every trip. */
const REPEAT_INTERVAL_MS = 7 * DAY_MS;

interface Answer {
  isAccepted: boolean;
  answeredAtMs: number;
}

async function shouldRequestPermission({ services, database }: SessionContext): Promise<boolean> {
  if ((await services.location.foregroundPermission.getStatus()) === 'denied') return false;
  if ((await services.location.backgroundPermission.getStatus()) !== 'undetermined') return false;

  // On iOS, "Keep Only While Using" reads as undetermined again after each launch.
  const answer = await getValue<Answer>(database, ANSWER_KEY);
  if (!answer) return true;
  return !answer.isAccepted && Math.abs(Date.now() - answer.answeredAtMs) >= REPEAT_INTERVAL_MS;
}

/** Waits until "the app is visible and the truck has stopped" equals `expected`. */
function* waitForCanPrompt(expected: boolean): SagaGenerator<void> {
  while (true) {
    const activity = getActivity(yield* select(selectLatestSamples), Date.now());
    const canPrompt = isStationary(activity) && (yield* select(selectIsForeground));
    if (canPrompt === expected) return;
    yield* take(clockTicked.type);
  }
}

/** Returns whether the driver accepted. On an automatic trip, driving off postpones the question. */
function* showExplanation(isManualStart: boolean): SagaGenerator<boolean> {
  if (isManualStart) {
    yield* put(explanationShown());
    return (yield* take(explanationAnswered.match)).payload.isAccepted;
  }
  while (true) {
    yield* waitForCanPrompt(true);
    yield* put(explanationShown());
    const { answer } = yield* race({
      answer: take(explanationAnswered.match),
      postponement: call(waitForCanPrompt, false),
    });
    if (answer) return answer.payload.isAccepted;
    yield* put(explanationHidden());
  }
}

/** Both systems grant background location only on top of foreground location. */
function* showSystemPrompts(services: Services): SagaGenerator<void> {
  if ((yield* select(selectPermissions)).location !== 'granted') {
    yield* requestPermission(services, 'location');
  }
  if ((yield* select(selectPermissions)).location === 'granted') {
    yield* requestPermission(services, 'backgroundLocation');
  }
}

function* handleTripChange(context: SessionContext, action: Action): SagaGenerator<void> {
  yield* put(explanationHidden());
  if (!(yield* select(selectIsTripActive))) return;

  try {
    if (!(yield* call(shouldRequestPermission, context))) return;

    const isAccepted = yield* showExplanation(tripStarted.match(action) && action.payload.isManual);
    yield* put(explanationHidden());
    const answer: Answer = { isAccepted, answeredAtMs: Date.now() };
    yield* tryWrite(context.database, (transaction) => setValue(transaction, ANSWER_KEY, answer));
    if (isAccepted) yield* showSystemPrompts(context.services);
  } catch (error) {
    logError('Requesting background location failed', error);
  }
}

/** Asks for background location when a trip starts, after an explanation. */
export function* requestBackgroundPermission(context: SessionContext): SagaGenerator<void> {
  yield* takeLatest(TRIP_CHANGE_TYPES, handleTripChange, context);
}
