import { format } from 'date-fns/format';
import fc from 'fast-check';

import { parseDateCell, parseTimeCell } from '@/utils/transfer/spreadsheetDate';

import { PROPERTY_OPTIONS } from '../../support/propertyOptions';

const DATE_PATTERNS = [
  ['yyyy-MM-dd', 'dayFirst'],
  ['yyyy/M/d', 'dayFirst'],
  ['yyyyMMdd', 'dayFirst'],
  ['yyyy年M月d日', 'dayFirst'],
  ['dd.MM.yyyy', 'dayFirst'],
  ['dd/MM/yyyy', 'dayFirst'],
  ['M/d/yy', 'monthFirst'],
  ['yy/MM/dd', 'yearFirst'],
  ['yy.M.d', 'yearFirst'],
  ['d MMM yyyy', 'monthFirst'],
  ['dd-MMM-yy', 'monthFirst'],
  ['MMMM d, yyyy', 'dayFirst'],
  ['EEEE, MMMM do, yyyy', 'dayFirst'],
] as const;
const TIME_PATTERNS = [
  '',
  ' H:mm',
  ' HH:mm:ss',
  ', h:mm a',
  "'T'HH:mm:ss.SSSxxx",
  " 'at' h:mm aaaa",
];

it.each(DATE_PATTERNS)('reads any date written as %s, with or without a time', (pattern, order) => {
  const dates = fc.date({ min: new Date('1970'), max: new Date('2060'), noInvalidDate: true });
  fc.assert(
    fc.property(dates, fc.constantFrom(...TIME_PATTERNS), (date, timePattern) => {
      const readings = parseDateCell(format(date, pattern + timePattern));
      expect(readings[order]).toBe(format(date, 'yyyy-MM-dd'));
    }),
    PROPERTY_OPTIONS,
  );
});

it.each([
  '',
  'yesterday',
  '2023-02-29',
  '31/31/2024',
  '25 Foo 2024',
  '0024-03-25',
  '2024',
  '25 March',
])('has no reading of "%s"', (cell) => {
  expect(parseDateCell(cell)).toEqual({ dayFirst: null, monthFirst: null, yearFirst: null });
});

it.each(['45376', '45376.88'])('reads the serial number %s', (cell) => {
  expect(parseDateCell(cell).dayFirst).toBe('2024-03-25');
});

it.each([
  ['21:10', '21:10:00'],
  ['10:00 pm', '22:00:00'],
  ['1:49\u202fPM', '13:49:00'],
  ['12:05 a.m.', '00:05:00'],
  ['12:05 PM', '12:05:00'],
  ['2024-03-25T07:08:09Z', '07:08:09'],
  ['25:00', null],
  ['2024-03-25', null],
])('reads the time of "%s" as %s', (cell, expectedTime) => {
  expect(parseTimeCell(cell)).toBe(expectedTime);
});
