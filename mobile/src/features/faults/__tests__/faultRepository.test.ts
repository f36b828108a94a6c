import { TestApp } from '@tests/support/TestApp';

import {
  FIRST_PAGE_CURSOR,
  getActiveFaults,
  getClearedFaultPage,
  getFault,
  getFaultsRaisedBetween,
  getLatestFault,
} from '../faultRepository';
import { insertClearedFaults } from './faultFixtures';

const TRUCK_ID = 'truck-4411';

let app;
let database;

beforeEach(async () => {
  app = await new TestApp().start();
  database = {
    getRows: jest.fn(async (sql, parameters) => app.sqliteFile.prepare(sql).all(parameters)),
  };
  insertClearedFaults(app, 70);
});

it('starts the first page with the newest fault', async () => {
  const page = await getClearedFaultPage(database, TRUCK_ID, FIRST_PAGE_CURSOR);

  expect(page.faults[0].id).toBe('cleared-69');
});

it('pages through faults with equal firstSeen without loss', async () => {
  app.sqliteFile.exec('UPDATE faults SET firstSeen = 1000');

  const firstPage = await getClearedFaultPage(database, TRUCK_ID, FIRST_PAGE_CURSOR);
  const lastPage = await getClearedFaultPage(database, TRUCK_ID, firstPage.nextCursor);

  expect(new Set([...firstPage.faults, ...lastPage.faults].map(({ id }) => id)).size).toBe(70);
});

it('includes both ends of a time range', async () => {
  const fromMs = Date.parse('2026-05-01T10:00:01Z');

  const faults = await getFaultsRaisedBetween(database, TRUCK_ID, fromMs, fromMs + 2_000);

  expect(faults.map(({ id }) => id)).toEqual(['cleared-1', 'cleared-2', 'cleared-3']);
});

it.each([
  ['getFault', () => getFault(database, 'cleared-1')],
  ['getActiveFaults', () => getActiveFaults(database, TRUCK_ID)],
  ['getLatestFault', () => getLatestFault(database, TRUCK_ID, { spn: 100, fmi: 1 })],
  ['getClearedFaultPage', () => getClearedFaultPage(database, TRUCK_ID, FIRST_PAGE_CURSOR)],
])('runs %s without a table scan or a sort', async (_name, runQuery) => {
  await runQuery();
  const [sql, parameters] = database.getRows.mock.lastCall;

  const plan = app.sqliteFile.prepare(`EXPLAIN QUERY PLAN ${sql}`).all(parameters);

  expect(plan.map(({ detail }) => detail).join()).not.toMatch(/SCAN|TEMP B-TREE/);
});
