import { createRoute } from '@hono/zod-openapi';

import type { Database } from '../database/database';
import { createPageSchema } from '../http/paging';
import {
  createRouter,
  describeResponse,
  ERROR_RESPONSES,
  FLEET_ROUTE,
  type Router,
} from '../http/router';
import { listFaults } from './queries';
import { faultQuerySchema, faultSchema } from './schemas';

const listRoute = createRoute({
  ...FLEET_ROUTE,
  method: 'get',
  path: '/fleet/faults',
  operationId: 'listFaults',
  summary: 'List faults, newest first',
  request: { query: faultQuerySchema },
  responses: {
    200: describeResponse('A page of faults.', createPageSchema(faultSchema)),
    ...ERROR_RESPONSES,
  },
});

export function createFaultRoutes(database: Database): Router {
  const router = createRouter();

  router.openapi(listRoute, async (context) => {
    const page = await listFaults(database, context.get('fleetId'), context.req.valid('query'));
    return context.json(page, 200);
  });

  return router;
}
