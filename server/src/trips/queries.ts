import type { Queryable } from '../database/database';
import { formatTime } from '../database/formatTime';
import { buildPage, decodeCursor, type Page } from '../http/paging';
import { timeKeySchema } from '../http/recordQuery';
import type { Position, Trip, TripQuery } from './schemas';

export const TRIP_COLUMNS = `
  id, driver_id AS "driverId", truck_id AS "truckId", state,
  ${formatTime('started_at')} AS "startedAt", ${formatTime('ended_at')} AS "endedAt",
  start_odometer_km AS "startOdometerKm", end_odometer_km AS "endOdometerKm",
  distance_km AS "distanceKm", distance_source AS "distanceSource", duration_sec AS "durationSec",
  moving_sec AS "movingSec", idling_sec AS "idlingSec", top_speed_kph AS "topSpeedKph", revision,
  feed_position AS "feedPosition"`;

export const TRIP_POINT_COLUMNS = `
  trip_id || ':' || seq AS id, trip_id AS "tripId", seq, ${formatTime('ts')} AS ts, lat, lon,
  speed_kph AS "speedKph", feed_position AS "feedPosition"`;

export async function listTrips(
  database: Queryable,
  fleetId: string,
  { truckId, driverId, state, from, to, cursor, limit }: TripQuery,
): Promise<Page<Trip>> {
  const scope = `trips/${fleetId}`;
  const after = decodeCursor(scope, cursor, timeKeySchema);
  const { rows } = await database.query<Trip>(
    `SELECT ${TRIP_COLUMNS}
     FROM trips
     WHERE fleet_id = $1
       AND ($2::text IS NULL OR truck_id = $2)
       AND ($3::text IS NULL OR driver_id = $3)
       AND ($4::text IS NULL OR state = $4)
       AND ($5::timestamptz IS NULL OR started_at >= $5)
       AND ($6::timestamptz IS NULL OR started_at < $6)
       AND ($7::timestamptz IS NULL OR (started_at, id) < ($7, $8::uuid))
     ORDER BY started_at DESC, id DESC
     LIMIT $9`,
    [fleetId, truckId, driverId, state, from, to, after?.time, after?.id, limit + 1],
  );
  return buildPage(scope, rows, limit, (trip) => ({ time: trip.startedAt, id: trip.id }));
}

export async function findTrip(
  database: Queryable,
  fleetId: string,
  tripId: string,
): Promise<Trip | undefined> {
  const { rows } = await database.query<Trip>(
    `SELECT ${TRIP_COLUMNS} FROM trips WHERE fleet_id = $1 AND id = $2`,
    [fleetId, tripId],
  );
  return rows[0];
}

export async function listTripPositions(
  database: Queryable,
  fleetId: string,
  tripId: string,
): Promise<Position[]> {
  const { rows } = await database.query<{ lon: number; lat: number }>(
    'SELECT lon, lat FROM trip_points WHERE fleet_id = $1 AND trip_id = $2 ORDER BY seq',
    [fleetId, tripId],
  );
  return rows.map(({ lon, lat }) => [lon, lat]);
}
