import type { ComponentProps } from 'react';

import { TextField } from '@/components/shared/TextField';

/** Keeps the keyboard from changing or learning the passphrase, also while it is revealed. */
export function PassphraseField(props: ComponentProps<typeof TextField>) {
  return (
    <TextField
      secureTextEntry
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      {...props}
    />
  );
}
