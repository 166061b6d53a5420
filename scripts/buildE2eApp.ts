// Exports the dev app's web build, which the browser tests open.
import path from 'node:path';

import { API_PORT } from '../e2e/support/addresses';
import { APP_DIRECTORY, OUTPUT_DIRECTORY } from './directories';
import { runExpo } from './expoCli';

const BUILD_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'e2e/app');

runExpo(
  ['export', '--platform', 'web', '--no-minify', '--output-dir', BUILD_DIRECTORY],
  path.join(APP_DIRECTORY, 'dev'),
  { EXPO_PUBLIC_API_PORT: String(API_PORT) },
);
