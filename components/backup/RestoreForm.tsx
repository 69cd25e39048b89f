import { useRef } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { StatusCard } from '@/components/shared/StatusCard';
import { TextField } from '@/components/shared/TextField';
import type { Credentials } from '@/services/backup/backupLifecycle';
import type { BackupFailure } from '@/types/backup';
import { isBlank } from '@/utils/text';

import { PassphraseField } from './PassphraseField';
import { ServerButton } from './ServerButton';

interface RestoreFormProps {
  credentials: Credentials;
  isBusy: boolean;
  failure: BackupFailure | null;
  onChange: (changes: Partial<Credentials>) => void;
  onSubmit: () => void;
}

export function RestoreForm({
  credentials,
  isBusy,
  failure,
  onChange,
  onSubmit,
}: RestoreFormProps) {
  const passphraseRef = useRef<TextInput>(null);
  const isIncomplete = isBlank(credentials.backupId) || isBlank(credentials.passphrase);

  function submitCredentials() {
    if (isIncomplete) return;
    Keyboard.dismiss();
    onSubmit();
  }

  return (
    <StatusCard
      icon="cloud-download-outline"
      title="Bring your diary back"
      message="Enter the ID and passphrase that you noted when you set up your backup."
    >
      <TextField
        label="Backup ID"
        hint="12 letters and numbers"
        placeholder="XXXX-XXXX-XXXX"
        value={credentials.backupId}
        onChangeText={(backupId) => onChange({ backupId })}
        autoCapitalize="characters"
        autoComplete="username"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passphraseRef.current?.focus()}
      />
      <PassphraseField
        ref={passphraseRef}
        label="Passphrase"
        hint="Exactly as you noted it, with any hyphens"
        value={credentials.passphrase}
        onChangeText={(passphrase) => onChange({ passphrase })}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitCredentials}
      />
      <ServerButton
        label="Restore"
        failure={failure}
        isBusy={isBusy}
        isDisabled={isIncomplete}
        onPress={submitCredentials}
      />
    </StatusCard>
  );
}
