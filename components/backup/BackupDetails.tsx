import { ListCard } from '@/components/shared/ListCard';
import { ListRow, SwitchRow } from '@/components/shared/ListRow';
import { useLocale } from '@/hooks/useLocale';
import { useSetting } from '@/hooks/useSetting';
import { useToday } from '@/hooks/useToday';
import { useBackupInfoStore } from '@/store/settingStores';
import { formatBackupId } from '@/utils/backupCredentials';
import { formatBackupTime, formatByteCount } from '@/utils/backupText';

import { CopyableValue } from './CopyableValue';

export function BackupDetails({ backupId }: { backupId: string }) {
  const [{ lastBackupAt, lastSizeBytes, isAutomatic }, updateInfo] = useSetting(useBackupInfoStore);
  const today = useToday();
  const locale = useLocale();
  return (
    <ListCard>
      <ListRow
        icon="time"
        label="Last backup"
        value={lastBackupAt === null ? 'Not yet' : formatBackupTime(lastBackupAt, today, locale)}
      />
      {lastSizeBytes !== null && (
        <ListRow icon="server" label="Size" value={formatByteCount(lastSizeBytes)} />
      )}
      <SwitchRow
        icon="sync"
        label="Back up automatically"
        description="After changes, on Wi-Fi"
        isOn={isAutomatic}
        onChange={(isOn) => updateInfo({ isAutomatic: isOn })}
      />
      <CopyableValue label="Backup ID" value={formatBackupId(backupId)} isPlain />
    </ListCard>
  );
}
