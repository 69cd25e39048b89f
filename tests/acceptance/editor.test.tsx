import { screen } from '@testing-library/react-native';

import { buildEntry, buildImage } from '../support/builders';
import { advanceTime, getEntryField, renderApp } from '../support/renderApp';

it('check 4, Eraser undo: Undo within 5 s returns the original text', async () => {
  const { user, press } = await renderApp();
  await user.paste(getEntryField(), 'I asked for help.');

  await press('Eraser');
  expect(getEntryField()).toHaveDisplayValue('');
  await advanceTime(4000);
  await press('Undo');

  expect(getEntryField()).toHaveDisplayValue('I asked for help.');
});

it('check 5, Voice permission denied: explains, offers settings and keeps the text', async () => {
  const { user, press, services } = await renderApp();
  services.dictation.errorReason = 'denied';
  await user.paste(getEntryField(), 'I asked for help.');

  await press('Mic');

  expect(screen.getByText('Voice entry needs microphone access')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeVisible();
  expect(getEntryField()).toHaveDisplayValue('I asked for help.');
});

it('check 6, Sample insert: fills the field and updates the word count', async () => {
  const { press } = await renderApp();

  await press('Samples');
  await press('I closed my laptop on time and let the evening be mine.');

  expect(getEntryField()).toHaveDisplayValue(
    'I closed my laptop on time and let the evening be mine.',
  );
  expect(screen.getByText('12 words')).toBeVisible();
});

it('check 7, Image limit: disables Image when the entry has 4 images', async () => {
  const images = [buildImage(), buildImage(), buildImage(), buildImage()];

  await renderApp({ entries: [buildEntry({ images })] });

  expect(screen.getByRole('button', { name: 'Image' })).toBeDisabled();
});
