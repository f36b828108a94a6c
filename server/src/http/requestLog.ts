import type { MiddlewareHandler } from 'hono';
import type { Logger } from 'pino';

import { ApiError } from './errors';
import type { AppEnv } from './router';

/** Logs one line per request. Headers, query strings and bodies hold secrets and positions. */
export function logRequests(logger: Logger): MiddlewareHandler<AppEnv> {
  return async (context, next) => {
    const startedAtMs = performance.now();
    await next();
    const { error } = context;
    const entry = {
      method: context.req.method,
      path: context.req.path,
      status: context.res.status,
      durationMs: Math.round(performance.now() - startedAtMs),
      fleetId: context.get('fleetId'),
      driverId: context.get('driverId'),
      errorCode: error instanceof ApiError ? error.code : undefined,
    };
    if (entry.status >= 500) logger.error({ ...entry, err: error }, 'request');
    else logger.info(entry, 'request');
  };
}
