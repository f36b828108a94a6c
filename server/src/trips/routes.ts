import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';

import type { Database } from '../database/database';
import { createNotFoundError } from '../http/errors';
import { createPageSchema } from '../http/paging';
import {
  createRouter,
  describeResponse,
  ERROR_RESPONSES,
  FLEET_ROUTE,
  type Router,
} from '../http/router';
import { findTrip, listTripPositions, listTrips } from './queries';
import {
  type Position,
  type RouteFeature,
  routeFeatureSchema,
  tripQuerySchema,
  tripSchema,
} from './schemas';

const listRoute = createRoute({
  ...FLEET_ROUTE,
  method: 'get',
  path: '/fleet/trips',
  operationId: 'listTrips',
  summary: 'List trips, newest first',
  request: { query: tripQuerySchema },
  responses: {
    200: describeResponse('A page of trips.', createPageSchema(tripSchema)),
    ...ERROR_RESPONSES,
  },
});

const geoJsonRoute = createRoute({
  ...FLEET_ROUTE,
  method: 'get',
  path: '/fleet/trips/{tripId}/route',
  operationId: 'getTripRoute',
  summary: "Get a trip's route",
  request: { params: z.object({ tripId: z.guid() }) },
  responses: {
    200: describeResponse('A GeoJSON Feature.', routeFeatureSchema),
    ...ERROR_RESPONSES,
  },
});

/** A GeoJSON LineString needs two positions or more. */
function buildGeometry(positions: Position[]): RouteFeature['geometry'] {
  const [firstPosition] = positions;
  if (!firstPosition) return null;
  if (positions.length === 1) return { type: 'Point', coordinates: firstPosition };
  return { type: 'LineString', coordinates: positions };
}

export function createTripRoutes(database: Database): Router {
  const router = createRouter();

  router.openapi(listRoute, async (context) => {
    const page = await listTrips(database, context.get('fleetId'), context.req.valid('query'));
    return context.json(page, 200);
  });

  router.openapi(geoJsonRoute, async (context) => {
    const fleetId = context.get('fleetId');
    const { tripId } = context.req.valid('param');
    const trip = await findTrip(database, fleetId, tripId);
    if (!trip) throw createNotFoundError('tripId', tripId);
    const geometry = buildGeometry(await listTripPositions(database, fleetId, tripId));
    return context.json({ type: 'Feature' as const, id: trip.id, geometry, properties: trip }, 200);
  });

  return router;
}
