import { startHttpServer } from '@/api/src/http/httpServer';

import { BackupClient, UNKNOWN_BACKUP_ID } from './support/BackupClient';
import { startPartialUpload } from './support/partialUpload';

it('closes a connection whose request outlasts the shutdown timeout', async () => {
  const server = await startHttpServer((request) => request.resume(), 0, '127.0.0.1');
  const client = new BackupClient(`http://127.0.0.1:${server.port}`, UNKNOWN_BACKUP_ID);
  const upload = await startPartialUpload(client, 1000);

  await server.close(100);

  expect(await upload.result).toBe('ECONNRESET');
});
