import type { CloseReason, ConnectMode } from '@/services/gateway/TruckGateway';

import type { Frame } from '../frames/frame';
import {
  getPhaseDeadlineMs,
  getStatusAt,
  hasConnectTimedOut,
  hasFrameTimedOut,
  MIN_RETRY_DELAY_MS,
  wasClockSetBack,
} from './linkDeadlines';
import { hasConnection, type LinkState } from './linkState';

/** Android silently throttles an app that starts more than 5 scans in 30 s. */
const ATTEMPTS_PER_SCAN = 4;

export interface LinkConditions {
  isBluetoothReady: boolean;
  areTimersSuspended: boolean;
}

export type LinkEvent =
  | { type: 'conditionsRead'; conditions: LinkConditions }
  | { type: 'opened' }
  | { type: 'closed'; reason: CloseReason }
  | { type: 'frame'; frame: Frame }
  /** A frame with another gateway's id. */
  | { type: 'foreignFrame' }
  | { type: 'foregrounded' }
  | { type: 'retryRequested' }
  | { type: 'tick' };

export function getConnectMode(state: LinkState): ConnectMode {
  if (state.areTimersSuspended) return 'pending';
  if (state.problem === 'wrongGateway') return 'scan';
  return state.attemptCount % ATTEMPTS_PER_SCAN === 0 ? 'scan' : 'direct';
}

function startAttempt(state: LinkState, nowMs: number): LinkState {
  return {
    ...state,
    phase: 'connecting',
    phaseStartedAtMs: nowMs,
    connectionId: state.connectionId + 1,
    attemptCount: state.attemptCount + 1,
  };
}

/** A retry that is due takes over the running connect, which may be about to succeed. */
function continueAttempt(state: LinkState, nowMs: number): LinkState {
  const retryState = startAttempt({ ...state, failureCount: state.failureCount + 1 }, nowMs);
  const isSameMode = getConnectMode(retryState) === getConnectMode(state);
  return isSameMode ? { ...retryState, connectionId: state.connectionId } : retryState;
}

function failAttempt(state: LinkState, problem: CloseReason, nowMs: number): LinkState {
  const failedState = { ...state, problem, failureCount: state.failureCount + 1 };
  // Repeating an attempt that fails instantly would be a busy loop. The shortest delay is safe,
  // since iOS runs the app for about 10 s after each Bluetooth event.
  const hasFailedInstantly =
    state.phase === 'connecting' && nowMs - state.phaseStartedAtMs < MIN_RETRY_DELAY_MS;
  if (state.areTimersSuspended && !hasFailedInstantly) return startAttempt(failedState, nowMs);

  const phaseStartedAtMs = state.phase === 'open' ? nowMs : state.phaseStartedAtMs;
  return { ...failedState, phase: 'waiting', phaseStartedAtMs };
}

function applyConditions(
  previous: LinkState,
  conditions: LinkConditions,
  nowMs: number,
): LinkState {
  const state = { ...previous, areTimersSuspended: conditions.areTimersSuspended };
  if (!conditions.isBluetoothReady) {
    return {
      ...state,
      status: 'disconnected',
      phase: 'unavailable',
      attemptCount: 0,
      failureCount: 0,
      problem: null,
    };
  }
  if (state.phase === 'unavailable') {
    return startAttempt({ ...state, status: 'reconnecting', silentSinceMs: nowMs }, nowMs);
  }
  const hasModeChanged = state.areTimersSuspended !== previous.areTimersSuspended;
  return hasModeChanged && state.phase !== 'open' ? startAttempt(state, nowMs) : state;
}

function applyFrame(state: LinkState, nowMs: number): LinkState {
  return {
    ...state,
    status: 'connected',
    silentSinceMs: nowMs,
    lastFrameAtMs: nowMs,
    phase: 'open',
    phaseStartedAtMs: nowMs,
    attemptCount: 0,
    failureCount: 0,
    problem: null,
  };
}

function canRetry(state: LinkState, nowMs: number): boolean {
  const isSilent = state.phase === 'open' && hasFrameTimedOut(state.phaseStartedAtMs, nowMs);
  return isSilent || state.phase === 'waiting';
}

function applyEvent(state: LinkState, event: LinkEvent, nowMs: number): LinkState {
  switch (event.type) {
    case 'tick':
      return state;
    case 'frame':
      return hasConnection(state) ? applyFrame(state, nowMs) : state;
    case 'foreignFrame':
      return { ...state, problem: 'wrongGateway' };
    case 'conditionsRead':
      return applyConditions(state, event.conditions, nowMs);
    case 'opened':
      if (state.phase !== 'connecting') return state;
      return { ...state, phase: 'open', phaseStartedAtMs: nowMs, problem: null };
    case 'closed':
      return hasConnection(state) ? failAttempt(state, event.reason, nowMs) : state;
    case 'foregrounded':
      // An open connection stays: the app also returns to the foreground after a pairing prompt.
      return state.phase === 'waiting' ? startAttempt(state, nowMs) : state;
    case 'retryRequested':
      return canRetry(state, nowMs) ? startAttempt(state, nowMs) : state;
  }
}

/** Moves start times out of the future, so that a clock set back does not postpone a deadline. */
function clampStartTimes(state: LinkState, nowMs: number): LinkState {
  if (!wasClockSetBack(state, nowMs)) return state;
  return {
    ...state,
    silentSinceMs: Math.min(state.silentSinceMs, nowMs),
    phaseStartedAtMs: Math.min(state.phaseStartedAtMs, nowMs),
  };
}

function applyStatusDeadline(state: LinkState, nowMs: number): LinkState {
  const status = getStatusAt(state, nowMs);
  return status === state.status ? state : { ...state, status };
}

function applyPhaseDeadline(state: LinkState, nowMs: number): LinkState {
  if (nowMs < getPhaseDeadlineMs(state)) return state;
  // A silent connection has already outlasted the longest retry delay.
  if (state.phase !== 'connecting') return startAttempt(state, nowMs);
  return hasConnectTimedOut(state.phaseStartedAtMs, nowMs)
    ? failAttempt(state, 'notFound', nowMs)
    : continueAttempt(state, nowMs);
}

/** The phase deadline comes last, so a frame that ends a long suspension keeps its connection. */
export function applyLinkEvent(state: LinkState, event: LinkEvent, nowMs: number): LinkState {
  const currentState = applyStatusDeadline(clampStartTimes(state, nowMs), nowMs);
  return applyPhaseDeadline(applyEvent(currentState, event, nowMs), nowMs);
}
