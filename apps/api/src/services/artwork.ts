import sharp from 'sharp';
import type { Catalog } from '../catalog';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import type { StoredFile } from '../providers/storedFile';
import type { ArtworkQuery, ArtworkSummary } from '../schemas/artwork';
import type { Page } from '../schemas/paging';
import { getArtworkFile } from './catalogImages';

/** In pixels. */
const THUMBNAIL_SIDE = 200;
const THUMBNAIL_QUALITY = 70;

export function listArtwork(catalog: Catalog, query: ArtworkQuery): Page<ArtworkSummary> {
  const items = catalog.searchArtwork(query).map(({ id, description, width, height }) => ({
    id,
    description: description ?? id.replaceAll('-', ' '),
    width,
    height,
    thumbnailUrl: `/artwork/${id}/thumbnails/${catalog.version}.webp`,
  }));
  return { items, nextCursor: null };
}

export async function getArtworkThumbnailFile(
  { catalog, previewCache }: Dependencies,
  artworkId: string,
  contentHash: string,
): Promise<StoredFile> {
  const file = getArtworkFile(catalog, artworkId);
  const source = await previewCache.getFile(`artwork-${artworkId}-${contentHash}`, async () => {
    if (contentHash !== catalog.version) {
      throw new ApiError('not_found', `Artwork ${artworkId} has no thumbnail ${contentHash}`);
    }
    return sharp(file.path)
      .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'inside' })
      .webp({ quality: THUMBNAIL_QUALITY, alphaQuality: THUMBNAIL_QUALITY })
      .toBuffer();
  });
  return { ...source, contentType: file.contentType };
}
