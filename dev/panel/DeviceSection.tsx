import { Checkbox, Section, type SectionProps } from './controls';

export function DeviceSection({ services: { network, files, sqlFaults, system } }: SectionProps) {
  function setDiskFull(isFull: boolean) {
    Object.assign(files, { isFull });
    Object.assign(sqlFaults, { failsWrites: isFull });
  }

  return (
    <Section title="Device">
      <div>
        Reset the diary: <a href="?seed=empty">empty</a> · <a href="?seed=demo">demo</a> ·{' '}
        <a href="?seed=large">ten years</a>
      </div>
      <Checkbox
        label="Offline"
        value={!network.status.isConnected}
        onChange={(isOffline) => network.setStatus({ isConnected: !isOffline })}
      />
      <Checkbox
        label="Metered connection"
        value={network.status.isMetered}
        onChange={(isMetered) => network.setStatus({ isMetered })}
      />
      <Checkbox label="Disk full" value={files.isFull} onChange={setDiskFull} />
      <div>System settings opened: {system.openSettingsCallCount}</div>
    </Section>
  );
}
