import type { Middleware } from '@reduxjs/toolkit';

import { clockTicked, TICK_INTERVAL_MS } from './clockActions';

/**
 * Follows any action with a tick if one is overdue. Phones suspend timers in the background, but
 * still deliver gateway, location and network events, so those events keep deadlines running.
 */
export const clockMiddleware: Middleware = (store) => {
  let lastTickAtMs = Date.now();

  return (next) => (action) => {
    const nowMs = Date.now();
    if (clockTicked.match(action)) lastTickAtMs = nowMs;

    const result = next(action);
    if (Math.abs(nowMs - lastTickAtMs) >= TICK_INTERVAL_MS) store.dispatch(clockTicked({ nowMs }));
    return result;
  };
};
