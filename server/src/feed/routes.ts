import { createRoute } from '@hono/zod-openapi';
import type { TypedResponse } from 'hono';

import type { Database } from '../database/database';
import { pageQuerySchema } from '../http/paging';
import {
  createRouter,
  describeResponse,
  ERROR_RESPONSES,
  FLEET_ROUTE,
  type Router,
} from '../http/router';
import { readFeedJson } from './queries';
import { type FeedPage, feedPageSchema, feedParamsSchema } from './schemas';

const feedRoute = createRoute({
  ...FLEET_ROUTE,
  method: 'get',
  path: '/fleet/feed/{entity}',
  operationId: 'readFeed',
  summary: 'Read every row written since a cursor',
  request: { params: feedParamsSchema, query: pageQuerySchema },
  responses: {
    200: describeResponse('Rows in the order of their latest write.', feedPageSchema),
    ...ERROR_RESPONSES,
  },
});

export function createFeedRoutes(database: Database): Router {
  const router = createRouter();

  router.openapi(feedRoute, async (context) => {
    const { entity } = context.req.valid('param');
    const query = context.req.valid('query');
    const json = await readFeedJson(database, context.get('fleetId'), entity, query);
    // A page is megabytes long, and is sent faster as a Buffer than as a string.
    const response = context.newResponse(Buffer.from(json), 200, {
      'Content-Type': 'application/json',
    });
    return response as Response & TypedResponse<FeedPage, 200, 'json'>;
  });

  return router;
}
