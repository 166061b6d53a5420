import { CANVAS_WIDTH } from '@toran/design';
import { resolvePackagePath } from '../packagePaths';
import { createImageCache, type LoadImage } from '../rendering';
import { ARTWORK_PIXEL_RATIO } from './content/artworkManifest';
import { getArtworkPath } from './imagePaths';

/** The artwork at the resolution of a preview. The full file takes far longer to decode. */
export function getPreviewArtworkPath(artworkId: string): string {
  return resolvePackagePath(`assets/artwork/preview/${artworkId}.webp`);
}

function createLoader(getPath: (artworkId: string) => string, scale: number): LoadImage {
  const loadFile = createImageCache(scale);
  return (source) => {
    if (source.kind !== 'artwork') {
      throw new Error(`Image ${JSON.stringify(source)} is not catalog artwork`);
    }
    return loadFile(getPath(source.artworkId));
  };
}

/** Returns a loader of catalog artwork at the resolution of an output `outputWidth` pixels wide. */
export function createArtworkLoader(outputWidth: number): LoadImage {
  const scale = Math.min(1, outputWidth / CANVAS_WIDTH / ARTWORK_PIXEL_RATIO);
  return createLoader(getArtworkPath, scale);
}

export function createPreviewArtworkLoader(): LoadImage {
  return createLoader(getPreviewArtworkPath, 1);
}
