import { CANVAS_WIDTH, type Box, type Layer, type Size } from '@toran/design';
import { createArtworkLayer, getSubjectBox } from './composition/artworkLayers';
import { createBackdropLayer, createGradientLayer } from './composition/background';
import type { Artwork } from './content/artworkManifest';
import { getRecord, type Content } from './content/loadContent';
import type { Thumbnail } from './thumbnails';

/** In canvas units. */
export const THUMBNAIL_SIZE: Size = { width: CANVAS_WIDTH, height: 660 };

const SUBJECT_MARGIN = 44;

/** Returns the box of the file in which the artwork's whole subject is centred. */
function fitSubject(artwork: Artwork): Box {
  const { width, height } = THUMBNAIL_SIZE;
  const subject = getSubjectBox(artwork);
  const scale = Math.min(
    (width - 2 * SUBJECT_MARGIN) / subject.width,
    (height - 2 * SUBJECT_MARGIN) / subject.height,
  );
  return {
    x: width / 2 - (subject.x + subject.width / 2) * scale,
    y: height / 2 - (subject.y + subject.height / 2) * scale,
    width: artwork.width * scale,
    height: artwork.height * scale,
  };
}

export function composeThumbnail(content: Content, thumbnail: Thumbnail): Layer[] {
  const box = { x: 0, y: 0, ...THUMBNAIL_SIZE };
  const { background } = getRecord(content.palettes, thumbnail.paletteId, 'palette');
  const artwork = getRecord(content.artwork, thumbnail.artworkId, 'artwork');
  const layers = [createGradientLayer(box, background)];
  if (thumbnail.backdropId) {
    const backdrop = getRecord(content.artwork, thumbnail.backdropId, 'artwork');
    layers.push(createBackdropLayer(box, backdrop));
  }
  return [...layers, createArtworkLayer('hero', artwork, fitSubject(artwork))];
}
