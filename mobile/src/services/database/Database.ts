import { Mutex } from 'async-mutex';

import type { SqlConnection, SqlExecutor, SqlValue } from './SqlConnection';

/**
 * Serializes all access to one connection, so that no query lands inside another caller's
 * transaction. The file opens on first use, and the next use retries an open that failed.
 */
export class Database {
  private readonly mutex = new Mutex();
  private connection: SqlConnection | null = null;
  private isClosed = false;

  constructor(private readonly openConnection: () => Promise<SqlConnection>) {}

  getRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    return this.runExclusive((connection) => connection.getRows<Row>(sql, parameters));
  }

  /** `work` must use only `transaction`: a call on this `Database` inside it would deadlock. */
  runTransaction<Result>(work: (transaction: SqlExecutor) => Promise<Result>): Promise<Result> {
    return this.runExclusive(async (connection) => {
      await connection.runScript('BEGIN IMMEDIATE');
      try {
        const result = await work(connection);
        await connection.runScript('COMMIT');
        return result;
      } catch (error) {
        // After some errors, such as a full disk, SQLite has already rolled back.
        if (await connection.isInTransaction()) await connection.runScript('ROLLBACK');
        throw error;
      }
    });
  }

  /** Closes the file after the calls that are already waiting. Later calls reject. */
  close(): Promise<void> {
    return this.mutex.runExclusive(() => {
      this.isClosed = true;
      return this.connection?.close();
    });
  }

  private runExclusive<Result>(
    work: (connection: SqlConnection) => Promise<Result>,
  ): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      if (this.isClosed) throw new Error('The database is closed');
      this.connection ??= await this.openConnection();
      return work(this.connection);
    });
  }
}
