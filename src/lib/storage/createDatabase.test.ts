import { createTestDatabase, openTestConnection } from '../../../test/createTestDatabase';
import { createDatabase } from './createDatabase';
import type { Database, SqlConnection } from './Database';
import { MIGRATIONS } from './migrations';

function runQuery(database: Database, sql: string) {
  return database.runTransaction((connection) => connection.runQuery(sql));
}

function insertState(connection: SqlConnection, key: string) {
  return connection.runQuery(`INSERT INTO device_state VALUES (?, 'value')`, [key]);
}

it('opens the connection once, in the first transaction', async () => {
  const openConnection = jest.fn(openTestConnection);
  const database = createDatabase(openConnection);
  expect(openConnection).not.toHaveBeenCalled();

  await Promise.all([runQuery(database, 'SELECT 1'), runQuery(database, 'SELECT 2')]);

  expect(openConnection).toHaveBeenCalledTimes(1);
});

it.each(['foreign_keys', 'secure_delete'])('enables %s', async (pragma) => {
  expect(await runQuery(createTestDatabase(), `PRAGMA ${pragma}`)).toEqual([{ [pragma]: 1 }]);
});

it('retries a failed open in the next transaction', async () => {
  const database = createDatabase(
    jest.fn(openTestConnection).mockRejectedValueOnce(new Error('SQLITE_CANTOPEN')),
  );

  await expect(runQuery(database, 'SELECT 1')).rejects.toThrow('SQLITE_CANTOPEN');
  expect(await runQuery(database, 'SELECT 1 AS value')).toEqual([{ value: 1 }]);
});

it('migrates a database of the first version and keeps its rows', async () => {
  const connection = await openTestConnection();
  await connection.executeScript(`${MIGRATIONS[0]}; PRAGMA user_version = 1`);
  await insertState(connection, 'existing');

  const database = createDatabase(async () => connection);

  expect(await runQuery(database, 'SELECT key FROM device_state')).toEqual([{ key: 'existing' }]);
  expect(await runQuery(database, 'PRAGMA user_version')).toEqual([
    { user_version: MIGRATIONS.length },
  ]);
});

it('refuses a database of a newer release without changing it', async () => {
  const connection = await openTestConnection();
  await connection.executeScript('PRAGMA user_version = 99');

  const database = createDatabase(async () => connection);

  await expect(runQuery(database, 'SELECT 1')).rejects.toThrow('user_version 99');
  expect(await connection.runQuery('SELECT name FROM sqlite_schema')).toEqual([]);
  expect(await connection.runQuery('PRAGMA user_version')).toEqual([{ user_version: 99 }]);
});

it('rolls back a rejected transaction and commits a concurrent one', async () => {
  const database = createTestDatabase();

  const results = await Promise.allSettled([
    database.runTransaction(async (connection) => {
      await insertState(connection, 'rolled back');
      throw new Error('operation failed');
    }),
    database.runTransaction((connection) => insertState(connection, 'committed')),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  expect(await runQuery(database, 'SELECT key FROM device_state')).toEqual([{ key: 'committed' }]);
});
