import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_FULL_LAYOUT_HEIGHT = 560;

/** True when the keyboard leaves room only for the text and the toolbar. */
export function useIsEditorCompact(): boolean {
  const { height } = useSafeAreaFrame();
  return useKeyboardState(
    (keyboard) => keyboard.isVisible && height - keyboard.height < MIN_FULL_LAYOUT_HEIGHT,
  );
}
