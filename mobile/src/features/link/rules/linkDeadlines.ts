import { TICK_INTERVAL_MS } from '@/features/clock/clockActions';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';

import type { ConnectionStatus, LinkState } from './linkState';

/** How long after the last frame each status ends. */
const STATUS_TIMEOUTS_MS: Record<ConnectionStatus, number> = {
  connected: 5 * SECOND_MS,
  reconnecting: 2 * MINUTE_MS,
  disconnected: Infinity,
};

export const MIN_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

/** Pairing does not count against it: that begins once the connection is open. */
const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;

/** Long enough for the driver to answer the system's pairing prompt. */
const SILENCE_TIMEOUT_MS = MINUTE_MS;

export function hasFrameTimedOut(sinceMs: number, nowMs: number): boolean {
  return nowMs - sinceMs >= STATUS_TIMEOUTS_MS.connected;
}

export function hasConnectTimedOut(sinceMs: number, nowMs: number): boolean {
  return nowMs - sinceMs >= CONNECT_TIMEOUT_MS;
}

/** Returns the status at `nowMs` if no frame has arrived by then. */
export function getStatusAt(state: LinkState, nowMs: number): ConnectionStatus {
  if (nowMs - state.silentSinceMs >= STATUS_TIMEOUTS_MS.reconnecting) return 'disconnected';
  const hasTimedOut = state.status === 'connected' && hasFrameTimedOut(state.silentSinceMs, nowMs);
  return hasTimedOut ? 'reconnecting' : state.status;
}

/** 1, 2, 4, 8 and 16 s, then 30 s, from a drop or from the start of the previous attempt. */
function getRetryDelayMs(failureCount: number): number {
  return Math.min(MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

/** While timers are suspended, a connection has no timeout: only its events wake the app. */
function getPhaseTimeoutMs({ phase, failureCount, areTimersSuspended }: LinkState): number {
  switch (phase) {
    case 'unavailable':
      return Infinity;
    case 'waiting':
      return areTimersSuspended ? MIN_RETRY_DELAY_MS : getRetryDelayMs(failureCount);
    case 'connecting':
      if (areTimersSuspended) return Infinity;
      return Math.min(CONNECT_TIMEOUT_MS, getRetryDelayMs(failureCount + 1));
    case 'open':
      return areTimersSuspended ? Infinity : SILENCE_TIMEOUT_MS;
  }
}

export function getPhaseDeadlineMs(state: LinkState): number {
  return state.phaseStartedAtMs + getPhaseTimeoutMs(state);
}

/** Returns when the state next changes without an event, or Infinity. */
export function getNextDeadlineMs(state: LinkState): number {
  const statusDeadlineMs = state.silentSinceMs + STATUS_TIMEOUTS_MS[state.status];
  return Math.min(statusDeadlineMs, getPhaseDeadlineMs(state));
}

export function hasDeadlineByNextTick(state: LinkState, nowMs: number): boolean {
  return getNextDeadlineMs(state) - nowMs <= TICK_INTERVAL_MS;
}

export function wasClockSetBack(state: LinkState, nowMs: number): boolean {
  return nowMs < state.silentSinceMs || nowMs < state.phaseStartedAtMs;
}
