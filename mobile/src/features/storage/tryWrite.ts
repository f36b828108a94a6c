import { call, put, select, type SagaGenerator } from 'typed-redux-saga';

import { logError } from '@/lib/logError';
import { SECOND_MS } from '@/lib/time';
import type { Database } from '@/services/database/Database';
import type { SqlExecutor } from '@/services/database/SqlConnection';

import { NewerSchemaError } from './applyMigrations';
import { selectStorage, writeFailed, writeRecovered } from './storageSlice';

const RECOVERY_DELAY_MS = 30 * SECOND_MS;

/**
 * Runs `write` in a transaction and returns whether it committed. A failure shows a banner. A full
 * disk can still rewrite rows, so only a write that `growsFile` clears the banner at once. Any
 * other clears it after `RECOVERY_DELAY_MS` without a failure.
 */
export function* tryWrite(
  database: Database,
  write: (transaction: SqlExecutor) => Promise<unknown>,
  { growsFile }: { growsFile: boolean } = { growsFile: false },
): SagaGenerator<boolean> {
  const { writeFailure, lastFailureAtMs } = yield* select(selectStorage);
  try {
    yield* call(() => database.runTransaction(write));
  } catch (error) {
    if (!writeFailure) logError('SQLite write failed', error);
    const failure = error instanceof NewerSchemaError ? 'newerSchema' : 'unwritable';
    yield* put(writeFailed({ failure, nowMs: Date.now() }));
    return false;
  }
  const hasRecovered = growsFile || Math.abs(Date.now() - lastFailureAtMs) >= RECOVERY_DELAY_MS;
  if (writeFailure && hasRecovered) yield* put(writeRecovered());
  return true;
}
