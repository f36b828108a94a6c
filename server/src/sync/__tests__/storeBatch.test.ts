import { randomUUID } from 'node:crypto';

import {
  buildFault,
  buildMixedItems,
  buildReading,
  buildTrip,
  buildTripPoint,
  getIds,
} from '../../__tests__/support/builders';
import { createFleetWithDriver } from '../../__tests__/support/testFleet';

const MIXED_ITEMS = buildMixedItems();

let fleet;
let driver;

beforeEach(async () => {
  ({ fleet, driver } = await createFleetWithDriver());
});

function listStoredRows(entity) {
  return fleet.listRows(`/fleet/feed/${entity}`);
}

describe.each(MIXED_ITEMS)('a $entity', ({ entity, id, payload }) => {
  it('is stored field for field', async () => {
    await driver.uploadItems(MIXED_ITEMS);

    expect(await listStoredRows(entity)).toMatchObject([{ id, ...payload }]);
  });

  it('is accepted again without a change', async () => {
    await driver.uploadItems(MIXED_ITEMS);
    const rows = await listStoredRows(entity);
    const changes = { speedKph: 1, distanceKm: 1, occurrences: 1 };

    const result = await driver.uploadItems([{ entity, id, payload: { ...payload, ...changes } }]);

    expect(result).toEqual({ accepted: [id], rejected: [] });
    expect(await listStoredRows(entity)).toEqual(rows);
  });

  it('is stored once when a batch has it in both letter cases', async () => {
    const items = [...MIXED_ITEMS, { entity, id: id.toUpperCase(), payload }];

    const result = await driver.uploadItems(items);

    expect(result).toEqual({ accepted: getIds(items), rejected: [] });
    expect(getIds(await listStoredRows(entity))).toEqual([id]);
  });

  it('is accepted under the upper-case id that repeats it', async () => {
    await driver.uploadItems(MIXED_ITEMS);

    const { accepted } = await driver.uploadItems([{ entity, id: id.toUpperCase(), payload }]);

    expect(accepted).toEqual([id.toUpperCase()]);
  });
});

describe.each([
  {
    entity: 'trip',
    buildItem: buildTrip,
    changes: {
      state: 'ended',
      startedAt: '2024-05-02T09:00:00.000Z',
      endedAt: '2024-05-02T11:00:00.000Z',
      startOdometerKm: 1,
      endOdometerKm: 2,
      distanceKm: 3,
      distanceSource: 'gps',
      durationSec: 4,
      movingSec: 5,
      idlingSec: 6,
      topSpeedKph: 7,
    },
  },
  {
    entity: 'fault',
    buildItem: buildFault,
    changes: {
      state: 'cleared',
      sourceAddress: 3,
      lastSeen: '2024-05-02T10:59:00.000Z',
      clearedAt: '2024-05-02T11:00:00.000Z',
      occurrences: 5,
    },
  },
])('revisions of a $entity', ({ entity, buildItem, changes }) => {
  const older = buildItem();
  const newer = buildItem({ ...changes, revision: 2 }, older.id);

  it.each([
    ['in order', [[older], [newer]]],
    ['out of order', [[newer], [older]]],
    ['in one batch', [[older, newer]]],
    ['in one batch, newest first', [[newer, older]]],
  ])('leave the newest when sent %s', async (_, batches) => {
    for (const batch of batches) {
      expect((await driver.uploadItems(batch)).accepted).toEqual(getIds(batch));
    }

    expect(await listStoredRows(entity)).toMatchObject([newer.payload]);
  });
});

it('accepts an empty batch', async () => {
  expect(await driver.uploadItems([])).toEqual({ accepted: [], rejected: [] });
});

it('accepts every copy of a batch that is sent concurrently', async () => {
  const batches = [MIXED_ITEMS, MIXED_ITEMS.toReversed(), MIXED_ITEMS, MIXED_ITEMS.toReversed()];

  const results = await Promise.all(batches.map((batch) => driver.uploadItems(batch)));

  expect(results.map(({ accepted }) => accepted)).toEqual(batches.map(getIds));
});

it('accepts a point that precedes its trip in the batch', async () => {
  const trip = buildTrip();
  const point = buildTripPoint(trip.id.toUpperCase());

  expect((await driver.uploadItems([point, trip])).accepted).toEqual([point.id, trip.id]);
});

it('accepts a point whose trip came in an earlier batch', async () => {
  const trip = buildTrip();
  const point = buildTripPoint(trip.id);
  await driver.uploadItems([trip]);

  expect((await driver.uploadItems([point])).accepted).toEqual([point.id]);
});

it('leaves a point whose trip has not arrived out of both lists', async () => {
  const reading = buildReading();

  const result = await driver.uploadItems([buildTripPoint(randomUUID()), reading]);

  expect(result).toEqual({ accepted: [reading.id], rejected: [] });
  expect(await listStoredRows('tripPoint')).toEqual([]);
});

it('accepts a trip that ends before it starts, as after the clock is set back', async () => {
  const trip = buildTrip({ state: 'ended', endedAt: '2024-05-02T09:00:00Z' });

  expect((await driver.uploadItems([trip])).accepted).toEqual([trip.id]);
});

it.each([
  ['speedKph', 1e-320, 1e-320],
  ['speedKph', 5e-324, 5e-324],
  ['speedKph', 0.1 + 0.2, 0.30000000000000004],
  ['odometerKm', 20_999_999.995, 20_999_999.995],
  ['rpm', null, null],
  ['rpm', undefined, null],
  ['ts', '2024-05-02T05:15:03-05:00', '2024-05-02T10:15:03.000Z'],
  ['ts', '2024-05-02T10:15:03.123456789Z', '2024-05-02T10:15:03.123Z'],
  ['driverId', 'driver-2', 'driver-1'],
  ['unknownField', 'a\0b', undefined],
])("stores a reading's %s of %j as %j", async (field, value, expectedValue) => {
  await driver.uploadItems([buildReading({ [field]: value })]);

  const [reading] = await listStoredRows('reading');
  expect(reading[field]).toBe(expectedValue);
});
