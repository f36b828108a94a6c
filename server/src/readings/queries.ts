import { idSchema } from '@cabsight/contract';
import { z } from 'zod';

import type { Queryable } from '../database/database';
import { formatTime } from '../database/formatTime';
import { buildPage, decodeCursor, type Page } from '../http/paging';
import type { RecordQuery } from '../http/recordQuery';
import { startTimeSchema } from '../http/timeBounds';
import type { Reading } from './schemas';

export const READING_COLUMNS = `
  id, driver_id AS "driverId", truck_id AS "truckId", ${formatTime('ts')} AS ts,
  speed_kph AS "speedKph", rpm, fuel_pct AS "fuelPct", def_pct AS "defPct",
  engine_load_pct AS "engineLoadPct", coolant_c AS "coolantC", oil_temp_c AS "oilTempC",
  intake_c AS "intakeC", oil_kpa AS "oilKpa", boost_kpa AS "boostKpa",
  air_brake_kpa AS "airBrakeKpa", odometer_km AS "odometerKm", engine_hours AS "engineHours",
  lat, lon, feed_position AS "feedPosition"`;

const sortKeySchema = z.object({ truckId: idSchema, ts: startTimeSchema, feedPosition: z.int() });

/** Lists by truck, then oldest first. That order needs no fourth index on the largest table. */
export async function listReadings(
  database: Queryable,
  fleetId: string,
  query: RecordQuery,
): Promise<Page<Reading>> {
  const scope = `readings/${fleetId}`;
  const after = decodeCursor(scope, query.cursor, sortKeySchema);
  const { rows } = await database.query<Reading>(
    `SELECT ${READING_COLUMNS}
     FROM (
       SELECT id AS key, CASE WHEN id = $6 THEN $7::timestamptz ELSE '-infinity' END AS cursor_ts
       FROM trucks
       WHERE fleet_id = $1 AND ($2::text IS NULL OR id = $2) AND ($6::text IS NULL OR id >= $6)
         AND ($3::text IS NULL OR id IN (
           SELECT truck_id FROM assignments WHERE fleet_id = $1 AND driver_id = $3
         ))
       ORDER BY id
     ) AS truck
     CROSS JOIN LATERAL (
       SELECT *
       FROM readings
       WHERE fleet_id = $1 AND truck_id = truck.key
         AND ($3::text IS NULL OR driver_id = $3)
         AND ts >= greatest($4::timestamptz, truck.cursor_ts)
         AND ($5::timestamptz IS NULL OR ts < $5)
         AND (ts <> truck.cursor_ts OR feed_position > $8)
       ORDER BY ts, feed_position
       LIMIT $9
     ) AS reading
     ORDER BY truck.key, reading.ts, reading.feed_position
     LIMIT $9`,
    [
      fleetId,
      query.truckId,
      query.driverId,
      query.from,
      query.to,
      after?.truckId,
      after?.ts,
      after?.feedPosition,
      query.limit + 1,
    ],
  );
  return buildPage(scope, rows, query.limit, ({ truckId, ts, feedPosition }) => ({
    truckId,
    ts,
    feedPosition,
  }));
}

/** Returns each truck's newest reading. One from a phone whose clock is ahead waits for its time. */
export async function findLatestReadings(
  database: Queryable,
  fleetId: string,
  truckIds: string[],
): Promise<Reading[]> {
  const { rows } = await database.query<Reading>(
    `SELECT reading.*
     FROM unnest($2::text[]) AS truck (id)
     CROSS JOIN LATERAL (
       SELECT ${READING_COLUMNS}
       FROM readings
       WHERE fleet_id = $1 AND truck_id = truck.id AND ts <= now()
       ORDER BY readings.ts DESC, feed_position DESC
       LIMIT 1
     ) AS reading`,
    [fleetId, truckIds],
  );
  return rows;
}
