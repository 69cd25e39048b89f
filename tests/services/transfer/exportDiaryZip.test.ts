import { readFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';

import { exportDiaryZip } from '@/services/transfer/exportDiaryZip';
import { TransferCanceledError, TransferTask } from '@/services/transfer/transferTask';
import { addDaysToKey } from '@/utils/dateKey';
import { isBlank } from '@/utils/text';

import { buildEntry, buildImage } from '../../support/builders';
import { PROPERTY_OPTIONS } from '../../support/propertyOptions';
import { createTestStorage } from '../../support/testServices';
import { exportZipBytes, importFile, previewTexts, readDiary } from '../../support/transfer';

const DATE = '2024-03-25';
const ZIP_SIGNATURES = [0x50, 0x4b, 3, 4, 0x50, 0x4b, 7, 8, 0x50, 0x4b, 1, 2, 0x50, 0x4b, 5, 6];

const textArbitrary = fc
  .string({
    unit: fc.oneof(
      fc.constantFrom(...'=+-@\'",;\n\r\t <>\\'),
      fc.string({ unit: 'binary', maxLength: 2 }),
    ),
  })
  .filter((text) => !isBlank(text));
const photoArbitrary = fc
  .uint8Array()
  .map((bytes) => Uint8Array.of(0xff, 0xd8, ...ZIP_SIGNATURES, ...bytes));
const diaryArbitrary = fc.uniqueArray(
  fc.record({
    date: fc.nat(3650).map((dayCount) => addDaysToKey(DATE, -dayCount)),
    id: fc.uuid({ version: 4 }),
    text: textArbitrary,
    photos: fc.array(photoArbitrary, { maxLength: 4 }),
  }),
  { comparator: (a, b) => a.date === b.date || a.id === b.id, minLength: 1, maxLength: 5 },
);

async function createStorageWithPhotos(diary) {
  const entries = diary.map(({ photos, ...fields }) =>
    buildEntry({ ...fields, images: photos.map((photo) => buildImage({ bytes: photo.length })) }),
  );
  const storage = await createTestStorage(entries);
  for (const [index, { images }] of entries.entries()) {
    for (const [position, { localPath }] of images.entries()) {
      await storage.files.writeFile('images', localPath, diary[index].photos[position]);
    }
  }
  return storage;
}

async function exportCsv(text: string) {
  const storage = await createTestStorage([buildEntry({ date: DATE, text })]);
  return unzipSync(await exportZipBytes(storage))['entries.csv'];
}

it('restores identical entries and photo bytes after import into an empty diary', async () => {
  await fc.assert(
    fc.asyncProperty(diaryArbitrary, async (diary) => {
      const source = await createStorageWithPhotos(diary);
      const target = await createTestStorage();

      await importFile(target, await exportZipBytes(source));

      expect(await readDiary(target)).toEqual(await readDiary(source));
    }),
    PROPERTY_OPTIONS,
  );
});

it('restores the same text after import of the CSV alone', async () => {
  const texts = textArbitrary.filter((text) => !/[\r\0]/.test(text));
  await fc.assert(
    fc.asyncProperty(texts, async (text) => {
      expect(await previewTexts(await exportCsv(text))).toEqual([[DATE, text]]);
    }),
    PROPERTY_OPTIONS,
  );
});

it('writes CSV with a byte order mark, CRLF and quoted text', async () => {
  const csv = Buffer.from(await exportCsv('Tea, "cake"\nand rest')).toString();

  expect(csv).toBe(
    '\uFEFFdate,text,stars,words,photos,created_at,updated_at\r\n' +
      '2024-03-25,"Tea, ""cake""\nand rest",1,4,,2024-03-25T09:00:00.000Z,2024-03-25T09:00:00.000Z\r\n',
  );
});

it.each(['=1+1', '+1', '- Run\n- Cook', '@home', '\t=1'])('escapes %j in CSV', async (text) => {
  expect(strFromU8(await exportCsv(text))).toContain(`,"'${text}",`);
});

it('appends each photo before it reads the next', async () => {
  const images = [buildImage({ bytes: 200_000 }), buildImage({ bytes: 200_000 })];
  const storage = await createTestStorage([buildEntry({ images })]);
  const readFile = jest.spyOn(storage.files, 'readFile');
  const appendFile = jest.spyOn(storage.files, 'appendFile');

  await exportDiaryZip(storage, new TransferTask());

  const firstPhotoIndex = appendFile.mock.calls.findIndex(([, , bytes]) => bytes.length > 200_000);
  expect(appendFile.mock.invocationCallOrder[firstPhotoIndex]).toBeLessThan(
    readFile.mock.invocationCallOrder[1],
  );
});

it('omits and counts a photo whose file is missing', async () => {
  const images = [buildImage(), buildImage()];
  const storage = await createTestStorage([buildEntry({ date: DATE, images })]);
  await storage.files.deleteFile('images', images[0].localPath);

  const { fileName, omittedPhotoCount } = await exportDiaryZip(storage, new TransferTask());

  const members = unzipSync(await storage.files.readFile('temporary', fileName));
  expect(Object.keys(members)).toEqual(['photos/2024-03-25-1.jpg', 'entries.json', 'entries.csv']);
  expect(omittedPhotoCount).toBe(1);
});

it('deletes the partial file when canceled', async () => {
  const storage = await createTestStorage([buildEntry({ images: [buildImage()] })]);
  const task = new TransferTask(({ phase }) => phase === 'entries' && task.cancel());

  await expect(exportDiaryZip(storage, task)).rejects.toThrow(TransferCanceledError);

  expect(await storage.files.listFileNames('temporary')).toEqual([]);
});

// The ZIP64 fixture holds the same members, repacked with `zip -fz`.
it.each(['export-v1.zip', 'export-v1-zip64.zip'])('imports the fixture %s', async (fileName) => {
  const zip = readFileSync(path.join(__dirname, '../../fixtures', fileName));
  const photoBytes = unzipSync(zip)['photos/2024-02-29-1.jpg'];
  const storage = await createTestStorage();

  await importFile(storage, zip);

  expect(await readDiary(storage)).toEqual([
    {
      id: '3f1c9a52-7b0e-4d68-9a41-5c2e8f7d1b01',
      date: '2023-12-31',
      text: '=1+1, "quoted"\n\n今日はよく頑張った 🌸',
      wordCount: 12,
      rating: 1,
      images: [],
      createdAt: '2023-12-31T21:15:00.000Z',
      updatedAt: '2024-01-01T08:00:00.000Z',
    },
    {
      id: '3f1c9a52-7b0e-4d68-9a41-5c2e8f7d1b02',
      date: '2024-02-29',
      text: 'I walked by the water.',
      wordCount: 5,
      rating: 1,
      images: [
        {
          width: 32,
          height: 24,
          bytes: photoBytes.length,
          content: Buffer.from(photoBytes).toString('hex'),
        },
      ],
      createdAt: '2024-02-29T09:00:00.000Z',
      updatedAt: '2024-02-29T09:00:00.000Z',
    },
  ]);
});
