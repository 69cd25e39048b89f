import type { BackupServer, ByteCodec } from '@/services/backup/backupServer';

/** For Node. It is unreachable until a test sets `url` and `fetch` to those of a running server. */
export class FakeBackupServer implements BackupServer {
  url: string | null = 'https://backup.invalid';

  fetch: BackupServer['fetch'] = () => Promise.reject(new TypeError('fetch failed'));

  readonly codec: ByteCodec = {
    encodeBase64: (bytes) => Buffer.from(bytes).toString('base64'),
    decodeBase64: (text) => new Uint8Array(Buffer.from(text, 'base64')),
    decodeUtf8: (buffer) => Buffer.from(buffer).toString('utf8'),
  };
}
