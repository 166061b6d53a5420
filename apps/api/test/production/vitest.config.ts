import { defineConfig } from 'vitest/config';

/** `--mode fixture` runs the writer of a release's fixture in place of the tests. */
export default defineConfig(({ mode }) => ({
  test: {
    include: [mode === 'fixture' ? 'test/releases/writeFixture.ts' : 'test/production/*.test.ts'],
    testTimeout: 300_000,
    hookTimeout: 60_000,
  },
}));
