import { randomBytes } from 'node:crypto';

import { escapeIdentifier } from 'pg';

import { openDatabase } from '../src/database/database';
import { createLogger } from '../src/logger';
import { readDatabaseUrl } from '../src/settings';

const DEFAULT_DATABASE_URL = 'postgres://cabsight:cabsight@localhost:5432/cabsight';

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Connects to the `postgres` database, because the one that `databaseUrl` names may not exist. */
async function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  const database = openDatabase(replaceDatabaseName(databaseUrl, 'postgres'), createLogger('warn'));
  try {
    await database.query(statement);
  } finally {
    await database.close();
  }
}

/** Creates an empty database on the server of DATABASE_URL, and returns its URL. */
export async function createScratchDatabase(): Promise<string> {
  const serverUrl = readDatabaseUrl({
    DATABASE_URL: process.env.DATABASE_URL || DEFAULT_DATABASE_URL,
  });
  const name = `cabsight_scratch_${randomBytes(6).toString('hex')}`;
  await runMaintenanceStatement(
    serverUrl,
    `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`,
  );
  return replaceDatabaseName(serverUrl, name);
}

export async function dropScratchDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(new URL(databaseUrl).pathname.slice(1));
  await runMaintenanceStatement(databaseUrl, `DROP DATABASE ${name}`);
}
