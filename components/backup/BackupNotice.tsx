import { StyleSheet } from 'react-native';

import { Card } from '@/components/shared/Card';
import { Notice } from '@/components/shared/Notice';
import { RADIUS } from '@/constants/theme';
import { useEntryQuery } from '@/hooks/useEntryQuery';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useToday } from '@/hooks/useToday';
import { countEntries } from '@/services/entries/entryRepository';
import { useBackupInfoStore } from '@/store/settingStores';
import { type BackupNoticeKind, decideBackupNotice } from '@/utils/backupRules';

const MESSAGES: Record<BackupNoticeKind, string> = {
  suggestion: 'Your diary is growing. A backup keeps it safe if you change or lose your phone.',
  paused: 'Automatic backup is paused and needs a decision from you.',
  failing: 'Backups have not worked for a week, so your latest entries are only on this phone.',
  overdue: 'Some changes have waited a week for a backup, so they are only on this phone.',
};

export function BackupNotice({ onOpenBackup }: { onOpenBackup: () => void }) {
  const { backupServer } = useServices();
  const [info, updateInfo] = useSetting(useBackupInfoStore);
  const today = useToday();
  const result = useEntryQuery(countEntries);
  const kind = decideBackupNotice(info, result.status === 'ready' ? result.data : 0, today);
  if (kind === null || backupServer.url === null) return null;

  const isSuggestion = kind === 'suggestion';
  return (
    <Card style={styles.card}>
      <Notice
        icon={isSuggestion ? 'cloud-upload-outline' : 'alert-circle-outline'}
        message={MESSAGES[kind]}
        action={{ label: isSuggestion ? 'Set up backup' : 'Open Backup', onPress: onOpenBackup }}
        onDismiss={isSuggestion ? () => updateInfo({ isSuggestionDismissed: true }) : undefined}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: 0,
    borderRadius: RADIUS.field + 1,
  },
});
