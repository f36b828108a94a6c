import { MAX_BATCH_SIZE, type SyncEntity, type SyncItem } from '@cabsight/contract';

import type { SqlExecutor, SqlValue } from '@/services/database/SqlConnection';

import { MAX_BACKOFF_MS } from './backoff';

/** Deferred items take at most half a batch, so they can neither fill it nor prolong a drain. */
export const MAX_DEFERRED_PER_BATCH = MAX_BATCH_SIZE / 2;

export interface BatchEntry {
  queueId: number;
  attempts: number;
  item: SyncItem;
}

/** A queue item, then the columns of its payload. */
interface BatchRow extends Record<string, SqlValue> {
  queueId: number;
  attempts: number;
  entityId: string;
}

interface BatchQuery {
  entity: SyncEntity;
  timeColumns: string[];
  /** Its parameter is the largest number of rows to return. */
  sql: string;
}

/** In upload order. */
const BATCH_QUERIES: BatchQuery[] = [
  {
    entity: 'fault',
    timeColumns: ['firstSeen', 'lastSeen', 'clearedAt'],
    sql: `
      SELECT queueId, attempts, entityId, truckId, spn, fmi, sourceAddress, state, firstSeen,
        lastSeen, clearedAt, occurrences, revision
      FROM ready_sync_items JOIN faults ON id = entityId
      WHERE entity = 'fault' ORDER BY queueId LIMIT ?`,
  },
  {
    entity: 'trip',
    timeColumns: ['startedAt', 'endedAt'],
    sql: `
      SELECT queueId, attempts, entityId, driverId, truckId, state, startedAt, endedAt,
        startOdometerKm, endOdometerKm, distanceKm, distanceSource, durationSec, movingSec,
        idlingSec, topSpeedKph, revision
      FROM ready_sync_items JOIN trips ON id = entityId
      WHERE entity = 'trip' ORDER BY queueId LIMIT ?`,
  },
  {
    entity: 'reading',
    timeColumns: ['ts'],
    // The newest reading, which is the truck's state to the fleet, joins the oldest ones.
    sql: `
      SELECT queueId, attempts, entityId, truckId, ts, speedKph, rpm, fuelPct, defPct,
        engineLoadPct, coolantC, oilTempC, intakeC, oilKpa, boostKpa, airBrakeKpa, odometerKm,
        engineHours, lat, lon
      FROM (
        SELECT * FROM (
          SELECT * FROM ready_sync_items WHERE entity = 'reading' ORDER BY queueId LIMIT ? - 1
        )
        UNION SELECT * FROM (
          SELECT * FROM ready_sync_items WHERE entity = 'reading' ORDER BY queueId DESC LIMIT 1
        )
      ) CROSS JOIN readings ON id = entityId
      ORDER BY queueId`,
  },
  {
    entity: 'tripPoint',
    timeColumns: ['ts'],
    sql: `
      SELECT queueId, attempts, entityId, tripId, seq, ts, lat, lon, speedKph
      FROM ready_sync_items JOIN trip_points
        ON tripId = substr(entityId, 1, instr(entityId, ':') - 1)
        AND seq = CAST(substr(entityId, instr(entityId, ':') + 1) AS INTEGER)
      WHERE entity = 'tripPoint' ORDER BY queueId LIMIT ?`,
  },
];

function toBatchEntry({ entity, timeColumns }: BatchQuery, row: BatchRow): BatchEntry {
  const { queueId, attempts, entityId, ...payload } = row;
  for (const column of timeColumns) {
    const timeMs = payload[column];
    if (typeof timeMs === 'number') payload[column] = new Date(timeMs).toISOString();
  }
  return { queueId, attempts, item: { entity, id: entityId, payload } as SyncItem };
}

/** A `nextTryAt` beyond the longest delay was set before the clock went back, so it is due too. */
async function releaseDueItems(transaction: SqlExecutor, nowMs: number): Promise<void> {
  await transaction.runStatement(
    `UPDATE sync_queue SET nextTryAt = 0 WHERE id IN (
       SELECT id FROM sync_queue WHERE state = 'pending' AND nextTryAt > ?
       UNION ALL
       SELECT id FROM sync_queue WHERE state = 'pending' AND nextTryAt BETWEEN 1 AND ?
       LIMIT ?
     )`,
    [nowMs + MAX_BACKOFF_MS, nowMs, MAX_DEFERRED_PER_BATCH],
  );
}

/** Reads the items to upload next, each with its record's current values. */
export async function prepareBatch(transaction: SqlExecutor, nowMs: number): Promise<BatchEntry[]> {
  await releaseDueItems(transaction, nowMs);

  const batch: BatchEntry[] = [];
  for (const query of BATCH_QUERIES) {
    if (batch.length === MAX_BATCH_SIZE) break;
    const rows = await transaction.getRows<BatchRow>(query.sql, [MAX_BATCH_SIZE - batch.length]);
    batch.push(...rows.map((row) => toBatchEntry(query, row)));
  }
  return batch;
}
