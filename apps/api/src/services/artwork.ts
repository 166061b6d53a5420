import type { Catalog } from '../catalog';
import type { ArtworkQuery, ArtworkSummary } from '../schemas/artwork';
import type { Page } from '../schemas/paging';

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
