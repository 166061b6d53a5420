import type { ArtworkSet } from '../../catalog/content/schemas';
import { createShortHash } from '../../catalog/hashing';
import { getPaletteKey, type PaletteChoice } from './palettes';

/** How a poster looks, apart from its words, language and aspect. */
export type Look = Omit<ArtworkSet, 'id' | 'paletteIds' | 'openTo'> & { palette: PaletteChoice };

const KEY_SEPARATOR = '/';

export function createLook(artworkSet: ArtworkSet, palette: PaletteChoice): Look {
  const { layoutId, typefaceId, slots, backingShape, hasRays, heroOverflow, textRotation } =
    artworkSet;
  return {
    layoutId,
    typefaceId,
    slots,
    backingShape,
    hasRays,
    heroOverflow,
    textRotation,
    palette,
  };
}

/** Identifies the layout, artwork, ornaments and palette. Another typeface is no new combination. */
export function getCombinationKey({
  layoutId,
  slots,
  backingShape,
  hasRays,
  palette,
}: Look): string {
  const artworkHash = createShortHash([Object.values(slots).sort(), backingShape, hasRays]);
  return [layoutId, getPaletteKey(palette), artworkHash].join(KEY_SEPARATOR);
}

export function parseCombinationKey(key: string): { layoutId: string; paletteKey: string } {
  const [layoutId = '', paletteKey = ''] = key.split(KEY_SEPARATOR);
  return { layoutId, paletteKey };
}
