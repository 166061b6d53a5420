// The module that each thread of the preview pool runs.
import { createPreviewArtworkLoader } from './catalog/artworkLoader';
import { composeTemplate } from './catalog/composeTemplate';
import { composeThumbnail, THUMBNAIL_SIZE } from './catalog/composeThumbnail';
import { loadContent } from './catalog/content/loadContent';
import type { PreviewSubject } from './providers/previewRenderer';
import { encodePreview, renderLayers, renderTemplatePreview } from './rendering';

const THUMBNAIL_WIDTH = 360;

const content = loadContent();
const loadImage = createPreviewArtworkLoader();

export default async function renderPreview(subject: PreviewSubject): Promise<Buffer> {
  if ('composition' in subject) {
    return renderTemplatePreview(composeTemplate(content, subject.composition), loadImage);
  }
  const layers = composeThumbnail(content, subject.thumbnail);
  const scene = { layers, size: THUMBNAIL_SIZE, backgroundColor: '#FFFFFF' };
  return encodePreview(await renderLayers(scene, THUMBNAIL_WIDTH, loadImage));
}
