import {
  faultPayloadSchema,
  MAX_BATCH_SIZE,
  readingPayloadSchema,
  tripPayloadSchema,
  tripPointPayloadSchema,
} from '@cabsight/contract';
import { z } from 'zod';

export const syncItemSchema = z.discriminatedUnion('entity', [
  z.object({ entity: z.literal('reading'), id: z.guid(), payload: readingPayloadSchema }),
  z.object({ entity: z.literal('trip'), id: z.guid(), payload: tripPayloadSchema }),
  z.object({
    entity: z.literal('tripPoint'),
    id: z.string().describe('`<tripId>:<seq>`'),
    payload: tripPointPayloadSchema,
  }),
  z.object({ entity: z.literal('fault'), id: z.guid(), payload: faultPayloadSchema }),
]);

function createBatchSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<{ items: Item[] }> {
  return z.object({ items: z.array(itemSchema).max(MAX_BATCH_SIZE) });
}

/** A batch whose items are all valid, as the OpenAPI document shows it. */
export const syncBatchSchema = createBatchSchema(syncItemSchema);

/** Leaves the items unchecked, so that each can be validated, and rejected, alone. */
export const syncEnvelopeSchema = createBatchSchema(z.unknown());
