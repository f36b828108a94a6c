import type { LoginRequest } from '@cabsight/contract';

import type { Queryable } from '../database/database';
import { normalizeLoginName } from './credentials';
import type { LoginThrottle } from './loginThrottle';
import { verifyPassword } from './passwords';
import { type Account, findActiveAccount } from './queries';

/** Returns the account that `login` opens, or null. Throws a 429 error when throttled. */
export async function verifyLogin(
  database: Queryable,
  throttle: LoginThrottle,
  login: LoginRequest,
  address: string,
): Promise<Account | null> {
  const attempt = {
    fleetId: normalizeLoginName(login.fleetId),
    username: normalizeLoginName(login.username),
    address,
  };
  await throttle.assertAllowed(attempt);

  const account = await findActiveAccount(database, login.fleetId, login.username);
  const isPasswordCorrect = await verifyPassword(login.password, account?.passwordHash ?? null);
  // Parallel guesses all pass the first check. Those past the limit must not learn their result.
  await throttle.assertAllowed(attempt);

  if (!account || !isPasswordCorrect) {
    await throttle.recordFailure(attempt);
    return null;
  }
  await throttle.recordSuccess(attempt);
  return account;
}
