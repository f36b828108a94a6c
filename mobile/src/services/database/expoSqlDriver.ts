import {
  openDatabaseAsync,
  type SQLiteExecuteAsyncResult,
  type SQLiteStatement,
} from 'expo-sqlite';

import type { SqlDriver, SqlValue } from './SqlConnection';

/** Uses only the async API, which runs SQLite off the JavaScript thread. */
export const expoSqlDriver: SqlDriver = {
  async openConnection(fileName) {
    // By default, expo-sqlite shares one connection, with any open transaction, among all callers.
    const database = await openDatabaseAsync(fileName, { useNewConnection: true });
    // `runAsync` and `getAllAsync` compile their SQL on each call. Closing finalizes the statements.
    const statementsBySql = new Map<string, SQLiteStatement>();

    async function executeSql<Row>(
      sql: string,
      parameters: SqlValue[] = [],
    ): Promise<SQLiteExecuteAsyncResult<Row>> {
      const statement = statementsBySql.get(sql) ?? (await database.prepareAsync(sql));
      statementsBySql.set(sql, statement);
      return statement.executeAsync<Row>(parameters);
    }

    return {
      async runStatement(sql, parameters) {
        const { changes } = await executeSql(sql, parameters);
        return changes;
      },
      async getRows<Row>(sql: string, parameters?: SqlValue[]) {
        const result = await executeSql<Row>(sql, parameters);
        return result.getAllAsync();
      },
      runScript: (sql) => database.execAsync(sql),
      isInTransaction: () => database.isInTransactionAsync(),
      close: () => database.closeAsync(),
    };
  },
};
