import { randomInt } from 'node:crypto';

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const BACKUP_ID_LENGTH = 12;
const BACKUP_ID_PATTERN = new RegExp(`^[${CROCKFORD_ALPHABET}]{${BACKUP_ID_LENGTH}}$`);

export function generateBackupId(): string {
  return Array.from({ length: BACKUP_ID_LENGTH }, () =>
    CROCKFORD_ALPHABET.charAt(randomInt(CROCKFORD_ALPHABET.length)),
  ).join('');
}

export function isBackupId(text: string): boolean {
  return BACKUP_ID_PATTERN.test(text);
}
