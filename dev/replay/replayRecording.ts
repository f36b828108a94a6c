import type { LoginRequest } from '@cabsight/contract';

import { FakeApiServer } from '../fakes/FakeApiServer';
import { createNodeHttpAdapter } from '../node/createNodeHttpAdapter';
import { DRIVER_WITH_TRUCK, SEED_FLEET, SEED_PASSWORD } from '../seedData';
import { readRecording } from './recording';
import { ReplayApp } from './ReplayApp';
import { readReport, type ReplayReport } from './report';
import { assertSignedIn, drainQueue, signIn } from './serverSession';

const PROGRESS_INTERVAL_LINES = 20_000;

const OFFLINE_CREDENTIALS = {
  fleetId: SEED_FLEET.id,
  username: DRIVER_WITH_TRUCK.username,
  password: SEED_PASSWORD,
};

export interface ServerOptions {
  apiUrl: string;
  credentials: LoginRequest;
}

/** Without `server`, the app signs in to an in-memory server and then goes offline. */
export async function replayRecording(
  path: string,
  server: ServerOptions | null,
  log: (message: string) => void,
): Promise<ReplayReport> {
  const events = readRecording(path);
  let next = await events.next();

  const http = server
    ? { baseURL: server.apiUrl, adapter: createNodeHttpAdapter() }
    : { baseURL: 'https://fleet.test', adapter: new FakeApiServer().adapter };
  const app = new ReplayApp(http, next.done ? Date.now() : next.value.timestampMs);

  try {
    await signIn(app, server?.credentials ?? OFFLINE_CREDENTIALS);
    if (!server) app.services.network.isOnline.emit(false);

    for (let lineCount = 1; !next.done; lineCount += 1) {
      await app.applyEvent(next.value);
      assertSignedIn(app);
      if (lineCount % PROGRESS_INTERVAL_LINES === 0) log(`Replayed ${lineCount} lines`);
      next = await events.next();
    }

    await app.sendToBackground();
    if (server) await drainQueue(app, log);
    return readReport(app);
  } finally {
    app.stop();
    await events.return();
  }
}
