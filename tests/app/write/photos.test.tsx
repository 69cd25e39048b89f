import { screen } from '@testing-library/react-native';

import { findEntry } from '@/services/entries/entryRepository';

import { buildEntry, buildImage, TODAY } from '../../support/builders';
import { addPhotos, chooseDate } from '../../support/editorActions';
import { captureLoggedErrors } from '../../support/loggedErrors';
import { advanceTime, getEntryField, renderApp, saveEntryText } from '../../support/renderApp';

function countDraftPhotos() {
  return screen.queryAllByRole('button', { name: /^Remove photo/ }).length;
}

it('stores a picked photo with a long edge of 1600 px', async () => {
  const app = await renderApp();

  await addPhotos(app);
  await saveEntryText(app, 'I took a photo.');

  expect((await findEntry(app.database, TODAY))?.images).toMatchObject([
    { width: 1600, height: 1200 },
  ]);
});

it('adds only as many photos as the entry has room for', async () => {
  const app = await renderApp({ entries: [buildEntry({ images: [buildImage(), buildImage()] })] });

  await addPhotos(app, ['file:///a', 'file:///b', 'file:///c']);

  expect(countDraftPhotos()).toBe(4);
});

it("deletes the picker's cache files", async () => {
  const app = await renderApp();

  await addPhotos(app, ['file:///a', 'file:///b']);

  expect(app.services.imagePicker.releasedUris).toEqual(['file:///a', 'file:///b']);
});

it('shows progress and disables Save while a photo is processed', async () => {
  const app = await renderApp({ entries: [buildEntry()] });
  app.services.imageEncoder.encodeJpeg = () => new Promise(() => {});

  await addPhotos(app);

  expect(screen.getByLabelText('Adding photo')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('keeps the other photos when one is unreadable', async () => {
  captureLoggedErrors();
  const app = await renderApp();
  app.services.imageEncoder.unreadableUris.add('file:///b');

  await addPhotos(app, ['file:///a', 'file:///b', 'file:///c']);

  expect(countDraftPhotos()).toBe(2);
  expect(screen.getByText(/A photo could not be read/)).toBeVisible();
});

it('names a full disk as the cause', async () => {
  captureLoggedErrors();
  const app = await renderApp();
  app.services.files.isFull = true;

  await addPhotos(app);

  expect(screen.getByText(/Your phone is out of space/)).toBeVisible();
});

it('links to settings when camera permission is denied', async () => {
  const { press, services } = await renderApp();
  services.imagePicker.isDenied = true;

  await press('Image');
  await press('Take a photo');

  expect(screen.getByText('Taking a photo needs camera access')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeVisible();
});

it('deletes the file of a removed unsaved photo', async () => {
  const app = await renderApp();
  await addPhotos(app);

  await app.press('Remove photo 1');
  await advanceTime(1000);

  expect(await app.services.files.listFileNames('images')).toEqual([]);
});

it('keeps the file of a removed saved photo until Save', async () => {
  const image = buildImage();
  const { press, services } = await renderApp({ entries: [buildEntry({ images: [image] })] });

  await press('Remove photo 1');
  await advanceTime(5000);
  expect(await services.files.listFileNames('images')).toEqual([image.localPath]);

  await press('Save');
  expect(await services.files.listFileNames('images')).toEqual([]);
});

it('deletes only the unsaved photos on Discard', async () => {
  const image = buildImage();
  const app = await renderApp({ entries: [buildEntry({ images: [image] })] });
  await addPhotos(app);

  await app.press('Stats', 'tab');
  await app.press('Discard');

  expect(await app.services.files.listFileNames('images')).toEqual([image.localPath]);
});

it('disables Save when appending to an entry exceeds 4 photos', async () => {
  const images = [buildImage(), buildImage(), buildImage(), buildImage()];
  const app = await renderApp({ entries: [buildEntry({ date: '2027-01-05', images })] });
  await addPhotos(app);

  await chooseDate(app, '2027-01-05');
  await app.press('Add to that entry');

  expect(screen.getByText('An entry holds 4 photos. Remove 1 photo to save.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('adds the photo to the same entry when the app is killed behind the picker', async () => {
  const app = await renderApp({ entries: [buildEntry({ date: '2027-01-05', text: 'Earlier.' })] });
  await chooseDate(app, '2027-01-05');
  app.services.imagePicker.pickFromLibrary = () => new Promise(() => {});
  await addPhotos(app);
  app.services.imagePicker.pendingUris = ['file:///a'];

  await app.restart();
  await advanceTime();

  expect(getEntryField()).toHaveDisplayValue('Earlier.');
  expect(countDraftPhotos()).toBe(1);
});

it('ignores a pending selection that the editor did not ask for', async () => {
  const app = await renderApp();
  app.services.imagePicker.pendingUris = ['file:///background'];

  await app.restart();
  await advanceTime();

  expect(countDraftPhotos()).toBe(0);
});

it('disables Save until the picker has delivered its selection', async () => {
  const app = await renderApp({ entries: [buildEntry()] });
  app.services.imagePicker.pickFromLibrary = () => new Promise(() => {});

  await addPhotos(app);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('deletes a photo that the picker delivers after Discard', async () => {
  const app = await renderApp();
  let resolveSelection;
  app.services.imagePicker.pickFromLibrary = () =>
    new Promise((resolve) => (resolveSelection = resolve));
  await addPhotos(app);
  await app.press('Stats', 'tab');
  await app.press('Discard');

  resolveSelection({ kind: 'picked', uris: ['file:///late'] });
  await advanceTime(1000);

  expect(await app.services.files.listFileNames('images')).toEqual([]);
});
