import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Photo } from '@/components/shared/Photo';
import type { EntryImage } from '@/types/entry';

const PHOTO_LONG_EDGE = 140;

/** Shows the message as plain text and the photo uncropped, as another app receives them. */
export function MessagePreview({ message, photo }: { message: string; photo?: EntryImage }) {
  const scale = photo ? PHOTO_LONG_EDGE / Math.max(photo.width, photo.height) : 0;
  return (
    <View style={styles.message}>
      {photo && (
        <Photo
          localPath={photo.localPath}
          style={{ width: photo.width * scale, height: photo.height * scale }}
        />
      )}
      <AppText>{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ message: { padding: 16, gap: 12 } });
