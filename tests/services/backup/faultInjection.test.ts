import { backUpDiary } from '@/services/backup/uploadBackup';
import { deleteEntryRows } from '@/services/entries/entryRepository';
import { deleteOrphanedImages } from '@/services/images/imageCleanup';
import { APPEARANCE_SETTING } from '@/services/settings/settingDefinitions';
import { updateSetting } from '@/services/settings/settingsRepository';

import { createFaultInjector, type FaultMode } from '../../support/backup/faultInjection';
import {
  buildDiary,
  createBackedUpPhone,
  openPhone,
  readBackupInfo,
  readDiary,
  readRestoredDiary,
  restorePhone,
} from '../../support/backup/phones';
import { setUpBackupServer } from '../../support/backup/serverProcess';
import { buildEntry, buildImage } from '../../support/builders';
import { captureLoggedErrors } from '../../support/loggedErrors';
import { seedEntries } from '../../support/testServices';

const server = setUpBackupServer();

beforeEach(() => void captureLoggedErrors());

/** Runs `operation` with a fault at `operationIndex`, then launches the phone again. */
async function runWithFault(services, mode: FaultMode, operationIndex: number, operation) {
  const injector = createFaultInjector(services, mode);
  const faultyPhone = await openPhone(injector.services);
  injector.failAt(operationIndex);
  const isReportedAsDone = await operation(faultyPhone).catch(() => false);
  const phone = await openPhone(services);
  await deleteOrphanedImages(phone.storage);
  return { phone, isReportedAsDone, failedOperation: injector.getFailedOperation() };
}

function listOperationNames(failedOperations: string[]) {
  return [...new Set(failedOperations.map((operation) => operation.split(' ')[0]))].sort();
}

describe.each<FaultMode>(['error', 'kill'])('with fault mode %s at each operation', (mode) => {
  it('a backup keeps the diary, leaves a whole revision on the server, and succeeds on retry', async () => {
    const failedOperations: string[] = [];
    for (let operationIndex = 0; ; operationIndex += 1) {
      const services = server.createServices();
      const { phone: original, credentials } = await createBackedUpPhone(
        services,
        buildDiary([2, 1]),
      );
      const oldDiary = await readDiary(original);
      await deleteEntryRows(original.storage.database, {
        startDate: '2027-01-01',
        endDate: '2027-01-01',
      });
      await seedEntries(original.storage, [buildEntry({ images: [buildImage(), buildImage()] })]);
      const newDiary = await readDiary(original);

      const { phone, isReportedAsDone, failedOperation } = await runWithFault(
        services,
        mode,
        operationIndex,
        async (faultyPhone) => (await backUpDiary(faultyPhone)) === null,
      );
      if (!failedOperation) break;
      failedOperations.push(failedOperation);

      expect(await readDiary(phone)).toEqual(newDiary);
      expect(isReportedAsDone ? [newDiary] : [oldDiary, newDiary]).toContainEqual(
        await readRestoredDiary(server.createServices(), credentials),
      );
      expect(await backUpDiary(phone)).toBeNull();
      expect(await readRestoredDiary(server.createServices(), credentials)).toEqual(newDiary);
    }

    expect(listOperationNames(failedOperations)).toEqual([
      'executeScript',
      'fetch',
      'getFileSize',
      'getItem',
      'query',
      'readFile',
    ]);
  });

  it('a restore leaves exactly the old or the new diary with its own backup, and succeeds on retry', async () => {
    const source = await createBackedUpPhone(server.createServices(), buildDiary([2, 0, 1], 'New'));
    await updateSetting(source.phone.storage.database, APPEARANCE_SETTING, { fontSize: 'L' });
    await backUpDiary(source.phone);
    const newState = {
      diary: await readDiary(source.phone),
      backupId: source.credentials.backupId,
    };

    const failedOperations: string[] = [];
    for (let operationIndex = 0; ; operationIndex += 1) {
      const services = server.createServices();
      const target = await createBackedUpPhone(services, buildDiary([1, 1], 'Old'));
      const oldState = {
        diary: await readDiary(target.phone),
        backupId: target.credentials.backupId,
      };

      const { phone, isReportedAsDone, failedOperation } = await runWithFault(
        services,
        mode,
        operationIndex,
        (faultyPhone) => restorePhone(faultyPhone, source.credentials),
      );
      if (!failedOperation) break;
      failedOperations.push(failedOperation);

      const state = {
        diary: await readDiary(phone),
        backupId: (await readBackupInfo(phone)).backupId,
      };
      // Only a kill can come between the commit and its report.
      const statesAfterFailure = mode === 'kill' ? [oldState, newState] : [oldState];
      expect(isReportedAsDone ? [newState] : statesAfterFailure).toContainEqual(state);
      expect(phone.secureStore.items.has(`masterKey.${state.backupId}`)).toBe(true);
      expect(await readRestoredDiary(server.createServices(), target.credentials)).toEqual(
        oldState.diary,
      );
      await restorePhone(phone, source.credentials);
      expect(await readDiary(phone)).toEqual(newState.diary);
    }

    expect(listOperationNames(failedOperations)).toEqual([
      'deleteFile',
      'deleteItem',
      'executeScript',
      'fetch',
      'getFileSize',
      'listFileNames',
      'moveFile',
      'query',
      'setItem',
      'writeFile',
    ]);
  });
});
