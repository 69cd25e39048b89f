import { useEffect, useReducer } from 'react';

import { BackupSection } from './BackupSection';
import type { SectionProps } from './controls';
import { DeviceSection } from './DeviceSection';
import { EditorSection } from './EditorSection';
import { SettingsSection } from './SettingsSection';
import { SharingSection } from './SharingSection';

const REFRESH_INTERVAL_MS = 500;

/** The fakes are plain mutable objects, so the panel re-renders on input and on a timer. */
export function ControlPanel({ services }: SectionProps) {
  const [, refresh] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <aside
      aria-label="Control panel"
      onChange={refresh}
      style={{
        display: 'grid',
        gap: 10,
        overflowY: 'auto',
        font: '13px/1.4 system-ui, sans-serif',
        color: '#2A2230',
      }}
    >
      <DeviceSection services={services} />
      <EditorSection services={services} />
      <SettingsSection services={services} />
      <BackupSection services={services} />
      <SharingSection services={services} />
    </aside>
  );
}
