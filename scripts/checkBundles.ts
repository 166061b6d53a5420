// Exports the production iOS and Android bundles, and checks what they contain.
import assert from 'node:assert/strict';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { NOTICES } from '../apps/mobile/src/screens/legal/licenses.generated';
import { APP_DIRECTORY, OUTPUT_DIRECTORY } from './directories';
import { runExpo } from './expoCli';

type PlatformMetadata = { bundle: string; assets: { path: string; ext: string }[] };

const MAX_BYTECODE_BYTES = 7_000_000;
const MAX_FONT_BYTES = 12_000_000;
const DEV_OR_TEST_PATH = /(^|\/)(dev|test|mobile-dev)\/|\.test\.tsx?$/;
const PACKAGE_NAME_IN_PATH = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;
/** Fonts have notices under their family names, and the app's own packages need none. */
const EXEMPT_PACKAGE_NAME = /^@(expo-google-fonts|toran)\//;
const BUNDLE_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'bundles');

function readBundleJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(BUNDLE_DIRECTORY, relativePath), 'utf8')) as Value;
}

function getByteCount(relativePath: string): number {
  return statSync(path.join(BUNDLE_DIRECTORY, relativePath)).size;
}

function exportBundles(): void {
  // Metro caches inlined EXPO_PUBLIC_ values in TMPDIR, where a release build would reuse them.
  const cacheDirectory = path.join(OUTPUT_DIRECTORY, 'bundle-cache');
  mkdirSync(cacheDirectory, { recursive: true });
  // The Hermes compiler has no Linux Arm build.
  const isLinuxArm = process.platform === 'linux' && process.arch === 'arm64';
  runExpo(
    [
      'export',
      '--source-maps',
      '--output-dir',
      BUNDLE_DIRECTORY,
      ...(isLinuxArm ? ['--no-bytecode'] : []),
    ],
    APP_DIRECTORY,
    { TMPDIR: cacheDirectory, EXPO_PUBLIC_API_URL: 'https://api.toran.example' },
  );
}

function listPackagesWithoutNotice(sources: string[]): string[] {
  const packageNames = sources.flatMap((source) => PACKAGE_NAME_IN_PATH.exec(source)?.[1] ?? []);
  return [...new Set(packageNames)].filter(
    (name) =>
      !EXEMPT_PACKAGE_NAME.test(name) && !NOTICES.software.some((notice) => notice.name === name),
  );
}

function checkBundle(platform: string, { bundle, assets }: PlatformMetadata): void {
  const { sources } = readBundleJson<{ sources: string[] }>(`${bundle}.map`);
  const ownSources = sources.filter((source) => !/node_modules\/(?!@toran\/)/.test(source));
  assert.ok(
    ownSources.some((source) => source.endsWith('/App.tsx')),
    `The ${platform} source map does not list App.tsx`,
  );
  assert.deepEqual(
    ownSources.filter((source) => DEV_OR_TEST_PATH.test(source)),
    [],
    `The ${platform} bundle contains dev or test code`,
  );
  assert.deepEqual(
    listPackagesWithoutNotice(sources),
    [],
    `The ${platform} bundle contains packages without a notice`,
  );

  const fontBytes = assets
    .filter(({ ext }) => ext === 'ttf' || ext === 'otf')
    .reduce((total, font) => total + getByteCount(font.path), 0);
  assert.ok(
    fontBytes <= MAX_FONT_BYTES,
    `The ${platform} fonts take ${fontBytes} bytes, and the limit is ${MAX_FONT_BYTES}`,
  );

  const codeBytes = getByteCount(bundle);
  console.log(`${platform}: ${codeBytes} bytes of code, ${fontBytes} bytes of fonts`);
  // The limit does not apply to a bundle that was exported as JavaScript.
  assert.ok(
    !bundle.endsWith('.hbc') || codeBytes <= MAX_BYTECODE_BYTES,
    `The ${platform} bytecode takes ${codeBytes} bytes, and the limit is ${MAX_BYTECODE_BYTES}`,
  );
}

exportBundles();
const { fileMetadata } = readBundleJson<{
  fileMetadata: Record<'ios' | 'android', PlatformMetadata>;
}>('metadata.json');
checkBundle('ios', fileMetadata.ios);
checkBundle('android', fileMetadata.android);
