import { randomUUID } from 'node:crypto';

import { buildCommit, createBackup, generateFileName } from '../support/BackupClient';
import { describeContract } from '../support/testServer';

const RACE_REPETITIONS = 15;

describeContract((startServer) => {
  let server;
  let client;

  beforeEach(async () => {
    server = await startServer();
    client = await createBackup(server.url);
  });

  /** Commits a first revision with one file, and returns it as `GET` should. */
  async function commitFirstRevision() {
    const { baseRevisionId, ...revision } = buildCommit({ fileNames: [await client.addFile()] });
    await client.commitRevision(revision);
    return revision;
  }

  it('returns revision_not_found before the first commit', async () => {
    const response = await client.getRevision();

    expect(response).toMatchObject({ status: 404, body: { code: 'revision_not_found' } });
  });

  it('returns the committed revision without later uploads', async () => {
    const revision = await commitFirstRevision();
    await client.addFile();

    expect((await client.getRevision()).body).toEqual(revision);
  });

  it('reports the current revisionId with the file list', async () => {
    const { revisionId } = await commitFirstRevision();

    expect((await client.listFiles()).body.revisionId).toBe(revisionId);
  });

  it('reports the size of the document plus each listed file once', async () => {
    const fileName = await client.addFile(100);
    await client.addFile(1000);
    const encryptedDocument = Buffer.alloc(20).toString('base64');

    const response = await client.commitRevision({
      encryptedDocument,
      fileNames: [fileName, fileName],
    });

    expect(response).toMatchObject({ status: 200, body: { sizeBytes: 120 } });
  });

  it('deletes the files that a commit does not list', async () => {
    const { revisionId } = await commitFirstRevision();
    await client.addFile();
    const listedName = await client.addFile();

    await client.commitRevision({ baseRevisionId: revisionId, fileNames: [listedName] });

    expect((await client.listFiles()).body.fileNames).toEqual([listedName]);
  });

  it("leaves other backups' files in place", async () => {
    const otherClient = await createBackup(server.url);
    const fileName = await otherClient.addFile();

    await client.commitRevision();

    expect((await otherClient.downloadFile(fileName)).status).toBe(200);
  });

  it.each([null, randomUUID()])('returns 409 for a stale base (%#)', async (baseRevisionId) => {
    const revision = await commitFirstRevision();

    const response = await client.commitRevision({ baseRevisionId });

    expect(response).toMatchObject({ status: 409, body: { code: 'revision_conflict' } });
    expect((await client.getRevision()).body).toEqual(revision);
  });

  it('returns 422 and keeps the revision when a listed file is missing', async () => {
    const revision = await commitFirstRevision();

    const response = await client.commitRevision({
      baseRevisionId: revision.revisionId,
      fileNames: [generateFileName()],
    });

    expect(response).toMatchObject({ status: 422, body: { code: 'files_missing' } });
    expect((await client.getRevision()).body).toEqual(revision);
  });

  it.each([
    ['revisionId', '1'],
    ['baseRevisionId', undefined],
    ['encryptedDocument', ''],
    ['encryptedDocument', 'not base64!'],
    ['fileNames', 'photo.jpg'],
    ['fileNames', ['../photo.jpg']],
  ])('returns 400 and names %s when it is %j', async (field, value) => {
    expect(await client.commitRevision({ [field]: value })).toMatchObject({
      status: 400,
      body: { code: 'invalid_request', message: expect.stringContaining(`body.${field}`) },
    });
  });

  it.each(['{"revisionId":', '[]', ''])('returns 400 for the body %j', async (body) => {
    const headers = { 'Content-Type': 'application/json' };

    expect((await client.send('PUT', '', { headers, body })).status).toBe(400);
  });

  it('accepts exactly one of several concurrent commits', async () => {
    const { revisionId: baseRevisionId } = await commitFirstRevision();
    const fileNames = await Promise.all(Array.from({ length: 5 }, () => client.addFile()));
    const commits = fileNames.map((name) => buildCommit({ baseRevisionId, fileNames: [name] }));

    const responses = await Promise.all(commits.map((commit) => client.commitRevision(commit)));

    const statuses = responses.map(({ status }) => status);
    expect([...statuses].sort()).toEqual([200, 409, 409, 409, 409]);
    expect(commits[statuses.indexOf(200)]).toMatchObject((await client.listFiles()).body);
  });

  it('never adds a concurrent upload to a revision', async () => {
    let baseRevisionId = null;
    for (let index = 0; index < RACE_REPETITIONS; index++) {
      const commit = buildCommit({ baseRevisionId, fileNames: [await client.addFile()] });

      await Promise.all([client.commitRevision(commit), client.addFile(), client.addFile()]);

      expect(commit).toMatchObject((await client.getRevision()).body);
      baseRevisionId = commit.revisionId;
    }
  });

  it('deletes the revision, the files and the verifier', async () => {
    const { fileNames } = await commitFirstRevision();

    expect((await client.deleteBackup()).status).toBe(204);

    expect((await client.setVerifier()).status).toBe(404);
    expect(await server.repository.getRevision(client.backupId)).toBeNull();
    expect(await server.repository.getFile(client.backupId, fileNames[0])).toBeNull();
  });
});
