import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { BUNDLED_BACKGROUNDS } from '@/constants/backgrounds';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { applyOpacity } from '@/utils/color';

/** Fills its parent with the chosen wallpaper. */
export function Background() {
  const { files } = useServices();
  const { appearance, colors, scheme } = useTheme();
  const { backgroundKind, backgroundRef } = appearance;

  function renderWallpaper() {
    if (backgroundKind === 'none' || backgroundRef === null) {
      return (
        <LinearGradient
          colors={[applyOpacity(colors.accent, 0.02), applyOpacity(colors.accent, 0.2)]}
          style={StyleSheet.absoluteFill}
        />
      );
    }
    if (backgroundKind === 'bundled') {
      return (
        <Image
          source={BUNDLED_BACKGROUNDS[backgroundRef]?.[scheme]}
          alt=""
          contentPosition="bottom"
          style={StyleSheet.absoluteFill}
        />
      );
    }
    return (
      <>
        <Image
          source={{ uri: files.getUri('images', backgroundRef) }}
          alt=""
          style={StyleSheet.absoluteFill}
        />
        <LinearGradient
          colors={[applyOpacity(colors.background, 0.94), applyOpacity(colors.background, 0.3)]}
          style={StyleSheet.absoluteFill}
        />
      </>
    );
  }

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
      {renderWallpaper()}
    </View>
  );
}
