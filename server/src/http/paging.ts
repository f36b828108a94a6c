import { z } from 'zod';

import { ApiError } from './errors';

const DEFAULT_PAGE_SIZE = 500;
const MAX_PAGE_SIZE = 5_000;

/** Strict, because a misspelled filter would otherwise return unfiltered rows. */
export const pageQuerySchema = z.strictObject({
  cursor: z.string().max(2_048).optional().describe('The `nextCursor` of the previous page.'),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Row> {
  data: Row[];
  nextCursor: string | null;
  hasMore: boolean;
}

export function createPageSchema<Row>(rowSchema: z.ZodType<Row>): z.ZodType<Page<Row>> {
  return z.object({
    data: z.array(rowSchema),
    nextCursor: z.string().nullable(),
    hasMore: z.boolean(),
  });
}

/** A cursor holds the sort key of a page's last row. `scope` names its list and fleet. */
export function encodeCursor(scope: string, key: unknown): string {
  return Buffer.from(JSON.stringify([scope, key])).toString('base64url');
}

/** Returns the cursor's sort key, or undefined for the first page. */
export function decodeCursor<Key>(
  scope: string,
  cursor: string | undefined,
  keySchema: z.ZodType<Key>,
): Key | undefined {
  if (!cursor) return undefined;
  try {
    const content: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return z.tuple([z.literal(scope), keySchema]).parse(content)[1];
  } catch {
    throw new ApiError(
      400,
      'invalid_cursor',
      'cursor: must be a nextCursor that this route returned for this fleet',
    );
  }
}

/** Builds a page from a query that asked for `limit + 1` rows. */
export function buildPage<Row>(
  scope: string,
  rows: Row[],
  limit: number,
  getKey: (row: Row) => unknown,
): Page<Row> {
  const data = rows.slice(0, limit);
  const lastRow = data.at(-1);
  const hasMore = rows.length > limit;
  const nextCursor = hasMore && lastRow ? encodeCursor(scope, getKey(lastRow)) : null;
  return { data, nextCursor, hasMore };
}
