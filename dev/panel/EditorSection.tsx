import { Checkbox, Section, type SectionProps, Select } from './controls';

const DICTATION_OUTCOMES = ['speech', 'denied', 'offline', 'unavailable', 'silence'] as const;

export function EditorSection({ services: { dictation, imagePicker } }: SectionProps) {
  return (
    <Section title="Voice and photos">
      <Select
        label="Dictation"
        options={DICTATION_OUTCOMES}
        value={dictation.errorReason ?? 'speech'}
        onChange={(outcome) =>
          Object.assign(dictation, { errorReason: outcome === 'speech' ? null : outcome })
        }
      />
      <textarea
        aria-label="Dictation script"
        rows={3}
        defaultValue={dictation.script}
        onChange={(event) => Object.assign(dictation, { script: event.target.value })}
      />
      <Checkbox
        label="Deny camera and photos"
        value={imagePicker.isDenied}
        onChange={(isDenied) => Object.assign(imagePicker, { isDenied })}
      />
    </Section>
  );
}
