import { createStore } from '@/app/createStore';
import { signInRequested } from '@/features/auth/authSlice';

import { FakeApiServer } from '../../dev/fakes/FakeApiServer';
import { createNodeServices } from '../../dev/node/createNodeServices';
import { DRIVER_WITH_TRUCK, SEED_FLEET, SEED_PASSWORD, SEED_TRUCK } from '../../dev/seedData';

export const START_TIME_MS = Date.parse('2026-05-02T10:00:00Z');

const createdApps = [];

afterEach(() => {
  for (const app of createdApps.splice(0)) {
    app.kill();
    app.services.sqlDriver.closeFiles();
  }
});

/** The app's real store, sagas and SQLite on Jest's fake clock, with an in-memory server. */
export class TestApp {
  server = new FakeApiServer();
  services = createNodeServices({ baseURL: 'https://fleet.test', adapter: this.server.adapter });
  runtime = null;

  /** Starts signed in as `driver`, or signed out for null. */
  constructor({ driver = DRIVER_WITH_TRUCK } = {}) {
    jest.useFakeTimers({ now: START_TIME_MS });
    this.services.tokenStorage.session = driver && this.server.createSession(driver);
    createdApps.push(this);
  }

  async start(sagaMonitor?) {
    this.runtime = createStore(this.services, sagaMonitor);
    await this.advanceTime(0);
    return this;
  }

  kill() {
    this.services.sqlDriver.killConnections();
    this.runtime?.rootTask.cancel();
  }

  async restart() {
    this.kill();
    await this.start();
  }

  /** Fires the timers that fall due, and settles pending promises. */
  async advanceTime(durationMs) {
    await jest.advanceTimersByTimeAsync(durationMs);
  }

  selectState(selector) {
    return selector(this.runtime.store.getState());
  }

  async dispatch(action) {
    this.runtime.store.dispatch(action);
    await this.advanceTime(0);
  }

  async signIn(driver, password = SEED_PASSWORD) {
    const { username } = driver;
    await this.dispatch(signInRequested({ fleetId: SEED_FLEET.id, username, password }));
  }

  /** Sends a gateway frame, such as `{ spd: 60 }`, without advancing the clock. */
  async sendFrame(fields) {
    this.services.gateway.sendText(`${JSON.stringify({ gw: SEED_TRUCK.gatewayId, ...fields })}\n`);
    await this.advanceTime(0);
  }

  /** Sends one frame a second. `fields` is an object, or a function of the elapsed seconds. */
  async sendFrames(durationSec, fields) {
    for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += 1) {
      await this.sendFrame(typeof fields === 'function' ? fields(elapsedSec) : fields);
      await this.advanceTime(1_000);
    }
  }

  /** The better-sqlite3 handle of the first driver's file. */
  get sqliteFile() {
    return [...this.services.sqlDriver.files.values()][0];
  }

  getRows(sql) {
    return this.sqliteFile.prepare(sql).all();
  }
}
