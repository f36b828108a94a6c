import * as timers from 'node:timers/promises';

import type { Action } from '@reduxjs/toolkit';
import { install, type Clock } from '@sinonjs/fake-timers';

import { createStore, type Runtime } from '@/app/createStore';
import type { RootState } from '@/app/rootReducer';
import { TICK_INTERVAL_MS } from '@/features/clock/clockActions';
import { frameReceived, linkRetryRequested } from '@/features/link/linkSlice';
import { tripEndRequested, tripStartRequested } from '@/features/trips/tripsSlice';
import { HOUR_MS } from '@/lib/time';
import type { HttpConfig } from '@/services/api/httpClient';

import { createNodeServices, type NodeServices } from '../node/createNodeServices';
import { RequestTracker } from '../node/RequestTracker';
import type { RecordedEvent } from './recording';

// Read at load time, before the simulated clock replaces it.
const { setTimeout: setRealTimeout } = timers;

/** Exceeds every deadline of the link, trip and fault rules. */
const MAX_TICKED_GAP_MS = 6 * HOUR_MS;

/** The app's real store, sagas and SQLite. It replaces the global clock until `stop`. */
export class ReplayApp {
  readonly services: NodeServices;
  readonly requests = new RequestTracker();
  frameCount = 0;
  private readonly clock: Clock;
  private runtime: Runtime;

  constructor({ baseURL, adapter }: Required<HttpConfig>, startTimeMs: number) {
    this.services = createNodeServices({ baseURL, adapter: this.requests.wrapAdapter(adapter) });
    this.clock = install({
      now: startTimeMs,
      toFake: ['Date', 'setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'],
    });
    this.runtime = this.startRuntime();
  }

  selectState<Value>(selector: (state: RootState) => Value): Value {
    return selector(this.runtime.store.getState());
  }

  async dispatch(action: Action): Promise<void> {
    this.runtime.store.dispatch(action);
    await this.requests.waitUntilIdle();
  }

  async applyEvent({ timestampMs, chunk, gpsFix, action }: RecordedEvent): Promise<void> {
    const { gateway, location } = this.services;
    await this.advanceClock(timestampMs);

    if (chunk !== undefined) {
      if (!gateway.isConnected) await this.dispatch(linkRetryRequested());
      gateway.sendText(chunk);
    }
    if (gpsFix) {
      const { lat, lon, accuracyM = null } = gpsFix;
      location.sendFix({ lat, lon, accuracyM, timestampMs, speedKph: null });
    }
    if (action === 'startTrip') this.runtime.store.dispatch(tripStartRequested());
    if (action === 'endTrip') this.runtime.store.dispatch(tripEndRequested());
    if (action === 'restartApp') {
      this.killRuntime();
      this.runtime = this.startRuntime();
    }
    await this.requests.waitUntilIdle();
  }

  /** Makes the app write its active trip and unsaved faults. The clock does not advance. */
  async sendToBackground(): Promise<void> {
    this.services.device.isForeground.emit(false);
    await this.requests.waitUntilIdle();
  }

  /** The simulated clock does not advance meanwhile. */
  async waitRealTime(durationMs: number): Promise<void> {
    await setRealTimeout(durationMs);
  }

  stop(): void {
    this.killRuntime();
    this.services.sqlDriver.closeFiles();
    this.clock.uninstall();
  }

  /** Stops at each tick until the app is idle, so simulated time never times out a request. */
  private async advanceClock(targetMs: number): Promise<void> {
    const lastTickMs = Math.min(targetMs, this.clock.now + MAX_TICKED_GAP_MS);
    while (this.clock.now < lastTickMs) {
      this.clock.tick(Math.min(TICK_INTERVAL_MS, lastTickMs - this.clock.now));
      await this.requests.waitUntilIdle();
    }
    // The rest of a long gap passes as on a suspended phone: each due timer fires once.
    if (this.clock.now < targetMs) {
      this.clock.jump(targetMs - this.clock.now);
      await this.requests.waitUntilIdle();
    }
  }

  private startRuntime(): Runtime {
    return createStore(this.services, {
      actionDispatched: (action) => {
        if (frameReceived.match(action)) this.frameCount += 1;
      },
    });
  }

  private killRuntime(): void {
    this.services.sqlDriver.killConnections();
    this.runtime.rootTask.cancel();
  }
}
