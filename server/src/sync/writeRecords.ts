import type { SyncEntity, SyncItem } from '@cabsight/contract';

import type { Queryable } from '../database/database';
import type { Uploader } from './validateItems';

/**
 * One statement, so a batch is one round trip and one transaction, and no lock waits on Node.
 * Every record depends on `counter`, whose row lock lasts until the commit. That orders a fleet's
 * feed positions by commit, and rules out deadlocks between uploads.
 *
 * The time under that lock limits a fleet's upload rate. `counter` reads `batch` and
 * `synced_driver`, so the JSON is parsed and the driver updated before it is taken. The counter row
 * always exists, but an UPDATE that has waited for a row initializes every CTE's plan again to
 * recheck it, and an upsert does not.
 */
const WRITE_RECORDS = `
  WITH reading_items AS (
    SELECT * FROM json_to_recordset($3) AS item (
      index integer, id uuid, "truckId" text, ts timestamptz, "speedKph" float8, rpm integer,
      "fuelPct" float8, "defPct" float8, "engineLoadPct" float8, "coolantC" float8,
      "oilTempC" float8, "intakeC" float8, "oilKpa" float8, "boostKpa" float8,
      "airBrakeKpa" float8, "odometerKm" float8, "engineHours" float8, lat float8, lon float8
    )
  ),
  trip_items AS (
    SELECT * FROM json_to_recordset($4) AS item (
      index integer, id uuid, "truckId" text, revision integer, state text,
      "startedAt" timestamptz, "endedAt" timestamptz, "startOdometerKm" float8,
      "endOdometerKm" float8, "distanceKm" float8, "distanceSource" text, "durationSec" integer,
      "movingSec" integer, "idlingSec" integer, "topSpeedKph" float8
    )
  ),
  point_items AS (
    SELECT * FROM json_to_recordset($5) AS item (
      index integer, "tripId" uuid, seq integer, ts timestamptz, lat float8, lon float8,
      "speedKph" float8
    )
  ),
  fault_items AS (
    SELECT * FROM json_to_recordset($6) AS item (
      index integer, id uuid, "truckId" text, revision integer, spn integer, fmi integer,
      "sourceAddress" integer, state text, "firstSeen" timestamptz, "lastSeen" timestamptz,
      "clearedAt" timestamptz, occurrences integer
    )
  ),
  batch AS (
    SELECT (SELECT count(*) FROM reading_items) + (SELECT count(*) FROM trip_items)
      + (SELECT count(*) FROM point_items) + (SELECT count(*) FROM fault_items) AS item_count
  ),
  synced_driver AS (
    UPDATE drivers SET last_sync_at = now() WHERE fleet_id = $1 AND id = $2
    RETURNING 1
  ),
  counter AS (
    INSERT INTO feed_counters (fleet_id, last_position)
    SELECT $1, item_count FROM batch, synced_driver
    ON CONFLICT (fleet_id) DO UPDATE
    SET last_position = feed_counters.last_position + excluded.last_position
    RETURNING last_position - (SELECT item_count FROM batch) + 1 AS first_position
  ),
  written_readings AS (
    INSERT INTO readings (
      fleet_id, driver_id, feed_position, id, truck_id, ts, speed_kph, rpm, fuel_pct, def_pct,
      engine_load_pct, coolant_c, oil_temp_c, intake_c, oil_kpa, boost_kpa, air_brake_kpa,
      odometer_km, engine_hours, lat, lon
    )
    SELECT $1, $2, (SELECT first_position FROM counter) + index, id, "truckId", ts, "speedKph",
      rpm, "fuelPct", "defPct", "engineLoadPct", "coolantC", "oilTempC", "intakeC", "oilKpa",
      "boostKpa", "airBrakeKpa", "odometerKm", "engineHours", lat, lon
    FROM reading_items
    ON CONFLICT (fleet_id, id) DO NOTHING
    RETURNING 1
  ),
  written_trips AS (
    INSERT INTO trips (
      fleet_id, driver_id, feed_position, id, truck_id, revision, state, started_at, ended_at,
      start_odometer_km, end_odometer_km, distance_km, distance_source, duration_sec, moving_sec,
      idling_sec, top_speed_kph
    )
    SELECT $1, $2, (SELECT first_position FROM counter) + index, id, "truckId", revision, state,
      "startedAt", "endedAt", "startOdometerKm", "endOdometerKm", "distanceKm", "distanceSource",
      "durationSec", "movingSec", "idlingSec", "topSpeedKph"
    FROM trip_items
    ON CONFLICT (fleet_id, id) DO UPDATE
    SET feed_position = excluded.feed_position, truck_id = excluded.truck_id,
      revision = excluded.revision, state = excluded.state, started_at = excluded.started_at,
      ended_at = excluded.ended_at, start_odometer_km = excluded.start_odometer_km,
      end_odometer_km = excluded.end_odometer_km, distance_km = excluded.distance_km,
      distance_source = excluded.distance_source, duration_sec = excluded.duration_sec,
      moving_sec = excluded.moving_sec, idling_sec = excluded.idling_sec,
      top_speed_kph = excluded.top_speed_kph
    WHERE trips.driver_id = excluded.driver_id AND trips.revision < excluded.revision
    RETURNING id
  ),
  written_points AS (
    INSERT INTO trip_points (fleet_id, feed_position, trip_id, seq, ts, lat, lon, speed_kph)
    SELECT $1, (SELECT first_position FROM counter) + index, "tripId", seq, ts, lat, lon, "speedKph"
    FROM point_items
    WHERE "tripId" IN (SELECT id FROM written_trips)
      OR (SELECT driver_id FROM trips WHERE fleet_id = $1 AND id = point_items."tripId") = $2
    ON CONFLICT (fleet_id, trip_id, seq) DO NOTHING
    RETURNING 1
  ),
  written_faults AS (
    INSERT INTO faults (
      fleet_id, driver_id, feed_position, id, truck_id, revision, spn, fmi, source_address, state,
      first_seen, last_seen, cleared_at, occurrences
    )
    SELECT $1, $2, (SELECT first_position FROM counter) + index, id, "truckId", revision, spn, fmi,
      "sourceAddress", state, "firstSeen", "lastSeen", "clearedAt", occurrences
    FROM fault_items
    ON CONFLICT (fleet_id, id) DO UPDATE
    SET feed_position = excluded.feed_position, truck_id = excluded.truck_id,
      revision = excluded.revision, spn = excluded.spn, fmi = excluded.fmi,
      source_address = excluded.source_address, state = excluded.state,
      first_seen = excluded.first_seen, last_seen = excluded.last_seen,
      cleared_at = excluded.cleared_at, occurrences = excluded.occurrences
    WHERE faults.driver_id = excluded.driver_id AND faults.revision < excluded.revision
    RETURNING 1
  )
  SELECT (SELECT count(*) FROM written_readings) + (SELECT count(*) FROM written_trips)
    + (SELECT count(*) FROM written_points) + (SELECT count(*) FROM written_faults) AS count`;

/**
 * Commits `items`, which must be distinct, and returns how many were written. It skips a repeat,
 * an older revision, another driver's record, and a point that has no trip of this driver.
 */
export async function writeRecords(
  database: Queryable,
  { fleetId, driverId }: Uploader,
  items: SyncItem[],
): Promise<number> {
  const rows: Record<SyncEntity, object[]> = { reading: [], trip: [], tripPoint: [], fault: [] };
  for (const [index, { entity, id, payload }] of items.entries()) {
    rows[entity].push({ index, id, ...payload });
  }
  const result = await database.query<{ count: number }>({
    name: 'writeRecords',
    text: WRITE_RECORDS,
    values: [
      fleetId,
      driverId,
      JSON.stringify(rows.reading),
      JSON.stringify(rows.trip),
      JSON.stringify(rows.tripPoint),
      JSON.stringify(rows.fault),
    ],
  });
  return result.rows[0]?.count ?? 0;
}
