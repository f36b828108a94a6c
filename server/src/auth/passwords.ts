import { hash, verify } from '@node-rs/argon2';

import { createWorkQueue } from '../http/workQueue';

/** Argon2id, the library's default algorithm, with 19 MiB and two passes. */
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Bounds the memory of a burst of hashes, and leaves threads and cores for uploads. */
const enqueueHash = createWorkQueue('password hashes', 2);

export function hashPassword(password: string): Promise<string> {
  return enqueueHash(() => hash(password, ARGON2_OPTIONS));
}

/** Costs one hash even with no `passwordHash`, so that timing does not reveal which accounts exist. */
export async function verifyPassword(
  password: string,
  passwordHash: string | null,
): Promise<boolean> {
  if (passwordHash === null) {
    await hashPassword(password);
    return false;
  }
  return enqueueHash(() => verify(passwordHash, password));
}
