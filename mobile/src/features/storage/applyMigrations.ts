import type { SqlConnection } from '@/services/database/SqlConnection';

/** A newer release of the app has migrated the file, so this one must not write to it. */
export class NewerSchemaError extends Error {}

/** Applies each pending migration in its own transaction. After a rejection, close `connection`. */
export async function applyMigrations(
  connection: SqlConnection,
  migrations: string[],
): Promise<void> {
  const [row] = await connection.getRows<{ user_version: number }>('PRAGMA user_version');
  let version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new NewerSchemaError(`user_version must be at most ${migrations.length}, got ${version}`);
  }

  for (const sql of migrations.slice(version)) {
    version += 1;
    await connection.runScript(`BEGIN; ${sql} PRAGMA user_version = ${version}; COMMIT;`);
  }
}
