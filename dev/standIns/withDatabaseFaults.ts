import type { Database } from '@/lib/storage/Database';

import type { StandInStore } from './standInState';

function waitUntilFaultCleared(store: StandInStore): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(({ databaseFault }) => {
      if (databaseFault !== null) return;
      unsubscribe();
      resolve();
    });
  });
}

async function applyFault(store: StandInStore, sql: string): Promise<void> {
  const fault = store.getState().databaseFault;
  const statements = /^\s*SELECT\b/i.test(sql) ? 'reads' : 'writes';
  if (fault?.statements !== statements) return;
  if (fault.effect === 'fail') throw new Error(`Injected database fault for ${statements}.`);
  await waitUntilFaultCleared(store);
}

/** Returns `database` with the store's `databaseFault` applied to each query. */
export function withDatabaseFaults(database: Database, store: StandInStore): Database {
  return {
    runTransaction: (operation) =>
      database.runTransaction((connection) =>
        operation({
          ...connection,
          async runQuery(sql, parameters) {
            await applyFault(store, sql);
            return connection.runQuery(sql, parameters);
          },
        }),
      ),
  };
}
