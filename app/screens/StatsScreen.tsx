import { useCallback } from 'react';

import { EmptyState } from '@/components/shared/EmptyState';
import { QueryStatus } from '@/components/shared/QueryStatus';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { HeatMapCard } from '@/components/stats/HeatMapCard';
import { RangeCharts } from '@/components/stats/RangeCharts';
import { SummaryCard } from '@/components/stats/SummaryCard';
import { useEntryQuery } from '@/hooks/useEntryQuery';
import { useToday } from '@/hooks/useToday';
import type { Database } from '@/services/database/database';
import { readStats } from '@/services/entries/statsQueries';
import type { TabScreenProps } from '@/types/navigation';

export function StatsScreen({ navigation }: TabScreenProps<'Stats'>) {
  const today = useToday();
  const result = useEntryQuery(
    useCallback((database: Database) => readStats(database, today), [today]),
  );
  const stats = result.status === 'ready' ? result.data : null;

  return (
    <Screen header={<ScreenHeader title="Stats" />}>
      <QueryStatus result={result} />
      {stats?.entryCount === 0 && (
        <EmptyState
          icon="stats-chart-outline"
          title="Watch it add up"
          message="Write entries to see your graphs."
          action={{ label: 'Write your first praise', onPress: () => navigation.navigate('Write') }}
        />
      )}
      {stats && stats.entryCount > 0 && (
        <>
          <SummaryCard entryCount={stats.entryCount} streaks={stats.streaks} />
          <RangeCharts entries={stats.recentEntries} today={today} />
          <HeatMapCard entries={stats.recentEntries} today={today} />
        </>
      )}
    </Screen>
  );
}
