import { normalizePassphrase } from '@/utils/backupCredentials';

import type { Bytes } from '../files/fileStorage';
import type { BackupContext } from './backupContext';
import type { DerivationParameters, Subtle } from './subtle';

const PBKDF2_ITERATION_COUNT = 100_000;
const KEY_BIT_COUNT = 256;

// An encrypted object is: version (1 byte) | salt (16) | nonce (12) | ciphertext | tag (16).
export const OBJECT_VERSION = 1;
const SALT_OFFSET = 1;
const NONCE_OFFSET = SALT_OFFSET + 16;
const CIPHERTEXT_OFFSET = NONCE_OFFSET + 12;
export const OBJECT_OVERHEAD_BYTES = CIPHERTEXT_OFFSET + 16;

export interface BackupKey {
  backupId: string;
  masterKey: Bytes;
}

function encodeUtf8(text: string): Bytes {
  return new TextEncoder().encode(text);
}

async function deriveBytes(
  subtle: Subtle,
  secret: Bytes,
  parameters: DerivationParameters,
): Promise<Bytes> {
  const key = await subtle.importKey('raw', secret, { name: parameters.name }, false, [
    'deriveBits',
  ]);
  return new Uint8Array(await subtle.deriveBits(parameters, key, KEY_BIT_COUNT));
}

function deriveSubkey(subtle: Subtle, masterKey: Bytes, salt: Bytes, info: string): Promise<Bytes> {
  return deriveBytes(subtle, masterKey, {
    name: 'HKDF',
    hash: 'SHA-256',
    salt,
    info: encodeUtf8(info),
  });
}

export async function deriveBackupKey(
  subtle: Subtle,
  backupId: string,
  passphrase: string,
): Promise<BackupKey> {
  const masterKey = await deriveBytes(subtle, encodeUtf8(normalizePassphrase(passphrase)), {
    name: 'PBKDF2',
    hash: 'SHA-256',
    salt: encodeUtf8(`hanamaru/v1/${backupId}`),
    iterations: PBKDF2_ITERATION_COUNT,
  });
  return { backupId, masterKey };
}

/** Returns the bearer token, in hexadecimal. */
export async function deriveVerifier(subtle: Subtle, { masterKey }: BackupKey): Promise<string> {
  const verifier = await deriveSubkey(subtle, masterKey, new Uint8Array(0), 'verifier');
  return Array.from(verifier, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** `header` is the start of an encrypted object, up to `CIPHERTEXT_OFFSET` at least. */
async function prepareCipher(subtle: Subtle, key: BackupKey, objectName: string, header: Bytes) {
  const salt = header.slice(SALT_OFFSET, NONCE_OFFSET);
  const keyBytes = await deriveSubkey(subtle, key.masterKey, salt, 'encryption');
  return {
    cipherKey: await subtle.importKey('raw', keyBytes, { name: 'AES-GCM' }, false, [
      'encrypt',
      'decrypt',
    ]),
    parameters: {
      name: 'AES-GCM' as const,
      iv: header.slice(NONCE_OFFSET, CIPHERTEXT_OFFSET),
      additionalData: encodeUtf8(`${key.backupId}/${objectName}`),
    },
  };
}

export async function encryptObject(
  { subtle, getRandomBytes }: Pick<BackupContext, 'subtle' | 'getRandomBytes'>,
  key: BackupKey,
  objectName: string,
  plaintext: Bytes,
): Promise<Bytes> {
  const encryptedObject = new Uint8Array(plaintext.length + OBJECT_OVERHEAD_BYTES);
  encryptedObject.set([OBJECT_VERSION, ...getRandomBytes(CIPHERTEXT_OFFSET - SALT_OFFSET)]);
  const { cipherKey, parameters } = await prepareCipher(subtle, key, objectName, encryptedObject);
  const ciphertext = await subtle.encrypt(parameters, cipherKey, plaintext);
  encryptedObject.set(new Uint8Array(ciphertext), CIPHERTEXT_OFFSET);
  return encryptedObject;
}

/** Returns null when `encryptedObject` is truncated, altered, or made for another key or name. */
export async function decryptObject(
  subtle: Subtle,
  key: BackupKey,
  objectName: string,
  encryptedObject: Bytes,
): Promise<ArrayBuffer | null> {
  if (encryptedObject.length < OBJECT_OVERHEAD_BYTES) return null;
  if (encryptedObject[0] !== OBJECT_VERSION) return null;
  const { cipherKey, parameters } = await prepareCipher(subtle, key, objectName, encryptedObject);
  return subtle
    .decrypt(parameters, cipherKey, encryptedObject.subarray(CIPHERTEXT_OFFSET))
    .catch(() => null);
}
