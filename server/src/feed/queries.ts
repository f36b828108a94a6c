import type { SyncEntity } from '@cabsight/contract';
import { z } from 'zod';

import type { Queryable } from '../database/database';
import { FAULT_COLUMNS } from '../faults/queries';
import { decodeCursor, encodeCursor, type PageQuery } from '../http/paging';
import { READING_COLUMNS } from '../readings/queries';
import { TRIP_COLUMNS, TRIP_POINT_COLUMNS } from '../trips/queries';
import type { FeedPage, FeedRow } from './schemas';

const SELECT_CLAUSES: Record<SyncEntity, string> = {
  reading: `SELECT ${READING_COLUMNS} FROM readings`,
  trip: `SELECT ${TRIP_COLUMNS} FROM trips`,
  tripPoint: `SELECT ${TRIP_POINT_COLUMNS} FROM trip_points`,
  fault: `SELECT ${FAULT_COLUMNS} FROM faults`,
};

/** A fleet's feed positions commit in ascending order, so no row can appear behind a cursor. */
export async function readFeed(
  database: Queryable,
  fleetId: string,
  entity: SyncEntity,
  { cursor, limit }: PageQuery,
): Promise<FeedPage> {
  const scope = `feed/${entity}/${fleetId}`;
  const position = decodeCursor(scope, cursor, z.int().min(0)) ?? 0;
  const { rows } = await database.query<FeedRow>(
    `${SELECT_CLAUSES[entity]}
     WHERE fleet_id = $1 AND feed_position > $2
     ORDER BY feed_position
     LIMIT $3`,
    [fleetId, position, limit + 1],
  );
  const data = rows.slice(0, limit);
  const nextCursor = encodeCursor(scope, data.at(-1)?.feedPosition ?? position);
  return { data, nextCursor, hasMore: rows.length > limit };
}
