import type { Action } from '@reduxjs/toolkit';
import type { Buffer, Channel } from 'redux-saga';
import { actionChannel, type SagaGenerator } from 'typed-redux-saga';

import { matchTypes } from './matchTypes';

/**
 * Gives `consume` a channel that buffers the actions which arrive while it is busy. The channel
 * closes when `consume` ends: left open, it would keep buffering for the life of the store.
 */
export function* consumeActions(
  actionTypes: string[],
  buffer: Buffer<Action>,
  consume: (actions: Channel<Action>) => SagaGenerator<void>,
): SagaGenerator<void> {
  const actions = yield* actionChannel<Action>(matchTypes(actionTypes), buffer);
  try {
    yield* consume(actions);
  } finally {
    actions.close();
  }
}
