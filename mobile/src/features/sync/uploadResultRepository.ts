import type { RejectedItem, SyncBatchResponse, SyncEntity } from '@cabsight/contract';

import type { SqlExecutor } from '@/services/database/SqlConnection';

import { getBackoffDelayMs } from './backoff';
import type { BatchEntry } from './batchRepository';

// Each statement finds items by queue id. A record that changed during the upload has a new queue
// id by then, so it stays queued and unsynced.

/** Points have no `synced` column: a point is synced once it has left the queue. */
const TABLES_WITH_SYNCED: [SyncEntity, string][] = [
  ['reading', 'readings'],
  ['trip', 'trips'],
  ['fault', 'faults'],
];

function formatQueueIds(entries: BatchEntry[]): string {
  return JSON.stringify(entries.map((entry) => entry.queueId));
}

/** Resolves to the number of points that were waiting for one of the `accepted` trips. */
async function unblockPoints(transaction: SqlExecutor, accepted: BatchEntry[]): Promise<number> {
  let pointCount = 0;
  for (const { item } of accepted) {
    if (item.entity !== 'trip') continue;
    // A point's entityId is `<tripId>:<seq>`, and ';' is the character after ':'.
    pointCount += await transaction.runStatement(
      `UPDATE sync_queue INDEXED BY sync_queue_by_entity_id SET state = 'pending'
       WHERE entityId BETWEEN ? AND ? AND state = 'blocked'`,
      [`${item.id}:`, `${item.id};`],
    );
  }
  return pointCount;
}

async function removeAccepted(transaction: SqlExecutor, entries: BatchEntry[]): Promise<void> {
  for (const [entity, table] of TABLES_WITH_SYNCED) {
    const entityEntries = entries.filter(({ item }) => item.entity === entity);
    if (entityEntries.length === 0) continue;
    await transaction.runStatement(
      `UPDATE ${table} SET synced = 1 WHERE id IN (
         SELECT entityId FROM sync_queue WHERE id IN (SELECT value FROM json_each(?))
       )`,
      [formatQueueIds(entityEntries)],
    );
  }
  await transaction.runStatement(
    'DELETE FROM sync_queue WHERE id IN (SELECT value FROM json_each(?))',
    [formatQueueIds(entries)],
  );
}

async function markFailed(
  transaction: SqlExecutor,
  { queueId }: BatchEntry,
  { code }: RejectedItem,
): Promise<void> {
  await transaction.runStatement(
    `UPDATE sync_queue SET state = 'failed', attempts = attempts + 1, rejectionCode = ?
     WHERE id = ?`,
    [code, queueId],
  );
}

/** A point whose trip is still queued waits for that trip. Any other item backs off. */
async function deferUnanswered(
  transaction: SqlExecutor,
  entries: BatchEntry[],
  nowMs: number,
): Promise<void> {
  await incrementAttempts(transaction, entries);
  const attempts = 1 + Math.max(...entries.map((entry) => entry.attempts));
  await transaction.runStatement(
    'UPDATE sync_queue SET nextTryAt = ? WHERE id IN (SELECT value FROM json_each(?))',
    [nowMs + getBackoffDelayMs(attempts), formatQueueIds(entries)],
  );
  await transaction.runStatement(
    `UPDATE sync_queue AS point SET state = 'blocked', nextTryAt = 0
     WHERE id IN (SELECT value FROM json_each(?)) AND entity = 'tripPoint' AND EXISTS (
       SELECT 1 FROM sync_queue AS trip
       WHERE trip.entityId = substr(point.entityId, 1, instr(point.entityId, ':') - 1)
     )`,
    [formatQueueIds(entries)],
  );
}

export async function incrementAttempts(
  transaction: SqlExecutor,
  entries: BatchEntry[],
): Promise<void> {
  await transaction.runStatement(
    'UPDATE sync_queue SET attempts = attempts + 1 WHERE id IN (SELECT value FROM json_each(?))',
    [formatQueueIds(entries)],
  );
}

/** Removes the accepted items of `batch`, marks the rejected ones failed, and defers the rest. */
export async function applyBatchResponse(
  transaction: SqlExecutor,
  batch: BatchEntry[],
  response: SyncBatchResponse,
  nowMs: number,
): Promise<{ acceptedCount: number; unblockedCount: number }> {
  const acceptedIds = new Set(response.accepted);
  const rejectionsById = new Map(response.rejected.map((rejection) => [rejection.id, rejection]));
  const accepted: BatchEntry[] = [];
  const unanswered: BatchEntry[] = [];

  for (const entry of batch) {
    const rejection = rejectionsById.get(entry.item.id);
    if (rejection) await markFailed(transaction, entry, rejection);
    else if (acceptedIds.has(entry.item.id)) accepted.push(entry);
    else unanswered.push(entry);
  }
  await removeAccepted(transaction, accepted);
  if (unanswered.length > 0) await deferUnanswered(transaction, unanswered, nowMs);
  const unblockedCount = await unblockPoints(transaction, accepted);
  return { acceptedCount: accepted.length, unblockedCount };
}
