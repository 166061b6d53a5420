import { configDefaults, defineConfig } from 'vitest/config';

/** `vi.mock` cannot replace a module that an earlier test file has loaded in the same worker. */
const FILES_WITH_MODULE_MOCKS = ['src/services/assistant.test.ts', 'src/services/signIn.test.ts'];

const timeouts = { testTimeout: 30_000, hookTimeout: 30_000 };

export default defineConfig({
  test: {
    globalSetup: 'test/globalSetup.ts',
    maxWorkers: '100%',
    projects: [
      {
        test: {
          ...timeouts,
          name: 'shared',
          // Each worker loads the modules, the catalog, the lexicon and the fonts once.
          isolate: false,
          exclude: [
            ...configDefaults.exclude,
            'faults/**',
            'test/production/**',
            ...FILES_WITH_MODULE_MOCKS,
          ],
        },
      },
      { test: { ...timeouts, name: 'isolated', include: FILES_WITH_MODULE_MOCKS } },
    ],
  },
});
