import { fireEvent, screen } from '@testing-library/react-native';

import { findEntry } from '@/services/entries/entryRepository';

import { setAppState } from '../../support/appState';
import { buildEntry, TODAY } from '../../support/builders';
import { chooseDate } from '../../support/editorActions';
import { captureLoggedErrors } from '../../support/loggedErrors';
import { advanceTime, getEntryField, renderApp, TAB_ROLE } from '../../support/renderApp';

describe('after a kill', () => {
  it('loses less than a second of continuous typing', async () => {
    const { restart } = await renderApp();
    for (let length = 1; length <= 30; length += 1) {
      fireEvent.changeText(getEntryField(), 'a'.repeat(length));
      await advanceTime(100);
    }

    await restart();

    expect(getEntryField()).toHaveDisplayValue(/^a{21,30}$/);
  });

  it('restores text typed just before backgrounding', async () => {
    const { restart } = await renderApp();
    fireEvent.changeText(getEntryField(), 'I kept going.');
    await setAppState('background');

    await restart();

    expect(getEntryField()).toHaveDisplayValue('I kept going.');
  });

  it('shows a banner when the draft is from another day', async () => {
    const app = await renderApp();
    await chooseDate(app, '2027-01-05');
    await app.user.paste(getEntryField(), 'I kept going.');
    await advanceTime(1000);

    await app.restart();

    expect(screen.getByText('This is your unsaved draft from 5 January 2027.')).toBeVisible();
  });

  it('does not restore a discarded draft', async () => {
    const { user, press, restart } = await renderApp();
    await user.paste(getEntryField(), 'I kept going.');
    await advanceTime(1000);
    await press('Stats', 'tab');
    await press('Discard');

    await restart();

    expect(getEntryField()).toHaveDisplayValue('');
  });
});

it('warns when the draft cannot be stored', async () => {
  captureLoggedErrors();
  const { user, services } = await renderApp();
  services.sqlFaults.failsWrites = true;

  await user.paste(getEntryField(), 'I kept going.');
  await advanceTime(1000);

  expect(screen.getByText(/Your draft could not be stored/)).toBeVisible();
});

describe('Discard changes?', () => {
  it('stays in the editor on Keep editing', async () => {
    const { user, press } = await renderApp();
    await user.paste(getEntryField(), 'I kept going.');

    await press('Stats', 'tab');
    expect(screen.getByText('Discard changes?')).toBeVisible();
    await press('Keep editing');

    expect(getEntryField()).toHaveDisplayValue('I kept going.');
  });

  it('saves and changes tab on Save', async () => {
    const { user, press, database } = await renderApp();
    await user.paste(getEntryField(), 'I kept going.');

    await press('Stats', 'tab');
    await press('Save');

    expect((await findEntry(database, TODAY))?.text).toBe('I kept going.');
    expect(screen.getByRole(TAB_ROLE, { name: 'Stats' })).toBeSelected();
  });

  it('omits Save when the entry cannot be saved', async () => {
    const { user, press } = await renderApp({ entries: [buildEntry()] });
    await user.clear(getEntryField());

    await press('Stats', 'tab');

    expect(screen.getByText('Discard changes?')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });
});
