import { defineConfig } from 'vitest/config';

export default defineConfig({
  // The first test that shapes text in a font also parses that font's file.
  test: { testTimeout: 30_000 },
});
