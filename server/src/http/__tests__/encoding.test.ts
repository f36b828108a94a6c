import { gzipSync } from 'node:zlib';

import { buildDriver, buildTruck } from '../../__tests__/support/builders';
import { sendRequest } from '../../__tests__/support/testApp';
import { createTestFleet } from '../../__tests__/support/testFleet';

let fleet;

beforeEach(async () => {
  fleet = await createTestFleet();
});

describe('body', () => {
  const driverJson = JSON.stringify(buildDriver(1, { username: 'josé' }));

  function putDriver(rawBody, headers = {}) {
    return sendRequest('PUT', '/fleet/drivers/driver-1', { token: fleet.apiKey, rawBody, headers });
  }

  it('stores a UTF-8 username', async () => {
    expect((await putDriver(Buffer.from(driverJson))).body.username).toBe('josé');
  });

  it('refuses a Latin-1 driver', async () => {
    const { body } = await putDriver(Buffer.from(driverJson, 'latin1'));

    expect(body.error.message).toBe('body: must be encoded as UTF-8');
  });

  it('refuses a Latin-1 sign-in', async () => {
    const rawBody = Buffer.from(JSON.stringify(fleet.buildLogin({ username: 'josé' })), 'latin1');

    expect((await sendRequest('POST', '/auth/login', { rawBody })).status).toBe(400);
  });

  it('answers gzip outside /sync/batch with 415', async () => {
    const { status } = await putDriver(gzipSync(driverJson), { 'Content-Encoding': 'gzip' });

    expect(status).toBe(415);
  });

  it('closes the connection after a chunked body over the limit', async () => {
    const { headers } = await putDriver(' '.repeat(16_385), { 'Transfer-Encoding': 'chunked' });

    expect(headers.get('Connection')).toBe('close');
  });
});

describe('URL', () => {
  it.each(['unit 7', 'north/7', 'camión-車', '100%', 'a%2Fb'])('stores the id %j', async (id) => {
    const { body } = await fleet.put(`/fleet/trucks/${encodeURIComponent(id)}`, buildTruck());

    expect(body.id).toBe(id);
  });

  it('refuses a Latin-1 id', async () => {
    const { body } = await fleet.put('/fleet/trucks/cami%F3n', buildTruck());

    expect(body.error.message).toBe('url: must be percent-encoded as UTF-8');
  });

  it('refuses a Latin-1 filter', async () => {
    expect((await fleet.get('/fleet/trips?truckId=cami%F3n')).status).toBe(400);
  });
});
