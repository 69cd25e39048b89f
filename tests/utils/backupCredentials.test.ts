import fc from 'fast-check';

import {
  formatBackupId,
  generatePassphrase,
  normalizePassphrase,
  parseBackupId,
  PASSPHRASE_SYLLABLE_COUNT,
  validateNewPassphrase,
} from '@/utils/backupCredentials';

import { PROPERTY_OPTIONS } from '../support/propertyOptions';

it.each([
  ['7k2m-9xq4-ab01', '7K2M9XQ4AB01'],
  [' 7K2M 9XQ4–AB01\n', '7K2M9XQ4AB01'],
  ['OoIi-Ll00-1111', '001111001111'],
  ['７Ｋ２Ｍ９ＸＱ４ＡＢ０１', '7K2M9XQ4AB01'],
  ['7K2M-9XQ4-AB0', null],
  ['7K2M-9XQ4-AB0U', null],
  ['', null],
])('parseBackupId(%j) returns %j', (input, expected) => {
  expect(parseBackupId(input)).toBe(expected);
});

it('parses every formatted backup ID', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[0-9A-HJKMNP-TV-Z]{12}$/), (backupId) => {
      expect(formatBackupId(backupId)).toMatch(/^\w{4}-\w{4}-\w{4}$/);
      expect(parseBackupId(formatBackupId(backupId))).toBe(backupId);
    }),
    PROPERTY_OPTIONS,
  );
});

it('trims a passphrase and applies NFKC', () => {
  expect(normalizePassphrase(' cafe\u0301 ｎｏｉｒ ')).toBe('caf\u00e9 noir');
});

it('generates four words of six letters', () => {
  const randomBytes = Uint8Array.from(
    { length: PASSPHRASE_SYLLABLE_COUNT },
    (_, index) => index * 17,
  );

  expect(generatePassphrase(randomBytes)).toBe('badefi-gohaje-kimona-periso');
});

it('draws each syllable uniformly from 64, which gives 72 bits', () => {
  const countsBySyllable = new Map();
  for (let byte = 0; byte < 256; byte += 1) {
    const syllable = generatePassphrase(Uint8Array.of(byte));
    countsBySyllable.set(syllable, (countsBySyllable.get(syllable) ?? 0) + 1);
  }

  expect(new Set(countsBySyllable.values())).toEqual(new Set([4]));
  expect(Math.log2(countsBySyllable.size) * PASSPHRASE_SYLLABLE_COUNT).toBe(72);
});

it.each([
  ['123456789', '123456789', 'tooShort'],
  ['  12345678  ', '  12345678  ', 'tooShort'],
  ['🌸🌸🌸🌸🌸', '🌸🌸🌸🌸🌸', 'tooShort'],
  ['1234567890', '1234567891', 'mismatch'],
  ['1234567890', '1234567890 ', 'valid'],
])('validateNewPassphrase(%j, %j) returns %s', (passphrase, repetition, expected) => {
  expect(validateNewPassphrase(passphrase, repetition)).toBe(expected);
});
