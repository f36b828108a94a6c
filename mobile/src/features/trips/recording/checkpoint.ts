import { getValue, setValue } from '@/features/storage/keyValueRepository';
import { MINUTE_MS } from '@/lib/time';
import type { Database } from '@/services/database/Database';
import type { SqlExecutor } from '@/services/database/SqlConnection';

import { isDrivingSpeed } from '../rules/activity';
import { INITIAL_RECORDER_STATE, type TripRecorderState } from '../rules/recorderState';

/** Shorter than a speed takes to go stale, so a quick restart does not interrupt a 30 s run. */
export const CHECKPOINT_INTERVAL_MS = 5_000;

function getCheckpointKey(truckId: string): string {
  return `tripRecorder:${truckId}`;
}

export async function getCheckpoint(
  database: Database,
  truckId: string,
): Promise<TripRecorderState> {
  const state = await getValue<TripRecorderState>(database, getCheckpointKey(truckId));
  return state ?? INITIAL_RECORDER_STATE;
}

export function setCheckpoint(
  transaction: SqlExecutor,
  truckId: string,
  state: TripRecorderState,
): Promise<void> {
  return setValue(transaction, getCheckpointKey(truckId), state);
}

/**
 * Returns how long after the checkpoint `saved` the next one is due. The odometer makes up for
 * distance that a restart loses, so only what decides a trip's start or end is written at once.
 */
export function getCheckpointIntervalMs(
  saved: TripRecorderState,
  current: TripRecorderState,
): number {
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
