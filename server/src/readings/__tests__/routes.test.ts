import { buildReading, getIds } from '../../__tests__/support/builders';
import { createFleetWithDriver } from '../../__tests__/support/testFleet';

it.each([1, 2, 3, 5])('lists by truck, then oldest first, in pages of %i', async (limit) => {
  const { fleet, driver } = await createFleetWithDriver();
  const secondDriver = await fleet.addDriver(2);
  const readings = [
    buildReading({ truckId: 'truck-1', ts: '2024-05-02T00:00:00Z' }),
    buildReading({ truckId: 'truck-1', ts: '2024-05-04T00:00:00Z' }),
    buildReading({ truckId: 'truck-2', ts: '2024-05-01T00:00:00Z' }),
    buildReading({ truckId: 'truck-2', ts: '2024-05-04T00:00:00Z' }),
  ];
  await secondDriver.uploadItems([readings[3], readings[2]]);
  await driver.uploadItems([readings[1], readings[0]]);

  expect(getIds(await fleet.listRows('/fleet/readings', { limit }))).toEqual(getIds(readings));
});
