import { setTimeout as sleep } from 'node:timers/promises';

import { deleteExpiredData } from '@/api/src/expiry';

import { createBackup, createUnclaimedBackup, generateFileName } from '../support/BackupClient';
import { describeContract } from '../support/testServer';

const HOUR_MS = 60 * 60 * 1000;
const WEEK_HOURS = 7 * 24;

describeContract((startServer) => {
  let server;
  let client;

  beforeEach(async () => {
    server = await startServer({ limits: { maxBackupBytes: 100 } });
    client = await createBackup(server.url);
  });

  function runExpiryAfter(hours) {
    return deleteExpiredData(server.repository, Date.now() + hours * HOUR_MS);
  }

  it.each([
    [23, 204],
    [25, 404],
  ])('setting the first verifier after %i hours returns %i', async (hours, expectedStatus) => {
    const unclaimedClient = await createUnclaimedBackup(server.url);

    await runExpiryAfter(hours);

    expect((await unclaimedClient.setVerifier()).status).toBe(expectedStatus);
  });

  it('keeps an empty backup that has a verifier', async () => {
    await runExpiryAfter(52 * WEEK_HOURS);

    expect((await client.listFiles()).status).toBe(200);
  });

  it('keeps uncommitted files for 7 days', async () => {
    const fileName = await client.addFile();

    await runExpiryAfter(WEEK_HOURS - 1);

    expect((await client.listFiles()).body.fileNames).toEqual([fileName]);
  });

  it('deletes only the uncommitted files after 7 days', async () => {
    const committedName = await client.addFile();
    await client.commitRevision({ fileNames: [committedName] });
    await client.addFile();

    const counts = await runExpiryAfter(WEEK_HOURS + 1);

    expect(counts).toEqual({ backupCount: 0, fileCount: 1 });
    expect((await client.listFiles()).body.fileNames).toEqual([committedName]);
  });

  it("counts the 7 days from the backup's last upload", async () => {
    await client.addFile();
    await sleep(10);
    const betweenUploadsMs = Date.now();
    await sleep(10);
    await client.addFile();

    await deleteExpiredData(server.repository, betweenUploadsMs + WEEK_HOURS * HOUR_MS);

    expect((await client.listFiles()).body.fileNames).toHaveLength(2);
  });

  it('releases the quota of expired files', async () => {
    await client.addFile(100);

    await runExpiryAfter(WEEK_HOURS + 1);

    expect((await client.uploadFile(generateFileName(), Buffer.alloc(100))).status).toBe(204);
  });
});
