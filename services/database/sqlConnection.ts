export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs one statement with positional `parameters` and returns its rows. */
  query<Row = never>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface SqlConnection extends SqlExecutor {
  /** Runs several statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  close(): Promise<void>;
}
