import initSqlJs from 'sql.js';

import { createDatabase } from '@/lib/storage/createDatabase';
import type { Database, SqlConnection, SqlValue } from '@/lib/storage/Database';

const sqlJs = initSqlJs();

/** Opens an empty in-memory SQLite database. */
export async function openTestConnection(): Promise<SqlConnection> {
  const database = new (await sqlJs).Database();
  return {
    async executeScript(sql) {
      database.exec(sql);
    },
    async runQuery<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      const statement = database.prepare(sql, [...parameters]);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}

export function createTestDatabase(): Database {
  return createDatabase(openTestConnection);
}
