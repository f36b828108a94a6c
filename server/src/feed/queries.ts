import type { SyncEntity } from '@cabsight/contract';
import { z } from 'zod';

import type { Queryable } from '../database/database';
import { FAULT_COLUMNS } from '../faults/queries';
import { decodeCursor, encodeCursor, type PageQuery } from '../http/paging';
import { READING_COLUMNS } from '../readings/queries';
import { TRIP_COLUMNS, TRIP_POINT_COLUMNS } from '../trips/queries';

const SELECT_CLAUSES: Record<SyncEntity, string> = {
  reading: `SELECT ${READING_COLUMNS} FROM readings`,
  trip: `SELECT ${TRIP_COLUMNS} FROM trips`,
  tripPoint: `SELECT ${TRIP_POINT_COLUMNS} FROM trip_points`,
  fault: `SELECT ${FAULT_COLUMNS} FROM faults`,
};

/**
 * Returns a FeedPage as JSON text. PostgreSQL serializes the rows, so that a large page does not
 * block uploads on the event loop. A fleet's feed positions commit in ascending order, so no row
 * can appear behind a cursor.
 */
export async function readFeedJson(
  database: Queryable,
  fleetId: string,
  entity: SyncEntity,
  { cursor, limit }: PageQuery,
): Promise<string> {
  const scope = `feed/${entity}/${fleetId}`;
  const position = decodeCursor(scope, cursor, z.int().min(0)) ?? 0;
  const { rows } = await database.query<{ position: number; json: string }>(
    `SELECT "feedPosition" AS position, row_to_json(record)::text AS json
     FROM (${SELECT_CLAUSES[entity]} WHERE fleet_id = $1 AND feed_position > $2) AS record
     ORDER BY position
     LIMIT $3`,
    [fleetId, position, limit + 1],
  );
  const pageRows = rows.slice(0, limit);
  const data = pageRows.map((row) => row.json).join(',');
  const nextCursor = encodeCursor(scope, pageRows.at(-1)?.position ?? position);
  return `{"data":[${data}],"nextCursor":"${nextCursor}","hasMore":${rows.length > limit}}`;
}
