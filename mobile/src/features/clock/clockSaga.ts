import type { Action } from '@reduxjs/toolkit';
import { delay, race, take, type SagaGenerator } from 'typed-redux-saga';

import { dispatchEvents } from '@/lib/dispatchEvents';

import { clockTicked, TICK_INTERVAL_MS } from './clockActions';

export function* runClock(): SagaGenerator<void> {
  yield* dispatchEvents((emit) => {
    const timer = setInterval(() => emit(clockTicked({ nowMs: Date.now() })), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  });
}

/** Like `delay`, but also ends while timers are suspended. A clock set back ends it early. */
export function* waitForDuration(durationMs: number): SagaGenerator<void> {
  const startedAtMs = Date.now();

  function isFinalTick(action: Action): boolean {
    if (action.type !== clockTicked.type) return false;
    const elapsedMs = Date.now() - startedAtMs;
    return elapsedMs < 0 || elapsedMs >= durationMs;
  }

  yield* race([delay(durationMs), take(isFinalTick)]);
}
