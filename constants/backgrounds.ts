import blossomDark from '@/assets/backgrounds/blossom-dark.webp';
import blossomLight from '@/assets/backgrounds/blossom-light.webp';
import cloudsDark from '@/assets/backgrounds/clouds-dark.webp';
import cloudsLight from '@/assets/backgrounds/clouds-light.webp';
import forestDark from '@/assets/backgrounds/forest-dark.webp';
import forestLight from '@/assets/backgrounds/forest-light.webp';
import meadowDark from '@/assets/backgrounds/meadow-dark.webp';
import meadowLight from '@/assets/backgrounds/meadow-light.webp';
import oceanDark from '@/assets/backgrounds/ocean-dark.webp';
import oceanLight from '@/assets/backgrounds/ocean-light.webp';
import sunriseDark from '@/assets/backgrounds/sunrise-dark.webp';
import sunriseLight from '@/assets/backgrounds/sunrise-light.webp';

import type { ColorScheme } from './theme';

export const BUNDLED_BACKGROUNDS: Record<string, Record<ColorScheme, number>> = {
  Sunrise: { light: sunriseLight, dark: sunriseDark },
  Meadow: { light: meadowLight, dark: meadowDark },
  Ocean: { light: oceanLight, dark: oceanDark },
  Blossom: { light: blossomLight, dark: blossomDark },
  Clouds: { light: cloudsLight, dark: cloudsDark },
  Forest: { light: forestLight, dark: forestDark },
};
