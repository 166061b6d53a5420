// The video process does not inherit tsx's loader, so this module loads the TypeScript source.
import { tsImport } from 'tsx/esm/api';

await tsImport('../src/videoProcess.ts', import.meta.url);
