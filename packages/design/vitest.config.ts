import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each worker loads the modules and parses the fonts once.
    isolate: false,
    // The first test that shapes text in a font also parses that font's file.
    testTimeout: 30_000,
  },
});
