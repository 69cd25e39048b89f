import { authenticateAsync } from 'expo-local-authentication';
import { Platform } from 'react-native';

import { createDeviceAuthentication } from '@/services/appLock/deviceAuthentication';

import { captureLoggedErrors } from '../../support/loggedErrors';

jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));

function authenticateWith(nativeResult) {
  jest.mocked(authenticateAsync).mockResolvedValue(nativeResult);
  return createDeviceAuthentication().authenticate('Unlock your diary');
}

it('succeeds with a prompt that allows the passcode', async () => {
  expect(await authenticateWith({ success: true })).toBe('success');
  expect(authenticateAsync).toHaveBeenLastCalledWith({
    promptMessage: 'Unlock your diary',
    requireConfirmation: false,
  });
});

it.each([
  ['user_cancel', 'canceled'],
  ['system_cancel', 'canceled'],
  ['app_cancel', 'canceled'],
  ['lockout', 'failed'],
  ['not_available', 'failed'],
  ['authentication_failed', 'failed'],
  ['unknown: -1004, User interaction required.', 'failed'],
  ['passcode_not_set', Platform.select({ ios: 'noPasscode', android: 'failed' })],
  ['not_enrolled', Platform.select({ ios: 'failed', android: 'noPasscode' })],
])('maps error %s to %s', async (error, expectedResult) => {
  expect(await authenticateWith({ success: false, error })).toBe(expectedResult);
});

it('fails when the module rejects', async () => {
  captureLoggedErrors();
  jest.mocked(authenticateAsync).mockRejectedValue(new Error('The activity is missing'));

  expect(await createDeviceAuthentication().authenticate('Unlock your diary')).toBe('failed');
});
