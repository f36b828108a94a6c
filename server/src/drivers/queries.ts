import { idSchema } from '@cabsight/contract';

import type { Database, Queryable } from '../database/database';
import { formatTime } from '../database/formatTime';
import { createNotFoundError } from '../http/errors';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../http/paging';
import { findTruck } from '../trucks/queries';
import type { FleetDriver } from './schemas';

const DRIVER_COLUMNS = `
  id, fleet_id AS "fleetId", username, display_name AS "displayName", driver_code AS "driverCode",
  is_active AS "isActive", password_hash IS NOT NULL AS "hasPassword",
  assigned_truck_id AS "assignedTruckId", ${formatTime('updated_at')} AS "updatedAt",
  ${formatTime('last_sync_at')} AS "lastSyncAt"`;

/** Throws a 404 error if the driver does not exist. */
export async function getDriver(
  database: Queryable,
  fleetId: string,
  driverId: string,
): Promise<FleetDriver> {
  const { rows } = await database.query<FleetDriver>(
    `SELECT ${DRIVER_COLUMNS} FROM drivers WHERE fleet_id = $1 AND id = $2`,
    [fleetId, driverId],
  );
  if (!rows[0]) throw createNotFoundError('driverId', driverId);
  return rows[0];
}

export async function listDrivers(
  database: Queryable,
  fleetId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<FleetDriver>> {
  const scope = `drivers/${fleetId}`;
  const { rows } = await database.query<FleetDriver>(
    `SELECT ${DRIVER_COLUMNS} FROM drivers WHERE fleet_id = $1 AND id > $2 ORDER BY id LIMIT $3`,
    [fleetId, decodeCursor(scope, cursor, idSchema) ?? '', limit + 1],
  );
  return buildPage(scope, rows, limit, (driver) => driver.id);
}

/** A null `truckId` removes the assignment. Throws a 404 error for an unknown driver or truck. */
export async function assignTruck(
  database: Database,
  fleetId: string,
  driverId: string,
  truckId: string | null,
): Promise<FleetDriver> {
  const driver = await getDriver(database, fleetId, driverId);
  if (driver.assignedTruckId === truckId) return driver;
  if (truckId !== null && !(await findTruck(database, fleetId, truckId))) {
    throw createNotFoundError('truckId', truckId);
  }

  return database.runTransaction(async (transaction) => {
    await transaction.query(
      'UPDATE drivers SET assigned_truck_id = $3, updated_at = now() WHERE fleet_id = $1 AND id = $2',
      [fleetId, driverId, truckId],
    );
    if (truckId !== null) {
      await transaction.query(
        `INSERT INTO assignments (fleet_id, driver_id, truck_id) VALUES ($1, $2, $3)
         ON CONFLICT DO NOTHING`,
        [fleetId, driverId, truckId],
      );
    }
    return getDriver(transaction, fleetId, driverId);
  });
}
