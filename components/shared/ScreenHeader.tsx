import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  CARD_GAP,
  COMPACT_FONT_SCALE_LIMIT,
  MIN_TOUCH_SIZE,
  SCREEN_PADDING,
} from '@/constants/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title?: string;
  /** With it, the header has a Back button and a small centered title. */
  onBack?: () => void;
}

/** `children` are the trailing actions. */
export function ScreenHeader({ title, onBack, children }: PropsWithChildren<ScreenHeaderProps>) {
  return (
    <View style={styles.header}>
      {onBack && <IconButton label="Back" icon="chevron-back" onPress={onBack} />}
      <View style={styles.title}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant={onBack ? 'cardTitle' : 'title'}
            isCentered={onBack !== undefined}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 48 + CARD_GAP,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: CARD_GAP,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flex: 1, paddingHorizontal: 4 },
  actions: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', justifyContent: 'flex-end', gap: 8 },
});
