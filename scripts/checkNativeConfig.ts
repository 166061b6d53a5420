// Generates the native projects from a copy of the app, and checks what they request.
import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { INTERFACE_LANGUAGES } from '../apps/mobile/src/i18n/languages';
import packageLock from '../package-lock.json';
import { APP_DIRECTORY, OUTPUT_DIRECTORY, REPOSITORY_DIRECTORY } from './directories';
import { runExpo } from './expoCli';

/** Gradle also merges the manifests of Maven libraries, which only a real build downloads. */
const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];
const EXPECTED_ANDROID_ATTRIBUTES = {
  // A backup would restore scheduled reminders without their account.
  allowBackup: 'false',
  // Android 12 and later still transfer data to a new phone. These rules exclude the tokens.
  dataExtractionRules: '@xml/secure_store_data_extraction_rules',
  // `BackHandler` closes sheets and panels.
  enableOnBackInvokedCallback: 'false',
  // Android 10 needs it to save to the gallery.
  requestLegacyExternalStorage: 'true',
  usesCleartextTraffic: undefined,
  // react-native-keyboard-controller needs it.
  windowSoftInputMode: 'adjustResize',
};
const EXPECTED_IOS_USAGE_KEYS = [
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const PROJECT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'prebuild');

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8');
}

function generateNativeProjects(): void {
  rmSync(PROJECT_DIRECTORY, { recursive: true, force: true });
  for (const entry of ['app.json', 'package.json', 'plugins', 'assets/app-icon', 'src/i18n']) {
    cpSync(path.join(APP_DIRECTORY, entry), path.join(PROJECT_DIRECTORY, entry), {
      recursive: true,
    });
  }
  runExpo(['prebuild', '--no-install'], PROJECT_DIRECTORY, { EXPO_NO_GIT_STATUS: '1' });
}

/** Reads every installed package, because Expo also links the dependencies of dependencies. */
function readLibraryManifests(): string[] {
  return Object.keys(packageLock.packages)
    .filter((directory) => directory.includes('node_modules'))
    .map((directory) =>
      path.join(REPOSITORY_DIRECTORY, directory, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
}

/** Merges the manifests' permissions as Gradle does: `tools:node="remove"` wins. */
function mergePermissions(manifests: string[]): string[] {
  const declarations = [
    ...manifests.join('').matchAll(/<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g),
  ];
  const permissions = new Set(declarations.map(([, name]) => String(name)));
  declarations
    .filter(([element]) => element.includes('tools:node="remove"'))
    .forEach(([, name]) => permissions.delete(String(name)));
  return [...permissions].sort();
}

function checkAndroidProject(): void {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  assert.deepEqual(
    mergePermissions([manifest, ...readLibraryManifests()]),
    EXPECTED_ANDROID_PERMISSIONS,
  );
  for (const [name, expectedValue] of Object.entries(EXPECTED_ANDROID_ATTRIBUTES)) {
    const value = new RegExp(`android:${name}="([^"]*)"`).exec(manifest)?.[1];
    assert.equal(value, expectedValue, `android:${name} is ${value}, expected ${expectedValue}`);
  }
  assert.doesNotMatch(manifest, /<service/, 'A config plugin added a background service');
  assert.match(readProjectFile('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=\d+$/m);
}

/** The first two groups of `entryPattern` are a key and its text. */
function checkUsageDescriptions(relativePath: string, entryPattern: RegExp): void {
  const entries = [...readProjectFile(relativePath).matchAll(entryPattern)];
  const keys = entries.map(([, key]) => key).sort();
  assert.deepEqual(keys, EXPECTED_IOS_USAGE_KEYS, `${relativePath} has the keys ${keys.join()}`);
  for (const [, key, text] of entries) {
    // A plugin's default text has $(PRODUCT_NAME) instead.
    assert.match(String(text), /Toran/, `${key} in ${relativePath} does not name the app`);
  }
}

function checkIosProject(): void {
  const infoPlist = readProjectFile('ios/Toran/Info.plist');
  assert.doesNotMatch(infoPlist, /UIBackgroundModes/);
  assert.match(infoPlist, /<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.doesNotMatch(readProjectFile('ios/Toran/Toran.entitlements'), /<key>/);
  checkUsageDescriptions(
    'ios/Toran/Info.plist',
    /<key>(\w+UsageDescription)<\/key>\s*<string>(.*?)<\/string>/g,
  );
  for (const language of INTERFACE_LANGUAGES) {
    checkUsageDescriptions(
      `ios/Toran/Supporting/${language}.lproj/InfoPlist.strings`,
      /^(\w+) = "([^"]*)";$/gm,
    );
  }
}

generateNativeProjects();
checkAndroidProject();
checkIosProject();
console.log('The Android and iOS projects request only the expected permissions.');
