import { formatTripPointId, type RejectedItem, type SyncItem } from '@cabsight/contract';
import { z } from 'zod';

import { formatValidationError } from '../http/errors';
import { syncItemSchema } from './schemas';

/** The signed-in driver, with the trucks that are or were assigned to them. */
export interface Uploader {
  fleetId: string;
  driverId: string;
  truckIds: string[];
}

const compiledItemSchema = z.compile(syncItemSchema);

/** Reads the id of an invalid item. One that has none is reported under the empty id. */
const itemIdSchema = z.object({ id: z.string() }).catch({ id: '' });

function findRejection(item: SyncItem, uploader: Uploader): RejectedItem | null {
  const { id } = item;
  if (item.entity === 'tripPoint') {
    const expectedId = formatTripPointId(item.payload.tripId, item.payload.seq);
    if (id.toLowerCase() === expectedId.toLowerCase()) return null;
    const message = `id: must be "${expectedId}" to match payload.tripId and payload.seq`;
    return { id, status: 400, code: 'invalid_item', message };
  }
  if (item.entity === 'trip' && item.payload.driverId !== uploader.driverId) {
    const message = `payload.driverId: must be "${uploader.driverId}", got "${item.payload.driverId}"`;
    return { id, status: 403, code: 'not_owner', message };
  }
  if (!uploader.truckIds.includes(item.payload.truckId)) {
    const message = `payload.truckId: "${item.payload.truckId}" was never assigned to this driver`;
    return { id, status: 403, code: 'truck_not_assigned', message };
  }
  return null;
}

/** Applies every check that needs no stored record. */
export function validateItems(
  inputs: unknown[],
  uploader: Uploader,
): { items: SyncItem[]; rejected: RejectedItem[] } {
  const items: SyncItem[] = [];
  const rejected: RejectedItem[] = [];
  for (const [index, input] of inputs.entries()) {
    const result = compiledItemSchema.safeParse(input);
    if (!result.success) {
      const { id } = itemIdSchema.parse(input);
      const message = formatValidationError(result.error, `items[${index}]`);
      rejected.push({ id, status: 400, code: 'invalid_item', message });
      continue;
    }
    const rejection = findRejection(result.data, uploader);
    if (rejection) rejected.push(rejection);
    else items.push(result.data);
  }
  return { items, rejected };
}
