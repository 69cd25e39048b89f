import { screen } from '@testing-library/react-native';
import { BarChart } from 'react-native-gifted-charts';

import { buildEntry, TODAY } from '../support/builders';
import { renderApp } from '../support/renderApp';

it("check 10, Stats: this week's bar equals 3 with 3 entries this week", async () => {
  const entries = ['2027-01-18', '2027-01-19', TODAY].map((date) => buildEntry({ date }));
  const { press } = await renderApp({ entries });

  await press('Stats', 'tab');

  expect(screen.getByRole('radio', { name: '4 weeks' })).toBeChecked();
  expect(screen.getByRole('img', { name: 'This week, 3 entries' })).toBeVisible();
  expect(screen.UNSAFE_getByType(BarChart).props.data.map((bar) => bar.value)).toEqual([
    0, 0, 0, 3,
  ]);
});
