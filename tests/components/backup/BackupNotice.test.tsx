import { screen } from '@testing-library/react-native';

import { BACKUP_SETTING } from '@/services/settings/settingDefinitions';
import { updateSetting } from '@/services/settings/settingsRepository';

import { buildDiary } from '../../support/backup/phones';
import { renderApp } from '../../support/renderApp';

async function renderDiary(entryCount: number, backupInfo = {}) {
  const app = await renderApp({
    entries: buildDiary(Array(entryCount).fill(0)),
    prepare: (storage) => updateSetting(storage.database, BACKUP_SETTING, backupInfo),
  });
  await app.press('Diary', 'tab');
  return app;
}

it('shows no suggestion with 6 entries', async () => {
  await renderDiary(6);

  expect(screen.queryByText('Set up backup')).toBeNull();
});

it('suggests a backup with 7 entries and opens Backup', async () => {
  const app = await renderDiary(7);

  await app.press('Set up backup');

  expect(screen.getByText('Keep your diary safe')).toBeVisible();
});

it('keeps a dismissed suggestion hidden after a restart', async () => {
  const app = await renderDiary(7);

  await app.press('Dismiss');
  await (await app.restart()).press('Diary', 'tab');

  expect(screen.queryByText('Set up backup')).toBeNull();
});

it.each([
  ['2027-01-15T12:00', 0],
  ['2027-01-14T12:00', 1],
])('with failures since %s shows %i notices', async (localTime, expectedCount) => {
  const failingSince = new Date(localTime).toISOString();

  await renderDiary(1, { backupId: '0123456789AB', failure: 'timeout', failingSince });

  expect(screen.queryAllByText(/have not worked for a week/)).toHaveLength(expectedCount);
});
