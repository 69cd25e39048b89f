import { useRef } from 'react';

import { showMessageDialog } from '@/store/dialogStore';
import { useDeviceStateStore } from '@/store/settingStores';
import { showToast } from '@/store/toastStore';

import { useServices } from './useServices';
import { useSetting } from './useSetting';

function showPasscodeRequiredDialog(): void {
  showMessageDialog({
    title: 'Set a passcode first',
    message:
      'App lock uses the passcode, face or fingerprint that unlocks this phone. Set one in your phone’s settings, then try again.',
  });
}

/** The setting changes only after the user has authenticated. */
export function useAppLockSwitch(): { isOn: boolean; setIsOn(isOn: boolean): Promise<void> } {
  const { authentication } = useServices();
  const [{ isAppLockEnabled }, updateDeviceState] = useSetting(useDeviceStateStore);
  const isAuthenticating = useRef(false);

  async function setIsOn(isOn: boolean) {
    if (isAuthenticating.current) return;
    isAuthenticating.current = true;
    const result = await authentication.authenticate(`Turn ${isOn ? 'on' : 'off'} app lock`);
    isAuthenticating.current = false;
    if (result === 'canceled') return;
    if (result === 'failed') {
      showToast({ message: 'Your phone could not confirm it is you. Please try again.' });
    } else if (result === 'noPasscode' && isOn) {
      showPasscodeRequiredDialog();
    } else {
      await updateDeviceState({ isAppLockEnabled: isOn });
    }
  }

  return { isOn: isAppLockEnabled, setIsOn };
}
