import initSqlJs, { type Database } from 'sql.js';

import type { SqlConnection, SqlValue } from '@/services/database/sqlConnection';

/** An in-memory database file that outlives its connections. */
export class SqlJsDatabase {
  private database: Database | null = null;

  constructor(private fileBytes?: Uint8Array) {}

  /** Like a restart: earlier connections stop working and an open transaction is lost. */
  async openConnection(): Promise<SqlConnection> {
    const { Database } = await initSqlJs();
    const database = new Database(this.close());
    this.database = database;
    const assertOpen = () => {
      if (this.database !== database) throw new Error('The connection is closed');
    };
    return {
      async query<Row>(sql: string, parameters: SqlValue[] = []) {
        assertOpen();
        const statement = database.prepare(sql, parameters);
        const rows: Row[] = [];
        try {
          while (statement.step()) rows.push(statement.getAsObject() as Row);
        } finally {
          statement.free();
        }
        return rows;
      },
      async executeScript(sql) {
        assertOpen();
        database.exec(sql);
      },
      close: async () => undefined,
    };
  }

  /** Returns the committed content of the database file. */
  close(): Uint8Array | undefined {
    try {
      this.database?.exec('ROLLBACK');
    } catch {
      // No transaction is open.
    }
    const bytes = this.database?.export() ?? this.fileBytes;
    this.database?.close();
    this.database = null;
    this.fileBytes = bytes;
    return bytes;
  }
}
