import type { Position } from '@/lib/position';
import type { Database } from '@/services/database/Database';
import type { SqlExecutor } from '@/services/database/SqlConnection';

import { MAX_ROUTE_LENGTH } from './displayRoute';
import type { Trip, TripPoint } from './trip';

export const TRIP_COLUMNS = `id, driverId, truckId, state, startedAt, endedAt, startOdometerKm,
  endOdometerKm, distanceKm, distanceSource, durationSec, movingSec, idlingSec, topSpeedKph`;

/** Inserts `trip`, or updates it to its next revision. */
export async function upsertTrip(transaction: SqlExecutor, trip: Trip): Promise<void> {
  await transaction.runStatement(
    `INSERT INTO trips (${TRIP_COLUMNS}, revision)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, 1)
     ON CONFLICT (id) DO UPDATE SET
       state = excluded.state,
       endedAt = excluded.endedAt,
       startOdometerKm = excluded.startOdometerKm,
       endOdometerKm = excluded.endOdometerKm,
       distanceKm = excluded.distanceKm,
       distanceSource = excluded.distanceSource,
       durationSec = excluded.durationSec,
       movingSec = excluded.movingSec,
       idlingSec = excluded.idlingSec,
       topSpeedKph = excluded.topSpeedKph,
       revision = revision + 1,
       synced = 0`,
    [
      trip.id,
      trip.driverId,
      trip.truckId,
      trip.state,
      trip.startedAt,
      trip.endedAt,
      trip.startOdometerKm,
      trip.endOdometerKm,
      trip.distanceKm,
      trip.distanceSource,
      trip.durationSec,
      trip.movingSec,
      trip.idlingSec,
      trip.topSpeedKph,
    ],
  );
}

export async function insertTripPoint(transaction: SqlExecutor, point: TripPoint): Promise<void> {
  await transaction.runStatement(
    'INSERT INTO trip_points (tripId, seq, ts, lat, lon, speedKph) VALUES (?, ?, ?, ?, ?, ?)',
    [point.tripId, point.seq, point.ts, point.lat, point.lon, point.speedKph],
  );
}

export async function getActiveTrip(database: Database): Promise<Trip | null> {
  const [trip] = await database.getRows<Trip>(
    `SELECT ${TRIP_COLUMNS} FROM trips WHERE state = 'active'`,
  );
  return trip ?? null;
}

export async function getTrip(database: Database, tripId: string): Promise<Trip | null> {
  const [trip] = await database.getRows<Trip>(`SELECT ${TRIP_COLUMNS} FROM trips WHERE id = ?`, [
    tripId,
  ]);
  return trip ?? null;
}

/** Returns at most `MAX_ROUTE_LENGTH` evenly spaced points, including the first and the last. */
export async function getRoute(database: Database, tripId: string): Promise<Position[]> {
  const [lastPoint] = await database.getRows<{ seq: number }>(
    'SELECT seq FROM trip_points WHERE tripId = ? ORDER BY seq DESC LIMIT 1',
    [tripId],
  );
  if (!lastPoint) return [];

  const stride = Math.max(1, Math.ceil(lastPoint.seq / (MAX_ROUTE_LENGTH - 1)));
  return database.getRows<Position>(
    'SELECT lat, lon FROM trip_points WHERE tripId = ? AND (seq % ? = 0 OR seq = ?) ORDER BY seq',
    [tripId, stride, lastPoint.seq],
  );
}
