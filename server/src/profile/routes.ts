import { profileSchema } from '@cabsight/contract';
import { createRoute } from '@hono/zod-openapi';

import type { Database } from '../database/database';
import { getDriver } from '../drivers/queries';
import { findFleet } from '../fleets/queries';
import {
  createRouter,
  describeResponse,
  DRIVER_ROUTE,
  ERROR_RESPONSES,
  type Router,
} from '../http/router';
import { findTruck } from '../trucks/queries';

const profileRoute = createRoute({
  ...DRIVER_ROUTE,
  method: 'get',
  path: '/me',
  operationId: 'getProfile',
  summary: 'Get the signed-in driver and the assigned truck',
  responses: { 200: describeResponse('The profile.', profileSchema), ...ERROR_RESPONSES },
});

export function createProfileRoutes(database: Database): Router {
  const router = createRouter();

  router.openapi(profileRoute, async (context) => {
    const { fleetId, driverId } = context.var;
    const fleet = await findFleet(database, fleetId);
    const driver = await getDriver(database, fleetId, driverId);
    const truckId = driver.assignedTruckId;
    const truck = truckId === null ? null : await findTruck(database, fleetId, truckId);
    // Parsing drops the driver's fields that are only for the fleet.
    return context.json(profileSchema.parse({ driver, fleetName: fleet?.name, truck }), 200);
  });

  return router;
}
