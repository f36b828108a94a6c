import { randomUUID } from 'node:crypto';

import {
  buildFault,
  buildMixedItems,
  buildReading,
  buildTrip,
  buildTripPoint,
  buildTruck,
  getIds,
} from '../../__tests__/support/builders';
import { createFleetWithDriver } from '../../__tests__/support/testFleet';

let fleet;
let driver;

beforeAll(async () => {
  ({ fleet, driver } = await createFleetWithDriver());
  await fleet.put('/fleet/trucks/truck-2', buildTruck(2));
});

async function expectRejectedAlone(item, status, code, field) {
  const neighbour = buildReading();

  const result = await driver.uploadItems([item, neighbour]);

  expect(result).toEqual({
    accepted: [neighbour.id],
    rejected: [
      { id: item?.id ?? '', status, code, message: expect.stringContaining(`${field}: `) },
    ],
  });
}

it.each([
  ['a NUL character', buildReading({ truckId: 'truck\0-1' }), 'payload.truckId'],
  ['an unpaired surrogate', buildReading({ truckId: '\ud800' }), 'payload.truckId'],
  ['a value of 1e308', buildReading({ odometerKm: 1e308 }), 'payload.odometerKm'],
  ['a number as text', buildReading({ speedKph: '82' }), 'payload.speedKph'],
  ['a fractional RPM', buildReading({ rpm: 1450.5 }), 'payload.rpm'],
  ['a latitude of 91', buildReading({ lat: 91 }), 'payload.lat'],
  ['the year 99999', buildReading({ ts: '+099999-01-01T00:00:00Z' }), 'payload.ts'],
  ['30 February', buildReading({ ts: '2024-02-30T00:00:00Z' }), 'payload.ts'],
  ['a time with no offset', buildReading({ ts: '2024-05-02T10:15:03' }), 'payload.ts'],
  ['an offset of 23 hours', buildReading({ ts: '2024-05-02T10:15:03+23:00' }), 'payload.ts'],
  ['a duration past 32 bits', buildTrip({ durationSec: 2 ** 31 }), 'payload.durationSec'],
  ['revision 0', buildFault({ revision: 0 }), 'payload.revision'],
  ['an id that is no UUID', buildReading({}, 'reading-1'), 'id'],
  ['no id', { ...buildReading(), id: undefined }, 'id'],
  ["another point's id", buildTripPoint(randomUUID(), 1, { seq: 2 }), 'id'],
  ['an unknown entity', { ...buildReading(), entity: 'constructor' }, 'entity'],
  ['a payload that is no object', { ...buildReading(), payload: [] }, 'payload'],
  ['no content', null, 'items[0]'],
])('rejects an item with %s alone', (_, item, field) =>
  expectRejectedAlone(item, 400, 'invalid_item', field),
);

it.each(
  [buildReading, buildTrip, buildFault].map((buildItem) => buildItem({ truckId: 'truck-2' })),
)('rejects a $entity of a truck that was never assigned to the driver', (item) =>
  expectRejectedAlone(item, 403, 'truck_not_assigned', 'payload.truckId'),
);

it("rejects a trip in another driver's name", () =>
  expectRejectedAlone(buildTrip({ driverId: 'driver-2' }), 403, 'not_owner', 'payload.driverId'));

it('accepts records of a truck that is no longer assigned to the driver', async () => {
  const reassigned = await createFleetWithDriver();
  await reassigned.fleet.put('/fleet/drivers/driver-1/assignment', { truckId: null });
  const items = buildMixedItems();

  expect((await reassigned.driver.uploadItems(items)).accepted).toEqual(getIds(items));
});

describe("a team driver's upload", () => {
  const items = buildMixedItems();
  let teamDriver;

  beforeAll(async () => {
    await driver.uploadItems(items);
    teamDriver = await fleet.addDriver(2, 1);
  });

  it.each(items)("cannot overwrite the other driver's $entity", async ({ entity, id, payload }) => {
    const rows = await fleet.listRows(`/fleet/feed/${entity}`);
    const changes = { driverId: 'driver-2', revision: 9, speedKph: 1 };

    const result = await teamDriver.uploadItems([
      { entity, id, payload: { ...payload, ...changes } },
    ]);

    expect(result).toMatchObject({
      accepted: [],
      rejected: [{ id, status: 403, code: 'not_owner' }],
    });
    expect(await fleet.listRows(`/fleet/feed/${entity}`)).toEqual(rows);
  });

  it("cannot add a point to the other driver's trip by claiming the trip", async () => {
    const trip = buildTrip({ driverId: 'driver-2', revision: 9 }, items[1].id);
    const point = buildTripPoint(trip.id, 1);

    const { rejected } = await teamDriver.uploadItems([trip, point]);

    expect(getIds(rejected)).toEqual([trip.id, point.id]);
    expect(getIds(await fleet.listRows('/fleet/feed/tripPoint'))).toEqual([items[2].id]);
  });
});
