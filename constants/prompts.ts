/** The empty field shows one of these, selected by the entry's date. */
export const PROMPTS: [string, ...string[]] = [
  'What are you proud of today? Small things count.',
  'What did you do today, even though it was hard?',
  'What would a good friend praise you for today?',
  'How did you look after yourself today?',
  'What did you start, finish or keep going?',
  'When were you kind today, to anyone at all?',
  'What went a little better than last time?',
  'What did you do well that nobody noticed?',
  'When were you brave today, even slightly?',
  'What can you thank yourself for?',
  'Where did you show some patience today?',
  'What did you learn, or try to?',
  'Which choice today are you glad you made?',
];
