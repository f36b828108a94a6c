import type { LoginRequest } from '@cabsight/contract';

import type { Queryable } from '../database/database';
import { createWorkQueue } from '../http/workQueue';
import { normalizeLoginName } from './credentials';
import type { LoginThrottle } from './loginThrottle';
import { verifyPassword } from './passwords';
import { type Account, findActiveAccount } from './queries';

/**
 * Without the queue, a burst of sign-ins would fill the database pool ahead of uploads, and
 * parallel guesses would all pass the throttle before the first failure was counted.
 */
const enqueueLogin = createWorkQueue('sign-ins', 3);

/** Returns the account that `login` opens, or null. Throws a 429 error when throttled. */
export function verifyLogin(
  database: Queryable,
  throttle: LoginThrottle,
  login: LoginRequest,
  address: string,
): Promise<Account | null> {
  return enqueueLogin(async () => {
    const account = await findActiveAccount(database, login.fleetId, login.username);
    const attempt = {
      fleetId: normalizeLoginName(login.fleetId),
      username: normalizeLoginName(login.username),
      storedPasswordHash: account?.passwordHash ?? null,
      address,
    };
    await throttle.assertAllowed(attempt);
    const isPasswordCorrect = await verifyPassword(login.password, attempt.storedPasswordHash);
    if (!account || !isPasswordCorrect) {
      await throttle.recordFailure(attempt);
      return null;
    }
    await throttle.recordSuccess(attempt);
    return account;
  });
}
