import type { Unsubscribe } from '@/lib/subscription';

export interface NetworkMonitor {
  /** Reports the current state, then each change. `true` does not mean that the server answers. */
  watchOnline(listener: (isOnline: boolean) => void): Unsubscribe;
}
