import * as Clipboard from 'expo-clipboard';
import * as SecureStore from 'expo-secure-store';

import { createDeviceBackupServer } from '@/services/backup/deviceBackupServer';
import { createDeviceSecureStore } from '@/services/backup/deviceSecureStore';
import { createDeviceClipboard } from '@/services/clipboard/deviceClipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});
jest.mock('react-native-quick-base64', () => ({
  fromByteArray: (bytes) => Buffer.from(bytes).toString('base64'),
  toByteArray: (text) => new Uint8Array(Buffer.from(text, 'base64')),
}));
jest.mock('react-native-quick-crypto', () => ({
  ab2str: (buffer, encoding = 'hex') => Buffer.from(buffer).toString(encoding),
}));

const originalEnvironment = { ...process.env };
afterEach(() => {
  delete process.env.EXPO_PUBLIC_BACKUP_URL;
  Object.assign(process.env, originalEnvironment);
});

it.each([
  ['production', 'https://backup.example/', 'https://backup.example'],
  ['production', 'http://backup.example', null],
  ['production', '', null],
  ['development', 'http://192.168.1.20:8082', 'http://192.168.1.20:8082'],
  ['development', 'backup.example', null],
])('in %s, EXPO_PUBLIC_BACKUP_URL %j gives url %j', (mode, url, expectedUrl) => {
  Object.assign(process.env, { NODE_ENV: mode, EXPO_PUBLIC_BACKUP_URL: url });

  expect(createDeviceBackupServer().url).toBe(expectedUrl);
});

it('converts base64 and UTF-8 through the native modules', () => {
  const { codec } = createDeviceBackupServer();

  const base64 = codec.encodeBase64(new TextEncoder().encode('花丸'));

  expect(base64).toBe('6Iqx5Li4');
  expect(codec.decodeUtf8(codec.decodeBase64(base64).buffer)).toBe('花丸');
});

it('stores a secret for this device only', async () => {
  const secureStore = createDeviceSecureStore();

  await secureStore.setItem('name', 'secret');

  expect(await secureStore.getItem('name')).toBe('secret');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('name', 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it('returns null for a deleted secret', async () => {
  const secureStore = createDeviceSecureStore();
  await secureStore.setItem('name', 'secret');

  await secureStore.deleteItem('name');

  expect(await secureStore.getItem('name')).toBeNull();
});

it('copies text to the system clipboard', async () => {
  await createDeviceClipboard().copyText('7K2M-9XQ4-AB01');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('7K2M-9XQ4-AB01');
});
