// Worker threads do not inherit tsx's loader, so this module loads the TypeScript source for them.
import { tsImport } from 'tsx/esm/api';

const { default: composeCopy } = await tsImport('../src/copyThread.ts', import.meta.url);

export default composeCopy;
