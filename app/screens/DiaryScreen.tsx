import { StyleSheet, View } from 'react-native';

import { BackupNotice } from '@/components/backup/BackupNotice';
import { DiaryList } from '@/components/diary/DiaryList';
import { DiaryToolbar } from '@/components/diary/DiaryToolbar';
import { OnThisDayCard } from '@/components/diary/OnThisDayCard';
import { EmptyState } from '@/components/shared/EmptyState';
import { IconButton } from '@/components/shared/IconButton';
import { QueryStatus } from '@/components/shared/QueryStatus';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { CARD_GAP } from '@/constants/theme';
import { useDiaryPage } from '@/hooks/useDiaryPage';
import { useOnThisDay } from '@/hooks/useOnThisDay';
import type { DateKey } from '@/types/entry';
import type { TabScreenProps } from '@/types/navigation';

export function DiaryScreen({ navigation }: TabScreenProps<'Diary'>) {
  // This query runs first, so that its card does not push down a list that is already visible.
  const onThisDay = useOnThisDay();
  const { result, page, selectFilter, loadMore } = useDiaryPage();
  const openEntry = (date: DateKey) => navigation.navigate('EntryDetail', { date });

  const header = (
    <ScreenHeader title="Diary">
      <IconButton
        label="Search"
        icon="search-outline"
        onPress={() => navigation.navigate('Search')}
      />
      <IconButton
        label="Calendar"
        icon="calendar-outline"
        onPress={() => navigation.navigate('Calendar')}
      />
    </ScreenHeader>
  );
  if (!page) {
    return (
      <Screen header={header}>
        <QueryStatus result={result} />
        {result.status === 'ready' && (
          <View style={styles.emptyDiary}>
            <EmptyState
              title="No entries yet"
              message="One sentence about something you did well today is a great beginning."
              action={{
                label: 'Write your first praise',
                onPress: () => navigation.navigate('Write'),
              }}
            />
          </View>
        )}
      </Screen>
    );
  }

  const { year, monthNumber } = page.filter;
  const isDefaultFilter = year === page.years[0] && monthNumber === null;
  return (
    <Screen layout="list" header={header}>
      <DiaryToolbar page={page} onFilterChange={selectFilter} />
      <DiaryList
        page={page}
        onOpen={openEntry}
        onEndReached={loadMore}
        header={
          <View style={styles.notices}>
            <BackupNotice onOpenBackup={() => navigation.navigate('Backup')} />
            {isDefaultFilter && onThisDay.entry && (
              <OnThisDayCard
                entry={onThisDay.entry}
                onOpen={openEntry}
                onDismiss={onThisDay.dismiss}
              />
            )}
            {/* Ends the last card with a gap, and has no height when there is no card. */}
            <View />
          </View>
        }
        emptyState={
          <EmptyState
            icon="calendar-clear-outline"
            title="No entries in this month"
            message="Choose another month, or look through the whole year."
            action={{
              label: `Show all of ${year}`,
              onPress: () => selectFilter({ year, monthNumber: null }),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyDiary: { flexGrow: 0.4, justifyContent: 'center' },
  notices: { paddingTop: 4, gap: CARD_GAP },
});
