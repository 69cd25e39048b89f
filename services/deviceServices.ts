import { getRandomValues } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, Linking } from 'react-native';

import { createDeviceAuthentication } from './appLock/deviceAuthentication';
import { createDeviceScreenPrivacy } from './appLock/deviceScreenPrivacy';
import { createDeviceBackupServer } from './backup/deviceBackupServer';
import { createDeviceSecureStore } from './backup/deviceSecureStore';
import { createDeviceSubtle } from './backup/deviceSubtle';
import { createDeviceClipboard } from './clipboard/deviceClipboard';
import { openDeviceSqlConnection } from './database/deviceSqlConnection';
import { createDeviceDateTimePicker } from './dateTimePicker/deviceDateTimePicker';
import { createDeviceDictation } from './dictation/deviceDictation';
import { createDeviceFileStorage } from './files/deviceFileStorage';
import { createDeviceHaptics } from './haptics/deviceHaptics';
import { createDeviceImageEncoder } from './images/deviceImageEncoder';
import { createDeviceImagePicker } from './images/deviceImagePicker';
import { getDeviceLocale } from './locale/deviceLocale';
import { createDeviceNetwork } from './network/deviceNetwork';
import { createDeviceNotificationScheduler } from './reminders/deviceNotificationScheduler';
import { createDeviceScreenReader } from './screenReader/deviceScreenReader';
import type { Services } from './services';
import { createDeviceEntrySharing } from './sharing/deviceEntrySharing';
import { createDeviceFileSharing } from './sharing/deviceFileSharing';
import { createDeviceDocumentPicker } from './transfer/deviceDocumentPicker';
import { createDevicePdfPrinter } from './transfer/devicePdfPrinter';

export function createDeviceServices(): Services {
  return {
    openSqlConnection: openDeviceSqlConnection,
    files: createDeviceFileStorage(),
    // expo-crypto's getRandomBytes can fall back to Math.random; getRandomValues cannot.
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    getLocale: getDeviceLocale,
    setNativeColorScheme: (colorScheme) =>
      Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme),
    hideSplashScreen: SplashScreen.hide,
    openSystemSettings: () => Linking.openSettings(),
    dateTimePicker: createDeviceDateTimePicker(),
    screenReader: createDeviceScreenReader(),
    haptics: createDeviceHaptics(),
    network: createDeviceNetwork(),
    imagePicker: createDeviceImagePicker(),
    imageEncoder: createDeviceImageEncoder(),
    subtle: createDeviceSubtle(),
    dictation: createDeviceDictation(),
    entrySharing: createDeviceEntrySharing(),
    notificationScheduler: createDeviceNotificationScheduler(),
    authentication: createDeviceAuthentication(),
    screenPrivacy: createDeviceScreenPrivacy(),
    secureStore: createDeviceSecureStore(),
    backupServer: createDeviceBackupServer(),
    clipboard: createDeviceClipboard(),
    documentPicker: createDeviceDocumentPicker(),
    pdfPrinter: createDevicePdfPrinter(),
    fileSharing: createDeviceFileSharing(),
  };
}
