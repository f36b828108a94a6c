import type { Queryable } from '../database/database';

interface DeletionCounts {
  deletedReadings: number;
  deletedTripPoints: number;
}

/** Deletes readings and trip points before `cutoff`, a truck at a time to keep transactions short. */
export async function deleteTelemetry(
  database: Queryable,
  fleetId: string,
  cutoff: Date,
): Promise<DeletionCounts> {
  const counts = { deletedReadings: 0, deletedTripPoints: 0 };
  const trucks = await database.query<{ id: string }>('SELECT id FROM trucks WHERE fleet_id = $1', [
    fleetId,
  ]);
  for (const truck of trucks.rows) {
    const readings = await database.query(
      'DELETE FROM readings WHERE fleet_id = $1 AND truck_id = $2 AND ts < $3',
      [fleetId, truck.id, cutoff],
    );
    const points = await database.query(
      `DELETE FROM trip_points
       WHERE fleet_id = $1 AND ts < $3
         AND trip_id IN (SELECT id FROM trips WHERE fleet_id = $1 AND truck_id = $2)`,
      [fleetId, truck.id, cutoff],
    );
    counts.deletedReadings += readings.rowCount ?? 0;
    counts.deletedTripPoints += points.rowCount ?? 0;
  }
  return counts;
}
