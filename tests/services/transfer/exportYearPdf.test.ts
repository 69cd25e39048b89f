import { exportYearPdf } from '@/services/transfer/exportYearPdf';
import { TransferCanceledError, TransferTask } from '@/services/transfer/transferTask';
import { DEFAULT_APPEARANCE } from '@/types/appearance';

import { buildEntry, buildImage, buildText } from '../../support/builders';
import { captureLoggedErrors } from '../../support/loggedErrors';
import { createTestServices, createTestStorage } from '../../support/testServices';

async function printYear(
  entries,
  { appearance = {}, services = createTestServices(), task = new TransferTask() } = {},
) {
  const options = {
    ...services,
    storage: await createTestStorage(entries, services),
    year: 2027,
    appearance: { ...DEFAULT_APPEARANCE, ...appearance },
    locale: services.getLocale(),
  };
  return { file: await exportYearPdf(options, task), ...services.pdfPrinter.jobs[0] };
}

it('prints only the chosen year, under month headings', async () => {
  const dates = ['2026-12-31', '2027-01-01', '2027-01-02', '2027-12-31', '2028-01-01'];

  const { html } = await printYear(dates.map((date) => buildEntry({ date })));

  expect(html.match(/(?<=<h2>)\w+|\d+ \w+ \d{4}(?=<\/h3>)/g)).toEqual([
    'January',
    '1 January 2027',
    '2 January 2027',
    'December',
    '31 December 2027',
  ]);
});

it('renders the rating as stars', async () => {
  const { html } = await printYear([buildEntry({ text: buildText(50) })]);

  expect(html).toMatch(/aria-label="2 stars">(<svg[^>]*><path[^>]*><\/svg>){2}<\/span>/);
});

it('escapes entry text', async () => {
  const { html } = await printYear([buildEntry({ text: '<img src="x"> & </p>' })]);

  expect(html).toContain('&#60;img src=&#34;x&#34;&#62; &#38; &#60;/p&#62;');
});

it('uses the chosen font and accent', async () => {
  const appearance = { fontFamily: 'Caveat', accentColor: '#0A6A69' };

  const { html } = await printYear([buildEntry()], { appearance });

  expect(html).toContain(`base64,${btoa('Caveat_500Medium')})`);
  expect(html).toContain('color: #0A6A69');
});

it('embeds a downscaled copy of each photo', async () => {
  const services = createTestServices();
  const encodeJpeg = jest.spyOn(services.imageEncoder, 'encodeJpeg');
  const image = buildImage();

  const { html } = await printYear([buildEntry({ images: [image] })], { services });

  expect(encodeJpeg.mock.calls).toEqual([[`memory:///images/${image.localPath}`, 420]]);
  expect(html).toContain('src="data:image/jpeg;base64,/9j/');
});

it('counts a photo that cannot be read', async () => {
  captureLoggedErrors();
  const services = createTestServices();
  const image = buildImage();
  services.imageEncoder.unreadableUris.add(`memory:///images/${image.localPath}`);

  const { file } = await printYear([buildEntry({ images: [image] })], { services });

  expect(file.omittedPhotoCount).toBe(1);
});

it.each([
  ['en-GB', 595],
  ['en-US', 612],
])('selects for %s a page width of %i pt', async (languageTag, expectedWidth) => {
  const services = createTestServices();
  services.system.locale.languageTag = languageTag;

  expect((await printYear([buildEntry()], { services })).page.width).toBe(expectedWidth);
});

it('writes no file when canceled during printing', async () => {
  const services = createTestServices();
  const task = new TransferTask();
  jest.spyOn(services.pdfPrinter, 'printPdf').mockImplementation(async () => {
    task.cancel();
    return new Uint8Array(1);
  });

  await expect(printYear([buildEntry()], { services, task })).rejects.toThrow(
    TransferCanceledError,
  );

  expect(await services.files.listFileNames('temporary')).toEqual([]);
});
