import { z } from 'zod';

import { PALETTE } from '@/constants/palette';

import { imageFileNameSchema } from './entry';

const paletteColorSchema = z.enum(Object.values(PALETTE).map((color) => color.light));
const bundledNameSchema = z.enum(['Sunrise', 'Meadow', 'Ocean', 'Blossom', 'Clouds', 'Forest']);

export const appearanceSchema = z.object({
  fontFamily: z.enum(['Lora', 'Inter', 'Nunito', 'Caveat']),
  fontSize: z.enum(['S', 'M', 'L']),
  backgroundKind: z.enum(['none', 'bundled', 'custom']),
  /** A bundled background's name, or a file name in the `images` directory. */
  backgroundRef: z.union([bundledNameSchema, imageFileNameSchema]).nullable(),
  textColor: paletteColorSchema,
  accentColor: paletteColorSchema,
  colorScheme: z.enum(['system', 'light', 'dark']),
});
export type AppearanceSettings = z.infer<typeof appearanceSchema>;

export const DEFAULT_APPEARANCE: AppearanceSettings = {
  fontFamily: 'Lora',
  fontSize: 'M',
  backgroundKind: 'bundled',
  backgroundRef: 'Sunrise',
  textColor: PALETTE.Ink.light,
  accentColor: PALETTE.Vermilion.light,
  colorScheme: 'system',
};
