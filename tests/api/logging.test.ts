import { createBackup, generateVerifier, requestBackupId } from './support/BackupClient';
import { setUpPostgres } from './support/testServer';
import { waitUntil } from './support/waitUntil';

const { startServer, runQuery } = setUpPostgres();
let server;
let client;

beforeEach(async () => {
  server = await startServer();
  client = await createBackup(server.url);
});

/** Returns the log once the requests sent so far are in it. */
async function readLog() {
  await requestBackupId(server.url);
  await waitUntil(() => server.logLines.at(-1).includes('"method":"POST"'));
  return server.logLines.join('');
}

it('logs the method, route pattern and status of a request', async () => {
  await client.listFiles();

  expect(await readLog()).toContain(
    '"method":"GET","route":"/backups/:backupId/files","status":200',
  );
});

it('logs no backup ID, verifier or file name', async () => {
  const wrongVerifier = generateVerifier();
  const fileName = await client.addFile();
  await client.commitRevision({ fileNames: [fileName] });
  await client.downloadFile(fileName);
  await client.copyWith({ verifier: wrongVerifier }).getRevision();
  await client.copyWith({ backupId: `${client.backupId}%E0` }).getRevision();
  await client.send('GET', '/unknown-route');
  await client.send('PUT', '', {
    headers: { 'Content-Type': 'application/json' },
    body: client.backupId,
  });
  await client.deleteBackup();

  const log = await readLog();

  for (const secret of [client.backupId, client.verifier, wrongVerifier, fileName]) {
    expect(log).not.toContain(secret);
  }
});

describe('a database error that quotes the failing row', () => {
  beforeEach(() => runQuery('ALTER TABLE files ADD CONSTRAINT reject_all CHECK (false)'));

  it('is logged without the backup ID', async () => {
    await client.uploadFile();

    const log = await readLog();

    expect(log).toContain('reject_all');
    expect(log).not.toContain(client.backupId);
  });

  it('is returned as a 500 with no detail', async () => {
    expect(await client.uploadFile()).toMatchObject({
      status: 500,
      body: { code: 'internal_error', message: 'Internal server error' },
    });
  });
});
