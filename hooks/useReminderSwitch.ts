import { useState } from 'react';

import { logError } from '@/services/logging';
import { requestReminderSync, useReminderStatusStore } from '@/store/reminderStatusStore';
import { useReminderStore } from '@/store/settingStores';
import { showToast } from '@/store/toastStore';

import { useServices } from './useServices';
import { useSetting } from './useSetting';

export type ReminderProblem = 'denied' | 'undetermined' | 'failed';

interface ReminderSwitch {
  isOn: boolean;
  /** Why the user gets no reminders despite asking for them. */
  problem: ReminderProblem | null;
  setIsOn(isOn: boolean): Promise<void>;
}

export function useReminderSwitch(): ReminderSwitch {
  const { notificationScheduler } = useServices();
  const [{ enabled }, updateSettings] = useSetting(useReminderStore);
  const permission = useReminderStatusStore((state) => state.permission);
  const hasSyncFailed = useReminderStatusStore((state) => state.hasSyncFailed);
  const [isRequesting, setIsRequesting] = useState(false);
  const [wasRefused, setWasRefused] = useState(false);

  async function turnOn() {
    setIsRequesting(true);
    try {
      const answer = await notificationScheduler.requestPermission();
      useReminderStatusStore.setState({ permission: answer });
      setWasRefused(answer !== 'granted');
      if (answer === 'granted') await updateSettings({ enabled: true });
      requestReminderSync();
    } catch (error) {
      logError(error);
      showToast({ message: 'Reminders could not be turned on. Please try again.' });
    } finally {
      setIsRequesting(false);
    }
  }

  function findProblem(): ReminderProblem | null {
    if ((enabled || wasRefused) && permission !== null && permission !== 'granted') {
      return permission;
    }
    return enabled && hasSyncFailed ? 'failed' : null;
  }

  return {
    isOn: enabled || isRequesting,
    problem: findProblem(),
    async setIsOn(isOn) {
      if (isRequesting) return;
      if (isOn) await turnOn();
      else await updateSettings({ enabled: false });
    },
  };
}
