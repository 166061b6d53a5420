import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { writeFileAtomically } from './writeFileAtomically';

type RenderPreview = () => Promise<Buffer>;

export type PreviewCache = {
  /** Calls `renderPreview` only when `key` is neither stored nor being rendered. */
  getFilePath: (key: string, renderPreview: RenderPreview) => Promise<string>;
};

/** Stores files as `<mediaDirectory>/previews/<key>.webp`, which may be deleted at any time. */
export function createDirectoryPreviewCache(mediaDirectory: string): PreviewCache {
  const pendingRenders = new Map<string, Promise<void>>();

  function renderOnce(filePath: string, renderPreview: RenderPreview): Promise<void> {
    const pendingRender =
      pendingRenders.get(filePath) ??
      renderPreview()
        .then((content) => writeFileAtomically(filePath, content))
        .finally(() => pendingRenders.delete(filePath));
    pendingRenders.set(filePath, pendingRender);
    return pendingRender;
  }

  return {
    async getFilePath(key, renderPreview) {
      const filePath = join(mediaDirectory, 'previews', `${key}.webp`);
      // Synchronous, so that no render can finish between this check and `renderOnce`.
      if (!existsSync(filePath)) {
        await renderOnce(filePath, renderPreview);
      }
      return filePath;
    },
  };
}
