import { ListRow } from '@/components/shared/ListRow';

export function BackupRow({ onPress }: { onPress: () => void }) {
  return <ListRow icon="cloud-upload" label="Backup" onPress={onPress} />;
}
