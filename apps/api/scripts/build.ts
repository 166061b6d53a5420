import { build } from 'esbuild';

// Without code splitting, every bundle is directly in dist/, which `resolvePackagePath` relies on.
await build({
  entryPoints: [
    'src/server.ts',
    'src/worker.ts',
    'src/migrate.ts',
    'src/previewThread.ts',
    'src/videoProcess.ts',
    'src/composerThread.ts',
    'src/copyThread.ts',
  ],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  packages: 'external',
  // Bundled, so that dist/ runs without the sibling directory.
  alias: { '@toran/design': '../../packages/design/src/index.ts' },
  logLevel: 'info',
});
