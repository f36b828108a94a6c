import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';

import { openDatabase } from '../database/database';
import { buildReading } from './support/builders';
import { createTestApp, DATABASE_URL, silentLogger } from './support/testApp';
import { createFleetWithDriver } from './support/testFleet';

/** A TCP proxy to the tests' PostgreSQL server, which cuts every connection while it is down. */
async function startDatabaseProxy() {
  const url = new URL(DATABASE_URL);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<net.Socket>();
  let isDown = false;
  const server = net.createServer((socket) => {
    if (isDown) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, net.connect(target), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${server.address().port}`;
  return {
    url: url.href,
    close: () => server.close(),
    setDown(value: boolean) {
      isDown = value;
      if (isDown) sockets.forEach((socket) => socket.destroy());
    },
  };
}

let proxy;
let database;
let sendRequest;

beforeEach(async () => {
  proxy = await startDatabaseProxy();
  database = openDatabase(proxy.url, silentLogger);
  sendRequest = createTestApp({ database });
  await database.query('SELECT 1');
});

afterEach(async () => {
  await database.close();
  proxy.close();
});

it.each([
  [false, 200],
  [true, 503],
])(
  'answers the health check, when the database being down is %s, with %i',
  async (isDown, status) => {
    proxy.setDown(isDown);

    expect((await sendRequest('GET', '/health')).status).toBe(status);
  },
);

it('answers a refresh with 503, which ends no session', async () => {
  const { refreshToken } = (await createFleetWithDriver()).driver;
  proxy.setDown(true);

  const response = await sendRequest('POST', '/auth/refresh', { body: { refreshToken } });

  expect(response).toMatchObject({ status: 503, body: { error: { code: 'unavailable' } } });
});

it('tells a driver who signs in when to retry', async () => {
  const { fleet } = await createFleetWithDriver();
  proxy.setDown(true);

  const response = await sendRequest('POST', '/auth/login', { body: fleet.buildLogin() });

  expect(response.status).toBe(503);
  expect(response.headers.get('Retry-After')).toBe('5');
});

it('accepts a failed upload once the database is back', async () => {
  const { driver } = await createFleetWithDriver();
  const reading = buildReading();
  const options = { token: driver.accessToken, body: { items: [reading] } };
  proxy.setDown(true);
  const failedResponse = await sendRequest('POST', '/sync/batch', options);
  proxy.setDown(false);

  const response = await sendRequest('POST', '/sync/batch', options);

  expect(failedResponse.status).toBe(503);
  expect(response.body.accepted).toEqual([reading.id]);
});

it('reports a connection that is lost inside a transaction as unavailable', async () => {
  const result = database.runTransaction(async () => proxy.setDown(true));

  await expect(result).rejects.toThrow('PostgreSQL is unavailable at 127.0.0.1');
});
