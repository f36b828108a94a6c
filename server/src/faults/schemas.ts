import { faultPayloadSchema, idSchema } from '@cabsight/contract';
import { z } from 'zod';

import { recordQuerySchema } from '../http/recordQuery';

export const faultSchema = faultPayloadSchema
  .extend({ id: z.guid(), driverId: idSchema, feedPosition: z.int() })
  .meta({ id: 'Fault' });

export const faultQuerySchema = recordQuerySchema.safeExtend({
  state: faultPayloadSchema.shape.state.optional(),
});

export type Fault = z.infer<typeof faultSchema>;
export type FaultQuery = z.infer<typeof faultQuerySchema>;
