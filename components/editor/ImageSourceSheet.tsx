import { View } from 'react-native';

import { Divider } from '@/components/shared/Divider';
import { ListRow } from '@/components/shared/ListRow';
import { Sheet } from '@/components/shared/Sheet';
import type { ImageSource } from '@/hooks/useEntryImages';
import { formatCount } from '@/utils/text';

interface ImageSourceSheetProps {
  isOpen: boolean;
  freeImageCount: number;
  onSelect: (source: ImageSource) => void;
  onClose: () => void;
}

export function ImageSourceSheet({
  isOpen,
  freeImageCount,
  onSelect,
  onClose,
}: ImageSourceSheetProps) {
  return (
    <Sheet isOpen={isOpen} title="Add photos" onClose={onClose}>
      <View>
        <ListRow
          icon="images"
          label="Choose from library"
          description={`Room for ${formatCount(freeImageCount, 'more photo')}`}
          onPress={() => onSelect('library')}
        />
        <Divider />
        <ListRow icon="camera" label="Take a photo" onPress={() => onSelect('camera')} />
      </View>
    </Sheet>
  );
}
