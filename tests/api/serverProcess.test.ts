import { createBackup, createUnclaimedBackup, sendRequest } from './support/BackupClient';
import { startPartialUpload } from './support/partialUpload';
import { spawnServer } from './support/serverProcess';
import { startDatabaseProxy } from './support/tcpProxy';
import { setUpPostgres } from './support/testServer';
import { waitUntil } from './support/waitUntil';

const { startServer, getDatabaseUrl, runQuery } = setUpPostgres();
const serverProcesses = [];

function startProcess(environment = {}) {
  const serverProcess = spawnServer({ DATABASE_URL: getDatabaseUrl(), ...environment });
  serverProcesses.push(serverProcess);
  return serverProcess;
}

afterEach(() => Promise.all(serverProcesses.splice(0).map(({ stop }) => stop('SIGKILL'))));

describe('startup', () => {
  it('exits with a message when DATABASE_URL is missing', async () => {
    expect(await startProcess({ DATABASE_URL: undefined }).exit).toEqual({
      exitCode: 1,
      stderr: expect.stringMatching(/^Backup server failed: DATABASE_URL is required.*\n$/),
    });
  });

  it('exits with a message when the database is unreachable', async () => {
    const proxy = await startDatabaseProxy(getDatabaseUrl());
    proxy.disconnect();

    const result = await startProcess({ DATABASE_URL: proxy.databaseUrl }).exit;
    await proxy.close();

    expect(result).toEqual({
      exitCode: 1,
      stderr: expect.stringContaining('Cannot migrate the database at DATABASE_URL'),
    });
  });

  it('exits with a message when PORT is in use', async () => {
    const { port } = new URL((await startServer()).url);

    expect(await startProcess({ PORT: port }).exit).toEqual({
      exitCode: 1,
      stderr: expect.stringContaining('EADDRINUSE'),
    });
  });

  it('applies each migration once when 3 processes start together', async () => {
    const urls = await Promise.all([1, 2, 3].map(() => startProcess().waitForUrl()));

    const responses = await Promise.all(urls.map((url) => sendRequest(`${url}/health`)));

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect(await runQuery('SELECT DISTINCT count(*)::int FROM migrations GROUP BY name')).toEqual([
      { count: 1 },
    ]);
  });

  it('deletes expired data', async () => {
    await createUnclaimedBackup((await startServer()).url);
    await runQuery("UPDATE backups SET created_at = now() - interval '25 hours'");

    await startProcess().waitForOutput(/Deleted expired data/);

    expect(await runQuery('SELECT FROM backups')).toEqual([]);
  });
});

it('keeps running when the database closes every connection', async () => {
  const serverProcess = startProcess();
  const client = await createBackup(await serverProcess.waitForUrl());

  await runQuery(`SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`);
  await serverProcess.waitForOutput(/Idle database connection closed/);
  await waitUntil(async () => (await client.listFiles()).status === 200);

  expect(await serverProcess.stop()).toEqual({ exitCode: 0, stderr: '' });
});

describe.each(['SIGTERM', 'SIGINT'])('%s', (signal) => {
  it('finishes the upload in progress and then exits with code 0', async () => {
    const serverProcess = startProcess();
    const client = await createBackup(await serverProcess.waitForUrl());
    const upload = await startPartialUpload(client, 1000);

    const exit = serverProcess.stop(signal);
    await serverProcess.waitForOutput(/Shutting down/);
    upload.finish();

    expect(await upload.result).toBe(204);
    expect((await exit).exitCode).toBe(0);
    expect(await runQuery('SELECT name FROM files')).toEqual([{ name: upload.fileName }]);
  });
});
