import { screen } from '@testing-library/react-native';

import { buildEntry, buildImage } from '../../support/builders';
import { chooseDate, moveCursor } from '../../support/editorActions';
import { advanceTime, getEntryField, renderApp } from '../../support/renderApp';

function getAnswerField() {
  return screen.getByLabelText('Your answer');
}

describe('Eraser', () => {
  it('keeps the photos', async () => {
    const { press } = await renderApp({ entries: [buildEntry({ images: [buildImage()] })] });

    await press('Eraser');

    expect(screen.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  });

  it('plays a haptic effect', async () => {
    const { press, services } = await renderApp({ entries: [buildEntry()] });

    await press('Eraser');

    expect(services.haptics.playedEffects).toEqual(['impact']);
  });

  it('restores the erased text in front of newer text', async () => {
    const { user, press } = await renderApp({ entries: [buildEntry({ text: 'Erased.' })] });
    await press('Eraser');
    await user.paste(getEntryField(), 'Typed.');

    await press('Undo');

    expect(getEntryField()).toHaveDisplayValue('Erased. Typed.');
  });

  it('removes Undo after 5 s', async () => {
    const { press } = await renderApp({ entries: [buildEntry()] });
    await press('Eraser');

    await advanceTime(5000);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('removes Undo when another date loads', async () => {
    const app = await renderApp();
    await app.user.paste(getEntryField(), 'Erased.');
    await app.press('Eraser');

    await chooseDate(app, '2027-01-05');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

it('inserts a sample at the cursor', async () => {
  const { press } = await renderApp({ entries: [buildEntry({ text: 'Start. End.' })] });
  moveCursor(6);

  await press('Samples');
  await press('Health', 'radio');
  await press('I ate a proper breakfast, sitting down.');

  expect(getEntryField()).toHaveDisplayValue('Start. I ate a proper breakfast, sitting down. End.');
});

it('lists hints with their examples', async () => {
  const { press } = await renderApp();

  await press('Hints');

  expect(screen.getByText('Praise effort, not only results')).toBeVisible();
  expect(screen.getByText('“I did not send the angry reply.”')).toBeVisible();
});

it('shows a different prompt on the previous day', async () => {
  const app = await renderApp();
  const todaysPrompt = getEntryField().props.placeholder;

  await chooseDate(app, '2027-01-20');

  expect(getEntryField().props.placeholder).toMatch(/\?/);
  expect(getEntryField().props.placeholder).not.toBe(todaysPrompt);
});

describe('guided writing', () => {
  it('is not offered when the field has text', async () => {
    await renderApp({ entries: [buildEntry()] });

    expect(screen.queryByRole('button', { name: 'Guide me' })).toBeNull();
  });

  it('puts the answers in the field as paragraphs, without skipped steps', async () => {
    const { user, press } = await renderApp();
    await press('Guide me');

    await user.paste(getAnswerField(), 'I cooked.');
    await press('Next');
    await press('Skip');
    await press('Well done.');
    await press('Done');

    expect(getEntryField().props.value).toBe('I cooked.\n\nWell done.');
  });

  it('shows the earlier answer after Back', async () => {
    const { user, press } = await renderApp();
    await press('I had a hard day');
    await user.paste(getAnswerField(), 'I froze.');
    await press('Next');

    await press('Back');

    expect(getAnswerField()).toHaveDisplayValue('I froze.');
  });

  it('restores an unfinished answer after a kill', async () => {
    const { user, press, restart } = await renderApp();
    await press('I had a hard day');
    await user.paste(getAnswerField(), 'I froze.');
    await advanceTime(1000);

    await restart();

    expect(getEntryField()).toHaveDisplayValue('I froze.');
  });

  it('closes when its text is appended to another entry', async () => {
    const app = await renderApp({
      entries: [buildEntry({ date: '2027-01-05', text: 'Earlier.' })],
    });
    await app.press('Guide me');
    await app.user.paste(getAnswerField(), 'I cooked.');

    await chooseDate(app, '2027-01-05');
    await app.press('Add to that entry');

    expect(getEntryField().props.value).toBe('Earlier.\n\nI cooked.');
  });
});
