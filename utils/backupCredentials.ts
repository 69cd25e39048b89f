import { countCodePoints } from './text';

const BACKUP_ID_PATTERN = /^[0-9A-HJKMNP-TV-Z]{12}$/;

// 16 consonants and 4 vowels give 6 bits a syllable. `l` and `u` are often misread in handwriting.
const CONSONANTS = 'bdfghjkmnprstvwz';
const VOWELS = 'aeio';

/** One random byte for each syllable: 72 bits in all. */
export const PASSPHRASE_SYLLABLE_COUNT = 12;
export const MIN_PASSPHRASE_LENGTH = 10;

/** Returns the upper-case Crockford base32 form of `input`, or null when it is no backup ID. */
export function parseBackupId(input: string): string | null {
  const backupId = input
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{Pd}]/gu, '')
    .replaceAll('O', '0')
    .replace(/[IL]/g, '1');
  return BACKUP_ID_PATTERN.test(backupId) ? backupId : null;
}

export function formatBackupId(backupId: string): string {
  return backupId.replace(/.{4}(?!$)/g, '$&-');
}

export function normalizePassphrase(passphrase: string): string {
  return passphrase.trim().normalize('NFKC');
}

/** Returns pronounceable words such as `bakemo-tisare-nodefa-gimapo`. */
export function generatePassphrase(randomBytes: Uint8Array): string {
  const syllables = Array.from(
    randomBytes,
    (byte) => CONSONANTS.charAt(byte & 0x0f) + VOWELS.charAt((byte >> 4) & 0x03),
  );
  return syllables.join('').replace(/.{6}(?!$)/g, '$&-');
}

export function validateNewPassphrase(
  passphrase: string,
  repetition: string,
): 'valid' | 'tooShort' | 'mismatch' {
  const normalizedPassphrase = normalizePassphrase(passphrase);
  if (countCodePoints(normalizedPassphrase) < MIN_PASSPHRASE_LENGTH) return 'tooShort';
  return normalizedPassphrase === normalizePassphrase(repetition) ? 'valid' : 'mismatch';
}
