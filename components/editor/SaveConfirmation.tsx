import { useCallback, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { DialogFrame } from '@/components/shared/DialogFrame';
import { Icon } from '@/components/shared/Icon';
import { Logo } from '@/components/shared/Logo';
import { RatingBadge } from '@/components/shared/RatingBadge';
import { ENCOURAGEMENTS } from '@/constants/encouragements';
import { RADIUS } from '@/constants/theme';
import { useEntryQuery } from '@/hooks/useEntryQuery';
import { useTheme } from '@/hooks/useTheme';
import { useToday } from '@/hooks/useToday';
import type { Database } from '@/services/database/database';
import { readStreaks } from '@/services/entries/streakQueries';
import type { Entry } from '@/types/entry';
import { selectByDate } from '@/utils/dateKey';
import { formatCount } from '@/utils/text';

const CONFIRMATION_DURATION_MS = 2200;

export function SaveConfirmation({ entry, onDone }: { entry: Entry; onDone: () => void }) {
  const { colors } = useTheme();
  const today = useToday();
  const streaks = useEntryQuery(
    useCallback((database: Database) => readStreaks(database, today), [today]),
  );
  const streakLength = streaks.status === 'ready' ? streaks.data.current : 0;
  const { title, message } = selectByDate(ENCOURAGEMENTS[entry.rating], entry.date);
  const announcement = `Saved. ${formatCount(entry.rating, 'star')}. ${title}.`;

  const finish = useEffectEvent(onDone);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
    const timer = setTimeout(() => finish(), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [announcement]);

  return (
    <DialogFrame label="Entry saved" onDismiss={onDone}>
      <Pressable
        role="button"
        aria-label="Continue"
        accessibilityHint={announcement}
        onPress={onDone}
        style={styles.content}
      >
        <Logo size={128} isAnimated />
        <RatingBadge rating={entry.rating} size={28} />
        <AppText variant="heading" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
        {streakLength > 1 && (
          <View style={[styles.streak, { backgroundColor: colors.accentTint }]}>
            <Icon name="flame" size={16} color="accent" />
            <AppText variant="control" color="accent">
              {formatCount(streakLength, 'day')} in a row
            </AppText>
          </View>
        )}
      </Pressable>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: 8, alignItems: 'center', gap: 10 },
  streak: {
    marginTop: 4,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});
