import { createCanvas, loadImage as decodeImage } from '@napi-rs/canvas';
import { createPreviewArtworkLoader } from '../../catalog/artworkLoader';
import type { Content } from '../../catalog/content/loadContent';
import type { LoadImage } from '../../rendering';

/** Loads catalog artwork, and a grey square in place of a photo or of unknown artwork. */
export function createCheckImageLoader(content: Content): LoadImage {
  const loadArtwork = createPreviewArtworkLoader();
  const canvas = createCanvas(8, 8);
  const context = canvas.getContext('2d');
  context.fillStyle = '#808080';
  context.fillRect(0, 0, canvas.width, canvas.height);
  const placeholder = decodeImage(canvas.toBuffer('image/png'));
  return (source) =>
    source.kind === 'artwork' && Object.hasOwn(content.artwork, source.artworkId)
      ? loadArtwork(source)
      : placeholder;
}
