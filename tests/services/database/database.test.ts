import { openDatabase, UnsupportedSchemaError } from '@/services/database/database';

import { SqlJsDatabase } from '../../support/SqlJsDatabase';

const CREATE_NOTES = 'CREATE TABLE notes (text TEXT)';

async function openTestDatabase(migrations = [CREATE_NOTES], file = new SqlJsDatabase()) {
  return openDatabase(await file.openConnection(), migrations);
}

it('applies only the migrations that are missing', async () => {
  const file = new SqlJsDatabase();
  await openTestDatabase([CREATE_NOTES], file);

  const database = await openTestDatabase(
    [CREATE_NOTES, `INSERT INTO notes VALUES ('second')`],
    file,
  );

  expect(await database.query('SELECT text FROM notes')).toEqual([{ text: 'second' }]);
});

it('rolls back a migration that fails part-way', async () => {
  const file = new SqlJsDatabase();
  await expect(
    openTestDatabase([CREATE_NOTES, `INSERT INTO notes VALUES ('partial'); INVALID`], file),
  ).rejects.toThrow('syntax error');

  const database = await openTestDatabase([CREATE_NOTES], file);

  expect(await database.query('SELECT text FROM notes')).toEqual([]);
});

it('rejects a newer schema', async () => {
  const file = new SqlJsDatabase();
  await openTestDatabase([CREATE_NOTES], file);

  await expect(openTestDatabase([], file)).rejects.toThrow(UnsupportedSchemaError);
});

it('keeps a concurrent query out of a transaction that rolls back', async () => {
  const database = await openTestDatabase();

  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await transaction.query(`INSERT INTO notes VALUES ('rolled back')`);
      throw new Error('Injected failure');
    }),
    database.query(`INSERT INTO notes VALUES ('kept')`),
  ]);

  expect(await database.query('SELECT text FROM notes')).toEqual([{ text: 'kept' }]);
});
