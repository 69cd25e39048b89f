import { parseConfig } from '@/api/src/config';

const DATABASE_URL = 'postgres://user:secret@127.0.0.1/backups';

it("uses the protocol's limits and trusts no proxy by default", () => {
  expect(parseConfig({ DATABASE_URL })).toEqual({
    databaseUrl: DATABASE_URL,
    databasePoolSize: 10,
    port: 3000,
    trustedProxyCount: 0,
    logLevel: 'info',
    limits: {
      maxDocumentBytes: 33_554_432,
      maxFileBytes: 5_242_880,
      maxBackupBytes: 8_589_934_592,
      maxFailuresPerBackup: 10,
      maxFailuresPerAddress: 300,
      maxNewIdsPerAddress: 100,
    },
  });
});

it.each([
  ['PORT', { port: 7 }],
  ['DATABASE_POOL_SIZE', { databasePoolSize: 7 }],
  ['TRUSTED_PROXY_COUNT', { trustedProxyCount: 7 }],
  ['MAX_DOCUMENT_BYTES', { limits: { maxDocumentBytes: 7 } }],
  ['MAX_FILE_BYTES', { limits: { maxFileBytes: 7 } }],
  ['MAX_BACKUP_BYTES', { limits: { maxBackupBytes: 7 } }],
  ['MAX_FAILURES_PER_BACKUP', { limits: { maxFailuresPerBackup: 7 } }],
  ['MAX_FAILURES_PER_ADDRESS', { limits: { maxFailuresPerAddress: 7 } }],
  ['MAX_NEW_IDS_PER_ADDRESS', { limits: { maxNewIdsPerAddress: 7 } }],
])('reads %s', (name, expectedConfig) => {
  expect(parseConfig({ DATABASE_URL, [name]: '7' })).toMatchObject(expectedConfig);
});

it('treats an empty variable as unset', () => {
  expect(parseConfig({ DATABASE_URL, PORT: '' }).port).toBe(3000);
});

it.each([
  ['DATABASE_URL', '', 'DATABASE_URL is required'],
  ['PORT', 'http', 'PORT must be an integer from 0 to 65535'],
  ['PORT', '70000', 'PORT must be an integer from 0 to 65535'],
  ['TRUSTED_PROXY_COUNT', 'true', 'TRUSTED_PROXY_COUNT must be an integer from 0 to 10'],
  ['MAX_FILE_BYTES', '5MB', 'MAX_FILE_BYTES must be an integer from 1 to 134217728'],
  ['LOG_LEVEL', 'verbose', 'LOG_LEVEL must be debug, info, warn or error'],
])('rejects %s=%s', (name, value, expectedMessage) => {
  expect(() => parseConfig({ DATABASE_URL, [name]: value })).toThrow(expectedMessage);
});

it('does not quote an invalid DATABASE_URL, which can contain a password', () => {
  expect(() => parseConfig({ DATABASE_URL: 'mysql://user:secret@127.0.0.1' })).toThrow(
    new Error('DATABASE_URL must start with postgres:// or postgresql://'),
  );
});
