/**
 * The SQL that formats a timestamptz column as the API returns it: `2026-05-02T10:15:03.000Z`.
 * To sort by such a column, qualify it with its table, or ORDER BY will use the text.
 */
export function formatTime(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
