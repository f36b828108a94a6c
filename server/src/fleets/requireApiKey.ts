import type { MiddlewareHandler } from 'hono';

import { parseCredential } from '../auth/credentials';
import type { Queryable } from '../database/database';
import { createUnauthorizedError, readBearerToken } from '../http/bearerToken';
import type { AppEnv } from '../http/router';
import { isApiKeyValid } from './apiKeys';

export function requireApiKey(database: Queryable): MiddlewareHandler<AppEnv> {
  return async (context, next) => {
    const key = parseCredential(readBearerToken(context.req));
    if (!key || !(await isApiKeyValid(database, key))) throw createUnauthorizedError('API key');
    context.set('fleetId', key.fleetId);
    await next();
  };
}
