import { createTextSchema, idSchema, truckSchema } from '@cabsight/contract';
import { z } from 'zod';

import { readingSchema } from '../readings/schemas';

const vinSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, '').toUpperCase())
  .regex(/^[A-Z0-9]{17}$/, 'must have 17 letters and digits')
  .describe('Spaces, hyphens and letter case are ignored.');

export const truckInputSchema = z.object({
  unitNumber: createTextSchema(64),
  make: createTextSchema(64),
  model: createTextSchema(64),
  year: z.int().min(1900).max(2100),
  vin: vinSchema,
  gatewayId: idSchema,
});

export const truckStatusSchema = truckSchema.extend({
  // `nullable()` would make the document's shared Reading schema nullable everywhere.
  latestReading: z.union([readingSchema, z.null()]),
  activeFaultCount: z.int(),
});

export type TruckInput = z.infer<typeof truckInputSchema>;
export type TruckStatus = z.infer<typeof truckStatusSchema>;
