import type { Action } from '@reduxjs/toolkit';
import type { Buffer, Channel } from 'redux-saga';
import { actionChannel, type SagaGenerator } from 'typed-redux-saga';

/**
 * Gives `consume` a channel of the actions that match `pattern`, buffered while it is busy. The
 * channel closes when `consume` ends: left open, it would keep buffering for the life of the store.
 */
export function* consumeActions(
  pattern: (action: Action) => boolean,
  buffer: Buffer<Action>,
  consume: (actions: Channel<Action>) => SagaGenerator<void>,
): SagaGenerator<void> {
  const actions = yield* actionChannel<Action>(pattern, buffer);
  try {
    yield* consume(actions);
  } finally {
    actions.close();
  }
}
