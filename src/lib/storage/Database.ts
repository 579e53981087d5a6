export type SqlValue = string | number | null;

/** One SQLite connection: expo-sqlite on a phone, sql.js in tests. */
export interface SqlConnection {
  /** Runs one or more statements without parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns its rows, if any. */
  runQuery<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

/** The migrated database. Transactions run one at a time and must not be nested. */
export interface Database {
  /** Commits if `operation` resolves and rolls back if it rejects. */
  runTransaction<Result>(
    operation: (connection: SqlConnection) => Promise<Result>,
  ): Promise<Result>;
}
