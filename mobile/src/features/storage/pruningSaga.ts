import { call, take, type SagaGenerator } from 'typed-redux-saga';

import type { SessionContext } from '@/app/sagaContext';
import { assignmentCheckFinished } from '@/features/assignment/assignmentSlice';
import { waitForDuration } from '@/features/clock/clockSaga';
import { logError } from '@/lib/logError';
import { DAY_MS, HOUR_MS } from '@/lib/time';
import type { Database } from '@/services/database/Database';

import { pruneOldRows } from './pruningRepository';

const RETENTION_MS = 30 * DAY_MS;
const PRUNING_INTERVAL_MS = HOUR_MS;
const STEP_DELAY_MS = 250;

function* pruneInSteps(database: Database, cutoffMs: number): SagaGenerator<void> {
  try {
    let rowCount: number;
    do {
      yield* waitForDuration(STEP_DELAY_MS);
      rowCount = yield* call(() =>
        database.runTransaction((transaction) => pruneOldRows(transaction, cutoffMs)),
      );
    } while (rowCount > 0);
  } catch (error) {
    logError('Pruning failed', error);
  }
}

/**
 * Prunes only after the server has answered. A phone whose clock is years ahead sees the server's
 * certificate as expired, so it gets no answer and keeps its history.
 */
export function* runPruning({ database }: SessionContext): SagaGenerator<void> {
  while (true) {
    const { payload } = yield* take(assignmentCheckFinished.match);
    if (payload.failure) continue;

    yield* pruneInSteps(database, Date.now() - RETENTION_MS);
    yield* waitForDuration(PRUNING_INTERVAL_MS);
  }
}
