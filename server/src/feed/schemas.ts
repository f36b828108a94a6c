import { z } from 'zod';

import { faultSchema } from '../faults/schemas';
import { readingSchema } from '../readings/schemas';
import { tripPointSchema, tripSchema } from '../trips/schemas';

export const feedParamsSchema = z.object({
  entity: z.enum(['reading', 'trip', 'tripPoint', 'fault']),
});

const feedRowSchema = z.union([readingSchema, tripSchema, tripPointSchema, faultSchema]);

export const feedPageSchema = z.object({
  data: z.array(feedRowSchema),
  nextCursor: z.string(),
  hasMore: z.boolean(),
});

export type FeedPage = z.infer<typeof feedPageSchema>;
