import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Photo } from '@/components/shared/Photo';
import { ScalePressable } from '@/components/shared/ScalePressable';
import type { EntryImage } from '@/types/entry';

import { PhotoViewer } from './PhotoViewer';

/** Two photos a row. An odd last photo takes the whole row. Pressing one opens the viewer. */
export function PhotoGrid({ images }: { images: EntryImage[] }) {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  return (
    <View style={styles.grid}>
      {images.map((image, index) => {
        const isAloneInRow = index % 2 === 0 && index === images.length - 1;
        return (
          <ScalePressable
            key={image.id}
            aria-label={`Photo ${index + 1} of ${images.length}`}
            onPress={() => setOpenIndex(index)}
            style={styles.cell}
          >
            <Photo localPath={image.localPath} style={isAloneInRow ? styles.wide : styles.square} />
          </ScalePressable>
        );
      })}
      {openIndex !== null && (
        <PhotoViewer images={images} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  cell: { flexGrow: 1, flexBasis: '40%' },
  square: { aspectRatio: 1 },
  wide: { aspectRatio: 3 / 2 },
});
