import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EntryContent } from '@/components/diary/EntryContent';
import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { IconButton } from '@/components/shared/IconButton';
import { QueryStatus } from '@/components/shared/QueryStatus';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { ShareButton } from '@/components/sharing/ShareButton';
import { BUTTON_HEIGHT, SCREEN_PADDING } from '@/constants/theme';
import { useDeleteEntry } from '@/hooks/useDeleteEntry';
import { useEntryQuery } from '@/hooks/useEntryQuery';
import { useTheme } from '@/hooks/useTheme';
import type { Database } from '@/services/database/database';
import { findEntry } from '@/services/entries/entryRepository';
import type { StackScreenProps } from '@/types/navigation';

export function EntryDetailScreen({ navigation, route }: StackScreenProps<'EntryDetail'>) {
  const { date } = route.params;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const result = useEntryQuery(
    useCallback((database: Database) => findEntry(database, date), [date]),
  );
  const confirmDeletion = useDeleteEntry(navigation.goBack);
  const entry = result.status === 'ready' ? result.data : null;

  const header = (
    <ScreenHeader onBack={navigation.goBack}>
      {entry && <ShareButton entry={entry} />}
      {entry && (
        <IconButton label="Delete" icon="trash-outline" onPress={() => confirmDeletion(entry)} />
      )}
    </ScreenHeader>
  );

  return (
    <View style={styles.fill}>
      <Screen header={header}>
        <QueryStatus result={result} />
        {entry && <EntryContent entry={entry} />}
        {result.status === 'ready' && !entry && (
          <EmptyState title="No entry for this day" message="It is no longer in your diary." />
        )}
        <View style={styles.editButtonClearance} />
      </Screen>
      {entry && (
        <Button
          label="Edit"
          icon="pencil"
          onPress={() => navigation.navigate('EditEntry', { date })}
          style={[
            styles.editButton,
            { bottom: insets.bottom + SCREEN_PADDING, boxShadow: `0 6px 18px ${colors.shadow}` },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  editButton: { position: 'absolute', right: SCREEN_PADDING },
  editButtonClearance: { height: BUTTON_HEIGHT + 4 },
});
