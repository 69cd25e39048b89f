import type { CSSProperties, PropsWithChildren } from 'react';

import type { PreviewServices } from '../browser/createPreviewServices';

export interface SectionProps {
  services: PreviewServices;
}

const SECTION_STYLE: CSSProperties = {
  display: 'grid',
  gap: 8,
  padding: 14,
  borderRadius: 14,
  background: '#FFFCF9',
};
const ROW_STYLE: CSSProperties = {
  display: 'flex',
  alignItems: 'center',
  justifyContent: 'space-between',
  gap: 12,
};

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <section style={SECTION_STYLE}>
      <strong>{title}</strong>
      {children}
    </section>
  );
}

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function Checkbox({ label, value, onChange }: ControlProps<boolean>) {
  return (
    <label style={ROW_STYLE}>
      {label}
      <input type="checkbox" checked={value} onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}

export function Select<Value extends string>({
  label,
  value,
  options,
  onChange,
}: ControlProps<Value> & { options: readonly Value[] }) {
  return (
    <label style={ROW_STYLE}>
      {label}
      <select
        value={value}
        onChange={(event) => onChange(options[event.target.selectedIndex] ?? value)}
      >
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function Log({ lines, emptyText }: { lines: string[]; emptyText: string }) {
  return (
    <div style={{ maxHeight: 140, overflowY: 'auto', whiteSpace: 'pre-wrap', color: '#665B6B' }}>
      {lines.length > 0 ? lines.join('\n') : emptyText}
    </div>
  );
}
