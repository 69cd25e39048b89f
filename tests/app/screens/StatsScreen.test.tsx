import { screen } from '@testing-library/react-native';
import { Circle } from 'react-native-svg';

import { setAppState } from '../../support/appState';
import { buildEntry, buildText, TODAY } from '../../support/builders';
import { captureLoggedErrors } from '../../support/loggedErrors';
import { advanceTime, getEntryField, renderApp, saveEntryText } from '../../support/renderApp';
import { createTestServices } from '../../support/testServices';

async function openStats(wordCountsByDate: Record<string, number>, services?) {
  const entries = Object.entries(wordCountsByDate).map(([date, wordCount]) =>
    buildEntry({ date, text: buildText(wordCount) }),
  );
  const app = await renderApp({ entries, services });
  await app.press('Stats', 'tab');
  return app;
}

it('shows the empty state without entries', async () => {
  await openStats({});

  expect(screen.getByText('Write entries to see your graphs.')).toBeVisible();
});

it('opens Write from the empty state', async () => {
  const { press } = await openStats({});

  await press('Write your first praise');

  expect(getEntryField()).toBeVisible();
});

it('shows the total and both streaks', async () => {
  await openStats({ '2020-05-01': 5, '2020-05-02': 5, '2020-05-03': 5, '2027-01-20': 5 });

  expect(screen.getByLabelText('Total entries, 4')).toBeVisible();
  expect(screen.getByLabelText('Current streak, 1 day')).toBeVisible();
  expect(screen.getByLabelText('Longest streak, 3 days')).toBeVisible();
});

it.each([
  ['6 months', 6, 'August 2026, 0 entries'],
  ['12 months', 12, 'February 2026, 0 entries'],
])('labels every bar of %s', async (rangeName, expectedBarCount, expectedFirstLabel) => {
  const { press } = await openStats({ [TODAY]: 5 });

  await press(rangeName, 'radio');

  const bars = screen.getAllByRole('img', { name: /, \d+ entr(y|ies)$/ });
  expect(bars).toHaveLength(expectedBarCount);
  expect(bars[0]).toHaveAccessibleName(expectedFirstLabel);
});

it('labels the average word count of a period', async () => {
  await openStats({ '2027-01-11': 10, '2027-01-17': 31 });

  expect(screen.getByRole('img', { name: 'Week of 11 Jan, 21 words per entry' })).toBeVisible();
});

it('draws no point for a period without entries', async () => {
  await openStats({ '2027-01-04': 10, [TODAY]: 30 });

  expect(screen.getByRole('img', { name: 'Week of 11 Jan, no entries' })).toBeVisible();
  expect(screen.UNSAFE_getAllByType(Circle)).toHaveLength(2);
});

it("starts weeks on the device's first weekday", async () => {
  const services = createTestServices();
  services.system.locale = { ...services.system.locale, firstWeekday: 7 };

  await openStats({ '2027-01-17': 5 }, services);

  expect(screen.getByRole('img', { name: 'This week, 1 entry' })).toBeVisible();
});

it('labels each month of the heat map with its ratings', async () => {
  await openStats({ '2026-03-01': 5, '2026-03-02': 5, '2026-03-31': 150 });

  expect(
    screen.getByRole('img', { name: 'March 2026, 2 days with 1 star, 1 day with 3 stars' }),
  ).toBeVisible();
});

it('includes an entry as soon as it is saved', async () => {
  const app = await openStats({ '2027-01-20': 5 });

  await app.press('Write', 'tab');
  await saveEntryText(app, 'I rested.');
  await app.press('Back');
  await app.press('Stats', 'tab');

  expect(screen.getByRole('img', { name: 'This week, 2 entries' })).toBeVisible();
});

it('moves to the new week when the app returns on Monday', async () => {
  await openStats({ [TODAY]: 5 });

  await setAppState('background');
  jest.setSystemTime(new Date('2027-01-25T08:00'));
  await setAppState('active');
  await advanceTime();

  expect(screen.getByRole('img', { name: 'This week, 0 entries' })).toBeVisible();
});

it('loads on Retry after a failed read', async () => {
  captureLoggedErrors();
  const { press, services } = await renderApp({ entries: [buildEntry()] });
  services.sqlFaults.failsReads = true;
  await press('Stats', 'tab');

  services.sqlFaults.failsReads = false;
  await press('Retry');

  expect(screen.getByLabelText('Total entries, 1')).toBeVisible();
});
