import type { PropsWithChildren } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Overlay } from './Overlay';

interface DialogFrameProps {
  label: string;
  onDismiss: () => void;
}

/** A centered card over a scrim. Pressing the scrim dismisses it. */
export function DialogFrame({ label, onDismiss, children }: PropsWithChildren<DialogFrameProps>) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const scrimStyle = {
    backgroundColor: colors.scrim,
    paddingTop: insets.top + 16,
    paddingBottom: insets.bottom + 16,
  };
  return (
    <Overlay onDismiss={onDismiss}>
      <Animated.View entering={FadeIn.duration(150)} style={[styles.scrim, scrimStyle]}>
        <Pressable
          aria-hidden
          accessible={false}
          focusable={false}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <ScrollView
          role="dialog"
          aria-label={label}
          bounces={false}
          style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }]}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, paddingHorizontal: 28, alignItems: 'center', justifyContent: 'center' },
  card: { flexGrow: 0, width: '100%', maxWidth: 360, borderRadius: RADIUS.sheet, borderWidth: 1 },
  content: { padding: 24, gap: 8 },
});
