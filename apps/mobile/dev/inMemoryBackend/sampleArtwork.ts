import type { ArtworkSummary } from '../../src/api/types';

export const SAMPLE_ARTWORK: ArtworkSummary[] = [
  { id: 'diya', description: 'A clay lamp' },
  { id: 'dosa', description: 'A dosa on a leaf' },
].map((artwork) => ({
  ...artwork,
  width: 900,
  height: 600,
  thumbnailUrl: `/artwork/${artwork.id}/thumbnails/sample.webp`,
}));
