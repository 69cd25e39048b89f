import { Platform } from 'react-native';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

import { createDeviceEntrySharing } from '@/services/sharing/deviceEntrySharing';

jest.mock('react-native-share', () => ({ __esModule: true, default: { open: jest.fn() } }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => '/9j/') }));
jest.mock('react-native-quick-base64', () => ({
  toByteArray: (base64) => Buffer.from(base64, 'base64'),
}));

const entrySharing = createDeviceEntrySharing();

beforeEach(() => jest.mocked(Share.open).mockResolvedValue({ success: true, message: '' }));

it('sends text alone without a url or an image type', async () => {
  expect(await entrySharing.openShareSheet({ message: 'Well done' })).toBe('shared');

  expect(Share.open).toHaveBeenLastCalledWith({ message: 'Well done', failOnCancel: false });
});

it('sends text and an image in one call', async () => {
  await entrySharing.openShareSheet({ message: 'Well done', imageUri: 'file:///cache/a.jpg' });

  expect(Share.open).toHaveBeenLastCalledWith({
    message: 'Well done',
    url: 'file:///cache/a.jpg',
    type: 'image/jpeg',
    failOnCancel: false,
  });
});

it('resolves with dismissed when the user cancels', async () => {
  jest.mocked(Share.open).mockResolvedValue({ success: false, dismissedAction: true, message: '' });

  expect(await entrySharing.openShareSheet({ message: 'Well done' })).toBe('dismissed');
});

it('retains the file for 15 minutes on Android and not at all on iOS', () => {
  expect(entrySharing.fileRetentionMs).toBe({ android: 900_000, ios: 0 }[Platform.OS]);
});

it('returns the captured JPEG as bytes', async () => {
  expect([...(await entrySharing.captureView({}))]).toEqual([0xff, 0xd8, 0xff]);
});

it('captures in memory with the strategy that supports tall views', async () => {
  const view = {};

  await entrySharing.captureView(view);

  expect(captureRef).toHaveBeenLastCalledWith(
    view,
    expect.objectContaining({ format: 'jpg', result: 'base64', useRenderInContext: true }),
  );
});
