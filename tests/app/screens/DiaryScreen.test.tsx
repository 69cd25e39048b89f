import { act, screen, within } from '@testing-library/react-native';

import { generateEntries } from '@/dev/seed/generateEntries';
import { notifyEntriesChanged } from '@/store/entryChangeStore';

import { buildEntry, buildImage } from '../../support/builders';
import {
  buildEntriesOn,
  getListedDates,
  renderDiary,
  scrollList,
  selectFilterOption,
} from '../../support/diaryScreens';
import { captureLoggedErrors } from '../../support/loggedErrors';
import { advanceTime, renderApp, saveEntryText } from '../../support/renderApp';

const THREE_YEARS = buildEntriesOn('2023-06-01', '2025-03-10', '2025-03-12', '2025-04-02');

describe('filters', () => {
  it('starts at the latest year that has entries, newest first', async () => {
    await renderDiary({ entries: THREE_YEARS });

    expect(screen.getByRole('button', { name: 'Year, 2025' })).toBeVisible();
    expect(getListedDates()).toEqual(['2 April 2025', '12 March 2025', '10 March 2025']);
  });

  it('offers only the years that have entries', async () => {
    const { press } = await renderDiary({ entries: THREE_YEARS });

    await press('Year, 2025');

    const names = screen.getAllByRole('radio').map((radio) => radio.props.accessibilityLabel);
    expect(names).toEqual(['2025', '2023']);
  });

  it('shows the whole year again when "All" is selected', async () => {
    const app = await renderDiary({ entries: THREE_YEARS });
    await selectFilterOption(app, 'Month', 'April');

    await selectFilterOption(app, 'Month', 'All');

    expect(getListedDates()).toHaveLength(3);
  });

  it('offers the whole year when the month has no entries', async () => {
    const app = await renderDiary({ entries: THREE_YEARS });

    await selectFilterOption(app, 'Month', 'May');
    expect(screen.getByText('No entries in this month')).toBeVisible();

    await app.press('Show all of 2025');
    expect(getListedDates()).toHaveLength(3);
  });

  it('moves to the month of an entry saved outside the filter', async () => {
    const app = await renderDiary({ entries: THREE_YEARS });
    await selectFilterOption(app, 'Month', 'March');

    await app.press('Write', 'tab');
    await saveEntryText(app, 'I kept going.');
    await app.press('Back');
    await app.press('Diary', 'tab');

    expect(screen.getByRole('button', { name: 'Month, January' })).toBeVisible();
    expect(getListedDates()).toEqual(['21 January 2027']);
  });

  it('starts at the year of an entry saved before the first visit', async () => {
    const { press } = await renderApp({ entries: THREE_YEARS });
    await act(async () => notifyEntriesChanged('2023-06-01'));

    await press('Diary', 'tab');

    expect(getListedDates()).toEqual(['1 June 2023']);
  });

  it('returns to the latest year when the last entry of the selected year is deleted', async () => {
    const app = await renderDiary({ entries: THREE_YEARS });
    await selectFilterOption(app, 'Year', '2023');

    await app.press(/1 June 2023/);
    await app.press('Delete');
    await app.press('Delete');

    expect(await screen.findByRole('button', { name: 'Year, 2025' })).toBeVisible();
  });
});

describe('views', () => {
  const entries = [
    buildEntry({ date: '2027-01-05', text: '\nFirst line\nSecond line', images: [buildImage()] }),
  ];
  const getRow = () => within(screen.getByRole('button', { name: /5 January 2027/ }));

  it('shows the preview, the thumbnail and the rating on a card', async () => {
    await renderDiary({ entries });

    expect(getRow().getByText('First line Second line')).toBeVisible();
    expect(getRow().getByTestId('photo', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(getRow().getByRole('img', { name: '1 star' })).toBeVisible();
  });

  it('shows only the date and the first line in the simple list', async () => {
    const { press } = await renderDiary({ entries });

    await press('Show simple list');

    expect(screen.getByRole('button', { name: /5 January 2027/ })).toHaveTextContent(
      '5 JanFirst line',
    );
  });

  it('remembers the view and the sort order after a restart', async () => {
    const app = await renderDiary({ entries: THREE_YEARS });
    await app.press('Show simple list');
    await app.press('Sort, Newest first');

    const { press } = await app.restart();
    await press('Diary', 'tab');

    expect(screen.getByRole('button', { name: 'Show cards' })).toBeVisible();
    expect(getListedDates()).toEqual(['10 March 2025', '12 March 2025', '2 April 2025']);
  });

  it('heads each month with its entry count', async () => {
    await renderDiary({ entries: THREE_YEARS });

    expect(screen.getByRole('heading', { name: 'April 2025' })).toBeVisible();
    expect(screen.getByText('1 entry')).toBeVisible();
    expect(screen.getByRole('heading', { name: 'March 2025' })).toBeVisible();
    expect(screen.getByText('2 entries')).toBeVisible();
  });
});

it('scrolls to the end of a full year with a bounded number of mounted rows', async () => {
  await renderDiary({ entries: generateEntries({ entryCount: 365, latestDate: '2026-12-31' }) });

  // 365 entries and 12 headings; each step stays within the rows loaded so far.
  for (const offset of [2400, 5500, 11700, 24100, 37000]) await scrollList('diary-list', offset);

  expect(getListedDates().at(-1)).toBe('1 January 2026');
  expect(getListedDates().length).toBeLessThan(40);
});

it('offers Retry when the diary cannot be read', async () => {
  captureLoggedErrors();
  const { press, services } = await renderApp({ entries: THREE_YEARS });
  services.sqlFaults.failsReads = true;
  await press('Diary', 'tab');

  services.sqlFaults.failsReads = false;
  await press('Retry');
  await advanceTime();

  expect(getListedDates()).toHaveLength(3);
});
