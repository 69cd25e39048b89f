import fc from 'fast-check';
import { zipSync } from 'fflate';

import { readDocument } from '@/services/transfer/documentReader';
import { TransferTask } from '@/services/transfer/transferTask';

import { PROPERTY_OPTIONS } from '../../support/propertyOptions';
import {
  buildDayOneJson,
  buildZip,
  createDocument,
  previewFile,
  rejectDateOrderPrompt,
  toBytes,
} from '../../support/transfer';

const CSV = 'date,text\n2024-03-25,Café';
const DIRECTORY_FIELD_OFFSETS = { flags: 8, byteCount: 24 };

function readEntries(document) {
  return readDocument(document, rejectDateOrderPrompt, new TransferTask());
}

/** Returns a ZIP of `CSV` in which a field of each central directory header is replaced. */
function buildPatchedZip(field: keyof typeof DIRECTORY_FIELD_OFFSETS, value: number, count = 1) {
  const names = Array.from({ length: count }, (_, index) => `${index}.csv`);
  const zip = Buffer.from(buildZip(Object.fromEntries(names.map((name) => [name, CSV]))));
  for (const match of zip.toString('latin1').matchAll(/PK\u0001\u0002/g)) {
    zip.writeUInt32LE(value, match.index + DIRECTORY_FIELD_OFFSETS[field]);
  }
  return zip;
}

it.each([
  ['emptyFile', 'no bytes', ''],
  ['emptyFile', 'only a header', 'date,text\n'],
  ['emptyFile', 'an empty journal', buildDayOneJson([])],
  ['unknownFormat', 'other columns', 'name,price\nTea,3'],
  ['unknownFormat', 'other JSON', '{"entries":[{"title":"x"}]}'],
  ['unknownFormat', 'an Excel workbook', buildZip({ 'xl/workbook.xml': '<workbook/>' })],
  ['notUtf8', 'Windows-1252', Buffer.from(CSV, 'latin1')],
  ['notUtf8', 'UTF-16', Buffer.from(`\uFEFF${CSV}`, 'utf16le')],
  ['notUtf8', 'UTF-16 without a byte order mark', Buffer.from('date,text\n', 'utf16le')],
  ['damagedJson', 'truncated JSON', buildDayOneJson([{}]).slice(0, -5)],
  ['damagedJson', 'a field of the wrong type', buildDayOneJson([{ text: 5 }])],
  ['newerVersion', 'format version 2', '{"format":"hanamaru","version":2}'],
  ['damagedArchive', 'a truncated ZIP', buildZip({ 'a.csv': CSV }).slice(0, -30)],
  ['damagedArchive', 'a member larger than declared', buildPatchedZip('byteCount', 5)],
  ['unsupportedArchive', 'an encrypted member', buildPatchedZip('flags', 1)],
  ['textTooLarge', 'a member over 100 MB', buildPatchedZip('byteCount', 100_000_001)],
  ['archiveTooLarge', 'members over 20 GB', buildPatchedZip('byteCount', 4_000_000_001, 5)],
  ['tooManyEntries', '100,001 rows', `date,text\n${'x,y\n'.repeat(100_001)}`],
  ['tooManyEntries', '100,001 entries', buildDayOneJson(Array(100_001).fill({}))],
])('refuses with %s: %s', async (code, _name, content) => {
  await expect(previewFile(content)).rejects.toMatchObject({ code });
});

it.each([
  ['malformedQuotes', 'date,text\n2024-03-25,A\n2024-03-26,"Great" day\n2024-03-27,C'],
  ['malformedQuotes', 'date,text\n2024-03-25,A\n2024-03-26,"B\n2024-03-27,C'],
  ['extraColumns', 'date,text,mood\n2024-03-25,A,good\n2024-03-26,B, then C,good'],
])('reports the rowNumber for %s', async (code, csv) => {
  await expect(previewFile(csv)).rejects.toMatchObject({ code, rowNumber: 3 });
});

it.each([
  ['textTooLarge', CSV, 100_000_001],
  ['archiveTooLarge', buildZip({ 'a.csv': CSV }), 20_000_000_001],
])('refuses with %s after reading only the signature', async (code, content, byteCount) => {
  const document = { ...(await createDocument(content)), byteCount };
  const readRange = jest.spyOn(document, 'readRange');

  await expect(readEntries(document)).rejects.toMatchObject({ code });

  expect(readRange.mock.calls).toEqual([[0, 4]]);
});

it('reads the same text or refuses the ZIP when any one byte is changed', async () => {
  const original = zipSync({ 'a.csv': toBytes(CSV) }, { level: 0, mtime: '2024-03-25' });
  const changes = fc.tuple(fc.nat(original.length - 1), fc.nat(255));
  await fc.assert(
    fc.asyncProperty(changes, async ([offset, value]) => {
      const outcome = await readEntries(await createDocument(original.with(offset, value))).then(
        ({ entries }) => entries[0].text,
        (error) => error.message,
      );

      expect(outcome).toMatch(/^(Café$|Import refused)/);
    }),
    PROPERTY_OPTIONS,
  );
});
