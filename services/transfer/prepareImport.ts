import type { ImportPlan, SourceFormat } from '@/types/transfer';
import { getToday } from '@/utils/dateKey';
import { combineDayPlans, groupByDate, planDay } from '@/utils/transfer/importPlan';

import type { DiaryStorage } from '../diaryStorage';
import { listEntryDates } from '../entries/entryRepository';
import type { DateOrderPrompt } from './csvReader';
import type { PickedDocument } from './documentPicker';
import { readDocument } from './documentReader';
import type { TransferTask } from './transferTask';
import type { ZipMember } from './zipDirectory';

export interface PreparedImport {
  document: PickedDocument;
  format: SourceFormat;
  ignoredColumns: string[];
  members: Map<string, ZipMember>;
  plan: ImportPlan;
}

/** Reads `document` and decides what to import. It changes nothing and unpacks no photo. */
export async function prepareImport(
  storage: DiaryStorage,
  document: PickedDocument,
  askDateOrder: DateOrderPrompt,
  task: TransferTask,
): Promise<PreparedImport> {
  const { entries, ...content } = await readDocument(document, askDateOrder, task);
  const diary = { takenDates: new Set(await listEntryDates(storage.database)), today: getToday() };
  const dayPlans = await task.mapItems('checks', groupByDate(entries), (dayEntries) =>
    planDay(dayEntries, diary),
  );
  task.throwIfCanceled();
  return { ...content, document, plan: combineDayPlans(dayPlans, entries) };
}
