import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Chip } from '@/components/shared/Chip';
import { IconButton } from '@/components/shared/IconButton';
import { Sheet } from '@/components/shared/Sheet';
import { SCREEN_PADDING } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useSetting } from '@/hooks/useSetting';
import type { DiaryPage } from '@/services/entries/previewQueries';
import { useListSettingsStore } from '@/store/settingStores';
import type { DiaryFilter } from '@/utils/diaryFilter';
import { createMonthKey, formatMonth } from '@/utils/monthKey';

import { MonthOptions } from './MonthOptions';
import { OptionGrid } from './OptionGrid';

// Below this screen width, the four controls fit one row only without the sort label.
const SORT_LABEL_MIN_WIDTH = 360;

const SORT_TOGGLES = {
  desc: { label: 'Newest', icon: 'arrow-down', nextOrder: 'asc' },
  asc: { label: 'Oldest', icon: 'arrow-up', nextOrder: 'desc' },
} as const;

const VIEW_TOGGLES = {
  card: { label: 'Show simple list', icon: 'list-outline', nextView: 'list' },
  list: { label: 'Show cards', icon: 'grid-outline', nextView: 'card' },
} as const;

function ListToggles() {
  const { width } = useSafeAreaFrame();
  const [{ sortOrder, listView }, updateSettings] = useSetting(useListSettingsStore);
  const sortToggle = SORT_TOGGLES[sortOrder];
  const viewToggle = VIEW_TOGGLES[listView];
  const sortName = `Sort, ${sortToggle.label} first`;
  const toggleSortOrder = () => updateSettings({ sortOrder: sortToggle.nextOrder });
  return (
    <View style={styles.group}>
      {width < SORT_LABEL_MIN_WIDTH ? (
        <IconButton label={sortName} icon={sortToggle.icon} onPress={toggleSortOrder} />
      ) : (
        <Chip
          variant="surface"
          label={sortToggle.label}
          accessibleName={sortName}
          icon={sortToggle.icon}
          onPress={toggleSortOrder}
        />
      )}
      <IconButton
        label={viewToggle.label}
        icon={viewToggle.icon}
        onPress={() => updateSettings({ listView: viewToggle.nextView })}
      />
    </View>
  );
}

interface DiaryToolbarProps {
  page: DiaryPage;
  onFilterChange: (filter: DiaryFilter) => void;
}

export function DiaryToolbar({ page, onFilterChange }: DiaryToolbarProps) {
  const locale = useLocale();
  const [openSheet, setOpenSheet] = useState<'year' | 'month' | null>(null);
  const { filter, years } = page;
  const closeSheet = () => setOpenSheet(null);

  function changeFilter(changes: Partial<DiaryFilter>) {
    onFilterChange({ ...filter, ...changes });
    closeSheet();
  }

  function formatSelectedMonth(style: 'month' | 'monthShort') {
    if (filter.monthNumber === null) return 'All';
    return formatMonth(createMonthKey(filter.year, filter.monthNumber), style, locale);
  }

  return (
    <View style={styles.toolbar}>
      <View style={styles.group}>
        <Chip
          variant="surface"
          label={String(filter.year)}
          accessibleName={`Year, ${filter.year}`}
          trailingIcon="chevron-down"
          onPress={() => setOpenSheet('year')}
        />
        <Chip
          variant="surface"
          label={formatSelectedMonth('monthShort')}
          accessibleName={`Month, ${formatSelectedMonth('month')}`}
          trailingIcon="chevron-down"
          onPress={() => setOpenSheet('month')}
        />
      </View>
      <ListToggles />
      <Sheet isOpen={openSheet === 'year'} title="Year" onClose={closeSheet}>
        <OptionGrid
          label="Year"
          options={years.map((year) => ({ value: year, label: String(year) }))}
          value={filter.year}
          onChange={(year) => changeFilter({ year })}
        />
      </Sheet>
      <Sheet isOpen={openSheet === 'month'} title="Month" onClose={closeSheet}>
        <MonthOptions page={page} onChange={(monthNumber) => changeFilter({ monthNumber })} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 4,
  },
  group: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
