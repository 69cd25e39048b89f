import { screen } from '@testing-library/react-native';

import { listEntryDates } from '@/services/entries/entryRepository';
import { toDateKey } from '@/utils/dateKey';

import { setAppState } from '../../support/appState';
import { buildEntry, TODAY } from '../../support/builders';
import { chooseDate } from '../../support/editorActions';
import { advanceTime, getEntryField, renderApp, saveEntryText } from '../../support/renderApp';
import { setTimeZone, TIME_ZONES } from '../../support/timeZone';

const PAST_ENTRY = buildEntry({ date: '2027-01-05', text: 'An earlier entry.' });
const FOUR_HOURS_MS = 4 * 3600_000;

function getDateButton() {
  return screen.getByRole('button', { name: /^Date, / });
}

describe('changing the date', () => {
  it('limits the picker to today', async () => {
    const { press, services } = await renderApp();

    await press(/^Date, /);

    expect(toDateKey(services.dateTimePicker.lastRequest!.maximumDate!)).toBe(TODAY);
  });

  it('loads the entry of a taken date', async () => {
    const app = await renderApp({ entries: [PAST_ENTRY] });

    await chooseDate(app, '2027-01-05');

    expect(getEntryField()).toHaveDisplayValue('An earlier entry.');
  });

  it('moves unsaved new text to an empty date', async () => {
    const app = await renderApp();
    await app.user.paste(getEntryField(), 'New text.');

    await chooseDate(app, '2027-01-06');

    expect(getDateButton()).toHaveAccessibleName(/ 6 January 2027/);
    expect(getEntryField()).toHaveDisplayValue('New text.');
  });

  it('appends unsaved new text to a taken date on request', async () => {
    const app = await renderApp({ entries: [PAST_ENTRY] });
    await app.user.paste(getEntryField(), 'New text.');

    await chooseDate(app, '2027-01-05');
    await app.press('Add to that entry');

    expect(getEntryField().props.value).toBe('An earlier entry.\n\nNew text.');
  });

  it('loads a taken date without the new text on Discard', async () => {
    const app = await renderApp({ entries: [PAST_ENTRY] });
    await app.user.paste(getEntryField(), 'New text.');

    await chooseDate(app, '2027-01-05');
    await app.press('Discard');

    expect(getEntryField()).toHaveDisplayValue('An earlier entry.');
  });

  it('asks before leaving an edited entry', async () => {
    const app = await renderApp({ entries: [buildEntry()] });
    await app.user.paste(getEntryField(), 'Edited.');

    await chooseDate(app, '2027-01-06');

    expect(screen.getByText('Discard changes?')).toBeVisible();
  });
});

describe('today', () => {
  it('moves an unchanged editor to the new day at midnight', async () => {
    await renderApp({ entries: [buildEntry()] });

    await advanceTime(FOUR_HOURS_MS);
    await advanceTime();

    expect(getDateButton()).toHaveAccessibleName(/22 January 2027/);
    expect(getEntryField()).toHaveDisplayValue('');
  });

  it('saves text started before midnight under its original date', async () => {
    const { user, press, database } = await renderApp();
    await user.paste(getEntryField(), 'I kept going.');

    await advanceTime(FOUR_HOURS_MS);
    await press('Save');

    expect(await listEntryDates(database)).toEqual([TODAY]);
  });

  it('follows a time zone change on foreground', async () => {
    await renderApp();
    await setAppState('background');

    setTimeZone('Pacific/Auckland');
    await setAppState('active');

    expect(getDateButton()).toHaveAccessibleName(/22 January 2027/);
  });

  it.each(TIME_ZONES)('saves under the local date at 23:30 in %s', async (timeZone) => {
    setTimeZone(timeZone);
    jest.setSystemTime(new Date('2027-01-21T23:30'));
    const app = await renderApp();

    await saveEntryText(app, 'I kept going.');

    expect(await listEntryDates(app.database)).toEqual(['2027-01-21']);
  });
});
