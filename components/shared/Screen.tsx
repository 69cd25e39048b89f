import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, MAX_CONTENT_WIDTH, SCREEN_PADDING } from '@/constants/theme';

import { Background } from './Background';

// Leaves room for a field's error text above the keyboard.
const FOCUSED_FIELD_MARGIN = 72;

interface ScreenProps {
  /** Stays in view above the content. */
  header?: ReactNode;
  /**
   * `scroll` scrolls padded content. `fixed` pads content that fills the area above the keyboard.
   * `list` adds no padding, for a list that scrolls itself.
   */
  layout?: 'scroll' | 'fixed' | 'list';
}

export function Screen({ header, layout = 'scroll', children }: PropsWithChildren<ScreenProps>) {
  const insets = useSafeAreaInsets();
  // In a tab, the navigator draws the background and the tab bar covers the bottom inset.
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isInTab ? 0 : insets.bottom;
  const paddedStyle = [styles.padded, { paddingBottom: bottomInset + CARD_GAP }];

  return (
    <View style={styles.fill}>
      {!isInTab && <Background />}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={layout !== 'scroll'}
        keyboardVerticalOffset={layout === 'fixed' ? -bottomInset : 0}
        style={styles.fill}
      >
        <View style={[styles.column, { paddingTop: insets.top + 8 }]}>
          {header}
          {layout === 'scroll' ? (
            <KeyboardAwareScrollView
              bottomOffset={FOCUSED_FIELD_MARGIN}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.scrollContent, paddedStyle]}
            >
              {children}
            </KeyboardAwareScrollView>
          ) : (
            <View style={[styles.fill, layout === 'fixed' && paddedStyle]}>{children}</View>
          )}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  padded: { paddingHorizontal: SCREEN_PADDING, gap: CARD_GAP },
  scrollContent: { flexGrow: 1 },
});
