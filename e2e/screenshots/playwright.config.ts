import { defineConfig } from '@playwright/test';

import e2eConfig from '../playwright.config';

const webServers = [e2eConfig.webServer ?? []].flat();

export default defineConfig({
  ...e2eConfig,
  outputDir: '../../output/e2e/screenshots',
  testMatch: 'captureScreenshots.ts',
  timeout: 600_000,
  retries: 1,
  reporter: [['list'], ['./contactSheetReporter.ts']],
  use: { ...e2eConfig.use, actionTimeout: 45_000 },
  // A server's `cwd` is relative to its configuration file.
  webServer: webServers.map((server) => ({ ...server, cwd: `../${server.cwd}` })),
});
