import { createTaskQueue } from './createTaskQueue';
import type { Database, SqlConnection } from './Database';
import { MIGRATIONS } from './migrations';

/** `secure_delete` overwrites deleted rows, so that expired wishes and matches leave the file. */
const CONNECTION_PRAGMAS = `
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA busy_timeout = 5000;
`;

async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: (connection: SqlConnection) => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await operation(connection);
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails if SQLite has rolled back already, as it does on SQLITE_FULL.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function applyMigrations(connection: SqlConnection): Promise<void> {
  const [row] = await connection.runQuery<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error(
      `Database user_version ${version} exceeds the supported version ${MIGRATIONS.length}`,
    );
  }
  if (version === MIGRATIONS.length) return;
  for (const script of MIGRATIONS.slice(version)) await connection.executeScript(script);
  await connection.executeScript(`PRAGMA user_version = ${MIGRATIONS.length}`);
}

/** Opens and migrates the database in the first transaction, or in the next one if that fails. */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  const enqueueTask = createTaskQueue();
  let connection: SqlConnection | undefined;
  let isMigrated = false;

  async function getMigratedConnection(): Promise<SqlConnection> {
    connection ??= await openConnection();
    if (!isMigrated) {
      await connection.executeScript(CONNECTION_PRAGMAS);
      await runInTransaction(connection, applyMigrations);
      isMigrated = true;
    }
    return connection;
  }

  return {
    runTransaction: (operation) =>
      enqueueTask(async () => runInTransaction(await getMigratedConnection(), operation)),
  };
}
