import type { HonoRequest } from 'hono';

import { ApiError } from './errors';

/** Returns the token of the Authorization header, or an empty string. */
export function readBearerToken(request: HonoRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.header('Authorization') ?? '')?.[1] ?? '';
}

export function createUnauthorizedError(credentialName: string): ApiError {
  return new ApiError(
    401,
    'unauthorized',
    `Authorization must be "Bearer" followed by a valid ${credentialName}`,
    { 'WWW-Authenticate': 'Bearer' },
  );
}
