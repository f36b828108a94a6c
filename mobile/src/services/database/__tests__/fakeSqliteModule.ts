import Sqlite from 'better-sqlite3';

// The native half of expo-sqlite, on better-sqlite3. It has only the async calls, and follows
// SQLiteModule.kt and SQLiteModule.swift. The library's JavaScript half runs unchanged on top.

const sharedFilesByPath = new Map();

class NativeDatabase {
  constructor(path, { useNewConnection }) {
    const sharedFile = useNewConnection ? undefined : sharedFilesByPath.get(path);
    this.file = sharedFile?.open ? sharedFile : new Sqlite(':memory:');
    sharedFilesByPath.set(path, this.file);
  }

  async initAsync() {}

  async isInTransactionAsync() {
    return this.file.inTransaction;
  }

  async execAsync(sql) {
    this.file.exec(sql);
  }

  async prepareAsync(nativeStatement, sql) {
    nativeStatement.statement = this.file.prepare(sql);
  }

  async closeAsync() {
    this.file.close();
  }
}

class NativeStatement {
  /** Steps once, so the result holds the first row and `getAllAsync` returns the others. */
  async runAsync(_database, parametersByIndex) {
    const parameters = Object.values(parametersByIndex);
    if (!this.statement.reader) return { ...this.statement.run(parameters), firstRowValues: [] };

    const [firstRowValues = [], ...remainingRows] = this.statement.raw().all(parameters);
    this.remainingRows = remainingRows;
    return { changes: 0, firstRowValues };
  }

  async getAllAsync() {
    return this.remainingRows;
  }

  async getColumnNamesAsync() {
    return this.statement.columns().map((column) => column.name);
  }

  async finalizeAsync() {}
}

export const fakeSqliteModule = {
  defaultDatabaseDirectory: '/data/SQLite',
  ensureDatabasePathExistsAsync: async () => {},
  NativeDatabase,
  NativeStatement,
};
