import { randomUUID } from 'node:crypto';

import { buildTrip, buildTripPoint } from '../../__tests__/support/builders';
import { createFleetWithDriver } from '../../__tests__/support/testFleet';

let fleet;
let driver;

beforeAll(async () => {
  ({ fleet, driver } = await createFleetWithDriver());
});

it.each([
  ['no point', [], null],
  ['one point', [0], { type: 'Point', coordinates: [-87, 40] }],
  [
    'points that arrived out of order',
    [10, 0, 2],
    {
      type: 'LineString',
      coordinates: [
        [-87, 40],
        [-87, 42],
        [-87, 50],
      ],
    },
  ],
])('returns a GeoJSON Feature for a trip with %s', async (_, sequenceNumbers, geometry) => {
  const trip = buildTrip();
  const points = sequenceNumbers.map((seq) =>
    buildTripPoint(trip.id, seq, { lat: 40 + seq, lon: -87 }),
  );
  await driver.uploadItems([trip, ...points]);

  const { body } = await fleet.get(`/fleet/trips/${trip.id}/route`);

  expect(body).toMatchObject({ type: 'Feature', id: trip.id, geometry, properties: trip.payload });
});

it.each([
  ['an unknown trip', 404, randomUUID()],
  ['an id that is no UUID', 400, 'trip-1'],
])('answers %s with %i', async (_, status, tripId) => {
  expect((await fleet.get(`/fleet/trips/${tripId}/route`)).status).toBe(status);
});
