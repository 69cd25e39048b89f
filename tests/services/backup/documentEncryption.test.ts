import fc from 'fast-check';

import { decryptDocument } from '@/services/backup/documentEncryption';
import { encryptObject } from '@/services/backup/encryption';
import { DEFAULT_APPEARANCE } from '@/types/appearance';
import { DEFAULT_LIST_SETTINGS } from '@/types/listSettings';

import { buildEntry, buildImage } from '../../support/builders';
import { PROPERTY_OPTIONS } from '../../support/propertyOptions';
import { createTestServices } from '../../support/testServices';

const services = createTestServices();
const KEY = { backupId: '0123456789AB', masterKey: new Uint8Array(32).fill(7) };
const DOCUMENT = {
  schemaVersion: 1,
  createdAt: '2027-01-21T20:14:00.000Z',
  entries: [buildEntry({ images: [buildImage()] })],
  appearance: DEFAULT_APPEARANCE,
  reminders: { enabled: false, time: '21:00', weekdays: [1] },
  list: DEFAULT_LIST_SETTINGS,
};

function encryptText(text: string, key = KEY, objectName = 'document') {
  return encryptObject(services, key, objectName, new TextEncoder().encode(text));
}

function getFailure(encryptedObject) {
  return decryptDocument(services, KEY, encryptedObject).then(
    () => null,
    (error) => error.failure,
  );
}

function changeEntry(changes) {
  return { entries: [{ ...DOCUMENT.entries[0], ...changes }] };
}

it('returns any entry text unchanged', () =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme', minLength: 1 }), async (text) => {
      const document = { ...DOCUMENT, ...changeEntry({ text }) };
      const encryptedObject = await encryptText(JSON.stringify(document));
      expect(await decryptDocument(services, KEY, encryptedObject)).toEqual(document);
    }),
    PROPERTY_OPTIONS,
  ));

it('detects any flipped bit after the version byte', async () => {
  const original = await encryptText(JSON.stringify(DOCUMENT));
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: original.length - 1 }),
      fc.nat(7),
      async (index, bit) => {
        const altered = original.slice();
        altered[index] ^= 1 << bit;
        expect(await getFailure(altered)).toBe('damagedDocument');
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it('detects any truncation', async () => {
  const original = await encryptText(JSON.stringify(DOCUMENT));
  await fc.assert(
    fc.asyncProperty(fc.nat(original.length - 1), async (length) => {
      expect(await getFailure(original.slice(0, length))).toBe('damagedDocument');
    }),
    PROPERTY_OPTIONS,
  );
});

it.each([
  ['another backup ID', { ...KEY, backupId: 'BA9876543210' }, 'document'],
  ['another object name', KEY, 'photo.jpg'],
])('rejects an object encrypted for %s', async (_, key, objectName) => {
  expect(await getFailure(await encryptText(JSON.stringify(DOCUMENT), key, objectName))).toBe(
    'damagedDocument',
  );
});

it('rejects plaintext that is not JSON', async () => {
  expect(await getFailure(await encryptText('{"schemaVersion":'))).toBe('damagedDocument');
});

it.each([
  [
    'a photo path outside the directory',
    changeEntry({ images: [buildImage({ localPath: '../hanamaru.db' })] }),
  ],
  [
    'a background path outside the directory',
    { appearance: { ...DEFAULT_APPEARANCE, backgroundKind: 'custom', backgroundRef: '../x.jpg' } },
  ],
  ['a date that does not exist', changeEntry({ date: '2027-02-30' })],
  ['two entries on one date', { entries: [buildEntry(), buildEntry()] }],
  ['text over the limit', changeEntry({ text: 'a'.repeat(5001) })],
  ['NUL in the text', changeEntry({ text: 'a\0b' })],
  ['five photos', changeEntry({ images: Array.from({ length: 5 }, () => buildImage()) })],
  ['no entries field', { entries: undefined }],
])('rejects a document with %s', async (_, changes) => {
  expect(await getFailure(await encryptText(JSON.stringify({ ...DOCUMENT, ...changes })))).toBe(
    'damagedDocument',
  );
});

it('reports newerVersion for schemaVersion 2, whatever its other fields', async () => {
  expect(await getFailure(await encryptText('{"schemaVersion":2}'))).toBe('newerVersion');
});

it('reports newerVersion for object version 2', async () => {
  expect(await getFailure(Uint8Array.of(2, 0, 0))).toBe('newerVersion');
});
