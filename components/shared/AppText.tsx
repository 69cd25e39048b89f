import type { ComponentPropsWithRef } from 'react';
import { Text } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { ColorName, Theme } from '@/utils/theme';

interface AppTextProps extends ComponentPropsWithRef<typeof Text> {
  variant?: keyof Theme['textStyles'];
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({ variant = 'body', color, isCentered, style, ...props }: AppTextProps) {
  const { colors, textStyles } = useTheme();
  return (
    <Text
      {...props}
      style={[
        textStyles[variant],
        color && { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
