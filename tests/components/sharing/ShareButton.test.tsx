import { screen, within } from '@testing-library/react-native';

import { buildEntry, buildImage } from '../../support/builders';
import { captureLoggedErrors } from '../../support/loggedErrors';
import { advanceTime, renderApp } from '../../support/renderApp';

const MESSAGE = expect.stringMatching(/^Thursday,? 21 January 2027\n\nI asked for help\.$/);

async function openShareSheet(entry = buildEntry({ images: [buildImage(), buildImage()] })) {
  const app = await renderApp({ entries: [entry] });
  await app.press('Diary', 'tab');
  await app.press(/21 January 2027, \d star/);
  await app.press('Share');
  return { ...app, ...app.services, entry };
}

function getPreview() {
  return within(screen.getByTestId('share-preview'));
}

async function readSharedFile(files) {
  const [fileName] = await files.listFileNames('temporary');
  return files.readFile('temporary', fileName);
}

describe('text', () => {
  it('shares nothing until Share is pressed in the sheet', async () => {
    const { entrySharing } = await openShareSheet();

    expect(entrySharing.shares).toEqual([]);
  });

  it('shares the date and text without a photo by default', async () => {
    const { press, entrySharing } = await openShareSheet();

    await press('Share');

    expect(entrySharing.shares).toEqual([{ message: MESSAGE }]);
  });

  it('previews the message that it shares', async () => {
    const { press, entrySharing } = await openShareSheet();
    entrySharing.outcome = 'dismissed';

    await press('Share');

    expect(getPreview().getByText(entrySharing.shares[0].message)).toBeVisible();
  });

  it('closes the sheet after sharing', async () => {
    const { press } = await openShareSheet();

    await press('Share');
    await advanceTime(500);

    expect(screen.queryByText('Share this entry')).toBeNull();
  });

  it('keeps the sheet open without an error when the system sheet is dismissed', async () => {
    const { press, entrySharing } = await openShareSheet();
    entrySharing.outcome = 'dismissed';

    await press('Share');

    expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('opens one system sheet when Share is pressed twice', async () => {
    const { press, entrySharing } = await openShareSheet();
    const openSpy = jest
      .spyOn(entrySharing, 'openShareSheet')
      .mockReturnValue(new Promise(() => {}));

    await press('Share');
    await press('Share');

    expect(openSpy).toHaveBeenCalledTimes(1);
  });

  it('shows an error when the system sheet fails', async () => {
    captureLoggedErrors();
    const { press, entrySharing } = await openShareSheet();
    entrySharing.outcome = 'failed';

    await press('Share');

    expect(screen.getByRole('alert', { name: /This entry could not be shared/ })).toBeVisible();
  });
});

describe('photo', () => {
  it('has no Include photo switch for an entry without photos', async () => {
    await openShareSheet(buildEntry());

    expect(screen.queryByRole('switch', { name: 'Include photo' })).toBeNull();
  });

  it('shares the text with a copy of the first photo', async () => {
    const { press, entrySharing, files, entry } = await openShareSheet();
    entrySharing.fileRetentionMs = 60_000;

    await press('Include photo', 'switch');
    await press('Share');

    expect(entrySharing.shares).toEqual([
      { message: MESSAGE, imageUri: expect.stringContaining('/temporary/Hanamaru-2027-01-21-') },
    ]);
    expect(await readSharedFile(files)).toEqual(
      await files.readFile('images', entry.images[0].localPath),
    );
  });

  it('turns Include photo off again for the next share', async () => {
    const { press } = await openShareSheet();
    await press('Include photo', 'switch');

    await press('Close');
    await advanceTime(500);
    await press('Share');

    expect(screen.getByRole('switch', { name: 'Include photo' })).not.toBeChecked();
  });

  it.each([
    ['its file is missing', (files, path) => files.deleteFile('images', path), /picture could not/],
    ['the disk is full', (files) => (files.isFull = true), /out of space/],
  ])('shows an error when %s', async (_cause, injectFault, expectedMessage) => {
    captureLoggedErrors();
    const { press, files, entry } = await openShareSheet();
    await injectFault(files, entry.images[0].localPath);

    await press('Include photo', 'switch');
    await press('Share');

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeVisible();
  });
});

describe('card', () => {
  it('shares the captured card without a message', async () => {
    const { press, entrySharing, files } = await openShareSheet();
    entrySharing.fileRetentionMs = 60_000;

    await press('Share as a card', 'switch');
    await press('Share');

    expect(entrySharing.shares).toEqual([{ imageUri: expect.stringMatching(/\.jpg$/) }]);
    expect(new TextDecoder().decode(await readSharedFile(files))).toBe('captured view');
  });

  it('shows the photo only when Include photo is on', async () => {
    const { press } = await openShareSheet();
    const queryPhoto = () => getPreview().queryByTestId('photo', { includeHiddenElements: true });

    await press('Share as a card', 'switch');
    expect(queryPhoto()).toBeNull();

    await press('Include photo', 'switch');
    expect(queryPhoto()).not.toBeNull();
  });

  it('renders all of 5,000 characters', async () => {
    const text = 'Well done.'.repeat(500);
    const { press } = await openShareSheet(buildEntry({ text }));

    await press('Share as a card', 'switch');

    expect(getPreview().getByText(text)).not.toHaveProp('numberOfLines');
  });
});
