import { call, fork, type SagaGenerator } from 'typed-redux-saga';

import { dispatchEvents } from '@/lib/dispatchEvents';
import { logError } from '@/lib/logError';
import type { PushGateway } from '@/services/push/PushGateway';

import { pushMessageReceived } from '../faultsSlice';

function* registerPhone(push: PushGateway): SagaGenerator<void> {
  try {
    yield* call(() => push.register());
  } catch (error) {
    logError('Push registration failed', error);
  }
}

/** Dispatches each push message. No failure of the gateway reaches the local alerts. */
export function* watchPushMessages(push: PushGateway | null): SagaGenerator<void> {
  if (!push) return;

  yield* fork(registerPhone, push);
  try {
    yield* dispatchEvents((emit) =>
      push.onMessage((message) => emit(pushMessageReceived(message))),
    );
  } catch (error) {
    logError('Subscribing to push messages failed', error);
  }
}
