import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { StatusCard } from '@/components/shared/StatusCard';
import { useServices } from '@/hooks/useServices';
import type { BackupFailure } from '@/types/backup';
import {
  generatePassphrase,
  MIN_PASSPHRASE_LENGTH,
  PASSPHRASE_SYLLABLE_COUNT,
  validateNewPassphrase,
} from '@/utils/backupCredentials';

import { CopyableValue } from './CopyableValue';
import { PassphraseField } from './PassphraseField';
import { ServerButton } from './ServerButton';

const SOURCE_OPTIONS = [
  { value: 'suggested', label: 'Suggested' },
  { value: 'own', label: 'My own' },
] as const;

interface PassphraseStepProps {
  isBusy: boolean;
  failure: BackupFailure | null;
  onSubmit: (passphrase: string) => void;
}

export function PassphraseStep({ isBusy, failure, onSubmit }: PassphraseStepProps) {
  const { getRandomBytes } = useServices();
  const [suggestion] = useState(() =>
    generatePassphrase(getRandomBytes(PASSPHRASE_SYLLABLE_COUNT)),
  );
  const [source, setSource] = useState<'suggested' | 'own'>('suggested');
  const [passphrase, setPassphrase] = useState('');
  const [repetition, setRepetition] = useState('');
  const [showsErrors, setShowsErrors] = useState(false);
  const repetitionRef = useRef<TextInput>(null);
  const validation = validateNewPassphrase(passphrase, repetition);
  const visibleValidation = showsErrors ? validation : 'valid';

  function submitPassphrase() {
    if (source === 'suggested') onSubmit(suggestion);
    else if (validation === 'valid') onSubmit(passphrase);
    else setShowsErrors(true);
  }

  return (
    <StatusCard
      icon="key-outline"
      title="Choose a passphrase"
      message="It locks your backup, and you will need it on a new phone."
    >
      <SegmentedControl
        label="Kind of passphrase"
        options={SOURCE_OPTIONS}
        value={source}
        onChange={setSource}
      />
      {source === 'suggested' ? (
        <>
          <CopyableValue label="Passphrase" value={suggestion} />
          <AppText variant="caption" color="textSecondary">
            Hard to guess and easy to write down.
          </AppText>
        </>
      ) : (
        <>
          <PassphraseField
            label="Passphrase"
            hint={`At least ${MIN_PASSPHRASE_LENGTH} characters, such as a few words`}
            error={
              visibleValidation === 'tooShort'
                ? `Use at least ${MIN_PASSPHRASE_LENGTH} characters.`
                : undefined
            }
            value={passphrase}
            onChangeText={setPassphrase}
            autoComplete="new-password"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => repetitionRef.current?.focus()}
          />
          <PassphraseField
            ref={repetitionRef}
            label="Repeat passphrase"
            error={visibleValidation === 'mismatch' ? 'The passphrases do not match.' : undefined}
            value={repetition}
            onChangeText={setRepetition}
            autoComplete="new-password"
            returnKeyType="go"
            onSubmitEditing={submitPassphrase}
          />
        </>
      )}
      <ServerButton label="Continue" failure={failure} isBusy={isBusy} onPress={submitPassphrase} />
    </StatusCard>
  );
}
