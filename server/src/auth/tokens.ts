import { createHmac, randomUUID } from 'node:crypto';

import { createSigner, createVerifier, TokenError } from 'fast-jwt';

import { createCredential, type Credential } from './credentials';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;

export interface SessionKey {
  fleetId: string;
  sessionId: string;
}

export interface TokenIssuer {
  signAccessToken(session: SessionKey): string;
  /** Returns null for a token that is malformed, forged or expired. */
  verifyAccessToken(token: string): SessionKey | null;
  /** A token has one successor, so repeated and concurrent refreshes all return the same one. */
  deriveSuccessor(refreshToken: Credential): Credential;
}

export function createTokenIssuer(secret: string): TokenIssuer {
  const signJwt = createSigner({
    key: secret,
    algorithm: 'HS256',
    expiresIn: ACCESS_TOKEN_LIFETIME_MS,
  });
  const verifyJwt = createVerifier({
    key: secret,
    algorithms: ['HS256'],
    requiredClaims: ['exp', 'fleetId', 'sessionId'],
  });

  return {
    signAccessToken: (session) => signJwt({ ...session, jti: randomUUID() }),
    verifyAccessToken(token) {
      try {
        return verifyJwt(token) as SessionKey;
      } catch (error) {
        if (error instanceof TokenError) return null;
        throw error;
      }
    },
    deriveSuccessor({ fleetId, id, text }) {
      const successorSecret = createHmac('sha256', secret).update(`refresh:${text}`).digest();
      return createCredential(fleetId, id, successorSecret);
    },
  };
}
