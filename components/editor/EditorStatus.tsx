import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { AppText } from '@/components/shared/AppText';
import { IconButton } from '@/components/shared/IconButton';
import { LENGTH_COUNTER_THRESHOLD, MAX_ENTRY_LENGTH } from '@/constants/limits';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE } from '@/constants/theme';
import type { EditorStore } from '@/store/editorStore';
import { calculateRating, countWordsToNextRating } from '@/utils/rating';
import { countCodePoints, formatCount, formatInteger, isBlank } from '@/utils/text';
import { countWords } from '@/utils/wordCount';

import { LiveRating } from './LiveRating';

function getProgressText(length: number, wordCount: number): string | null {
  if (length > MAX_ENTRY_LENGTH)
    return `${formatCount(length - MAX_ENTRY_LENGTH, 'character')} over the limit`;
  if (length >= LENGTH_COUNTER_THRESHOLD)
    return `${formatInteger(length)} / ${formatInteger(MAX_ENTRY_LENGTH)}`;
  const remainingWordCount = countWordsToNextRating(wordCount);
  return wordCount > 0 && remainingWordCount !== null
    ? `${remainingWordCount} to the next star`
    : null;
}

/** The live word count, length counter and rating. */
export function EditorStatus({ store }: { store: EditorStore }) {
  const text = useStore(store, (state) => state.draft.text);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const wordCount = countWords(text);
  const length = countCodePoints(text);
  const progressText = getProgressText(length, wordCount);
  const isOverLimit = length > MAX_ENTRY_LENGTH;

  return (
    <View style={[styles.row, isKeyboardVisible && styles.rowWithButton]}>
      <View style={styles.counts}>
        <AppText variant="captionStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {formatCount(wordCount, 'word')}
        </AppText>
        {progressText !== null && (
          <AppText
            variant={isOverLimit ? 'captionStrong' : 'caption'}
            color={isOverLimit ? 'danger' : 'textSecondary'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {progressText}
          </AppText>
        )}
      </View>
      <LiveRating starCount={isBlank(text) ? 0 : calculateRating(wordCount)} />
      {/* A multi-line field on iOS has no key that hides the keyboard. */}
      {isKeyboardVisible && (
        <IconButton
          label="Hide keyboard"
          icon="chevron-down"
          color="textSecondary"
          isPlain
          onPress={Keyboard.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  rowWithButton: { paddingRight: 4 },
  counts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
