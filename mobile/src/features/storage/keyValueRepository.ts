import type { Database } from '@/services/database/Database';
import type { SqlExecutor } from '@/services/database/SqlConnection';

export async function getValue<Value>(database: Database, key: string): Promise<Value | null> {
  const [row] = await database.getRows<{ json: string }>(
    'SELECT json FROM key_values WHERE key = ?',
    [key],
  );
  return row ? (JSON.parse(row.json) as Value) : null;
}

export async function setValue(
  transaction: SqlExecutor,
  key: string,
  value: unknown,
): Promise<void> {
  await transaction.runStatement('INSERT OR REPLACE INTO key_values (key, json) VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
}
