import { HOUR_MS, MINUTE_MS } from '@/lib/time';

import { getActivity, isShutDown } from './activity';
import type { TripProgress } from './tripProgress';

const SHUTDOWN_TIMEOUT_MS = 15 * MINUTE_MS;
const OUTAGE_TIMEOUT_MS = 2 * HOUR_MS;

/** Whether the trip has ended by itself. Its end is then `lastActiveAtMs`. */
export function hasTripTimedOut({ samples, nowMs, lastActiveAtMs }: TripProgress): boolean {
  const timeoutMs = isShutDown(getActivity(samples, nowMs))
    ? SHUTDOWN_TIMEOUT_MS
    : OUTAGE_TIMEOUT_MS;
  return nowMs - lastActiveAtMs >= timeoutMs;
}
