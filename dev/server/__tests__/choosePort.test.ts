import { once } from 'node:events';
import { createServer } from 'node:net';

import { choosePort } from '../choosePort';

const server = createServer();
let busyPort;

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  busyPort = server.address().port;
});

afterEach(() => {
  delete process.env.EXAMPLE_PORT;
});

afterAll(() => once(server.close(), 'close'));

it('chooses another port when the default is in use', async () => {
  expect(await choosePort('EXAMPLE_PORT', busyPort)).not.toBe(busyPort);
});

it('refuses a configured port that is in use', async () => {
  process.env.EXAMPLE_PORT = String(busyPort);

  await expect(choosePort('EXAMPLE_PORT', 0)).rejects.toThrow(`Port ${busyPort} is in use`);
});

it.each(['abc', '-1', '65536', '80.5'])('refuses the value %s', async (value) => {
  process.env.EXAMPLE_PORT = value;

  await expect(choosePort('EXAMPLE_PORT', 0)).rejects.toThrow(
    `EXAMPLE_PORT must be an integer from 0 to 65535, got "${value}"`,
  );
});
