import * as timers from 'node:timers/promises';

import type { AxiosAdapter } from 'axios';

// Read at load time, before a simulated clock can replace it.
const { setImmediate: waitForEventLoop } = timers;

/** Lets a simulated clock wait for real HTTP requests, which it would otherwise time out. */
export class RequestTracker {
  private readonly pendingResponses = new Set<Promise<unknown>>();

  wrapAdapter(adapter: AxiosAdapter): AxiosAdapter {
    return async (request) => {
      const response = adapter(request);
      this.pendingResponses.add(response);
      try {
        return await response;
      } finally {
        this.pendingResponses.delete(response);
      }
    };
  }

  /** Resolves once no request is in flight and every promise callback has run. */
  async waitUntilIdle(): Promise<void> {
    await waitForEventLoop();
    while (this.pendingResponses.size > 0) {
      await Promise.allSettled(this.pendingResponses);
      await waitForEventLoop();
    }
  }
}
