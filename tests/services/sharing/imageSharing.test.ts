import { FakeEntrySharing } from '@/dev/fakes/FakeEntrySharing';
import { shareImage } from '@/services/sharing/imageSharing';

import { TODAY } from '../../support/builders';
import { createTestStorage } from '../../support/testServices';

async function createFixture(overrides: Partial<FakeEntrySharing>) {
  const storage = await createTestStorage();
  const entrySharing = Object.assign(new FakeEntrySharing(), overrides);
  jest.useFakeTimers();
  return {
    shareFile: () =>
      shareImage(storage, entrySharing, { date: TODAY, jpegBytes: new Uint8Array(8) }),
    countFiles: async () => (await storage.files.listFileNames('temporary')).length,
  };
}

afterEach(() => jest.useRealTimers());

it.each(['shared', 'dismissed'] as const)(
  'deletes the file fileRetentionMs after the result %s',
  async (outcome) => {
    const { shareFile, countFiles } = await createFixture({ outcome, fileRetentionMs: 1000 });
    await shareFile();

    await jest.advanceTimersByTimeAsync(999);
    expect(await countFiles()).toBe(1);

    await jest.advanceTimersByTimeAsync(1);
    expect(await countFiles()).toBe(0);
  },
);

it('deletes the file at once when the share sheet fails', async () => {
  const { shareFile, countFiles } = await createFixture({
    outcome: 'failed',
    fileRetentionMs: 1000,
  });

  await expect(shareFile()).rejects.toThrow('not available');

  expect(await countFiles()).toBe(0);
});

it('keeps the file of a second share of the same entry when the first expires', async () => {
  const { shareFile, countFiles } = await createFixture({ fileRetentionMs: 1000 });
  await shareFile();
  await jest.advanceTimersByTimeAsync(500);
  await shareFile();

  await jest.advanceTimersByTimeAsync(500);

  expect(await countFiles()).toBe(1);
});
