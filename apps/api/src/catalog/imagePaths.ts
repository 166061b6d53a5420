import type { ImageSource } from '@toran/design';
import { resolvePackagePath } from '../packagePaths';

export function getArtworkPath(artworkId: string): string {
  return resolvePackagePath(`assets/artwork/webp/${artworkId}.webp`);
}

/** Returns the file of catalog artwork, or that of an upload among `mediaPaths`, by media id. */
export function getImagePath(source: ImageSource, mediaPaths: Record<string, string> = {}): string {
  if (source.kind === 'artwork') {
    return getArtworkPath(source.artworkId);
  }
  const mediaPath = mediaPaths[source.mediaId];
  if (!mediaPath) {
    throw new Error(`mediaPaths has no entry for media ${source.mediaId}`);
  }
  return mediaPath;
}
