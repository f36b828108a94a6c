import { MINUTE_MS } from '@/lib/time';

import { useVisibleSelector } from './useVisibleSelector';

function getCurrentMinuteMs(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

/** Returns the start of the current minute, and renders a visible caller when that changes. */
export function useCurrentMinuteMs(): number {
  return useVisibleSelector(getCurrentMinuteMs);
}
