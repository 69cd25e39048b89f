import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import type { AuthenticationResult } from '@/services/appLock/authentication';
import { logError } from '@/services/logging';
import { showMessageDialog } from '@/store/dialogStore';
import { useDeviceStateStore } from '@/store/settingStores';
import { type ClockReading, hasLockTimeoutElapsed, readClocks } from '@/utils/lockTimeout';

import { useAppStateChange } from './useAppStateChange';
import { useServices } from './useServices';
import { useSetting } from './useSetting';

interface AppLockState {
  /** `covered` hides the content while the app is not active, and needs no authentication. */
  status: 'unlocked' | 'covered' | 'locked';
  hasUnlockFailed: boolean;
  unlock(): void;
}

function showPasscodeRemovedDialog(): void {
  showMessageDialog({
    title: 'App lock is now off',
    message:
      'This phone no longer has a passcode. Set one, and you can turn app lock on again in Settings.',
  });
}

export function useAppLock(): AppLockState {
  const { authentication, screenPrivacy } = useServices();
  const [{ isAppLockEnabled }, updateDeviceState] = useSetting(useDeviceStateStore);
  const [status, setStatus] = useState<AppLockState['status']>(
    isAppLockEnabled ? 'locked' : 'unlocked',
  );
  const [hasUnlockFailed, setHasUnlockFailed] = useState(false);
  const backgroundStart = useRef<ClockReading | null>(null);
  const isAuthenticating = useRef(false);

  function handleAuthenticationResult(result: AuthenticationResult) {
    isAuthenticating.current = false;
    setHasUnlockFailed(result === 'failed');
    if (result === 'canceled' || result === 'failed') return;
    // Android's passcode screen backgrounds the app. The time spent there does not count.
    const isInBackground = AppState.currentState === 'background';
    backgroundStart.current = isInBackground ? readClocks() : null;
    setStatus(isInBackground ? 'covered' : 'unlocked');
    if (result === 'noPasscode') {
      showPasscodeRemovedDialog();
      void updateDeviceState({ isAppLockEnabled: false });
    }
  }

  function unlock() {
    if (isAuthenticating.current) return;
    isAuthenticating.current = true;
    void authentication.authenticate('Unlock your diary').then(handleAuthenticationResult);
  }

  function handleForeground() {
    const start = backgroundStart.current;
    backgroundStart.current = null;
    if (isAppLockEnabled && start && hasLockTimeoutElapsed(start, readClocks())) {
      setStatus('locked');
      unlock();
    } else {
      setStatus((current) => (current === 'covered' ? 'unlocked' : current));
    }
  }

  // System prompts make the app inactive on iOS, so only `background` starts the timeout.
  useAppStateChange((appState) => {
    if (appState === 'active') return handleForeground();
    if (!isAppLockEnabled) return;
    if (appState === 'background') backgroundStart.current ??= readClocks();
    setStatus((current) => (current === 'unlocked' ? 'covered' : current));
  });

  const promptAtLaunch = useEffectEvent(() => {
    if (status === 'locked' && AppState.currentState !== 'background') unlock();
  });
  useEffect(() => {
    promptAtLaunch();
  }, []);

  useEffect(() => {
    if (!isAppLockEnabled) return;
    screenPrivacy.enable().catch(logError);
    return () => void screenPrivacy.disable().catch(logError);
  }, [isAppLockEnabled, screenPrivacy]);

  return { status, hasUnlockFailed, unlock };
}
