import type { SagaGenerator } from 'typed-redux-saga';

import type { TruckContext } from '@/app/sagaContext';
import { getValue, setValue } from '@/features/storage/keyValueRepository';
import { saveRecords } from '@/features/sync/saveRecords';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';

import type { FaultEvent } from '../faultEvent';
import { getActiveFaults, upsertFault } from '../faultRepository';
import type { LastSounds } from '../rules/alertRules';
import { getTrackedFaults } from '../rules/faultTracker';
import type { FaultRecorderState } from './recorderState';

const SAVE_INTERVAL_MS = MINUTE_MS;
const DATA_TIMEOUT_MS = 5 * SECOND_MS;
export const STORAGE_RETRY_MS = 5 * SECOND_MS;

/** What the alert rules need after a restart, apart from the `faults` table. */
interface StoredAlerts {
  lastSounds: LastSounds;
  pushOnlyFaults: FaultEvent[];
}

function getAlertsKey(truckId: string): string {
  return `faultAlerts:${truckId}`;
}

export async function readStoredFaults({
  database,
  truck,
}: TruckContext): Promise<{ faults: FaultEvent[]; lastSounds: LastSounds }> {
  const activeFaults = await getActiveFaults(database, truck.id);
  const alerts = await getValue<StoredAlerts>(database, getAlertsKey(truck.id));
  return {
    faults: [...activeFaults, ...(alerts?.pushOnlyFaults ?? [])],
    lastSounds: alerts?.lastSounds ?? {},
  };
}

export function hasUnsavedChanges(state: FaultRecorderState): boolean {
  return state.hasSaveFailed || state.unsavedFaults.size > 0;
}

/** Unsaved `lastSeen` values are written once a minute, and when engine data stops. */
export function isSaveDue(state: FaultRecorderState, nowMs: number): boolean {
  const sinceAttemptMs = Math.abs(nowMs - state.saveAttemptedAtMs);
  if (sinceAttemptMs < STORAGE_RETRY_MS) return false;
  if (state.hasSaveFailed) return true;
  if (state.unsavedFaults.size === 0) return false;

  const sinceDataMs = Math.abs(nowMs - (state.tracker.lastDataAtMs ?? 0));
  return sinceAttemptMs >= SAVE_INTERVAL_MS || sinceDataMs >= DATA_TIMEOUT_MS;
}

/** Writes and queues every unsaved fault. After a failure they stay unsaved for the next attempt. */
export function* saveFaults(
  { database, truck }: TruckContext,
  state: FaultRecorderState,
  { isUrgent }: { isUrgent: boolean },
): SagaGenerator<void> {
  const unsavedFaults = [...state.unsavedFaults.values()];
  // The table allows one active event per pair, so an event is cleared before its successor is added.
  const faults = [
    ...unsavedFaults.filter((fault) => fault.state === 'cleared'),
    ...unsavedFaults.filter((fault) => fault.state === 'active'),
  ];
  const alerts: StoredAlerts = {
    lastSounds: state.lastSounds,
    pushOnlyFaults: getTrackedFaults(state.tracker).filter((fault) => fault.isPushOnly),
  };

  state.saveAttemptedAtMs = Date.now();
  const isSaved = yield* saveRecords(database, {
    async write(transaction) {
      for (const fault of faults) await upsertFault(transaction, fault);
      await setValue(transaction, getAlertsKey(truck.id), alerts);
    },
    queue: faults.map((fault) => ({ entity: 'fault', entityId: fault.id })),
    isUrgent: isUrgent || state.hasSaveFailed,
  });
  state.hasSaveFailed = !isSaved;
  if (!isSaved) return;

  for (const fault of faults) {
    const isLatestVersion = state.unsavedFaults.get(fault.id) === fault;
    if (isLatestVersion) state.unsavedFaults.delete(fault.id);
  }
}
