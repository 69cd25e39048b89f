import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type PropsWithChildren, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, MAX_CONTENT_WIDTH, RADIUS, SCREEN_PADDING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { OverlayHeading } from './OverlayHeading';

const CLOSE_ANIMATION_MS = 200;

interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** A fraction of the screen height. By default the sheet is as tall as its content. */
  heightRatio?: number;
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, { backgroundColor: colors.scrim }]}
    />
  );
}

/** Mounts `children` only while it is open or closing. They scroll when they do not fit. */
export function Sheet({
  isOpen,
  title,
  onClose,
  heightRatio,
  children,
}: PropsWithChildren<SheetProps>) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const sheetRef = useRef<BottomSheet>(null);
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isOpen) {
      // Reverses a close animation. On first open the ref is null and the sheet animates itself.
      sheetRef.current?.snapToIndex(0);
      return;
    }
    if (!isMounted) return;
    sheetRef.current?.close({ duration: CLOSE_ANIMATION_MS });
    // BottomSheet ignores close() before its first layout, so its onClose cannot drive unmounting.
    const timer = setTimeout(() => setIsMounted(false), CLOSE_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, isMounted]);

  if (!isMounted) return null;
  const topInset = insets.top + 8;
  const sideMargin = Math.max(0, (frame.width - MAX_CONTENT_WIDTH) / 2);
  return (
    <Overlay onDismiss={onClose} isActive={isOpen}>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={title}
        topInset={topInset}
        maxDynamicContentSize={frame.height - topInset}
        enableDynamicSizing={heightRatio === undefined}
        snapPoints={heightRatio === undefined ? undefined : [`${heightRatio * 100}%`]}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        backdropComponent={SheetBackdrop}
        backgroundComponent={null}
        handleComponent={null}
        style={[styles.sheet, { backgroundColor: colors.surface, marginHorizontal: sideMargin }]}
        onClose={isOpen ? onClose : undefined}
      >
        <BottomSheetScrollView stickyHeaderIndices={[0]} keyboardShouldPersistTaps="handled">
          <View style={{ backgroundColor: colors.surface }}>
            <View style={[styles.handle, { backgroundColor: colors.track }]} />
            <View style={styles.header}>
              <View style={styles.title}>
                <OverlayHeading title={title} />
              </View>
              <IconButton label="Close" icon="close" onPress={onClose} />
            </View>
          </View>
          <View style={[styles.content, { paddingBottom: insets.bottom + SCREEN_PADDING }]}>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  handle: { width: 36, height: 5, marginTop: 8, borderRadius: RADIUS.pill, alignSelf: 'center' },
  header: {
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: SCREEN_PADDING, gap: CARD_GAP },
});
