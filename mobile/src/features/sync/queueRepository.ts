import type { SyncEntity } from '@cabsight/contract';

import type { SqlExecutor } from '@/services/database/SqlConnection';

export interface RecordKey {
  entity: SyncEntity;
  entityId: string;
}

export interface QueueCounts {
  pendingCount: number;
  failedCount: number;
}

/** Queues a record. The item of a changed record is replaced, even if it had failed. */
export async function enqueueRecord(
  transaction: SqlExecutor,
  { entity, entityId }: RecordKey,
): Promise<void> {
  // Readings and points never change. INSERT OR REPLACE would skip the counts' delete trigger.
  if (entity === 'trip' || entity === 'fault') {
    await transaction.runStatement('DELETE FROM sync_queue WHERE entityId = ?', [entityId]);
  }
  await transaction.runStatement('INSERT INTO sync_queue (entity, entityId) VALUES (?, ?)', [
    entity,
    entityId,
  ]);
}

export async function getQueueCounts(reader: Pick<SqlExecutor, 'getRows'>): Promise<QueueCounts> {
  const [counts] = await reader.getRows<QueueCounts>(
    'SELECT itemCount - failedCount AS pendingCount, failedCount FROM sync_queue_counts',
  );
  if (!counts) throw new Error('sync_queue_counts must have 1 row, got 0');
  return counts;
}

/** Lets each failed or deferred item join the next batch. */
export async function releaseAllItems(transaction: SqlExecutor): Promise<void> {
  await transaction.runStatement(
    `UPDATE sync_queue SET state = 'pending', nextTryAt = 0, rejectionCode = NULL
     WHERE state = 'failed' OR (state = 'pending' AND nextTryAt > 0)`,
  );
}
