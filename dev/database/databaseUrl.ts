import { URL } from 'node:url';

import { CommandError } from '../node/runCommand';

const DEFAULT_DATABASE_URL = 'postgres://cabsight:cabsight@localhost:5432/cabsight';

/** `URL` rejects `postgres://USER@/NAME?host=SOCKET_DIRECTORY`. pg prefers `host` to the hostname. */
function addMissingHostname(databaseUrl: string): string {
  const hasHostParameter = /[?&]host=/.test(databaseUrl);
  return hasHostParameter ? databaseUrl.replace('@/', '@localhost/') : databaseUrl;
}

/** The development database. Tests create their own databases on the same server. */
export function getDatabaseUrl(): string {
  const databaseUrl = addMissingHostname(process.env.DATABASE_URL?.trim() || DEFAULT_DATABASE_URL);
  const isPostgresUrl = /^postgres(ql)?:\/\//.test(databaseUrl) && URL.canParse(databaseUrl);
  if (!isPostgresUrl || getDatabaseName(databaseUrl) === '') {
    throw new CommandError(
      'DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/NAME',
    );
  }
  return databaseUrl;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURI(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

export function removePassword(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  url.password = '';
  url.searchParams.delete('password');
  return url.href;
}
