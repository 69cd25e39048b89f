import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

/** Ionicons has no eraser. This one matches its outline weight. */
export function EraserIcon() {
  const { colors } = useTheme();
  return (
    <Svg width={22} height={22} viewBox="0 0 24 24">
      <Path
        d="M21 20H8.5l-4.9-4.9a2 2 0 0 1 0-2.8l8.2-8.2a2 2 0 0 1 2.8 0l5.3 5.3a2 2 0 0 1 0 2.8L12.1 20M7.7 8.2l8.1 8.1"
        fill="none"
        stroke={colors.text}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
