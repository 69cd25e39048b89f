import { MemoryFileStorage } from '@/dev/fakes/MemoryFileStorage';
import { createDeviceFileStorage } from '@/services/files/deviceFileStorage';

import { resetFileSystem } from '../../support/expoFileSystemMock';

jest.mock('expo-file-system', () => require('../../support/expoFileSystemMock'));

beforeEach(resetFileSystem);

// The fake runs the same tests, because every other test relies on it.
describe.each([
  ['device', createDeviceFileStorage],
  ['fake', () => new MemoryFileStorage()],
])('%s', (_name, createStorage) => {
  it('lists no files before the first write', async () => {
    expect(await createStorage().listFileNames('images')).toEqual([]);
  });

  it('reads back written and appended bytes', async () => {
    const files = createStorage();
    await files.writeFile('temporary', 'a.zip', Uint8Array.of(1));

    await files.appendFile('temporary', 'a.zip', Uint8Array.of(2));

    expect(await files.readFile('temporary', 'a.zip')).toEqual(Uint8Array.of(1, 2));
  });

  it('replaces the content of an existing file', async () => {
    const files = createStorage();
    await files.writeFile('staging', 'a.jpg', Uint8Array.of(1, 2));

    await files.writeFile('staging', 'a.jpg', Uint8Array.of(3));

    expect(await files.readFile('staging', 'a.jpg')).toEqual(Uint8Array.of(3));
  });

  it('returns null as the size of a missing file', async () => {
    expect(await createStorage().getFileSize('images', 'a.jpg')).toBeNull();
  });

  it('ignores the deletion of a missing file', async () => {
    await expect(createStorage().deleteFile('images', 'a.jpg')).resolves.toBeUndefined();
  });

  it('moves a file into a directory that does not exist yet', async () => {
    const files = createStorage();
    await files.writeFile('staging', 'a.jpg', Uint8Array.of(1));

    await files.moveFile('staging', 'images', 'a.jpg');

    expect(await files.listFileNames('images')).toEqual(['a.jpg']);
    expect(await files.listFileNames('staging')).toEqual([]);
  });

  it('does not move a file over an existing one', async () => {
    const files = createStorage();
    await files.writeFile('staging', 'a.jpg', Uint8Array.of(1));
    await files.writeFile('images', 'a.jpg', Uint8Array.of(2));

    await expect(files.moveFile('staging', 'images', 'a.jpg')).rejects.toThrow('EEXIST');
  });
});
