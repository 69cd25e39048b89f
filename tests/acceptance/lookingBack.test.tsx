import { screen, within } from '@testing-library/react-native';

import { buildEntry } from '../support/builders';
import {
  buildEntriesOn,
  getListedDates,
  renderDiary,
  selectFilterOption,
} from '../support/diaryScreens';

it('check 8, Filter and sort: 2024/March, oldest first, lists March in ascending order', async () => {
  const app = await renderDiary({
    entries: buildEntriesOn('2024-03-31', '2024-04-01', '2024-03-01', '2024-03-15', '2025-03-10'),
  });

  await selectFilterOption(app, 'Year', '2024');
  await selectFilterOption(app, 'Month', 'March');
  await app.press('Sort, Newest first');

  expect(getListedDates()).toEqual(['1 March 2024', '15 March 2024', '31 March 2024']);
});

it('check 9, Calendar: the 5th has a dot and opens its entry', async () => {
  const { press } = await renderDiary({
    entries: [buildEntry({ date: '2027-01-05', text: 'I booked the dentist.' })],
  });

  await press('Calendar');
  const day = screen.getByRole('button', { name: /day,? 5 January 2027, 1 star$/ });
  expect(within(day).getByTestId('rating-dot')).toBeVisible();

  await press(/day,? 5 January 2027, 1 star$/);
  expect(screen.getByRole('heading', { name: '5 January 2027' })).toBeVisible();
  expect(screen.getByText('I booked the dentist.')).toBeVisible();
});
