import { fireEvent, screen } from '@testing-library/react-native';

import { findEntry, listEntryDates } from '@/services/entries/entryRepository';

import { buildEntry, buildText, TODAY } from '../../support/builders';
import { chooseDate } from '../../support/editorActions';
import { captureLoggedErrors } from '../../support/loggedErrors';
import { advanceTime, getEntryField, renderApp, saveEntryText } from '../../support/renderApp';

function getSaveButton() {
  return screen.getByRole('button', { name: 'Save' });
}

it('disables Save when the text is only whitespace', async () => {
  const { user } = await renderApp();

  await user.paste(getEntryField(), ' \n\u3000');

  expect(getSaveButton()).toBeDisabled();
});

it('shows the number of words to the next star', async () => {
  const { user } = await renderApp();

  await user.paste(getEntryField(), buildText(40));

  expect(screen.getByText('10 to the next star')).toBeVisible();
});

it('shows the length counter from 4,500 code points', async () => {
  const { user } = await renderApp();

  await user.paste(getEntryField(), 'a'.repeat(4500));

  expect(screen.getByText('4,500 / 5,000')).toBeVisible();
});

it('saves 5,000 code points that take 10,000 UTF-16 units', async () => {
  const app = await renderApp();

  await saveEntryText(app, '🌸'.repeat(5000));

  expect((await findEntry(app.database, TODAY))?.text).toBe('🌸'.repeat(5000));
});

it('keeps text over the limit, shows the excess and disables Save', async () => {
  const { user } = await renderApp();

  await user.paste(getEntryField(), 'a'.repeat(5012));

  expect(getEntryField()).toHaveDisplayValue('a'.repeat(5012));
  expect(screen.getByText('12 characters over the limit')).toBeVisible();
  expect(getSaveButton()).toBeDisabled();
});

it('saves once on a double tap', async () => {
  const { user, services, database } = await renderApp();
  await user.paste(getEntryField(), 'I kept going.');
  const saveButton = getSaveButton();

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime();

  expect(await listEntryDates(database)).toEqual([TODAY]);
  expect(services.haptics.playedEffects).toEqual(['success']);
});

it('keeps updatedAt when an unchanged entry is saved', async () => {
  const { press, database } = await renderApp({ entries: [buildEntry()] });

  await press('Save');

  expect((await findEntry(database, TODAY))?.updatedAt).toBe('2027-01-21T09:00:00.000Z');
});

it('keeps the text and reports the error when the write fails', async () => {
  captureLoggedErrors();
  const { user, press, services } = await renderApp();
  await user.paste(getEntryField(), 'I kept going.');
  services.sqlFaults.failsWrites = true;

  await press('Save');
  expect(screen.getByText('Your entry was not saved')).toBeVisible();
  await press('OK');

  expect(getEntryField()).toHaveDisplayValue('I kept going.');
});

it('shows the current streak in the confirmation', async () => {
  const entries = [buildEntry({ date: '2027-01-19' }), buildEntry({ date: '2027-01-20' })];
  const { user, press } = await renderApp({ entries });
  await user.paste(getEntryField(), 'I kept going.');

  await press('Save');

  expect(await screen.findByText('3 days in a row')).toBeVisible();
});

it('opens Entry Detail about 2 s after Save', async () => {
  const { user, press } = await renderApp();
  await user.paste(getEntryField(), 'I kept going.');
  await press('Save');

  await advanceTime(2500);
  await advanceTime();

  expect(screen.getByRole('heading', { name: '21 January 2027' })).toBeVisible();
});

it('returns the Write tab to today after saving a past date', async () => {
  const app = await renderApp();
  await chooseDate(app, '2027-01-05');

  await saveEntryText(app, 'I kept going.');
  await app.press('Back');

  expect(screen.getByRole('button', { name: /^Date, .*21 January 2027/ })).toBeVisible();
  expect(getEntryField()).toHaveDisplayValue('');
});
