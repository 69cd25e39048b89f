import fc from 'fast-check';

import { convertMarkdownToText } from '@/utils/transfer/markdownToText';

import { PROPERTY_OPTIONS } from '../../support/propertyOptions';

it.each([
  ['headings', '# Title\nBody\n\n## Next\n\nMore', 'Title\nBody\n\nNext\n\nMore'],
  ['emphasis', '**Bold**, _italic_ and ~~gone~~', 'Bold, italic and gone'],
  ['escapes', 'Done\\. Really\\! 1\\-2', 'Done. Really! 1-2'],
  ['bullets', 'Did:\n- Run\n- Cook\n\nGood', 'Did:\n• Run\n• Cook\n\nGood'],
  ['nested lists', '3. Run\n   - Far\n4. Cook', '3. Run\n  • Far\n4. Cook'],
  ['checklists', '- [X] Run\n- [ ] Cook', '☑ Run\n☐ Cook'],
  ['quotes', '> Be kind\n> to you\n\nYes', 'Be kind\nto you\n\nYes'],
  [
    'links',
    '[Map](https://example.com) https://example.org',
    'Map (https://example.com) https://example.org',
  ],
  [
    'a link whose address ends with its label',
    '[map](https://example.com/map)',
    'map (https://example.com/map)',
  ],
  ['numbered checklists', '1. [x] Run\n5. [ ] Cook', '1. ☑ Run\n5. ☐ Cook'],
  ['a table row with extra cells', '| a | b |\n|---|---|\n| 1 | 2 | **3** |', 'a | b\n1 | 2 | 3'],
  ['an escaped pipe in a table', 'a|b\n-|-\n1\\|2|3', 'a | b\n1|2 | 3'],
  ['text after an opening fence', '``` My day\nI ran.\n```', 'My day\nI ran.'],
  ['photos', 'One\n\n![](dayone-moment://A1)\n\nTwo ![](dayone-moment:/video/B2)', 'One\n\nTwo'],
  ['tables', '| a | b |\n|---|---|\n| 1 | 2 |\n\nEnd', 'a | b\n1 | 2\n\nEnd'],
  ['code', '```\nx = 1\n```\nUse `y`', 'x = 1\nUse y'],
  ['indented prose', 'One\n\n    Two\\.', 'One\n\n    Two.'],
])('converts %s', (_name, markdown, expectedText) => {
  expect(convertMarkdownToText(markdown)).toBe(expectedText);
});

it.each([
  'Tea & "cake" <3',
  '<proud>\nof it',
  '[note]: rest',
  '5~10 or 20~30',
  'a\nb\n\n\nc',
  '3. Mai: Lauf\n7. Mai: Yoga',
  '01) Run\n01) Cook',
  '~~~ My best day ~~~\nI ran.',
  'I ran.\n~~~\nI slept.\n~~~',
])('keeps the prose %j', (text) => {
  expect(convertMarkdownToText(text)).toBe(text);
});

it('restores any line whose punctuation is escaped', () => {
  fc.assert(
    fc.property(fc.string(), (text) => {
      expect(convertMarkdownToText(text.replace(/[^a-z\d ]/gi, '\\$&'))).toBe(text.trim());
    }),
    PROPERTY_OPTIONS,
  );
});
