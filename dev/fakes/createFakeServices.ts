import type { Services } from '@/services/services';
import type { Locale } from '@/types/locale';

import { FakeAuthentication } from './FakeAuthentication';
import { FakeBackupServer } from './FakeBackupServer';
import { FakeClipboard } from './FakeClipboard';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeDictation } from './FakeDictation';
import { FakeDocumentPicker } from './FakeDocumentPicker';
import { FakeEntrySharing } from './FakeEntrySharing';
import { FakeFileSharing } from './FakeFileSharing';
import { FakeHaptics } from './FakeHaptics';
import { FakeImageEncoder } from './FakeImageEncoder';
import { FakeImagePicker } from './FakeImagePicker';
import { FakeNetwork } from './FakeNetwork';
import { FakeNotificationScheduler } from './FakeNotificationScheduler';
import { FakePdfPrinter } from './FakePdfPrinter';
import { FakeScreenPrivacy } from './FakeScreenPrivacy';
import { FakeScreenReader } from './FakeScreenReader';
import { FakeSecureStore } from './FakeSecureStore';
import { FakeSystem } from './FakeSystem';
import { MemoryFileStorage } from './MemoryFileStorage';

export function createFakeServices(openSqlConnection: Services['openSqlConnection']) {
  const system = new FakeSystem();
  return {
    system,
    openSqlConnection,
    files: new MemoryFileStorage(),
    getRandomBytes: (byteCount: number) => crypto.getRandomValues(new Uint8Array(byteCount)),
    getLocale: (): Locale => system.locale,
    setNativeColorScheme: (colorScheme: string) => {
      system.colorScheme = colorScheme;
    },
    hideSplashScreen: () => system.hideSplashScreen(),
    openSystemSettings: () => system.openSettings(),
    dateTimePicker: new FakeDateTimePicker(),
    screenReader: new FakeScreenReader(),
    haptics: new FakeHaptics(),
    network: new FakeNetwork(),
    imagePicker: new FakeImagePicker(),
    imageEncoder: new FakeImageEncoder(),
    subtle: crypto.subtle,
    dictation: new FakeDictation(),
    entrySharing: new FakeEntrySharing(),
    notificationScheduler: new FakeNotificationScheduler(),
    authentication: new FakeAuthentication(),
    screenPrivacy: new FakeScreenPrivacy(),
    secureStore: new FakeSecureStore(),
    backupServer: new FakeBackupServer(),
    clipboard: new FakeClipboard(),
    documentPicker: new FakeDocumentPicker(),
    pdfPrinter: new FakePdfPrinter(),
    fileSharing: new FakeFileSharing(),
  } satisfies Services & { system: FakeSystem };
}
