// Runs with the server's Vitest, which starts the server in the test's process.
export default {
  cacheDir: '../../output/sync-cache',
  test: {
    globalSetup: '../../apps/api/test/globalSetup.ts',
    testTimeout: 3_600_000,
    hookTimeout: 60_000,
  },
};
