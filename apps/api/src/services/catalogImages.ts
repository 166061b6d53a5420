import type { Catalog } from '../catalog';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import type { StoredFile } from '../providers/storedFile';
import { getTemplateRow } from './templates';

const WEBP_CONTENT_TYPE = 'image/webp';

export async function getPreviewFile(
  { database, previewCache, previewRenderer }: Dependencies,
  templateId: string,
  contentHash: string,
): Promise<StoredFile> {
  const source = await previewCache.getFile(`${templateId}-${contentHash}`, async () => {
    const template = await getTemplateRow(database, templateId);
    if (template.contentHash !== contentHash) {
      throw new ApiError('not_found', `Template ${templateId} has no preview ${contentHash}`);
    }
    return previewRenderer.render({ composition: template.composition });
  });
  return { ...source, contentType: WEBP_CONTENT_TYPE };
}

export async function getThumbnailFile(
  { catalog, previewCache, previewRenderer }: Dependencies,
  occasionId: string,
  contentHash: string,
): Promise<StoredFile> {
  const source = await previewCache.getFile(`${occasionId}-${contentHash}`, async () => {
    const thumbnail = catalog.thumbnails.get(occasionId);
    if (!thumbnail || contentHash !== catalog.version) {
      throw new ApiError('not_found', `Occasion ${occasionId} has no thumbnail ${contentHash}`);
    }
    return previewRenderer.render({ thumbnail });
  });
  return { ...source, contentType: WEBP_CONTENT_TYPE };
}

export function getArtworkFile(catalog: Catalog, artworkId: string): StoredFile & { path: string } {
  const path = catalog.findArtworkPath(artworkId);
  if (!path) {
    throw new ApiError('not_found', `Artwork ${artworkId} does not exist`);
  }
  return { path, contentType: WEBP_CONTENT_TYPE };
}
