import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from './sqlConnection';

const DATABASE_NAME = 'hanamaru.db';

export async function openDeviceSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    query: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    executeScript: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
}
