import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/shared/AppText';
import { IconButton } from '@/components/shared/IconButton';
import { Overlay } from '@/components/shared/Overlay';
import { PHOTO_COLORS, RADIUS, SCREEN_PADDING } from '@/constants/theme';
import { usePhotoViewerGestures } from '@/hooks/usePhotoViewerGestures';
import { useServices } from '@/hooks/useServices';
import type { EntryImage } from '@/types/entry';

interface PhotoViewerProps {
  images: EntryImage[];
  initialIndex: number;
  onClose: () => void;
}

function PhotoPager({ images, initialIndex, onClose }: PhotoViewerProps) {
  const { files } = useServices();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const { gesture, backdropStyle, stripStyle, zoomStyle } = usePhotoViewerGestures({
    images,
    index,
    frame,
    onIndexChange: setIndex,
    onClose,
  });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(
      `Photo ${index + 1} of ${images.length}, full screen`,
    );
  }, [index, images.length]);

  return (
    <View role="dialog" aria-label="Photo viewer" style={styles.viewer}>
      <StatusBar style="light" />
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[StyleSheet.absoluteFill, stripStyle]}>
            {images.map((image, imageIndex) => (
              <View
                key={image.id}
                aria-hidden={imageIndex !== index}
                style={[styles.page, { left: imageIndex * frame.width, width: frame.width }]}
              >
                <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
                  <Image
                    source={{ uri: files.getUri('images', image.localPath) }}
                    accessible
                    accessibilityLabel={`Photo ${imageIndex + 1}`}
                    contentFit="contain"
                    cachePolicy="memory"
                    allowDownscaling={false}
                    draggable={false}
                    style={StyleSheet.absoluteFill}
                  />
                </Animated.View>
              </View>
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={[styles.control, styles.close, { top: insets.top + 8 }]}>
        <IconButton label="Close" icon="close" color="onPhoto" isPlain onPress={onClose} />
      </View>
      {images.length > 1 && (
        <View style={[styles.control, styles.paging, { bottom: insets.bottom + SCREEN_PADDING }]}>
          <IconButton
            label="Previous photo"
            icon="chevron-back"
            color="onPhoto"
            isPlain
            isDisabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <AppText variant="control" color="onPhoto">
            {index + 1} of {images.length}
          </AppText>
          <IconButton
            label="Next photo"
            icon="chevron-forward"
            color="onPhoto"
            isPlain
            isDisabled={index === images.length - 1}
            onPress={() => setIndex(index + 1)}
          />
        </View>
      )}
    </View>
  );
}

export function PhotoViewer(props: PhotoViewerProps) {
  return (
    <Overlay onDismiss={props.onClose}>
      <PhotoPager {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: 'hidden' },
  backdrop: { backgroundColor: PHOTO_COLORS.backdrop },
  page: { position: 'absolute', top: 0, bottom: 0, overflow: 'hidden' },
  control: {
    position: 'absolute',
    borderRadius: RADIUS.pill,
    backgroundColor: PHOTO_COLORS.control,
  },
  close: { right: SCREEN_PADDING },
  paging: { alignSelf: 'center', flexDirection: 'row', alignItems: 'center', gap: 4 },
});
