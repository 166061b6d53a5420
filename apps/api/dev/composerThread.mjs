// Worker threads do not inherit tsx's loader, so this module loads the TypeScript source for them.
import { tsImport } from 'tsx/esm/api';

const { default: composePosters } = await tsImport('../src/composerThread.ts', import.meta.url);

export default composePosters;
