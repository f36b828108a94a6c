import type { MiddlewareHandler } from 'hono';

import type { Queryable } from '../database/database';
import { createUnauthorizedError, readBearerToken } from '../http/bearerToken';
import type { AppEnv } from '../http/router';
import { findSessionDriver } from './queries';
import type { TokenIssuer } from './tokens';

/** Reads the session on every request, so that ending it revokes its access tokens at once. */
export function requireDriver(database: Queryable, tokens: TokenIssuer): MiddlewareHandler<AppEnv> {
  return async (context, next) => {
    const session = tokens.verifyAccessToken(readBearerToken(context.req));
    const driver = session && (await findSessionDriver(database, session));
    if (!session || !driver) throw createUnauthorizedError('access token');
    context.set('fleetId', session.fleetId);
    context.set('driverId', driver.driverId);
    context.set('truckIds', driver.truckIds);
    await next();
  };
}
