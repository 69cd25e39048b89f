import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { dismissToast, useToastStore } from '@/store/toastStore';

import { AppText } from './AppText';
import { ScalePressable } from './ScalePressable';

const TOAST_DURATION_MS = 5000;
// The toast stays clear of the tab bar and of the editor's toolbar.
const TAB_BAR_CLEARANCE = 56;
const TOOLBAR_CLEARANCE = 88;

export function ToastHost() {
  const { colors } = useTheme();
  const { screenReader } = useServices();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    const { message, action } = toast;
    AccessibilityInfo.announceForAccessibility(
      action ? `${message}. ${action.label} is available.` : message,
    );
    const timer = setTimeout(async () => {
      // Reaching the action takes a screen reader longer, so the toast then waits for its owner.
      if (!action || !(await screenReader.isEnabled())) dismissToast(toast);
    }, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, screenReader]);

  if (!toast) return null;
  const { message, action } = toast;
  const coveredByKeyboard = insets.bottom + TAB_BAR_CLEARANCE;
  return (
    <KeyboardStickyView
      offset={{ opened: coveredByKeyboard }}
      style={[styles.container, { bottom: coveredByKeyboard + TOOLBAR_CLEARANCE }]}
    >
      <Animated.View entering={FadeIn.duration(150)} style={styles.width}>
        <View style={[styles.toast, { backgroundColor: colors.text }]}>
          <AppText role="alert" variant="label" color="surface" style={styles.message}>
            {message}
          </AppText>
          {action && (
            <ScalePressable
              aria-label={action.label}
              onPress={() => {
                dismissToast(toast);
                action.onPress();
              }}
              style={styles.action}
            >
              <AppText variant="cardTitle" color="inverseAccent">
                {action.label}
              </AppText>
            </ScalePressable>
          )}
        </View>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 28,
    right: 28,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  width: { width: '100%', maxWidth: 420 },
  toast: {
    minHeight: 48,
    paddingHorizontal: 16,
    borderRadius: RADIUS.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  message: { flex: 1, paddingVertical: 12 },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
