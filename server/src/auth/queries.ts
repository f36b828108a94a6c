import type { Database, Queryable } from '../database/database';
import { findFleet } from '../fleets/queries';
import { createCredential, type Credential, normalizeLoginName } from './credentials';
import type { SessionKey } from './tokens';

const REFRESH_TOKEN_LIFETIME = '60 days';

export interface Account {
  fleetId: string;
  driverId: string;
  passwordHash: string | null;
}

interface SessionDriver {
  driverId: string;
  truckIds: string[];
}

/** Ignores the letter case of `fleetId` and `username`. */
export async function findActiveAccount(
  database: Queryable,
  fleetId: string,
  username: string,
): Promise<Account | undefined> {
  const fleet = await findFleet(database, fleetId);
  // An unknown fleet costs the same two queries. No fleet has the empty id.
  const { rows } = await database.query<Account>(
    `SELECT fleet_id AS "fleetId", id AS "driverId", password_hash AS "passwordHash"
     FROM drivers
     WHERE fleet_id = $1 AND normalized_username = $2 AND is_active`,
    [fleet?.id ?? '', normalizeLoginName(username)],
  );
  return rows[0];
}

/**
 * Returns the new session's refresh token, or null if the driver was deactivated or given
 * another password since `account` was read.
 */
export function createSession(database: Database, account: Account): Promise<Credential | null> {
  const { fleetId, driverId, passwordHash } = account;
  return database.runTransaction(async (transaction) => {
    const driver = await transaction.query(
      `SELECT 1 FROM drivers
       WHERE fleet_id = $1 AND id = $2 AND password_hash = $3 AND is_active
       FOR SHARE`,
      [fleetId, driverId, passwordHash],
    );
    if (driver.rowCount === 0) return null;

    await transaction.query(
      'DELETE FROM sessions WHERE fleet_id = $1 AND driver_id = $2 AND expires_at <= now()',
      [fleetId, driverId],
    );
    const refreshToken = createCredential(fleetId);
    await transaction.query(
      `INSERT INTO sessions (fleet_id, id, driver_id, token_hash, expires_at)
       VALUES ($1, $2, $3, $4, now() + $5::interval)`,
      [fleetId, refreshToken.id, driverId, refreshToken.hash, REFRESH_TOKEN_LIFETIME],
    );
    return refreshToken;
  });
}

/** Makes `token` and `successor` the session's two valid tokens. False if `token` is not valid. */
export async function rotateRefreshToken(
  database: Queryable,
  token: Credential,
  successor: Credential,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `UPDATE sessions
     SET previous_token_hash = $3, token_hash = $4, expires_at = now() + $5::interval
     WHERE fleet_id = $1 AND id = $2 AND expires_at > now()
       AND (token_hash = $3 OR previous_token_hash = $3)`,
    [token.fleetId, token.id, token.hash, successor.hash, REFRESH_TOKEN_LIFETIME],
  );
  return rowCount === 1;
}

export async function findSessionDriver(
  database: Queryable,
  { fleetId, sessionId }: SessionKey,
): Promise<SessionDriver | undefined> {
  const { rows } = await database.query<SessionDriver>({
    name: 'findSessionDriver',
    text: `SELECT driver_id AS "driverId",
             ARRAY(
               SELECT truck_id FROM assignments
               WHERE fleet_id = $1 AND driver_id = sessions.driver_id
             ) AS "truckIds"
           FROM sessions
           WHERE fleet_id = $1 AND id = $2`,
    values: [fleetId, sessionId],
  });
  return rows[0];
}

export async function deleteSession(database: Queryable, token: Credential): Promise<void> {
  await database.query(
    `DELETE FROM sessions
     WHERE fleet_id = $1 AND id = $2 AND (token_hash = $3 OR previous_token_hash = $3)`,
    [token.fleetId, token.id, token.hash],
  );
}

export async function deleteDriverSessions(
  database: Queryable,
  fleetId: string,
  driverId: string,
): Promise<void> {
  await database.query('DELETE FROM sessions WHERE fleet_id = $1 AND driver_id = $2', [
    fleetId,
    driverId,
  ]);
}
