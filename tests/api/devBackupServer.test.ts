import { startDevBackupServer } from '@/dev/backupServer/startDevBackupServer';

import { createTestDatabase } from '../support/postgres';
import { createBackup, sendRequest } from './support/BackupClient';

describe('in memory', () => {
  let server;
  let client;

  beforeEach(async () => {
    server = await startDevBackupServer({ port: 0 });
    client = await createBackup(server.url);
  });
  afterEach(() => server.close());

  function setFault(fault) {
    return sendRequest(`${server.url}/dev/fault`, {
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ fault }),
    });
  }

  it('never responds during the timeout fault', async () => {
    await setFault('timeout');

    const request = client.send('GET', '/files', { signal: AbortSignal.timeout(300) });

    await expect(request).rejects.toMatchObject({ name: 'TimeoutError' });
  });

  it('closes the connection during the refuse fault', async () => {
    await setFault('refuse');

    await expect(client.listFiles()).rejects.toThrow('fetch failed');
  });

  it('returns 404 during the notFound fault', async () => {
    await setFault('notFound');

    expect(await client.listFiles()).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });

  it('serves the same backup after the fault is cleared', async () => {
    await setFault('refuse');
    await setFault('none');

    expect((await client.listFiles()).status).toBe(200);
  });

  it('returns 400 for an unknown fault', async () => {
    expect((await setFault('slow')).status).toBe(400);
  });

  it('allows a localhost origin to read responses and Retry-After', async () => {
    const response = await client
      .copyWith({ headers: { Origin: 'http://localhost:8081' } })
      .listFiles();

    expect(response.headers).toMatchObject({
      'access-control-allow-origin': 'http://localhost:8081',
      'access-control-expose-headers': 'Retry-After',
    });
  });

  it('does not allow another origin', async () => {
    const headers = { Origin: 'http://localhost.example.com' };

    const response = await client.copyWith({ headers }).listFiles();

    expect(response.headers).not.toHaveProperty('access-control-allow-origin');
  });
});

describe('with databaseUrl', () => {
  let database;

  beforeAll(async () => {
    database = await createTestDatabase();
  });
  afterAll(() => database?.drop());

  it('keeps backups across a restart', async () => {
    const firstServer = await startDevBackupServer({ port: 0, databaseUrl: database.databaseUrl });
    const client = await createBackup(firstServer.url);
    const fileName = await client.addFile();
    await client.commitRevision({ fileNames: [fileName] });
    await firstServer.close();

    const secondServer = await startDevBackupServer({ port: 0, databaseUrl: database.databaseUrl });
    const response = await client.copyWith({ serverUrl: secondServer.url }).getRevision();
    await secondServer.close();

    expect(response.body.fileNames).toEqual([fileName]);
  });
});
