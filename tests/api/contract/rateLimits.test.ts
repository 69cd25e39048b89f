import { generateBackupId } from '@/api/src/backupId';

import {
  createBackup,
  generateVerifier,
  requestBackupId,
  UNKNOWN_BACKUP_ID,
} from '../support/BackupClient';
import { describeContract } from '../support/testServer';

const MINUTE_MS = 60_000;

/** Sends `requestCount` requests at once and counts the responses by status. */
async function countStatuses(requestCount, sendRequest) {
  const responses = await Promise.all(Array.from({ length: requestCount }, () => sendRequest()));
  const counts = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

function sendWrongVerifiers(client, requestCount) {
  return countStatuses(requestCount, () =>
    client.copyWith({ verifier: generateVerifier() }).listFiles(),
  );
}

function setForwardedFor(client, addresses) {
  return client.copyWith({ headers: { 'X-Forwarded-For': addresses } });
}

function advanceClock(durationMs) {
  const nowMs = Date.now() + durationMs;
  jest.spyOn(Date, 'now').mockReturnValue(nowMs);
}

afterEach(() => jest.restoreAllMocks());

describeContract((startServer) => {
  let server;
  let client;

  describe('no trusted proxy', () => {
    beforeEach(async () => {
      server = await startServer();
      client = await createBackup(server.url);
    });

    it('accepts the correct verifier after 9 failures', async () => {
      await sendWrongVerifiers(client, 9);

      expect((await client.listFiles()).status).toBe(200);
    });

    it('returns 429 for the correct verifier after 10 failures', async () => {
      await sendWrongVerifiers(client, 10);

      expect(await client.listFiles()).toMatchObject({
        status: 429,
        body: { code: 'rate_limited' },
      });
    });

    it('reports the rest of the 15 minutes in Retry-After', async () => {
      advanceClock(0);
      await sendWrongVerifiers(client, 10);
      advanceClock(5 * MINUTE_MS);

      expect((await client.listFiles()).headers['retry-after']).toBe('600');
    });

    it('accepts the correct verifier again after 15 minutes', async () => {
      await sendWrongVerifiers(client, 10);
      advanceClock(15 * MINUTE_MS + 1);

      expect((await client.listFiles()).status).toBe(200);
    });

    it('evaluates only 10 of 30 concurrent attempts', async () => {
      expect(await sendWrongVerifiers(client, 30)).toEqual({ 404: 10, 429: 20 });
    });

    it('limits an unknown ID like an existing one', async () => {
      const unknownClient = client.copyWith({ backupId: UNKNOWN_BACKUP_ID });

      expect(await sendWrongVerifiers(unknownClient, 30)).toEqual({ 404: 10, 429: 20 });
    });

    it('counts a rejected attempt to set the verifier', async () => {
      await countStatuses(10, () => client.copyWith({ verifier: null }).setVerifier());

      expect((await client.setVerifier()).status).toBe(429);
    });

    it('does not count a 404 that follows successful authentication', async () => {
      expect(await countStatuses(15, () => client.getRevision())).toEqual({ 404: 15 });
    });

    it('returns 429 for every ID from the 300th failure of an address', async () => {
      const sendToUnknownId = () => client.copyWith({ backupId: generateBackupId() }).listFiles();
      for (let batch = 0; batch < 13; batch++) await countStatuses(23, sendToUnknownId);
      expect((await client.listFiles()).status).toBe(200);

      await sendToUnknownId();

      expect((await client.listFiles()).status).toBe(429);
    });

    it('ignores X-Forwarded-For', async () => {
      await sendWrongVerifiers(setForwardedFor(client, '192.0.2.1'), 10);

      expect((await setForwardedFor(client, '192.0.2.2').listFiles()).status).toBe(429);
    });
  });

  describe('new IDs', () => {
    beforeEach(async () => {
      server = await startServer();
    });

    it('creates 100 IDs for one address', async () => {
      const counts = await countStatuses(105, () => requestBackupId(server.url));

      expect(counts).toEqual({ 201: 100, 429: 5 });
    });

    it('reports the rest of the hour in Retry-After', async () => {
      advanceClock(0);
      await countStatuses(100, () => requestBackupId(server.url));

      expect((await requestBackupId(server.url)).headers['retry-after']).toBe('3600');
    });
  });

  describe('one trusted proxy', () => {
    it.each([
      ['192.0.2.1', '192.0.2.2', 200],
      ['192.0.2.1', '192.0.2.2, 192.0.2.1', 429],
      ['192.0.2.1', '::ffff:192.0.2.1', 429],
      ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', 429],
      ['2001:db8:0:1::1', '2001:db8:0:2::1', 200],
    ])('after 10 failures from %s, %s gets %i', async (firstHeader, secondHeader, status) => {
      client = await createBackup((await startServer({ trustedProxyCount: 1 })).url);
      await sendWrongVerifiers(setForwardedFor(client, firstHeader), 10);

      expect((await setForwardedFor(client, secondHeader).listFiles()).status).toBe(status);
    });
  });
});
