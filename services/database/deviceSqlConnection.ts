import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from './sqlConnection';

const DATABASE_NAME = 'hanamaru.db';

export async function openDeviceSqlConnection(): Promise<SqlConnection> {
  // App remounts when Android recreates its activity. A shared native connection would be closed
  // when the previous JavaScript object is garbage collected.
  const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
  return {
    query: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    executeScript: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
}
