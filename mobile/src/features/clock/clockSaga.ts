import { call, delay, race, take, type SagaGenerator } from 'typed-redux-saga';

import { dispatchEvents } from '@/lib/dispatchEvents';

import { clockTicked, TICK_INTERVAL_MS } from './clockActions';

export function* runClock(): SagaGenerator<void> {
  yield* dispatchEvents((emit) => {
    const timer = setInterval(() => emit(clockTicked({ nowMs: Date.now() })), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  });
}

function* waitForTicks(durationMs: number): SagaGenerator<void> {
  const startedAtMs = Date.now();
  let elapsedMs = 0;
  while (elapsedMs >= 0 && elapsedMs < durationMs) {
    yield* take(clockTicked.type);
    elapsedMs = Date.now() - startedAtMs;
  }
}

/** Like `delay`, but also ends while timers are suspended. A clock set back ends it early. */
export function* waitForDuration(durationMs: number): SagaGenerator<void> {
  yield* race([delay(durationMs), call(waitForTicks, durationMs)]);
}
