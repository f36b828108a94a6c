import type { Profile, Truck } from '@cabsight/contract';

export const SEED_FLEET = { id: 'northstar', name: 'Northstar Freight' };

export const SEED_PASSWORD = 'cabsight-dev';

export const SEED_TRUCK: Truck = {
  id: 'truck-4411',
  fleetId: SEED_FLEET.id,
  unitNumber: '4411',
  make: 'Kenworth',
  model: 'T680',
  year: 2022,
  vin: '1XKYD49X0NJ004411',
  gatewayId: 'GW-4411',
};

export const DRIVER_WITH_TRUCK = {
  id: 'driver-1',
  username: 'driver1',
  displayName: 'Test Driver One',
  driverCode: 'D-1001',
};

export const DRIVER_WITHOUT_TRUCK = {
  id: 'driver-2',
  username: 'driver2',
  displayName: 'Test Driver Two',
  driverCode: 'D-1002',
};

export type SeedDriver = typeof DRIVER_WITH_TRUCK;

export function buildProfile(driver: SeedDriver, truck: Truck | null): Profile {
  return {
    driver: {
      id: driver.id,
      fleetId: SEED_FLEET.id,
      displayName: driver.displayName,
      driverCode: driver.driverCode,
      assignedTruckId: truck?.id ?? null,
      updatedAt: '2026-01-01T00:00:00.000Z',
    },
    fleetName: SEED_FLEET.name,
    truck,
  };
}
