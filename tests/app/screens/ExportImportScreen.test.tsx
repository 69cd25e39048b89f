import { screen } from '@testing-library/react-native';

import { listEntryDates } from '@/services/entries/entryRepository';

import { buildEntry } from '../../support/builders';
import { captureLoggedErrors } from '../../support/loggedErrors';
import { advanceTime, renderApp } from '../../support/renderApp';
import { buildDayOneJson, buildZip, toBytes } from '../../support/transfer';

const CSV = 'date,text\n2024-03-25,I rested.\n2024-04-02,I ran.';

async function openScreen(entries = []) {
  const app = await renderApp({ entries });
  await app.press('Settings', 'tab');
  await app.press('Export and import');
  return app;
}

async function chooseFile(content, entries = []) {
  const app = await openScreen(entries);
  app.services.documentPicker.nextFile = { name: 'diary.csv', bytes: toBytes(content) };
  await app.press('Import');
  return app;
}

/** Starts an import that waits at its photo until `resumeImport` is called. */
async function startBlockedImport() {
  const journal = buildDayOneJson([{ photos: [{ md5: 'aa' }] }]);
  const app = await chooseFile(buildZip({ 'Journal.json': journal, 'photos/aa.jpeg': 'a' }));
  let finishEncoding;
  const encoding = new Promise((resolve) => (finishEncoding = resolve));
  jest.spyOn(app.services.imageEncoder, 'encodeJpeg').mockReturnValue(encoding);
  await app.press('Add 1 entry');
  await screen.findByText('Photo 1 of 1');
  const resumeImport = async () => {
    finishEncoding({ jpegBytes: Uint8Array.of(1), width: 1, height: 1 });
    await advanceTime(100);
  };
  return { ...app, resumeImport };
}

