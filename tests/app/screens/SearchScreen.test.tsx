import { screen } from '@testing-library/react-native';

import { generateEntries } from '@/dev/seed/generateEntries';

import { buildEntry } from '../../support/builders';
import { getListedDates, renderDiary, scrollList } from '../../support/diaryScreens';
import { captureLoggedErrors } from '../../support/loggedErrors';
import { advanceTime } from '../../support/renderApp';

const ENTRIES = [
  buildEntry({ date: '2019-05-04', text: 'I ordered in Spanish at the Café.' }),
  buildEntry({ date: '2023-08-09', text: 'I called my sister.' }),
  buildEntry({ date: '2027-01-02', text: 'A quiet hour in the cafe.' }),
];

const getSearchField = () => screen.getByLabelText('Search your diary');

async function renderSearch(entries = ENTRIES) {
  const app = await renderDiary({ entries });
  await app.press('Search');
  async function typeText(text: string) {
    await app.user.type(getSearchField(), text);
    await advanceTime();
  }
  return { ...app, typeText };
}

it('explains the search before anything is typed', async () => {
  await renderSearch();

  expect(screen.getByText('Find a good moment')).toBeVisible();
});

it('narrows the results of every year as the user types', async () => {
  const { typeText } = await renderSearch();

  await typeText('ca');
  expect(screen.getByText('3 entries found')).toBeVisible();

  await typeText('f');
  expect(getListedDates()).toEqual(['2 January 2027', '4 May 2019']);
});

it('highlights the match as the entry spells it', async () => {
  const { typeText } = await renderSearch();

  await typeText('spanish cafe');

  const matches = screen.getAllByTestId('search-match').map((match) => match.props.children);
  expect(matches).toEqual(['Spanish', 'Café']);
});

it('says when nothing matches', async () => {
  const { typeText } = await renderSearch();

  await typeText('zebra');

  expect(screen.getByText('Nothing found')).toBeVisible();
});

it('clears the search', async () => {
  const { typeText, press } = await renderSearch();
  await typeText('cafe');

  await press('Clear search');

  expect(getSearchField()).toHaveDisplayValue('');
  expect(screen.getByText('Find a good moment')).toBeVisible();
});

it('keeps the search and drops a result that was opened and deleted', async () => {
  const { typeText, press } = await renderSearch();
  await typeText('cafe');

  await press(/4 May 2019/);
  await press('Delete');
  await press('Delete');

  expect(await screen.findByText('1 entry found')).toBeVisible();
  expect(getListedDates()).toEqual(['2 January 2027']);
});

it('loads further results on scrolling', async () => {
  const { typeText } = await renderSearch(
    generateEntries({ entryCount: 31, latestDate: '2026-12-31' }),
  );
  await typeText('.');

  await scrollList('search-results', 2300);
  await scrollList('search-results', 2400);

  expect(getListedDates().at(-1)).toBe('1 December 2026');
});

it('offers Retry when the search fails', async () => {
  captureLoggedErrors();
  const { typeText, press, services } = await renderSearch();
  services.sqlFaults.failsReads = true;
  await typeText('sister');

  services.sqlFaults.failsReads = false;
  await press('Retry');

  expect(getListedDates()).toEqual(['9 August 2023']);
});
