import { Section, type SectionProps } from './controls';

export function SettingsSection(_props: SectionProps) {
  return <Section title="Settings" />;
}
