import { Section, type SectionProps } from './controls';

export function EditorSection(_props: SectionProps) {
  return <Section title="Editor" />;
}
