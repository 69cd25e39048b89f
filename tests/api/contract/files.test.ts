import { gzipSync } from 'node:zlib';

import { createBackup, generateFileName } from '../support/BackupClient';
import { startPartialUpload } from '../support/partialUpload';
import { describeContract } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';

const FILE_NAME = '5f0c1a52-7e0b-4c56-9d4a-0b6f3c1e2d77.jpg';

describeContract((startServer) => {
  let server;
  let client;

  beforeEach(async () => {
    server = await startServer();
    client = await createBackup(server.url);
  });

  it('lists no revision and no files in a new backup', async () => {
    expect((await client.listFiles()).body).toEqual({ revisionId: null, fileNames: [] });
  });

  it('returns every uploaded byte value unchanged', async () => {
    const content = Buffer.from(Array.from({ length: 256 }, (_, index) => index));
    await client.uploadFile(FILE_NAME, content);

    const response = await client.downloadFile(FILE_NAME);

    expect(response.body).toEqual(content);
    expect(response.headers).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-length': '256',
    });
  });

  it('lists committed and uncommitted files', async () => {
    const committedName = await client.addFile();
    await client.commitRevision({ fileNames: [committedName] });
    const uncommittedName = await client.addFile();

    const { body } = await client.listFiles();

    expect(body.fileNames).toEqual([committedName, uncommittedName].sort());
  });

  it('keeps the first content when a file is uploaded again', async () => {
    await client.uploadFile(FILE_NAME, Buffer.from('first'));

    const response = await client.uploadFile(FILE_NAME, Buffer.from('second'));

    expect(response.status).toBe(204);
    expect((await client.downloadFile(FILE_NAME)).body.toString()).toBe('first');
  });

  it('keeps files with the same name in different backups separate', async () => {
    const otherClient = await createBackup(server.url);
    await client.uploadFile(FILE_NAME, Buffer.from('first'));

    await otherClient.uploadFile(FILE_NAME, Buffer.from('second'));

    expect((await otherClient.downloadFile(FILE_NAME)).body.toString()).toBe('second');
  });

  it("returns file_not_found for another backup's file", async () => {
    const otherClient = await createBackup(server.url);

    const response = await client.downloadFile(await otherClient.addFile());

    expect(response).toMatchObject({ status: 404, body: { code: 'file_not_found' } });
  });

  it('stores nothing when an upload is interrupted', async () => {
    const upload = await startPartialUpload(client, 1000);

    upload.abort();
    await waitUntil(() => server.logLines.join('').includes('Request aborted'));

    expect((await client.listFiles()).body.fileNames).toEqual([]);
  });

  it.each(['photo.jpg', `..%2F${FILE_NAME}`, `${FILE_NAME}%00`, FILE_NAME.replace('jpg', 'png')])(
    'returns 400 for file name %s',
    async (fileName) => {
      expect(await client.uploadFile(fileName)).toMatchObject({
        status: 400,
        body: { code: 'invalid_request', message: 'fileName: expected <uuid>.jpg' },
      });
    },
  );

  it('returns 400 for an empty file', async () => {
    expect((await client.uploadFile(generateFileName(), Buffer.alloc(0))).status).toBe(400);
  });

  it.each([
    { 'Content-Type': 'image/jpeg' },
    { 'Content-Type': 'application/octet-stream', 'Content-Encoding': 'gzip' },
  ])('returns 415 for headers %j', async (headers) => {
    const response = await client.send('PUT', `/files/${FILE_NAME}`, {
      headers,
      body: gzipSync('photo'),
    });

    expect(response).toMatchObject({ status: 415, body: { code: 'unsupported_media_type' } });
  });

  it('returns 404 when the backup is deleted during an upload', async () => {
    const upload = await startPartialUpload(client, 1000);

    await client.deleteBackup();
    upload.finish();

    expect(await upload.result).toBe(404);
  });
});
