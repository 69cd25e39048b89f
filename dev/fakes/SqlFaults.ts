import type { SqlConnection } from '@/services/database/sqlConnection';

const WRITE_PATTERN = /^\s*(INSERT|UPDATE|DELETE)/;

/** Injects failures into a real SQL connection. */
export class SqlFaults {
  failsOpen = false;
  failsReads = false;
  failsWrites = false;

  async open(openConnection: () => Promise<SqlConnection>): Promise<SqlConnection> {
    if (this.failsOpen) throw new Error('unable to open database file');
    const connection = await openConnection();
    return {
      ...connection,
      query: async (sql, parameters) => {
        const isWrite = WRITE_PATTERN.test(sql);
        if (isWrite && this.failsWrites) throw new Error('database or disk is full');
        if (!isWrite && this.failsReads) throw new Error('disk I/O error');
        return connection.query(sql, parameters);
      },
    };
  }
}
