import { buildFault, buildReading, buildTruck, getIds } from '../../__tests__/support/builders';
import { createTestFleet } from '../../__tests__/support/testFleet';

let fleet;

beforeEach(async () => {
  fleet = await createTestFleet();
});

function putTruck(number, overrides = {}) {
  return fleet.put(`/fleet/trucks/truck-${number}`, buildTruck(number, overrides));
}

describe('PUT /fleet/trucks/{truckId}', () => {
  it('replaces the fields of an existing truck', async () => {
    await putTruck(1);
    const changes = buildTruck(2, { make: 'Kenworth', model: 'T680', year: 2025 });

    await putTruck(1, changes);

    expect(await fleet.listRows('/fleet/trucks')).toEqual([
      { id: 'truck-1', fleetId: fleet.id, ...changes, latestReading: null, activeFaultCount: 0 },
    ]);
  });

  it('accepts the same new truck from concurrent requests', async () => {
    const responses = await Promise.all([1, 1, 1, 1].map((number) => putTruck(number)));

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
  });

  it.each([
    ['vin', ' 4v4 nc9eh5-mn000001\n', '4V4NC9EH5MN000001'],
    ['gatewayId', '\u00a0GW-4411 ', 'GW-4411'],
  ])('stores the %s %j as %j', async (field, value, expectedValue) => {
    await putTruck(1, { [field]: value });

    expect(await fleet.listRows('/fleet/trucks')).toMatchObject([{ [field]: expectedValue }]);
  });

  it.each([
    [{ vin: '4v4nc9eh5mn000001' }, 'vin: "4V4NC9EH5MN000001" is already in use in this fleet'],
    [{ gatewayId: ' GW-1' }, 'gatewayId: "GW-1" is already in use in this fleet'],
  ])('refuses the duplicate %j with 409', async (overrides, message) => {
    await putTruck(1);

    const response = await putTruck(2, overrides);

    expect(response).toMatchObject({
      status: 409,
      body: { error: { code: 'duplicate', message } },
    });
  });

  it.each([
    ['vin', '4V4NC9EH5MN00001'],
    ['year', 23],
    ['make', '  '],
    ['gatewayId', 'G'.repeat(65)],
    ['unitNumber', undefined],
  ])('names the invalid %s %j', async (field, value) => {
    const { status, body } = await putTruck(1, { [field]: value });

    expect(status).toBe(400);
    expect(body.error.message).toMatch(new RegExp(`^${field}: `));
  });

  it('takes an id with URL-encoded characters', async () => {
    const { body } = await fleet.put('/fleet/trucks/Depot%202%2F%C3%84', buildTruck());

    expect(body.id).toBe('Depot 2/Ä');
  });
});

describe('GET /fleet/trucks', () => {
  async function getTruckAfterUpload(items) {
    const driver = await fleet.addDriver(1);
    await driver.uploadItems(items);
    return (await fleet.listRows('/fleet/trucks'))[0];
  }

  it('pages by id', async () => {
    await Promise.all([3, 1, 2].map((number) => putTruck(number)));

    expect(getIds(await fleet.listRows('/fleet/trucks', { limit: 2 }))).toEqual([
      'truck-1',
      'truck-2',
      'truck-3',
    ]);
  });

  it.each([
    ['an older reading that is uploaded later', '2024-05-01T00:00:00Z'],
    ['a reading from the future', '2099-01-01T00:00:00Z'],
  ])('keeps the latest reading despite %s', async (_, ts) => {
    const reading = buildReading();

    const truck = await getTruckAfterUpload([reading, buildReading({ ts })]);

    expect(truck.latestReading).toMatchObject({ id: reading.id, ...reading.payload });
  });

  it.each([
    ['two pairs', 2, [{ fmi: 0 }, { fmi: 16 }]],
    ['one pair reported twice', 1, [{}, {}]],
    ['a cleared fault', 0, [{ state: 'cleared' }]],
    ['a fault seen 3 min before the reading', 1, [{ lastSeen: '2024-05-02T10:12:00Z' }]],
    ['a fault seen earlier than that', 0, [{ lastSeen: '2024-05-02T10:11:59Z' }]],
    ['a fault seen just after the reading', 1, [{ lastSeen: '2024-05-02T10:15:29Z' }]],
    ['a fault from the future', 0, [{ lastSeen: '2099-01-01T00:00:00Z' }]],
  ])('counts %s as %i active', async (_, expectedCount, faults) => {
    const reading = buildReading({ ts: '2024-05-02T10:15:00Z' });

    const truck = await getTruckAfterUpload([reading, ...faults.map((fault) => buildFault(fault))]);

    expect(truck.activeFaultCount).toBe(expectedCount);
  });

  it("does not count the faults of another fleet's truck with the same id", async () => {
    const otherDriver = await (await createTestFleet()).addDriver(1);
    await otherDriver.uploadItems([buildFault()]);

    expect((await getTruckAfterUpload([buildReading()])).activeFaultCount).toBe(0);
  });
});
