import { readStats } from '@/services/entries/statsQueries';

import { buildEntry, buildText, TODAY } from '../../support/builders';
import { createTestStorage } from '../../support/testServices';

it('counts every entry but loads only those from the first of the 12 months', async () => {
  const { database } = await createTestStorage([
    buildEntry({ date: '2026-01-31' }),
    buildEntry({ date: '2026-02-01', text: buildText(60) }),
  ]);

  expect(await readStats(database, TODAY)).toMatchObject({
    entryCount: 2,
    recentEntries: [{ date: '2026-02-01', rating: 2, wordCount: 60 }],
  });
});
