import { call, fork, type SagaGenerator } from 'typed-redux-saga';

import { waitForDuration } from '@/features/clock/clockSaga';
import { logError } from '@/lib/logError';

const RESTART_DELAY_MS = 5_000;

type Saga<Context> = (context: Context) => SagaGenerator<void>;

function* restartOnError<Context>(saga: Saga<Context>, context: Context): SagaGenerator<void> {
  while (true) {
    try {
      yield* call(saga, context);
      return;
    } catch (error) {
      logError(`Saga ${saga.name} failed; restarting in ${RESTART_DELAY_MS} ms`, error);
      yield* waitForDuration(RESTART_DELAY_MS);
    }
  }
}

/** Forks each saga with `context`. One that throws is restarted, and the others keep running. */
export function* superviseSagas<Context>(
  sagas: Saga<Context>[],
  context: Context,
): SagaGenerator<void> {
  for (const saga of sagas) {
    yield* fork(() => restartOnError(saga, context));
  }
}
