import { randomUUID } from 'node:crypto';

import { formatTripPointId, type SyncEntity } from '@cabsight/contract';
import type Sqlite from 'better-sqlite3';

import { DRIVER_WITH_TRUCK, SEED_TRUCK } from '@dev/seedData';

// Each function writes to a better-sqlite3 `file` as the app would have: a record is queued unless
// it is `synced`.

export function insertRows(file: Sqlite.Database, table: string, rows: object[]) {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  const statement = file.prepare(
    `INSERT INTO ${table} (${columns}) VALUES (${columns.map((column) => `@${column}`)})`,
  );
  file.transaction(() => rows.forEach((row) => statement.run(row)))();
}

function insertQueueItems(file: Sqlite.Database, entity: SyncEntity, entityIds: string[]) {
  const items = entityIds.map((entityId) => ({ entity, entityId }));
  insertRows(file, 'sync_queue', items);
}

/** Inserts readings 5 s apart that end at `lastAtMs`, and returns their ids, oldest first. */
export function insertReadings(
  file: Sqlite.Database,
  count: number,
  { lastAtMs = Date.now(), synced = 0 } = {},
) {
  const readings = Array.from({ length: count }, (_, index) => ({
    id: randomUUID(),
    truckId: SEED_TRUCK.id,
    ts: lastAtMs - (count - 1 - index) * 5_000,
    speedKph: 82.5,
    rpm: 1450,
    fuelPct: 61.2,
    defPct: 74,
    engineLoadPct: 38,
    coolantC: 88,
    oilTempC: 97,
    intakeC: 41,
    oilKpa: 310,
    boostKpa: 140,
    airBrakeKpa: 820,
    odometerKm: 412305.4,
    engineHours: 9120.6,
    lat: 41.25652,
    lon: -95.93451,
    synced,
  }));
  const ids = readings.map((reading) => reading.id);
  insertRows(file, 'readings', readings);
  if (!synced) insertQueueItems(file, 'reading', ids);
  return ids;
}

export function insertTrip(file: Sqlite.Database, { endedAt = Date.now(), ...overrides } = {}) {
  const trip = {
    id: randomUUID(),
    driverId: DRIVER_WITH_TRUCK.id,
    truckId: SEED_TRUCK.id,
    state: 'ended',
    startedAt: endedAt - 3_600_000,
    endedAt,
    startOdometerKm: 412305.4,
    endOdometerKm: 412387.9,
    distanceKm: 82.5,
    distanceSource: 'odometer',
    durationSec: 3_600,
    movingSec: 3_400,
    idlingSec: 200,
    topSpeedKph: 104.5,
    revision: 61,
    synced: 0,
    ...overrides,
  };
  insertRows(file, 'trips', [trip]);
  if (!trip.synced) insertQueueItems(file, 'trip', [trip.id]);
  return trip.id;
}

/** Inserts points 4 s apart that end at `lastAtMs`, and returns their ids, oldest first. */
export function insertPoints(
  file: Sqlite.Database,
  tripId: string,
  count: number,
  { lastAtMs = Date.now(), synced = 0 } = {},
) {
  const points = Array.from({ length: count }, (_, seq) => ({
    tripId,
    seq,
    ts: lastAtMs - (count - 1 - seq) * 4_000,
    lat: 41.25652,
    lon: -95.93451,
    speedKph: 82.5,
  }));
  const ids = points.map((point) => formatTripPointId(tripId, point.seq));
  insertRows(file, 'trip_points', points);
  if (!synced) insertQueueItems(file, 'tripPoint', ids);
  return ids;
}

export function insertFault(file: Sqlite.Database, { lastSeen = Date.now(), ...overrides } = {}) {
  const fault = {
    id: randomUUID(),
    truckId: SEED_TRUCK.id,
    spn: 3251,
    fmi: 16,
    sourceAddress: 0,
    state: 'cleared',
    firstSeen: lastSeen - 600_000,
    lastSeen,
    clearedAt: lastSeen + 60_000,
    occurrences: 2,
    revision: 12,
    synced: 0,
    ...overrides,
  };
  insertRows(file, 'faults', [fault]);
  if (!fault.synced) insertQueueItems(file, 'fault', [fault.id]);
  return fault.id;
}
