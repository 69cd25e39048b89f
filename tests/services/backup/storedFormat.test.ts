import { createDecipheriv, hkdfSync, pbkdf2Sync } from 'node:crypto';

import { buildDiary, createBackedUpPhone, PASSPHRASE } from '../../support/backup/phones';
import { BackupServerProcess } from '../../support/backup/serverProcess';
import { createTestDatabase, queryDatabase } from '../../support/postgres';

const server = new BackupServerProcess();
const entries = buildDiary([1, 0], 'A private thought');
let database, phone, backupId;

beforeAll(async () => {
  database = await createTestDatabase();
  await server.start({ databaseUrl: database.databaseUrl });
  ({
    phone,
    credentials: { backupId },
  } = await createBackedUpPhone(server.createServices(), entries));
});

afterAll(async () => {
  await server.stop();
  await database.drop();
});

/** Follows the documented format and uses no code of the app. */
function decryptWithNodeCrypto(object: Buffer, objectName: string) {
  expect(object[0]).toBe(0x01);
  const masterKey = pbkdf2Sync(PASSPHRASE, `hanamaru/v1/${backupId}`, 100_000, 32, 'sha256');
  const key = hkdfSync('sha256', masterKey, object.subarray(1, 17), 'encryption', 32);
  const decipher = createDecipheriv('aes-256-gcm', Buffer.from(key), object.subarray(17, 29));
  decipher.setAAD(Buffer.from(`${backupId}/${objectName}`));
  decipher.setAuthTag(object.subarray(-16));
  return Buffer.concat([decipher.update(object.subarray(29, -16)), decipher.final()]);
}

it('stores a document that node:crypto decrypts', async () => {
  const [row] = await queryDatabase(database.databaseUrl, 'SELECT * FROM revisions');

  const document = JSON.parse(decryptWithNodeCrypto(row.encrypted_document, 'document').toString());

  expect(Object.keys(document)).toEqual([
    'schemaVersion',
    'createdAt',
    'entries',
    'appearance',
    'reminders',
    'list',
  ]);
  expect(document).toMatchObject({ schemaVersion: 1, entries });
  expect(document.reminders).not.toHaveProperty('scheduledIds');
});

it('stores photos that node:crypto decrypts', async () => {
  const [{ name, content }] = await queryDatabase(database.databaseUrl, 'SELECT * FROM files');

  expect(decryptWithNodeCrypto(content, name)).toEqual(
    Buffer.from(await phone.files.readFile('images', name)),
  );
});

it('stores no entry text, JPEG header, passphrase or key in any table', async () => {
  const tables = await queryDatabase(
    database.databaseUrl,
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
  );
  const values = [];
  for (const { tablename } of tables) {
    const rows = await queryDatabase(database.databaseUrl, `SELECT * FROM ${tablename}`);
    values.push(...rows.flatMap((row) => Object.values(row)));
  }
  const content = Buffer.concat(
    values.map((value) => (Buffer.isBuffer(value) ? value : Buffer.from(String(value)))),
  );
  const [storedKey] = phone.secureStore.items.values();

  expect(content.includes(backupId)).toBe(true);
  expect(content.includes('private thought')).toBe(false);
  expect(content.includes(Buffer.of(0xff, 0xd8, 0xff, 0xe0))).toBe(false);
  expect(content.includes(PASSPHRASE)).toBe(false);
  expect(content.includes(Buffer.from(storedKey, 'base64'))).toBe(false);
});
