import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import { ab2str } from 'react-native-quick-crypto';

import type { BackupServer } from './backupServer';

function getServerUrl(): string | null {
  const url = process.env.EXPO_PUBLIC_BACKUP_URL?.trim() ?? '';
  // The verifier is a bearer token, so a release build never sends it over plain HTTP.
  const urlPattern = process.env.NODE_ENV === 'production' ? /^https:\/\/./ : /^https?:\/\/./;
  return urlPattern.test(url) ? url.replace(/\/+$/, '') : null;
}

export function createDeviceBackupServer(): BackupServer {
  return {
    url: getServerUrl(),
    fetch: (url, init) => fetch(url, init),
    codec: {
      encodeBase64: (bytes) => fromByteArray(bytes),
      decodeBase64: (text) => new Uint8Array(toByteArray(text)),
      decodeUtf8: (buffer) => ab2str(buffer, 'utf8'),
    },
  };
}
