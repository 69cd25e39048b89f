import { Log, Section, type SectionProps, Select } from './controls';

export function SharingSection({ services: { entrySharing } }: SectionProps) {
  const { shares } = entrySharing;
  const latestImageUri = shares.at(-1)?.imageUri;
  const lines = shares.map(({ message, imageUri }, index) =>
    [`Share ${index + 1}${imageUri ? ', with an image' : ''}`, message].filter(Boolean).join('\n'),
  );

  return (
    <Section title="Sharing">
      <Select
        label="Share sheet result"
        value={entrySharing.outcome}
        options={['shared', 'dismissed', 'failed']}
        onChange={(outcome) => Object.assign(entrySharing, { outcome })}
      />
      <Log lines={lines.reverse()} emptyText="No entry has been shared." />
      {latestImageUri && (
        <img
          src={latestImageUri}
          alt="Latest shared image"
          style={{ maxWidth: '100%', maxHeight: 320 }}
        />
      )}
    </Section>
  );
}
