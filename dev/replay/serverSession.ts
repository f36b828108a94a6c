import * as timers from 'node:timers/promises';

import type { LoginRequest } from '@cabsight/contract';

import { selectAssignment } from '@/features/assignment/assignmentSlice';
import { selectAuth, selectAuthStatus, signInRequested } from '@/features/auth/authSlice';
import { selectPendingCount, selectSync, syncRequested } from '@/features/sync/syncSlice';
import { SECOND_MS } from '@/lib/time';
import type { ApiErrorKind } from '@/services/api/ApiError';

import { CommandError } from '../node/runCommand';
import type { ReplayApp } from './ReplayApp';

// Read at load time, before the simulated clock replaces it.
const { setTimeout: waitRealTime } = timers;

const RETRY_DELAYS_SEC = [0, 0.25, 0.5, 1, 2, 4, 8, 16, 32];

const FAILURE_REASONS: Record<ApiErrorKind, string> = {
  network: 'the server is unreachable, or its certificate is not trusted',
  timeout: 'the request timed out',
  unauthorized: 'invalid credentials',
  rateLimited: 'too many attempts',
  refused: 'the server refused the request',
  server: 'the server reported an internal error',
  unexpectedResponse: 'the response is not from a Cabsight server',
};

export async function signIn(app: ReplayApp, credentials: LoginRequest): Promise<void> {
  const driver = `"${credentials.username}" of fleet "${credentials.fleetId}"`;
  // The app first looks for a stored session.
  await app.requests.waitUntilIdle();
  await app.dispatch(signInRequested(credentials));

  const { profile, checkFailure } = app.selectState(selectAssignment);
  const failure = app.selectState(selectAuth).signInFailure ?? checkFailure;
  if (failure)
    throw new CommandError(`Sign-in as ${driver} failed: ${FAILURE_REASONS[failure.kind]}`);
  if (!profile?.truck) throw new CommandError(`Driver ${driver} has no assigned truck`);
}

export function assertSignedIn(app: ReplayApp): void {
  if (app.selectState(selectAuthStatus) !== 'signedIn') {
    throw new CommandError("The server ended the driver's session during the replay");
  }
}

/**
 * Requests a sync until nothing is pending. The simulated clock stays at the recording's last line,
 * so an outage cannot end a trip or change a duration.
 */
export async function drainQueue(app: ReplayApp, log: (message: string) => void): Promise<void> {
  let failureCount = 0;

  while (app.selectState(selectPendingCount) > 0) {
    const previousCount = app.selectState(selectPendingCount);
    await app.dispatch(syncRequested());
    assertSignedIn(app);

    const pendingCount = app.selectState(selectPendingCount);
    if (pendingCount < previousCount) {
      failureCount = 0;
      continue;
    }
    const delaySec = RETRY_DELAYS_SEC[failureCount];
    failureCount += 1;
    if (delaySec === undefined) {
      throw new CommandError(
        `${pendingCount} items are pending after ${failureCount} failed uploads`,
      );
    }
    log(`Upload failed with ${pendingCount} items pending; retrying in ${delaySec} s`);
    await waitRealTime(delaySec * SECOND_MS);
  }

  const { failedCount } = app.selectState(selectSync);
  if (failedCount > 0) log(`The server rejected ${failedCount} items, which stay in the queue`);
}
