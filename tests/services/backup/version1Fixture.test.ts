import fixture from '../../fixtures/backup-v1.json';
import { readRestoredDiary } from '../../support/backup/phones';
import { createTestServices } from '../../support/testServices';

// The fixture holds a server's responses for one backup. Never regenerate it: users have backups in
// this format, and every later release must restore them.
async function replayResponse(url: string, { headers }) {
  if (headers.Authorization !== fixture.authorization) return new Response(null, { status: 404 });
  const file = fixture.files[url.split('/').at(-1)];
  return file ? new Response(Buffer.from(file, 'base64')) : Response.json(fixture.revision);
}

it('restores a version 1 backup', async () => {
  const services = createTestServices();
  services.backupServer.fetch = replayResponse;

  expect(await readRestoredDiary(services, fixture.credentials)).toMatchObject(
    fixture.expectedDiary,
  );
});
