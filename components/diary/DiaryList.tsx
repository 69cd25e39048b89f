import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_GAP, SCREEN_PADDING } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import type { DiaryPage } from '@/services/entries/previewQueries';
import { useListSettingsStore } from '@/store/settingStores';
import type { DateKey } from '@/types/entry';
import { buildDiaryRows, type DiaryRow } from '@/utils/diaryRows';
import { formatMonth } from '@/utils/monthKey';
import { formatEntryCount } from '@/utils/text';

import { EntryCard } from './EntryCard';
import { EntryLine } from './EntryLine';
import { ListHeading } from './ListHeading';

interface DiaryListProps {
  page: DiaryPage;
  header: ReactElement;
  emptyState: ReactElement;
  onOpen: (date: DateKey) => void;
  onEndReached: (loadedRowCount: number) => void;
}

export function DiaryList({ page, header, emptyState, onOpen, onEndReached }: DiaryListProps) {
  const locale = useLocale();
  const listView = useListSettingsStore((state) => state.value.listView);
  const rows = useMemo(() => buildDiaryRows(page.previews, page.entryCounts), [page]);

  function renderRow({ item: row }: { item: DiaryRow }) {
    if (row.type === 'heading') {
      return (
        <View style={styles.row}>
          <ListHeading
            title={formatMonth(row.month, 'monthYear', locale)}
            detail={formatEntryCount(row.entryCount)}
          />
        </View>
      );
    }
    const isCard = listView === 'card';
    return (
      <View style={[styles.row, (isCard || row.isLastInMonth) && styles.spacedRow]}>
        {isCard ? (
          <EntryCard entry={row.entry} onOpen={onOpen} />
        ) : (
          <EntryLine {...row} onOpen={onOpen} />
        )}
      </View>
    );
  }

  return (
    <FlashList
      // A new key starts another filter, order or view at the top.
      key={[page.filter.year, page.filter.monthNumber, page.sortOrder, listView].join()}
      testID="diary-list"
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => (row.type === 'heading' ? row.month : row.entry.date)}
      getItemType={(row) => row.type}
      // The default would insert a new first entry above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => onEndReached(page.previews.length)}
      onEndReachedThreshold={1}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.row}
      ListEmptyComponent={<View style={[styles.row, styles.spacedRow]}>{emptyState}</View>}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SCREEN_PADDING },
  spacedRow: { paddingBottom: CARD_GAP },
});
