import type { DesignDocument } from './document';
import type { ImageSource, Layer } from './layers';

export function listImageSources(layers: Layer[]): ImageSource[] {
  return layers.flatMap((layer) => (layer.kind === 'image' ? [layer.source] : []));
}

/** Returns the distinct ids of the uploaded photos that `document` refers to. */
export function listMediaIds(document: DesignDocument): string[] {
  const sources = listImageSources(document.scenes.flatMap((scene) => scene.layers));
  return [...new Set(sources.flatMap((source) => (source.kind === 'media' ? source.mediaId : [])))];
}

const MEDIA_PATH_PREFIX = '/media/';

export function getMediaPath(mediaId: string): string {
  return MEDIA_PATH_PREFIX + mediaId;
}

/** Converts the `logoPath` of a brand kit. */
export function parseMediaPath(mediaPath: string): Extract<ImageSource, { kind: 'media' }> {
  return { kind: 'media', mediaId: mediaPath.slice(MEDIA_PATH_PREFIX.length) };
}
