import { syncBatchResponseSchema } from '@cabsight/contract';
import { createRoute } from '@hono/zod-openapi';
import type { Logger } from 'pino';

import type { Database } from '../database/database';
import { limitBodySize, readJsonBody } from '../http/body';
import { createValidationError } from '../http/errors';
import {
  createRouter,
  describeBody,
  describeResponse,
  DRIVER_ROUTE,
  ERROR_RESPONSES,
  type Router,
} from '../http/router';
import { syncBatchSchema, syncEnvelopeSchema } from './schemas';
import { storeBatch } from './storeBatch';

const MAX_BATCH_BYTES = 1024 * 1024;

const batchRoute = createRoute({
  ...DRIVER_ROUTE,
  method: 'post',
  path: '/sync/batch',
  operationId: 'uploadBatch',
  summary: 'Upload records',
  description: 'The body may have `Content-Encoding: gzip`. An invalid item is rejected alone.',
  request: { body: describeBody(syncBatchSchema) },
  responses: {
    200: describeResponse('An id in neither list must be sent again.', syncBatchResponseSchema),
    ...ERROR_RESPONSES,
  },
});

export function createSyncRoutes(database: Database, logger: Logger): Router {
  const router = createRouter();

  // The validator of `router.openapi` reads no gzip, and would refuse a batch for one bad item.
  router.openAPIRegistry.registerPath(batchRoute);
  router.post(batchRoute.path, limitBodySize(MAX_BATCH_BYTES), async (context) => {
    const batch = syncEnvelopeSchema.safeParse(await readJsonBody(context.req, MAX_BATCH_BYTES));
    if (!batch.success) throw createValidationError(batch.error, 'body');

    const { fleetId, driverId, truckIds } = context.var;
    const result = await storeBatch(database, { fleetId, driverId, truckIds }, batch.data.items);
    if (result.rejected.length > 0) {
      const codes = [...new Set(result.rejected.map((item) => item.code))];
      logger.warn({ fleetId, driverId, count: result.rejected.length, codes }, 'items rejected');
    }
    return context.json(result);
  });

  return router;
}
