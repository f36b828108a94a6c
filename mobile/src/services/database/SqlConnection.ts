export type SqlValue = string | number | null;

/** Runs single statements whose parameters are written as `?`. */
export interface SqlExecutor {
  /** Resolves to the number of changed rows. */
  runStatement(sql: string, parameters?: SqlValue[]): Promise<number>;
  getRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** One open SQLite file. It is not safe under concurrency; features use `Database`. */
export interface SqlConnection extends SqlExecutor {
  runScript(sql: string): Promise<void>;
  isInTransaction(): Promise<boolean>;
  close(): Promise<void>;
}

export interface SqlDriver {
  openConnection(fileName: string): Promise<SqlConnection>;
}
