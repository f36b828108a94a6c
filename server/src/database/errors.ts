import { Client, DatabaseError } from 'pg';

/**
 * SQLSTATE prefixes that a retry can cure: connection failure, a read-only standby,
 * deadlock, lack of resources, and shutdown or statement timeout.
 */
const TRANSIENT_SQLSTATE = /^(08|25006|40|53|57)/;
const UNIQUE_VIOLATION_SQLSTATE = '23505';

/** Returns `host:port/database`, without the credentials. */
function formatDatabaseAddress(databaseUrl: string): string {
  const { host, port, database } = new Client(databaseUrl);
  return `${host}:${port}/${database}`;
}

export class DatabaseUnavailableError extends Error {
  override name = 'DatabaseUnavailableError';

  constructor(databaseUrl: string, cause: unknown) {
    // When every address of a host refuses, Node's AggregateError has a code but no message.
    const { message, code } = cause as NodeJS.ErrnoException;
    super(`PostgreSQL is unavailable at ${formatDatabaseAddress(databaseUrl)}: ${message || code}`);
  }
}

/** pg reports a lost connection or a timeout as a plain Error, with no SQLSTATE. */
export function isTransientQueryError(error: unknown): boolean {
  return !(error instanceof DatabaseError) || TRANSIENT_SQLSTATE.test(error.code ?? '');
}

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  if (!(error instanceof DatabaseError) || error.code !== UNIQUE_VIOLATION_SQLSTATE) return false;
  // Citus passes on a worker's message, but not its `constraint` field.
  return error.message.includes(constraintName);
}
