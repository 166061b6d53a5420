import { defineConfig } from '@playwright/test';
import which from 'which';

import { API_PORT, API_URL, APP_PORT, APP_URL, USES_RUNNING_SERVERS } from './support/addresses';
import { FAILING_PROMPT } from './support/failingPrompt';

const SERVE_COMMAND = `npx expo serve --port ${APP_PORT} ../../../output/e2e/app`;
const SERVER_TIMEOUT_MS = 480_000;

export default defineConfig({
  outputDir: '../output/e2e/results',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    // Chromium draws on the CPU here, so each pixel and each animation frame costs time.
    deviceScaleFactor: 1,
    contextOptions: { reducedMotion: 'reduce' },
    locale: 'en-IN',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--disable-gpu'],
    },
  },
  webServer: USES_RUNNING_SERVERS
    ? []
    : [
        {
          name: 'api',
          command: 'npm run dev:e2e',
          cwd: '../apps/api',
          env: { PORT: String(API_PORT), FAILING_PROMPT },
          url: `${API_URL}/ready`,
          timeout: SERVER_TIMEOUT_MS,
          gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
        },
        {
          name: 'app',
          command: `npm run build:e2e --prefix ../../.. && ${SERVE_COMMAND}`,
          cwd: '../apps/mobile/dev',
          env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
          url: APP_URL,
          timeout: SERVER_TIMEOUT_MS,
        },
      ],
});
