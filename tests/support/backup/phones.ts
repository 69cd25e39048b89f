import { createHash } from 'node:crypto';

import { activateBackup, createBackup } from '@/services/backup/backupLifecycle';
import { downloadDocument } from '@/services/backup/downloadBackup';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { backUpDiary } from '@/services/backup/uploadBackup';
import { saveEntry } from '@/services/entries/entryLifecycle';
import { ALL_DATES, listEntries } from '@/services/entries/entryRepository';
import {
  APPEARANCE_SETTING,
  BACKUP_SETTING,
  LIST_SETTING,
  REMINDER_SETTING,
} from '@/services/settings/settingDefinitions';
import { readSetting } from '@/services/settings/settingsRepository';
import type { Entry } from '@/types/entry';

import { buildEntry, buildImage, TODAY } from '../builders';
import { createTestStorage, type TestServices, waitForImageDeletion } from '../testServices';

export const PASSPHRASE = 'violet kettle morning';

/** Entries from 1 January 2027 on, one for each of `imageCounts`. */
export function buildDiary(imageCounts: number[], text = 'I asked for help') {
  return imageCounts.map((imageCount, index) =>
    buildEntry({
      date: `2027-01-${String(index + 1).padStart(2, '0')}`,
      text: `${text} on day ${index + 1}.`,
      images: Array.from({ length: imageCount }, () => buildImage()),
    }),
  );
}

/** Opens the database of `services`, as a launch does, and adds `entries`. */
export async function openPhone(services: TestServices, entries: Entry[] = []) {
  return { ...services, storage: await createTestStorage(entries, services) };
}

export type Phone = Awaited<ReturnType<typeof openPhone>>;

/** Completes the set-up without backing up, and returns the credentials. */
export async function setUpBackup(phone: Phone) {
  const key = await createBackup(phone, PASSPHRASE);
  await activateBackup(phone, key);
  return { backupId: key.backupId, passphrase: PASSPHRASE };
}

export async function createConfiguredPhone(services: TestServices, entries: Entry[]) {
  const phone = await openPhone(services, entries);
  return { phone, credentials: await setUpBackup(phone) };
}

export function writeToday(phone: Phone, text = 'I rested.') {
  return saveEntry(phone.storage, { date: TODAY, text, images: [] });
}

export async function createBackedUpPhone(services: TestServices, entries: Entry[]) {
  const { phone, credentials } = await createConfiguredPhone(services, entries);
  expect(await backUpDiary(phone)).toBeNull();
  return { phone, credentials };
}

export async function restorePhone(phone: Phone, credentials, options = {}) {
  const isRestored = await restoreBackup(phone, await downloadDocument(phone, credentials), {
    keepsLocalEntries: false,
    confirmDamagedPhotos: async () => false,
    ...options,
  });
  await waitForImageDeletion(phone.storage);
  return isRestored;
}

export function readBackupInfo(phone: Phone) {
  return readSetting(phone.storage.database, BACKUP_SETTING);
}

/** Everything that a backup must preserve, with the SHA-256 of each referenced file. */
export async function readDiary({ storage: { database, files } }: Phone) {
  const entries = await listEntries(database, ALL_DATES);
  const appearance = await readSetting(database, APPEARANCE_SETTING);
  const { enabled, time, weekdays } = await readSetting(database, REMINDER_SETTING);
  const fileNames = entries.flatMap((entry) => entry.images.map((image) => image.localPath));
  if (appearance.backgroundKind === 'custom') fileNames.push(appearance.backgroundRef);
  const fileHashes = {};
  for (const fileName of fileNames) {
    const bytes = await files.readFile('images', fileName);
    fileHashes[fileName] = createHash('sha256').update(bytes).digest('hex');
  }
  const list = await readSetting(database, LIST_SETTING);
  return { entries, appearance, reminders: { enabled, time, weekdays }, list, fileHashes };
}

/** Restores onto the new phone `services` and returns its diary. */
export async function readRestoredDiary(services: TestServices, credentials) {
  const phone = await openPhone(services);
  await restorePhone(phone, credentials);
  return readDiary(phone);
}

/**
 * Passes the requests that match `pattern`, such as `PUT /files/`, to `handleRequest`, which calls
 * `forwardRequest` to forward one. The backup ID is removed before matching. Returns the function that ends this.
 */
export function interceptRequests(
  { backupServer }: Pick<Phone, 'backupServer'>,
  pattern: RegExp,
  handleRequest: (forwardRequest: () => Promise<Response>, url: string) => Promise<Response>,
) {
  const { fetch } = backupServer;
  backupServer.fetch = (url, init) => {
    const route = `${init.method} ${url.replace(/^.*\/backups\/?\w*/, '') || '/'}`;
    return pattern.test(route) ? handleRequest(() => fetch(url, init), url) : fetch(url, init);
  };
  return () => void (backupServer.fetch = fetch);
}

/** Returns a live list of the file names in the requests that match `pattern`. */
export function recordFileRequests(phone: Pick<Phone, 'backupServer'>, pattern: RegExp) {
  const fileNames: string[] = [];
  interceptRequests(phone, pattern, (forwardRequest, url) => {
    fileNames.push(url.split('/').at(-1));
    return forwardRequest();
  });
  return fileNames;
}

export const COMMIT = /^PUT \/$/;
export const FILE_UPLOAD = /^PUT \/files\//;
export const FILE_DOWNLOAD = /^GET \/files\//;
