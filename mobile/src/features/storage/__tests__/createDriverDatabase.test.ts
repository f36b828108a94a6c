import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createNodeServices } from '@dev/node/createNodeServices';
import { NodeSqlDriver } from '@dev/node/NodeSqlDriver';
import { createDriverDatabase } from '../createDriverDatabase';

let directory;
let sqlDriver;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'cabsight-'));
  sqlDriver = new NodeSqlDriver(directory);
});

afterEach(() => {
  sqlDriver.closeFiles();
  rmSync(directory, { recursive: true });
});

function queryDriverFile(fleetId, driverId, sql = 'SELECT 1') {
  const services = { ...createNodeServices({}), sqlDriver };
  return createDriverDatabase(services, { fleetId, driverId }).getRows(sql);
}

it.each([
  ['journal_mode', 'wal'],
  ['synchronous', 2],
])('sets %s to %s', async (pragma, expectedValue) => {
  const rows = await queryDriverFile('northstar', 'driver-1', `PRAGMA ${pragma}`);

  expect(rows).toEqual([{ [pragma]: expectedValue }]);
});

it('gives the same driver id in another fleet another file', async () => {
  await queryDriverFile('northstar', 'driver-1');
  await queryDriverFile('southstar', 'driver-1');

  expect(sqlDriver.files.size).toBe(2);
});

it('keeps an id with path separators out of the file name', async () => {
  await queryDriverFile('northstar', '../driver/1');

  expect([...sqlDriver.files.keys()]).toEqual([expect.stringMatching(/^[0-9a-f]{32}\.db$/)]);
});
