import type { Action } from '@reduxjs/toolkit';
import { channel, type Channel } from 'redux-saga';
import { fork, put, select, take, type SagaGenerator } from 'typed-redux-saga';

import type { TruckContext } from '@/app/sagaContext';
import { clockTicked } from '@/features/clock/clockActions';
import { appBackgrounded, appForegrounded } from '@/features/device/deviceSlice';
import { permissionsRead } from '@/features/permissions/permissionsSlice';
import { matchTypes } from '@/lib/matchTypes';
import type { Unsubscribe } from '@/lib/subscription';

import { watchBluetooth } from './bluetoothSaga';
import { selectLinkConditions } from './linkSelectors';
import {
  backgroundServiceStarted,
  bluetoothStateChanged,
  connectionChanged,
  frameReceived,
  linkConnected,
  linkRetryRequested,
  selectConnection,
} from './linkSlice';
import { openFrameStream } from './openFrameStream';
import {
  getNextDeadlineMs,
  getStatusAt,
  hasDeadlineByNextTick,
  wasClockSetBack,
} from './rules/linkDeadlines';
import { applyLinkEvent, getConnectMode, type LinkEvent } from './rules/linkRules';
import {
  getConnectionState,
  hasConnection,
  INITIAL_LINK_STATE,
  isSameConnectionState,
} from './rules/linkState';

const CONDITION_TRIGGERS = [
  appBackgrounded.type,
  appForegrounded.type,
  backgroundServiceStarted.type,
  bluetoothStateChanged.type,
  permissionsRead.type,
];

function* forwardAction(
  pattern: (action: Action) => boolean,
  events: Channel<LinkEvent>,
  event: LinkEvent,
): SagaGenerator<void> {
  while (true) {
    yield* take(pattern);
    events.put(event);
  }
}

function* forwardConditions(events: Channel<LinkEvent>): SagaGenerator<void> {
  while (true) {
    const action = yield* take(matchTypes(CONDITION_TRIGGERS));
    events.put({ type: 'conditionsRead', conditions: yield* select(selectLinkConditions) });
    if (appForegrounded.match(action)) events.put({ type: 'foregrounded' });
  }
}

/** Applies the rules to each event, then makes the connection and the store match the result. */
function* runLinkRules(context: TruckContext, events: Channel<LinkEvent>): SagaGenerator<void> {
  const { gateway } = context.services;
  const { gatewayId } = context.truck;
  let state = INITIAL_LINK_STATE;
  let storedConnection = yield* select(selectConnection);
  let closeStream: Unsubscribe | undefined;
  let deadlineTimer: ReturnType<typeof setTimeout> | undefined;

  function isRelevantTick(action: Action): boolean {
    if (!clockTicked.match(action)) return false;
    const { nowMs } = action.payload;
    return hasDeadlineByNextTick(state, nowMs) || wasClockSetBack(state, nowMs);
  }

  yield* fork(() => forwardAction(isRelevantTick, events, { type: 'tick' }));
  try {
    while (true) {
      const event = yield* take(events);
      const nowMs = Date.now();
      const previous = state;
      state = applyLinkEvent(previous, event, nowMs);

      if (state.connectionId !== previous.connectionId) {
        closeStream?.();
        closeStream = openFrameStream(gateway, gatewayId, getConnectMode(state), events.put);
      } else if (!hasConnection(state)) {
        closeStream?.();
        closeStream = undefined;
      }

      // Only a deadline that may come before the next tick needs a timer of its own.
      clearTimeout(deadlineTimer);
      if (hasDeadlineByNextTick(state, nowMs)) {
        const remainingMs = getNextDeadlineMs(state) - nowMs;
        deadlineTimer = setTimeout(() => events.put({ type: 'tick' }), remainingMs);
      }

      const connection = getConnectionState(state);
      if (!isSameConnectionState(connection, storedConnection)) {
        storedConnection = connection;
        yield* put(connectionChanged(connection));
      }
      if (event.type === 'frame' && state.status === 'connected') {
        if (getStatusAt(previous, nowMs) !== 'connected') yield* put(linkConnected());
        yield* put(frameReceived(event.frame));
      }
    }
  } finally {
    clearTimeout(deadlineTimer);
    closeStream?.();
  }
}

/** Keeps a connection to the truck's gateway and dispatches its frames, until cancelled. */
export function* maintainLink(context: TruckContext): SagaGenerator<void> {
  const events = channel<LinkEvent>();
  yield* fork(runLinkRules, context, events);
  yield* fork(() => forwardAction(linkRetryRequested.match, events, { type: 'retryRequested' }));
  yield* fork(forwardConditions, events);
  yield* fork(watchBluetooth, context.services.gateway);
}
