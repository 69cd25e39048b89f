import type { BackupServer, ByteCodec } from '@/services/backup/backupServer';

/** Connects to the server that `npm run dev` starts. */
export class BrowserBackupServer implements BackupServer {
  url: string | null = process.env.EXPO_PUBLIC_BACKUP_URL ?? null;

  fetch: BackupServer['fetch'] = (url, init) => fetch(url, init);

  readonly codec: ByteCodec = {
    encodeBase64: (bytes) => btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join('')),
    decodeBase64: (text) => Uint8Array.from(atob(text), (character) => character.charCodeAt(0)),
    decodeUtf8: (buffer) => new TextDecoder().decode(buffer),
  };
}
