import {
  loginRequestSchema,
  loginResponseSchema,
  refreshTokenRequestSchema,
  type TokenPair,
  tokenPairSchema,
} from '@cabsight/contract';
import { getConnInfo } from '@hono/node-server/conninfo';
import { createRoute } from '@hono/zod-openapi';
import type { Context } from 'hono';

import type { Database } from '../database/database';
import { ApiError } from '../http/errors';
import {
  createRouter,
  describeBody,
  describeResponse,
  ERROR_RESPONSES,
  type Router,
  SIGN_IN_ROUTE,
} from '../http/router';
import { type Credential, parseCredential } from './credentials';
import { verifyLogin } from './login';
import { createLoginThrottle } from './loginThrottle';
import { createSession, deleteSession, rotateRefreshToken } from './queries';
import type { TokenIssuer } from './tokens';

const loginRoute = createRoute({
  ...SIGN_IN_ROUTE,
  method: 'post',
  path: '/auth/login',
  operationId: 'logIn',
  summary: 'Start a session',
  request: { body: describeBody(loginRequestSchema) },
  responses: { 200: describeResponse('The tokens.', loginResponseSchema), ...ERROR_RESPONSES },
});

const refreshRoute = createRoute({
  ...SIGN_IN_ROUTE,
  method: 'post',
  path: '/auth/refresh',
  operationId: 'refreshSession',
  summary: 'Exchange a refresh token for new tokens',
  request: { body: describeBody(refreshTokenRequestSchema) },
  responses: { 200: describeResponse('The new tokens.', tokenPairSchema), ...ERROR_RESPONSES },
});

const logoutRoute = createRoute({
  ...SIGN_IN_ROUTE,
  method: 'post',
  path: '/auth/logout',
  operationId: 'logOut',
  summary: 'End a session',
  request: { body: describeBody(refreshTokenRequestSchema) },
  responses: { 204: { description: 'The token opens no session now.' }, ...ERROR_RESPONSES },
});

function getClientAddress(context: Context, isBehindProxy: boolean): string {
  // The proxy appends the last entry. A client can forge the others.
  const forwardedAddress = context.req.header('X-Forwarded-For')?.split(',').at(-1)?.trim();
  if (isBehindProxy && forwardedAddress) return forwardedAddress;
  return getConnInfo(context).remote.address ?? '';
}

export function createAuthRoutes(
  database: Database,
  tokens: TokenIssuer,
  isBehindProxy: boolean,
): Router {
  const router = createRouter();
  const throttle = createLoginThrottle(database);

  function createTokenPair({ fleetId, id, text }: Credential): TokenPair {
    return { accessToken: tokens.signAccessToken({ fleetId, sessionId: id }), refreshToken: text };
  }

  router.openapi(loginRoute, async (context) => {
    const address = getClientAddress(context, isBehindProxy);
    const account = await verifyLogin(database, throttle, context.req.valid('json'), address);
    const refreshToken = account && (await createSession(database, account));
    if (!account || !refreshToken) {
      throw new ApiError(401, 'invalid_credentials', 'fleetId, username or password is incorrect');
    }
    context.set('fleetId', account.fleetId);
    context.set('driverId', account.driverId);
    return context.json({ ...createTokenPair(refreshToken), driverId: account.driverId }, 200);
  });

  router.openapi(refreshRoute, async (context) => {
    const token = parseCredential(context.req.valid('json').refreshToken);
    if (token) {
      const successor = tokens.deriveSuccessor(token);
      const isRotated = await rotateRefreshToken(database, token, successor);
      if (isRotated) return context.json(createTokenPair(successor), 200);
    }
    throw new ApiError(401, 'invalid_refresh_token', 'refreshToken is unknown, expired or revoked');
  });

  router.openapi(logoutRoute, async (context) => {
    const token = parseCredential(context.req.valid('json').refreshToken);
    if (token) await deleteSession(database, token);
    return context.body(null, 204);
  });

  return router;
}
