import { fork, put, type SagaGenerator } from 'typed-redux-saga';

import type { TruckContext } from '@/app/sagaContext';
import { SECOND_MS } from '@/lib/time';
import { tryShowNotification } from '@/services/notifications/tryShowNotification';

import { activeFaultsChanged, alertsRaised, faultsCleared } from '../faultsSlice';
import { buildFaultNotification } from '../notifications/faultNotification';
import { planAlerts } from '../rules/alertRules';
import { getTrackedFaults, type FaultUpdate } from '../rules/faultTracker';
import { saveFaults } from './faultStorageSaga';
import type { FaultRecorderState } from './recorderState';

/** A change of `lastSeen` alone reaches the store once a second, whatever the frame rate. */
function* publishFaults(
  state: FaultRecorderState,
  update: FaultUpdate,
  nowMs: number,
): SagaGenerator<void> {
  const nowSec = Math.floor(nowMs / SECOND_MS);
  if (nowSec === state.publishedAtSec && !update.hasStateChange && !update.hasCountChange) return;
  state.publishedAtSec = nowSec;

  const clearedFaults = update.changedFaults.filter((fault) => fault.state === 'cleared');
  if (clearedFaults.length > 0) yield* put(faultsCleared(clearedFaults));
  yield* put(activeFaultsChanged(getTrackedFaults(state.tracker)));
}

function* raiseAlerts(
  { services }: TruckContext,
  state: FaultRecorderState,
  update: FaultUpdate,
  nowMs: number,
): SagaGenerator<void> {
  const { alerts, lastSounds } = planAlerts(update, state.lastSounds, nowMs);
  state.lastSounds = lastSounds;

  for (const alert of alerts) {
    yield* fork(tryShowNotification, services.notifications, buildFaultNotification(alert));
  }
  yield* put(alertsRaised({ faultIds: alerts.map(({ fault }) => fault.id) }));
}

/** Shows, alerts and saves an update, in that order. It awaits neither SQLite nor a notification. */
export function* commitUpdate(
  context: TruckContext,
  state: FaultRecorderState,
  update: FaultUpdate,
  nowMs: number,
): SagaGenerator<void> {
  state.tracker = update.tracker;
  for (const fault of update.changedFaults) {
    if (!fault.isPushOnly) state.unsavedFaults.set(fault.id, fault);
  }

  const hasAlerts = update.raisedFaults.length > 0 || update.repeatFaults.length > 0;
  if (update.changedFaults.length > 0) yield* publishFaults(state, update, nowMs);
  if (hasAlerts) yield* raiseAlerts(context, state, update, nowMs);
  if (hasAlerts || update.hasStateChange || update.hasCountChange) {
    yield* fork(saveFaults, context, state, { isUrgent: update.hasStateChange });
  }
}
