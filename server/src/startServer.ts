import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';
import type { Context, MiddlewareHandler, Next } from 'hono';

import { createApp } from './app';
import { openDatabase } from './database/database';
import { assertSchemaIsCurrent } from './database/schemaVersion';
import { createLogger } from './logger';
import type { ServerSettings } from './settings';

export interface RunningServer {
  port: number;
  /** Finishes the requests in progress, then closes the listener and the database pool. */
  stop(): Promise<void>;
}

/** Shorter than the app's 15 s request timeout, so that the app gets a 503. */
const QUERY_TIMEOUT_MS = 10_000;
const SHUTDOWN_TIMEOUT_MS = 15_000;

const HTTP_OPTIONS = {
  // Longer than the app's 30 s upload interval, so that a phone needs one TLS handshake.
  keepAliveTimeout: 75_000,
  headersTimeout: 20_000,
  requestTimeout: 60_000,
};

/** Rejects if the database is unreachable, its schema is not current, or the port is taken. */
export async function startServer(
  settings: ServerSettings,
  middleware: MiddlewareHandler[] = [],
): Promise<RunningServer> {
  const { host, tls, jwtSecret, isBehindProxy } = settings;
  const logger = createLogger(settings.logLevel);
  const database = openDatabase(settings.databaseUrl, logger, {
    poolSize: settings.databasePoolSize,
    queryTimeoutMs: QUERY_TIMEOUT_MS,
  });
  const server = tls
    ? https.createServer({ ...HTTP_OPTIONS, ...tls })
    : http.createServer(HTTP_OPTIONS);

  // `server.close` ends only the connections that are idle when it is called.
  async function closeConnectionWhenStopping(context: Context, next: Next): Promise<void> {
    await next();
    if (!server.listening) context.header('Connection', 'close');
  }

  const app = createApp({
    database,
    logger,
    jwtSecret,
    isBehindProxy,
    middleware: [closeConnectionWhenStopping, ...middleware],
  });
  server.on('request', getRequestListener(app.fetch, { hostname: host }));

  try {
    await assertSchemaIsCurrent(database);
    await once(server.listen(settings.port, host), 'listening');
  } catch (error) {
    await database.close();
    throw error;
  }
  const { port } = server.address() as AddressInfo;
  logger.info({ host, port, protocol: tls ? 'https' : 'http' }, 'listening');

  async function stopServer(): Promise<void> {
    logger.info('stopping');
    const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await once(server.close(), 'close');
    clearTimeout(timeout);
    await database.close();
    logger.info('stopped');
  }

  return { port, stop: stopServer };
}
