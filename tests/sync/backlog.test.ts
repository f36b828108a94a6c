import { RequestTracker } from '@dev/node/RequestTracker';
import { DRIVER_WITH_TRUCK } from '@dev/seedData';

import { CRITICAL_DTC } from '@/features/faults/__tests__/faultFixtures';
import { syncRequested } from '@/features/sync/syncSlice';

import { TestApp } from '../support/TestApp';
import { setUpTestServer } from '../support/TestServer';
import { deleteServerRecords, getPhoneRecords, getServerRecords } from './compareRecords';
import { insertFault, insertPoints, insertReadings, insertTrip } from './storedRecords';

const server = setUpTestServer();

/** Drains 2,202 items with the clock stopped. A fault is raised during the third upload. */
async function drainBacklog() {
  await deleteServerRecords(server);
  const app = new TestApp({ driver: null });
  const requests = new RequestTracker();
  const batches = [];

  async function sendRequest(request) {
    if (request.url === '/sync/batch') {
      batches.push(JSON.parse(request.data).items);
      if (batches.length === 3) await app.sendFrame({ dtc: [CRITICAL_DTC] });
    }
    return server.http.adapter(request);
  }

  app.services.http = { baseURL: server.url, adapter: requests.wrapAdapter(sendRequest) };
  await app.start();
  await app.signIn(DRIVER_WITH_TRUCK);
  await requests.waitUntilIdle();
  insertReadings(app.sqliteFile, 1_000);
  insertPoints(app.sqliteFile, insertTrip(app.sqliteFile), 1_200);
  insertFault(app.sqliteFile);

  await app.dispatch(syncRequested());
  await requests.waitUntilIdle();
  return { app, batches };
}

it('drains a backlog into PostgreSQL without waiting for a timer', async () => {
  const { app } = await drainBacklog();

  const serverRecords = await getServerRecords(server);

  expect(serverRecords.trip_points).toHaveLength(1_200);
  expect(serverRecords).toEqual(getPhoneRecords(app));
});

it('sends a fault raised during a drain in the next batch', async () => {
  const { batches } = await drainBacklog();

  expect(batches[3][0]).toMatchObject({ entity: 'fault', payload: { spn: 100, fmi: 1 } });
});
