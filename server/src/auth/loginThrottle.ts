import { createHash } from 'node:crypto';

import { RateLimiterPostgres } from 'rate-limiter-flexible';

import type { Queryable } from '../database/database';
import { ApiError } from '../http/errors';

/** `fleetId` and `username` are normalized, and need not exist. */
export interface LoginAttempt {
  fleetId: string;
  username: string;
  /** Part of a username's counter keys, so that a new password starts with no failures. */
  storedPasswordHash: string | null;
  address: string;
}

export interface LoginThrottle {
  /** Throws a 429 error if the attempt has reached a limit. */
  assertAllowed(attempt: LoginAttempt): Promise<void>;
  recordFailure(attempt: LoginAttempt): Promise<void>;
  recordSuccess(attempt: LoginAttempt): Promise<void>;
}

interface FailureLimit {
  fields: (keyof LoginAttempt)[];
  maxFailures: number;
}

const WINDOW_SEC = 15 * 60;

/** Blocks neither a colleague at the same address nor the same driver at another. */
const CLIENT_LIMIT: FailureLimit = {
  fields: ['fleetId', 'username', 'storedPasswordHash', 'address'],
  maxFailures: 10,
};
/** Against guessing one password from many addresses. */
const ACCOUNT_LIMIT: FailureLimit = {
  fields: ['fleetId', 'username', 'storedPasswordHash'],
  maxFailures: 30,
};
/** Against trying many usernames; far above what a depot's drivers mistype. */
const ADDRESS_LIMIT: FailureLimit = { fields: ['fleetId', 'address'], maxFailures: 2_000 };

const LIMITS = [CLIENT_LIMIT, ACCOUNT_LIMIT, ADDRESS_LIMIT];

/** Hashed, because people type their password into the username field. */
function getCounterKey({ fields }: FailureLimit, attempt: LoginAttempt): string {
  return createHash('sha256').update(JSON.stringify(attempt, fields)).digest('base64url');
}

/** Counts failures in PostgreSQL, so that the limits hold across server instances. */
export function createLoginThrottle(database: Queryable): LoginThrottle {
  const counters = new RateLimiterPostgres({
    storeClient: database,
    storeType: 'pool',
    tableName: 'login_failures',
    tableCreated: true,
    duration: WINDOW_SEC,
    points: ADDRESS_LIMIT.maxFailures,
  });

  async function getDelayMs(limit: FailureLimit, attempt: LoginAttempt): Promise<number> {
    const counter = await counters.get(getCounterKey(limit, attempt));
    return counter && counter.consumedPoints >= limit.maxFailures ? counter.msBeforeNext : 0;
  }

  return {
    async assertAllowed(attempt) {
      const delaysMs = await Promise.all(LIMITS.map((limit) => getDelayMs(limit, attempt)));
      const delaySec = Math.ceil(Math.max(...delaysMs) / 1_000);
      if (delaySec === 0) return;
      throw new ApiError(
        429,
        'too_many_attempts',
        `Too many failed sign-in attempts; retry in ${delaySec} s`,
        { 'Retry-After': String(delaySec) },
      );
    },
    async recordFailure(attempt) {
      for (const limit of LIMITS) await counters.penalty(getCounterKey(limit, attempt));
    },
    async recordSuccess(attempt) {
      await counters.delete(getCounterKey(CLIENT_LIMIT, attempt));
    },
  };
}
