// Generates the native projects in a temporary directory and checks their privacy settings.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { dependencies } from '../package.json';

const EXPECTED_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];

const EXPECTED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE', // offline and metered detection
  'ACCESS_WIFI_STATE', // declared by NetInfo
  'CAMERA',
  'DETECT_SCREEN_CAPTURE', // expo-screen-capture fails to load without it on Android 14
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED', // reminders survive a reboot
  'RECORD_AUDIO',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

function listPermissions(manifest: string, { isRemoved }: { isRemoved: boolean }): string[] {
  const elements: string[] = manifest.match(/<uses-permission[^>]*>/g) ?? [];
  return elements
    .filter((element) => element.includes('tools:node="remove"') === isRemoved)
    .flatMap((element) => /android:name="([^"]+)"/.exec(element)?.[1] ?? []);
}

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'hanamaru-prebuild-'));
const readGeneratedFile = (relativePath: string) =>
  readFileSync(path.join(projectDirectory, relativePath), 'utf8');

for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
  cpSync(name, path.join(projectDirectory, name), { recursive: true });
}
symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
execFileSync('npx', ['expo', 'prebuild', '--no-install'], { cwd: projectDirectory });

const usageTexts = [
  ...readGeneratedFile('ios/Hanamaru/Info.plist').matchAll(
    /<key>(\w+UsageDescription)<\/key>\s*<string>(.*)<\/string>/g,
  ),
];
assert.deepEqual(usageTexts.map(([, key]) => key).sort(), EXPECTED_USAGE_KEYS);
for (const [, key, text = ''] of usageTexts)
  assert.match(text, /^Hanamaru /, `${key} has a library's default text`);
assert.doesNotMatch(readGeneratedFile('ios/Hanamaru/Hanamaru.entitlements'), /aps-environment/);

const appManifest = readGeneratedFile('android/app/src/main/AndroidManifest.xml');
assert.match(appManifest, /android:allowBackup="false"/);

// Gradle merges the libraries' manifests into the app's. Maven dependencies are not visible here.
const libraryManifests = Object.keys(dependencies)
  .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
  .filter((manifestPath) => existsSync(manifestPath))
  .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
const removedPermissions = listPermissions(appManifest, { isRemoved: true });
const permissions = listPermissions([appManifest, ...libraryManifests].join(), {
  isRemoved: false,
}).filter((name) => !removedPermissions.includes(name));
assert.deepEqual([...new Set(permissions)].sort(), EXPECTED_PERMISSIONS);

rmSync(projectDirectory, { recursive: true });
console.log('Native configuration is as expected');
