import { Image } from 'expo-image';
import { useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';

/** A stored photo cropped to `style`, or an icon when its file is missing. Decorative. */
export function Photo({ localPath, style }: { localPath: string; style: StyleProp<ViewStyle> }) {
  const { files } = useServices();
  const { colors } = useTheme();
  const [failedPath, setFailedPath] = useState<string | null>(null);
  return (
    <View
      aria-hidden
      testID="photo"
      style={[styles.frame, { backgroundColor: colors.track }, style]}
    >
      {failedPath === localPath ? (
        <Icon name="image-outline" color="textSecondary" />
      ) : (
        // The disk cache would keep a copy of a deleted photo.
        <Image
          source={{ uri: files.getUri('images', localPath) }}
          alt=""
          cachePolicy="memory"
          recyclingKey={localPath}
          onError={() => setFailedPath(localPath)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: RADIUS.photo,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
