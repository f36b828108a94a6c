import { createCredential, type Credential } from '../auth/credentials';
import type { Queryable } from '../database/database';
import { formatTime } from '../database/formatTime';

interface ApiKeySummary {
  keyId: string;
  createdAt: string;
}

export async function createApiKey(database: Queryable, fleetId: string): Promise<Credential> {
  const key = createCredential(fleetId);
  await database.query('INSERT INTO api_keys (fleet_id, id, key_hash) VALUES ($1, $2, $3)', [
    fleetId,
    key.id,
    key.hash,
  ]);
  return key;
}

export async function listApiKeys(database: Queryable, fleetId: string): Promise<ApiKeySummary[]> {
  const { rows } = await database.query<ApiKeySummary>(
    `SELECT id AS "keyId", ${formatTime('created_at')} AS "createdAt"
     FROM api_keys WHERE fleet_id = $1 ORDER BY created_at`,
    [fleetId],
  );
  return rows;
}

export async function revokeApiKey(
  database: Queryable,
  fleetId: string,
  keyId: string,
): Promise<void> {
  const { rowCount } = await database.query(
    'DELETE FROM api_keys WHERE fleet_id = $1 AND id = $2',
    [fleetId, keyId],
  );
  if (rowCount === 0) throw new Error(`Fleet "${fleetId}" has no API key with id "${keyId}"`);
}

export async function isApiKeyValid(database: Queryable, key: Credential): Promise<boolean> {
  const { rowCount } = await database.query({
    name: 'isApiKeyValid',
    text: 'SELECT 1 FROM api_keys WHERE fleet_id = $1 AND id = $2 AND key_hash = $3',
    values: [key.fleetId, key.id, key.hash],
  });
  return rowCount === 1;
}
