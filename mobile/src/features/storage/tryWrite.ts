import { call, put, select, type SagaGenerator } from 'typed-redux-saga';

import { logError } from '@/lib/logError';
import type { Database } from '@/services/database/Database';
import type { SqlExecutor } from '@/services/database/SqlConnection';

import { NewerSchemaError } from './applyMigrations';
import { selectHasWriteFailed, writeFailed, writeRecovered } from './storageSlice';

/** Runs `write` in a transaction and returns whether it committed. A failure shows a banner. */
export function* tryWrite(
  database: Database,
  write: (transaction: SqlExecutor) => Promise<unknown>,
): SagaGenerator<boolean> {
  const hadFailed = yield* select(selectHasWriteFailed);
  try {
    yield* call(() => database.runTransaction(write));
  } catch (error) {
    if (!hadFailed) logError('SQLite write failed', error);
    yield* put(writeFailed(error instanceof NewerSchemaError ? 'newerSchema' : 'unwritable'));
    return false;
  }
  if (hadFailed) yield* put(writeRecovered());
  return true;
}
