import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

import { createUnavailableError } from '../http/errors';

/** Argon2id, the library's default algorithm, with 19 MiB and two passes. */
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Bounds the memory of a burst of sign-ins, and leaves threads and cores for uploads. */
const MAX_CONCURRENT_HASHES = 2;
const MAX_QUEUED_HASHES = 500;

const hashQueue = pLimit(MAX_CONCURRENT_HASHES);

function enqueueHash<Result>(operation: () => Promise<Result>): Promise<Result> {
  if (hashQueue.pendingCount >= MAX_QUEUED_HASHES) {
    throw createUnavailableError(`More than ${MAX_QUEUED_HASHES} password checks are waiting`);
  }
  return hashQueue(operation);
}

export async function hashPassword(password: string): Promise<string> {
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
