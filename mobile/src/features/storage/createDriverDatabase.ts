import type { Services } from '@/app/Services';
import { Database } from '@/services/database/Database';
import type { SqlConnection } from '@/services/database/SqlConnection';
import type { Account } from '@/services/tokenStorage/TokenStorage';

import { MIGRATIONS } from './migrations';

async function applyMigrations(connection: SqlConnection): Promise<void> {
  const [row] = await connection.getRows<{ user_version: number }>('PRAGMA user_version');
  let version = row?.user_version ?? 0;

  for (const sql of MIGRATIONS.slice(version)) {
    version += 1;
    await connection.runScript(`BEGIN; ${sql} PRAGMA user_version = ${version}; COMMIT;`);
  }
}

/** Each driver has a separate file, so the next driver on a shared phone cannot see or upload it. */
export function createDriverDatabase({ sqlDriver, crypto }: Services, account: Account): Database {
  return new Database(async () => {
    // Ids are free text, and the fleet id ignores letter case at sign-in.
    const accountKey = JSON.stringify([account.fleetId.trim().toLowerCase(), account.driverId]);
    const connection = await sqlDriver.openConnection(`${await crypto.hashText(accountKey)}.db`);
    try {
      await connection.runScript('PRAGMA journal_mode = WAL');
      await applyMigrations(connection);
      return connection;
    } catch (error) {
      await connection.close();
      throw error;
    }
  });
}
