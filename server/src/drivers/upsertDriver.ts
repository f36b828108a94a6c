import { normalizeLoginName } from '../auth/credentials';
import { hashPassword, verifyPassword } from '../auth/passwords';
import { deleteDriverSessions } from '../auth/queries';
import { type Database, lockId, type Queryable } from '../database/database';
import { isUniqueViolation } from '../database/errors';
import { createDuplicateError } from '../http/errors';
import { getDriver } from './queries';
import type { DriverInput, FleetDriver } from './schemas';

async function findPasswordHash(
  database: Queryable,
  fleetId: string,
  driverId: string,
): Promise<string | null> {
  const { rows } = await database.query<{ hash: string | null }>(
    'SELECT password_hash AS hash FROM drivers WHERE fleet_id = $1 AND id = $2',
    [fleetId, driverId],
  );
  return rows[0]?.hash ?? null;
}

/** Returns null unless `password` is new, so that repeating a request signs nobody out. */
async function hashNewPassword(
  password: string | undefined,
  currentHash: string | null,
): Promise<string | null> {
  if (password === undefined) return null;
  if (currentHash !== null && (await verifyPassword(password, currentHash))) return null;
  return hashPassword(password);
}

/** A new password or `isActive: false` ends the driver's sessions in the same transaction. */
export async function upsertDriver(
  database: Database,
  fleetId: string,
  driverId: string,
  { username, password, displayName, driverCode, isActive }: DriverInput,
): Promise<FleetDriver> {
  const currentHash = await findPasswordHash(database, fleetId, driverId);
  const newHash = await hashNewPassword(password, currentHash);
  const loginName = normalizeLoginName(username);
  try {
    return await database.runTransaction(async (transaction) => {
      await lockId(transaction, fleetId, driverId);
      await transaction.query(
        `INSERT INTO drivers (
           fleet_id, id, username, normalized_username, display_name, driver_code,
           password_hash, is_active
         )
         VALUES ($1, $2, $3, $4, $5, $6, $7, coalesce($8, true))
         ON CONFLICT (fleet_id, id) DO UPDATE
         SET username = $3, normalized_username = $4, display_name = $5, driver_code = $6,
           password_hash = coalesce($7, drivers.password_hash),
           is_active = coalesce($8, drivers.is_active),
           updated_at = excluded.updated_at`,
        [fleetId, driverId, username, loginName, displayName, driverCode, newHash, isActive],
      );
      if (newHash !== null || isActive === false) {
        await deleteDriverSessions(transaction, fleetId, driverId);
      }
      return getDriver(transaction, fleetId, driverId);
    });
  } catch (error) {
    if (isUniqueViolation(error, 'drivers_username_key')) {
      throw createDuplicateError('username', username);
    }
    throw error;
  }
}
