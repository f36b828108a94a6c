import type { Context, MiddlewareHandler, Next } from 'hono';
import { methodNotAllowed } from 'hono/method-not-allowed';
import type { Logger } from 'pino';

import { requireDriver } from './auth/requireDriver';
import { createAuthRoutes } from './auth/routes';
import { createTokenIssuer } from './auth/tokens';
import type { Database } from './database/database';
import { createDriverRoutes } from './drivers/routes';
import { createFaultRoutes } from './faults/routes';
import { createFeedRoutes } from './feed/routes';
import { requireApiKey } from './fleets/requireApiKey';
import { createHealthRoutes } from './health/routes';
import { limitBodySize, requireUtf8Body } from './http/body';
import { ApiError, respondWithError } from './http/errors';
import { serveOpenApiDocument } from './http/openApi';
import { logRequests } from './http/requestLog';
import { requireUtf8Url } from './http/requireUtf8Url';
import { createRouter, type Router } from './http/router';
import { createProfileRoutes } from './profile/routes';
import { createReadingRoutes } from './readings/routes';
import { createSyncRoutes } from './sync/routes';
import { createTripRoutes } from './trips/routes';
import { createTruckRoutes } from './trucks/routes';

interface AppOptions {
  database: Database;
  logger: Logger;
  jwtSecret: string;
  isBehindProxy: boolean;
  /** Runs around every request. */
  middleware?: MiddlewareHandler[];
}

/** The limit of every body but a sync batch. */
const MAX_BODY_BYTES = 16 * 1024;

async function preventCaching(context: Context, next: Next): Promise<void> {
  context.header('Cache-Control', 'no-store');
  await next();
}

function respondNotFound(context: Context): Response {
  const message = `No route matches ${context.req.method} ${context.req.path}`;
  return respondWithError(new ApiError(404, 'not_found', message), context);
}

function respondMethodNotAllowed(context: Context, methods: string[]): Response {
  const headers = { Allow: methods.join(', ') };
  const message = `Method must be one of ${headers.Allow}, got ${context.req.method}`;
  return respondWithError(new ApiError(405, 'method_not_allowed', message, headers), context);
}

export function createApp(options: AppOptions): Router {
  const { database, logger, jwtSecret, isBehindProxy, middleware = [] } = options;
  const tokens = createTokenIssuer(jwtSecret);
  const app = createRouter();

  app.onError(respondWithError);
  app.notFound(respondNotFound);
  app.use(logRequests(logger), ...middleware);
  app.use(methodNotAllowed({ app, onMethodNotAllowed: respondMethodNotAllowed }));

  const bodyChecks = [limitBodySize(MAX_BODY_BYTES), requireUtf8Body];
  app.use('/auth/*', preventCaching, ...bodyChecks);
  app.use('/me', preventCaching, requireDriver(database, tokens));
  app.use('/sync/*', requireDriver(database, tokens));
  app.use('/fleet/*', preventCaching, requireApiKey(database), requireUtf8Url, ...bodyChecks);

  app.route('/', createAuthRoutes(database, tokens, isBehindProxy));
  app.route('/', createProfileRoutes(database));
  app.route('/', createSyncRoutes(database, logger));
  app.route('/', createTruckRoutes(database));
  app.route('/', createDriverRoutes(database));
  app.route('/', createTripRoutes(database));
  app.route('/', createFaultRoutes(database));
  app.route('/', createReadingRoutes(database));
  app.route('/', createFeedRoutes(database));
  app.route('/', createHealthRoutes(database));
  serveOpenApiDocument(app);

  return app;
}
