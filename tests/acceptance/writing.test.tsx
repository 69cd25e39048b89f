import { screen } from '@testing-library/react-native';

import { findEntry } from '@/services/entries/entryRepository';

import { buildEntry, buildText, TODAY } from '../support/builders';
import { getEntryField, renderApp, saveEntryText } from '../support/renderApp';

it('check 1, Empty diary: shows "No entries yet" and the write button', async () => {
  const { press } = await renderApp({ isOnboarded: false });

  await press('Start writing');
  await press('Diary', 'tab');

  expect(screen.getByText('No entries yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Write your first praise' })).toBeVisible();
});

it('check 2, One-star rating: rates 30 words 1 star and lists the entry in Diary', async () => {
  const { user, press } = await renderApp();

  await user.paste(getEntryField(), buildText(30));
  expect(screen.getByText('30 words')).toBeVisible();
  expect(screen.getByRole('img', { name: '1 star' })).toBeVisible();

  await press('Save');
  await press('Continue');
  await press('Back');
  await press('Diary', 'tab');
  expect(
    await screen.findByRole('button', { name: /21 January 2027, 1 star, good good/ }),
  ).toBeVisible();
});

it('check 3, Three-star rating: editing to 160 words gives 3 stars and a new updatedAt', async () => {
  const entry = buildEntry({ text: buildText(30) });
  const app = await renderApp({ entries: [entry] });

  await saveEntryText(app, buildText(160));

  expect(screen.getByRole('img', { name: '3 stars' })).toBeVisible();
  expect(await findEntry(app.database, TODAY)).toMatchObject({
    id: entry.id,
    rating: 3,
    createdAt: '2027-01-21T09:00:00.000Z',
    updatedAt: expect.stringMatching(/^2027-01-21T20:14/),
  });
});
