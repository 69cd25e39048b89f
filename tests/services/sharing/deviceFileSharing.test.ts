import { shareAsync } from 'expo-sharing';

import { createDeviceFileSharing } from '@/services/sharing/deviceFileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('opens the share sheet with the file and its MIME type', async () => {
  const file = { uri: 'file:///cache/a.zip', fileName: 'a.zip', mimeType: 'application/zip' };

  await createDeviceFileSharing().shareFile(file);

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/a.zip', {
    mimeType: 'application/zip',
    dialogTitle: 'a.zip',
  });
});
