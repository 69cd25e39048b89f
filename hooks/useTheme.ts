import { createContext, use } from 'react';

import { DEFAULT_APPEARANCE } from '@/types/appearance';
import { buildTheme, type Theme } from '@/utils/theme';

export const ThemeContext = createContext(buildTheme(DEFAULT_APPEARANCE, 'light'));

export function useTheme(): Theme {
  return use(ThemeContext);
}
