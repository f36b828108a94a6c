import { getValue, setValue } from '@/features/storage/keyValueRepository';
import type { Database } from '@/services/database/Database';
import type { SqlExecutor } from '@/services/database/SqlConnection';

import type { Backoff } from './backoff';

const SYNC_STATUS_KEY = 'syncStatus';

export interface SyncStatus {
  lastSyncAtMs: number | null;
  /** Null unless the latest upload failed. */
  backoff: Backoff | null;
}

export async function getSyncStatus(database: Database): Promise<SyncStatus> {
  const status = await getValue<SyncStatus>(database, SYNC_STATUS_KEY);
  return status ?? { lastSyncAtMs: null, backoff: null };
}

export function setSyncStatus(transaction: SqlExecutor, status: SyncStatus): Promise<void> {
  return setValue(transaction, SYNC_STATUS_KEY, status);
}
