import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
// Unlike React Native's, this ScrollView scrolls inside a sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { SwitchRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { RADIUS } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useShareEntry } from '@/hooks/useShareEntry';
import { useTheme } from '@/hooks/useTheme';
import type { Entry } from '@/types/entry';
import { formatShareMessage } from '@/utils/shareText';

import { MessagePreview } from './MessagePreview';
import { ShareCard } from './ShareCard';

// The height that the sheet needs around the preview to keep the Share button in view.
const CONTROLS_HEIGHT = 350;
const MIN_PREVIEW_HEIGHT = 180;
const MAX_PREVIEW_HEIGHT = 420;

export function ShareForm({ entry, onShared }: { entry: Entry; onShared: () => void }) {
  const { colors } = useTheme();
  const frame = useSafeAreaFrame();
  const message = formatShareMessage(entry, useLocale());
  const { shareEntry, isSharing, errorMessage } = useShareEntry(entry.date, onShared);
  const [isCard, setIsCard] = useState(false);
  const [includesPhoto, setIncludesPhoto] = useState(false);
  const [previewHeight, setPreviewHeight] = useState(0);
  const cardRef = useRef<View>(null);
  const photo = includesPhoto ? entry.images[0] : undefined;
  const maxHeight = Math.min(
    Math.max(frame.height - CONTROLS_HEIGHT, MIN_PREVIEW_HEIGHT),
    MAX_PREVIEW_HEIGHT,
  );

  function sharePreview() {
    const view = cardRef.current;
    void shareEntry(view ? { kind: 'card', view } : { kind: 'text', message, photo });
  }

  return (
    <>
      <AppText variant="caption" color="textSecondary">
        {previewHeight > maxHeight
          ? 'This is what will be shared. Scroll to see it all.'
          : 'This is what will be shared.'}
      </AppText>
      <View
        style={[styles.preview, { borderColor: colors.border, backgroundColor: colors.background }]}
      >
        <ScrollView
          testID="share-preview"
          nestedScrollEnabled
          persistentScrollbar
          onContentSizeChange={(_width, height) => setPreviewHeight(height)}
          style={{ maxHeight }}
        >
          {isCard ? (
            <ShareCard ref={cardRef} entry={entry} photo={photo} />
          ) : (
            <MessagePreview message={message} photo={photo} />
          )}
        </ScrollView>
      </View>
      <View>
        {entry.images.length > 0 && (
          <SwitchRow
            icon="image-outline"
            label="Include photo"
            description={entry.images.length > 1 ? 'Just the first one' : undefined}
            isOn={includesPhoto}
            onChange={setIncludesPhoto}
          />
        )}
        <SwitchRow
          icon="color-palette-outline"
          label="Share as a card"
          description="A picture in your theme"
          isOn={isCard}
          onChange={setIsCard}
        />
      </View>
      {errorMessage !== null && (
        <Notice icon="alert-circle-outline" message={errorMessage} isError />
      )}
      <Button label="Share" icon="share-outline" isBusy={isSharing} onPress={sharePreview} />
    </>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: RADIUS.field, borderWidth: 1, overflow: 'hidden' },
});
