import {
  createBackup,
  createUnclaimedBackup,
  generateVerifier,
  requestBackupId,
  sendRequest,
  UNKNOWN_BACKUP_ID,
} from '../support/BackupClient';
import { startPartialUpload } from '../support/partialUpload';
import { describeContract } from '../support/testServer';

const AUTHENTICATED_METHODS = [
  'setVerifier',
  'listFiles',
  'uploadFile',
  'downloadFile',
  'commitRevision',
  'getRevision',
  'deleteBackup',
];
const INVALID_CREDENTIALS = [
  { backupId: UNKNOWN_BACKUP_ID },
  { backupId: 'too-short' },
  { backupId: '%00' },
  { backupId: '%E0%A4%A' },
  { backupId: "'%20OR%201=1--" },
  { backupId: 'A'.repeat(1000) },
  { verifier: null },
  { verifier: 'not-hex' },
];

function omitDateHeader({ headers: { date, ...headers }, ...response }) {
  return { ...response, headers };
}

describeContract((startServer) => {
  let server;
  let client;

  beforeEach(async () => {
    server = await startServer();
    client = await createBackup(server.url);
  });

  it('creates an ID of 12 Crockford base32 characters', async () => {
    const response = await requestBackupId(server.url);

    expect(response.status).toBe(201);
    expect(response.body).toEqual({ backupId: expect.stringMatching(/^[0-9A-HJKMNP-TV-Z]{12}$/) });
  });

  it('generates another ID after a collision', async () => {
    const { repository } = server;
    const insertBackup = repository.createBackup.bind(repository);
    const createSpy = jest.spyOn(repository, 'createBackup');
    createSpy.mockImplementationOnce(() => insertBackup(client.backupId));

    const response = await requestBackupId(server.url);

    expect(response.body.backupId).toBe(createSpy.mock.calls[1][0]);
  });

  it('accepts the same verifier twice', async () => {
    expect((await client.setVerifier()).status).toBe(204);
  });

  it('keeps the first verifier when another is set', async () => {
    const otherClient = client.copyWith({ verifier: generateVerifier() });

    await otherClient.setVerifier();

    expect((await otherClient.listFiles()).status).toBe(404);
    expect((await client.listFiles()).status).toBe(200);
  });

  it('accepts exactly one of two concurrent verifiers', async () => {
    const firstClient = await createUnclaimedBackup(server.url);
    const secondClient = firstClient.copyWith({ verifier: generateVerifier() });

    const responses = await Promise.all([firstClient.setVerifier(), secondClient.setVerifier()]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 404]);
  });

  it('returns 404 for an ID that has no verifier yet', async () => {
    const unclaimedClient = await createUnclaimedBackup(server.url);

    expect((await unclaimedClient.uploadFile()).status).toBe(404);
  });

  it("returns 404 for another backup's verifier", async () => {
    const { verifier } = await createBackup(server.url);

    expect((await client.copyWith({ verifier }).listFiles()).status).toBe(404);
  });

  it.each(AUTHENTICATED_METHODS)('%s returns one 404 for any bad credential', async (method) => {
    const wrongVerifierClient = client.copyWith({ verifier: generateVerifier() });
    const expectedResponse = omitDateHeader(await wrongVerifierClient[method]());
    expect(expectedResponse).toMatchObject({ status: 404, body: { code: 'not_found' } });

    for (const credentials of INVALID_CREDENTIALS) {
      const response = await client.copyWith(credentials)[method]();
      expect(omitDateHeader(response)).toEqual(expectedResponse);
    }
  });

  it('returns 404 before the body has arrived', async () => {
    const upload = await startPartialUpload(client.copyWith({ verifier: null }), 1000);

    expect(await upload.result).toBe(404);
  });

  it('forbids caching and content sniffing', async () => {
    expect((await client.listFiles()).headers).toMatchObject({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
  });

  it('serves /health without a verifier', async () => {
    expect((await sendRequest(`${server.url}/health`)).status).toBe(200);
  });

  it('has no fault injection route', async () => {
    const response = await sendRequest(`${server.url}/dev/fault`, { method: 'PUT' });

    expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });
});
