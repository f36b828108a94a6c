import type { CloseReason } from '@/services/gateway/TruckGateway';

export type ConnectionStatus = 'connected' | 'reconnecting' | 'disconnected';

/** Why no frames arrive. */
export type LinkProblem = CloseReason | 'silent' | 'wrongGateway';

/** What the link's rules remember. */
export interface LinkState {
  /** Follows the frames. */
  status: ConnectionStatus;
  /** The last frame, or the moment that Bluetooth became usable if that is later. */
  silentSinceMs: number;
  lastFrameAtMs: number | null;
  /** Follows the Bluetooth connection. `unavailable`: Bluetooth is off or not permitted. */
  phase: 'unavailable' | 'waiting' | 'connecting' | 'open';
  /** Each frame restarts `open`. After a failed attempt, `waiting` dates from that attempt's start. */
  phaseStartedAtMs: number;
  /** Changes whenever the Bluetooth connection must be replaced. It never resets. */
  connectionId: number;
  /** Both counts reset with a frame. */
  attemptCount: number;
  failureCount: number;
  problem: LinkProblem | null;
  /** True in the background, unless Android's foreground service is running. */
  areTimersSuspended: boolean;
}

/** What the rest of the app sees of the link. */
export interface ConnectionState {
  status: ConnectionStatus;
  attempt: number;
  /** When the frames stopped. Null while they arrive, and before the first one. */
  lastDataAt: number | null;
  isConnecting: boolean;
  problem: LinkProblem | null;
}

export const INITIAL_LINK_STATE: LinkState = {
  status: 'disconnected',
  silentSinceMs: 0,
  lastFrameAtMs: null,
  phase: 'unavailable',
  phaseStartedAtMs: 0,
  connectionId: 0,
  attemptCount: 0,
  failureCount: 0,
  problem: null,
  areTimersSuspended: false,
};

const CONNECTED_STATE: ConnectionState = {
  status: 'connected',
  attempt: 0,
  lastDataAt: null,
  isConnecting: false,
  problem: null,
};

export function hasConnection(state: LinkState): boolean {
  return state.phase === 'connecting' || state.phase === 'open';
}

export function getConnectionState(state: LinkState): ConnectionState {
  if (state.status === 'connected') return CONNECTED_STATE;
  return {
    status: state.status,
    attempt: Math.max(state.attemptCount, 1),
    lastDataAt: state.lastFrameAtMs,
    isConnecting: state.phase === 'connecting',
    problem: state.phase === 'open' ? (state.problem ?? 'silent') : state.problem,
  };
}

export function isSameConnectionState(first: ConnectionState, second: ConnectionState): boolean {
  return (
    first.status === second.status &&
    first.attempt === second.attempt &&
    first.lastDataAt === second.lastDataAt &&
    first.isConnecting === second.isConnecting &&
    first.problem === second.problem
  );
}
