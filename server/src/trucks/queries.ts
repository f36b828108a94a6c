import { idSchema, type Truck } from '@cabsight/contract';

import { type Database, lockId, type Queryable } from '../database/database';
import { isUniqueViolation } from '../database/errors';
import { countActiveFaults } from '../faults/queries';
import { createDuplicateError } from '../http/errors';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../http/paging';
import { findLatestReadings } from '../readings/queries';
import type { TruckInput, TruckStatus } from './schemas';

const TRUCK_COLUMNS = `
  id, fleet_id AS "fleetId", unit_number AS "unitNumber", make, model, year, vin,
  gateway_id AS "gatewayId"`;

export async function upsertTruck(
  database: Database,
  fleetId: string,
  truckId: string,
  input: TruckInput,
): Promise<Truck> {
  const { unitNumber, make, model, year, vin, gatewayId } = input;
  try {
    await database.runTransaction(async (transaction) => {
      await lockId(transaction, fleetId, truckId);
      await transaction.query(
        `INSERT INTO trucks (fleet_id, id, unit_number, make, model, year, vin, gateway_id)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
         ON CONFLICT (fleet_id, id) DO UPDATE
         SET unit_number = $3, make = $4, model = $5, year = $6, vin = $7, gateway_id = $8`,
        [fleetId, truckId, unitNumber, make, model, year, vin, gatewayId],
      );
    });
  } catch (error) {
    if (isUniqueViolation(error, 'trucks_vin_key')) throw createDuplicateError('vin', vin);
    if (isUniqueViolation(error, 'trucks_gateway_id_key')) {
      throw createDuplicateError('gatewayId', gatewayId);
    }
    throw error;
  }
  return { id: truckId, fleetId, ...input };
}

export async function findTruck(
  database: Queryable,
  fleetId: string,
  truckId: string,
): Promise<Truck | undefined> {
  const { rows } = await database.query<Truck>(
    `SELECT ${TRUCK_COLUMNS} FROM trucks WHERE fleet_id = $1 AND id = $2`,
    [fleetId, truckId],
  );
  return rows[0];
}

export async function listTrucks(
  database: Queryable,
  fleetId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<TruckStatus>> {
  const scope = `trucks/${fleetId}`;
  const { rows } = await database.query<Truck>(
    `SELECT ${TRUCK_COLUMNS} FROM trucks WHERE fleet_id = $1 AND id > $2 ORDER BY id LIMIT $3`,
    [fleetId, decodeCursor(scope, cursor, idSchema) ?? '', limit + 1],
  );
  const page = buildPage(scope, rows, limit, (truck) => truck.id);

  const truckIds = page.data.map((truck) => truck.id);
  const readings = await findLatestReadings(database, fleetId, truckIds);
  const readingsByTruckId = new Map(readings.map((reading) => [reading.truckId, reading]));
  const faultCountsByTruckId = await countActiveFaults(database, fleetId, readings);
  const data = page.data.map((truck) => ({
    ...truck,
    latestReading: readingsByTruckId.get(truck.id) ?? null,
    activeFaultCount: faultCountsByTruckId.get(truck.id) ?? 0,
  }));
  return { ...page, data };
}
