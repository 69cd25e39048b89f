import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const PHONE_SIZE = { width: 390, height: 844 };
const PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };
const MIN_FRAMED_WINDOW_WIDTH = 860;
const WINDOW_MARGIN = 16;

// Phones draw neither scroll bars nor a focus ring around text fields. Expo's refresh icon would
// cover the Write tab.
const BROWSER_RESET_CSS = `
  * { scrollbar-width: none; }
  #phone :is(textarea, input):focus { outline: none; }
  .__expo_fast_refresh { display: none; }
`;

/** Shows `children` in a phone-sized frame beside `panel`, or alone in a narrow window. */
export function PhoneFrame({ panel, children }: PropsWithChildren<{ panel: ReactNode }>) {
  const windowSize = useWindowDimensions();
  const isFramed = windowSize.width >= MIN_FRAMED_WINDOW_WIDTH;
  const width = isFramed ? PHONE_SIZE.width : windowSize.width;
  const height = isFramed
    ? Math.min(PHONE_SIZE.height, windowSize.height - 2 * WINDOW_MARGIN)
    : windowSize.height;
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  // `?insets` simulates the status bar and home indicator of a tall phone in a narrow window.
  const hasInsets =
    isFramed || (new URLSearchParams(location.search).has('insets') && height >= PHONE_SIZE.height);

  return (
    <View style={styles.page}>
      <style>{BROWSER_RESET_CSS}</style>
      <View id="phone" style={[styles.screen, { width, height }, isFramed && styles.framed]}>
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext value={hasInsets ? PHONE_INSETS : NO_INSETS}>
            {children}
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </View>
      {isFramed && <View style={[styles.panel, { height }]}>{panel}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 48,
    backgroundColor: '#E9E4E6',
  },
  screen: { overflow: 'hidden' },
  framed: { borderRadius: 44, boxShadow: '0 0 0 8px #2A2230, 0 24px 60px rgba(42, 34, 48, 0.3)' },
  panel: { width: 360 },
});
