import { commitImport } from '@/services/transfer/commitImport';
import { TransferCanceledError, TransferTask } from '@/services/transfer/transferTask';

import { buildEntry } from '../../support/builders';
import { captureLoggedErrors } from '../../support/loggedErrors';
import {
  createTestServices,
  createTestStorage,
  seedEntries,
  waitForImageDeletion,
} from '../../support/testServices';
import {
  buildDayOneJson,
  buildZip,
  exportZipBytes,
  importFile,
  previewFile,
  readDiary,
} from '../../support/transfer';

const PHOTO_ZIP = buildZip({
  'Journal.json': buildDayOneJson([{ photos: [{ md5: 'aa' }, { md5: 'bb' }] }]),
  'photos/aa.jpeg': 'a',
  'photos/bb.jpeg': 'b',
});

async function prepareCommit(content = PHOTO_ZIP) {
  const services = createTestServices();
  const storage = await createTestStorage([], services);
  const preview = await previewFile(content, { storage });
  const commit = (task = new TransferTask()) =>
    commitImport(storage, services.imageEncoder, preview, task);
  return { services, storage, commit };
}

async function expectEmptyStorage(storage) {
  await waitForImageDeletion(storage);
  expect(await readDiary(storage)).toEqual([]);
  expect(await storage.files.listFileNames('images')).toEqual([]);
  expect(await storage.files.listFileNames('temporary')).toEqual([]);
}

it('writes nothing during the preview', async () => {
  const { storage } = await prepareCommit();

  await expectEmptyStorage(storage);
});

it('changes nothing on a second import', async () => {
  const storage = await createTestStorage();
  await importFile(storage, PHOTO_ZIP);
  const expectedDiary = await readDiary(storage);

  await importFile(storage, PHOTO_ZIP);

  await waitForImageDeletion(storage);
  expect(await readDiary(storage)).toEqual(expectedDiary);
  expect(await storage.files.listFileNames('images')).toHaveLength(2);
});

it('keeps an entry that was saved after the preview', async () => {
  const { storage, commit } = await prepareCommit();
  const entry = buildEntry({ date: '2024-03-25' });
  await seedEntries(storage, [entry]);

  const result = await commit();

  expect(result).toMatchObject({ entryCount: 0, omissions: [{ reason: 'dateTaken' }] });
  expect(await readDiary(storage)).toEqual([entry]);
});

it.each(['photos', 'saving'])('changes nothing when canceled in phase %s', async (phase) => {
  const { storage, commit } = await prepareCommit();
  const task = new TransferTask((progress) => progress.phase === phase && task.cancel());

  await expect(commit(task)).rejects.toThrow(TransferCanceledError);

  await expectEmptyStorage(storage);
});

it('rolls back earlier batches when a later one fails', async () => {
  const rows = Array.from({ length: 120 }, (_, index) => `${1900 + index}-01-01,Rest`);
  const { services, storage, commit } = await prepareCommit(`date,text\n${rows.join('\n')}`);
  const task = new TransferTask();
  jest.spyOn(task, 'reportProgress').mockImplementation(async ({ completedCount }) => {
    services.sqlFaults.failsWrites = completedCount > 0;
  });

  await expect(commit(task)).rejects.toThrow('disk is full');

  await expectEmptyStorage(storage);
});

it('fails instead of dropping photos when the disk is full', async () => {
  const { services, storage, commit } = await prepareCommit();
  services.files.isFull = true;

  await expect(commit()).rejects.toThrow('ENOSPC');

  await expectEmptyStorage(storage);
});

it('adds the entry and reports a photo that cannot be decoded', async () => {
  captureLoggedErrors();
  const { services, commit } = await prepareCommit();
  jest.spyOn(services.imageEncoder, 'encodeJpeg').mockRejectedValueOnce(new Error('Bad image'));

  expect(await commit()).toMatchObject({
    entryCount: 1,
    photoCount: 1,
    omissions: [{ reason: 'unreadablePhotos', photoCount: 1 }],
  });
});

it('generates file names independently of ZIP member names', async () => {
  const file = '../../hanamaru.db';
  const entry = { ...buildEntry({ date: '2024-03-25' }), photos: [{ file, width: 4, height: 3 }] };
  const json = JSON.stringify({ format: 'hanamaru', version: 1, entries: [entry] });
  const { services, commit } = await prepareCommit(buildZip({ 'entries.json': json, [file]: 'x' }));
  const writeFile = jest.spyOn(services.files, 'writeFile');

  await commit();

  expect(writeFile.mock.calls.map(([directory, name]) => `${directory}/${name}`)).toEqual([
    expect.stringMatching(/^temporary\/[\da-f-]{36}\.jpg$/),
    expect.stringMatching(/^images\/[\da-f-]{36}\.jpg$/),
  ]);
});

it('generates a new id when an entry of another date has the same id', async () => {
  const entry = buildEntry({ date: '2024-03-25' });
  const zip = await exportZipBytes(await createTestStorage([entry]));
  const storage = await createTestStorage([{ ...entry, date: '2024-03-26' }]);

  await importFile(storage, zip);

  expect(new Set((await readDiary(storage)).map(({ id }) => id)).size).toBe(2);
});
