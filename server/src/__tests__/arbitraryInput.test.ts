import { randomUUID } from 'node:crypto';

import { errorResponseSchema } from '@cabsight/contract';
import * as fc from 'fast-check';

import { encodeCursor } from '../http/paging';
import { buildMixedItems, buildReading } from './support/builders';
import { buildValidBody, fillPath, OPERATIONS } from './support/operations';
import { sendRequest } from './support/testApp';
import { createFleetWithDriver } from './support/testFleet';

const RUN_OPTIONS = { seed: 1939, numRuns: 60 };

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: 'binary-ascii' }),
  fc.uuid(),
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
  fc.constantFrom(
    'a\0b',
    '\ud800',
    "'; DROP TABLE trips; --",
    'x'.repeat(3_000),
    '0000-01-01',
    '9999-12-31',
    '0000-01-01T00:00:00+23:59',
    '2024-05-02T10:15:03+23:59',
    '2024-02-30T00:00:00Z',
    '2024-05-02T23:59:60Z',
  ),
);

const valueArbitrary = fc.oneof(
  fc.jsonValue({ stringUnit: 'binary' }),
  textArbitrary,
  fc.double(),
  fc.integer(),
  fc.constantFrom(1e308, 5e-324, 2 ** 31, 2 ** 53, -1, 0.5, null, undefined),
);

/** Reaches past the outer validation: `original` with one field replaced. */
function replaceOneField(original) {
  return fc
    .tuple(fc.constantFrom(...Object.keys(original)), valueArbitrary)
    .map(([name, value]) => ({ ...original, [name]: value }));
}

function expectNoServerError(response) {
  expect(response.status).toBeLessThan(500);
  if (response.status >= 400) errorResponseSchema.parse(response.body);
}

it.each(OPERATIONS)('answers arbitrary input to $method $path with no 5xx', async (operation) => {
  const { fleet, driver } = await createFleetWithDriver();
  const token = operation.credential === 'apiKey' ? fleet.apiKey : driver.accessToken;
  const urlTextArbitrary = textArbitrary.map((text) => text.toWellFormed());
  const ids = { truckId: 'truck-1', driverId: 'driver-1', tripId: randomUUID(), entity: 'trip' };
  const requestArbitrary = fc.record({
    path: fc.oneof(
      { weight: 3, arbitrary: fc.constant(fillPath(operation.path, ids)) },
      urlTextArbitrary.map((text) => operation.path.replace(/{\w+}/, encodeURIComponent(text))),
    ),
    query: fc.dictionary(fc.constantFrom('unknown', ...operation.queryNames), urlTextArbitrary, {
      maxKeys: 1,
    }),
    body: operation.hasBody
      ? fc.oneof(valueArbitrary, {
          weight: 3,
          arbitrary: replaceOneField(buildValidBody(operation.path, fleet.id)),
        })
      : fc.constant(undefined),
  });

  await fc.assert(
    fc.asyncProperty(requestArbitrary, async ({ path, query, body }) => {
      const url = `${path}?${new URLSearchParams(query)}`;
      expectNoServerError(await sendRequest(operation.method, url, { token, body }));
    }),
    RUN_OPTIONS,
  );
});

it.each(buildMixedItems())('accepts the neighbour of an arbitrary $entity item', async (item) => {
  const { driver } = await createFleetWithDriver();
  const itemArbitrary = fc.oneof(valueArbitrary, replaceOneField(item), {
    weight: 6,
    arbitrary: replaceOneField(item.payload).map((payload) => ({ ...item, payload })),
  });

  await fc.assert(
    fc.asyncProperty(itemArbitrary, async (arbitraryItem) => {
      const neighbour = buildReading();
      const { accepted } = await driver.uploadItems([arbitraryItem, neighbour]);
      expect(accepted).toContain(neighbour.id);
    }),
    { ...RUN_OPTIONS, numRuns: 150 },
  );
});

it.each([
  ['trips', { time: '2024-05-02T10:00:00Z', id: randomUUID() }],
  ['faults', { time: '2024-05-02T10:00:00Z', id: randomUUID() }],
  ['readings', { truckId: 'truck-1', ts: '2024-05-02T10:00:00Z', feedPosition: 1 }],
  ['trucks', null],
  ['drivers', null],
  ['feed/reading', null],
])('answers an edited cursor of /fleet/%s with no 5xx', async (list, compositeKey) => {
  const { fleet } = await createFleetWithDriver();

  await fc.assert(
    fc.asyncProperty(compositeKey ? replaceOneField(compositeKey) : valueArbitrary, async (key) => {
      const cursor = encodeCursor(`${list}/${fleet.id}`, key);
      expectNoServerError(await fleet.get(`/fleet/${list}?cursor=${cursor}`));
    }),
    RUN_OPTIONS,
  );
});

it('refuses an access token with an arbitrary header and payload', async () => {
  const partArbitrary = fc
    .oneof(fc.jsonValue(), replaceOneField({ alg: 'HS256', typ: 'JWT', crit: undefined }))
    .map((value) => Buffer.from(JSON.stringify(value)).toString('base64url'));

  await fc.assert(
    fc.asyncProperty(fc.tuple(partArbitrary, partArbitrary, partArbitrary), async (parts) => {
      expect((await sendRequest('GET', '/me', { token: parts.join('.') })).status).toBe(401);
    }),
    RUN_OPTIONS,
  );
});
