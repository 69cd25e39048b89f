import { useEffect, useState } from 'react';

import { logError } from '@/services/logging';
import { commitImport } from '@/services/transfer/commitImport';
import type { AmbiguousDate } from '@/services/transfer/csvReader';
import { type PreparedImport, prepareImport } from '@/services/transfer/prepareImport';
import { TransferCanceledError, type TransferTask } from '@/services/transfer/transferTask';
import { showDialog } from '@/store/dialogStore';
import { notifyEntriesChanged } from '@/store/entryChangeStore';
import type { Locale } from '@/types/locale';
import type { DateOrder, ImportResult } from '@/types/transfer';
import { formatDate } from '@/utils/dateFormat';

import { useDiaryStorage } from './useDiaryStorage';
import { useLocale } from './useLocale';
import { useServices } from './useServices';
import type { TransferRunner } from './useTransferTask';

async function askDateOrder(example: AmbiguousDate, locale: Locale): Promise<DateOrder> {
  const actionId = await showDialog({
    title: `Which day is ${example.text}?`,
    message: 'The dates in this file can be read in two ways. Your answer applies to all of them.',
    actions: [
      { id: 'dayFirst', label: formatDate(example.dayFirst, 'long', locale), variant: 'tinted' },
      {
        id: 'monthFirst',
        label: formatDate(example.monthFirst, 'long', locale),
        variant: 'tinted',
      },
      { id: 'cancel', label: 'Cancel import', variant: 'plain' },
    ],
  });
  if (actionId === null || actionId === 'cancel') throw new TransferCanceledError();
  return actionId;
}

/** `chooseFile` leads to `preview`, and `confirm` to `result`. */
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
    const preparedImport = await runner.run('read', readChosenFile, chooseFile);
    if (preparedImport) setPreview(preparedImport);
  }

  async function confirm(preparedImport: PreparedImport) {
    const importResult = await runner.run(
      'import',
      (task) => commitImport(storage, imageEncoder, preparedImport, task),
      () => confirm(preparedImport),
    );
    if (!importResult) return;
    notifyEntriesChanged();
    setPreview(null);
    setResult(importResult);
  }

  function close() {
    setPreview(null);
    setResult(null);
  }

  return { preview, result, chooseFile, confirm, close };
}
