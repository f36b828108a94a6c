import {
  buildDriver,
  buildReading,
  buildTruck,
  getIds,
  PASSWORD,
} from '../../__tests__/support/builders';
import { createTestFleet } from '../../__tests__/support/testFleet';

let fleet;

beforeEach(async () => {
  fleet = await createTestFleet();
});

function putDriver(number, overrides = {}) {
  return fleet.put(`/fleet/drivers/driver-${number}`, buildDriver(number, overrides));
}

describe('PUT /fleet/drivers/{driverId}', () => {
  it('returns the driver without the password', async () => {
    const { body } = await putDriver(1, { password: PASSWORD });

    expect(body).toEqual({
      id: 'driver-1',
      fleetId: fleet.id,
      username: 'user1',
      displayName: 'Driver 1',
      driverCode: 'D-1',
      isActive: true,
      hasPassword: true,
      assignedTruckId: null,
      updatedAt: expect.any(String),
      lastSyncAt: null,
    });
  });

  it('keeps the password when none is given', async () => {
    await putDriver(1, { password: PASSWORD });

    await putDriver(1, { username: 'renamed' });

    expect((await fleet.logIn({ username: 'renamed' })).status).toBe(200);
  });

  it('replaces the password with a new one', async () => {
    await putDriver(1, { password: PASSWORD });

    await putDriver(1, { password: 'a new password' });

    expect((await fleet.logIn()).status).toBe(401);
    expect((await fleet.logIn({ password: 'a new password' })).status).toBe(200);
  });

  it('keeps a driver inactive when isActive is not given', async () => {
    await putDriver(1, { isActive: false });

    expect((await putDriver(1)).body.isActive).toBe(false);
  });

  it('refuses a username that differs from another only in letter case', async () => {
    await putDriver(1);

    const { status, body } = await putDriver(2, { username: ' USER1 ' });

    expect(status).toBe(409);
    expect(body.error.message).toBe('username: "USER1" is already in use in this fleet');
  });

  it('refuses a password of 7 characters', async () => {
    const { body } = await putDriver(1, { password: '1234567' });

    expect(body.error.message).toBe('password: Too small: expected string to have >=8 characters');
  });
});

describe('PUT /fleet/drivers/{driverId}/assignment', () => {
  it('lets team drivers share a truck', async () => {
    await fleet.addDriver(1, 1);
    await fleet.addDriver(2, 1);

    expect(await fleet.listRows('/fleet/drivers')).toMatchObject([
      { assignedTruckId: 'truck-1' },
      { assignedTruckId: 'truck-1' },
    ]);
  });

  it.each([
    ['driver-9', { truckId: 'truck-1' }, 404, 'driverId: "driver-9" does not exist in this fleet'],
    ['driver-1', { truckId: 'truck-9' }, 404, 'truckId: "truck-9" does not exist in this fleet'],
    ['driver-1', {}, 400, 'truckId: Invalid input: expected string, received undefined'],
  ])('refuses to give %s the assignment %j', async (driverId, assignment, status, message) => {
    await putDriver(1);
    await fleet.put('/fleet/trucks/truck-1', buildTruck());

    const response = await fleet.put(`/fleet/drivers/${driverId}/assignment`, assignment);

    expect(response).toMatchObject({ status, body: { error: { message } } });
  });
});

describe('GET /fleet/drivers', () => {
  it('pages by id', async () => {
    await Promise.all([3, 1, 2].map((number) => putDriver(number)));

    expect(getIds(await fleet.listRows('/fleet/drivers', { limit: 2 }))).toEqual([
      'driver-1',
      'driver-2',
      'driver-3',
    ]);
  });

  it('gives a lastSyncAt only to the driver who uploaded', async () => {
    const driver = await fleet.addDriver(1);
    await putDriver(2);

    await driver.uploadItems([buildReading()]);

    expect(await fleet.listRows('/fleet/drivers')).toMatchObject([
      { lastSyncAt: expect.stringMatching(/Z$/) },
      { lastSyncAt: null },
    ]);
  });
});
