import type { Catalog } from '../catalog';
import { createArtworkLoader } from '../catalog/artworkLoader';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { PREVIEW_WIDTH, renderTemplatePreview } from '../rendering';
import type { StoredFile } from '../schemas/common';
import { getTemplateRow } from './templates';

const WEBP_CONTENT_TYPE = 'image/webp';

const loadPreviewArtwork = createArtworkLoader(PREVIEW_WIDTH);

export async function getPreviewFile(
  { database, catalog, previewCache }: Dependencies,
  templateId: string,
  contentHash: string,
): Promise<StoredFile> {
  const path = await previewCache.getFilePath(`${templateId}-${contentHash}`, async () => {
    const template = await getTemplateRow(database, templateId);
    if (template.contentHash !== contentHash) {
      throw new ApiError('not_found', `Template ${templateId} has no preview ${contentHash}`);
    }
    return renderTemplatePreview(catalog.composeDocument(template.composition), loadPreviewArtwork);
  });
  return { path, contentType: WEBP_CONTENT_TYPE };
}

export function getArtworkFile(catalog: Catalog, artworkId: string): StoredFile {
  const path = catalog.findArtworkPath(artworkId);
  if (!path) {
    throw new ApiError('not_found', `Artwork ${artworkId} does not exist`);
  }
  return { path, contentType: WEBP_CONTENT_TYPE };
}
