import { createRoute } from '@hono/zod-openapi';

import type { Database } from '../database/database';
import { createPageSchema } from '../http/paging';
import { recordQuerySchema } from '../http/recordQuery';
import {
  createRouter,
  describeResponse,
  ERROR_RESPONSES,
  FLEET_ROUTE,
  type Router,
} from '../http/router';
import { listReadings } from './queries';
import { readingSchema } from './schemas';

const listRoute = createRoute({
  ...FLEET_ROUTE,
  method: 'get',
  path: '/fleet/readings',
  operationId: 'listReadings',
  summary: 'List readings by truck, oldest first',
  request: { query: recordQuerySchema },
  responses: {
    200: describeResponse('A page of readings.', createPageSchema(readingSchema)),
    ...ERROR_RESPONSES,
  },
});

export function createReadingRoutes(database: Database): Router {
  const router = createRouter();

  router.openapi(listRoute, async (context) => {
    const page = await listReadings(database, context.get('fleetId'), context.req.valid('query'));
    return context.json(page, 200);
  });

  return router;
}
