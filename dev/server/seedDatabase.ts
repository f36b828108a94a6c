import {
  assignTruck,
  createApiKey,
  createFleet,
  findFleet,
  upsertDriver,
  upsertTruck,
  type Database,
} from '@cabsight/server';

import {
  DRIVER_WITH_TRUCK,
  DRIVER_WITHOUT_TRUCK,
  SEED_FLEET,
  SEED_PASSWORD,
  SEED_TRUCK,
} from '../seedData';

/** Keys are stored hashed, so each run needs a new one to print. */
async function issueApiKey(database: Database): Promise<string> {
  if (await findFleet(database, SEED_FLEET.id)) {
    return (await createApiKey(database, SEED_FLEET.id)).text;
  }
  return (await createFleet(database, SEED_FLEET)).apiKey;
}

/** Creates or restores the test logins, keeping synced data. Returns a Fleet API key. */
export async function seedDatabase(database: Database): Promise<string> {
  const apiKey = await issueApiKey(database);
  await upsertTruck(database, SEED_FLEET.id, SEED_TRUCK.id, SEED_TRUCK);
  for (const { id, ...driver } of [DRIVER_WITH_TRUCK, DRIVER_WITHOUT_TRUCK]) {
    await upsertDriver(database, SEED_FLEET.id, id, {
      ...driver,
      password: SEED_PASSWORD,
      isActive: true,
    });
  }
  await assignTruck(database, SEED_FLEET.id, DRIVER_WITH_TRUCK.id, SEED_TRUCK.id);
  await assignTruck(database, SEED_FLEET.id, DRIVER_WITHOUT_TRUCK.id, null);
  return apiKey;
}
