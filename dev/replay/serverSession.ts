import type { LoginRequest } from '@cabsight/contract';

import { assignmentCheckRequested, selectAssignment } from '@/features/assignment/assignmentSlice';
import { selectAuth, selectAuthStatus, signInRequested } from '@/features/auth/authSlice';
import type { FailureReason } from '@/features/sync/backoff';
import { selectPendingCount, selectSync, syncRequested } from '@/features/sync/syncSlice';
import { SECOND_MS } from '@/lib/time';
import type { RequestFailure } from '@/services/api/ApiError';

import { CommandError } from '../node/runCommand';
import type { ReplayApp } from './ReplayApp';

const FIRST_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

/** Bounded, so that a mistyped `--api-url` fails within 10 s. */
const MAX_SIGN_IN_ATTEMPTS = 6;
const RETRIED_SIGN_IN_FAILURES: FailureReason[] = ['network', 'server'];

const FAILURE_REASONS: Record<FailureReason, string> = {
  network: 'the server is unreachable, or its certificate is not trusted',
  timeout: 'the request timed out',
  unauthorized: 'invalid credentials',
  rateLimited: 'too many attempts',
  refused: 'the server refused the request',
  server: 'the server reported an internal error',
  unexpectedResponse: 'the response is not from a Cabsight server',
  offline: 'the phone is offline',
  storage: 'SQLite failed',
};

function getRetryDelayMs(failureCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

/** Signs in and reads the profile, or only reads the profile if the app is already signed in. */
async function attemptSignIn(
  app: ReplayApp,
  credentials: LoginRequest,
): Promise<RequestFailure | null> {
  const isSignedIn = app.selectState(selectAuthStatus) === 'signedIn';
  await app.dispatch(isSignedIn ? assignmentCheckRequested() : signInRequested(credentials));
  return (
    app.selectState(selectAuth).signInFailure ?? app.selectState(selectAssignment).checkFailure
  );
}

export async function signIn(app: ReplayApp, credentials: LoginRequest): Promise<void> {
  const driver = `"${credentials.username}" of fleet "${credentials.fleetId}"`;
  // The app first looks for a stored session.
  await app.requests.waitUntilIdle();

  let failure = await attemptSignIn(app, credentials);
  for (let failureCount = 1; failure; failureCount += 1) {
    if (failureCount === MAX_SIGN_IN_ATTEMPTS || !RETRIED_SIGN_IN_FAILURES.includes(failure.kind)) {
      throw new CommandError(`Sign-in as ${driver} failed: ${FAILURE_REASONS[failure.kind]}`);
    }
    await app.waitRealTime(getRetryDelayMs(failureCount));
    failure = await attemptSignIn(app, credentials);
  }

  const { profile } = app.selectState(selectAssignment);
  if (!profile?.truck) throw new CommandError(`Driver ${driver} has no assigned truck`);
}

export function assertSignedIn(app: ReplayApp): void {
  if (app.selectState(selectAuthStatus) !== 'signedIn') {
    throw new CommandError("The server ended the driver's session during the replay");
  }
}

/**
 * Requests a sync until nothing is pending. Like the app, it retries a failed upload without limit.
 * The simulated clock stays at the recording's last line, so an outage cannot end a trip.
 */
export async function drainQueue(app: ReplayApp, log: (message: string) => void): Promise<void> {
  let failureCount = 0;

  while (app.selectState(selectPendingCount) > 0) {
    const previousCount = app.selectState(selectPendingCount);
    await app.dispatch(syncRequested());
    assertSignedIn(app);

    const pendingCount = app.selectState(selectPendingCount);
    if (pendingCount === 0) break;

    failureCount = pendingCount < previousCount ? 1 : failureCount + 1;
    const { backoff } = app.selectState(selectSync);
    const reason = backoff ? FAILURE_REASONS[backoff.reason] : 'the server deferred them';
    const delayMs = Math.max(getRetryDelayMs(failureCount), backoff?.retryAfterMs ?? 0);
    log(`Pending items: ${pendingCount} (${reason}); retrying in ${delayMs / SECOND_MS} s`);
    await app.waitRealTime(delayMs);
  }

  const { failedCount } = app.selectState(selectSync);
  if (failedCount > 0) log(`The server rejected ${failedCount} items, which stay in the queue`);
}
