import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { MIGRATIONS_DIRECTORY } from '../../paths';
import type { Queryable } from './database';

async function listAppliedMigrations(database: Queryable): Promise<string[]> {
  const table = await database.query(`SELECT WHERE to_regclass('schema_migrations') IS NOT NULL`);
  if (table.rowCount === 0) return [];
  const { rows } = await database.query<{ name: string }>('SELECT name FROM schema_migrations');
  return rows.map((row) => row.name);
}

/** Throws unless the database has exactly the migrations of this build. */
export async function assertSchemaIsCurrent(database: Queryable): Promise<void> {
  const appliedNames = await listAppliedMigrations(database);
  const expectedNames = (await readdir(MIGRATIONS_DIRECTORY))
    .filter((fileName) => fileName.endsWith('.sql') && !fileName.startsWith('.'))
    .map((fileName) => path.basename(fileName, '.sql'));

  const pendingNames = expectedNames.filter((name) => !appliedNames.includes(name));
  if (pendingNames.length > 0) {
    throw new Error(
      `The database schema is not current: run the admin command "migrate" to apply ${pendingNames.join(', ')}`,
    );
  }
  const unknownNames = appliedNames.filter((name) => !expectedNames.includes(name));
  if (unknownNames.length > 0) {
    throw new Error(
      `The database schema is newer than this server, which lacks migration ${unknownNames.join(', ')}`,
    );
  }
}
