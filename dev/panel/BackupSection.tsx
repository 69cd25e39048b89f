import { Section, type SectionProps } from './controls';

export function BackupSection(_props: SectionProps) {
  return <Section title="Backup" />;
}
