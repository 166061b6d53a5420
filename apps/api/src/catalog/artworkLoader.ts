import { CANVAS_WIDTH } from '@toran/design';
import { createImageCache, type LoadImage } from '../rendering';
import { ARTWORK_PIXEL_RATIO } from './content/artworkManifest';
import { getArtworkPath } from './content/loadContent';

/** Returns a loader of catalog artwork at the resolution of an output `outputWidth` pixels wide. */
export function createArtworkLoader(outputWidth: number): LoadImage {
  const loadFile = createImageCache(Math.min(1, outputWidth / CANVAS_WIDTH / ARTWORK_PIXEL_RATIO));
  return (source) => {
    if (source.kind !== 'artwork') {
      throw new Error(`Image ${JSON.stringify(source)} is not catalog artwork`);
    }
    return loadFile(getArtworkPath(source.artworkId));
  };
}
