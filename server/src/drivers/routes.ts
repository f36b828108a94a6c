import { createRoute } from '@hono/zod-openapi';

import type { Database } from '../database/database';
import { createPageSchema, pageQuerySchema } from '../http/paging';
import {
  createRouter,
  describeBody,
  describeResponse,
  ERROR_RESPONSES,
  FLEET_ROUTE,
  type Router,
} from '../http/router';
import { assignTruck, listDrivers } from './queries';
import {
  assignmentInputSchema,
  driverInputSchema,
  driverParamsSchema,
  fleetDriverSchema,
} from './schemas';
import { upsertDriver } from './upsertDriver';

const driverResponses = {
  200: describeResponse('The driver as stored.', fleetDriverSchema),
  ...ERROR_RESPONSES,
};

const putRoute = createRoute({
  ...FLEET_ROUTE,
  method: 'put',
  path: '/fleet/drivers/{driverId}',
  operationId: 'putDriver',
  summary: 'Create or update a driver',
  description: "A new password or `isActive: false` ends the driver's sessions at once.",
  request: { params: driverParamsSchema, body: describeBody(driverInputSchema) },
  responses: driverResponses,
});

const assignmentRoute = createRoute({
  ...FLEET_ROUTE,
  method: 'put',
  path: '/fleet/drivers/{driverId}/assignment',
  operationId: 'putAssignment',
  summary: 'Assign a truck to a driver, or none',
  request: { params: driverParamsSchema, body: describeBody(assignmentInputSchema) },
  responses: driverResponses,
});

const listRoute = createRoute({
  ...FLEET_ROUTE,
  method: 'get',
  path: '/fleet/drivers',
  operationId: 'listDrivers',
  summary: 'List drivers by id',
  request: { query: pageQuerySchema },
  responses: {
    200: describeResponse('A page of drivers.', createPageSchema(fleetDriverSchema)),
    ...ERROR_RESPONSES,
  },
});

export function createDriverRoutes(database: Database): Router {
  const router = createRouter();

  router.openapi(putRoute, async (context) => {
    const { driverId } = context.req.valid('param');
    const input = context.req.valid('json');
    return context.json(await upsertDriver(database, context.get('fleetId'), driverId, input), 200);
  });

  router.openapi(assignmentRoute, async (context) => {
    const { driverId } = context.req.valid('param');
    const truckId = context.req.valid('json')?.truckId ?? null;
    const driver = await assignTruck(database, context.get('fleetId'), driverId, truckId);
    return context.json(driver, 200);
  });

  router.openapi(listRoute, async (context) => {
    const page = await listDrivers(database, context.get('fleetId'), context.req.valid('query'));
    return context.json(page, 200);
  });

  return router;
}
