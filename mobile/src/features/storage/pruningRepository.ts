import type { SqlExecutor } from '@/services/database/SqlConnection';

/** Small enough that a step does not hold up a reading or a screen's query. */
const ROWS_PER_STEP = 500;

function pruneReadings(transaction: SqlExecutor, cutoffMs: number): Promise<number> {
  return transaction.runStatement(
    `DELETE FROM readings WHERE rowid IN (
       SELECT rowid FROM readings WHERE synced = 1 AND ts < ? LIMIT ?
     )`,
    [cutoffMs, ROWS_PER_STEP],
  );
}

function pruneFaults(transaction: SqlExecutor, cutoffMs: number): Promise<number> {
  return transaction.runStatement(
    `DELETE FROM faults WHERE rowid IN (
       SELECT rowid FROM faults WHERE synced = 1 AND state = 'cleared' AND clearedAt < ? LIMIT ?
     )`,
    [cutoffMs, ROWS_PER_STEP],
  );
}

/** Deletes some points of one trip, or the trip once it has none. A queued point keeps its trip. */
async function pruneTrip(transaction: SqlExecutor, cutoffMs: number): Promise<number> {
  // A point's entityId is `<tripId>:<seq>`, and ';' is the character after ':'.
  const [trip] = await transaction.getRows<{ id: string }>(
    `SELECT id FROM trips
     WHERE synced = 1 AND state = 'ended' AND endedAt < ? AND NOT EXISTS (
       SELECT 1 FROM sync_queue WHERE entityId BETWEEN trips.id || ':' AND trips.id || ';'
     )
     LIMIT 1`,
    [cutoffMs],
  );
  if (!trip) return 0;

  const pointCount = await transaction.runStatement(
    `DELETE FROM trip_points
     WHERE tripId = ? AND seq IN (SELECT seq FROM trip_points WHERE tripId = ? LIMIT ?)`,
    [trip.id, trip.id, ROWS_PER_STEP],
  );
  if (pointCount > 0) return pointCount;
  return transaction.runStatement('DELETE FROM trips WHERE id = ?', [trip.id]);
}

/** Deletes a bounded number of synced rows from before `cutoffMs`, and resolves to that number. */
export async function pruneOldRows(transaction: SqlExecutor, cutoffMs: number): Promise<number> {
  const readingCount = await pruneReadings(transaction, cutoffMs);
  const faultCount = await pruneFaults(transaction, cutoffMs);
  const tripRowCount = await pruneTrip(transaction, cutoffMs);
  return readingCount + faultCount + tripRowCount;
}
