import { authenticateAsync, type LocalAuthenticationError } from 'expo-local-authentication';
import { Platform } from 'react-native';

import { logError } from '../logging';
import type { Authentication, AuthenticationResult } from './authentication';

const CANCEL_ERRORS: LocalAuthenticationError[] = ['user_cancel', 'system_cancel', 'app_cancel'];

// On iOS, `not_enrolled` refers to biometrics alone and must not open the diary.
const NO_PASSCODE_ERROR: LocalAuthenticationError =
  Platform.OS === 'ios' ? 'passcode_not_set' : 'not_enrolled';

function classifyError(error: LocalAuthenticationError): AuthenticationResult {
  if (error === NO_PASSCODE_ERROR) return 'noPasscode';
  return CANCEL_ERRORS.includes(error) ? 'canceled' : 'failed';
}

export function createDeviceAuthentication(): Authentication {
  return {
    async authenticate(promptMessage) {
      try {
        const result = await authenticateAsync({ promptMessage, requireConfirmation: false });
        return result.success ? 'success' : classifyError(result.error);
      } catch (error) {
        logError(error);
        return 'failed';
      }
    },
  };
}
