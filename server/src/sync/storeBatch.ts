import type { SyncBatchResponse, SyncItem } from '@cabsight/contract';

import type { Queryable } from '../database/database';
import { findRecordStates } from './findRecordStates';
import { type Uploader, validateItems } from './validateItems';
import { writeRecords } from './writeRecords';

/** UUIDs are equal in any letter case. */
function getRecordKey({ entity, id }: Pick<SyncItem, 'entity' | 'id'>): string {
  return `${entity}/${id.toLowerCase()}`;
}

function getRevision({ payload }: SyncItem): number {
  return 'revision' in payload ? payload.revision : 1;
}

/** Keeps the first copy of each record's highest revision. A statement can write a row only once. */
function removeDuplicates(items: SyncItem[]): SyncItem[] {
  const itemsByKey = new Map<string, SyncItem>();
  for (const item of items) {
    const key = getRecordKey(item);
    const previous = itemsByKey.get(key);
    if (!previous || getRevision(item) > getRevision(previous)) itemsByKey.set(key, item);
  }
  return [...itemsByKey.values()];
}

/** Stores the valid items. An id is accepted, as the client spelled it, only after its commit. */
export async function storeBatch(
  database: Queryable,
  uploader: Uploader,
  inputs: unknown[],
): Promise<SyncBatchResponse> {
  const { items, rejected } = validateItems(inputs, uploader);
  const records = removeDuplicates(items);
  const writtenCount = await writeRecords(database, uploader, records);
  if (writtenCount === records.length) return { accepted: items.map(({ id }) => id), rejected };

  // A record that was not written is a repeat, another driver's, or a point that awaits its trip.
  const states = await findRecordStates(database, uploader.fleetId, records);
  const statesByKey = new Map(states.map((state) => [getRecordKey(state), state]));
  const accepted: string[] = [];
  for (const item of items) {
    const state = statesByKey.get(getRecordKey(item));
    if (state && state.driverId !== uploader.driverId) {
      const message = `id: this ${item.entity} belongs to another driver`;
      rejected.push({ id: item.id, status: 403, code: 'not_owner', message });
    } else if (state?.isStored) {
      accepted.push(item.id);
    }
  }
  return { accepted, rejected };
}
