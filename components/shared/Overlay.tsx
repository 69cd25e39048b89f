import { Portal } from '@gorhom/portal';
import { type PropsWithChildren, useEffect, useEffectEvent, useId } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';

import { registerOverlay, useOverlayStore } from '@/store/overlayStore';

interface OverlayProps {
  /** Called on Android back and on the VoiceOver escape gesture. */
  onDismiss: () => void;
  /** False while the overlay animates out: it then takes no input and hides nothing. */
  isActive?: boolean;
}

/**
 * Renders `children` above every screen and hides the rest from screen readers. It is part of the
 * view tree, unlike a native modal, so app lock covers it.
 *
 * `children` cannot read the screen's context, and receive new props one commit late: keep the
 * state of a text field in a component inside the overlay.
 */
export function Overlay({ onDismiss, isActive = true, children }: PropsWithChildren<OverlayProps>) {
  const overlayId = useId();
  const isTopmost = useOverlayStore((state) => state.overlayIds.at(-1) === overlayId);
  const dismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    if (!isActive) return;
    Keyboard.dismiss();
    return registerOverlay(overlayId);
  }, [isActive, overlayId]);

  useEffect(() => {
    // BackHandler exists only on Android.
    if (!isTopmost || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isTopmost]);

  return (
    <Portal>
      <View
        // PortalHost renders a list without keys, so closing one overlay would remount the others.
        key={overlayId}
        aria-hidden={!isTopmost}
        collapsable={false}
        onAccessibilityEscape={onDismiss}
        style={[StyleSheet.absoluteFill, !isActive && styles.inactive]}
      >
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({ inactive: { pointerEvents: 'none' } });
