export const CONTROL_FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
} as const;

/** `scale` equalizes the apparent size of the families. */
export const DIARY_FONTS = {
  Lora: { regular: 'Lora_400Regular', semiBold: 'Lora_600SemiBold', scale: 1 },
  Inter: { regular: CONTROL_FONTS.regular, semiBold: CONTROL_FONTS.semiBold, scale: 1 },
  Nunito: { regular: 'Nunito_400Regular', semiBold: 'Nunito_700Bold', scale: 1 },
  Caveat: { regular: 'Caveat_500Medium', semiBold: 'Caveat_700Bold', scale: 1.3 },
} as const;

export const ENTRY_TEXT_SIZES = {
  S: { fontSize: 16, lineHeight: 25 },
  M: { fontSize: 18, lineHeight: 28 },
  L: { fontSize: 21, lineHeight: 32 },
} as const;
