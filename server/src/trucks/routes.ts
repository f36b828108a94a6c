import { idSchema, truckSchema } from '@cabsight/contract';
import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';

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
import { listTrucks, upsertTruck } from './queries';
import { truckInputSchema, truckStatusSchema } from './schemas';

const putRoute = createRoute({
  ...FLEET_ROUTE,
  method: 'put',
  path: '/fleet/trucks/{truckId}',
  operationId: 'putTruck',
  summary: 'Create or update a truck',
  request: { params: z.object({ truckId: idSchema }), body: describeBody(truckInputSchema) },
  responses: { 200: describeResponse('The truck as stored.', truckSchema), ...ERROR_RESPONSES },
});

const listRoute = createRoute({
  ...FLEET_ROUTE,
  method: 'get',
  path: '/fleet/trucks',
  operationId: 'listTrucks',
  summary: 'List trucks by id, with their current status',
  request: { query: pageQuerySchema },
  responses: {
    200: describeResponse('A page of trucks.', createPageSchema(truckStatusSchema)),
    ...ERROR_RESPONSES,
  },
});

export function createTruckRoutes(database: Database): Router {
  const router = createRouter();

  router.openapi(putRoute, async (context) => {
    const { truckId } = context.req.valid('param');
    const input = context.req.valid('json');
    return context.json(await upsertTruck(database, context.get('fleetId'), truckId, input), 200);
  });

  router.openapi(listRoute, async (context) => {
    const page = await listTrucks(database, context.get('fleetId'), context.req.valid('query'));
    return context.json(page, 200);
  });

  return router;
}
