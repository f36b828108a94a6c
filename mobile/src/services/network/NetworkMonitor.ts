import type { Unsubscribe } from '@/lib/subscription';

export interface NetworkMonitor {
  /**
   * Reports the current state, then each change. `true` does not mean that the server answers.
   * A switch of networks, such as Wi-Fi to mobile data, reports `false` and then `true`. A change
   * within one network, such as 4G to 5G, reports `true` again.
   */
  watchOnline(listener: (isOnline: boolean) => void): Unsubscribe;
}
