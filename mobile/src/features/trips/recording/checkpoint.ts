import { getValue, setValue } from '@/features/storage/keyValueRepository';
import { MINUTE_MS } from '@/lib/time';
import type { Database } from '@/services/database/Database';
import type { SqlExecutor } from '@/services/database/SqlConnection';

import { isDrivingSpeed } from '../rules/activity';
import { INITIAL_RECORDER_STATE, type RecorderState } from '../rules/recorderState';

/** Shorter than a speed takes to go stale, so a quick restart does not break a 30 s run. */
export const CHECKPOINT_INTERVAL_MS = 5_000;

function getCheckpointKey(truckId: string): string {
  return `tripRecorder:${truckId}`;
}

export async function getCheckpoint(database: Database, truckId: string): Promise<RecorderState> {
  const state = await getValue<RecorderState>(database, getCheckpointKey(truckId));
  return state ?? INITIAL_RECORDER_STATE;
}

export function setCheckpoint(
  transaction: SqlExecutor,
  truckId: string,
  state: RecorderState,
): Promise<void> {
  return setValue(transaction, getCheckpointKey(truckId), state);
}

/**
 * Returns how long after the checkpoint `saved` the next one is due. The odometer makes up for
 * distance that a restart loses, so only what decides a trip's start or end is written at once.
 */
export function getCheckpointIntervalMs(saved: RecorderState, current: RecorderState): number {
  const before = saved.progress;
  const after = current.progress;
  const hasPhaseChanged =
    before?.startedAtMs !== after?.startedAtMs ||
    before?.isConfirmed !== after?.isConfirmed ||
    before?.clockOffsetMs !== after?.clockOffsetMs ||
    isDrivingSpeed(before?.samples.speedKph?.value) !==
      isDrivingSpeed(after?.samples.speedKph?.value);
  if (hasPhaseChanged) return 0;
  if (before?.lastActiveAtMs !== after?.lastActiveAtMs) return CHECKPOINT_INTERVAL_MS;
  return saved.truckPosition === current.truckPosition ? Infinity : MINUTE_MS;
}
