import { Section, type SectionProps } from './controls';

export function SharingSection(_props: SectionProps) {
  return <Section title="Sharing" />;
}
