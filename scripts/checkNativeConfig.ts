// Generates the native projects from a copy of the app, and checks their permissions.
import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import appPackage from '../apps/mobile/package.json';
import { APP_DIRECTORY, OUTPUT_DIRECTORY, REPOSITORY_DIRECTORY, runExpo } from './expoCli';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];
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

function readLibraryManifests(): string[] {
  return Object.keys(appPackage.dependencies)
    .map((name) =>
      path.join(REPOSITORY_DIRECTORY, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
}

/** Merges the manifests' permissions as Gradle does: `tools:node="remove"` wins. */
function mergePermissions(manifests: string[]): string[] {
  const declarations = [
    ...manifests.join('').matchAll(/<uses-permission[^>]*android:name="[^"]*?(\w+)"[^>]*>/g),
  ];
  const permissions = new Set(declarations.map(([, name]) => String(name)));
  declarations
    .filter(([element]) => element.includes('tools:node="remove"'))
    .forEach(([, name]) => permissions.delete(String(name)));
  return [...permissions].sort();
}

function checkAndroidProject(): void {
  const appManifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  assert.deepEqual(
    mergePermissions([appManifest, ...readLibraryManifests()]),
    EXPECTED_ANDROID_PERMISSIONS,
  );
  assert.match(readProjectFile('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=\d+$/m);
}

function checkIosProject(): void {
  assert.doesNotMatch(readProjectFile('ios/Toran/Info.plist'), /UIBackgroundModes/);
  assert.doesNotMatch(readProjectFile('ios/Toran/Toran.entitlements'), /aps-environment/);
  const usageDescriptions = [
    ...readProjectFile('ios/Toran/Info.plist').matchAll(
      /<key>(\w+UsageDescription)<\/key>\s*<string>(.*?)<\/string>/g,
    ),
  ];
  assert.deepEqual(usageDescriptions.map(([, key]) => key).sort(), EXPECTED_IOS_USAGE_KEYS);
  for (const [, key, description] of usageDescriptions) {
    assert.match(String(description), /^Toran /, `${key} has a plugin's default text`);
  }
}

generateNativeProjects();
checkAndroidProject();
checkIosProject();
console.log('The Android and iOS projects request only the expected permissions.');
