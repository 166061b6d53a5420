import type { ImageSource } from '@toran/design';
import type { Catalog } from '../catalog';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { renderTemplatePreview } from '../rendering';
import type { StoredFile } from '../schemas/common';
import { getTemplateRow } from './templates';

const WEBP_CONTENT_TYPE = 'image/webp';

function getTemplateImagePath(catalog: Catalog, source: ImageSource): string {
  const path = source.kind === 'artwork' && catalog.findArtworkPath(source.artworkId);
  if (!path) {
    throw new Error(`Template image ${JSON.stringify(source)} is not catalog artwork`);
  }
  return path;
}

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
    return renderTemplatePreview(catalog.composeDocument(template.composition), (source) =>
      getTemplateImagePath(catalog, source),
    );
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
