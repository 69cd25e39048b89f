import { createHash } from 'node:crypto';

import { deleteExpiredData } from '@/api/src/expiry';

import { connectToDatabase } from '../support/postgres';
import { buildCommit, createBackup, sendRequest } from './support/BackupClient';
import { startDatabaseProxy } from './support/tcpProxy';
import { setUpPostgres } from './support/testServer';
import { waitUntil } from './support/waitUntil';

const { startServer, getDatabaseUrl, runQuery } = setUpPostgres();
const BLOCKED_BACKENDS = `pg_stat_activity
  WHERE datname = current_database() AND wait_event_type = 'Lock'`;

/** Starts a commit and blocks it at its last statement, after it has deleted unlisted files. */
async function startBlockedCommit(client, commit) {
  const connection = await connectToDatabase(getDatabaseUrl());
  await connection.query('BEGIN; LOCK revisions IN SHARE MODE');
  const response = client.commitRevision(commit);
  await waitUntil(async () => (await runQuery(`SELECT FROM ${BLOCKED_BACKENDS}`)).length > 0);
  return { response, unblock: () => connection.end() };
}

it('stores only the SHA-256 of the verifier', async () => {
  const client = await createBackup((await startServer()).url);

  const rows = await runQuery('SELECT verifier_hash FROM backups');

  const expectedHash = createHash('sha256').update(Buffer.from(client.verifier, 'hex')).digest();
  expect(rows).toEqual([{ verifier_hash: expectedHash }]);
});

it('does not expire the files of a commit in progress', async () => {
  const server = await startServer();
  const client = await createBackup(server.url);
  const fileNames = [await client.addFile()];
  const commit = await startBlockedCommit(client, { fileNames });

  await deleteExpiredData(server.repository, Date.now() + 8 * 24 * 60 * 60 * 1000);
  await commit.unblock();
  await commit.response;

  expect((await client.getRevision()).body.fileNames).toEqual(fileNames);
});

describe('two servers on one database', () => {
  let firstClient;
  let secondClient;

  beforeEach(async () => {
    const [firstServer, secondServer] = await Promise.all([startServer(), startServer()]);
    firstClient = await createBackup(firstServer.url);
    secondClient = firstClient.copyWith({ serverUrl: secondServer.url });
  });

  it('share the failure counters', async () => {
    for (let index = 0; index < 10; index++) {
      await firstClient.copyWith({ verifier: null }).listFiles();
    }

    expect((await secondClient.listFiles()).status).toBe(429);
  });

  it('reject a commit that overlaps one on the other server', async () => {
    const firstCommit = await startBlockedCommit(firstClient);
    const secondResponse = secondClient.commitRevision();
    await waitUntil(async () => (await runQuery(`SELECT FROM ${BLOCKED_BACKENDS}`)).length === 2);

    await firstCommit.unblock();

    expect((await firstCommit.response).status).toBe(200);
    expect((await secondResponse).status).toBe(409);
  });
});

describe('lost connections', () => {
  let proxy;
  let server;
  let client;
  let revision;

  beforeEach(async () => {
    proxy = await startDatabaseProxy(getDatabaseUrl());
    server = await startServer({ databaseUrl: proxy.databaseUrl });
    client = await createBackup(server.url);
    revision = buildCommit({ fileNames: [await client.addFile()] });
    await client.commitRevision(revision);
  });
  afterEach(() => proxy.close());

  it('returns 503 from /health while the database is unreachable', async () => {
    proxy.disconnect();

    expect(await sendRequest(`${server.url}/health`)).toMatchObject({
      status: 503,
      body: { code: 'database_unavailable' },
    });
  });

  it('returns 500, not 404, for a backup while the database is unreachable', async () => {
    proxy.disconnect();

    expect((await client.getRevision()).status).toBe(500);
  });

  it('serves the backup again once the database is reachable', async () => {
    proxy.disconnect();
    await client.getRevision();

    proxy.reconnect();

    expect((await client.getRevision()).body.revisionId).toBe(revision.revisionId);
  });

  it.each([
    ['the connection drops', () => proxy.disconnect()],
    [
      'the backend is terminated',
      () => runQuery(`SELECT pg_terminate_backend(pid) FROM ${BLOCKED_BACKENDS}`),
    ],
  ])('keeps the previous revision when %s during a commit', async (_name, interruptConnection) => {
    const commit = await startBlockedCommit(client, { baseRevisionId: revision.revisionId });

    await interruptConnection();
    expect((await commit.response).status).toBe(500);
    await commit.unblock();
    proxy.reconnect();

    expect(revision).toMatchObject((await client.getRevision()).body);
    expect((await client.downloadFile(revision.fileNames[0])).status).toBe(200);
  });
});
