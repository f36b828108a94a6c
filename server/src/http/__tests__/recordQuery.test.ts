import { buildFault, buildReading, buildTrip, getIds } from '../../__tests__/support/builders';
import { createFleetWithDriver, createTestFleet } from '../../__tests__/support/testFleet';

const TRIPS = {
  path: '/fleet/trips',
  buildItem: buildTrip,
  timeField: 'startedAt',
  finalState: 'ended',
};
const FAULTS = {
  path: '/fleet/faults',
  buildItem: buildFault,
  timeField: 'firstSeen',
  finalState: 'cleared',
};
const READINGS = { path: '/fleet/readings', buildItem: buildReading, timeField: 'ts' };

/** Uploads a record at midnight of 1, 2 and 3 May, and returns a function that lists their days. */
async function uploadDailyRecords({ path, buildItem, timeField, finalState }) {
  const { fleet, driver } = await createFleetWithDriver();
  const secondDriver = await fleet.addDriver(2);
  await driver.uploadItems([
    buildItem({ [timeField]: '2024-05-02T00:00:00Z' }),
    buildItem({ [timeField]: '2024-05-01T00:00:00Z', state: finalState }),
  ]);
  await secondDriver.uploadItems([
    buildItem({ [timeField]: '2024-05-03T00:00:00Z', driverId: 'driver-2', truckId: 'truck-2' }),
  ]);
  return async (query) =>
    (await fleet.listRows(path, query)).map((row) => new Date(row[timeField]).getUTCDate());
}

describe.each([TRIPS, FAULTS, READINGS])('GET $path', (list) => {
  let listDays;

  beforeAll(async () => {
    listDays = await uploadDailyRecords(list);
  });

  it.each([
    [{ truckId: 'truck-1' }, [1, 2]],
    [{ truckId: 'truck-9' }, []],
    [{ driverId: 'driver-2' }, [3]],
    [{ from: '2024-05-02T00:00:00Z' }, [2, 3]],
    [{ to: '2024-05-02T00:00:00Z' }, [1]],
    [{ from: '2024-05-02', to: '2024-05-02' }, [2]],
    [{ from: '0000-01-01', to: '9999-12-31' }, [1, 2, 3]],
    [{ from: '2024-05-02', limit: 1 }, [2, 3]],
  ])('filters by %j', async (query, expectedDays) => {
    expect((await listDays(query)).sort()).toEqual(expectedDays);
  });

  it('pages through rows that share one time', async () => {
    const { fleet, driver } = await createFleetWithDriver();
    const items = Array.from({ length: 5 }, () => list.buildItem());
    await driver.uploadItems(items);

    const rows = await fleet.listRows(list.path, { limit: 2 });

    expect(getIds(rows).sort()).toEqual(getIds(items).sort());
  });
});

describe.each([TRIPS, FAULTS])('GET $path', (list) => {
  let listDays;

  beforeAll(async () => {
    listDays = await uploadDailyRecords(list);
  });

  it('lists the newest first', async () => {
    expect(await listDays({ limit: 2 })).toEqual([3, 2, 1]);
  });

  it('filters by state', async () => {
    expect(await listDays({ state: 'active' })).toEqual([3, 2]);
  });
});

it('returns no cursor with the last page', async () => {
  const fleet = await createTestFleet();

  expect((await fleet.get('/fleet/trips')).body).toEqual({
    data: [],
    nextCursor: null,
    hasMore: false,
  });
});

it.each([
  ['limit=0', 'limit: '],
  ['limit=5001', 'limit: '],
  ['limit=ten', 'limit: '],
  ['state=cleared', 'state: '],
  ['from=yesterday', 'from: must be a date'],
  ['from=2024-05-09&to=2024-05-01', 'from: must not be later than "to"'],
  ['truckid=truck-1', 'Unrecognized key: "truckid"'],
  ['cursor=abc', 'cursor: '],
])('refuses the query %s', async (query, message) => {
  const fleet = await createTestFleet();

  const { status, body } = await fleet.get(`/fleet/trips?${query}`);

  expect(status).toBe(400);
  expect(body.error.message).toContain(message);
});
