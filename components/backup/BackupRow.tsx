import { ListRow } from '@/components/shared/ListRow';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useToday';
import { useBackupRunStore } from '@/store/backupRunStore';
import { useBackupInfoStore } from '@/store/settingStores';
import { formatBackupTime } from '@/utils/backupText';

export function BackupRow({ onPress }: { onPress: () => void }) {
  const { backupId, failure, lastBackupAt } = useBackupInfoStore((state) => state.value);
  const isUploading = useBackupRunStore((state) => state.run !== null);
  const today = useToday();
  const locale = useLocale();

  function getStatusText(): string {
    if (isUploading) return 'Backing up…';
    if (backupId === null) return 'Not set up';
    if (failure !== null) return 'Needs attention';
    return lastBackupAt === null ? 'Not yet' : formatBackupTime(lastBackupAt, today, locale);
  }

  return <ListRow icon="cloud-upload" label="Backup" value={getStatusText()} onPress={onPress} />;
}
