import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { BackupNotice } from '@/components/backup/BackupNotice';
import { EntryCard } from '@/components/diary/EntryCard';
import { EmptyState } from '@/components/shared/EmptyState';
import { QueryStatus } from '@/components/shared/QueryStatus';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { CARD_GAP, SCREEN_PADDING } from '@/constants/theme';
import { useEntryQuery } from '@/hooks/useEntryQuery';
import { listEntryPreviews } from '@/services/entries/previewQueries';
import type { TabScreenProps } from '@/types/navigation';

export function DiaryScreen({ navigation }: TabScreenProps<'Diary'>) {
  const result = useEntryQuery(listEntryPreviews);
  const header = <ScreenHeader title="Diary" />;

  if (result.status !== 'ready')
    return (
      <Screen header={header}>
        <QueryStatus result={result} />
      </Screen>
    );
  if (result.data.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          title="No entries yet"
          message="One sentence about something you did well today is a great beginning."
          action={{ label: 'Write your first praise', onPress: () => navigation.navigate('Write') }}
        />
      </Screen>
    );
  }
  return (
    <Screen layout="list" header={header}>
      <FlashList
        data={result.data}
        keyExtractor={(entry) => entry.date}
        ListHeaderComponent={<BackupNotice onOpenBackup={() => navigation.navigate('Backup')} />}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <EntryCard
              entry={item}
              onOpen={(date) => navigation.navigate('EntryDetail', { date })}
            />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SCREEN_PADDING, paddingBottom: CARD_GAP },
});
