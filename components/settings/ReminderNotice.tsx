import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/shared/Notice';
import type { ReminderProblem } from '@/hooks/useReminderSwitch';
import { useServices } from '@/hooks/useServices';
import { logError } from '@/services/logging';
import { requestReminderSync } from '@/store/reminderStatusStore';

interface ReminderNoticeProps {
  problem: ReminderProblem;
  onRequestPermission: () => void;
}

export function ReminderNotice({ problem, onRequestPermission }: ReminderNoticeProps) {
  const { openSystemSettings } = useServices();
  const notices = {
    denied: {
      message: 'Reminders need notifications, which are turned off for Hanamaru on this phone.',
      action: { label: 'Open settings', onPress: () => openSystemSettings().catch(logError) },
    },
    undetermined: {
      message: 'Reminders need your permission to appear on this phone.',
      action: { label: 'Allow notifications', onPress: onRequestPermission },
    },
    failed: {
      message: 'Your reminders could not be set up.',
      action: { label: 'Retry', onPress: requestReminderSync },
    },
  };
  return (
    <View style={styles.container}>
      <Notice isError icon="notifications-off-outline" {...notices[problem]} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingBottom: 12 } });
