import { idSchema, readingPayloadSchema } from '@cabsight/contract';
import { z } from 'zod';

export const readingSchema = readingPayloadSchema
  .extend({ id: z.guid(), driverId: idSchema, feedPosition: z.int() })
  .meta({ id: 'Reading' });

export type Reading = z.infer<typeof readingSchema>;
