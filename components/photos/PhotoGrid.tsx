import { StyleSheet, View } from 'react-native';

import { Photo } from '@/components/shared/Photo';
import type { EntryImage } from '@/types/entry';

export function PhotoGrid({ images }: { images: EntryImage[] }) {
  return (
    <View style={styles.grid}>
      {images.map((image) => (
        <Photo key={image.id} localPath={image.localPath} style={styles.photo} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  photo: { width: '48%', aspectRatio: 1 },
});
