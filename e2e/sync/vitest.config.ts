// Runs with the server's Vitest. The server starts in the test's process.
export default ({ mode }) => ({
  cacheDir: '../../output/sync-cache',
  test: {
    include: [mode === 'timing' ? '*.benchmark.ts' : '*.test.ts'],
    disableConsoleIntercept: mode === 'timing',
    globalSetup: '../../apps/api/test/globalSetup.ts',
    testTimeout: 3_600_000,
    hookTimeout: 60_000,
  },
});
