import type { RootState } from '@/app/rootReducer';
import { selectIsOnline } from '@/features/device/deviceSlice';
import { selectHasWriteFailed } from '@/features/storage/storageSlice';

import type { FailureReason } from './backoff';
import { selectSync } from './syncSlice';

export type SyncCondition = FailureReason | 'draining' | 'rejected' | 'pending' | 'synced';

/** The one thing that the driver most needs to know about sync. */
export function selectSyncCondition(state: RootState): SyncCondition {
  const sync = selectSync(state);
  if (sync.drainedCount > 0) return 'draining';
  if (selectHasWriteFailed(state)) return 'storage';
  if (!selectIsOnline(state)) return 'offline';
  if (sync.backoff) return sync.backoff.reason;
  if (sync.failedCount > 0) return 'rejected';
  return sync.pendingCount > 0 ? 'pending' : 'synced';
}
