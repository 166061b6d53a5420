import sharp from 'sharp';
import type { Catalog } from '../catalog';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import type { StoredFile } from '../providers/storedFile';
import { getTemplateRow } from './templates';

const WEBP_CONTENT_TYPE = 'image/webp';
/** In pixels. */
const ARTWORK_THUMBNAIL_SIDE = 200;
const ARTWORK_THUMBNAIL_QUALITY = 70;

export async function getTemplatePreviewFile(
  { database, previewCache, previewRenderer }: Dependencies,
  templateId: string,
  contentHash: string,
): Promise<StoredFile> {
  const content = await previewCache.getContent(`${templateId}-${contentHash}`, async () => {
    const template = await getTemplateRow(database, templateId);
    if (template.contentHash !== contentHash) {
      throw new ApiError('not_found', `Template ${templateId} has no preview ${contentHash}`);
    }
    return previewRenderer.render({ composition: template.composition });
  });
  return { content, contentType: WEBP_CONTENT_TYPE };
}

export async function getOccasionThumbnailFile(
  { catalog, previewCache, previewRenderer }: Dependencies,
  occasionId: string,
  contentHash: string,
): Promise<StoredFile> {
  const content = await previewCache.getContent(`${occasionId}-${contentHash}`, async () => {
    const thumbnail = catalog.thumbnails.get(occasionId);
    if (!thumbnail || contentHash !== catalog.version) {
      throw new ApiError('not_found', `Occasion ${occasionId} has no thumbnail ${contentHash}`);
    }
    return previewRenderer.render({ thumbnail });
  });
  return { content, contentType: WEBP_CONTENT_TYPE };
}

export function getArtworkFile(catalog: Catalog, artworkId: string): StoredFile & { path: string } {
  const path = catalog.findArtworkPath(artworkId);
  if (!path) {
    throw new ApiError('not_found', `Artwork ${artworkId} does not exist`);
  }
  return { path, contentType: WEBP_CONTENT_TYPE };
}

export async function getArtworkThumbnailFile(
  { catalog, previewCache }: Dependencies,
  artworkId: string,
  contentHash: string,
): Promise<StoredFile> {
  const file = getArtworkFile(catalog, artworkId);
  const content = await previewCache.getContent(`artwork-${artworkId}-${contentHash}`, async () => {
    if (contentHash !== catalog.version) {
      throw new ApiError('not_found', `Artwork ${artworkId} has no thumbnail ${contentHash}`);
    }
    return sharp(file.path)
      .resize(ARTWORK_THUMBNAIL_SIDE, ARTWORK_THUMBNAIL_SIDE, { fit: 'inside' })
      .webp({ quality: ARTWORK_THUMBNAIL_QUALITY, alphaQuality: ARTWORK_THUMBNAIL_QUALITY })
      .toBuffer();
  });
  return { content, contentType: file.contentType };
}
