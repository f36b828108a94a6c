import { once } from 'node:events';
import { createServer } from 'node:net';

import { Client } from 'pg';

import { createDatabaseIfMissing, createTemporaryDatabase, dropDatabase } from '../databaseAdmin';

let databaseUrl;

beforeAll(async () => {
  databaseUrl = await createTemporaryDatabase();
});

afterAll(() => dropDatabase(databaseUrl));

async function getRows(sql) {
  const client = new Client(databaseUrl);
  await client.connect();
  const { rows } = await client.query(sql).finally(() => client.end());
  return rows;
}

it('creates a missing database', async () => {
  await dropDatabase(databaseUrl);

  await createDatabaseIfMissing(databaseUrl);

  expect(await getRows('SHOW server_encoding')).toEqual([{ server_encoding: 'UTF8' }]);
});

it('keeps the data of an existing database', async () => {
  await getRows('CREATE TABLE example AS SELECT 1 AS id');

  await createDatabaseIfMissing(databaseUrl);

  expect(await getRows('SELECT id FROM example')).toEqual([{ id: 1 }]);
});

it('names an unreachable database without its password', async () => {
  const server = createServer((socket) => socket.destroy());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const address = `127.0.0.1:${server.address().port}/fleet`;

  const result = createDatabaseIfMissing(`postgres://user:secret@${address}`).finally(() =>
    server.close(),
  );

  await expect(result).rejects.toThrow(`Cannot reach PostgreSQL at postgres://user@${address} (`);
});
