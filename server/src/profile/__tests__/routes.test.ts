import { createFleetWithDriver } from '../../__tests__/support/testFleet';

it('returns the driver with the fleet name and the assigned truck', async () => {
  const { fleet, driver } = await createFleetWithDriver();

  const { body } = await driver.getProfile();

  expect(body).toEqual({
    driver: {
      id: 'driver-1',
      fleetId: fleet.id,
      displayName: 'Driver 1',
      driverCode: 'D-1',
      assignedTruckId: 'truck-1',
      updatedAt: expect.stringMatching(/^20.+T.+Z$/),
    },
    fleetName: 'Northline Freight',
    truck: {
      id: 'truck-1',
      fleetId: fleet.id,
      unitNumber: 'Unit 1',
      make: 'Volvo',
      model: 'VNL 860',
      year: 2023,
      vin: '4V4NC9EH5MN000001',
      gatewayId: 'GW-1',
    },
  });
});

it.each([{ truckId: null }, null])(
  'returns no truck after the assignment %j',
  async (assignment) => {
    const { fleet, driver } = await createFleetWithDriver();
    await fleet.put('/fleet/drivers/driver-1/assignment', assignment);

    const { body } = await driver.getProfile();

    expect(body).toMatchObject({ driver: { assignedTruckId: null }, truck: null });
  },
);
