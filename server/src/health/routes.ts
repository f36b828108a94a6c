import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';

import type { Database } from '../database/database';
import { createRouter, describeResponse, ERROR_RESPONSES, type Router } from '../http/router';

const healthRoute = createRoute({
  tags: ['Operation'],
  security: [],
  method: 'get',
  path: '/health',
  operationId: 'checkHealth',
  summary: 'Check that the server reaches its database',
  responses: {
    200: describeResponse('The database answers.', z.object({ status: z.literal('ok') })),
    503: ERROR_RESPONSES[503],
  },
});

export function createHealthRoutes(database: Database): Router {
  const router = createRouter();

  router.openapi(healthRoute, async (context) => {
    await database.query('SELECT 1');
    return context.json({ status: 'ok' as const }, 200);
  });

  return router;
}
