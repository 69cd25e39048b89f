import { previewFile, previewTexts } from '../../support/transfer';

const EXPECTED_TEXTS = [
  ['2024-03-25', 'Tea, café;\n"cake"'],
  ['2024-03-26', 'Rest'],
];
const CLEAN_CSV = 'date,text\n2024-03-25,"Tea, café;\n""cake"""\n2024-03-26,Rest\n';
const DAYLIO_HEADER = 'full_date,date,weekday,time,mood,activities,scales,note_title,note';

it.each([
  ['a clean file', CLEAN_CSV],
  ['a byte order mark', `\uFEFF${CLEAN_CSV}`],
  ['CRLF', CLEAN_CSV.replaceAll('\n', '\r\n')],
  ['CR', CLEAN_CSV.replaceAll('\n', '\r')],
  ['no final newline', CLEAN_CSV.trimEnd()],
  ['semicolons', CLEAN_CSV.replace(/,(?! )/g, ';')],
  ['tabs', CLEAN_CSV.replace(/,(?! )/g, '\t')],
  ['a space after each comma', CLEAN_CSV.replace(/,(?! )/g, ', ')],
  ['a space before each unquoted cell', CLEAN_CSV.replace(/,(?![ "])/g, ', ')],
  ['a space only in the header', CLEAN_CSV.replace('date,text', 'date, text')],
  ['header case and spaces', CLEAN_CSV.replace('date,text', ' Date , TEXT ')],
  ['empty rows', `\n,\n${CLEAN_CSV.replace('2024-03-26', ',\n\n2024-03-26')} \n`],
  ['a title', `My diary; 2024\nExported on Monday\n\n${CLEAN_CSV}`],
  ['a repeated header', CLEAN_CSV.replace('2024-03-26', 'date,text\n2024-03-26')],
  ['the column "entry"', CLEAN_CSV.replace('text', 'entry')],
  ['the column "note"', CLEAN_CSV.replace('text', 'note')],
  ['the column "content"', CLEAN_CSV.replace('text', 'content')],
])('reads %s', async (_name, csv) => {
  expect(await previewTexts(csv)).toEqual(EXPECTED_TEXTS);
});

it('recognizes Presently', async () => {
  const { format, plan } = await previewFile('entryDate,entryContent\n2024-03-25,"One\nTwo"');

  expect([format, plan.entries[0].text]).toEqual(['presently', 'One\nTwo']);
});

it('joins Daylio rows in time order, with titles and without HTML', async () => {
  const csv = `${DAYLIO_HEADER}
2024-03-25,25 mars,lundi,10:00 pm,good,"",,"Night","I <b>read</b>"
2024-03-25,25 mars,lundi,11:30 am,good,"",,"","Second"
2024-03-25,25 mars,lundi,11:30 am,good,"",,"","First"`;

  expect(await previewTexts(csv)).toEqual([['2024-03-25', 'First\n\nSecond\n\nNight\nI read']]);
});

it.each(['<b>Bold</b> &amp; **more**', "'=1+1", '  indented '])(
  'keeps the spreadsheet text %j as it is',
  async (text) => {
    expect(await previewTexts(`date,text\n2024-03-25,"${text}"`)).toEqual([['2024-03-25', text]]);
  },
);

it('keeps unquoted commas in the last column', async () => {
  expect(await previewTexts('date,text\n2024-03-25,I cooked, then slept')).toEqual([
    ['2024-03-25', 'I cooked, then slept'],
  ]);
});

it('reads multi-line rows across batches', async () => {
  const rows = Array.from({ length: 2500 }, (_, index) => `bad,"Row\n${index}"`);

  const { plan } = await previewFile(`date,text\n${rows.join('\n')}\n`);

  expect(plan.omissions.map(({ entry }) => entry.text)).toEqual(
    rows.map((row) => row.slice(5, -1)),
  );
});

it('reports the row and the value of an unreadable date', async () => {
  const { plan } = await previewFile('Title\ndate,text\n\n2024-02-30,Rest');

  expect(plan.omissions).toMatchObject([
    { reason: 'unreadableDate', entry: { location: 'Row 4: “2024-02-30”' } },
  ]);
});

describe('columns', () => {
  it.each([
    'Date,Note,Note,Note',
    'date,entry 1,entry 2,notes',
    'date,note,Entry #2,text (3)',
    'date,title,title,text',
  ])('joins all text columns of %s in file order', async (header) => {
    expect(await previewTexts(`${header}\n2024-03-25,A,B,C`)).toEqual([['2024-03-25', 'A\nB\nC']]);
  });

  it.each([
    ['date,entry,Gratitude\n2024-03-25,A,\n2024-03-26,B,Tea', ['Gratitude']],
    ['date,,entry\n2024-03-25,Tea,A', ['Column 2']],
    ['Entry #,date,entry\n1,2024-03-25,A', ['Entry #']],
    ['date,entry,gratitude\n2024-03-25,A, ', []],
    ['date,time,title,entry\n2024-03-25,9:00,A,B', []],
    [`${DAYLIO_HEADER}\n2024-03-25,25 mars,lundi,9:00,good,tea,,,A`, []],
  ])('reports the ignored columns of %j as %j', async (csv, expectedColumns) => {
    expect((await previewFile(csv)).ignoredColumns).toEqual(expectedColumns);
  });
});

describe('year-first dates', () => {
  const buildCsv = (dates) => `date,text\n${dates.map((date) => `${date},A`).join('\n')}`;
  const previewDates = async (dates, askDateOrder?) =>
    (await previewTexts(buildCsv(dates), { askDateOrder })).map(([date]) => date);

  beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 21), advanceTimers: true }));
  afterEach(() => jest.useRealTimers());

  it.each([
    ['yearFirst', ['2024-03-25', '2024-03-26']],
    ['dayFirst', ['2025-03-24', '2026-03-24']],
  ])('applies the answer %s to 24/03/25 and 24/03/26', async (order, expectedDates) => {
    expect(await previewDates(['24/03/25', '24/03/26'], async () => order)).toEqual(expectedDates);
  });

  it('offers only the possible orders, ignoring an unreadable date', async () => {
    const askDateOrder = jest.fn(async () => 'yearFirst');

    await previewDates(['yesterday', '24/03/25'], askDateOrder);

    expect(askDateOrder.mock.calls[0][0].options).toEqual([
      { order: 'dayFirst', date: '2025-03-24' },
      { order: 'yearFirst', date: '2024-03-25' },
    ]);
  });

  it('prompts once, with a date that distinguishes all three orders', async () => {
    const askDateOrder = jest.fn(async () => 'dayFirst');

    await previewDates(['01/01/24', '02/01/24'], askDateOrder);

    expect(askDateOrder.mock.calls).toMatchObject([[{ text: '02/01/24' }]]);
  });

  it('prompts again when the first answer fits two orders', async () => {
    const askDateOrder = jest
      .fn()
      .mockResolvedValueOnce('dayFirst')
      .mockResolvedValue('monthFirst');

    expect(await previewDates(['01/01/24', '04/03/04'], askDateOrder)).toEqual([
      '2004-04-03',
      '2024-01-01',
    ]);
  });

  it.each([
    ['is invalid', ['3/25/24'], ['2024-03-25']],
    ['is invalid for one date', ['24/03/25', '5/03/25'], ['2025-03-05', '2025-03-24']],
    ['gives a future date', ['24/03/25', '28/03/25'], ['2025-03-24', '2025-03-28']],
    ['is the only valid order', ['99/03/25'], ['1999-03-25']],
  ])('does not prompt when yearFirst %s', async (_name, dates, expectedDates) => {
    expect(await previewDates(dates)).toEqual(expectedDates);
  });
});

