import type { Services } from '@/app/Services';
import { Database } from '@/services/database/Database';
import type { Account } from '@/services/tokenStorage/TokenStorage';

import { applyMigrations } from './applyMigrations';
import { MIGRATIONS } from './migrations';

/** 128 bits, in hexadecimal digits. */
const FILE_NAME_LENGTH = 32;

// WAL commits with one fsync. With NORMAL, a power loss could undo a revision that was already
// uploaded, and the server would then ignore the next change, which reuses that revision.
const DURABILITY_SETTINGS = 'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;';

/** Each driver has a separate file, so the next driver on a shared phone cannot see or upload it. */
export function createDriverDatabase({ sqlDriver, crypto }: Services, account: Account): Database {
  return new Database(async () => {
    // Ids are free text, and the fleet id ignores letter case at sign-in.
    const accountKey = JSON.stringify([account.fleetId.trim().toLowerCase(), account.driverId]);
    const accountHash = await crypto.hashText(accountKey);
    const connection = await sqlDriver.openConnection(
      `${accountHash.slice(0, FILE_NAME_LENGTH)}.db`,
    );
    try {
      await applyMigrations(connection, MIGRATIONS);
      await connection.runScript(DURABILITY_SETTINGS);
      return connection;
    } catch (error) {
      await connection.close();
      throw error;
    }
  });
}
