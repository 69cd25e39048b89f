import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { BUNDLED_BACKGROUNDS } from '@/constants/backgrounds';
import { ACCENT_GRADIENT_OPACITY, PHOTO_SHADE_OPACITY } from '@/constants/backgroundShading';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { applyOpacity } from '@/utils/color';

// The shade reaches its lowest opacity below the header, so that the photo shows from there on.
const PHOTO_SHADE_LOCATIONS = [0, 0.3] as const;

function Wallpaper() {
  const { files } = useServices();
  const { appearance, colors, scheme } = useTheme();
  const { backgroundKind, backgroundRef } = appearance;

  if (backgroundKind === 'none' || backgroundRef === null) {
    const { top, bottom } = ACCENT_GRADIENT_OPACITY;
    return (
      <LinearGradient
        colors={[applyOpacity(colors.accent, top), applyOpacity(colors.accent, bottom)]}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  if (backgroundKind === 'bundled') {
    return (
      <Image
        source={BUNDLED_BACKGROUNDS[backgroundRef]?.[scheme]}
        alt=""
        cachePolicy="memory"
        contentPosition="bottom"
        style={StyleSheet.absoluteFill}
      />
    );
  }
  const { top, bottom } = PHOTO_SHADE_OPACITY[scheme];
  return (
    <>
      {/* The disk cache would keep a copy of a deleted photo. */}
      <Image
        source={{ uri: files.getUri('images', backgroundRef) }}
        alt=""
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        colors={[applyOpacity(colors.background, top), applyOpacity(colors.background, bottom)]}
        locations={PHOTO_SHADE_LOCATIONS}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}

/** Fills its parent with the chosen wallpaper. */
export function Background() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
      <Wallpaper />
    </View>
  );
}
