import { ImageManipulator } from 'expo-image-manipulator';

import { createDeviceImageEncoder } from '@/services/images/deviceImageEncoder';
import { createDeviceImagePicker } from '@/services/images/deviceImagePicker';

import { fileContents, resetFileSystem } from '../../support/expoFileSystemMock';

jest.mock('expo-file-system', () => require('../../support/expoFileSystemMock'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const nativePicker = jest.requireMock('expo-image-picker');

/** Like the library, `resize` scales up as readily as down. Returns the spy on `saveAsync`. */
function mockSourceImage(sourceSize: { width: number; height: number }) {
  let size = sourceSize;
  const saveAsync = jest.fn(async (_options) => {
    fileContents.set('file:///cache/encoded.jpg', Uint8Array.of(0xff, 0xd8));
    return { uri: 'file:///cache/encoded.jpg', ...size };
  });
  const context = {
    resize(targetSize) {
      size = targetSize;
      return context;
    },
    renderAsync: async () => ({ ...size, saveAsync, release() {} }),
    release() {},
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return saveAsync;
}

beforeEach(resetFileSystem);

describe('ImageEncoder', () => {
  it.each([
    [
      { width: 4032, height: 3024 },
      { width: 1600, height: 1200 },
    ],
    [
      { width: 3024, height: 4032 },
      { width: 1200, height: 1600 },
    ],
    [
      { width: 640, height: 480 },
      { width: 640, height: 480 },
    ],
    [
      { width: 20_000, height: 2 },
      { width: 1600, height: 1 },
    ],
  ])('encodes %j at %j', async (sourceSize, expectedSize) => {
    mockSourceImage(sourceSize);

    expect(await createDeviceImageEncoder().encodeJpeg('file:///a.heic', 1600)).toMatchObject(
      expectedSize,
    );
  });

  it('re-encodes a small image too, as JPEG at quality 0.7', async () => {
    const saveAsync = mockSourceImage({ width: 640, height: 480 });

    await createDeviceImageEncoder().encodeJpeg('file:///a.heic', 1600);

    expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
  });

  it('leaves no cache file', async () => {
    mockSourceImage({ width: 640, height: 480 });

    await createDeviceImageEncoder().encodeJpeg('file:///a.heic', 1600);

    expect([...fileContents.keys()]).toEqual([]);
  });
});

describe('ImagePicker', () => {
  it('clamps a selection that exceeds maxCount', async () => {
    nativePicker.launchImageLibraryAsync.mockResolvedValue({
      assets: [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }],
    });

    expect(await createDeviceImagePicker().pickFromLibrary(2)).toEqual({
      kind: 'picked',
      uris: ['a', 'b'],
    });
  });

  it('returns no URIs when canceled', async () => {
    nativePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await createDeviceImagePicker().pickFromLibrary(4)).toEqual({
      kind: 'picked',
      uris: [],
    });
  });

  it('returns denied when camera permission is refused', async () => {
    nativePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await createDeviceImagePicker().takePhoto()).toEqual({ kind: 'denied' });
  });

  it.each([
    [null, []],
    [{ code: 'E_FAILED', message: 'Failed' }, []],
    [{ canceled: false, assets: [{ uri: 'a' }] }, ['a']],
  ])('reads the pending result %j as %j', async (pendingResult, expectedUris) => {
    nativePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

    expect(await createDeviceImagePicker().getPendingUris()).toEqual(expectedUris);
  });
});
