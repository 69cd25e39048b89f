import { useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { CARD_GAP, MIN_TOUCH_SIZE, RADIUS, SCREEN_PADDING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

// Bounds the number of search terms, each of which is one SQL condition.
const MAX_SEARCH_LENGTH = 200;

interface SearchHeaderProps {
  searchText: string;
  onChangeText: (text: string) => void;
  onBack: () => void;
}

export function SearchHeader({ searchText, onChangeText, onBack }: SearchHeaderProps) {
  const { colors, textStyles, scheme } = useTheme();
  const inputRef = useRef<TextInput>(null);

  function clearText() {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.header}>
      <IconButton label="Back" icon="chevron-back" onPress={onBack} />
      <View style={[styles.field, { backgroundColor: colors.card, borderColor: colors.border }]}>
        <Icon name="search-outline" size={18} color="textSecondary" />
        <TextInput
          ref={inputRef}
          role="searchbox"
          aria-label="Search your diary"
          placeholder="Search your diary"
          value={searchText}
          onChangeText={onChangeText}
          maxLength={MAX_SEARCH_LENGTH}
          autoFocus
          autoCapitalize="none"
          enterKeyHint="search"
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          keyboardAppearance={scheme}
          style={[styles.input, { fontFamily: textStyles.body.fontFamily, color: colors.text }]}
        />
        {searchText !== '' && (
          <IconButton
            label="Clear search"
            icon="close-circle"
            color="textSecondary"
            isPlain
            onPress={clearText}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: CARD_GAP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  field: {
    flex: 1,
    minHeight: 48,
    paddingLeft: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
  },
  // No lineHeight: it shifts the text of a single-line field on iOS.
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 8, fontSize: 16 },
});
