import type { FaultEvent } from '../faultEvent';
import type { LastSounds } from '../rules/alertRules';
import { EMPTY_TRACKER, type FaultTracker } from '../rules/faultTracker';

/** The working state of `recordFaults`. It changes with every frame, so it stays out of Redux. */
export interface FaultRecorderState {
  tracker: FaultTracker;
  lastSounds: LastSounds;
  /** The clock's second at which the store last received the active faults. */
  publishedAtSec: number;
  /** The faults that differ from their SQLite row, by id. */
  unsavedFaults: Map<string, FaultEvent>;
  saveAttemptedAtMs: number;
  hasSaveFailed: boolean;
}

export function createRecorderState(): FaultRecorderState {
  return {
    tracker: EMPTY_TRACKER,
    lastSounds: {},
    publishedAtSec: 0,
    unsavedFaults: new Map(),
    saveAttemptedAtMs: 0,
    hasSaveFailed: false,
  };
}
