import type { Action } from '@reduxjs/toolkit';
import { buffers, eventChannel } from 'redux-saga';
import { put, take, type SagaGenerator } from 'typed-redux-saga';

import type { Unsubscribe } from './subscription';

/** Dispatches each action that `subscribe` emits, and unsubscribes when the saga is cancelled. */
export function* dispatchEvents(
  subscribe: (emit: (action: Action) => void) => Unsubscribe,
): SagaGenerator<void> {
  const actions = eventChannel(subscribe, buffers.expanding<Action>());
  try {
    while (true) {
      yield* put(yield* take(actions));
    }
  } finally {
    actions.close();
  }
}
