import { useState } from 'react';

import { Checkbox, Log, Section, type SectionProps, Select } from './controls';

const FAULTS = ['none', 'timeout', 'refuse', 'notFound'] as const;

type Fault = (typeof FAULTS)[number];

export function BackupSection({
  services: { backupServer, secureStore, clipboard },
}: SectionProps) {
  const [serverUrl] = useState(backupServer.url);
  const [fault, setFault] = useState<Fault>('none');

  async function changeFault(nextFault: Fault) {
    await fetch(`${serverUrl}/dev/fault`, {
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ fault: nextFault }),
    });
    setFault(nextFault);
  }

  return (
    <Section title="Backup">
      <Select label="Server fault" value={fault} options={FAULTS} onChange={changeFault} />
      <Checkbox
        label="No server address"
        value={backupServer.url === null}
        onChange={(isMissing) => Object.assign(backupServer, { url: isMissing ? null : serverUrl })}
      />
      <button onClick={() => secureStore.clear()}>Delete the stored backup key</button>
      <Log lines={clipboard.copiedTexts} emptyText="Nothing copied" />
    </Section>
  );
}
