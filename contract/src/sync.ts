import { z } from 'zod';

import type { FaultPayload, ReadingPayload, TripPayload, TripPointPayload } from './records';

export const MAX_BATCH_SIZE = 200;

/** One item of `POST /sync/batch`. */
export type SyncItem =
  | { entity: 'reading'; id: string; payload: ReadingPayload }
  | { entity: 'trip'; id: string; payload: TripPayload }
  | { entity: 'tripPoint'; id: string; payload: TripPointPayload }
  | { entity: 'fault'; id: string; payload: FaultPayload };

export type SyncEntity = SyncItem['entity'];

export function formatTripPointId(tripId: string, seq: number): string {
  return `${tripId}:${seq}`;
}

export const rejectedItemSchema = z.object({
  id: z.string(),
  status: z.int(),
  code: z.string(),
  message: z.string(),
});

/** An id in neither list stays queued on the phone. */
export const syncBatchResponseSchema = z.object({
  accepted: z.array(z.string()),
  rejected: z.array(rejectedItemSchema),
});

export type RejectedItem = z.infer<typeof rejectedItemSchema>;
export type SyncBatchResponse = z.infer<typeof syncBatchResponseSchema>;
