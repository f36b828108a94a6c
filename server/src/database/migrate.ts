import { runner } from 'node-pg-migrate';
import { Client } from 'pg';
import type { Logger } from 'pino';

import { MIGRATIONS_DIRECTORY } from '../../paths';
import { DatabaseUnavailableError } from './errors';

/** Applies the pending migrations and returns their names. A concurrent call waits its turn. */
export async function applyMigrations(databaseUrl: string, logger: Logger): Promise<string[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5_000 });
  await client.connect().catch((error: unknown) => {
    throw new DatabaseUnavailableError(databaseUrl, error);
  });
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'schema_migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      logger,
    });
    return migrations.map((migration) => migration.name);
  } finally {
    await client.end();
  }
}
