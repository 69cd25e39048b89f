import type { AppearanceSettings } from '@/types/appearance';
import type { Locale } from '@/types/locale';

import type { Authentication } from './appLock/authentication';
import type { ScreenPrivacy } from './appLock/screenPrivacy';
import type { BackupServer } from './backup/backupServer';
import type { SecureStore } from './backup/secureStore';
import type { Subtle } from './backup/subtle';
import type { Clipboard } from './clipboard/clipboard';
import type { SqlConnection } from './database/sqlConnection';
import type { DateTimePicker } from './dateTimePicker/dateTimePicker';
import type { Dictation } from './dictation/dictation';
import type { Bytes, FileStorage } from './files/fileStorage';
import type { Haptics } from './haptics/haptics';
import type { ImageEncoder } from './images/imageEncoder';
import type { ImagePicker } from './images/imagePicker';
import type { Network } from './network/network';
import type { NotificationScheduler } from './reminders/notificationScheduler';
import type { ScreenReader } from './screenReader/screenReader';
import type { EntrySharing } from './sharing/entrySharing';
import type { FileSharing } from './sharing/fileSharing';
import type { DocumentPicker } from './transfer/documentPicker';
import type { PdfPrinter } from './transfer/pdfPrinter';

/** Everything that the app takes from the device. The entry point chooses the implementations. */
export interface Services {
  openSqlConnection(): Promise<SqlConnection>;
  files: FileStorage;
  /** Cryptographically secure. */
  getRandomBytes(byteCount: number): Bytes;
  getLocale(): Locale;
  /** Applies to the keyboard, the system dialogs and the share sheet. */
  setNativeColorScheme(colorScheme: AppearanceSettings['colorScheme']): void;
  hideSplashScreen(): void;
  openSystemSettings(): Promise<void>;
  dateTimePicker: DateTimePicker;
  screenReader: ScreenReader;
  haptics: Haptics;
  network: Network;
  imagePicker: ImagePicker;
  imageEncoder: ImageEncoder;
  subtle: Subtle;
  dictation: Dictation;
  entrySharing: EntrySharing;
  notificationScheduler: NotificationScheduler;
  authentication: Authentication;
  screenPrivacy: ScreenPrivacy;
  secureStore: SecureStore;
  backupServer: BackupServer;
  clipboard: Clipboard;
  documentPicker: DocumentPicker;
  pdfPrinter: PdfPrinter;
  fileSharing: FileSharing;
}
