// Worker threads do not inherit tsx's loader, so this module loads the TypeScript source for them.
import { tsImport } from 'tsx/esm/api';

const { default: renderPreview } = await tsImport('../src/previewThread.ts', import.meta.url);

export default renderPreview;
