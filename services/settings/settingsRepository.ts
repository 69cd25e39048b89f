import type { Database } from '../database/database';
import type { SqlExecutor } from '../database/sqlConnection';
import type { SettingDefinition } from './settingDefinitions';

export async function readSetting<Value>(
  executor: SqlExecutor,
  { key, schema, defaultValue }: SettingDefinition<Value>,
): Promise<Value> {
  const [row] = await executor.query<{ value: string }>(
    'SELECT value FROM settings WHERE key = ?',
    [key],
  );
  return row ? schema.parse(JSON.parse(row.value)) : defaultValue;
}

export async function writeSetting<Value>(
  executor: SqlExecutor,
  { key, schema }: SettingDefinition<Value>,
  value: Value,
): Promise<void> {
  await executor.query(
    `INSERT INTO settings (key, value) VALUES (?, ?)
     ON CONFLICT (key) DO UPDATE SET value = excluded.value`,
    [key, JSON.stringify(schema.parse(value))],
  );
}

/** Merges `changes` into the stored value atomically and returns the result. */
export function updateSetting<Value extends object>(
  database: Database,
  definition: SettingDefinition<Value>,
  changes: Partial<Value>,
): Promise<Value> {
  return database.runTransaction(async (transaction) => {
    const value = { ...(await readSetting(transaction, definition)), ...changes };
    await writeSetting(transaction, definition, value);
    return value;
  });
}