describe('day and month order', () => {
  it.each([
    ['25/03/2024', '2024-04-03'],
    ['3/25/24', '2024-03-04'],
  ])('follows the unambiguous date %s', async (otherDate, expectedDate) => {
    const texts = await previewTexts(`date,text\n03/04/2024,A\n${otherDate},B`);

    expect(texts).toContainEqual([expectedDate, 'A']);
  });

  it.each([
    ['dayFirst', '2024-04-03'],
    ['monthFirst', '2024-03-04'],
  ])('applies the answer %s when the whole file is ambiguous', async (order, expectedDate) => {
    const texts = await previewTexts('date,text\n03/04/2024,A', {
      askDateOrder: async () => order,
    });

    expect(texts).toEqual([[expectedDate, 'A']]);
  });

  it('asks when the file has both orders', async () => {
    const askDateOrder = jest.fn(async () => 'dayFirst');

    await previewTexts('date,text\n25/03/2024,A\n3/26/2024,B\n03/04/2024,C', { askDateOrder });

    expect(askDateOrder.mock.calls).toEqual([
      [
        {
          text: '03/04/2024',
          options: [
            { order: 'dayFirst', date: '2024-04-03' },
            { order: 'monthFirst', date: '2024-03-04' },
          ],
        },
      ],
    ]);
  });

  it('does not ask when day and month are equal', async () => {
    expect(await previewTexts('date,text\n04/04/2024,A')).toEqual([['2024-04-04', 'A']]);
  });
});
