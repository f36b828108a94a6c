import type { SyncEntity, SyncItem } from '@cabsight/contract';

import type { Queryable } from '../database/database';

interface RecordState {
  entity: SyncEntity;
  id: string;
  /** The record's owner. A point belongs to the driver of its trip, even before it is stored. */
  driverId: string;
  isStored: boolean;
}

/** Returns the committed state of each item that has an owner. */
export async function findRecordStates(
  database: Queryable,
  fleetId: string,
  items: SyncItem[],
): Promise<RecordState[]> {
  function listIds(entity: SyncEntity): string[] {
    return items.filter((item) => item.entity === entity).map((item) => item.id);
  }
  const points = items.filter((item) => item.entity === 'tripPoint').map((item) => item.payload);

  const { rows } = await database.query<RecordState>(
    `SELECT 'reading' AS entity, id::text, driver_id AS "driverId", true AS "isStored"
     FROM readings WHERE fleet_id = $1 AND id = ANY ($2)
     UNION ALL
     SELECT 'trip', id::text, driver_id, true FROM trips WHERE fleet_id = $1 AND id = ANY ($3)
     UNION ALL
     SELECT 'fault', id::text, driver_id, true FROM faults WHERE fleet_id = $1 AND id = ANY ($4)
     UNION ALL
     SELECT 'tripPoint', item.trip_id || ':' || item.seq, trips.driver_id, EXISTS (
       SELECT 1 FROM trip_points WHERE fleet_id = $1 AND trip_id = item.trip_id AND seq = item.seq
     )
     FROM unnest($5::uuid[], $6::integer[]) AS item (trip_id, seq)
     JOIN trips ON trips.fleet_id = $1 AND trips.id = item.trip_id`,
    [
      fleetId,
      listIds('reading'),
      listIds('trip'),
      listIds('fault'),
      points.map((point) => point.tripId),
      points.map((point) => point.seq),
    ],
  );
  return rows;
}
