import { randomBytes } from 'node:crypto';

import { Client, DatabaseError, escapeIdentifier, type QueryResult } from 'pg';

import { CommandError } from '../node/runCommand';
import {
  getDatabaseName,
  getDatabaseUrl,
  removePassword,
  replaceDatabaseName,
} from './databaseUrl';

const CONNECTION_TIMEOUT_MS = 10_000;
const UNDEFINED_DATABASE_CODE = '3D000';
const INSUFFICIENT_PRIVILEGE_CODE = '42501';

function describeFailure(databaseUrl: string, error: unknown): string {
  const server = `PostgreSQL at ${removePassword(databaseUrl)}`;
  if (!(error instanceof DatabaseError)) {
    const { code, message } = error as NodeJS.ErrnoException;
    return `Cannot reach ${server} (${code ?? message}). Start it, or set DATABASE_URL.`;
  }
  if (error.code === INSUFFICIENT_PRIVILEGE_CODE) {
    return `${server} refused: ${error.message}. Grant the role CREATEDB, or set DATABASE_URL.`;
  }
  return `${server} refused: ${error.message}. Create the role as README.md shows, or set DATABASE_URL.`;
}

async function runStatement(databaseUrl: string, sql: string): Promise<QueryResult> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return await client.query(sql);
  } finally {
    await client.end();
  }
}

/** Runs `sql` in the maintenance database of the server that holds `databaseUrl`. */
async function runAdminStatement(databaseUrl: string, sql: string): Promise<void> {
  try {
    await runStatement(replaceDatabaseName(databaseUrl, 'postgres'), sql);
  } catch (error) {
    throw new CommandError(describeFailure(databaseUrl, error));
  }
}

async function createDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await runAdminStatement(
    databaseUrl,
    `CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE template0`,
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    const isMissing = error instanceof DatabaseError && error.code === UNDEFINED_DATABASE_CODE;
    if (!isMissing) throw new CommandError(describeFailure(databaseUrl, error));
    await createDatabase(databaseUrl);
  }
}

/** Since PostgreSQL 15, only a database's owner has this privilege by default. */
export async function assertCanCreateTables(databaseUrl: string): Promise<void> {
  const sql = "SELECT has_schema_privilege('public', 'CREATE') AS can_create";
  const { rows } = await runStatement(databaseUrl, sql);
  if (rows[0].can_create) return;
  throw new CommandError(
    `The role cannot create tables in ${removePassword(databaseUrl)}. Make it the database's owner, or set DATABASE_URL.`,
  );
}

/** Creates an empty database with a random name beside the development one, and returns its URL. */
export async function createTemporaryDatabase(): Promise<string> {
  const name = `cabsight_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), name);
  await createDatabase(databaseUrl);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await runAdminStatement(databaseUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}
