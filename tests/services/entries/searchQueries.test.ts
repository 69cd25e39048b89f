import { generateEntries } from '@/dev/seed/generateEntries';
import { searchEntries } from '@/services/entries/searchQueries';

import { buildEntry } from '../../support/builders';
import { createTestStorage } from '../../support/testServices';

async function countMatches(text: string, searchText: string) {
  const { database } = await createTestStorage([buildEntry({ text })]);
  return (await searchEntries(database, searchText, 30))?.matchCount;
}

it.each([
  ['I RESTED.', 'rested'],
  ['Un café', 'CAFE'],
  ['Un cafe', 'café'],
  ['Die Straße', 'strasse'],
  ['Łódź og Tromsø', 'lodz tromso'],
  ['İstanbul’da ışık', 'istanbul ISIK'],
  ['Κόσμος', 'ΚΟΣ'],
  ['שָׁלוֹם', 'שלום'],
  ['今日は猫と散歩した', '猫'],
  ['今日は猫と散歩した', '散歩'],
  ['오늘 산책했다', '산책'],
  ['ＡＢＣ ｶﾞﾝﾊﾞｯﾀ', 'abc　ガンバ'],
  ['I gave 100%', '100%'],
  ['my_plan', '_'],
  ['I didn’t stop', "didn't"],
  ['I said "no"', '“no”'],
  ['C:\\diary', '\\'],
  ['I ran to the bridge', ' bridge  ran '],
  ['I ❤ tea', '❤️'],
  ['I rested', 'res\0ted'],
])('finds %j with %j', async (text, searchText) => {
  expect(await countMatches(text, searchText)).toBe(1);
});

it.each([
  ['I rested', '%'],
  ['I rested', 'r_sted'],
  ['I rested', "' OR 1=1 --"],
  ['I rested', '"rested"'],
  ['I rested', 'rested walked'],
  ['がんばった', 'かん'],
])('does not find %j with %j', async (text, searchText) => {
  expect(await countMatches(text, searchText)).toBe(0);
});

it.each(['', ' \n', '\u0301'])('returns null for %j, which has no term', async (searchText) => {
  const { database } = await createTestStorage([buildEntry()]);

  expect(await searchEntries(database, searchText, 30)).toBeNull();
});

it('returns the newest rowLimit matches and counts all of them', async () => {
  const { database } = await createTestStorage(
    generateEntries({ entryCount: 5, latestDate: '2027-01-01' }),
  );

  expect(await searchEntries(database, '.', 2)).toMatchObject({
    matchCount: 5,
    matches: [{ date: '2027-01-01' }, { date: '2026-12-31' }],
  });
});
