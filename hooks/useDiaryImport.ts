import { useEffect, useState } from 'react';

import { logError } from '@/services/logging';
import { commitImport } from '@/services/transfer/commitImport';
import { type PreparedImport, prepareImport } from '@/services/transfer/prepareImport';
import { TransferCanceledError, type TransferTask } from '@/services/transfer/transferTask';
import { showDialog } from '@/store/dialogStore';
import { notifyEntriesChanged } from '@/store/entryChangeStore';
import type { Locale } from '@/types/locale';
import type { AmbiguousDate, DateOrder, ImportResult } from '@/types/transfer';
import { formatDate } from '@/utils/dateFormat';

import { useDiaryStorage } from './useDiaryStorage';
import { useLocale } from './useLocale';
import { useServices } from './useServices';
import type { TransferRunner } from './useTransferRunner';

async function askDateOrder(example: AmbiguousDate, locale: Locale): Promise<DateOrder> {
  const actionId = await showDialog({
    title: `Which day is ${example.text}?`,
    message:
      'The dates in this file can be read in more than one way. Your answer applies to all of them.',
    actions: [
      ...example.options.map(({ order, date }) => ({
        id: order,
        label: formatDate(date, 'long', locale),
        variant: 'tinted' as const,
      })),
      { id: 'cancel', label: 'Cancel import', variant: 'plain' },
    ],
  });
  if (actionId === null || actionId === 'cancel') throw new TransferCanceledError();
  return actionId;
}

/** `chooseFile` leads to `preview`, and `confirmImport` to `result`. */
export function useDiaryImport(runner: TransferRunner) {
  const storage = useDiaryStorage();
  const { documentPicker, imageEncoder } = useServices();
  const locale = useLocale();
  const [preview, setPreview] = useState<PreparedImport | null>(null);
  const [result, setResult] = useState<ImportResult | null>(null);

  useEffect(() => () => void preview?.document.release().catch(logError), [preview]);

  async function readChosenFile(task: TransferTask): Promise<PreparedImport | null> {
    const document = await documentPicker.pickDocument();
    if (!document) return null;
    try {
      return await prepareImport(storage, document, (date) => askDateOrder(date, locale), task);
    } catch (error) {
      await document.release().catch(logError);
      throw error;
    }
  }

  async function chooseFile() {
    const preparedImport = await runner.runTask('read', readChosenFile, chooseFile);
    if (preparedImport) setPreview(preparedImport);
  }

  async function confirmImport(preparedImport: PreparedImport) {
    const importResult = await runner.runTask(
      'import',
      (task) => commitImport(storage, imageEncoder, preparedImport, task),
      () => confirmImport(preparedImport),
    );
    if (!importResult) return;
    notifyEntriesChanged();
    setPreview(null);
    setResult(importResult);
  }

  function closeImport() {
    setPreview(null);
    setResult(null);
  }

  return { preview, result, chooseFile, confirmImport, closeImport };
}
