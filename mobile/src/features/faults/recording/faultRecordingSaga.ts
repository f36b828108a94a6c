import type { Action } from '@reduxjs/toolkit';
import { buffers } from 'redux-saga';
import { call, fork, put, take, type SagaGenerator } from 'typed-redux-saga';

import type { TruckContext } from '@/app/sagaContext';
import { clockTicked } from '@/features/clock/clockActions';
import { waitForDuration } from '@/features/clock/clockSaga';
import { appBackgrounded } from '@/features/device/deviceSlice';
import { hasEngineData, type Frame } from '@/features/link/frames/frame';
import { frameReceived, linkConnected } from '@/features/link/linkSlice';
import { consumeActions } from '@/lib/consumeActions';
import { logError } from '@/lib/logError';
import type { PushMessage } from '@/services/push/PushGateway';

import { formatCodeKey } from '../faultEvent';
import { activeFaultsChanged, pushMessageReceived } from '../faultsSlice';
import { watchNotificationTaps } from '../notifications/notificationTapSaga';
import { watchPushMessages } from '../notifications/pushSaga';
import { hasRecentSound } from '../rules/alertRules';
import { applyFrame, getNewReports } from '../rules/faultLifeCycle';
import { applyPushedFault, applyStoredFaults, getTrackedFaults } from '../rules/faultTracker';
import { createPushedFault, createReportedFaults } from './createFaults';
import {
  hasUnsavedChanges,
  isSaveDue,
  readStoredFaults,
  saveFaults,
  STORAGE_RETRY_MS,
} from './faultStorageSaga';
import { commitUpdate } from './faultUpdateSaga';
import { createRecorderState, type FaultRecorderState } from './recorderState';

const ACTION_TYPES = [
  frameReceived.type,
  linkConnected.type,
  pushMessageReceived.type,
  appBackgrounded.type,
];

function* handleFrame(
  context: TruckContext,
  state: FaultRecorderState,
  frame: Frame,
): SagaGenerator<void> {
  if (!hasEngineData(frame)) return;

  const nowMs = frame.receivedAtMs;
  const newReports = getNewReports(state.tracker, frame);
  const newFaults = yield* createReportedFaults(context, newReports, nowMs);
  yield* commitUpdate(context, state, applyFrame(state.tracker, frame, newFaults), nowMs);
}

function* handlePushMessage(
  context: TruckContext,
  state: FaultRecorderState,
  message: PushMessage,
): SagaGenerator<void> {
  const nowMs = Date.now();
  if (message.truckId !== context.truck.id) return;
  // A delayed message must not raise a fault that has alerted and cleared since.
  const isActive = state.tracker.faultsByCode.has(formatCodeKey(message));
  if (!isActive && hasRecentSound(state.lastSounds, message, nowMs)) return;

  const fault = createPushedFault(context, message, nowMs);
  yield* commitUpdate(context, state, applyPushedFault(state.tracker, fault), nowMs);
}

/** Phones kill a background app without notice, so that transition does not wait for an interval. */
function shouldSave(state: FaultRecorderState, action: Action): boolean {
  return appBackgrounded.match(action) ? hasUnsavedChanges(state) : isSaveDue(state, Date.now());
}

function* handleAction(
  context: TruckContext,
  state: FaultRecorderState,
  action: Action,
): SagaGenerator<void> {
  if (frameReceived.match(action)) {
    yield* handleFrame(context, state, action.payload);
  } else if (pushMessageReceived.match(action)) {
    yield* handlePushMessage(context, state, action.payload);
  } else if (linkConnected.match(action)) {
    state.tracker = { ...state.tracker, lastDataAtMs: null };
  } else if (shouldSave(state, action)) {
    yield* fork(saveFaults, context, state, { isUrgent: false });
  }
}

function* restoreFaults(context: TruckContext, state: FaultRecorderState): SagaGenerator<void> {
  const { faults, lastSounds } = yield* call(readStoredFaults, context);
  const nowMs = Date.now();
  state.lastSounds = { ...lastSounds, ...state.lastSounds };
  yield* commitUpdate(context, state, applyStoredFaults(state.tracker, faults, nowMs), nowMs);
  yield* put(activeFaultsChanged(getTrackedFaults(state.tracker)));
}

function* retryRestore(context: TruckContext, state: FaultRecorderState): SagaGenerator<void> {
  while (true) {
    yield* waitForDuration(STORAGE_RETRY_MS);
    try {
      yield* restoreFaults(context, state);
      return;
    } catch {
      // `recordFaults` logged the first failure.
    }
  }
}

/** Tracks, stores and alerts the assigned truck's faults. Alerts continue if storage fails. */
export function* recordFaults(context: TruckContext): SagaGenerator<void> {
  const state = createRecorderState();

  function needsHandling(action: Action): boolean {
    if (clockTicked.match(action)) return isSaveDue(state, action.payload.nowMs);
    return ACTION_TYPES.includes(action.type);
  }

  yield* consumeActions(needsHandling, buffers.expanding(), function* (actions) {
    yield* fork(watchPushMessages, context.services.push);
    try {
      yield* restoreFaults(context, state);
    } catch (error) {
      logError(`Reading the active faults of truck "${context.truck.id}" failed`, error);
      yield* fork(retryRestore, context, state);
    }
    // The tap that launched the app is resolved against the restored faults.
    yield* fork(watchNotificationTaps, context);

    while (true) {
      yield* handleAction(context, state, yield* take(actions));
    }
  });
}
