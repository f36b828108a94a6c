import { idSchema } from '@cabsight/contract';
import { z } from 'zod';

import { pageQuerySchema } from './paging';
import { endTimeSchema, startTimeSchema } from './timeBounds';

/** The filters that the lists of trips, faults and readings share. */
export const recordQuerySchema = pageQuerySchema
  .extend({
    truckId: idSchema.optional(),
    driverId: idSchema.optional(),
    from: startTimeSchema.optional().describe('Inclusive. A time with an offset, or a UTC date.'),
    to: endTimeSchema.optional().describe('Exclusive. A bare date includes that whole UTC day.'),
  })
  .refine(({ from, to }) => !(from && to && from > to), {
    path: ['from'],
    error: 'must not be later than "to"',
  });

export type RecordQuery = z.infer<typeof recordQuerySchema>;

/** The sort key of a list that is ordered by time, then id. */
export const timeKeySchema = z.object({ time: startTimeSchema, id: z.guid() });
