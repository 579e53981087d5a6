import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/lib/storage/Database';

export async function openSqliteConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('giftwink.db');
  return {
    executeScript: (sql) => database.execAsync(sql),
    runQuery: (sql, parameters = []) => database.getAllAsync(sql, [...parameters]),
  };
}
