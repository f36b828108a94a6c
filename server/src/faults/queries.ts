import type { Queryable } from '../database/database';
import { formatTime } from '../database/formatTime';
import { buildPage, decodeCursor, type Page } from '../http/paging';
import { timeKeySchema } from '../http/recordQuery';
import type { Reading } from '../readings/schemas';
import type { Fault, FaultQuery } from './schemas';

export const FAULT_COLUMNS = `
  id, driver_id AS "driverId", truck_id AS "truckId", spn, fmi, source_address AS "sourceAddress",
  state, ${formatTime('first_seen')} AS "firstSeen", ${formatTime('last_seen')} AS "lastSeen",
  ${formatTime('cleared_at')} AS "clearedAt", occurrences, revision,
  feed_position AS "feedPosition"`;

export async function listFaults(
  database: Queryable,
  fleetId: string,
  { truckId, driverId, state, from, to, cursor, limit }: FaultQuery,
): Promise<Page<Fault>> {
  const scope = `faults/${fleetId}`;
  const after = decodeCursor(scope, cursor, timeKeySchema);
  const { rows } = await database.query<Fault>(
    `SELECT ${FAULT_COLUMNS}
     FROM faults
     WHERE fleet_id = $1
       AND ($2::text IS NULL OR truck_id = $2)
       AND ($3::text IS NULL OR driver_id = $3)
       AND ($4::text IS NULL OR state = $4)
       AND ($5::timestamptz IS NULL OR first_seen >= $5)
       AND ($6::timestamptz IS NULL OR first_seen < $6)
       AND ($7::timestamptz IS NULL OR (first_seen, id) < ($7, $8::uuid))
     ORDER BY first_seen DESC, id DESC
     LIMIT $9`,
    [fleetId, truckId, driverId, state, from, to, after?.time, after?.id, limit + 1],
  );
  return buildPage(scope, rows, limit, (fault) => ({ time: fault.firstSeen, id: fault.id }));
}

/**
 * Counts, by truck id, the distinct active spn+fmi pairs seen within 3 minutes of each reading.
 * The window excludes a fault that stays active only because its phone left the truck.
 */
export async function countActiveFaults(
  database: Queryable,
  fleetId: string,
  readings: Reading[],
): Promise<Map<string, number>> {
  const { rows } = await database.query<{ truckId: string; count: number }>(
    `SELECT reading.truck_id AS "truckId", (
       SELECT count(DISTINCT (spn, fmi))
       FROM faults
       WHERE fleet_id = $1 AND truck_id = reading.truck_id AND state = 'active'
         AND last_seen BETWEEN reading.ts - interval '3 min' AND reading.ts + interval '3 min'
     ) AS count
     FROM unnest($2::text[], $3::timestamptz[]) AS reading (truck_id, ts)`,
    [fleetId, readings.map(({ truckId }) => truckId), readings.map(({ ts }) => ts)],
  );
  return new Map(rows.map(({ truckId, count }) => [truckId, count]));
}
