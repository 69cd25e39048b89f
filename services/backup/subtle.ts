import type { Bytes } from '../files/fileStorage';

export type DerivationParameters =
  | { name: 'PBKDF2'; hash: 'SHA-256'; salt: Bytes; iterations: number }
  | { name: 'HKDF'; hash: 'SHA-256'; salt: Bytes; info: Bytes };

interface CipherParameters {
  name: 'AES-GCM';
  iv: Bytes;
  additionalData: Bytes;
}

/** The part of WebCrypto's `SubtleCrypto` that backups use. Keys are opaque. */
export interface Subtle {
  importKey(
    format: 'raw',
    keyBytes: Bytes,
    algorithm: { name: 'PBKDF2' | 'HKDF' | 'AES-GCM' },
    isExtractable: false,
    usages: ('deriveBits' | 'encrypt' | 'decrypt')[],
  ): Promise<object>;
  deriveBits(parameters: DerivationParameters, key: object, bitCount: number): Promise<ArrayBuffer>;
  encrypt(parameters: CipherParameters, key: object, plaintext: Bytes): Promise<ArrayBuffer>;
  decrypt(parameters: CipherParameters, key: object, ciphertext: Bytes): Promise<ArrayBuffer>;
}
