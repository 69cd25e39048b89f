import { openDeviceSqlConnection } from '@/services/database/deviceSqlConnection';
import { getDeviceLocale } from '@/services/locale/deviceLocale';

import { createFakeServices } from '../fakes/createFakeServices';
import { SqlFaults } from '../fakes/SqlFaults';
import { BrowserBackupServer } from './BrowserBackupServer';
import { BrowserClipboard } from './BrowserClipboard';
import { BrowserDocumentPicker } from './BrowserDocumentPicker';
import { BrowserEntrySharing } from './BrowserEntrySharing';
import { BrowserFileSharing } from './BrowserFileSharing';
import { BrowserFileStorage } from './BrowserFileStorage';
import { BrowserImageEncoder } from './BrowserImageEncoder';
import { BrowserImagePicker } from './BrowserImagePicker';
import { BrowserPdfPrinter } from './BrowserPdfPrinter';
import { BrowserPicker } from './BrowserPicker';
import { BrowserSecureStore } from './BrowserSecureStore';

export async function createPreviewServices() {
  const sqlFaults = new SqlFaults();
  return {
    ...createFakeServices(() => sqlFaults.open(openDeviceSqlConnection)),
    sqlFaults,
    files: await BrowserFileStorage.load(),
    getLocale: getDeviceLocale,
    dateTimePicker: { kind: 'inline' as const, Picker: BrowserPicker },
    imagePicker: new BrowserImagePicker(),
    imageEncoder: new BrowserImageEncoder(),
    entrySharing: new BrowserEntrySharing(),
    secureStore: new BrowserSecureStore(),
    backupServer: new BrowserBackupServer(),
    clipboard: new BrowserClipboard(),
    documentPicker: new BrowserDocumentPicker(),
    pdfPrinter: new BrowserPdfPrinter(),
    fileSharing: new BrowserFileSharing(),
  };
}

export type PreviewServices = Awaited<ReturnType<typeof createPreviewServices>>;
