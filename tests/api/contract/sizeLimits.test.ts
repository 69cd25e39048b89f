import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';

import { createBackup, generateFileName } from '../support/BackupClient';
import { startPartialUpload } from '../support/partialUpload';
import { describeContract } from '../support/testServer';

const MEBIBYTE = 1024 ** 2;

function generateDocument(sizeBytes) {
  return randomBytes(sizeBytes).toString('base64');
}

describeContract((startServer) => {
  let client;

  describe('default limits', () => {
    beforeEach(async () => {
      client = await createBackup((await startServer()).url);
    });

    it('stores a file of 5 MiB', async () => {
      const fileName = await client.addFile(5 * MEBIBYTE);

      expect((await client.downloadFile(fileName)).body.length).toBe(5 * MEBIBYTE);
    });

    it('returns 413 for a larger file before its body has arrived', async () => {
      const upload = await startPartialUpload(client, 5 * MEBIBYTE + 1);

      expect(await upload.result).toBe(413);
    });

    it('returns 413 for a larger file with no Content-Length', async () => {
      const response = await client.send('PUT', `/files/${generateFileName()}`, {
        headers: { 'Content-Type': 'application/octet-stream' },
        body: Readable.toWeb(Readable.from([Buffer.alloc(5 * MEBIBYTE + 1)])),
        duplex: 'half',
      });

      expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
    });

    it('stores a document of 32 MiB', async () => {
      const encryptedDocument = generateDocument(32 * MEBIBYTE);

      await client.commitRevision({ encryptedDocument });

      // Compared as a boolean, because a diff of 43 MiB would take minutes.
      expect((await client.getRevision()).body.encryptedDocument === encryptedDocument).toBe(true);
    });

    it('returns 413 for a larger document', async () => {
      const encryptedDocument = generateDocument(32 * MEBIBYTE + 1);

      const response = await client.commitRevision({ encryptedDocument });

      expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
    });

    it('returns 413 for a commit with more than 200,000 JSON values', async () => {
      const response = await client.commitRevision({ fileNames: Array(200_001).fill(0) });

      expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
    });
  });

  describe('maxBackupBytes of 100', () => {
    beforeEach(async () => {
      client = await createBackup((await startServer({ limits: { maxBackupBytes: 100 } })).url);
    });

    function uploadBytes(sizeBytes, fileName = generateFileName()) {
      return client.uploadFile(fileName, Buffer.alloc(sizeBytes));
    }

    it('returns 413 for the 101st uncommitted byte', async () => {
      await client.addFile(100);

      expect(await uploadBytes(1)).toMatchObject({ status: 413, body: { code: 'quota_exceeded' } });
    });

    it('accepts a repeated upload when the quota is used up', async () => {
      const fileName = await client.addFile(100);

      expect((await uploadBytes(100, fileName)).status).toBe(204);
    });

    it('counts a repeated upload once', async () => {
      const fileName = generateFileName();
      await Promise.all([uploadBytes(40, fileName), uploadBytes(40, fileName)]);

      expect((await uploadBytes(60)).status).toBe(204);
    });

    it('holds the quota during concurrent uploads', async () => {
      await Promise.all(Array.from({ length: 20 }, () => uploadBytes(30)));

      expect((await client.listFiles()).body.fileNames).toHaveLength(3);
    });

    it('allows 100 uncommitted bytes beside 100 committed bytes', async () => {
      const fileNames = [await client.addFile(90)];
      await client.commitRevision({ fileNames, encryptedDocument: generateDocument(10) });

      expect((await uploadBytes(100)).status).toBe(204);
    });

    it('returns 413 for a commit of 101 bytes', async () => {
      const fileNames = [await client.addFile(90)];

      const response = await client.commitRevision({
        fileNames,
        encryptedDocument: generateDocument(11),
      });

      expect(response).toMatchObject({ status: 413, body: { code: 'quota_exceeded' } });
    });
  });
});
