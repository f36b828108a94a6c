import { parseServerOptions } from '../serverOptions';

const credentials = { fleetId: 'fleet', username: 'driver', password: 'secret' };

it('returns null without server options', () => {
  expect(parseServerOptions({})).toBeNull();
});

it('names each missing option', () => {
  expect(() => parseServerOptions({ apiUrl: 'https://fleet.test', username: 'driver' })).toThrow(
    'Replaying to a server also needs --fleet-id, --password',
  );
});

it.each(['https://fleet.test', 'http://localhost:8092', 'http://127.0.0.1:8092/'])(
  'accepts the URL %s',
  (apiUrl) => {
    expect(parseServerOptions({ apiUrl, ...credentials })).toEqual({ apiUrl, credentials });
  },
);

it.each(['http://fleet.test', 'localhost:8092', 'fleet.test'])('refuses the URL %s', (apiUrl) => {
  expect(() => parseServerOptions({ apiUrl, ...credentials })).toThrow(
    '--api-url must be an https URL',
  );
});
