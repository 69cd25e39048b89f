import { screen } from '@testing-library/react-native';

import { listEntryDates } from '@/services/entries/entryRepository';

import { buildEntry, buildImage } from '../support/builders';
import { captureLoggedErrors } from '../support/loggedErrors';
import { getEntryField, renderApp, saveEntryText } from '../support/renderApp';

async function openEntry(date = '2027-01-05') {
  const entry = buildEntry({
    date,
    text: 'I asked for help.',
    images: [buildImage(), buildImage()],
  });
  const app = await renderApp({ entries: [entry] });
  await app.press('Diary', 'tab');
  await app.press(/January 2027, 1 star, I asked for help/);
  return app;
}

it('shows the text, word count and creation time', async () => {
  await openEntry();

  expect(screen.getByText('I asked for help.')).toBeVisible();
  expect(screen.getByText('4 words')).toBeVisible();
  expect(screen.getByText('Written 5 Jan, 09:00')).toBeVisible();
});

it('opens the viewer at the pressed photo', async () => {
  const { press } = await openEntry();

  await press('Photo 2 of 2');

  expect(screen.getByText('2 of 2')).toBeVisible();
});

it('shows the edited text after Edit and Save', async () => {
  const app = await openEntry();
  await app.press('Edit');

  await saveEntryText(app, 'I asked twice.');

  expect(screen.getByText('I asked twice.')).toBeVisible();
  expect(screen.getByText(/Edited 21 Jan, 20:14/)).toBeVisible();
});

it('edits an entry whose date is in the future', async () => {
  const { press } = await openEntry('2027-01-22');

  await press('Edit');

  expect(getEntryField()).toHaveDisplayValue('I asked for help.');
});

it('asks on Back from an edited entry, and returns to the original on Discard', async () => {
  const { user, press } = await openEntry();
  await press('Edit');
  await user.paste(getEntryField(), 'Edited.');

  await press('Back');
  await press('Discard');

  expect(screen.getByRole('heading', { name: '5 January 2027' })).toBeVisible();
  expect(screen.getByText('I asked for help.')).toBeVisible();
});

it('keeps the entry when deletion is not confirmed', async () => {
  const { press, database } = await openEntry();

  await press('Delete');
  await press('Keep it');

  expect(await listEntryDates(database)).toEqual(['2027-01-05']);
});

it('deletes the entry and its image files when confirmed', async () => {
  const { press, services } = await openEntry();

  await press('Delete');
  await press('Delete');

  expect(await screen.findByText('No entries yet')).toBeVisible();
  expect(await services.files.listFileNames('images')).toEqual([]);
});

it('keeps the image files when deleting the row fails', async () => {
  captureLoggedErrors();
  const { press, services } = await openEntry();
  services.sqlFaults.failsWrites = true;

  await press('Delete');
  await press('Delete');

  expect(screen.getByText('The entry could not be deleted. Please try again.')).toBeVisible();
  expect(await services.files.listFileNames('images')).toHaveLength(2);
});
