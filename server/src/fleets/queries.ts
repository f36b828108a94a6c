import { normalizeLoginName } from '../auth/credentials';
import type { Database, Queryable } from '../database/database';
import { createApiKey } from './apiKeys';

interface Fleet {
  id: string;
  name: string;
}

/** Creates a fleet with its first API key. Throws if the id is taken, in any letter case. */
export function createFleet(
  database: Database,
  { id, name }: Fleet,
): Promise<{ fleetId: string; apiKey: string }> {
  return database.runTransaction(async (transaction) => {
    const { rowCount } = await transaction.query(
      'INSERT INTO fleets (fleet_id, normalized_id, name) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
      [id, normalizeLoginName(id), name],
    );
    if (rowCount === 0) throw new Error(`A fleet with id "${id}" already exists`);
    await transaction.query('INSERT INTO feed_counters (fleet_id) VALUES ($1)', [id]);
    const key = await createApiKey(transaction, id);
    return { fleetId: id, apiKey: key.text };
  });
}

/** Ignores the letter case of `fleetId`. */
export async function findFleet(database: Queryable, fleetId: string): Promise<Fleet | undefined> {
  const { rows } = await database.query<Fleet>(
    'SELECT fleet_id AS id, name FROM fleets WHERE normalized_id = $1',
    [normalizeLoginName(fleetId)],
  );
  return rows[0];
}

export async function listFleets(database: Queryable): Promise<Fleet[]> {
  const { rows } = await database.query<Fleet>(
    'SELECT fleet_id AS id, name FROM fleets ORDER BY fleet_id',
  );
  return rows;
}
