import { once } from 'node:events';
import { createServer } from 'node:net';

import { choosePort } from '../choosePort';

const server = createServer();
let busyPort;

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  busyPort = server.address().port;
});

afterAll(() => once(server.close(), 'close'));

it('chooses another port when the default is in use', async () => {
  expect(await choosePort({}, 'API_PORT', busyPort)).not.toBe(busyPort);
});

it('refuses a configured port that is in use', async () => {
  await expect(choosePort({ API_PORT: `${busyPort}` }, 'API_PORT', 0)).rejects.toThrow(
    `Port ${busyPort} is in use`,
  );
});

it.each(['abc', '-1', '65536', '80.5'])('refuses the value %s', async (value) => {
  await expect(choosePort({ API_PORT: value }, 'API_PORT', 0)).rejects.toThrow(
    `API_PORT must be an integer from 0 to 65535, got "${value}"`,
  );
});
