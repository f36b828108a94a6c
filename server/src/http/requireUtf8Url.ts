import type { Context, Next } from 'hono';

import { ApiError } from './errors';

/** Hono leaves an invalid escape undecoded, so the Latin-1 `Jos%E9` would be stored as an id. */
export function requireUtf8Url(context: Context, next: Next): Promise<void> {
  try {
    decodeURIComponent(context.req.url);
  } catch {
    throw new ApiError(400, 'invalid_request', 'url: must be percent-encoded as UTF-8');
  }
  return next();
}
