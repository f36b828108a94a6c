import { tripPayloadSchema, tripPointPayloadSchema } from '@cabsight/contract';
import { z } from 'zod';

import { recordQuerySchema } from '../http/recordQuery';

export const tripSchema = tripPayloadSchema
  .extend({ id: z.guid(), feedPosition: z.int() })
  .meta({ id: 'Trip' });

export const tripPointSchema = tripPointPayloadSchema
  .extend({ id: z.string(), feedPosition: z.int() })
  .meta({ id: 'TripPoint' });

export const tripQuerySchema = recordQuerySchema.safeExtend({
  state: tripPayloadSchema.shape.state.optional(),
});

const positionSchema = z.array(z.number()).length(2).describe('Longitude, then latitude.');

export const routeFeatureSchema = z.object({
  type: z.literal('Feature'),
  id: z.guid(),
  geometry: z
    .discriminatedUnion('type', [
      z.object({ type: z.literal('LineString'), coordinates: z.array(positionSchema).min(2) }),
      z.object({ type: z.literal('Point'), coordinates: positionSchema }),
    ])
    .nullable(),
  properties: tripSchema,
});

export type Trip = z.infer<typeof tripSchema>;
export type TripQuery = z.infer<typeof tripQuerySchema>;
export type Position = z.infer<typeof positionSchema>;
export type RouteFeature = z.infer<typeof routeFeatureSchema>;
