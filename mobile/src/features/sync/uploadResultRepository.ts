import type { RejectedItem, SyncBatchResponse } from '@cabsight/contract';

import type { SqlExecutor } from '@/services/database/SqlConnection';

import { getBackoffDelayMs } from './backoff';
import type { BatchEntry } from './batchRepository';

// A record that changed during the upload has a new queue id and a new revision by then. No
// statement here matches those, so it stays queued and unsynced.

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

/** Points have no `synced` column: a point is synced once it has left the queue. */
async function markSynced(transaction: SqlExecutor, entries: BatchEntry[]): Promise<void> {
  const readingIds: string[] = [];
  for (const { item } of entries) {
    if (item.entity === 'reading') {
      readingIds.push(item.id);
    } else if (item.entity !== 'tripPoint') {
      const table = item.entity === 'trip' ? 'trips' : 'faults';
      const sql = `UPDATE ${table} SET synced = 1 WHERE id = ? AND revision = ?`;
      await transaction.runStatement(sql, [item.id, item.payload.revision]);
    }
  }
  await transaction.runStatement(
    'UPDATE readings SET synced = 1 WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(readingIds)],
  );
}

async function removeItems(transaction: SqlExecutor, entries: BatchEntry[]): Promise<void> {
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
  await markSynced(transaction, accepted);
  await removeItems(transaction, accepted);
  if (unanswered.length > 0) await deferUnanswered(transaction, unanswered, nowMs);
  const unblockedCount = await unblockPoints(transaction, accepted);
  return { acceptedCount: accepted.length, unblockedCount };
}
