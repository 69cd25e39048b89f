import { screen } from '@testing-library/react-native';

import { buildEntriesOn, renderDiary, selectFilterOption } from '../../support/diaryScreens';
import { advanceTime } from '../../support/renderApp';

const FOUR_HOURS_MS = 4 * 60 * 60 * 1000;
const entries = buildEntriesOn('2025-01-21', '2026-01-22', '2027-01-02');
const queryCard = () => screen.queryByRole('button', { name: /^On this day, / });

it('opens the entry of this day in an earlier year', async () => {
  const { press } = await renderDiary({ entries });

  await press('On this day, 2 years ago, I asked for help.');

  expect(screen.getByRole('heading', { name: '21 January 2025' })).toBeVisible();
});

it('is absent when no entry qualifies', async () => {
  await renderDiary({ entries: buildEntriesOn('2027-01-02') });

  expect(queryCard()).toBeNull();
});

it('stays dismissed after a restart on the same day', async () => {
  const app = await renderDiary({ entries });
  await app.press('Hide for today');

  const { press } = await app.restart();
  await press('Diary', 'tab');

  expect(queryCard()).toBeNull();
});

it("returns at midnight with the new day's entry", async () => {
  const { press } = await renderDiary({ entries });
  await press('Hide for today');

  await advanceTime(FOUR_HOURS_MS);

  expect(await screen.findByRole('button', { name: /^On this day, 1 year ago/ })).toBeVisible();
});

it('is absent when switched off in Settings', async () => {
  const { press } = await renderDiary({ entries });

  await press('Settings', 'tab');
  await press('On this day', 'switch');
  await press('Diary', 'tab');

  expect(queryCard()).toBeNull();
});

it('is absent while the list is filtered to a month', async () => {
  const app = await renderDiary({ entries });

  await selectFilterOption(app, 'Month', 'January');

  expect(queryCard()).toBeNull();
});
