import { readFileSync } from 'node:fs';

import { openDiaryStorage } from '@/services/diaryStorage';
import { ALL_DATES, listEntries } from '@/services/entries/entryRepository';
import * as settingDefinitions from '@/services/settings/settingDefinitions';
import { readSetting } from '@/services/settings/settingsRepository';

import { SqlJsDatabase } from '../../support/SqlJsDatabase';
import { createTestServices } from '../../support/testServices';

async function openFixture() {
  const sqlDatabase = new SqlJsDatabase(readFileSync('tests/fixtures/database-v1.db'));
  return (await openDiaryStorage(createTestServices(sqlDatabase))).database;
}

it('reads the entries of a version 1 database', async () => {
  expect(await listEntries(await openFixture(), ALL_DATES)).toMatchObject([
    {
      date: '2024-02-29',
      text: '今日は頑張った。🌸',
      wordCount: 7,
      rating: 1,
      images: [],
      createdAt: '2024-02-29T09:00:00.000Z',
    },
    {
      date: '2027-01-05',
      text: 'I asked for help.\n\nIt worked.',
      wordCount: 6,
      images: [
        { localPath: '11111111-1111-4111-8111-111111111111.jpg', width: 1600, height: 1200 },
      ],
    },
  ]);
});

it.each([
  ['APPEARANCE_SETTING', { fontFamily: 'Caveat', backgroundRef: 'Ocean', accentColor: '#11629B' }],
  ['REMINDER_SETTING', { enabled: true, time: '07:30', weekdays: [1, 7] }],
  ['LIST_SETTING', { listView: 'list', sortOrder: 'asc' }],
  ['DEVICE_SETTING', { onboarded: true, isAppLockEnabled: true }],
  ['BACKUP_SETTING', { backupId: 'XNR9H9RBBERB' }],
  ['DRAFT_SETTING', { date: '2027-01-06', text: 'Unfinished' }],
])('reads %s of a version 1 database', async (definitionName, expectedValue) => {
  expect(await readSetting(await openFixture(), settingDefinitions[definitionName])).toMatchObject(
    expectedValue,
  );
});
