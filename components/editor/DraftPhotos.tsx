import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Photo } from '@/components/shared/Photo';
import { ScalePressable } from '@/components/shared/ScalePressable';
import { MIN_TOUCH_SIZE, PHOTO_COLORS, RADIUS } from '@/constants/theme';
import { useIsEditorCompact } from '@/hooks/useIsEditorCompact';
import { useTheme } from '@/hooks/useTheme';
import type { EditorStore } from '@/store/editorStore';
import { formatCount } from '@/utils/text';

export function DraftPhotos({ store }: { store: EditorStore }) {
  const { colors } = useTheme();
  const isCompact = useIsEditorCompact();
  const images = useStore(store, (state) => state.draft.images);
  const pendingImageCount = useStore(store, (state) => state.pendingImageCount);
  const photoCount = images.length + pendingImageCount;

  if (photoCount === 0) return null;
  if (isCompact)
    return (
      <AppText variant="caption" color="textSecondary">
        {formatCount(photoCount, 'photo')}
      </AppText>
    );
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.row}
    >
      {images.map((image, index) => (
        <View key={image.id}>
          <Photo localPath={image.localPath} style={styles.tile} />
          <ScalePressable
            aria-label={`Remove photo ${index + 1}`}
            onPress={() =>
              store.getState().updateDraft({ images: images.filter((other) => other !== image) })
            }
            style={styles.removeTarget}
          >
            <View style={styles.removeBadge}>
              <Icon name="close" size={14} color="onPhoto" />
            </View>
          </ScalePressable>
        </View>
      ))}
      {Array.from({ length: pendingImageCount }, (_, index) => (
        <View key={index} style={[styles.tile, { backgroundColor: colors.accentTint }]}>
          <ActivityIndicator accessible accessibilityLabel="Adding photo" color={colors.accent} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -20 },
  row: { paddingHorizontal: 20, gap: 8 },
  tile: { width: 72, height: 72, borderRadius: RADIUS.photo, justifyContent: 'center' },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 4,
    alignItems: 'flex-end',
  },
  removeBadge: {
    width: 22,
    height: 22,
    borderRadius: RADIUS.pill,
    backgroundColor: PHOTO_COLORS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
