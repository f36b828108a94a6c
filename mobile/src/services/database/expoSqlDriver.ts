import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver } from './SqlConnection';

/** Uses only the async API, which runs SQLite off the JavaScript thread. */
export const expoSqlDriver: SqlDriver = {
  async openConnection(fileName) {
    // By default, expo-sqlite shares one connection, with any open transaction, among all callers.
    const database = await openDatabaseAsync(fileName, { useNewConnection: true });

    return {
      async runStatement(sql, parameters = []) {
        const { changes } = await database.runAsync(sql, parameters);
        return changes;
      },
      getRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
      runScript: (sql) => database.execAsync(sql),
      isInTransaction: () => database.isInTransactionAsync(),
      close: () => database.closeAsync(),
    };
  },
};
