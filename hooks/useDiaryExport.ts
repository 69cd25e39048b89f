import { useState } from 'react';

import { logError } from '@/services/logging';
import { exportDiaryZip } from '@/services/transfer/exportDiaryZip';
import type { ExportedFile } from '@/services/transfer/exportFile';
import { exportYearPdf } from '@/services/transfer/exportYearPdf';
import type { TransferTask } from '@/services/transfer/transferTask';
import { showToast } from '@/store/toastStore';

import { useDiaryStorage } from './useDiaryStorage';
import { useLocale } from './useLocale';
import { useServices } from './useServices';
import { useTheme } from './useTheme';
import type { TransferRunner } from './useTransferRunner';

/**
 * Writes an export, which stays in `file` until `closeExport`. Sharing waits for a press: an export
 * can finish while the app is locked, and on Android the share sheet would open above the lock
 * screen.
 */
export function useDiaryExport(runner: TransferRunner) {
  const storage = useDiaryStorage();
  const { imageEncoder, pdfPrinter, fileSharing } = useServices();
  const { appearance } = useTheme();
  const locale = useLocale();
  const [file, setFile] = useState<ExportedFile | null>(null);

  async function shareFile(exportedFile: ExportedFile) {
    try {
      await fileSharing.shareFile(exportedFile);
    } catch (error) {
      logError(error);
      showToast({ message: 'The file could not be shared. Please try again.' });
    }
  }

  async function runExport(
    kind: 'pdf' | 'zip',
    writeFile: (task: TransferTask) => Promise<ExportedFile>,
  ) {
    const exportedFile = await runner.runTask(kind, writeFile, () => runExport(kind, writeFile));
    if (exportedFile) setFile(exportedFile);
  }

  return {
    file,
    shareFile,
    exportZip: () => runExport('zip', (task) => exportDiaryZip(storage, task)),
    exportPdf: (year: number) =>
      runExport('pdf', (task) =>
        exportYearPdf({ storage, imageEncoder, pdfPrinter, year, appearance, locale }, task),
      ),
    closeExport: () => setFile(null),
  };
}
