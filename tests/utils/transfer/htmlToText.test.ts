import { convertHtmlToText } from '@/utils/transfer/htmlToText';

it.each([
  ['line breaks', 'One<br>Two<br/><br>Three', 'One\nTwo\n\nThree'],
  ['formatting', '<b>Bold</b> and <span style="color: red">red</span>', 'Bold and red'],
  ['entities', 'Tea &amp; cake&nbsp;&lt;3 &#128522;', 'Tea & cake <3 😊'],
  ['bullets', 'Did:<ul><li>Run</li><li>Cook</li></ul>Good', 'Did:\n• Run\n• Cook\nGood'],
  ['numbered lists', '<ol><li>Run</li><li>Cook</li></ol>', '1. Run\n2. Cook'],
  ['brackets that are not tags', 'I <3 it, a<b and <i am proud>', 'I <3 it, a<b and <i am proud>'],
  [
    'links',
    'A <a href="https://example.com/map?a=1&amp;b=2"><b>map</b></a>!',
    'A map (https://example.com/map?a=1&b=2)!',
  ],
  [
    'a link whose label is its address',
    '<a href="https://example.com">example.com</a>',
    'example.com',
  ],
  ['a link without an address', '<a>Map</a>', 'Map'],
  ['plain newlines', 'One\n\nTwo', 'One\n\nTwo'],
])('converts %s', (_name, html, expectedText) => {
  expect(convertHtmlToText(html)).toBe(expectedText);
});
