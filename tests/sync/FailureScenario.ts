import { assignmentCheckRequested, selectAssignment } from '@/features/assignment/assignmentSlice';
import { selectAuthStatus, signOutRequested } from '@/features/auth/authSlice';
import { syncRequested } from '@/features/sync/syncSlice';
import { tripEndRequested, tripStartRequested } from '@/features/trips/tripsSlice';
import { HOUR_MS } from '@/lib/time';

import { DRIVER_WITH_TRUCK, SEED_TRUCK } from '@dev/seedData';
import { formatFrame } from '@dev/simulator/formatFrame';
import { createTruckState, stepTruck } from '@dev/simulator/truckSimulation';
import { getUnsyncedIds } from './compareRecords';
import { FailingNetwork } from './FailingNetwork';
import { buildFailurePlan } from './failurePlan';
import { KillableApp } from './KillableApp';

const FAULT_CODES = [
  { spn: 100, fmi: 1 },
  { spn: 3251, fmi: 16 },
];

/** The longest backoff, and a request timeout before it. */
const MAX_RECOVERY_SEC = 620;

/** One seeded drive in which the network, the server and the app all fail. */
export class FailureScenario {
  private mode = 'drive';
  private faultCodes = new Set();

  constructor(
    private server,
    seed,
  ) {
    const { events, outcomes } = buildFailurePlan(seed);
    this.events = events;
    this.truck = createTruckState(seed);
    this.network = new FailingNetwork(server, outcomes, () => this.app.kill());
    this.app = new KillableApp({ baseURL: server.url, adapter: this.network.adapter });
  }

  async driveWithFailures() {
    for (const event of this.events) {
      await this.advanceOneSecond();
      if (this.app.isRunning) await this.applyEvent(event);
      await this.network.requests.waitUntilIdle();
      this.sendTruckData();
      await this.network.requests.waitUntilIdle();
    }
  }

  /** Stops the failures and the truck's data, and lets the app catch up without Sync now. */
  async waitForRecovery() {
    this.network.stopFailing();
    this.app.sqlCallsUntilKill = Infinity;
    this.app.services.network.isOnline.emit(true);
    for (let elapsedSec = 0; elapsedSec < MAX_RECOVERY_SEC; elapsedSec += 1) {
      await this.advanceOneSecond();
      if (getUnsyncedIds(this.app).length === 0 && this.network.lateRequestCount === 0) return;
    }
  }

  /** The driver reopens a killed app, signs in, or taps Retry on Assignment check. */
  private async returnToDashboard() {
    const { app } = this;
    if (!app.isRunning) return app.start();
    if (app.selectState(selectAuthStatus) === 'signedOut') return app.signIn(DRIVER_WITH_TRUCK);

    const { profile, isChecking } = app.selectState(selectAssignment);
    if (!profile && !isChecking) await app.dispatch(assignmentCheckRequested());
  }

  private async advanceOneSecond() {
    await this.returnToDashboard();
    await this.network.requests.waitUntilIdle();

    jest.advanceTimersByTime(1_000);
    await this.network.requests.waitUntilIdle();
  }

  private sendTruckData() {
    const { gateway, location } = this.app.services;
    const timestampMs = Date.now();
    this.truck = stepTruck(this.truck, this.mode);

    const { position, metrics } = this.truck;
    const { gatewayId } = SEED_TRUCK;
    gateway.sendText(
      formatFrame(this.truck, { gatewayId, timestampMs, faultCodes: [...this.faultCodes] }),
    );
    location.sendFix({ ...position, timestampMs, accuracyM: 5, speedKph: metrics.speedKph });
  }

  private applyEvent({ kind, size }) {
    const { app } = this;
    const { store } = app.runtime;
    const faultCode = FAULT_CODES[size % FAULT_CODES.length];
    const handlers = {
      none: () => {},
      drive: () => (this.mode = 'drive'),
      idle: () => (this.mode = 'idle'),
      startTrip: () => store.dispatch(tripStartRequested()),
      endTrip: () => store.dispatch(tripEndRequested()),
      toggleFault: () => {
        if (this.faultCodes.has(faultCode)) this.faultCodes.delete(faultCode);
        else this.faultCodes.add(faultCode);
      },
      goOffline: () => app.services.network.isOnline.emit(false),
      goOnline: () => app.services.network.isOnline.emit(true),
      syncNow: () => store.dispatch(syncRequested()),
      killApp: () => app.kill(),
      killAppInSqlCall: () => {
        app.sqlCallsUntilKill = size ** 2;
      },
      expireAccessToken: () => this.network.expireAccessTokens(),
      expireSession: () => this.server.getRows('DELETE FROM sessions'),
      signOut: () => store.dispatch(signOutRequested()),
      setClockBack: () => jest.setSystemTime(Date.now() - size * HOUR_MS),
    };
    return handlers[kind]();
  }
}
