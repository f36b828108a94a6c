import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import type { SqlConnection, SqlDriver, SqlValue } from '@/services/database/SqlConnection';

class NodeSqlConnection implements SqlConnection {
  private readonly statements = new Map<string, Sqlite.Statement>();
  private state: 'open' | 'closed' | 'killed' = 'open';

  constructor(private readonly file: Sqlite.Database) {}

  runStatement(sql: string, parameters: SqlValue[] = []): Promise<number> {
    return this.runOperation(() => this.getStatement(sql).run(parameters).changes);
  }

  getRows<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    return this.runOperation(() => this.getStatement(sql).all(parameters) as Row[]);
  }

  async runScript(sql: string): Promise<void> {
    await this.runOperation(() => this.file.exec(sql));
  }

  isInTransaction(): Promise<boolean> {
    return this.runOperation(() => this.file.inTransaction);
  }

  async close(): Promise<void> {
    this.disconnect('closed');
  }

  disconnect(state: 'closed' | 'killed'): void {
    if (this.state === 'open' && this.file.inTransaction) this.file.exec('ROLLBACK');
    this.state = state;
  }

  private getStatement(sql: string): Sqlite.Statement {
    const statement = this.statements.get(sql) ?? this.file.prepare(sql);
    this.statements.set(sql, statement);
    return statement;
  }

  private async runOperation<Result>(operation: () => Result): Promise<Result> {
    // A killed process runs no further code, so its calls never settle.
    if (this.state === 'killed') return new Promise(() => {});
    if (this.state === 'closed') throw new Error('The SQLite connection is closed');
    try {
      return operation();
    } catch (error) {
      // Under Jest, better-sqlite3's errors come from another realm and fail `instanceof Error`.
      throw new Error(String(error));
    }
  }
}

/** Real SQLite for Node. A file outlives its connections, as on a phone. */
export class NodeSqlDriver implements SqlDriver {
  /** The open files by name, in the order of their first use. */
  readonly files = new Map<string, Sqlite.Database>();
  private connections: NodeSqlConnection[] = [];

  /** Without `directory`, the files are in memory. */
  constructor(private readonly directory?: string) {}

  async openConnection(fileName: string): Promise<SqlConnection> {
    const path = this.directory ? join(this.directory, fileName) : ':memory:';
    const file = this.files.get(fileName) ?? new Sqlite(path);
    this.files.set(fileName, file);

    const connection = new NodeSqlConnection(file);
    this.connections.push(connection);
    return connection;
  }

  /** Acts as if the app's process had been killed: an open transaction is lost. */
  killConnections(): void {
    for (const connection of this.connections) connection.disconnect('killed');
    this.connections = [];
  }

  closeFiles(): void {
    this.killConnections();
    for (const file of this.files.values()) file.close();
    this.files.clear();
  }
}