describe('export', () => {
  it('is disabled in an empty diary', async () => {
    await openScreen();

    expect(await screen.findByRole('button', { name: 'Export everything as ZIP' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Export a year as PDF' })).toBeDisabled();
  });

  it('shows the notice that exports are not encrypted', async () => {
    await openScreen([buildEntry()]);

    expect(await screen.findByText(/Exported files are not encrypted/)).toBeVisible();
  });

  it('shares the PDF of the chosen year', async () => {
    const { press, services } = await openScreen([
      buildEntry(),
      buildEntry({ date: '2025-05-01' }),
    ]);

    await press('Export a year as PDF');
    await press('2025', 'radio');
    await press('Export 2025');
    await press('Save or share');

    expect(services.fileSharing.sharedFiles).toMatchObject([
      { uri: 'memory:///temporary/Hanamaru-2025.pdf', mimeType: 'application/pdf' },
    ]);
  });

  it('labels the activity indicator for screen readers', async () => {
    const { press, services } = await openScreen([buildEntry()]);
    jest.spyOn(services.pdfPrinter, 'printPdf').mockReturnValue(new Promise(() => {}));

    await press('Export a year as PDF');
    await press(/^Export \d{4}$/);

    await screen.findByText('Laying out the pages');
    expect(screen.getByLabelText('Making your book…').props).toMatchObject({
      accessible: true,
      accessibilityLabel: 'Making your book…',
    });
  });

  it('opens no share sheet without a press', async () => {
    const { press, services } = await openScreen([buildEntry()]);

    await press('Export everything as ZIP');

    await screen.findByText('Your file is ready');
    expect(services.fileSharing.sharedFiles).toEqual([]);
  });

  it('shares the ZIP again after the share sheet failed', async () => {
    captureLoggedErrors();
    const { press, services } = await openScreen([buildEntry()]);
    services.fileSharing.failsSharing = true;
    await press('Export everything as ZIP');
    await press('Save or share');
    await screen.findByText(/could not be shared/);

    services.fileSharing.failsSharing = false;
    await press('Save or share');

    expect(services.fileSharing.sharedFiles).toMatchObject([
      { fileName: 'Hanamaru-2027-01-21.zip', mimeType: 'application/zip' },
    ]);
  });

  it('shows the disk-full error and succeeds on retry', async () => {
    captureLoggedErrors();
    const { press, services } = await openScreen([buildEntry()]);
    services.files.isFull = true;
    await press('Export everything as ZIP');
    await screen.findByText(/out of space/);

    services.files.isFull = false;
    await press('Try again');

    expect(await screen.findByText('Your file is ready')).toBeVisible();
  });
});

describe('import', () => {
  it('previews the count and the date range before anything changes', async () => {
    const { database } = await chooseFile(CSV);

    expect(await screen.findByText('2 entries to add')).toBeVisible();
    expect(screen.getByText(/25 Mar 2024 – 2 Apr 2024/)).toBeVisible();
    expect(await listEntryDates(database)).toEqual([]);
  });

  it('lists an omitted entry with its date and reason', async () => {
    await chooseFile(CSV, [buildEntry({ date: '2024-03-25' })]);

    expect(await screen.findByText('Date already has an entry')).toBeVisible();
    expect(screen.getByText('25 March 2024')).toBeVisible();
  });

  it('shows the imported entries in Diary', async () => {
    const { press } = await chooseFile(CSV);

    await press('Add 2 entries');
    await press('Open Diary');

    expect(await screen.findByRole('button', { name: /2 April 2024.*I ran/ })).toBeVisible();
  });

  it('applies the date order chosen in the dialog', async () => {
    const { press, database } = await chooseFile('date,text\n03/04/2024,I rested.');

    await press('4 March 2024');
    await press('Add 1 entry');

    await screen.findByText('1 entry added');
    expect(await listEntryDates(database)).toEqual(['2024-03-04']);
  });

  it('shows the encoding error for a file that is not UTF-8', async () => {
    await chooseFile(Buffer.from('date,text\n2024-03-25,Café au lait', 'latin1'));

    expect(await screen.findByText(/not UTF-8 text/)).toBeVisible();
  });

  it('offers the year-first date in the dialog', async () => {
    const { press } = await chooseFile('date,text\n24/03/25,I rested.\n24/03/26,I ran.');

    await press('25 March 2024');

    expect(await screen.findByText(/25 Mar 2024 – 26 Mar 2024/)).toBeVisible();
  });

  it('lists the ignored columns in the preview', async () => {
    await chooseFile('date,entry,gratitude\n2024-03-25,I rested.,Tea');

    expect(await screen.findByText(/This column will be left out: “gratitude”/)).toBeVisible();
  });

  it('shows the row of a misplaced quotation mark', async () => {
    await chooseFile('date,text\n2024-03-25,"Great" day');

    expect(
      await screen.findByText(/Row 2 has a missing or misplaced quotation mark/),
    ).toBeVisible();
  });

  it('returns to the menu when the picker is canceled', async () => {
    const { press } = await openScreen();

    await press('Import');

    expect(await screen.findByRole('button', { name: 'Import' })).toBeVisible();
  });

  it.each([
    ['Cancel', CSV],
    ['Back', CSV],
    ['Add 2 entries', CSV],
    ['Close', 'not a diary'],
  ])('has deleted its copy of the file after %s', async (buttonName, content) => {
    const { press, services } = await chooseFile(content);
    await screen.findByText(/to add|cannot be imported/);

    await press(buttonName);
    await advanceTime(1000);

    expect(services.documentPicker.releasedNames).toEqual(['diary.csv']);
  });

  it('returns to the preview with no change after Cancel', async () => {
    const { press, resumeImport, database } = await startBlockedImport();

    await press('Cancel');
    await resumeImport();

    expect(await screen.findByText('1 entry to add')).toBeVisible();
    expect(await listEntryDates(database)).toEqual([]);
  });

  it('stops with no change when the user confirms leaving', async () => {
    const { press, resumeImport, database } = await startBlockedImport();

    await press('Back');
    await press('Stop');
    await resumeImport();

    expect(screen.getByText('Cancelled. Your diary has not changed.')).toBeVisible();
    expect(await listEntryDates(database)).toEqual([]);
  });
});
